import { getRampSteps } from '@/src/training/ramp';
import {
  createExerciseSource,
  createTrainingSettings,
  generateBars,
} from '@/test/helpers/programs';

import { getGhostCells, getRampPoints, locateBar } from './chartData';

function getBar(settings, barNumber) {
  return generateBars(
    createExerciseSource(settings, () => 0),
    barNumber,
  ).at(-1);
}

it('gives each step of a ramp a width proportional to its bars', () => {
  const settings = createTrainingSettings({ rampStartBpm: 80, rampEndBpm: 90, barsPerStep: 2 });

  expect(getRampPoints(getRampSteps(settings)).map(({ x }) => x)).toEqual([
    0, 0.25, 0.25, 0.5, 0.5, 1,
  ]);
});

it('draws the longest ramp with two points a step, not a point a bar', () => {
  const settings = createTrainingSettings({
    rampStartBpm: 30,
    rampEndBpm: 380,
    stepBpm: 1,
    barsPerStep: 16,
  });

  expect(getRampPoints(getRampSteps(settings))).toHaveLength(702);
});

it('shows the ghost bars of the current page, and hides those to come', () => {
  expect(getGhostCells(getBar({ exercise: 'ghost' }, 11))).toEqual([
    'audible',
    'muted',
    'audible',
    ...Array(5).fill('upcoming'),
  ]);
});

it.each([
  ['accel', 6, { barIndex: 5, barCount: 36 }],
  ['ghost', 14, { barIndex: 5, barCount: 8 }],
  ['pulse', 11, { barIndex: 4, barCount: 6 }],
])('in the default %s, locates bar %i at %j', (exercise, barNumber, expectedLocation) => {
  expect(locateBar(getBar({ exercise }, barNumber))).toEqual(expectedLocation);
});
