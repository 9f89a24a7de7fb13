import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/src/theme/colors';
import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { SectionTitle } from './SectionTitle';

type Props = {
  title?: string;
  background?: ColorToken;
  dividerInset?: number;
  children: ReactNode;
};

/** An inset group of rows, with a divider between each two children. */
export function ListSection({
  title,
  background = 'surface',
  dividerInset = spacing.lg,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const dividerStyle = { marginLeft: dividerInset, backgroundColor: colors.divider };
  return (
    <View>
      {title && <SectionTitle title={title} inset={spacing.lg} />}
      <View style={[styles.group, { backgroundColor: colors[background] }]}>
        {Children.map(children, (row, index) => (
          <>
            {row && index > 0 && <View style={[styles.divider, dividerStyle]} />}
            {row}
          </>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radius.list, borderCurve: 'continuous', overflow: 'hidden' },
  divider: { height: StyleSheet.hairlineWidth, marginBottom: -StyleSheet.hairlineWidth },
});
