import { createExerciseSource, formatPulses, generateBars } from '@/test/helpers/programs';

const PULSE = {
  exercise: 'pulse',
  signatureId: '3/4',
  subdivisionId: 'eighth',
  steadyBars: 2,
  shiftedBars: 1,
};

it.each([
  ['delays a late bar by one pulse', { shiftDirection: 'late' }, 'AsBsBs AsBsBs -AsBsB AsBsBs'],
  [
    'starts an early bar in the bar before it',
    { shiftDirection: 'early' },
    'AsBsBs AsBsBA sBsBs- AsBsBs',
  ],
  [
    'shifts quarters by a whole beat',
    { signatureId: '4/4', subdivisionId: 'quarter', shiftedBars: 2 },
    'ABBB ABBB -ABB BABB',
  ],
  [
    'shifts a shuffle by a third of a beat',
    { signatureId: '2/2', subdivisionId: 'shuffle' },
    'A-sB-s A-sB-s -A-sB- A-sB-s',
  ],
])('%s', (_title, changes, expectedPulses) => {
  const bars = generateBars(createExerciseSource({ ...PULSE, ...changes }), 4);

  expect(bars.map(formatPulses).join(' ')).toBe(expectedPulses);
});

it('repeats the cycle', () => {
  const bars = generateBars(createExerciseSource(PULSE), 10);

  expect(bars.filter((bar) => bar.isShifted).map((bar) => bar.barNumber)).toEqual([3, 6, 9]);
});

it('shifts the next bar when an edit leaves no steady bar to play', () => {
  const playedBars = generateBars(createExerciseSource({ ...PULSE, steadyBars: 8 }), 4);

  const bars = generateBars(createExerciseSource(PULSE), 1, playedBars);

  expect(bars.at(-1)).toMatchObject({ barNumber: 5, isShifted: true });
});
