import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccentPattern } from '@/src/components/AccentPattern';
import { AppText } from '@/src/components/AppText';
import { NoteGroup } from '@/src/components/NoteGroup';
import { useOverlay } from '@/src/components/overlay/useOverlay';
import { getAccentPattern } from '@/src/rhythm/accents';
import { getBeatCount } from '@/src/rhythm/signatures';
import { useRecords } from '@/src/state/hooks';
import { spacing } from '@/src/theme/tokens';
import { useScreenSize } from '@/src/theme/useScreenSize';

import { AccentSheet, SignatureSheet, SubdivisionSheet } from './RhythmSheets';
import { SelectorCard } from './SelectorCard';

export function RhythmSelectors(): ReactElement {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const { isCompact } = useScreenSize();
  const signatureId = useRecords(({ simple }) => simple.signatureId);
  const subdivisionId = useRecords(({ simple }) => simple.subdivisionId);
  const accentId = useRecords(({ simple }) => simple.accentId);

  return (
    <View style={styles.row}>
      <SelectorCard
        title={t('signature.label')}
        valueText={signatureId}
        caption={t('signature.beats', { value: getBeatCount(signatureId) })}
        onPress={() => showSheet(<SignatureSheet />)}
      >
        <AppText size={isCompact ? 21 : 26} weight="medium" maxFontSizeMultiplier={1}>
          {signatureId}
        </AppText>
      </SelectorCard>
      <SelectorCard
        title={t('subdivision.label')}
        valueText={t(`subdivision.names.${subdivisionId}`)}
        onPress={() => showSheet(<SubdivisionSheet />)}
      >
        <View style={styles.notation}>
          <NoteGroup subdivisionId={subdivisionId} height={isCompact ? 25 : 32} />
        </View>
      </SelectorCard>
      <SelectorCard
        title={t('accent.label')}
        valueText={t(`accent.names.${accentId}`)}
        onPress={() => showSheet(<AccentSheet />)}
      >
        <AccentPattern
          pattern={getAccentPattern(accentId, signatureId)}
          maxWidth={isCompact ? 74 : 88}
        />
      </SelectorCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  notation: { marginBottom: 2 },
});
