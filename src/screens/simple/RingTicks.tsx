import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DEGREES_PER_BPM, type RingPoint } from '@/src/rhythm/ringDrag';
import { radius } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

const TICK_COUNT = 360 / DEGREES_PER_BPM;
const MAJOR_TICK_INTERVAL = 10;
const TRAIL_SEGMENT_COUNT = 16;
const TICKS_PER_SEGMENT = 4;

// Lengths in a ring of radius 100.
const TRACK_RADIUS = 91;
const MINOR_TICK_LENGTH = 8;
const MAJOR_TICK_LENGTH = 13;
const KNOB_RADIUS = 8.6;

/** Returns the point at `distance` from the centre, in the direction of the tick of `bpm`. */
function getTickPoint(bpm: number, distance: number): RingPoint {
  const angleRadians = (bpm * DEGREES_PER_BPM * Math.PI) / 180;
  return { x: distance * Math.sin(angleRadians), y: -distance * Math.cos(angleRadians) };
}

const TICK_PATHS = Array.from({ length: TICK_COUNT }, (_, index) => {
  const length = index % MAJOR_TICK_INTERVAL === 0 ? MAJOR_TICK_LENGTH : MINOR_TICK_LENGTH;
  const inner = getTickPoint(index, TRACK_RADIUS - length / 2);
  const outer = getTickPoint(index, TRACK_RADIUS + length / 2);
  return `M${inner.x.toFixed(2)} ${inner.y.toFixed(2)}L${outer.x.toFixed(2)} ${outer.y.toFixed(2)}`;
});
const ALL_TICKS_PATH = TICK_PATHS.join('');

/** Segment 0 is the ticks just behind the knob. */
function getTrailPath(bpm: number, segmentIndex: number): string {
  const firstTick = bpm + TICK_COUNT - segmentIndex * TICKS_PER_SEGMENT;
  return Array.from(
    { length: TICKS_PER_SEGMENT },
    (_, offset) => TICK_PATHS[(firstTick - offset) % TICK_COUNT],
  ).join('');
}

type Props = { bpm: number; size: number; isDragging: boolean };

/** One tick per BPM, with a knob on the current one and a trail that fades behind it. */
export function RingTicks({ bpm, size, isDragging }: Props): ReactElement {
  const colors = useColors();
  const scale = size / 200;
  const knob = getTickPoint(bpm, TRACK_RADIUS * scale);
  const knobStyle = {
    width: 2 * KNOB_RADIUS * scale,
    backgroundColor: colors.onFill,
    transform: [{ translateX: knob.x }, { translateY: knob.y }, { scale: isDragging ? 1.25 : 1 }],
  };

  return (
    <View aria-hidden style={styles.container}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200" strokeLinecap="round">
        <Path d={ALL_TICKS_PATH} stroke={colors.inactiveIndicator} strokeWidth={1.4} />
        {Array.from({ length: TRAIL_SEGMENT_COUNT }, (_, segmentIndex) => (
          <Path
            key={segmentIndex}
            d={getTrailPath(bpm, segmentIndex)}
            stroke={colors.primary}
            strokeWidth={1.5}
            strokeOpacity={1 - (segmentIndex / TRAIL_SEGMENT_COUNT) ** 2}
          />
        ))}
      </Svg>
      <View style={[styles.knob, knobStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  knob: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radius.round,
    boxShadow: '0 1px 5px #00000052',
  },
});
