import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated';

import type { ColorToken } from '@/src/theme/colors';
import { FADE_DURATION_MS, radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

// Fractions of the row's height.
const ACCENTED_DIAMETER = 0.68;
const NORMAL_DIAMETER = 0.42;
const MAX_GAP_WIDTH = 0.6;

/** Steep at first, so that the previous dot dims quickly at fast tempos. */
const DECAY_CONTROL_POINTS = [0, 0.8, 0.2, 1] as const;

type DotProps = { diameter: number; isLit: boolean; isHollow: boolean; color: ColorToken };

const Dot = memo(function Dot({ diameter, isLit, isHollow, color }: DotProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();

  function getPaint(token: ColorToken): ViewStyle {
    return isHollow
      ? { borderWidth: 3, borderColor: colors[token] }
      : { backgroundColor: colors[token] };
  }

  return (
    <View style={[styles.dot, { width: diameter }]}>
      <View style={[styles.base, getPaint('inactiveIndicator')]} />
      <Animated.View
        testID={isLit ? 'beat-lit' : 'beat-unlit'}
        style={[
          styles.layer,
          {
            opacity: isLit ? 1 : 0,
            transitionProperty: 'opacity',
            transitionDuration: isLit || isMotionReduced ? 0 : FADE_DURATION_MS,
            transitionTimingFunction: cubicBezier(...DECAY_CONTROL_POINTS),
          },
        ]}
      >
        <View style={[styles.layer, styles.halo, { backgroundColor: colors[color] }]} />
        <View style={[styles.layer, getPaint(color)]} />
      </Animated.View>
    </View>
  );
});

type Props = {
  accentPattern: boolean[];
  litIndex: number | null;
  height: number;
  color: ColorToken;
  isHollow: boolean;
};

/** One dot per beat. In a narrow row, the gaps shrink first, then the dots. */
export function BeatDots({
  accentPattern,
  litIndex,
  height,
  color,
  isHollow,
}: Props): ReactElement {
  const diameters = accentPattern.map((isAccented) =>
    Math.round(height * (isAccented ? ACCENTED_DIAMETER : NORMAL_DIAMETER)),
  );
  const maxWidth = diameters.reduce((total, diameter) => total + height * MAX_GAP_WIDTH + diameter);
  return (
    <View aria-hidden testID="beat-indicator" style={[styles.row, { height, maxWidth }]}>
      {diameters.map((diameter, index) => (
        <Dot
          key={index}
          diameter={diameter}
          isLit={index === litIndex}
          isHollow={isHollow}
          color={color}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '97%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  dot: { flexShrink: 1 },
  base: { width: '100%', aspectRatio: 1, borderRadius: radius.round },
  layer: { position: 'absolute', inset: 0, borderRadius: radius.round },
  halo: { opacity: 0.25, transform: [{ scale: 1.45 }] },
});
