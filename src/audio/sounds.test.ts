import { readSound } from '@/test/helpers/soundFiles';

import { SOUND_IDS, SOUND_VARIANTS } from './sounds';

const FRAMES_PER_MS = 48;

function getPeakDecibels(name, startMs = 0, endMs = Infinity) {
  const samples = readSound(name, 48_000).slice(startMs * FRAMES_PER_MS, endMs * FRAMES_PER_MS);
  return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
}

function countZeroCrossings(name) {
  const samples = readSound(name, 48_000);
  return samples.filter((sample, index) => sample * samples[index + 1] < 0).length;
}

describe.each(SOUND_VARIANTS)('%s', (name) => {
  it('peaks at -1 dBFS', () => {
    expect(getPeakDecibels(name)).toBeCloseTo(-1, 1);
  });

  it('is within 3 dB of its peak in the first millisecond', () => {
    expect(getPeakDecibels(name, 0, 1)).toBeGreaterThan(-4);
  });

  it('is 40 dB down before 18 ms', () => {
    expect(getPeakDecibels(name, 17.5)).toBeLessThan(-41);
  });

  it('ends before the next click at the fastest pulse, as the mixer requires', () => {
    expect(readSound(name, 48_000).length / FRAMES_PER_MS).toBeLessThan(19.7);
  });
});

it.each(SOUND_IDS)('pitches the accent of %s higher', (soundId) => {
  expect(countZeroCrossings(`${soundId}Accent`) / countZeroCrossings(soundId)).toBeGreaterThan(1.4);
});

it.each([
  ['beep', 'wood'],
  ['stick', 'beep'],
])('pitches %s at least a fourth above %s', (higherSound, lowerSound) => {
  expect(countZeroCrossings(higherSound) / countZeroCrossings(lowerSound)).toBeGreaterThan(4 / 3);
});
