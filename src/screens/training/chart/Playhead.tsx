import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { isExerciseBar } from '@/src/audio/barSource';
import type { Position } from '@/src/audio/scheduler';
import { getBeatCount } from '@/src/rhythm/signatures';
import { getBeatSeconds } from '@/src/rhythm/tempo';
import { useBeatEffect } from '@/src/state/hooks';
import { radius } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { locateBar } from './chartData';

const CAP_SIZE = 6;

type Props = {
  width: number;
  /** Drawn over the chart, to the left of the playhead only. */
  children?: ReactNode;
};

/** Jumps to each beat as it is heard, then moves toward the next on the UI thread. */
export function Playhead({ width, children }: Props): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  const moveToBeat = useCallback(
    ({ bar, beatIndex }: Position) => {
      if (!isExerciseBar(bar)) return;
      const { barIndex, barCount } = locateBar(bar);
      const beatFraction = 1 / (barCount * getBeatCount(bar.rhythm.signatureId));
      const beatStart = barIndex / barCount + beatIndex * beatFraction;
      const timing = { duration: 1000 * getBeatSeconds(bar.rhythm.bpm), easing: Easing.linear };
      progress.set(
        isMotionReduced
          ? beatStart
          : withSequence(
              withTiming(beatStart, { duration: 0 }),
              withTiming(beatStart + beatFraction, timing),
            ),
      );
    },
    [progress, isMotionReduced],
  );
  useBeatEffect(moveToBeat);

  // The clip and its content move in opposite directions, which reveals it without any layout.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * width }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - progress.get()) * width }],
  }));
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * width }],
  }));
  const paint = { backgroundColor: colors.text };

  return (
    <>
      <Animated.View style={[styles.clip, clipStyle]}>
        <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>{children}</Animated.View>
      </Animated.View>
      <Animated.View style={[styles.marker, markerStyle]}>
        <View style={[styles.cap, paint]} />
        <View style={[styles.line, paint]} />
        <View style={[styles.cap, paint]} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  marker: {
    position: 'absolute',
    top: -CAP_SIZE,
    bottom: -CAP_SIZE,
    left: -CAP_SIZE / 2,
    alignItems: 'center',
  },
  cap: { width: CAP_SIZE, height: CAP_SIZE, borderRadius: radius.round },
  line: { flex: 1, width: 2, marginVertical: -1 },
});
