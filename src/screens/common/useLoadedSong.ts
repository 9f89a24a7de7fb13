import { useTranslation } from 'react-i18next';

import { playSelectionHaptic } from '@/src/components/haptics';
import { isSameRhythm } from '@/src/rhythm/rhythm';
import type { SkipDirection, Song } from '@/src/setlist/setlist';
import { useActions, useRecords } from '@/src/state/hooks';
import { selectAdjacentSong, selectLoadedSong } from '@/src/state/selectors';

type SkipButtonProps = { label: string; disabled: boolean; onPress: () => void };

export type LoadedSong = {
  song: Song;
  nextSong: Song | null;
  /** Whether Simple's settings differ from those of `song`. */
  isModified: boolean;
  getSkipButtonProps: (direction: SkipDirection) => SkipButtonProps;
};

export function useLoadedSong(): LoadedSong | null {
  const { t } = useTranslation();
  const { skipSong } = useActions();
  const song = useRecords(selectLoadedSong);
  const isModified = useRecords(({ simple }) => song !== null && !isSameRhythm(song, simple));
  const previousSong = useRecords((records) => selectAdjacentSong(records, 'previous'));
  const nextSong = useRecords((records) => selectAdjacentSong(records, 'next'));

  function getSkipButtonProps(direction: SkipDirection): SkipButtonProps {
    return {
      label: t(`stage.${direction}`),
      disabled: (direction === 'next' ? nextSong : previousSong) === null,
      onPress() {
        playSelectionHaptic();
        skipSong(direction);
      },
    };
  }

  return song && { song, nextSong, isModified, getSkipButtonProps };
}
