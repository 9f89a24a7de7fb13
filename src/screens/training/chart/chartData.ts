import type { ExerciseBar } from '@/src/audio/barSource';
import { MUTE_HISTORY_LENGTH, type GhostBar } from '@/src/training/ghostClick';
import { countBars, getRampRemainder, getRampSteps } from '@/src/training/ramp';
import { TRAINING_RANGES, type TrainingSettings } from '@/src/training/trainingSettings';

/** The height of a ramp's lowest step, as a fraction of the chart's. */
const RAMP_FLOOR = 0.22;
/** The fraction of the chart's width over which the mute probability changes. */
const PROBABILITY_RAMP_WIDTH = 0.8;

/** Fractions of the chart's width and height, from its bottom left corner. */
export type ChartPoint = { x: number; y: number };

export type BarCell = 'audible' | 'muted' | 'shifted' | 'upcoming';

export function getRampPoints(settings: TrainingSettings): ChartPoint[] {
  const steps = getRampSteps(settings);
  const totalBarCount = countBars(steps);
  const lowestBpm = Math.min(settings.rampStartBpm, settings.rampEndBpm);
  const bpmSpan = Math.abs(settings.rampEndBpm - settings.rampStartBpm);
  return steps.flatMap(({ bpm, barCount }, stepIndex) => {
    const firstBarIndex = stepIndex * settings.barsPerStep;
    const y = RAMP_FLOOR + ((1 - RAMP_FLOOR) * (bpm - lowestBpm)) / bpmSpan;
    return [
      { x: firstBarIndex / totalBarCount, y },
      { x: (firstBarIndex + barCount) / totalBarCount, y },
    ];
  });
}

export function getProbabilityPoints(settings: TrainingSettings): ChartPoint[] {
  const maxPercent = TRAINING_RANGES.ghostEndPct.max;
  const endY = settings.ghostEndPct / maxPercent;
  return [
    { x: 0, y: settings.ghostStartPct / maxPercent },
    { x: PROBABILITY_RAMP_WIDTH, y: endY },
    { x: 1, y: endY },
  ];
}

export function getCycleCells({ steadyBars, shiftedBars }: TrainingSettings): BarCell[] {
  return Array.from({ length: steadyBars + shiftedBars }, (_, barIndex) =>
    barIndex < steadyBars ? 'audible' : 'shifted',
  );
}

/** Returns the index of `bar` among the `barCount` bars that its chart shows. */
export function locateBar(bar: ExerciseBar): { barIndex: number; barCount: number } {
  const { settings } = bar;
  switch (bar.kind) {
    case 'ramp': {
      // Counted from the end: after an edit, the bars already played are not those of the plan.
      const barCount = countBars(getRampSteps(settings));
      return { barIndex: Math.max(barCount - getRampRemainder(bar).barCount - 1, 0), barCount };
    }
    case 'ghost':
      return { barIndex: (bar.barNumber - 1) % MUTE_HISTORY_LENGTH, barCount: MUTE_HISTORY_LENGTH };
    case 'pulse':
      return {
        barIndex: (bar.isShifted ? settings.steadyBars : 0) + bar.barNumberInSection - 1,
        barCount: settings.steadyBars + settings.shiftedBars,
      };
  }
}

/** Returns the page of bars that contains `bar`. The bars after it are all `upcoming`. */
export function getGhostCells(bar: GhostBar): BarCell[] {
  const { barIndex, barCount } = locateBar(bar);
  const heardCells = bar.muteHistory
    .slice(-(barIndex + 1))
    .map((isMuted): BarCell => (isMuted ? 'muted' : 'audible'));
  return Array.from({ length: barCount }, (_, index) => heardCells[index] ?? 'upcoming');
}
