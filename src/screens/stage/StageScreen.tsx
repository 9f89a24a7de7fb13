import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Readout } from '@/src/components/Readout';
import { formatPattern } from '@/src/i18n/format';
import { getSongs } from '@/src/setlist/setlist';
import { useRecords } from '@/src/state/hooks';
import { GUTTER, spacing } from '@/src/theme/tokens';

import { NextSongLine, SongName, StageCaption, StatusLine } from './StageText';
import { StageTransport } from './StageTransport';
import { BeatIndicator } from '../common/BeatIndicator';
import { MiniPlayer } from '../common/MiniPlayer';
import { StackHeader } from '../common/StackHeader';
import { useLoadedSong } from '../common/useLoadedSong';

/** The screen for which the stage view's sizes are written; they scale to fill any other. */
const REFERENCE_SCREEN = { width: 390, height: 844 };

/** The loaded song, readable from two metres. It has no control that edits the tempo. */
export function StageScreen(): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const rhythm = useRecords(({ simple }) => simple);
  const songs = getSongs(useRecords(({ setlist }) => setlist));
  const loaded = useLoadedSong();
  if (!loaded) return <Redirect href="/" />;

  const { song, nextSong, isModified, getSkipButtonProps } = loaded;
  const scale = Math.min(width / REFERENCE_SCREEN.width, height / REFERENCE_SCREEN.height);

  return (
    <SafeAreaView style={styles.screen}>
      <StackHeader
        title={t('stage.position', { number: songs.indexOf(song) + 1, total: songs.length })}
        titleColor="textSecondary"
        backIcon="close"
        backLabel={t('stage.close')}
      />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.group}>
          <SongName name={song.name} scale={scale} />
          <StageCaption scale={scale}>{formatPattern(rhythm)}</StageCaption>
        </View>
        <View style={styles.group}>
          <Readout value={rhythm.bpm} size={Math.round(184 * scale)} />
          <StatusLine isModified={isModified} scale={scale} />
        </View>
        <BeatIndicator mode="simple" idleRhythm={rhythm} height={Math.round(58 * scale)} />
        <StageTransport scale={scale} getSkipButtonProps={getSkipButtonProps} />
        <NextSongLine song={nextSong} scale={scale} />
      </ScrollView>
      <MiniPlayer hiddenMode="simple" />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingBottom: spacing.lg },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
  },
  group: { alignItems: 'center', gap: spacing.xs },
});
