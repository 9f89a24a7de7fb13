import { isExerciseBar, type ExerciseBar } from '@/src/audio/barSource';
import { usePlayer, useRecords } from '@/src/state/hooks';
import { isPlayable, type TrainingSettings } from '@/src/training/trainingSettings';

/** During a run, `settings` are those of the bar being heard. */
export type ExerciseState = { settings: TrainingSettings } & (
  | { status: 'ready' | 'invalid'; bar: null }
  | { status: 'running'; bar: ExerciseBar }
  | { status: 'finished'; bar: ExerciseBar; durationSeconds: number }
);

/** Returns what the live panel shows. It changes once a bar, not once a beat. */
export function useExerciseState(): ExerciseState {
  const settings = useRecords(({ training }) => training);
  const heardBar = usePlayer(({ position }) =>
    isExerciseBar(position?.bar) ? position.bar : null,
  );
  const summary = usePlayer((player) => player.summary);

  if (heardBar) return { status: 'running', settings: heardBar.settings, bar: heardBar };
  if (isExerciseBar(summary?.lastBar)) {
    const { lastBar, durationSeconds } = summary;
    return { status: 'finished', settings: lastBar.settings, bar: lastBar, durationSeconds };
  }
  return { status: isPlayable(settings) ? 'ready' : 'invalid', settings, bar: null };
}
