import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, MIN_TARGET_SIZE, spacing } from '@/src/theme/tokens';
import { useScreenSize } from '@/src/theme/useScreenSize';

import { AppText } from './AppText';

export const HEADER_HEIGHT = MIN_TARGET_SIZE + 2 * spacing.sm;

type Props = { title?: string; children?: ReactNode };

/** A large title, with `children` as the buttons at its right. */
export function ScreenHeader({ title, children }: Props): ReactElement {
  const { isCompact } = useScreenSize();
  return (
    <View style={styles.header}>
      {title && (
        <AppText
          role="heading"
          variant="largeTitle"
          size={isCompact ? 26 : undefined}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
});
