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
import { useScreenSize } from '@/src/theme/useScreenSize';

import type { PanelText } from './panelText';

const FONT_SIZES = {
  compact: { readout: 46, headline: 15, phase: 13 },
  regular: { readout: 60, headline: 17, phase: 15 },
  wide: { readout: 88, headline: 20, phase: 17 },
};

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
        <AppText size={fontSize} weight="semibold" color={badge.color} style={styles.phase}>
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
    <AppText size={fontSize} color="textSecondary" isTabular style={styles.phase}>
      {line}
    </AppText>
  );
}

type Props = { bpm: number; text: PanelText };

export function PanelHeader({ bpm, text }: Props): ReactElement {
  const { t } = useTranslation();
  const fontSizes = FONT_SIZES[useScreenSize().sizeClass];
  return (
    <View style={styles.header}>
      <View accessible testID="training-tempo" style={styles.tempo}>
        <Readout value={bpm} size={fontSizes.readout} />
        <AppText size={fontSizes.phase} color="textSecondary" maxFontSizeMultiplier={1}>
          {t('common.bpm')}
        </AppText>
      </View>
      <View accessible style={styles.status}>
        <AppText variant="headline" size={fontSizes.headline} isTabular style={styles.headline}>
          {text.headline}
        </AppText>
        <PhaseLine text={text} fontSize={fontSizes.phase} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  tempo: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
  status: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end', gap: 2 },
  headline: { textAlign: 'right' },
  phase: { paddingVertical: 3, textAlign: 'right' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radius.round,
  },
});
