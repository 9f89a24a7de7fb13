import { getNameError } from './songName';

it.each([
  ['', 'empty'],
  [' \u00a0 ', 'empty'],
  ['\u200b', 'empty'],
  ['A', null],
  [` ${'W'.repeat(30)} `, null],
  ['🥁'.repeat(30), null],
  ['W'.repeat(31), 'tooLong'],
])('gives %j the error %s', (name, expectedError) => {
  expect(getNameError(name)).toBe(expectedError);
});
