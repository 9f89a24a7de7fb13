import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasuredSize } from '@/src/components/useMeasuredSize';
import { clampToRange } from '@/src/rhythm/numberRange';
import { useRecords } from '@/src/state/hooks';
import { useScreenSize } from '@/src/theme/useScreenSize';

import { TempoRing } from './TempoRing';
import { BeatIndicator } from '../common/BeatIndicator';

const RING_SIZE_RANGE = { min: 156, max: 460 };
const LAYOUTS = {
  compact: { indicatorHeight: 30, totalGap: 6 },
  regular: { indicatorHeight: 42, totalGap: 24 },
  wide: { indicatorHeight: 52, totalGap: 32 },
};

/** The beat indicator above the ring, which takes the space that the other controls leave. */
export function Metronome(): ReactElement {
  const { indicatorHeight, totalGap } = LAYOUTS[useScreenSize().sizeClass];
  const signatureId = useRecords(({ simple }) => simple.signatureId);
  const accentId = useRecords(({ simple }) => simple.accentId);
  const [area, handleLayout] = useMeasuredSize();

  const availableSize = Math.min(area.width - totalGap, area.height - indicatorHeight - totalGap);

  return (
    <View style={[styles.area, { minHeight: RING_SIZE_RANGE.min + indicatorHeight }]}>
      {/* Absolute, so that the ring's size does not feed back into the measured area. */}
      <View onLayout={handleLayout} style={styles.content}>
        <BeatIndicator
          mode="simple"
          idleRhythm={{ signatureId, accentId }}
          height={indicatorHeight}
        />
        <TempoRing size={clampToRange(Math.floor(availableSize), RING_SIZE_RANGE)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'space-evenly' },
});
