import { appendTap, calculateTapTempo } from './tapTempo';

it.each([
  ['gives no tempo for one tap', [0], null],
  ['gives 120 for taps 500 ms apart', [0, 500, 1000, 1500], 120],
  ['rounds the BPM of the mean interval', [0, 400, 900], 133],
  ['averages the last four intervals only', [0, 1900, 2700, 3100, 3500, 3900], 120],
  ['keeps the buffer across a gap of exactly 2,000 ms', [0, 2000], 30],
  ['restarts the buffer after a gap over 2,000 ms', [0, 500, 2501], null],
  ['clamps fast taps to 380', [0, 50], 380],
])('%s', (_title, timestamps, expectedBpm) => {
  expect(calculateTapTempo(timestamps.reduce(appendTap, []))).toBe(expectedBpm);
});
