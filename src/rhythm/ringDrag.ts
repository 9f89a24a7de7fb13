import { clampToRange } from './numberRange';
import { BPM_RANGE } from './tempo';

export const DEGREES_PER_BPM = 3;

/** Within this fraction of the radius, a small movement would sweep a large angle. */
const DEAD_ZONE_RADIUS = 0.25;

/** A pointer position relative to the ring's centre, in ring radii. The y axis points down. */
export type RingPoint = { x: number; y: number };

export type RingDrag = {
  /** Fractional, so that movements under `DEGREES_PER_BPM` accumulate. */
  exactBpm: number;
  /** Null while the pointer is in the dead zone. */
  angleDegrees: number | null;
};

function getAngleDegrees({ x, y }: RingPoint): number | null {
  return Math.hypot(x, y) < DEAD_ZONE_RADIUS ? null : (Math.atan2(y, x) * 180) / Math.PI;
}

export function startRingDrag(bpm: number, point: RingPoint): RingDrag {
  return { exactBpm: bpm, angleDegrees: getAngleDegrees(point) };
}

/** Moves the pointer to `point` along the shorter arc. Clockwise raises the tempo. */
export function moveRingDrag(drag: RingDrag, point: RingPoint): RingDrag {
  const angleDegrees = getAngleDegrees(point);
  if (angleDegrees === null || drag.angleDegrees === null) return { ...drag, angleDegrees };
  const deltaDegrees = ((angleDegrees - drag.angleDegrees + 540) % 360) - 180;
  const exactBpm = clampToRange(drag.exactBpm + deltaDegrees / DEGREES_PER_BPM, BPM_RANGE);
  return { exactBpm, angleDegrees };
}
