import type { NowPlaying } from '@/src/audio/audioSession';
import { formatBpm } from '@/src/i18n/format';
import { i18n } from '@/src/i18n/i18n';
import type { Records } from '@/src/storage/records';
import { getStartBpm } from '@/src/training/trainingSettings';

import { selectAdjacentSong, selectLoadedSong } from './selectors';

/**
 * Describes what plays, for the lock screen and the mini player. An exercise shows `heardBpm`,
 * which is null until its first bar; Simple shows the selected tempo, beside the selected song.
 */
export function getNowPlaying(
  mode: 'simple' | 'training',
  records: Records,
  heardBpm: number | null,
): NowPlaying {
  if (mode === 'training') {
    return {
      title: i18n.t(`training.exercises.${records.training.exercise}`),
      subtitle: formatBpm(heardBpm ?? getStartBpm(records.training)),
      hasPrevious: false,
      hasNext: false,
    };
  }
  return {
    title: selectLoadedSong(records)?.name ?? i18n.t('player.metronome'),
    subtitle: formatBpm(records.simple.bpm),
    hasPrevious: selectAdjacentSong(records, 'previous') !== null,
    hasNext: selectAdjacentSong(records, 'next') !== null,
  };
}
