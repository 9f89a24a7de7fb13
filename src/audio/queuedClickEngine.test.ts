import { createOnsetDetector } from '@/test/helpers/onsetDetector';
import { createExerciseSource, createTestProgram, getIntervals } from '@/test/helpers/programs';
import { startDevicePlayer } from '@/test/helpers/startDevicePlayer';

/** Starts `program` and records the clicks found in the rendered samples. */
async function recordOnsets(program, sampleRate = 48_000) {
  const { context, player, originFrame } = await startDevicePlayer(program, sampleRate);
  const onsets = [];
  context.onRender = createOnsetDetector((onset) => onsets.push(onset));
  const getFrames = () => onsets.map(({ frame }) => frame - originFrame);
  const getSeconds = () => getFrames().map((frame) => frame / sampleRate);
  return { context, player, onsets, getFrames, getSeconds };
}

function getLargestError(frames, intervalFrames) {
  return frames.reduce(
    (largest, frame, index) => Math.max(largest, Math.abs(frame - index * intervalFrames)),
    0,
  );
}

describe.each([44_100, 48_000])('at %i Hz', (sampleRate) => {
  it.each([
    [133, 'sixteenth', 5320],
    [380, 'thirtySecond', 30_400],
  ])(
    'puts every click of 10 minutes at %i BPM in %s on its frame',
    async (bpm, subdivisionId, clickCount) => {
      const { context, getFrames } = await recordOnsets(
        createTestProgram({ bpm, subdivisionId }),
        sampleRate,
      );

      context.render(600);

      expect(getFrames()).toHaveLength(clickCount);
      expect(getLargestError(getFrames(), (600 * sampleRate) / clickCount)).toBeLessThan(0.501);
    },
  );

  it.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15])(
    'applies a change made 200 ms before bar line %i on that bar line',
    async (barCount) => {
      const { context, player, getSeconds } = await recordOnsets(
        createTestProgram({ bpm: 120 }),
        sampleRate,
      );
      context.render(barCount * 2 - 0.2);

      player.setProgram(createTestProgram({ bpm: 60 }));
      context.render(4.5);

      expect(getIntervals(getSeconds())).toEqual([...Array(barCount * 4).fill(0.5), 1, 1, 1, 1]);
    },
  );
});

it('plays the first click as loud and as long as a later downbeat', async () => {
  const { context, onsets } = await recordOnsets(createTestProgram());

  context.render(2.2);

  expect(onsets[0]).toEqual({ ...onsets[4], frame: 4800 });
});

it('renders accents, beats and subdivisions at their own levels', async () => {
  const { context, onsets } = await recordOnsets(
    createTestProgram({ subdivisionId: 'eighth' }, { clickVolume: 50 }),
  );

  context.render(0.6);

  expect(onsets.map(({ peak }) => peak.toFixed(2))).toEqual(['0.89', '0.27', '0.45']);
});

it('loses and moves no click through a 2 s JS stall', async () => {
  const { context, getSeconds } = await recordOnsets(createTestProgram({ bpm: 120 }));

  context.render(0.7);
  context.renderDuringStall(2);
  context.render(3.1);

  expect(getSeconds()).toEqual([0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5, 5.5]);
});

it('resumes on the original grid, with no burst, after a 5 s JS stall', async () => {
  const { context, getSeconds } = await recordOnsets(createTestProgram({ bpm: 120 }));

  context.render(0.2);
  context.renderDuringStall(5);
  context.render(2);

  expect(getSeconds()).toEqual([0, 0.5, 1, 1.5, 2, 2.5, 3, 5.5, 6, 6.5, 7]);
});

it('defers a change made 50 ms before a bar line to the following one', async () => {
  const { context, player, getSeconds } = await recordOnsets(createTestProgram({ bpm: 120 }));
  context.render(1.95);

  player.setProgram(createTestProgram({ bpm: 60 }));
  context.render(4.5);

  expect(getSeconds()).toEqual([0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6]);
});

it('plays whole bars, each at the tempo set 200 ms before it, while the ring is dragged', async () => {
  const { context, player, getSeconds } = await recordOnsets(createTestProgram({ bpm: 120 }));

  // A change every 5 ms. The bar lines fall at 2 s and 3 s.
  for (let timeMs = 0; timeMs < 6500; timeMs += 5) {
    let bpm = 100 + (timeMs % 97);
    if (timeMs >= 1800 && timeMs < 2000) bpm = 240;
    if (timeMs >= 2800 && timeMs < 3000) bpm = 60;
    player.setProgram(createTestProgram({ bpm }));
    context.render(0.005);
  }

  expect(getSeconds()).toEqual([0, 0.5, 1, 1.5, 2, 2.25, 2.5, 2.75, 3, 4, 5, 6]);
});

it('does not overflow the native command queue when changes arrive with the backlog of a stall', async () => {
  const { context, player, getSeconds } = await recordOnsets(createTestProgram({ bpm: 240 }));
  const { onBufferEnded } = context.queue;
  context.queue.onBufferEnded = () => {
    player.setProgram(createTestProgram({ bpm: 240 }));
    onBufferEnded();
  };

  context.renderDuringStall(2);
  context.render(4.1);

  expect(getIntervals(getSeconds())).toEqual(Array(24).fill(0.25));
});

it('keeps time through a muted bar that is longer than the queue', async () => {
  const source = createExerciseSource({ exercise: 'ghost', ghostBpm: 60 }, () => 0);
  const { context, getSeconds } = await recordOnsets(createTestProgram({}, { source }));

  context.render(9.5);

  expect(getSeconds()).toEqual([0, 1, 2, 3, 8, 9]);
});

it('renders nothing that was queued once it is stopped', async () => {
  const { context, player, getSeconds } = await recordOnsets(createTestProgram({ bpm: 120 }));
  context.render(0.499);

  player.stopRun();
  context.render(3);

  expect(getSeconds()).toEqual([0]);
});

it('creates no node or buffer while playing', async () => {
  const { context, player } = await recordOnsets(createTestProgram());
  const initialCount = context.createdObjectCount;

  player.setProgram(createTestProgram({ bpm: 380 }, { soundId: 'beep' }));
  context.render(10);

  expect(context.createdObjectCount).toBe(initialCount);
});
