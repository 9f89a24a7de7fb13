import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { inertAudioSession } from '@/dev/inertAudioSession';
import { createAppModel } from '@/src/state/appModel';
import { AppModelContext } from '@/src/state/hooks';

import { flushPromises } from './flushPromises';
import { advanceTimers } from './ui';
import { MemoryStorage } from '../fakes/memoryStorage';
import { RecordingClickEngine } from '../fakes/recordingClickEngine';
import type { RecordOverrides } from '../fixtures/storedRecords';

const ANIMATION_FRAME_MS = 17;

/** Launches the real routes on fakes, with `stored` in storage. */
export async function renderApp(stored: RecordOverrides | MemoryStorage = {}, getRandom = () => 0) {
  const storage = stored instanceof MemoryStorage ? stored : new MemoryStorage(stored);
  const engine = new RecordingClickEngine();
  const display = { applyTheme: jest.fn(), unlockTabletRotation: jest.fn() };
  const model = createAppModel({
    clickEngine: engine,
    audioSession: inertAudioSession,
    storage,
    display,
    getRandom,
  });

  AppState.currentState = 'active';
  renderRouter('./app', {
    wrapper: ({ children }) => <AppModelContext value={model}>{children}</AppModelContext>,
  });
  await act(flushPromises);
  await act(flushPromises);

  return {
    engine,
    storage,
    display,
    /** Advances the audio clock, then lets the screen draw one frame. */
    async playFor(seconds: number) {
      act(() => engine.advanceClock(seconds));
      await advanceTimers(ANIMATION_FRAME_MS);
    },
    relaunchApp() {
      screen.unmount();
      return renderApp(storage);
    },
  };
}
