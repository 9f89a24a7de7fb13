import type { CountInBar } from '@/src/rhythm/countIn';
import type { Rhythm } from '@/src/rhythm/rhythm';
import { getNextSimpleBar, type SimpleBar } from '@/src/rhythm/simpleBar';
import { getNextGhostBar, type BarSampler, type GhostBar } from '@/src/training/ghostClick';
import { getNextPulseBar, type PulseBar } from '@/src/training/pulseShift';
import { getNextRampBar, type RampBar } from '@/src/training/ramp';
import type { TrainingSettings } from '@/src/training/trainingSettings';

export type ExerciseBar = RampBar | GhostBar | PulseBar;
export type PlayedBar = CountInBar | SimpleBar | ExerciseBar;

/**
 * Returns the bar after `previous`, or null at the end. After a bar of another kind, such as a
 * count-in, it returns its first bar. All progress is in the bars, so a source can be replaced
 * between any two of them.
 */
export type BarSource = (previous: PlayedBar | null) => PlayedBar | null;

export function createSimpleSource(rhythm: Rhythm, sectionId: number = 0): BarSource {
  return (previous) =>
    getNextSimpleBar(rhythm, sectionId, previous?.kind === 'simple' ? previous : null);
}

export function createTrainingSource(settings: TrainingSettings, sampleBar: BarSampler): BarSource {
  return (previous) => {
    switch (settings.exercise) {
      case 'accel':
      case 'decel':
        return getNextRampBar(settings, previous?.kind === 'ramp' ? previous : null);
      case 'ghost':
        return getNextGhostBar(settings, sampleBar, previous?.kind === 'ghost' ? previous : null);
      case 'pulse':
        return getNextPulseBar(settings, previous?.kind === 'pulse' ? previous : null);
    }
  };
}

export function isExerciseBar(bar: PlayedBar | undefined): bar is ExerciseBar {
  return bar !== undefined && 'settings' in bar;
}

export function isMutedBar(bar: PlayedBar | null): boolean {
  return bar?.kind === 'ghost' && bar.isMuted;
}

export function isShiftedBar(bar: PlayedBar | null): boolean {
  return bar?.kind === 'pulse' && bar.isShifted;
}
