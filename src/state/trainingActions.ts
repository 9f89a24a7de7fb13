import { clampToRange } from '@/src/rhythm/numberRange';
import {
  switchExercise,
  TRAINING_RANGES,
  type ExerciseId,
  type NumericField,
} from '@/src/training/trainingSettings';

import type { PlaybackActions } from './playbackActions';
import type { RecordActions } from './recordActions';
import { IDLE_PLAYER_STATE, type Stores } from './stores';

export type TrainingActions = {
  /** Stops the running exercise first, unless it is `exercise`. */
  selectExercise: (exercise: ExerciseId) => void;
  /** Changes `field` in memory only. */
  stepTrainingField: (field: NumericField, delta: number) => void;
};

export function createTrainingActions(
  { recordStore, playerStore }: Stores,
  { editRecord, updateRecord }: RecordActions,
  { stopMode }: PlaybackActions,
): TrainingActions {
  // The summary of a finished exercise no longer describes it once its settings change.
  recordStore.subscribe((records, previousRecords) => {
    const hasChanged = records.training !== previousRecords.training;
    if (hasChanged && playerStore.getState().status === 'finished') {
      playerStore.setState(IDLE_PLAYER_STATE);
    }
  });

  return {
    selectExercise(exercise) {
      const { training } = recordStore.getState();
      if (exercise === training.exercise) return;
      stopMode('training');
      updateRecord('training', switchExercise(training, exercise));
    },

    stepTrainingField(field, delta) {
      const value = recordStore.getState().training[field] + delta;
      editRecord('training', { [field]: clampToRange(value, TRAINING_RANGES[field]) });
    },
  };
}
