import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/src/components/overlay/Sheet';
import { PlayButton } from '@/src/components/PlayButton';
import { useIsForeground } from '@/src/components/useIsForeground';
import { ValueSlider } from '@/src/components/ValueSlider';
import { formatMilliseconds } from '@/src/i18n/format';
import { useActions, usePlayer, useRecords } from '@/src/state/hooks';
import { CALIBRATION_RHYTHM } from '@/src/state/programs';
import { LATENCY_MS_RANGE } from '@/src/storage/records';
import { MIN_TARGET_SIZE, spacing } from '@/src/theme/tokens';

import { BeatIndicator } from '../common/BeatIndicator';
import { usePlaybackToggle } from '../common/usePlaybackToggle';

const LATENCY_STEP_MS = 10;

/** Sets the latency against whatever is playing, or else against the calibration click. */
export function LatencySheet(): ReactElement {
  const { t } = useTranslation();
  const { editRecord, updateRecord, stopMode } = useActions();
  const latencyMs = useRecords(({ prefs }) => prefs.latencyMs);
  const mode = usePlayer((player) => player.mode ?? 'calibration');
  const { isPlaying, togglePlayback } = usePlaybackToggle(mode);
  const isForeground = useIsForeground();

  // The calibration click has no lock-screen player, so it stops when the sheet is not visible.
  useEffect(() => {
    if (isForeground) return () => stopMode('calibration');
  }, [isForeground, stopMode]);

  return (
    <Sheet title={t('settings.latency.title')} subtitle={t('settings.latency.message')}>
      <BeatIndicator mode={mode} idleRhythm={CALIBRATION_RHYTHM} height={104} />
      <View style={styles.controls}>
        <PlayButton isPlaying={isPlaying} size={MIN_TARGET_SIZE} onPress={togglePlayback} />
        <ValueSlider
          label={t('settings.latency.title')}
          value={latencyMs}
          valueText={formatMilliseconds(latencyMs)}
          range={LATENCY_MS_RANGE}
          step={LATENCY_STEP_MS}
          onChange={(value) => editRecord('prefs', { latencyMs: value })}
          onCommit={(value) => updateRecord('prefs', { latencyMs: value })}
          style={styles.slider}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  slider: { flex: 1 },
});
