import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { GUTTER, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { EdgeGradient } from './EdgeGradient';

type Props = ComponentProps<typeof Animated.ScrollView> & { gap?: number; fadeHeight?: number };

/** A column of cards that scrolls, and fades out at its lower edge. */
export function FadingScrollView({
  gap = spacing.md,
  fadeHeight = spacing.xxl,
  ...scrollProps
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <Animated.ScrollView
        contentContainerStyle={[styles.content, { gap, paddingBottom: fadeHeight }]}
        {...scrollProps}
      />
      <EdgeGradient edge="bottom" thickness={fadeHeight} color={colors.background} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: GUTTER },
});
