/** The browser preview: the real app, scheduler and mixer, with stand-ins for the phone. */

import { QueuedClickEngine } from '@/src/audio/queuedClickEngine';
import { SOUND_ASSETS } from '@/src/audio/soundAssets';
import { registerApp } from '@/src/registerApp';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBrowserAudioOutput } from './browserAudioOutput';
import { inertAudioSession } from './inertAudioSession';

registerApp({
  clickEngine: new QueuedClickEngine(createBrowserAudioOutput(), SOUND_ASSETS),
  audioSession: inertAudioSession,
  // A browser tab has no native views to theme, and no orientation lock.
  display: { applyTheme() {}, unlockTabletRotation() {} },
  storage: AsyncStorage,
  getRandom: Math.random,
});
