import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Position, RunSummary } from '@/src/audio/scheduler';
import { DEFAULT_RECORDS, type Records } from '@/src/storage/records';

/** `calibration` is the click of the headphone latency sheet. */
export type PlayerMode = 'simple' | 'training' | 'calibration';

export type PlayerState = {
  status: 'idle' | 'playing' | 'finished';
  /** What is playing; null unless `status` is `playing`. */
  mode: PlayerMode | null;
  /** The bar and beat being heard. The bar holds the tempo, the phase and the mute or shift. */
  position: Position | null;
  /** The exercise that has just ended; null unless `status` is `finished`. */
  summary: RunSummary | null;
};

export type Notice = {
  message: string;
  tone: 'error' | 'info';
  /** Stays until it is dismissed. */
  isPersistent?: boolean;
};

export type SetlistMode = 'browse' | 'save' | 'reorder';

export type UiState = {
  hasLoadedRecords: boolean;
  setlistMode: SetlistMode;
  /** The tap tempo buffer, in milliseconds. */
  tapTimestamps: number[];
  notices: Notice[];
};

export type Stores = {
  recordStore: StoreApi<Records>;
  playerStore: StoreApi<PlayerState>;
  uiStore: StoreApi<UiState>;
};

export const IDLE_PLAYER_STATE: PlayerState = {
  status: 'idle',
  mode: null,
  position: null,
  summary: null,
};

export function createStores(): Stores {
  return {
    recordStore: createStore(() => DEFAULT_RECORDS),
    playerStore: createStore(() => IDLE_PLAYER_STATE),
    uiStore: createStore<UiState>(() => ({
      hasLoadedRecords: false,
      setlistMode: 'browse',
      tapTimestamps: [],
      notices: [],
    })),
  };
}
