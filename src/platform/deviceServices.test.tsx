import { AudioContext, system } from '@/test/fakes/fakeAudioApi';
import { IDLE_DEVICE, launchOnDevice, startOnDevice } from '@/test/helpers/launchOnDevice';

async function runMicrotasks(count, afterEachTask = () => {}) {
  for (let index = 0; index < count; index++) {
    await Promise.resolve();
    afterEachTask();
  }
}

it('decodes each of the six sounds once', async () => {
  const { actions, playFor } = await startOnDevice('simple');

  actions.startPlayback('training');
  await playFor(1);

  expect(system.context.decodeCount).toBe(6);
});

it('decodes the sounds on play when decoding failed at launch', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest
    .spyOn(AudioContext.prototype, 'decodeAudioData')
    .mockRejectedValueOnce(new Error('Failed to decode audio data.'));

  const { getClickTimes } = await startOnDevice('simple', { simple: { accentId: 'none' } });

  expect(getClickTimes()).toEqual([0]);
});

it('replaces a context whose stream was invalidated while idle', async () => {
  const { actions, playFor, getClickTimes } = await launchOnDevice();
  const firstContext = system.context;
  firstContext.isStreamValid = false;

  actions.startPlayback('simple');
  await playFor(4);

  expect(firstContext.state).toBe('closed');
  expect(getClickTimes()).toEqual([0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5]);
});

describe('with JS timers frozen', () => {
  const RAMP = {
    signatureId: '2/2',
    rampStartBpm: 60,
    rampEndBpm: 100,
    stepBpm: 20,
    barsPerStep: 1,
  };

  it('plays a whole ramp', async () => {
    const { playFor, getClickTimes } = await startOnDevice('training', { training: RAMP });

    await playFor(20);

    expect(getClickTimes()).toEqual([0, 1, 2, 2.75, 3.5, 4.1, 4.7, 5.3, 5.9, 6.5, 7.1, 7.7]);
  });

  it('finishes a ramp and releases the device', async () => {
    const { playFor, getDeviceState } = await startOnDevice('training', { training: RAMP });

    await playFor(20);

    expect(getDeviceState()).toEqual({ ...IDLE_DEVICE, status: 'finished' });
  });

  it('counts in two bars of beats before the subdivided click', async () => {
    const { playFor, getClickTimes } = await startOnDevice('simple', {
      simple: { bpm: 60, signatureId: '3/4', subdivisionId: 'eighth' },
      prefs: { countInBars: 2 },
    });

    await playFor(7.5);

    expect(getClickTimes()).toEqual([0, 1, 2, 3, 4, 5, 6, 6.5, 7, 7.5]);
  });

  it('plays to the first bar line after the timer, and says so', async () => {
    const { playFor, getClickTimes, getNotices } = await startOnDevice('simple', {
      simple: { bpm: 60, signatureId: '7/4' },
      prefs: { timerMinutes: 1 },
    });

    await playFor(80);

    expect(getClickTimes()).toEqual(Array.from({ length: 63 }, (_, second) => second));
    expect(getNotices()).toEqual(['Minuteur écoulé']);
  });
});

it.each([0, 2, 4, 6, 8, 12, 16, 24, 32])(
  'is silent and idle after a stop %i microtasks into a start',
  async (count) => {
    const { actions, playFor, getClickTimes, getDeviceState } = await launchOnDevice();

    actions.startPlayback('simple');
    await runMicrotasks(count);
    actions.stopPlayback();
    await runMicrotasks(100, () => system.context.render(0.2));
    await playFor(2);

    expect(getClickTimes()).toEqual([]);
    expect(getDeviceState()).toEqual(IDLE_DEVICE);
  },
);

describe('after 200 rapid presses', () => {
  async function pressRapidly() {
    const device = await launchOnDevice();
    for (let index = 0; index < 100; index++) {
      device.actions.startPlayback('simple');
      await runMicrotasks(index % 31);
      device.actions.stopPlayback();
      await runMicrotasks(index % 17);
    }
    return device;
  }

  it('holds nothing', async () => {
    const { playFor, getDeviceState } = await pressRapidly();

    await playFor(2);

    expect(getDeviceState()).toEqual(IDLE_DEVICE);
  });

  it('plays a single stream on one more press', async () => {
    const { actions, playFor, getClickTimes } = await pressRapidly();

    actions.startPlayback('simple');
    await playFor(4);

    expect(getClickTimes()).toEqual([0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5]);
  });
});

describe.each([
  ['a rejected activation', () => jest.replaceProperty(system, 'rejectsActivation', true)],
  ['a rejected resume', () => jest.replaceProperty(system, 'rejectsResume', true)],
  [
    'an exception in a refill',
    () => jest.replaceProperty(system.context.queue, 'maxBufferId', 100),
  ],
])('after %s', (_title, injectFault) => {
  async function failPlayback() {
    const device = await launchOnDevice({ simple: { bpm: 30 } });
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const fault = injectFault();
    device.actions.startPlayback('simple');
    await device.playFor(5);
    fault.restore();
    return device;
  }

  it('returns to idle', async () => {
    const { getDeviceState } = await failPlayback();

    expect(getDeviceState()).toEqual(IDLE_DEVICE);
  });

  it('tells the user', async () => {
    const { getNotices } = await failPlayback();

    expect(getNotices()).toEqual(['Le son est indisponible. Réessaie.']);
  });

  it('plays on the next press', async () => {
    const { actions, playFor, getClickTimes } = await failPlayback();
    const initialCount = getClickTimes().length;

    actions.startPlayback('simple');
    await playFor(5);

    expect(getClickTimes()).toHaveLength(initialCount + 3);
  });
});
