import {
  AudioManager,
  PlaybackNotificationManager,
  type PlaybackControlName,
} from 'react-native-audio-api';

import { AudioBroadcasts, MEDIA_KEY_CODES } from '@/modules/audio-broadcasts';
import type { AudioSession, AudioSessionListener, NowPlaying } from '@/src/audio/audioSession';

const ANDROID_FOCUS_TYPES = { exclusive: 'gain', shared: 'gainTransientMayDuck' } as const;

/**
 * Android enables no control by default, and iOS all but `stop`. Each change reposts Android's
 * notification, which the system rate-limits, so the visible controls come first.
 */
function getControlStates(nowPlaying: NowPlaying): [PlaybackControlName, boolean][] {
  return [
    ['pause', true],
    ['nextTrack', nowPlaying.hasNext],
    ['previousTrack', nowPlaying.hasPrevious],
    ['stop', true],
    ['play', false],
    ['skipForward', false],
    ['skipBackward', false],
    ['seekTo', false],
  ];
}

function subscribeToInterruptions(listener: AudioSessionListener): void {
  AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') listener.onInterruption('interrupted');
  });
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    // The other reasons also fire when the screen is unlocked or a device is connected.
    if (reason === 'OldDeviceUnavailable') listener.onInterruption('outputDisconnected');
  });
  AudioBroadcasts?.addListener('onBecomingNoisy', () =>
    listener.onInterruption('outputDisconnected'),
  );
}

function subscribeToRemoteControls({ onRemoteStop, onRemoteSkip }: AudioSessionListener): void {
  const manager = PlaybackNotificationManager;
  manager.addEventListener('playbackNotificationPause', () => onRemoteStop());
  manager.addEventListener('playbackNotificationStop', () => onRemoteStop());
  manager.addEventListener('playbackNotificationDismissed', () => onRemoteStop());
  manager.addEventListener('playbackNotificationNextTrack', () => onRemoteSkip('next'));
  manager.addEventListener('playbackNotificationPreviousTrack', () => onRemoteSkip('previous'));
  AudioBroadcasts?.addListener('onNotificationButton', ({ keyCode }) => {
    if (keyCode === MEDIA_KEY_CODES.pause) onRemoteStop();
    if (keyCode === MEDIA_KEY_CODES.next) onRemoteSkip('next');
    if (keyCode === MEDIA_KEY_CODES.previous) onRemoteSkip('previous');
  });
}

export function createDeviceAudioSession(): AudioSession {
  const appliedControlStates = new Map<PlaybackControlName, boolean>();

  return {
    setListener(listener) {
      subscribeToInterruptions(listener);
      subscribeToRemoteControls(listener);
    },

    async acquireFocus(focus) {
      // The playback category ignores the silent switch and continues in the background.
      AudioManager.setAudioSessionOptions({
        iosCategory: 'playback',
        iosMode: 'default',
        iosOptions: focus === 'exclusive' ? [] : ['mixWithOthers'],
      });
      await AudioManager.setAudioSessionActivity(true);
      // On Android, this call is the audio focus request.
      if (focus !== 'none') AudioManager.observeAudioInterruptions(ANDROID_FOCUS_TYPES[focus]);
    },

    async showNowPlaying(nowPlaying) {
      // On Android, the notification also holds the foreground service.
      await PlaybackNotificationManager.show({
        title: nowPlaying.title,
        artist: nowPlaying.subtitle,
        state: 'playing',
        speed: 1,
      });
      for (const [control, isEnabled] of getControlStates(nowPlaying)) {
        if (appliedControlStates.get(control) === isEnabled) continue;
        await PlaybackNotificationManager.enableControl(control, isEnabled);
        appliedControlStates.set(control, isEnabled);
      }
    },

    async releaseFocus() {
      // Android resets the controls when the notification is hidden.
      appliedControlStates.clear();
      AudioManager.observeAudioInterruptions(false);
      await Promise.all([
        PlaybackNotificationManager.hide(),
        AudioManager.setAudioSessionActivity(false),
      ]);
    },
  };
}
