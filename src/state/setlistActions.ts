import { pickRhythm } from '@/src/rhythm/rhythm';
import {
  createEmptySlot,
  getSlotNumberAfterMove,
  moveSlot,
  replaceSlot,
  type Setlist,
  type SkipDirection,
  type SlotMove,
  type Song,
} from '@/src/setlist/setlist';

import type { PlaybackActions } from './playbackActions';
import type { RecordActions } from './recordActions';
import { selectAdjacentSong } from './selectors';
import type { SetlistMode, Stores } from './stores';

export type SetlistActions = {
  setSetlistMode: (setlistMode: SetlistMode) => void;
  /** Copies `song` into Simple. It never starts playback, and stops a running exercise. */
  loadSong: (song: Song) => void;
  skipSong: (direction: SkipDirection) => void;
  /** Stores Simple's settings in `slotNumber`, which becomes the loaded slot. */
  saveSong: (slotNumber: number, name: string) => void;
  renameSong: (song: Song, name: string) => void;
  clearSlot: (slotNumber: number) => void;
  moveSong: (move: SlotMove) => void;
};

export function createSetlistActions(
  { recordStore, uiStore }: Stores,
  { saveRecord, updateRecord }: RecordActions,
  { stopMode, restartBarCount }: PlaybackActions,
): SetlistActions {
  function updateSetlist(transform: (setlist: Setlist) => Setlist): void {
    recordStore.setState(({ setlist }) => ({ setlist: transform(setlist) }));
    void saveRecord('setlist');
  }

  function writeSong(song: Omit<Song, 'updatedAt'>): void {
    const updatedAt = new Date().toISOString();
    updateSetlist((setlist) =>
      replaceSlot(setlist, { ...song, name: song.name.trim(), updatedAt }),
    );
  }

  function setLoadedSlotNumber(loadedSlotNumber: number | null): void {
    updateRecord('prefs', { loadedSlotNumber });
  }

  function loadSong(song: Song): void {
    stopMode('training');
    updateRecord('simple', pickRhythm(song));
    setLoadedSlotNumber(song.index);
    restartBarCount();
  }

  return {
    loadSong,

    setSetlistMode: (setlistMode) => uiStore.setState({ setlistMode }),

    skipSong(direction) {
      const song = selectAdjacentSong(recordStore.getState(), direction);
      if (song) loadSong(song);
    },

    saveSong(slotNumber, name) {
      writeSong({ index: slotNumber, name, ...recordStore.getState().simple });
      setLoadedSlotNumber(slotNumber);
      uiStore.setState({ setlistMode: 'browse' });
    },

    renameSong: (song, name) => writeSong({ ...song, name }),

    clearSlot(slotNumber) {
      updateSetlist((setlist) => replaceSlot(setlist, createEmptySlot(slotNumber)));
      if (recordStore.getState().prefs.loadedSlotNumber === slotNumber) setLoadedSlotNumber(null);
    },

    moveSong(move) {
      updateSetlist((setlist) => moveSlot(setlist, move));
      const { loadedSlotNumber } = recordStore.getState().prefs;
      if (loadedSlotNumber !== null) {
        setLoadedSlotNumber(getSlotNumberAfterMove(loadedSlotNumber, move));
      }
    },
  };
}
