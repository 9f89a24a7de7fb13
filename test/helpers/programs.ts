import {
  createSimpleSource,
  createTrainingSource,
  type BarSource,
  type PlayedBar,
} from '@/src/audio/barSource';
import type { Program } from '@/src/audio/program';
import type { Bar } from '@/src/rhythm/bar';
import type { Rhythm } from '@/src/rhythm/rhythm';
import { DEFAULT_RECORDS } from '@/src/storage/records';
import type { BarSampler } from '@/src/training/ghostClick';
import type { TrainingSettings } from '@/src/training/trainingSettings';

const PULSE_SYMBOLS = { accent: 'A', beat: 'B', subdivision: 's', silence: '-' };

export function createRhythm(changes: Partial<Rhythm> = {}): Rhythm {
  return { ...DEFAULT_RECORDS.simple, ...changes };
}

export function createTrainingSettings(changes: Partial<TrainingSettings> = {}): TrainingSettings {
  return { ...DEFAULT_RECORDS.training, ...changes };
}

export function createExerciseSource(
  changes: Partial<TrainingSettings>,
  sampleBar: BarSampler = () => 0,
) {
  return createTrainingSource(createTrainingSettings(changes), sampleBar);
}

export function createTestProgram(
  rhythm: Partial<Rhythm> = {},
  changes: Partial<Program> = {},
): Program {
  return {
    source: createSimpleSource(createRhythm(rhythm)),
    countInBars: 0,
    timerSeconds: 0,
    soundId: 'wood',
    accentVolume: 100,
    clickVolume: 80,
    ...changes,
  };
}

/** Returns `playedBars` followed by up to `maxCount` bars of `source`. */
export function generateBars(source: BarSource, maxCount: number, playedBars: PlayedBar[] = []) {
  const bars = [...playedBars];
  for (let index = 0; index < maxCount; index++) {
    const bar = source(bars.at(-1) ?? null);
    if (!bar) break;
    bars.push(bar);
  }
  return bars;
}

/** Writes a bar as `A` (accent), `B` (beat), `s` (subdivision) and `-` (silence). */
export function formatPulses({ pulses }: Pick<Bar, 'pulses'>) {
  return pulses.map((pulse) => PULSE_SYMBOLS[pulse]).join('');
}

/** Returns the click times, rounded to the microsecond. */
export function getTimes(clicks: { time: number }[]) {
  return clicks.map(({ time }) => Number(time.toFixed(6)));
}

export function getIntervals(values: number[]) {
  return values.slice(1).map((value, index) => value - values[index]!);
}
