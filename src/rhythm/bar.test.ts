import { createRhythm, formatPulses } from '@/test/helpers/programs';

import { getBarPulses, getBarSeconds } from './bar';

it.each([
  ['quarter', 'AB'],
  ['eighth', 'AsBs'],
  ['shuffle', 'A-sB-s'],
  ['triplet', 'AssBss'],
  ['sixteenth', 'AsssBsss'],
  ['quintuplet', 'AssssBssss'],
  ['sextuplet', 'AsssssBsssss'],
  ['septuplet', 'AssssssBssssss'],
  ['thirtySecond', 'AsssssssBsssssss'],
])('divides a bar of 2/2 in %s as %s', (subdivisionId, expectedPulses) => {
  const pulses = getBarPulses(createRhythm({ signatureId: '2/2', subdivisionId }));

  expect(formatPulses({ pulses })).toBe(expectedPulses);
});

it('takes the unit of the signature as the beat, so 6/8 in eighths has twelve clicks', () => {
  const pulses = getBarPulses(createRhythm({ signatureId: '6/8', subdivisionId: 'eighth' }));

  expect(formatPulses({ pulses })).toBe('AsBsBsBsBsBs');
});

it.each([
  ['2/2', 2],
  ['3/2', 3],
  ['3/4', 3],
  ['4/4', 4],
  ['5/4', 5],
  ['6/4', 6],
  ['7/4', 7],
  ['9/4', 9],
  ['6/8', 6],
  ['7/8', 7],
  ['8/8', 8],
  ['9/8', 9],
  ['12/8', 12],
])('makes a bar of %s last %i seconds at 60 BPM', (signatureId, expectedSeconds) => {
  expect(getBarSeconds({ bpm: 60, signatureId })).toBe(expectedSeconds);
});
