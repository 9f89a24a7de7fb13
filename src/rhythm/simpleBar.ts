import { getBarPulses, type Bar } from './bar';
import type { Rhythm } from './rhythm';

export type SimpleBar = Bar & { kind: 'simple'; sectionId: number };

/** Returns the bar after `previous`. The bar count restarts at 1 when `sectionId` changes. */
export function getNextSimpleBar(
  rhythm: Rhythm,
  sectionId: number,
  previous: SimpleBar | null,
): SimpleBar {
  const barNumber = previous?.sectionId === sectionId ? previous.barNumber + 1 : 1;
  return { kind: 'simple', sectionId, barNumber, rhythm, pulses: getBarPulses(rhythm) };
}
