import { Mixer } from './mixer';

function createMixer(samples) {
  return new Mixer(new Map([['wood', Float32Array.from(samples)]]));
}

it('writes a click at its frame, scaled by its gain', () => {
  const mixer = createMixer([1, -0.5]);

  mixer.addClick(2, 'wood', 0.5);

  expect([...mixer.mixChunk(0).slice(0, 5)]).toEqual([0, 0, 0.5, -0.25, 0]);
});

it('carries the tail of a click into the next chunk', () => {
  const mixer = createMixer([1, 0.5, 0.25]);

  mixer.addClick(2047, 'wood', 1);

  expect([...mixer.mixChunk(0).slice(-2), ...mixer.mixChunk(1).slice(0, 3)]).toEqual([
    0, 1, 0.5, 0.25, 0,
  ]);
});

it('limits a sound that overshoots to full scale', () => {
  const mixer = createMixer([1.25, -1.25]);

  mixer.addClick(0, 'wood', 1);

  expect([...mixer.mixChunk(0).slice(0, 2)]).toEqual([1, -1]);
});
