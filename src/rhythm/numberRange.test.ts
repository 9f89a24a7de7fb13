import { parseTypedNumber } from './numberRange';
import { BPM_RANGE } from './tempo';

it.each([
  [' 120 ', 120],
  ['92,5', 93],
  ['92.5', 93],
  ['92,', 92],
  ['090', 90],
  ['120 BPM', 120],
  ['60\u00a0%', 60],
  ['１２０', 120],
  ['999', 380],
  ['0', 30],
  ['-5', 30],
])('parses %j as %i', (text, expectedValue) => {
  expect(parseTypedNumber(text, BPM_RANGE)).toBe(expectedValue);
});

it.each(['', '   ', 'vite', '12o', ',', '1,2,3', '1e2', '0x40', 'Infinity'])(
  'rejects %j',
  (text) => {
    expect(parseTypedNumber(text, BPM_RANGE)).toBeNull();
  },
);
