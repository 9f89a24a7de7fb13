import { assert, property } from 'fast-check';

import { createExerciseArbitrary } from '@/test/helpers/arbitraries';
import {
  createExerciseSource,
  createTrainingSettings,
  generateBars,
} from '@/test/helpers/programs';

import { countBars, getRampSeconds, getRampSteps, getRunSteps } from './ramp';

const RAMP = { exercise: 'accel', rampStartBpm: 80, rampEndBpm: 100, stepBpm: 5, barsPerStep: 2 };
const rampArbitrary = createExerciseArbitrary('accel', 'decel');

function playToEnd(settings, playedBars = []) {
  return generateBars(createExerciseSource(settings), 10_000, playedBars);
}

function getTempos(bars) {
  return bars.map((bar) => bar.rhythm.bpm);
}

it('accelerates by stepBpm every barsPerStep bars', () => {
  expect(getTempos(playToEnd(RAMP))).toEqual([80, 80, 85, 85, 90, 90, 95, 95, 100, 100, 100, 100]);
});

it('shortens the last step of a deceleration to stop on the end tempo', () => {
  const bars = playToEnd({ exercise: 'decel', rampStartBpm: 100, rampEndBpm: 87, barsPerStep: 1 });

  expect(getTempos(bars)).toEqual([100, 95, 90, 87, 87, 87, 87]);
});

it('never passes the end tempo', () => {
  assert(
    property(rampArbitrary, (settings) => {
      const tempos = getTempos(playToEnd(settings));
      const furthestBpm = settings.exercise === 'accel' ? Math.max(...tempos) : Math.min(...tempos);
      expect(furthestBpm).toBe(settings.rampEndBpm);
    }),
  );
});

it('closes with exactly 4 bars at the end tempo', () => {
  assert(
    property(rampArbitrary, (settings) => {
      const tempos = getTempos(playToEnd(settings));
      expect(tempos.slice(tempos.indexOf(settings.rampEndBpm))).toEqual(
        Array(4).fill(settings.rampEndBpm),
      );
    }),
  );
});

describe('the plan', () => {
  it('has as many bars as are played', () => {
    assert(
      property(rampArbitrary, (settings) => {
        expect(playToEnd(settings)).toHaveLength(countBars(getRampSteps(settings)));
      }),
    );
  });

  it('has 5,604 bars for the longest ramp', () => {
    const settings = createTrainingSettings({
      rampStartBpm: 30,
      rampEndBpm: 380,
      stepBpm: 1,
      barsPerStep: 16,
    });

    expect(countBars(getRampSteps(settings))).toBe(5604);
  });

  it('sums the duration of every bar', () => {
    expect(getRampSeconds(createTrainingSettings(RAMP))).toBeCloseTo(31.633, 3);
  });
});

describe('after an edit in bar 5, at 90 BPM', () => {
  const playedBars = generateBars(createExerciseSource(RAMP), 5);

  it.each([
    ['goes on toward a new end', { rampEndBpm: 93 }, [90, 93, 93, 93, 93]],
    ['closes at a new end that it has passed', { rampEndBpm: 85 }, [85, 85, 85, 85]],
    ['closes at a new end that it has reached', { rampEndBpm: 90 }, [90, 90, 90, 90]],
    ['ignores a new start tempo', { rampStartBpm: 40 }, [90, 95, 95, 100, 100, 100, 100]],
    ['steps at once when the step is shortened', { barsPerStep: 1 }, [95, 100, 100, 100, 100]],
  ])('%s', (_title, changes, expectedTempos) => {
    expect(getTempos(playToEnd({ ...RAMP, ...changes }, playedBars)).slice(5)).toEqual(
      expectedTempos,
    );
  });

  it('keeps the bar count', () => {
    expect(playToEnd({ ...RAMP, stepBpm: 1 }, playedBars)[5].barNumber).toBe(6);
  });

  it('lists the steps that were played, then those of the new settings', () => {
    const bar = playToEnd({ ...RAMP, rampEndBpm: 82 }, playedBars)[5];

    expect(getRunSteps(bar)).toEqual([
      { bpm: 80, barCount: 2 },
      { bpm: 85, barCount: 2 },
      { bpm: 90, barCount: 1 },
      { bpm: 82, barCount: 4 },
    ]);
  });
});

it('resumes stepping when the end is raised during the closing bars', () => {
  const playedBars = generateBars(createExerciseSource(RAMP), 11);

  const bars = playToEnd({ ...RAMP, rampEndBpm: 105 }, playedBars);

  expect(getTempos(bars).slice(11)).toEqual([105, 105, 105, 105]);
});
