import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getClicksPerBeat, SUBDIVISION_IDS, type SubdivisionId } from '@/src/rhythm/subdivisions';
import { spacing } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { NoteGroup } from './NoteGroup';
import { OptionGrid } from './OptionGrid';
import { OptionTile } from './OptionTile';

type Props = { value: SubdivisionId; onSelect: (subdivisionId: SubdivisionId) => void };

export function SubdivisionGrid({ value, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionGrid label={t('subdivision.label')} columnCount={3}>
      {SUBDIVISION_IDS.map((subdivisionId) => {
        const name = t(`subdivision.names.${subdivisionId}`);
        const rate = t('subdivision.clicksPerBeat', { value: getClicksPerBeat(subdivisionId) });
        return (
          <OptionTile
            key={subdivisionId}
            label={`${name}, ${rate}`}
            isSelected={subdivisionId === value}
            onSelect={() => onSelect(subdivisionId)}
            style={styles.tile}
          >
            {(color, secondaryColor) => (
              <>
                <NoteGroup subdivisionId={subdivisionId} height={36} color={color} />
                <AppText variant="label" weight="medium" color={color} isCentered isScaleLimited>
                  {name}
                </AppText>
                <AppText
                  variant="caption"
                  weight="regular"
                  color={secondaryColor}
                  isCentered
                  isScaleLimited
                >
                  {rate}
                </AppText>
              </>
            )}
          </OptionTile>
        );
      })}
    </OptionGrid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: 3,
    paddingVertical: spacing.md,
    paddingHorizontal: 2,
  },
});
