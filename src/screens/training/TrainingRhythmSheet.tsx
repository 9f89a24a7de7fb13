import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/src/components/overlay/Sheet';
import { SectionTitle } from '@/src/components/SectionTitle';
import { SignatureGrid } from '@/src/components/SignatureGrid';
import { SubdivisionGrid } from '@/src/components/SubdivisionGrid';
import { SIGNATURE_IDS } from '@/src/rhythm/signatures';
import { useActions, useRecords } from '@/src/state/hooks';

/** Has two choices to make, so it stays open after each. */
export function TrainingRhythmSheet(): ReactElement {
  const { t } = useTranslation();
  const { updateRecord } = useActions();
  const settings = useRecords(({ training }) => training);
  return (
    <Sheet title={t('training.rhythmSheet')}>
      <View>
        <SectionTitle title={t('signature.label')} />
        <SignatureGrid
          label={t('signature.label')}
          layout="dense"
          signatureIds={SIGNATURE_IDS}
          value={settings.signatureId}
          onSelect={(signatureId) => updateRecord('training', { signatureId })}
        />
      </View>
      <View>
        <SectionTitle title={t('subdivision.label')} />
        <SubdivisionGrid
          value={settings.subdivisionId}
          onSelect={(subdivisionId) => updateRecord('training', { subdivisionId })}
        />
      </View>
    </Sheet>
  );
}
