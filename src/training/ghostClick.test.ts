import { array, assert, integer, noBias, property, sample } from 'fast-check';

import { createExerciseArbitrary } from '@/test/helpers/arbitraries';
import {
  createExerciseSource,
  createTrainingSettings,
  formatPulses,
  generateBars,
} from '@/test/helpers/programs';

import { createBarSampler, getMuteProbability } from './ghostClick';

const GHOST = { exercise: 'ghost', ghostStartPct: 10, ghostEndPct: 90, ghostRampBars: 8 };
const sampleArbitrary = integer({ min: 0, max: 999 }).map((value) => value / 1000);

/** The bars of a run whose settings change every 3 bars. */
const editedRunArbitrary = array(createExerciseArbitrary('ghost'), {
  minLength: 1,
  maxLength: 10,
}).chain((edits) =>
  array(sampleArbitrary, { minLength: 31, maxLength: 31 }).map((samples) =>
    edits.reduce(
      (bars, settings) =>
        generateBars(
          createExerciseSource(settings, (barNumber) => samples[barNumber]),
          3,
          bars,
        ),
      [],
    ),
  ),
);

it.each([
  [1, 0.2],
  [4, 0.5],
  [8, 0.9],
  [500, 0.9],
])(
  'gives bar %i a mute probability of %f, from 10%% to 90%% over 8 bars',
  (barNumber, expectedProbability) => {
    expect(getMuteProbability(createTrainingSettings(GHOST), barNumber)).toBeCloseTo(
      expectedProbability,
    );
  },
);

it('mutes the subdivision pulses of a muted bar too', () => {
  const bars = generateBars(
    createExerciseSource({ ...GHOST, subdivisionId: 'eighth' }, () => 0),
    2,
  );

  expect(bars.map(formatPulses)).toEqual(['AsBsBsBs', '--------']);
});

it('never mutes bar 1', () => {
  assert(
    property(editedRunArbitrary, (bars) => {
      expect(bars[0].isMuted).toBe(false);
    }),
  );
});

it('never mutes two bars in a row, also across edits', () => {
  assert(
    property(editedRunArbitrary, (bars) => {
      expect(bars.map((bar) => (bar.isMuted ? 'M' : '.')).join('')).not.toContain('MM');
    }),
  );
});

it.each([
  [10, 0.091],
  [30, 0.231],
  [50, 0.333],
])('mutes a share p / (1 + p) of the bars at a constant %i%%', (percent, expectedShare) => {
  const samples = sample(noBias(sampleArbitrary), 20_001);
  const settings = { ...GHOST, ghostStartPct: percent, ghostEndPct: percent };

  const bars = generateBars(
    createExerciseSource(settings, (barNumber) => samples[barNumber]),
    20_000,
  );

  const mutedShare = bars.filter((bar) => bar.isMuted).length / bars.length;
  expect(Math.abs(mutedShare - expectedShare)).toBeLessThan(0.01);
});

it('keeps a history of 8 bars after an hour at the fastest tempo', () => {
  const bars = generateBars(
    createExerciseSource({ ...GHOST, ghostBpm: 380, signatureId: '2/2' }),
    11_400,
  );

  expect(bars.at(-1).muteHistory).toHaveLength(8);
});

describe('the bar sampler', () => {
  function createCountingSampler() {
    let callCount = 0;
    return createBarSampler(() => ++callCount);
  }

  it('returns the same sample when a bar is rescheduled', () => {
    expect([1, 2, 3, 2, 3].map(createCountingSampler())).toEqual([1, 2, 3, 2, 3]);
  });

  it('discards the sample of a bar that is 32 bars old', () => {
    expect([1, 33, 1].map(createCountingSampler())).toEqual([1, 2, 3]);
  });
});
