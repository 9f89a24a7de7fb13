import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/src/components/Glyph';
import { PlayButton } from '@/src/components/PlayButton';
import { Touchable } from '@/src/components/Touchable';
import { radius } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import type { LoadedSong } from '../common/useLoadedSong';
import { usePlaybackToggle } from '../common/usePlaybackToggle';

type Props = Pick<LoadedSong, 'getSkipButtonProps'> & { scale: number };

export function StageTransport({ scale, getSkipButtonProps }: Props): ReactElement {
  const colors = useColors();
  const { isPlaying, togglePlayback } = usePlaybackToggle('simple');
  const skipStyle = [styles.skip, { width: 82 * scale, backgroundColor: colors.surface }];
  return (
    <View style={[styles.row, { gap: 24 * scale }]}>
      <Touchable {...getSkipButtonProps('previous')} style={skipStyle}>
        <Glyph name="previous" size={34 * scale} />
      </Touchable>
      <PlayButton isPlaying={isPlaying} size={120 * scale} onPress={togglePlayback} />
      <Touchable {...getSkipButtonProps('next')} style={skipStyle}>
        <Glyph name="next" size={34 * scale} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  skip: { aspectRatio: 1, borderRadius: radius.round },
});
