import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Glyph } from '@/src/components/Glyph';
import { formatPattern } from '@/src/i18n/format';
import { isSong, type SetlistSlot } from '@/src/setlist/setlist';
import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';
import { useScreenSize } from '@/src/theme/useScreenSize';

const BADGE_SIZE = 30;

export const SLOT_TEXT_INSET = BADGE_SIZE + 2 * spacing.md;

type Props = { slot: SetlistSlot; isLoaded: boolean };

function SlotBadge({ slot, isLoaded }: Props): ReactElement {
  const colors = useColors();
  const backgroundColor = isLoaded ? colors.primaryFill : colors.controlBackground;
  const songColor = isLoaded ? 'onFill' : 'text';
  return (
    <View style={[styles.badge, isSong(slot) && { backgroundColor }]}>
      <AppText
        size={14}
        weight="semibold"
        color={isSong(slot) ? songColor : 'textSecondary'}
        isScaleLimited
      >
        {slot.index}
      </AppText>
    </View>
  );
}

/** The number and the content of a slot, without any control. */
export function SlotSummary({ slot, isLoaded }: Props): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useScreenSize();
  return (
    <View style={styles.summary}>
      <SlotBadge slot={slot} isLoaded={isLoaded} />
      {isSong(slot) ? (
        <View style={styles.song}>
          <View style={styles.titleRow}>
            <AppText variant="headline" size={isCompact ? 15 : undefined} style={styles.name}>
              {slot.name}
            </AppText>
            {isLoaded && (
              <View>
                <Glyph name="metronome" size={16} />
              </View>
            )}
            <View style={styles.tempo}>
              <AppText size={isCompact ? 18 : 21} isScaleLimited>
                {slot.bpm}
              </AppText>
              <AppText size={11} color="textSecondary" isScaleLimited>
                {t('common.bpm')}
              </AppText>
            </View>
          </View>
          <AppText variant="label" color="textSecondary">
            {formatPattern(slot)}
          </AppText>
        </View>
      ) : (
        <AppText color="textSecondary">{t('setlist.emptySlot')}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: 10,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  song: { flex: 1, gap: 1, paddingBottom: 3 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1, minWidth: 0 },
  tempo: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
