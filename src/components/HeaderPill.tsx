import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { GlassButton } from './GlassButton';

type Props = { label: string; onPress: () => void };

export function HeaderPill({ label, onPress }: Props): ReactElement {
  return (
    <GlassButton label={label} onPress={onPress}>
      <AppText size={16} weight="medium" color="primary" isScaleLimited style={styles.label}>
        {label}
      </AppText>
    </GlassButton>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.lg },
});
