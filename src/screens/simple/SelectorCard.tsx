import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Touchable } from '@/src/components/Touchable';
import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';
import { useScreenSize } from '@/src/theme/useScreenSize';

type Props = {
  title: string;
  valueText: string;
  /** The line under the drawing; `valueText` by default. A compact screen omits it. */
  caption?: string;
  onPress: () => void;
  children: ReactNode;
};

export function SelectorCard({
  title,
  valueText,
  caption = valueText,
  onPress,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const { isCompact } = useScreenSize();
  return (
    <Touchable
      label={`${title}, ${valueText}`}
      onPress={onPress}
      style={[styles.card, isCompact && styles.compactCard, { backgroundColor: colors.surface }]}
    >
      <AppText variant="caption" color="textSecondary" isScaleLimited>
        {title}
      </AppText>
      <View style={[styles.drawing, isCompact && styles.compactDrawing]}>{children}</View>
      {!isCompact && (
        <AppText variant="label" weight="medium" color="primary" isCentered isScaleLimited>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'flex-start',
    paddingVertical: 10,
    borderRadius: radius.list,
    borderCurve: 'continuous',
  },
  compactCard: { paddingVertical: spacing.xs },
  drawing: { height: 38, justifyContent: 'center' },
  compactDrawing: { height: 28 },
});
