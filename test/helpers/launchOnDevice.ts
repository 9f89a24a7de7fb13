import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceServices } from '@/src/platform/deviceServices';
import { createAppModel } from '@/src/state/appModel';

import { flushPromises } from './flushPromises';
import { resetSystem, system } from '../fakes/fakeAudioApi';
import { createStorageEntries, type RecordOverrides } from '../fixtures/storedRecords';

jest.mock('react-native-audio-api', () => jest.requireActual('../fakes/fakeAudioApi'));
jest.mock('@/modules/audio-broadcasts', () => ({
  ...jest.requireActual('@/modules/audio-broadcasts'),
  AudioBroadcasts: jest.requireActual('../fakes/fakeAudioApi').AudioBroadcasts,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

export const IDLE_DEVICE = {
  status: 'idle',
  contextState: 'suspended',
  isSessionActive: false,
  focusType: null,
  notification: null,
};

/**
 * Launches the app's model on the real phone adapters, over the fake library. Every JS timer and
 * animation frame is frozen, as on a locked Android phone.
 */
export async function launchOnDevice(records: RecordOverrides = {}) {
  jest.useFakeTimers();
  resetSystem();
  await AsyncStorage.clear();
  await Promise.all(
    createStorageEntries(records).map(([key, text]) => AsyncStorage.setItem(key, text)),
  );
  const { actions, playerStore, uiStore } = createAppModel(createDeviceServices());
  await flushPromises();

  const { clickFrames } = system;

  return {
    actions,
    /** Lets pending promises settle before and after rendering `seconds` of audio. */
    async playFor(seconds: number) {
      await flushPromises();
      system.context.render(seconds);
      await flushPromises();
    },
    /** Returns the rendered onsets, in seconds since the first one. */
    getClickTimes: () =>
      clickFrames.map((frame) => (frame - clickFrames[0]) / system.context.sampleRate),
    getNotices: () => uiStore.getState().notices.map(({ message }) => message),
    getDeviceState: () => ({
      status: playerStore.getState().status,
      contextState: system.context.state,
      isSessionActive: system.isSessionActive,
      focusType: system.focusType,
      notification: system.notification,
    }),
  };
}

export async function startOnDevice(mode, records: RecordOverrides = {}) {
  const device = await launchOnDevice(records);
  device.actions.startPlayback(mode);
  await device.playFor(0.2);
  return device;
}
