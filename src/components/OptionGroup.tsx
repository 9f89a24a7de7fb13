import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';
import { useScreenSize } from '@/src/theme/useScreenSize';

import { AppText } from './AppText';
import { ListRow } from './ListRow';
import { OptionTile } from './OptionTile';

const PILL_INSET = 3;

type Props<Option> = {
  label: string;
  options: readonly Option[];
  value: Option;
  getOptionLabel: (option: Option) => string;
  onSelect: (option: Option) => void;
};

/** A list row whose options are pills. */
export function OptionGroup<Option extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onSelect,
}: Props<Option>): ReactElement {
  const colors = useColors();
  const { isCompact } = useScreenSize();
  return (
    <ListRow label={label}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <OptionTile
            key={option}
            label={getOptionLabel(option)}
            isSelected={option === value}
            onSelect={() => onSelect(option)}
            style={[styles.pill, isCompact && styles.compactPill, { borderColor: colors.surface }]}
          >
            {(color) => (
              <AppText size={14} weight="medium" color={color}>
                {getOptionLabel(option)}
              </AppText>
            )}
          </OptionTile>
        ))}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  group: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginRight: -PILL_INSET,
  },
  // A border in the row's colour draws the pill smaller than its touch target.
  pill: {
    paddingHorizontal: spacing.md,
    borderWidth: PILL_INSET,
    borderRadius: radius.control + PILL_INSET,
  },
  compactPill: { paddingHorizontal: 7 },
});
