import type { AudioSession } from '@/src/audio/audioSession';
import type { ClickEngine } from '@/src/audio/clickEngine';
import type { KeyValueStorage } from '@/src/storage/keyValueStorage';
import type { ThemeId } from '@/src/storage/records';

export type SystemDisplay = {
  /** Makes native views, such as sheets and the keyboard, follow `themeId`. */
  applyTheme: (themeId: ThemeId) => void;
  unlockTabletRotation: () => void;
};

/** What an entry point hands to the app. */
export type AppServices = {
  clickEngine: ClickEngine;
  audioSession: AudioSession;
  storage: KeyValueStorage;
  display: SystemDisplay;
  /** Returns a number in [0, 1). */
  getRandom: () => number;
};
