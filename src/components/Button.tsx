import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TONES = {
  primary: { background: 'primaryFill', foreground: 'onFill' },
  danger: { background: 'dangerFill', foreground: 'onFill' },
  neutral: { background: 'controlBackground', foreground: 'text' },
} as const;

type Props = {
  label: string;
  onPress: () => void;
  tone?: keyof typeof TONES;
  icon?: ReactNode;
  isLarge?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  tone = 'primary',
  icon,
  isLarge,
  disabled,
  style,
}: Props): ReactElement {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  const backgroundColor = colors[disabled ? 'textSecondary' : background];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, isLarge && styles.large, { backgroundColor }, style]}
    >
      {icon}
      <AppText
        variant="title"
        size={isLarge ? 19 : 16}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  large: { minHeight: 54 },
  label: { flexShrink: 1 },
});
