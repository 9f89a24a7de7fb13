import type { AppServices, SystemDisplay } from './appServices';
import { createNoticeActions, type NoticeActions } from './noticeActions';
import { createPlaybackActions, type PlaybackActions } from './playbackActions';
import { createRecordActions, type RecordActions } from './recordActions';
import { createSetlistActions, type SetlistActions } from './setlistActions';
import { createStores, type Stores } from './stores';
import { createTempoActions, type TempoActions } from './tempoActions';
import { createTrainingActions, type TrainingActions } from './trainingActions';

export type AppActions = NoticeActions &
  RecordActions &
  PlaybackActions &
  SetlistActions &
  TempoActions &
  TrainingActions &
  SystemDisplay;

export type AppModel = Stores & { actions: AppActions };

/** Creates the stores and their actions, and starts loading the records and the sounds. */
export function createAppModel(services: AppServices): AppModel {
  const stores = createStores();
  const noticeActions = createNoticeActions(stores);
  const recordActions = createRecordActions(stores, services.storage, noticeActions);
  const playbackActions = createPlaybackActions(stores, services, noticeActions);
  const actions: AppActions = {
    ...noticeActions,
    ...recordActions,
    ...playbackActions,
    ...createSetlistActions(stores, recordActions, playbackActions),
    ...createTempoActions(stores, recordActions),
    ...createTrainingActions(stores, recordActions, playbackActions),
    ...services.display,
  };

  services.audioSession.setListener({
    onInterruption: actions.interruptPlayback,
    onRemoteStop: actions.stopPlayback,
    onRemoteSkip(direction) {
      // iOS still delivers headset buttons after the lock-screen player is removed.
      if (stores.playerStore.getState().mode === 'simple') actions.skipSong(direction);
    },
  });
  void actions.loadRecords();

  return { ...stores, actions };
}
