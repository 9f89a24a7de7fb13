import { createTrainingSettings } from '@/test/helpers/programs';

import { isPlayable, switchExercise } from './trainingSettings';

it.each([
  ['accel', 80, 81, true],
  ['accel', 80, 80, false],
  ['accel', 80, 79, false],
  ['decel', 80, 79, true],
  ['decel', 80, 80, false],
  ['decel', 80, 81, false],
  ['ghost', 80, 80, true],
])(
  '%s with ramp tempos %i to %i is playable: %s',
  (exercise, rampStartBpm, rampEndBpm, expected) => {
    expect(isPlayable(createTrainingSettings({ exercise, rampStartBpm, rampEndBpm }))).toBe(
      expected,
    );
  },
);

it.each([
  ['decel', 120, 80],
  ['accel', 80, 120],
  ['pulse', 80, 120],
])(
  'switching from 80 to 120 BPM to %s gives %i to %i BPM',
  (exercise, rampStartBpm, rampEndBpm) => {
    const settings = createTrainingSettings({
      exercise: 'ghost',
      rampStartBpm: 80,
      rampEndBpm: 120,
    });

    expect(switchExercise(settings, exercise)).toMatchObject({
      exercise,
      rampStartBpm,
      rampEndBpm,
    });
  },
);
