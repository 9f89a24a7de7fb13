import { appendTap, calculateTapTempo, TAP_TIMEOUT_MS } from '@/src/rhythm/tapTempo';
import { clampBpm } from '@/src/rhythm/tempo';

import type { RecordActions } from './recordActions';
import type { Stores } from './stores';

/** Lets a tap made exactly at the timeout reach JS before the buffer is cleared. */
const TAP_EXPIRY_MARGIN_MS = 50;

export type TempoActions = {
  /** Changes Simple's tempo in memory only. */
  stepTempo: (deltaBpm: number) => void;
  registerTap: (timestampMs: number) => void;
};

export function createTempoActions(
  { recordStore, uiStore }: Stores,
  { editRecord, updateRecord }: RecordActions,
): TempoActions {
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  return {
    stepTempo(deltaBpm) {
      editRecord('simple', { bpm: clampBpm(recordStore.getState().simple.bpm + deltaBpm) });
    },

    registerTap(timestampMs) {
      const tapTimestamps = appendTap(uiStore.getState().tapTimestamps, timestampMs);
      uiStore.setState({ tapTimestamps });
      const bpm = calculateTapTempo(tapTimestamps);
      if (bpm !== null) updateRecord('simple', { bpm });

      clearTimeout(expiryTimer);
      expiryTimer = setTimeout(
        () => uiStore.setState({ tapTimestamps: [] }),
        TAP_TIMEOUT_MS + TAP_EXPIRY_MARGIN_MS,
      );
    },
  };
}
