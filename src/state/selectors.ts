import type { Position } from '@/src/audio/scheduler';
import { findAdjacentSong, findSong, type SkipDirection, type Song } from '@/src/setlist/setlist';
import type { Records } from '@/src/storage/records';
import { isRamp } from '@/src/training/trainingSettings';

import type { PlayerMode, PlayerState } from './stores';

export function selectLoadedSong({ setlist, prefs }: Records): Song | null {
  return findSong(setlist, prefs.loadedSlotNumber);
}

export function selectAdjacentSong(records: Records, direction: SkipDirection): Song | null {
  const loadedSong = selectLoadedSong(records);
  return loadedSong && findAdjacentSong(records.setlist, loadedSong.index, direction);
}

/** Returns the timer that applies to `mode`, or 0 for none. A ramp always plays to its own end. */
export function selectTimerMinutes(
  { prefs, training }: Records,
  mode: 'simple' | 'training',
): number {
  return mode === 'training' && isRamp(training.exercise) ? 0 : prefs.timerMinutes;
}

/** Returns the position being heard, or null unless `mode` is the one playing. */
export function selectPosition(player: PlayerState, mode: PlayerMode): Position | null {
  return player.mode === mode ? player.position : null;
}
