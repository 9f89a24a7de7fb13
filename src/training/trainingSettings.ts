import type { NumberRange } from '@/src/rhythm/numberRange';
import type { Rhythm } from '@/src/rhythm/rhythm';
import type { SignatureId } from '@/src/rhythm/signatures';
import type { SubdivisionId } from '@/src/rhythm/subdivisions';
import { BPM_RANGE } from '@/src/rhythm/tempo';

export const EXERCISE_IDS = ['decel', 'accel', 'ghost', 'pulse'] as const;
export const SHIFT_DIRECTIONS = ['early', 'late'] as const;

export const TRAINING_RANGES = {
  rampStartBpm: BPM_RANGE,
  rampEndBpm: BPM_RANGE,
  stepBpm: { min: 1, max: 20 },
  barsPerStep: { min: 1, max: 16 },
  ghostBpm: BPM_RANGE,
  ghostStartPct: { min: 0, max: 50 },
  ghostEndPct: { min: 10, max: 90 },
  ghostRampBars: { min: 4, max: 128 },
  pulseBpm: BPM_RANGE,
  steadyBars: { min: 2, max: 16 },
  shiftedBars: { min: 1, max: 8 },
} satisfies Record<string, NumberRange>;

export type ExerciseId = (typeof EXERCISE_IDS)[number];
export type NumericField = keyof typeof TRAINING_RANGES;

export type TrainingSettings = Record<NumericField, number> & {
  exercise: ExerciseId;
  signatureId: SignatureId;
  subdivisionId: SubdivisionId;
  shiftDirection: (typeof SHIFT_DIRECTIONS)[number];
};

export function isRamp(exercise: ExerciseId): exercise is 'accel' | 'decel' {
  return exercise === 'accel' || exercise === 'decel';
}

/** False for a ramp whose end tempo is not beyond its start tempo. */
export function isPlayable({ exercise, rampStartBpm, rampEndBpm }: TrainingSettings): boolean {
  if (exercise === 'accel') return rampEndBpm > rampStartBpm;
  if (exercise === 'decel') return rampEndBpm < rampStartBpm;
  return true;
}

export function swapRampTempos(settings: TrainingSettings): TrainingSettings {
  return { ...settings, rampStartBpm: settings.rampEndBpm, rampEndBpm: settings.rampStartBpm };
}

/** Switches to `exercise`, swapping the ramp tempos when they are in the wrong order for it. */
export function switchExercise(settings: TrainingSettings, exercise: ExerciseId): TrainingSettings {
  const switched = { ...settings, exercise };
  return isPlayable(switched) ? switched : swapRampTempos(switched);
}

export function getStartBpm(settings: TrainingSettings): number {
  if (isRamp(settings.exercise)) return settings.rampStartBpm;
  return settings.exercise === 'ghost' ? settings.ghostBpm : settings.pulseBpm;
}

export function getTrainingRhythm(settings: TrainingSettings, bpm: number): Rhythm {
  const { signatureId, subdivisionId } = settings;
  return { bpm, signatureId, subdivisionId, accentId: 'one' };
}
