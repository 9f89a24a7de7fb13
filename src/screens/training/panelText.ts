import type { IconName } from '@/src/components/Icon';
import {
  formatBarCount,
  formatBarNumber,
  formatBpm,
  formatDuration,
  formatInteger,
  formatPercent,
  formatTimerMinutes,
  joinWithDots,
} from '@/src/i18n/format';
import { i18n } from '@/src/i18n/i18n';
import type { ColorToken } from '@/src/theme/colors';
import { getMuteProbability, type GhostBar } from '@/src/training/ghostClick';
import { getSectionBarCount, type PulseBar } from '@/src/training/pulseShift';
import {
  countBars,
  getRampSeconds,
  getRampSteps,
  getRunSteps,
  type RampBar,
} from '@/src/training/ramp';
import type { TrainingSettings } from '@/src/training/trainingSettings';

import type { ExerciseState } from './useExerciseState';

const { t } = i18n;

export type PanelText = {
  headline: string;
  phase: string;
  /** When set, `phase` is drawn as a badge. */
  badge?: { icon: IconName; color: ColorToken };
  /** The captions under the left and the right end of the chart. */
  captions: [string, string];
};

function getTempoCaptions(
  settings: TrainingSettings,
  firstBpm: number = settings.rampStartBpm,
): PanelText['captions'] {
  return [formatBpm(firstBpm), formatBpm(settings.rampEndBpm)];
}

function getRampText(settings: TrainingSettings, bar: RampBar | null): PanelText {
  const steps = bar ? getRunSteps(bar) : getRampSteps(settings);
  const captions = getTempoCaptions(settings, steps[0]?.bpm);
  if (!bar) {
    return {
      headline: formatBarCount(countBars(steps)),
      phase: t('training.ramp.duration', { duration: formatDuration(getRampSeconds(settings)) }),
      captions,
    };
  }
  return {
    headline: t('training.ramp.bar', {
      number: formatInteger(bar.barNumber),
      total: formatInteger(countBars(steps)),
    }),
    phase: t('training.ramp.step', { number: bar.completedSteps.length + 1, total: steps.length }),
    captions,
  };
}

function getGhostText(settings: TrainingSettings, bar: GhostBar | null): PanelText {
  const { ghostStartPct, ghostEndPct, ghostRampBars } = settings;
  if (!bar) {
    return {
      headline: formatBarCount(ghostRampBars),
      phase: t('training.ghost.plan'),
      captions: [
        t('training.ghost.planStart', { percent: formatPercent(ghostStartPct) }),
        formatPercent(ghostEndPct),
      ],
    };
  }
  const percent = formatPercent(100 * getMuteProbability(settings, bar.barNumber));
  const rampBarNumber = Math.min(bar.barNumber, ghostRampBars);
  return {
    headline: formatBarNumber(bar.barNumber),
    phase: t(bar.isMuted ? 'training.ghost.muted' : 'training.ghost.audible'),
    badge: bar.isMuted ? { icon: 'ghost', color: 'mutedBar' } : undefined,
    captions: [
      t('training.ghost.progress', { number: rampBarNumber, total: ghostRampBars }),
      t('training.ghost.probability', { percent }),
    ],
  };
}

function getPulseText(settings: TrainingSettings, bar: PulseBar | null): PanelText {
  const { steadyBars, shiftedBars, shiftDirection, subdivisionId } = settings;
  const length = t(`training.pulse.lengths.${subdivisionId}`);
  const shift = t(`training.pulse.shift.${shiftDirection}`, { length });
  if (!bar) {
    const cycle = joinWithDots(
      t('training.pulse.steadyCount', { count: steadyBars }),
      t('training.pulse.shiftedCount', { count: shiftedBars }),
    );
    const headline = formatBarCount(steadyBars + shiftedBars);
    return { headline, phase: t('training.pulse.plan'), captions: [cycle, shift] };
  }
  const section = t(bar.isShifted ? 'training.pulse.shiftedBar' : 'training.pulse.steadyBar', {
    number: bar.barNumberInSection,
    total: getSectionBarCount(settings, bar.isShifted),
  });
  return {
    headline: formatBarNumber(bar.barNumber),
    phase: t(bar.isShifted ? 'training.pulse.shifted' : 'training.pulse.steady'),
    badge: bar.isShifted ? { icon: 'pulse', color: 'shiftedBar' } : undefined,
    captions: [section, shift],
  };
}

function getExerciseText(settings: TrainingSettings, bar: ExerciseState['bar']): PanelText {
  switch (settings.exercise) {
    case 'accel':
    case 'decel':
      return getRampText(settings, bar?.kind === 'ramp' ? bar : null);
    case 'ghost':
      return getGhostText(settings, bar?.kind === 'ghost' ? bar : null);
    case 'pulse':
      return getPulseText(settings, bar?.kind === 'pulse' ? bar : null);
  }
}

export function getPanelText(state: ExerciseState, timerMinutes: number): PanelText {
  const { settings } = state;
  switch (state.status) {
    case 'ready': {
      const text = getExerciseText(settings, null);
      if (timerMinutes === 0) return text;
      return {
        ...text,
        phase: t('training.timer', { duration: formatTimerMinutes(timerMinutes) }),
      };
    }
    case 'running':
      return getExerciseText(settings, state.bar);
    case 'invalid':
      return {
        headline: t(`training.exercises.${settings.exercise}`),
        phase: t('training.invalid.status'),
        captions: getTempoCaptions(settings),
      };
    case 'finished':
      return {
        headline: formatBarCount(state.bar.barNumber),
        phase: formatDuration(state.durationSeconds),
        captions: getExerciseText(settings, state.bar.kind === 'ramp' ? state.bar : null).captions,
      };
  }
}
