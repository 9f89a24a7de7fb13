import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { formatBpm, formatUpNext, joinWithDots } from '@/src/i18n/format';
import type { Song } from '@/src/setlist/setlist';
import { getNameLength } from '@/src/setlist/songName';
import { spacing } from '@/src/theme/tokens';

import { useSimpleStatus } from '../common/useSimpleStatus';

const LONG_NAME_LENGTH = 20;
const NAME_HEIGHT = 96;

type ScaleProps = { scale: number };

export function StageCaption({
  scale,
  ...textProps
}: ScaleProps & ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText
      size={Math.max(Math.floor(18 * scale), 15)}
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      {...textProps}
    />
  );
}

/** Has one height for every name, so the controls do not move between songs. */
export function SongName({ name, scale }: ScaleProps & { name: string }): ReactElement {
  const isLong = getNameLength(name) > LONG_NAME_LENGTH;
  return (
    <View style={[styles.name, { height: NAME_HEIGHT * scale }]}>
      <AppText
        role="heading"
        variant="largeTitle"
        size={Math.floor((isLong ? 26 : 38) * scale)}
        numberOfLines={isLong ? 3 : 2}
        isCentered
      >
        {name}
      </AppText>
    </View>
  );
}

export function StatusLine({
  isModified,
  scale,
}: ScaleProps & { isModified: boolean }): ReactElement {
  const { t } = useTranslation();
  const status = useSimpleStatus() ?? t('common.bpm');
  return (
    <StageCaption scale={scale * 1.2} isTabular>
      {isModified ? joinWithDots(status, t('stage.modified')) : status}
    </StageCaption>
  );
}

export function NextSongLine({ song, scale }: ScaleProps & { song: Song | null }): ReactElement {
  return (
    <View style={styles.nextSong}>
      <StageCaption scale={scale} color={song ? 'text' : 'textSecondary'} style={styles.nextName}>
        {formatUpNext(song)}
      </StageCaption>
      {song && (
        <StageCaption scale={scale} style={styles.nextTempo}>
          {formatBpm(song.bpm)}
        </StageCaption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { alignSelf: 'stretch', justifyContent: 'flex-end' },
  nextSong: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  nextName: { flexShrink: 1 },
  nextTempo: { flexShrink: 0 },
});
