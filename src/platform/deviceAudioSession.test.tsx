import { emitInterruption, system, unplugHeadphones } from '@/test/fakes/fakeAudioApi';
import { GIG_RECORDS } from '@/test/fixtures/songs';
import { IDLE_DEVICE, launchOnDevice, startOnDevice } from '@/test/helpers/launchOnDevice';

describe('audio focus', () => {
  it('is not touched at launch', async () => {
    const { getDeviceState } = await launchOnDevice();

    expect(getDeviceState()).toEqual(IDLE_DEVICE);
  });

  it.each([
    [false, [], 'gain'],
    [true, ['mixWithOthers'], 'gainTransientMayDuck'],
  ])(
    'with mixWithOthers %s, has the iOS options %j and the Android type %s',
    async (mixWithOthers, iosOptions, focusType) => {
      await startOnDevice('simple', { prefs: { mixWithOthers } });

      expect(system.sessionOptions).toEqual({
        iosCategory: 'playback',
        iosMode: 'default',
        iosOptions,
      });
      expect(system.focusType).toBe(focusType);
    },
  );

  it('is released on stop, with the context and the notification', async () => {
    const { actions, playFor, getDeviceState } = await startOnDevice('simple');

    actions.stopPlayback();
    await playFor(1);

    expect(getDeviceState()).toEqual(IDLE_DEVICE);
  });

  it('is not taken by a sound sample, which shows no notification', async () => {
    const { actions, playFor, getClickTimes, getDeviceState } = await launchOnDevice();

    actions.playSoundSample();
    await playFor(0.5);

    expect(getClickTimes()).toEqual([0, 0.3]);
    expect(getDeviceState()).toMatchObject({ status: 'idle', focusType: null, notification: null });
    expect(system.sessionOptions.iosOptions).toEqual(['mixWithOthers']);
  });

  it('is released when a sound sample ends', async () => {
    const { actions, playFor, getDeviceState } = await launchOnDevice();

    actions.playSoundSample();
    await playFor(2);

    expect(getDeviceState()).toEqual(IDLE_DEVICE);
  });
});

describe.each([
  [
    'a call or another app',
    () => emitInterruption('began'),
    'Clic arrêté par un appel ou une autre app',
  ],
  ['unplugged headphones', unplugHeadphones, 'Clic arrêté\u00a0: casque déconnecté'],
])('an interruption by %s', (_cause, interrupt, expectedNotice) => {
  async function interruptPlayback() {
    const device = await startOnDevice('simple');
    interrupt();
    await device.playFor(1);
    return device;
  }

  it('returns to idle', async () => {
    const { getDeviceState } = await interruptPlayback();

    expect(getDeviceState()).toEqual(IDLE_DEVICE);
  });

  it('says why', async () => {
    const { getNotices } = await interruptPlayback();

    expect(getNotices()).toEqual([expectedNotice]);
  });

  it('does not resume by itself', async () => {
    const { playFor, getClickTimes } = await startOnDevice('simple');

    interrupt();
    emitInterruption('ended');
    await playFor(5);

    expect(getClickTimes()).toEqual([0]);
  });

  it('lets the next press play', async () => {
    const { actions, playFor, getClickTimes } = await interruptPlayback();

    actions.startPlayback('simple');
    await playFor(1);

    expect(getClickTimes()).toHaveLength(3);
  });

  it('shows no notice while idle', async () => {
    const { getNotices } = await launchOnDevice();

    interrupt();

    expect(getNotices()).toEqual([]);
  });
});

it.each(['NewDeviceAvailable', 'CategoryChange', 'WakeFromSleep', 'ConfigurationChange'])(
  'keeps playing through the route change %s',
  async (reason) => {
    const { playFor, getClickTimes } = await startOnDevice('simple');

    system.events.emit('routeChange', { reason });
    await playFor(1);

    expect(getClickTimes()).toEqual([0, 0.5, 1]);
  },
);

describe('the lock screen', () => {
  it('shows the song and its tempo', async () => {
    await startOnDevice('simple', GIG_RECORDS);

    expect(system.notification).toMatchObject({
      title: 'Ballade',
      artist: '95 BPM',
      state: 'playing',
    });
  });

  it('follows the tempo of a ramp as it is heard', async () => {
    const { playFor } = await startOnDevice('training');
    await playFor(11.5);
    expect(system.notification).toMatchObject({ title: 'Accélération', artist: '80 BPM' });

    await playFor(1);

    expect(system.notification.artist).toBe('85 BPM');
  });

  it('is not posted again while nothing changes', async () => {
    const { playFor } = await startOnDevice('simple');
    const initialCount = system.notificationPostCount;

    await playFor(10);

    expect(system.notificationPostCount).toBe(initialCount);
  });

  it.each([
    [null, ['pause', 'stop']],
    [1, ['nextTrack', 'pause', 'stop']],
    [3, ['nextTrack', 'pause', 'previousTrack', 'stop']],
  ])(
    'with slot %s loaded, has the controls %j, in a second run too',
    async (loadedSlotNumber, expectedControls) => {
      const { actions, playFor } = await startOnDevice('simple', {
        ...GIG_RECORDS,
        prefs: { loadedSlotNumber },
      });
      actions.stopPlayback();
      await playFor(1);

      actions.startPlayback('simple');
      await playFor(1);

      expect([...system.controls].sort()).toEqual(expectedControls);
    },
  );

  it.each(['Pause', 'Stop', 'Dismissed'])(
    'ends playback and is removed on %s',
    async (eventName) => {
      const { playFor, getDeviceState } = await startOnDevice('simple');

      system.events.emit(`playbackNotification${eventName}`);
      await playFor(1);

      expect(getDeviceState()).toEqual(IDLE_DEVICE);
    },
  );

  it.each([
    ['NextTrack', 'Blues en mi'],
    ['PreviousTrack', 'Funk du jeudi'],
  ])('on %s shows "%s" at once', async (eventName, expectedTitle) => {
    const { playFor } = await startOnDevice('simple', GIG_RECORDS);

    system.events.emit(`playbackNotification${eventName}`);
    await playFor(0);

    expect(system.notification.title).toBe(expectedTitle);
  });
});
