import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Dialog } from '@/src/components/overlay/Dialog';
import { useOverlay } from '@/src/components/overlay/useOverlay';
import { Touchable } from '@/src/components/Touchable';
import { useActions } from '@/src/state/hooks';

export function ResetSection(): ReactElement {
  const { t } = useTranslation();
  const { showDialog, closeDialog } = useOverlay();
  const { stopPlayback, resetRecords } = useActions();

  function resetApp(): void {
    stopPlayback();
    void resetRecords();
    closeDialog();
  }

  function showConfirmation(): void {
    showDialog(
      <Dialog
        title={t('settings.reset.title')}
        message={t('settings.reset.message')}
        confirmLabel={t('settings.reset.confirm')}
        isDestructive
        onConfirm={resetApp}
      />,
    );
  }

  return (
    <ListSection>
      <Touchable label={t('settings.reset.action')} onPress={showConfirmation}>
        <ListRow label={t('settings.reset.action')} color="danger" />
      </Touchable>
    </ListSection>
  );
}
