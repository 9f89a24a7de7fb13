import { BottomSheet, type BottomSheetMethods } from '@expo/ui/community/bottom-sheet';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { OverlayContext, type OverlayControls } from './useOverlay';

type Props = { children: ReactNode };

/** Presents one sheet or one dialog above `children`. */
export function OverlayProvider({ children }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const sheetRef = useRef<BottomSheetMethods>(null);
  const [sheet, setSheet] = useState<ReactElement | null>(null);
  const [dialog, setDialog] = useState<ReactElement | null>(null);

  const controls = useMemo<OverlayControls>(
    () => ({
      showSheet: setSheet,
      closeSheet: () => sheetRef.current?.close(),
      showDialog(nextDialog) {
        sheetRef.current?.close();
        setDialog(nextDialog);
      },
      closeDialog: () => setDialog(null),
    }),
    [],
  );

  return (
    <OverlayContext value={controls}>
      {children}
      {sheet && (
        <BottomSheet
          ref={sheetRef}
          // Also enables Android's back button and the tap on the backdrop.
          enablePanDownToClose
          onClose={() => setSheet(null)}
          backgroundStyle={[styles.sheet, { backgroundColor: colors.surface }]}
        >
          {sheet}
        </BottomSheet>
      )}
      {/* iOS presents one modal at a time, so a dialog waits until the sheet has closed. */}
      {dialog && !sheet && (
        <Modal
          aria-label={t('common.dialog')}
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          animationType="fade"
          onRequestClose={controls.closeDialog}
        >
          {dialog}
        </Modal>
      )}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxWidth: MAX_CONTENT_WIDTH,
    margin: 'auto',
    padding: 0,
    paddingTop: 8,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    outlineWidth: 0,
  },
});
