import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/src/components/haptics';
import { Icon } from '@/src/components/Icon';
import { ListSection } from '@/src/components/ListSection';
import { useOverlay } from '@/src/components/overlay/useOverlay';
import { Touchable } from '@/src/components/Touchable';
import { formatSlotLabel } from '@/src/i18n/format';
import { isSong, type SetlistSlot } from '@/src/setlist/setlist';
import { useActions, useRecords } from '@/src/state/hooks';
import { selectLoadedSong } from '@/src/state/selectors';
import { useColors } from '@/src/theme/useColors';

import { OverwriteDialog, SaveDialog } from './SlotDialogs';
import { SlotMenu } from './SlotMenu';
import { SLOT_TEXT_INSET, SlotSummary } from './SlotSummary';

type RowProps = { slot: SetlistSlot; isLoaded: boolean; isSaving: boolean };

const SlotRow = memo(function SlotRow({ slot, isLoaded, isSaving }: RowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { showDialog, showSheet } = useOverlay();
  const { loadSong } = useActions();
  const showMenu = isSong(slot) ? () => showSheet(<SlotMenu song={slot} />) : undefined;

  function showSaveDialog(): void {
    showDialog(<SaveDialog slot={slot} />);
  }

  function handlePress(): void {
    if (!isSong(slot)) {
      showSaveDialog();
    } else if (isSaving) {
      showDialog(<OverwriteDialog song={slot} onConfirm={showSaveDialog} />);
    } else {
      playSelectionHaptic();
      loadSong(slot);
      router.navigate('/');
    }
  }

  return (
    <View style={[styles.row, isLoaded && { backgroundColor: colors.primaryTint }]}>
      <Touchable
        label={formatSlotLabel(slot, isLoaded)}
        onPress={handlePress}
        onLongPress={showMenu}
        style={styles.slot}
      >
        <SlotSummary slot={slot} isLoaded={isLoaded} />
        {isSaving && !isSong(slot) && (
          <View style={styles.addIcon}>
            <Icon name="plus" />
          </View>
        )}
      </Touchable>
      {showMenu && (
        <Touchable label={t('setlist.slotOptions', { number: slot.index })} onPress={showMenu}>
          <Icon name="more" color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
});

export function SlotList({ isSaving }: { isSaving: boolean }): ReactElement {
  const setlist = useRecords((records) => records.setlist);
  const loadedSong = useRecords(selectLoadedSong);
  return (
    <ListSection dividerInset={SLOT_TEXT_INSET}>
      {setlist.map((slot) => (
        <SlotRow key={slot.index} slot={slot} isLoaded={slot === loadedSong} isSaving={isSaving} />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  slot: { flex: 1, flexDirection: 'row' },
  addIcon: { paddingHorizontal: 10 },
});
