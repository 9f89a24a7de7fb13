import {
  array,
  boolean,
  constant,
  constantFrom,
  date,
  integer,
  option,
  record,
  string,
} from 'fast-check';

import { SOUND_IDS } from '@/src/audio/sounds';
import { ACCENT_IDS } from '@/src/rhythm/accents';
import { SIGNATURE_IDS } from '@/src/rhythm/signatures';
import { SUBDIVISION_IDS } from '@/src/rhythm/subdivisions';
import { BPM_RANGE } from '@/src/rhythm/tempo';
import { createEmptySlot } from '@/src/setlist/setlist';
import { getNameError } from '@/src/setlist/songName';
import {
  COUNT_IN_OPTIONS,
  LATENCY_MS_RANGE,
  THEME_IDS,
  TIMER_MINUTES_RANGE,
  VOLUME_RANGE,
} from '@/src/storage/records';
import {
  EXERCISE_IDS,
  isPlayable,
  SHIFT_DIRECTIONS,
  TRAINING_RANGES,
} from '@/src/training/trainingSettings';

export const slotNumberArbitrary = integer({ min: 1, max: 20 });

export const rhythmArbitrary = record({
  bpm: integer(BPM_RANGE),
  signatureId: constantFrom(...SIGNATURE_IDS),
  subdivisionId: constantFrom(...SUBDIVISION_IDS),
  accentId: constantFrom(...ACCENT_IDS),
});

/** Includes ramps whose tempos are in the wrong order. */
const trainingArbitrary = record({
  exercise: constantFrom(...EXERCISE_IDS),
  signatureId: constantFrom(...SIGNATURE_IDS),
  subdivisionId: constantFrom(...SUBDIVISION_IDS),
  shiftDirection: constantFrom(...SHIFT_DIRECTIONS),
  ...Object.fromEntries(
    Object.entries(TRAINING_RANGES).map(([field, range]) => [field, integer(range)]),
  ),
});

export function createExerciseArbitrary(...exercises) {
  return constantFrom(...exercises)
    .chain((exercise) => trainingArbitrary.map((settings) => ({ ...settings, exercise })))
    .filter(isPlayable);
}

const songArbitrary = record({
  name: string({ unit: 'binary', maxLength: 32, size: 'max' }).filter(
    (text) => getNameError(text) === null,
  ),
  rhythm: rhythmArbitrary,
  updatedAt: date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true }),
}).map(({ name, rhythm, updatedAt }) => ({
  name: name.trim(),
  ...rhythm,
  updatedAt: updatedAt.toISOString(),
}));

export const setlistArbitrary = array(option(songArbitrary), { minLength: 20, maxLength: 20 }).map(
  (songs) => songs.map((song, index) => ({ ...createEmptySlot(index + 1), ...song })),
);

export const recordsArbitrary = record({
  simple: rhythmArbitrary,
  training: trainingArbitrary,
  setlist: setlistArbitrary,
  prefs: record({
    schemaVersion: constant(1),
    soundId: constantFrom(...SOUND_IDS),
    accentVolume: integer(VOLUME_RANGE),
    clickVolume: integer(VOLUME_RANGE),
    flash: boolean(),
    keepAwake: boolean(),
    countInBars: constantFrom(...COUNT_IN_OPTIONS),
    timerMinutes: integer(TIMER_MINUTES_RANGE),
    mixWithOthers: boolean(),
    latencyMs: integer(LATENCY_MS_RANGE),
    theme: constantFrom(...THEME_IDS),
    loadedSlotNumber: option(slotNumberArbitrary),
  }),
});
