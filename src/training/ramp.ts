import { getBarPulses, getBarSeconds, type Bar } from '@/src/rhythm/bar';

import { getTrainingRhythm, type TrainingSettings } from './trainingSettings';

const CLOSING_BAR_COUNT = 4;

export type RampStep = { bpm: number; barCount: number };

type RampProgress = {
  /** The steps before the current one, as they were played. */
  completedSteps: RampStep[];
  barNumberInStep: number;
};

type RampPosition = RampProgress & { bpm: number };

export type RampBar = Bar & RampProgress & { kind: 'ramp'; settings: TrainingSettings };

/** Returns the BPM between `bpm` and the end tempo; negative when `bpm` is past it. */
function getRemainingBpm(settings: TrainingSettings, bpm: number): number {
  return settings.exercise === 'accel' ? settings.rampEndBpm - bpm : bpm - settings.rampEndBpm;
}

function getNextStepBpm(settings: TrainingSettings, bpm: number): number {
  if (getRemainingBpm(settings, bpm) <= settings.stepBpm) return settings.rampEndBpm;
  return settings.exercise === 'accel' ? bpm + settings.stepBpm : bpm - settings.stepBpm;
}

/** Returns the steps from `firstBpm` to the end tempo, whose step is the closing bars. */
export function getRampSteps(
  settings: TrainingSettings,
  firstBpm: number = settings.rampStartBpm,
): RampStep[] {
  const steps: RampStep[] = [];
  for (let bpm = firstBpm; bpm !== settings.rampEndBpm; bpm = getNextStepBpm(settings, bpm)) {
    steps.push({ bpm, barCount: settings.barsPerStep });
  }
  return [...steps, { bpm: settings.rampEndBpm, barCount: CLOSING_BAR_COUNT }];
}

export function countBars(steps: readonly RampStep[]): number {
  return steps.reduce((total, step) => total + step.barCount, 0);
}

export function getRampSeconds(settings: TrainingSettings): number {
  const { signatureId } = settings;
  return getRampSteps(settings).reduce(
    (total, { bpm, barCount }) => total + barCount * getBarSeconds({ bpm, signatureId }),
    0,
  );
}

/** Returns the steps of the whole run: those played before `bar`, then those that remain. */
export function getRunSteps(bar: RampBar): RampStep[] {
  return [...bar.completedSteps, ...getRampSteps(bar.settings, bar.rhythm.bpm)];
}

/** `settings` differs from `previous.settings` after an edit during the run. */
function getNextPosition(settings: TrainingSettings, previous: RampBar): RampPosition | null {
  const { completedSteps, barNumberInStep } = previous;
  const { bpm } = previous.rhythm;
  const sameStep = { bpm, completedSteps, barNumberInStep: barNumberInStep + 1 };

  const isClosing = bpm === settings.rampEndBpm && bpm === previous.settings.rampEndBpm;
  if (isClosing) return barNumberInStep < CLOSING_BAR_COUNT ? sameStep : null;

  if (getRemainingBpm(settings, bpm) > 0 && barNumberInStep < settings.barsPerStep) return sameStep;
  return {
    bpm: getNextStepBpm(settings, bpm),
    completedSteps: [...completedSteps, { bpm, barCount: barNumberInStep }],
    barNumberInStep: 1,
  };
}

/** Returns the bar after `previous`, or null after the last closing bar. */
export function getNextRampBar(
  settings: TrainingSettings,
  previous: RampBar | null,
): RampBar | null {
  const position = previous
    ? getNextPosition(settings, previous)
    : { bpm: settings.rampStartBpm, completedSteps: [], barNumberInStep: 1 };
  if (!position) return null;

  const rhythm = getTrainingRhythm(settings, position.bpm);
  return {
    kind: 'ramp',
    settings,
    completedSteps: position.completedSteps,
    barNumberInStep: position.barNumberInStep,
    barNumber: (previous?.barNumber ?? 0) + 1,
    rhythm,
    pulses: getBarPulses(rhythm),
  };
}
