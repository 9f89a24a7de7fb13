import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '@/src/components/haptics';
import { Dialog } from '@/src/components/overlay/Dialog';
import { DialogInput } from '@/src/components/overlay/DialogInput';
import { useOverlay } from '@/src/components/overlay/useOverlay';
import { getNameError, getNameLength, MAX_NAME_LENGTH } from '@/src/setlist/songName';

type Props = { initialName: string; message?: string; onSubmit: (name: string) => void };

export function NameDialog({ initialName, message, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const { closeDialog } = useOverlay();
  const [name, setName] = useState(initialName);
  const error = getNameError(name);

  function submitName(): void {
    if (error) return;
    onSubmit(name);
    playSuccessHaptic();
    closeDialog();
  }

  return (
    <Dialog
      title={t('setlist.name.title')}
      message={message}
      confirmLabel={t('common.save')}
      isConfirmDisabled={error !== null}
      onConfirm={submitName}
    >
      <DialogInput
        label={t('setlist.name.title')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        enterKeyHint="done"
        hint={`${getNameLength(name)}/${MAX_NAME_LENGTH}`}
        errorMessage={error && t(`setlist.name.errors.${error}`, { max: MAX_NAME_LENGTH })}
      />
    </Dialog>
  );
}
