import type { SkipDirection } from '@/src/setlist/setlist';

/**
 * How the click shares the device with other apps: `exclusive` interrupts them, `shared` plays
 * over them, and `none` requests no audio focus at all.
 */
export type AudioFocus = 'exclusive' | 'shared' | 'none';

export type InterruptionReason = 'interrupted' | 'outputDisconnected';

/** The content of the lock-screen and notification player. */
export type NowPlaying = {
  title: string;
  subtitle: string;
  hasPrevious: boolean;
  hasNext: boolean;
};

export type AudioSessionListener = {
  onInterruption(reason: InterruptionReason): void;
  onRemoteStop(): void;
  onRemoteSkip(direction: SkipDirection): void;
};

/** The operating system's side of playback: audio focus, interruptions and the lock screen. */
export interface AudioSession {
  setListener(listener: AudioSessionListener): void;
  acquireFocus(focus: AudioFocus): Promise<void>;
  showNowPlaying(nowPlaying: NowPlaying): Promise<void>;
  /** Also removes the lock-screen player. */
  releaseFocus(): Promise<void>;
}
