import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { getActionProps } from '@/src/components/accessibilityProps';
import { playSelectionHaptic } from '@/src/components/haptics';
import { Icon } from '@/src/components/Icon';
import { formatSlotLabel } from '@/src/i18n/format';
import {
  getSlotNumberAfterMove,
  isSlotNumber,
  isSong,
  type SetlistSlot,
  type SlotMove,
} from '@/src/setlist/setlist';
import { useActions, useRecords } from '@/src/state/hooks';
import { selectLoadedSong } from '@/src/state/selectors';
import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { SlotSummary } from './SlotSummary';

const MOVE_ACTIONS = [
  { name: 'moveUp', offset: -1 },
  { name: 'moveDown', offset: 1 },
] as const;

type RowProps = { slot: SetlistSlot; onMove: (move: SlotMove) => void };

function SortableRow({ slot, onMove }: RowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isLoaded = useRecords((records) => selectLoadedSong(records) === slot);
  const moveActions = MOVE_ACTIONS.filter(
    ({ offset }) => isSong(slot) && isSlotNumber(slot.index + offset),
  );
  const actionProps = getActionProps(
    moveActions.map(({ name, offset }) => ({
      name,
      label: t(`setlist.move.${name}`),
      perform: () => onMove({ fromSlotNumber: slot.index, toSlotNumber: slot.index + offset }),
    })),
  );

  return (
    <View
      accessible
      tabIndex={0}
      role="group"
      aria-label={formatSlotLabel(slot, isLoaded)}
      style={[styles.row, { backgroundColor: colors.surface }]}
      {...actionProps}
    >
      <SlotSummary slot={slot} isLoaded={isLoaded} />
      {isSong(slot) && (
        <Sortable.Handle>
          <View testID={`drag-handle-${slot.index}`} style={styles.handle}>
            <Icon name="dragHandle" color="textSecondary" />
          </View>
        </Sortable.Handle>
      )}
    </View>
  );
}

type Props = { scrollRef: AnimatedRef<Animated.ScrollView> };

export function SortableSlotList({ scrollRef }: Props): ReactElement {
  const { t } = useTranslation();
  const { moveSong } = useActions();
  const setlist = useRecords((records) => records.setlist);
  // A slot has no id, and a row's key must follow its song: row `key` is at `slotNumbers[key]`.
  const [slotNumbers, setSlotNumbers] = useState(() => setlist.map((slot) => slot.index));

  function applyMove(move: SlotMove): void {
    if (move.fromSlotNumber === move.toSlotNumber) return;
    moveSong(move);
    setSlotNumbers((numbers) => numbers.map((number) => getSlotNumberAfterMove(number, move)));
    AccessibilityInfo.announceForAccessibility(
      t('setlist.move.done', { number: move.toSlotNumber }),
    );
  }

  return (
    <Sortable.Grid
      data={[...setlist]}
      keyExtractor={(slot) => String(slotNumbers.indexOf(slot.index))}
      renderItem={({ item }) => <SortableRow slot={item} onMove={applyMove} />}
      onOrderChange={playSelectionHaptic}
      onDragEnd={({ fromIndex, toIndex }) =>
        applyMove({ fromSlotNumber: fromIndex + 1, toSlotNumber: toIndex + 1 })
      }
      scrollableRef={scrollRef}
      customHandle
      dragActivationDelay={0}
      overDrag="vertical"
      activeItemScale={1.02}
      inactiveItemOpacity={0.7}
      itemEntering={null}
      itemExiting={null}
      rowGap={spacing.xs}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.list },
  handle: { paddingHorizontal: 10, paddingVertical: spacing.xl },
});
