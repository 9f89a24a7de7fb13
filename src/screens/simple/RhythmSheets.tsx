import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccentPattern } from '@/src/components/AccentPattern';
import { AppText } from '@/src/components/AppText';
import { OptionGrid } from '@/src/components/OptionGrid';
import { OptionTile } from '@/src/components/OptionTile';
import { Sheet } from '@/src/components/overlay/Sheet';
import { useOverlay } from '@/src/components/overlay/useOverlay';
import { SectionTitle } from '@/src/components/SectionTitle';
import { SignatureGrid } from '@/src/components/SignatureGrid';
import { SubdivisionGrid } from '@/src/components/SubdivisionGrid';
import { ACCENT_IDS, getAccentPattern } from '@/src/rhythm/accents';
import type { Rhythm } from '@/src/rhythm/rhythm';
import { SIGNATURE_IDS, SIGNATURE_UNITS, SIGNATURES } from '@/src/rhythm/signatures';
import { useActions, useRecords } from '@/src/state/hooks';
import { spacing } from '@/src/theme/tokens';

/** Returns Simple's rhythm, and a function that changes it and closes the sheet. */
function useRhythmChoice(): [Rhythm, (changes: Partial<Rhythm>) => void] {
  const { closeSheet } = useOverlay();
  const { updateRecord } = useActions();
  const rhythm = useRecords(({ simple }) => simple);

  function applyChoice(changes: Partial<Rhythm>): void {
    updateRecord('simple', changes);
    closeSheet();
  }

  return [rhythm, applyChoice];
}

export function SignatureSheet(): ReactElement {
  const { t } = useTranslation();
  const [rhythm, applyChoice] = useRhythmChoice();
  return (
    <Sheet title={t('signature.label')}>
      {SIGNATURE_UNITS.map((unit) => (
        <View key={unit}>
          <SectionTitle title={t(`signature.unit${unit}`)} />
          <SignatureGrid
            label={t(`signature.unit${unit}`)}
            layout="regular"
            signatureIds={SIGNATURE_IDS.filter((id) => SIGNATURES[id].unit === unit)}
            value={rhythm.signatureId}
            onSelect={(signatureId) => applyChoice({ signatureId })}
          />
        </View>
      ))}
    </Sheet>
  );
}

export function SubdivisionSheet(): ReactElement {
  const { t } = useTranslation();
  const [rhythm, applyChoice] = useRhythmChoice();
  return (
    <Sheet title={t('subdivision.label')}>
      <SubdivisionGrid
        value={rhythm.subdivisionId}
        onSelect={(subdivisionId) => applyChoice({ subdivisionId })}
      />
    </Sheet>
  );
}

export function AccentSheet(): ReactElement {
  const { t } = useTranslation();
  const [rhythm, applyChoice] = useRhythmChoice();
  return (
    <Sheet title={t('accent.label')}>
      <OptionGrid label={t('accent.label')} columnCount={1}>
        {ACCENT_IDS.map((accentId) => (
          <OptionTile
            key={accentId}
            label={t(`accent.names.${accentId}`)}
            isSelected={accentId === rhythm.accentId}
            onSelect={() => applyChoice({ accentId })}
            style={styles.accentTile}
          >
            {(color) => (
              <>
                <AppText weight="medium" color={color} style={styles.accentName}>
                  {t(`accent.names.${accentId}`)}
                </AppText>
                <AccentPattern
                  pattern={getAccentPattern(accentId, rhythm.signatureId)}
                  maxWidth={108}
                  color={color}
                />
              </>
            )}
          </OptionTile>
        ))}
      </OptionGrid>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  accentTile: {
    minHeight: 56,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  accentName: { flex: 1 },
});
