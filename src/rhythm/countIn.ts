import { getBarPulses, type Bar } from './bar';
import type { Rhythm } from './rhythm';

export type CountInBar = Bar & {
  kind: 'countIn';
  /** Count-in bars that follow this one. */
  remainingBarCount: number;
};

/** Returns a bar that counts the beats of `upcomingRhythm`. It is outside the bar count. */
export function createCountInBar(upcomingRhythm: Rhythm, remainingBarCount: number): CountInBar {
  const rhythm: Rhythm = { ...upcomingRhythm, subdivisionId: 'quarter', accentId: 'one' };
  return { kind: 'countIn', remainingBarCount, barNumber: 0, rhythm, pulses: getBarPulses(rhythm) };
}
