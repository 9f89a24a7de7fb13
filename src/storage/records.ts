import { z } from 'zod';

import { SOUND_IDS } from '@/src/audio/sounds';
import { ACCENT_IDS } from '@/src/rhythm/accents';
import type { NumberRange } from '@/src/rhythm/numberRange';
import type { Rhythm } from '@/src/rhythm/rhythm';
import { SIGNATURE_IDS } from '@/src/rhythm/signatures';
import { SUBDIVISION_IDS } from '@/src/rhythm/subdivisions';
import { BPM_RANGE } from '@/src/rhythm/tempo';
import { createEmptySetlist, SLOT_COUNT, type Setlist } from '@/src/setlist/setlist';
import { getNameError } from '@/src/setlist/songName';
import {
  EXERCISE_IDS,
  SHIFT_DIRECTIONS,
  TRAINING_RANGES,
  type TrainingSettings,
} from '@/src/training/trainingSettings';

export const RECORD_KEYS = ['simple', 'training', 'setlist', 'prefs'] as const;
export const THEME_IDS = ['auto', 'light', 'dark'] as const;
export const COUNT_IN_OPTIONS = [0, 1, 2] as const;
export const VOLUME_RANGE: NumberRange = { min: 0, max: 100 };
export const LATENCY_MS_RANGE: NumberRange = { min: 0, max: 400 };
/** Zero means no timer. */
export const TIMER_MINUTES_RANGE: NumberRange = { min: 0, max: 60 };

function createIntegerSchema(range: NumberRange): z.ZodInt {
  return z.int().min(range.min).max(range.max);
}

const slotNumberSchema = createIntegerSchema({ min: 1, max: SLOT_COUNT });

export const simpleSchema = z.object({
  bpm: createIntegerSchema(BPM_RANGE),
  signatureId: z.enum(SIGNATURE_IDS),
  subdivisionId: z.enum(SUBDIVISION_IDS),
  accentId: z.enum(ACCENT_IDS),
});

export const trainingSchema = z.object({
  exercise: z.enum(EXERCISE_IDS),
  signatureId: z.enum(SIGNATURE_IDS),
  subdivisionId: z.enum(SUBDIVISION_IDS),
  rampStartBpm: createIntegerSchema(TRAINING_RANGES.rampStartBpm),
  rampEndBpm: createIntegerSchema(TRAINING_RANGES.rampEndBpm),
  stepBpm: createIntegerSchema(TRAINING_RANGES.stepBpm),
  barsPerStep: createIntegerSchema(TRAINING_RANGES.barsPerStep),
  ghostBpm: createIntegerSchema(TRAINING_RANGES.ghostBpm),
  ghostStartPct: createIntegerSchema(TRAINING_RANGES.ghostStartPct),
  ghostEndPct: createIntegerSchema(TRAINING_RANGES.ghostEndPct),
  ghostRampBars: createIntegerSchema(TRAINING_RANGES.ghostRampBars),
  pulseBpm: createIntegerSchema(TRAINING_RANGES.pulseBpm),
  steadyBars: createIntegerSchema(TRAINING_RANGES.steadyBars),
  shiftedBars: createIntegerSchema(TRAINING_RANGES.shiftedBars),
  shiftDirection: z.enum(SHIFT_DIRECTIONS),
});

export const slotSchema = z.union([
  z.object({
    index: slotNumberSchema,
    name: z.string().refine((name) => getNameError(name) === null),
    ...simpleSchema.shape,
    updatedAt: z.iso.datetime({ offset: true }),
  }),
  z.object({
    index: slotNumberSchema,
    name: z.null(),
    bpm: z.null(),
    signatureId: z.null(),
    subdivisionId: z.null(),
    accentId: z.null(),
    updatedAt: z.null(),
  }),
]);

/** A field with a default is optional in storage, so a record without it opens whole. */
export const prefsSchema = z.object({
  schemaVersion: z.literal(1),
  soundId: z.enum(SOUND_IDS),
  accentVolume: createIntegerSchema(VOLUME_RANGE),
  clickVolume: createIntegerSchema(VOLUME_RANGE),
  flash: z.boolean(),
  keepAwake: z.boolean(),
  countInBars: z.literal(COUNT_IN_OPTIONS).default(0),
  timerMinutes: createIntegerSchema(TIMER_MINUTES_RANGE).default(0),
  mixWithOthers: z.boolean().default(false),
  latencyMs: createIntegerSchema(LATENCY_MS_RANGE).default(0),
  theme: z.enum(THEME_IDS).default('auto'),
  loadedSlotNumber: slotNumberSchema.nullable().default(null),
});

export type Prefs = z.output<typeof prefsSchema>;
export type ThemeId = Prefs['theme'];
export type RecordKey = (typeof RECORD_KEYS)[number];

export type Records = {
  simple: Rhythm;
  training: TrainingSettings;
  setlist: Setlist;
  prefs: Prefs;
};

export const DEFAULT_RECORDS: Records = {
  simple: { bpm: 120, signatureId: '4/4', subdivisionId: 'quarter', accentId: 'one' },
  training: {
    exercise: 'accel',
    signatureId: '4/4',
    subdivisionId: 'quarter',
    rampStartBpm: 80,
    rampEndBpm: 120,
    stepBpm: 5,
    barsPerStep: 4,
    ghostBpm: 100,
    ghostStartPct: 10,
    ghostEndPct: 60,
    ghostRampBars: 32,
    pulseBpm: 90,
    steadyBars: 4,
    shiftedBars: 2,
    shiftDirection: 'late',
  },
  setlist: createEmptySetlist(),
  prefs: prefsSchema.parse({
    schemaVersion: 1,
    soundId: 'wood',
    accentVolume: 100,
    clickVolume: 80,
    flash: false,
    keepAwake: true,
  }),
};
