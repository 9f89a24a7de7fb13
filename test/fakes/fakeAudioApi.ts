/**
 * Replaces react-native-audio-api and the audio-broadcasts module, with the behaviour of their
 * Kotlin and Objective-C sources on the platform under test.
 */
import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

import { FakeAudioContext } from './fakeAudioContext';
import { createOnsetDetector } from '../helpers/onsetDetector';

const IS_ANDROID = Platform.OS === 'android';
const IOS_DEFAULT_CONTROLS = [
  'play',
  'pause',
  'nextTrack',
  'previousTrack',
  'skipForward',
  'skipBackward',
  'seekTo',
];

function createSystemState() {
  return {
    context: null as FakeAudioContext | null,
    events: new EventEmitter(),
    sessionOptions: null as object | null,
    isSessionActive: false,
    rejectsActivation: false,
    rejectsResume: false,
    clickFrames: [] as number[],
    focusType: null as string | null,
    notification: null as object | null,
    notificationPostCount: 0,
    controls: new Set(IS_ANDROID ? [] : IOS_DEFAULT_CONTROLS),
  };
}

/** The operating system's side of the library. */
export const system = createSystemState();

export function resetSystem() {
  Object.assign(system, createSystemState());
}

/** A call, or another app taking audio. Only an app that observes interruptions is told. */
export function emitInterruption(type: 'began' | 'ended') {
  if (type === 'began') system.isSessionActive = false;
  if (system.focusType) system.events.emit('interruption', { type, shouldResume: true });
}

export function unplugHeadphones() {
  if (IS_ANDROID) system.events.emit('onBecomingNoisy');
  else system.events.emit('routeChange', { reason: 'OldDeviceUnavailable' });
}

function addListener(name: string, listener: () => void) {
  system.events.on(name, listener);
}

export class AudioContext extends FakeAudioContext {
  /** Android invalidates a stream permanently. */
  isStreamValid = true;

  constructor(options: { sampleRate: number }) {
    super(options);
    this.onRender = createOnsetDetector(({ frame }) => system.clickFrames.push(frame));
    system.context = this;
  }

  async resume() {
    if (system.rejectsResume || !this.isStreamValid)
      throw new Error('Failed to resume audio context.');
    this.state = 'running';
  }
}

export const AudioManager = {
  addSystemEventListener: addListener,
  setAudioSessionOptions(options: object) {
    system.sessionOptions = options;
  },
  async setAudioSessionActivity(isActive: boolean) {
    if (isActive && system.rejectsActivation) throw new Error('Failed to activate audio session');
    system.isSessionActive = isActive;
  },
  observeAudioInterruptions(focusType: string | false) {
    system.focusType = focusType || null;
  },
};

export const PlaybackNotificationManager = {
  addEventListener: addListener,
  async show(info: object) {
    system.notification = { ...system.notification, ...info };
    system.notificationPostCount += 1;
  },
  /** Like the library, shows the notification as a side effect. */
  async enableControl(control: string, isEnabled: boolean) {
    if (isEnabled) system.controls.add(control);
    else system.controls.delete(control);
    await this.show({});
  },
  async hide() {
    system.notification = null;
    if (IS_ANDROID) system.controls.clear();
  },
};

export const AudioBroadcasts = IS_ANDROID ? { addListener } : null;
