import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { formatRhythm } from '@/src/i18n/format';
import { getSongs, SLOT_COUNT } from '@/src/setlist/setlist';
import { useRecords } from '@/src/state/hooks';
import type { SetlistMode } from '@/src/state/stores';
import { GUTTER, radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

/** The banner does not scroll, so its text scale is limited to keep the list visible. */
const BANNER_FONT_SCALE = 1.4;

function ModeBanner({ title, detail }: { title: string; detail: string }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: colors.primaryTint }]}>
      <AppText variant="headline" color="primary" maxFontSizeMultiplier={BANNER_FONT_SCALE}>
        {title}
      </AppText>
      <AppText variant="secondary" maxFontSizeMultiplier={BANNER_FONT_SCALE}>
        {detail}
      </AppText>
    </View>
  );
}

function SaveBanner(): ReactElement {
  const { t } = useTranslation();
  const rhythm = useRecords(({ simple }) => simple);
  return <ModeBanner title={t('setlist.chooseSlot')} detail={formatRhythm(rhythm)} />;
}

/** The line under the title: the song count, or the instructions of the current mode. */
export function SetlistStatus({ mode }: { mode: SetlistMode }): ReactElement | null {
  const { t } = useTranslation();
  const songCount = useRecords(({ setlist }) => getSongs(setlist).length);

  if (mode === 'save') return <SaveBanner />;
  if (mode === 'reorder') {
    return <ModeBanner title={t('setlist.move.title')} detail={t('setlist.move.hint')} />;
  }
  if (songCount === 0) return null;
  return (
    <AppText variant="secondary" color="textSecondary" style={styles.count}>
      {t('setlist.songCount', { count: songCount, total: SLOT_COUNT })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: 2,
    marginHorizontal: GUTTER,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.list,
  },
  count: {
    marginTop: -spacing.xs,
    marginBottom: spacing.md,
    marginHorizontal: GUTTER + spacing.xs,
  },
});
