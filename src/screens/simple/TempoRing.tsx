import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getAdjustableProps } from '@/src/components/accessibilityProps';
import { NumberDialog } from '@/src/components/overlay/NumberDialog';
import { useOverlay } from '@/src/components/overlay/useOverlay';
import { PlayButton } from '@/src/components/PlayButton';
import { Readout } from '@/src/components/Readout';
import { formatBpm } from '@/src/i18n/format';
import { BPM_RANGE } from '@/src/rhythm/tempo';
import { useActions, useRecords } from '@/src/state/hooks';
import { MIN_TARGET_SIZE, radius } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { RingCaption } from './RingCaption';
import { RingTicks } from './RingTicks';
import { DISC_RATIO, useRingGesture } from './useRingGesture';
import { usePlaybackToggle } from '../common/usePlaybackToggle';

// Fractions of the ring's diameter.
const READOUT_RATIO = 0.268;
const PLAY_BUTTON_RATIO = 0.226;
const PLAY_BUTTON_BOTTOM_RATIO = 0.18;

type Props = { size: number };

export function TempoRing({ size }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { showDialog } = useOverlay();
  const { stepTempo, saveRecord, updateRecord } = useActions();
  const bpm = useRecords(({ simple }) => simple.bpm);
  const { isPlaying, togglePlayback } = usePlaybackToggle('simple');

  function showTempoDialog(): void {
    showDialog(
      <NumberDialog
        title={t('tempo.label')}
        value={bpm}
        range={BPM_RANGE}
        onSubmit={(typedBpm) => updateRecord('simple', { bpm: typedBpm })}
      />,
    );
  }

  const { gesture, touch } = useRingGesture({
    size,
    bpm,
    onDiscPress: togglePlayback,
    onDiscLongPress: showTempoDialog,
  });
  const adjustableProps = getAdjustableProps({
    label: t('tempo.label'),
    value: bpm,
    valueText: formatBpm(bpm),
    range: BPM_RANGE,
    onStep(direction) {
      stepTempo(direction);
      void saveRecord('simple');
    },
    extraActions: [{ name: 'typeTempo', label: t('tempo.type'), perform: showTempoDialog }],
  });

  const buttonSize = Math.max(Math.round(size * PLAY_BUTTON_RATIO), MIN_TARGET_SIZE);
  const buttonBottom = size * PLAY_BUTTON_BOTTOM_RATIO;
  const discStyle = {
    width: size * DISC_RATIO,
    backgroundColor: touch === 'pressingDisc' ? colors.controlBackground : colors.surface,
    boxShadow: `0 2px 16px ${colors.shadow}`,
  };

  return (
    <View style={{ width: size, height: size }}>
      <GestureDetector gesture={gesture}>
        <View style={styles.ring} {...adjustableProps}>
          <View style={[styles.disc, discStyle]} />
          <RingTicks bpm={bpm} size={size} isDragging={touch === 'dragging'} />
          <View style={[styles.centered, { bottom: buttonBottom + buttonSize }]}>
            <Readout value={bpm} size={Math.round(size * READOUT_RATIO)} />
            <RingCaption bpm={bpm} ringSize={size} />
          </View>
        </View>
      </GestureDetector>
      {/* A sibling of the ring, so that a screen reader reaches it as a control of its own. */}
      <View style={[styles.centered, { bottom: buttonBottom }]}>
        <PlayButton isPlaying={isPlaying} size={buttonSize} onPress={togglePlayback} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  disc: { aspectRatio: 1, borderRadius: radius.round },
  centered: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
