import { createContext, use, useEffect } from 'react';
import { useStore } from 'zustand';

import type { Position } from '@/src/audio/scheduler';
import type { Records } from '@/src/storage/records';

import type { AppActions, AppModel } from './appModel';
import type { PlayerState, UiState } from './stores';

export const AppModelContext = createContext<AppModel | null>(null);

function useAppModel(): AppModel {
  const model = use(AppModelContext);
  if (!model) throw new Error('AppModelContext has no value; the entry point must provide one');
  return model;
}

export function useActions(): AppActions {
  return useAppModel().actions;
}

export function useRecords<Value>(selector: (records: Records) => Value): Value {
  return useStore(useAppModel().recordStore, selector);
}

export function usePlayer<Value>(selector: (player: PlayerState) => Value): Value {
  return useStore(useAppModel().playerStore, selector);
}

export function useUiState<Value>(selector: (ui: UiState) => Value): Value {
  return useStore(useAppModel().uiStore, selector);
}

/** Calls `onBeat` for the current beat and for each later one, without rendering the caller. */
export function useBeatEffect(onBeat: (position: Position) => void): void {
  const { playerStore } = useAppModel();
  useEffect(() => {
    const currentPosition = playerStore.getState().position;
    if (currentPosition) onBeat(currentPosition);
    return playerStore.subscribe(({ position }, previous) => {
      if (position && position.beatTime !== previous.position?.beatTime) onBeat(position);
    });
  }, [playerStore, onBeat]);
}
