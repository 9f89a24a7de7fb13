import type { AudioSession } from '@/src/audio/audioSession';

/** For a host that has no audio focus, interruptions or lock screen. */
export const inertAudioSession: AudioSession = {
  setListener() {},
  async acquireFocus() {},
  async showNowPlaying() {},
  async releaseFocus() {},
};
