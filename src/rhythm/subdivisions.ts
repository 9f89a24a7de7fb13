export const SUBDIVISION_IDS = [
  'quarter',
  'eighth',
  'shuffle',
  'triplet',
  'sixteenth',
  'quintuplet',
  'sextuplet',
  'septuplet',
  'thirtySecond',
] as const;

export type SubdivisionId = (typeof SUBDIVISION_IDS)[number];

type Subdivision = {
  pulsesPerBeat: number;
  /** Indexes, within a beat, of the pulses that have no click. */
  silentPulses: number[];
};

export const SUBDIVISIONS: Record<SubdivisionId, Subdivision> = {
  quarter: { pulsesPerBeat: 1, silentPulses: [] },
  eighth: { pulsesPerBeat: 2, silentPulses: [] },
  shuffle: { pulsesPerBeat: 3, silentPulses: [1] },
  triplet: { pulsesPerBeat: 3, silentPulses: [] },
  sixteenth: { pulsesPerBeat: 4, silentPulses: [] },
  quintuplet: { pulsesPerBeat: 5, silentPulses: [] },
  sextuplet: { pulsesPerBeat: 6, silentPulses: [] },
  septuplet: { pulsesPerBeat: 7, silentPulses: [] },
  thirtySecond: { pulsesPerBeat: 8, silentPulses: [] },
};

export function getClicksPerBeat(subdivisionId: SubdivisionId): number {
  const { pulsesPerBeat, silentPulses } = SUBDIVISIONS[subdivisionId];
  return pulsesPerBeat - silentPulses.length;
}
