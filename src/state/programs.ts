import { createSimpleSource, type BarSource } from '@/src/audio/barSource';
import type { Program } from '@/src/audio/program';
import type { Rhythm } from '@/src/rhythm/rhythm';
import type { Prefs, Records } from '@/src/storage/records';

import { selectTimerMinutes } from './selectors';
import type { PlayerMode } from './stores';

/** A beat lasts more than twice the largest latency, so a dot cannot match the wrong click. */
export const CALIBRATION_RHYTHM: Rhythm = {
  bpm: 70,
  signatureId: '2/2',
  subdivisionId: 'quarter',
  accentId: 'none',
};

/** One accent and two normal clicks, so that both volumes can be compared. */
const SAMPLE_RHYTHM: Rhythm = {
  bpm: 200,
  signatureId: '3/4',
  subdivisionId: 'quarter',
  accentId: 'one',
};

function createBaseProgram(source: BarSource, prefs: Prefs): Program {
  const { soundId, accentVolume, clickVolume } = prefs;
  return { source, soundId, accentVolume, clickVolume, countInBars: 0, timerSeconds: 0 };
}

export function createProgram(mode: PlayerMode, source: BarSource, records: Records): Program {
  const { prefs } = records;
  if (mode === 'calibration') return createBaseProgram(source, prefs);

  return {
    ...createBaseProgram(source, prefs),
    countInBars: prefs.countInBars,
    timerSeconds: selectTimerMinutes(records, mode) * 60,
  };
}

/** Creates the single bar that previews the sound and the volumes of `prefs`. */
export function createSampleProgram(prefs: Prefs): Program {
  const source = createSimpleSource(SAMPLE_RHYTHM);
  return createBaseProgram((previous) => (previous ? null : source(null)), prefs);
}
