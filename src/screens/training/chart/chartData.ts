import type { ExerciseBar } from '@/src/audio/barSource';
import { MUTE_HISTORY_LENGTH, type GhostBar } from '@/src/training/ghostClick';
import { countBars, getRunSteps, type RampStep } from '@/src/training/ramp';
import { TRAINING_RANGES, type TrainingSettings } from '@/src/training/trainingSettings';

/** The height of a ramp's lowest step, as a fraction of the chart's. */
const RAMP_FLOOR = 0.22;
/** The fraction of the chart's width over which the mute probability changes. */
const PROBABILITY_RAMP_WIDTH = 0.8;

/** Fractions of the chart's width and height, from its bottom left corner. */
export type ChartPoint = { x: number; y: number };

export type BarCell = 'audible' | 'muted' | 'shifted' | 'upcoming';

export function getRampPoints(steps: RampStep[]): ChartPoint[] {
  const totalBarCount = countBars(steps);
  const tempos = steps.map((step) => step.bpm);
  const lowestBpm = Math.min(...tempos);
  const bpmSpan = Math.max(Math.max(...tempos) - lowestBpm, 1);

  const points: ChartPoint[] = [];
  let x = 0;
  for (const { bpm, barCount } of steps) {
    const y = RAMP_FLOOR + ((1 - RAMP_FLOOR) * (bpm - lowestBpm)) / bpmSpan;
    points.push({ x, y });
    x += barCount / totalBarCount;
    points.push({ x, y });
  }
  return points;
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
    case 'ramp':
      return { barIndex: bar.barNumber - 1, barCount: countBars(getRunSteps(bar)) };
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
