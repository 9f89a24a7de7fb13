import { getBarPulses, type Bar } from '@/src/rhythm/bar';

import { getTrainingRhythm, type TrainingSettings } from './trainingSettings';

export const MUTE_HISTORY_LENGTH = 8;

/** Exceeds the number of bars that can be scheduled ahead, and therefore rescheduled. */
const SAMPLE_CACHE_SIZE = 32;

export type GhostBar = Bar & {
  kind: 'ghost';
  settings: TrainingSettings;
  isMuted: boolean;
  /** `isMuted` of the latest bars, ending with this one; at most `MUTE_HISTORY_LENGTH` entries. */
  muteHistory: boolean[];
};

/** Returns the random sample, in [0, 1), of `barNumber`. */
export type BarSampler = (barNumber: number) => number;

/** Creates a sampler that calls `getRandom` once per bar, however often the bar is rescheduled. */
export function createBarSampler(getRandom: () => number): BarSampler {
  const samples = new Map<number, number>();
  return (barNumber) => {
    const sample = samples.get(barNumber) ?? getRandom();
    samples.set(barNumber, sample);
    samples.delete(barNumber - SAMPLE_CACHE_SIZE);
    return sample;
  };
}

/** Returns the probability, from 0 to 1, that `barNumber` is muted after an audible bar. */
export function getMuteProbability(settings: TrainingSettings, barNumber: number): number {
  const { ghostStartPct, ghostEndPct, ghostRampBars } = settings;
  const progress = Math.min(barNumber / ghostRampBars, 1);
  return (ghostStartPct + (ghostEndPct - ghostStartPct) * progress) / 100;
}

export function getNextGhostBar(
  settings: TrainingSettings,
  sampleBar: BarSampler,
  previous: GhostBar | null,
): GhostBar {
  const barNumber = (previous?.barNumber ?? 0) + 1;
  const followsAudibleBar = previous !== null && !previous.isMuted;
  const sample = sampleBar(barNumber);
  const isMuted = followsAudibleBar && sample < getMuteProbability(settings, barNumber);
  const rhythm = getTrainingRhythm(settings, settings.ghostBpm);
  const pulses = getBarPulses(rhythm);
  return {
    kind: 'ghost',
    settings,
    isMuted,
    muteHistory: [...(previous?.muteHistory ?? []), isMuted].slice(-MUTE_HISTORY_LENGTH),
    barNumber,
    rhythm,
    pulses: isMuted ? pulses.map(() => 'silence') : pulses,
  };
}
