import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { Readout } from '@/src/components/Readout';
import { formatClock } from '@/src/i18n/format';
import { usePlayer } from '@/src/state/hooks';
import { selectPosition } from '@/src/state/selectors';
import { getTint } from '@/src/theme/colors';
import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import type { PanelText } from './panelText';

/** On a tablet the panel is tall, so the status is centred under a much larger tempo. */
const STACKED_FONT_SIZES = { readout: 136, headline: 24, phase: 18 };

function getInlineFontSizes(width: number): typeof STACKED_FONT_SIZES {
  if (width >= 320) return { readout: 60, headline: 17, phase: 15 };
  if (width >= 290) return { readout: 54, headline: 16, phase: 14 };
  return { readout: 44, headline: 15, phase: 13 };
}

function PhaseLine({ text, fontSize }: { text: PanelText; fontSize: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isChangePending = usePlayer(
    (player) => selectPosition(player, 'training')?.isChangePending,
  );
  const remainingSeconds = usePlayer(
    (player) => selectPosition(player, 'training')?.remainingSeconds ?? null,
  );
  const { phase, badge } = text;

  if (badge) {
    return (
      <View style={[styles.badge, { backgroundColor: getTint(colors[badge.color]) }]}>
        <Icon name={badge.icon} size={fontSize + 1} color={badge.color} />
        <AppText
          size={fontSize}
          weight="semibold"
          color={badge.color}
          isScaleLimited
          style={styles.phase}
        >
          {phase}
        </AppText>
      </View>
    );
  }

  let line = phase;
  if (remainingSeconds !== null)
    line = t('training.remaining', { time: formatClock(remainingSeconds) });
  if (isChangePending) line = t('player.nextBar');
  return (
    <AppText size={fontSize} color="textSecondary" isTabular isScaleLimited style={styles.phase}>
      {line}
    </AppText>
  );
}

type Props = { bpm: number; text: PanelText; width: number; isStacked: boolean };

export function PanelHeader({ bpm, text, width, isStacked }: Props): ReactElement {
  const { t } = useTranslation();
  const fontSizes = isStacked ? STACKED_FONT_SIZES : getInlineFontSizes(width);
  return (
    <View style={isStacked ? styles.stack : styles.header}>
      <View accessible testID="training-tempo" style={styles.tempo}>
        <Readout value={bpm} size={fontSizes.readout} />
        <AppText size={fontSizes.phase} color="textSecondary" maxFontSizeMultiplier={1}>
          {t('common.bpm')}
        </AppText>
      </View>
      <View accessible style={isStacked ? styles.stack : styles.status}>
        <AppText
          variant="headline"
          size={fontSizes.headline}
          isTabular
          isScaleLimited
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {text.headline}
        </AppText>
        <PhaseLine text={text} fontSize={fontSizes.phase} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stack: { alignItems: 'center', gap: spacing.xs },
  tempo: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
  status: { flex: 1, alignItems: 'flex-end', gap: 2 },
  phase: { paddingVertical: 3, textAlign: 'right' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radius.round,
  },
});
