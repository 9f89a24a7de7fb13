import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorToken } from '@/src/theme/colors';
import { spacing } from '@/src/theme/tokens';
import { useScreenSize } from '@/src/theme/useScreenSize';

import { AppText } from './AppText';

const MIN_LABEL_WIDTH = 110;

type Props = {
  label: string;
  color?: ColorToken;
  description?: string;
  /** Wraps a long label onto two lines before moving the control to the next line. */
  wrapsLabel?: boolean;
  children?: ReactNode;
};

/** A label with its control at the right, or on the next line when both do not fit. */
export function ListRow({ label, color, description, wrapsLabel, children }: Props): ReactElement {
  const { isCompact } = useScreenSize();
  const { fontScale } = useWindowDimensions();
  const wrapStyle = wrapsLabel && [
    styles.wrappingLabel,
    { flexBasis: MIN_LABEL_WIDTH * fontScale },
  ];
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <AppText
          variant={isCompact ? 'secondary' : 'body'}
          color={color}
          style={[styles.label, wrapStyle]}
        >
          {label}
        </AppText>
        <View style={[styles.control, { flexGrow: wrapsLabel ? 0 : 1 }]}>{children}</View>
      </View>
      {description && (
        <AppText variant="label" color="textSecondary" style={styles.description}>
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 2,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: 44,
    alignContent: 'center',
  },
  label: { flexShrink: 1, paddingVertical: spacing.sm },
  wrappingLabel: { flexGrow: 1, paddingVertical: 0 },
  control: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  description: { marginTop: -spacing.xs, paddingBottom: spacing.sm, paddingRight: spacing.sm },
});
