import { clampToRange, type NumberRange } from './numberRange';

export const BPM_RANGE: NumberRange = { min: 30, max: 380 };

const TEMPO_MARKINGS = [
  { id: 'prestissimo', minBpm: 200 },
  { id: 'presto', minBpm: 168 },
  { id: 'allegro', minBpm: 120 },
  { id: 'moderato', minBpm: 108 },
  { id: 'andante', minBpm: 76 },
  { id: 'adagio', minBpm: 60 },
  { id: 'largo', minBpm: 40 },
] as const;

type TempoMarkingId = (typeof TEMPO_MARKINGS)[number]['id'] | 'grave';

export function clampBpm(bpm: number): number {
  return clampToRange(Math.round(bpm), BPM_RANGE);
}

export function getBeatSeconds(bpm: number): number {
  return 60 / bpm;
}

export function getTempoMarking(bpm: number): TempoMarkingId {
  return TEMPO_MARKINGS.find((marking) => bpm >= marking.minBpm)?.id ?? 'grave';
}
