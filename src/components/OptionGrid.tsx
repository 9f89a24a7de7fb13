import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme/tokens';

type Props = { label: string; columnCount: number; children: ReactNode };

/** A radio group of equal-width tiles. */
export function OptionGrid({ label, columnCount, children }: Props): ReactElement {
  // Rounded down, so that a full row never exceeds 100% and wraps early.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, { width: `${widthPercent}%` }]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
