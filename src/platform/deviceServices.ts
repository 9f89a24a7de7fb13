import AsyncStorage from '@react-native-async-storage/async-storage';
import { AudioContext } from 'react-native-audio-api';

import { QueuedClickEngine } from '@/src/audio/queuedClickEngine';
import { SOUND_ASSETS } from '@/src/audio/soundAssets';
import { SOUND_SAMPLE_RATE } from '@/src/audio/sounds';
import type { AppServices } from '@/src/state/appServices';

import { createDeviceAudioOutput } from './deviceAudioOutput';
import { createDeviceAudioSession } from './deviceAudioSession';
import { deviceDisplay } from './deviceDisplay';

function createAudioContext(): AudioContext {
  // The default is the rate of the route at launch, which is 16 kHz or less during a call. A new
  // context is suspended, so creating it does not interrupt other apps.
  return new AudioContext({ sampleRate: SOUND_SAMPLE_RATE });
}

export function createDeviceServices(): AppServices {
  return {
    clickEngine: new QueuedClickEngine(createDeviceAudioOutput(createAudioContext), SOUND_ASSETS),
    audioSession: createDeviceAudioSession(),
    storage: AsyncStorage,
    display: deviceDisplay,
    getRandom: Math.random,
  };
}
