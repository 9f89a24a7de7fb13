import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { TouchBlocker } from '../TouchBlocker';
import { useOverlay } from './useOverlay';

type Props = {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** Must close or replace the dialog when it succeeds. */
  onConfirm: () => void;
  children?: ReactNode;
};

/** A card that stays above the keyboard, to pass to `showDialog`. */
export function Dialog(props: Props): ReactElement {
  const { title, message, confirmLabel, isDestructive, isConfirmDisabled, onConfirm } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { closeDialog } = useOverlay();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.backdrop, { backgroundColor: colors.backdrop, paddingTop: insets.top }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.scrollContent, { paddingBottom: GUTTER + insets.bottom }]}
      >
        <View style={styles.spaceAbove} />
        <View
          onAccessibilityEscape={closeDialog}
          style={[styles.card, { backgroundColor: colors.surface }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="title" size={17} isCentered>
              {title}
            </AppText>
            {message && (
              <AppText variant="secondary" color="textSecondary" isCentered>
                {message}
              </AppText>
            )}
          </View>
          {props.children}
          <View style={styles.actions}>
            <Button
              label={t('common.cancel')}
              tone="neutral"
              onPress={closeDialog}
              style={styles.action}
            />
            <Button
              label={confirmLabel}
              tone={isDestructive ? 'danger' : 'primary'}
              disabled={isConfirmDisabled}
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </View>
        <View style={styles.spaceBelow} />
      </ScrollView>
      <TouchBlocker />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  scrollContent: { flexGrow: 1, alignItems: 'center', padding: GUTTER },
  // Above the centre, the card is mostly clear of the keyboard before it is moved.
  spaceAbove: { flexGrow: 1 },
  spaceBelow: { flexGrow: 2 },
  card: {
    width: '100%',
    maxWidth: 340,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
  header: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
