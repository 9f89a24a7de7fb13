import { formatBarCount, formatClock, formatDuration } from './format';

it.each([
  [0, '0:00'],
  [87, '1:27'],
  [3723, '1:02:03'],
])('formats %i seconds on a clock as %s', (seconds, expectedText) => {
  expect(formatClock(seconds)).toBe(expectedText);
});

it.each([
  [31.6, '32\u00a0s'],
  [59.7, '1\u00a0min'],
  [89, '1\u00a0min 29\u00a0s'],
  [9805, '2\u00a0h 43\u00a0min'],
])('formats a duration of %f seconds as %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

it.each([
  [1, '1 mesure'],
  [5604, '5\u202f604 mesures'],
])('formats a bar count of %i as %s', (barCount, expectedText) => {
  expect(formatBarCount(barCount)).toBe(expectedText);
});
