import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { GlassSurface } from '@/src/components/GlassSurface';
import { Icon } from '@/src/components/Icon';
import { PlayButton } from '@/src/components/PlayButton';
import { Touchable } from '@/src/components/Touchable';
import { useActions, usePlayer, useRecords } from '@/src/state/hooks';
import { getNowPlaying } from '@/src/state/nowPlaying';
import type { PlayerMode } from '@/src/state/stores';
import { MIN_TARGET_SIZE, spacing } from '@/src/theme/tokens';

import { useTabBarLayout } from './useTabBarLayout';

const ROUTES = { simple: '/', training: '/training' } as const;

type BarProps = { mode: keyof typeof ROUTES; marginBottom?: number };

function NowPlayingBar({ mode, marginBottom }: BarProps): ReactElement {
  const { t } = useTranslation();
  const { stopPlayback } = useActions();
  const { width } = useTabBarLayout();
  const records = useRecords((allRecords) => allRecords);
  const heardBpm = usePlayer(({ position }) => position?.bar.rhythm.bpm ?? null);
  const { title, subtitle } = getNowPlaying(mode, records, heardBpm);

  function openPlayingScreen(): void {
    if (router.canDismiss()) router.dismissAll();
    router.navigate(ROUTES[mode]);
  }

  return (
    <GlassSurface style={[styles.bar, { width, marginBottom }]}>
      <Touchable
        label={[t('player.nowPlaying'), title, subtitle].join(', ')}
        onPress={openPlayingScreen}
        style={styles.summary}
      >
        <Icon name="sound" size={20} />
        <AppText
          variant="secondary"
          weight="semibold"
          numberOfLines={1}
          isScaleLimited
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText
          variant="secondary"
          color="textSecondary"
          isTabular
          isScaleLimited
          style={styles.subtitle}
        >
          {subtitle}
        </AppText>
      </Touchable>
      <PlayButton isPlaying size={MIN_TARGET_SIZE} onPress={stopPlayback} />
    </GlassSurface>
  );
}

type Props = { hiddenMode?: PlayerMode; marginBottom?: number };

/** Shows what plays, with Stop, unless it is `hiddenMode`. */
export function MiniPlayer({ hiddenMode, marginBottom }: Props): ReactElement | null {
  const mode = usePlayer((player) => player.mode);
  if (mode === null || mode === 'calibration' || mode === hiddenMode) return null;
  return <NowPlayingBar mode={mode} marginBottom={marginBottom} />;
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    flexDirection: 'row',
    marginTop: spacing.sm,
    padding: spacing.xs,
    borderRadius: MIN_TARGET_SIZE / 2 + spacing.xs,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  title: { flexShrink: 1 },
  subtitle: { flexShrink: 0 },
});
