import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { GlassButton } from '@/src/components/GlassButton';
import { playLightHaptic } from '@/src/components/haptics';
import { Icon } from '@/src/components/Icon';
import { useHoldRepeat } from '@/src/components/useHoldRepeat';
import { useTouchDown } from '@/src/components/useTouchDown';
import { clampBpm } from '@/src/rhythm/tempo';
import { useActions, useRecords, useUiState } from '@/src/state/hooks';
import { MIN_TARGET_SIZE, spacing } from '@/src/theme/tokens';
import { useScreenSize } from '@/src/theme/useScreenSize';

function StepButton({ deltaBpm, size }: { deltaBpm: 1 | -1; size: number }): ReactElement {
  const { t } = useTranslation();
  const { stepTempo, saveRecord } = useActions();
  const isAtLimit = useRecords(({ simple }) => clampBpm(simple.bpm + deltaBpm) === simple.bpm);
  const holdProps = useHoldRepeat(
    () => stepTempo(deltaBpm),
    () => void saveRecord('simple'),
  );
  return (
    <GlassButton
      label={t(deltaBpm > 0 ? 'tempo.increase' : 'tempo.decrease')}
      size={size}
      {...holdProps}
    >
      <Icon
        name={deltaBpm > 0 ? 'plus' : 'minus'}
        size={28}
        color={isAtLimit ? 'inactiveIndicator' : 'primary'}
      />
    </GlassButton>
  );
}

function TapButton({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const { registerTap } = useActions();
  const needsSecondTap = useUiState((ui) => ui.tapTimestamps.length === 1);

  const tapProps = useTouchDown((event) => {
    playLightHaptic();
    // A touch has a native timestamp, which excludes the delay before JS handles it.
    registerTap(event.nativeEvent.timestamp ?? event.timeStamp);
  });

  return (
    <GlassButton label={t('tempo.tapLabel')} size={size} {...tapProps} style={styles.tap}>
      <AppText
        variant="title"
        size={19}
        color={needsSecondTap ? 'primary' : 'text'}
        isScaleLimited
        style={!needsSecondTap && styles.capitals}
      >
        {t(needsSecondTap ? 'tempo.tapAgain' : 'tempo.tap')}
      </AppText>
    </GlassButton>
  );
}

export function TempoButtons(): ReactElement {
  const { isCompact } = useScreenSize();
  const size = isCompact ? MIN_TARGET_SIZE : 60;
  return (
    <View style={styles.row}>
      <StepButton deltaBpm={-1} size={size} />
      <TapButton size={size} />
      <StepButton deltaBpm={1} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tap: { flex: 1 },
  capitals: { letterSpacing: 1 },
});
