import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseTypedNumber, type NumberRange } from '@/src/rhythm/numberRange';

import { Dialog } from './Dialog';
import { DialogInput } from './DialogInput';
import { useOverlay } from './useOverlay';

type Props = {
  title: string;
  value: number;
  range: NumberRange;
  onSubmit: (value: number) => void;
};

export function NumberDialog({ title, value, range, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const { closeDialog } = useOverlay();
  const [text, setText] = useState(String(value));
  const [rejectedText, setRejectedText] = useState<string | null>(null);

  function submitText(): void {
    const typedValue = parseTypedNumber(text, range);
    if (typedValue === null) {
      setRejectedText(text);
      return;
    }
    onSubmit(typedValue);
    closeDialog();
  }

  return (
    <Dialog title={title} confirmLabel={t('common.confirm')} onConfirm={submitText}>
      <DialogInput
        label={title}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        inputMode="decimal"
        hint={t('numberField.range', range)}
        errorMessage={text === rejectedText ? t('numberField.invalid', range) : null}
      />
    </Dialog>
  );
}
