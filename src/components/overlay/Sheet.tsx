import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, spacing } from '@/src/theme/tokens';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { TouchBlocker } from '../TouchBlocker';
import { useOverlay } from './useOverlay';

/** Height reserved for the native drag handle and a strip of backdrop. */
const TOP_CLEARANCE = 64;

type Props = { title: string; subtitle?: string; children: ReactNode };

/** The content of a bottom sheet, to pass to `showSheet`. It scrolls when it is too tall. */
export function Sheet({ title, subtitle, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useOverlay();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxHeight = height - insets.top - insets.bottom - TOP_CLEARANCE;

  return (
    <View style={[styles.sheet, { maxHeight }]}>
      <View style={styles.header}>
        <AppText role="heading" variant="title" size={17} isCentered style={styles.title}>
          {title}
        </AppText>
        <Touchable label={t('common.close')} onPress={closeSheet}>
          <Icon name="close" size={20} color="textSecondary" />
        </Touchable>
      </View>
      <ScrollView
        nestedScrollEnabled
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {subtitle && (
          <AppText variant="label" color="textSecondary" isCentered>
            {subtitle}
          </AppText>
        )}
        {children}
      </ScrollView>
      <TouchBlocker />
    </View>
  );
}

const styles = StyleSheet.create({
  // Android lays the content out at the window's width, centred in a sheet of at most 640 dp.
  sheet: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  title: { flex: 1, marginLeft: MIN_TARGET_SIZE },
  content: { gap: spacing.lg, paddingHorizontal: GUTTER, paddingBottom: spacing.xxl },
});
