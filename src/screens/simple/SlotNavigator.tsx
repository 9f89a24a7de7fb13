import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { GlassSurface } from '@/src/components/GlassSurface';
import { Glyph } from '@/src/components/Glyph';
import { Icon } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import { formatSongTitle, formatUpNext } from '@/src/i18n/format';
import { MIN_TARGET_SIZE, spacing } from '@/src/theme/tokens';
import { useScreenSize } from '@/src/theme/useScreenSize';

import { useLoadedSong } from '../common/useLoadedSong';

/** The loaded song between its previous and next buttons. Its name opens the stage view. */
export function SlotNavigator(): ReactElement | null {
  const { t } = useTranslation();
  const { isCompact } = useScreenSize();
  const loaded = useLoadedSong();
  if (!loaded) return null;

  const { song, nextSong, isModified, getSkipButtonProps } = loaded;
  const height = isCompact ? MIN_TARGET_SIZE : 52;
  const upNext = formatUpNext(nextSong);
  const labelParts = [t('stage.title'), song.name, isModified && t('stage.modified'), upNext];

  return (
    <GlassSurface style={[styles.bar, { height, borderRadius: height / 2 }]}>
      <Touchable {...getSkipButtonProps('previous')} style={{ width: height }}>
        <Glyph name="previous" size={22} />
      </Touchable>
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => router.navigate('/stage')}
        style={styles.song}
      >
        <View style={styles.titleRow}>
          <AppText
            size={16}
            weight="semibold"
            numberOfLines={1}
            isScaleLimited
            style={styles.title}
          >
            {formatSongTitle(song)}
          </AppText>
          {isModified && (
            <AppText variant="caption" color="primary" isScaleLimited>
              {t('stage.modified')}
            </AppText>
          )}
          <Icon name="expand" size={14} color="textSecondary" />
        </View>
        <AppText
          variant="caption"
          weight="regular"
          color="textSecondary"
          numberOfLines={1}
          isScaleLimited
        >
          {upNext}
        </AppText>
      </Touchable>
      <Touchable {...getSkipButtonProps('next')} style={{ width: height }}>
        <Glyph name="next" size={22} />
      </Touchable>
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  song: { flex: 1 },
  titleRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
