import { useCallback, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { isMutedBar } from '@/src/audio/barSource';
import type { Position } from '@/src/audio/scheduler';
import { EdgeGradient } from '@/src/components/EdgeGradient';
import { getFlashOpacity } from '@/src/rhythm/flash';
import { useBeatEffect } from '@/src/state/hooks';
import { LAYOUT_DURATION_MS } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

const EDGES = ['top', 'right', 'bottom', 'left'] as const;
const GLOW_THICKNESS = 44;

/** A glow at the screen's edges on the beat. A muted bar has none. */
export function EdgeFlash(): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(0);
  const lastFlashTime = useRef(-Infinity);

  const flashOnBeat = useCallback(
    ({ bar, beatIndex, beatTime }: Position) => {
      const peakOpacity = getFlashOpacity(bar.rhythm, beatIndex, beatTime - lastFlashTime.current);
      if (peakOpacity === 0 || isMutedBar(bar)) return;
      lastFlashTime.current = beatTime;
      opacity.set(
        withSequence(
          // Reduced motion would skip to the end, and hide a flash that the user turned on.
          ReduceMotion.Never,
          withTiming(peakOpacity, { duration: 0 }),
          withTiming(0, { duration: LAYOUT_DURATION_MS }),
        ),
      );
    },
    [opacity],
  );
  useBeatEffect(flashOnBeat);

  return (
    <Animated.View testID="edge-flash" style={[styles.flash, { opacity }]}>
      {EDGES.map((edge) => (
        <EdgeGradient key={edge} edge={edge} thickness={GLOW_THICKNESS} color={colors.primary} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  flash: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
