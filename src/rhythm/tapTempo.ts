import { clampBpm } from './tempo';

export const TAP_TIMEOUT_MS = 2000;
const MAX_TIMESTAMP_COUNT = 5;

/** Appends `timestampMs` to the tap buffer, which restarts after a gap over `TAP_TIMEOUT_MS`. */
export function appendTap(timestamps: readonly number[], timestampMs: number): number[] {
  const lastTimestampMs = timestamps.at(-1) ?? -Infinity;
  if (Math.abs(timestampMs - lastTimestampMs) > TAP_TIMEOUT_MS) return [timestampMs];
  return [...timestamps, timestampMs].slice(-MAX_TIMESTAMP_COUNT);
}

/** Returns the BPM of the mean interval, or null with fewer than two timestamps. */
export function calculateTapTempo(timestamps: readonly number[]): number | null {
  const intervalCount = timestamps.length - 1;
  if (intervalCount < 1) return null;
  const meanIntervalMs = (Math.max(...timestamps) - Math.min(...timestamps)) / intervalCount;
  return clampBpm(60_000 / meanIntervalMs);
}
