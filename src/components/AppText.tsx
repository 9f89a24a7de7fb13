import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/src/theme/colors';
import { getFontStyle, textVariants, type FontWeight, type TextVariant } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

const LIMITED_FONT_SCALE = 1.2;

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  /** Overrides the size of `variant`. */
  size?: number;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  isCentered?: boolean;
  /** Gives all digits one width, for a number that changes. */
  isTabular?: boolean;
  /** Limits the system's text scale, for text inside a control whose width is fixed. */
  isScaleLimited?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  size = textVariants[variant].fontSize,
  weight = textVariants[variant].weight,
  isCentered,
  isTabular,
  isScaleLimited,
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={
        isScaleLimited ? LIMITED_FONT_SCALE : textVariants[variant].maxFontScale
      }
      style={[
        styles.text,
        getFontStyle(size, weight),
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
