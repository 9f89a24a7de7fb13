import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/src/theme/tokens';

import { AppText } from './AppText';

type Props = { title: string; inset?: number };

export function SectionTitle({ title, inset = spacing.xs }: Props): ReactElement {
  return (
    <AppText
      role="heading"
      variant="label"
      color="textSecondary"
      style={[styles.title, { paddingHorizontal: inset }]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.sm, textTransform: 'uppercase', letterSpacing: 0.2 },
});
