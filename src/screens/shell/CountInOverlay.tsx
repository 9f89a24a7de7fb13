import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Glyph } from '@/src/components/Glyph';
import { Readout } from '@/src/components/Readout';
import { Touchable } from '@/src/components/Touchable';
import { formatBpm, joinWithDots } from '@/src/i18n/format';
import { useActions, usePlayer } from '@/src/state/hooks';
import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

/** Covers the screen with the count during a count-in. A press anywhere stops playback. */
export function CountInOverlay(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const { stopPlayback } = useActions();
  const countIn = usePlayer(({ position }) => (position?.bar.kind === 'countIn' ? position : null));
  if (!countIn) return null;

  const { bpm, signatureId } = countIn.bar.rhythm;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <Touchable label={t('player.stopCountIn')} onPress={stopPlayback} style={styles.content}>
        <AppText variant="largeTitle">{t('player.countIn')}</AppText>
        <AppText variant="title" weight="regular" color="textSecondary">
          {joinWithDots(formatBpm(bpm), signatureId)}
        </AppText>
        <Readout value={countIn.beatIndex + 1} size={220} color="primary" />
        <View style={[styles.stop, { backgroundColor: colors.dangerFill }]}>
          <Glyph name="stop" size={36} color="onFill" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.sm },
  stop: { padding: spacing.xl, borderRadius: radius.round },
});
