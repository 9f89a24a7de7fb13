import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { HEADER_HEIGHT } from '@/src/components/ScreenHeader';
import { Touchable } from '@/src/components/Touchable';
import { useAnnouncement } from '@/src/components/useAnnouncement';
import { useIsForeground } from '@/src/components/useIsForeground';
import { useActions, useUiState } from '@/src/state/hooks';
import type { Notice } from '@/src/state/stores';
import { FADE_DURATION_MS, GUTTER, MIN_TARGET_SIZE, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

const TOAST_DURATION_MS = 5000;

function Toast({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { dismissNotice } = useActions();
  const isForeground = useIsForeground();
  useAnnouncement(notice.message);

  // The timeout waits for the foreground, so a notice raised during a call is still seen.
  useEffect(() => {
    if (notice.isPersistent || !isForeground) return;
    const timer = setTimeout(() => dismissNotice(notice), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice, isForeground, dismissNotice]);

  const isError = notice.tone === 'error';
  return (
    <Animated.View
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={[
        styles.toast,
        notice.isPersistent ? styles.persistent : styles.transient,
        { backgroundColor: colors.raisedSurface },
      ]}
    >
      <Icon name={isError ? 'warning' : 'info'} size={20} color={isError ? 'danger' : 'primary'} />
      <AppText role="alert" variant="secondary" weight="medium" style={styles.message}>
        {notice.message}
      </AppText>
      {notice.isPersistent && (
        <Touchable label={t('notices.dismiss')} onPress={() => dismissNotice(notice)}>
          <Icon name="close" size={20} color="textSecondary" />
        </Touchable>
      )}
    </Animated.View>
  );
}

export function NoticeStack(): ReactElement {
  const insets = useSafeAreaInsets();
  const notices = useUiState((ui) => ui.notices);
  return (
    <View style={[styles.stack, { top: insets.top + HEADER_HEIGHT }]}>
      {notices.map((notice) => (
        <Toast key={notice.message} notice={notice} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: MIN_TARGET_SIZE / 2,
    boxShadow: '0 6px 24px #00000033',
  },
  persistent: { paddingRight: spacing.xs },
  transient: { paddingRight: spacing.xl, pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
});
