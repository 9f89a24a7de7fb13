/** The browser preview: the real app, scheduler and mixer, with stand-ins for the phone. */

import { QueuedClickEngine } from '@/src/audio/queuedClickEngine';
import { SOUND_ASSETS } from '@/src/audio/soundAssets';
import { registerApp } from '@/src/registerApp';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBrowserAudioOutput } from './browserAudioOutput';

registerApp({
  clickEngine: new QueuedClickEngine(createBrowserAudioOutput(), SOUND_ASSETS),
  // A browser tab has no audio focus, lock screen, native views or orientation lock.
  audioSession: {
    setListener() {},
    async acquireFocus() {},
    async showNowPlaying() {},
    async releaseFocus() {},
  },
  display: { applyTheme() {}, unlockTabletRotation() {} },
  storage: AsyncStorage,
  getRandom: Math.random,
});
