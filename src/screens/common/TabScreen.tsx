import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TouchBlocker } from '@/src/components/TouchBlocker';
import type { PlayerMode } from '@/src/state/stores';
import { spacing } from '@/src/theme/tokens';
import { useScreenSize } from '@/src/theme/useScreenSize';

import { MiniPlayer } from './MiniPlayer';
import { useTabBarLayout } from './useTabBarLayout';

type Props = {
  /** The mode that this screen controls, for which it needs no mini player. */
  ownMode?: PlayerMode;
  /** Shown at the left on a wide screen only. */
  sidebar: ReactNode;
  /** Below the mini player, so that it does not move when the mini player appears. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of a tab: clear of the status bar and the tab bar, with the mini player. */
export function TabScreen({ ownMode, sidebar, footer, children }: Props): ReactElement {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { isCompact, isWide, sidebarWidth } = useScreenSize();
  const tabBar = useTabBarLayout();
  const paddingBottom = tabBar.bottom + tabBar.height + (isCompact ? spacing.sm : spacing.md);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isWide && (
        <View style={[styles.sidebar, { width: sidebarWidth, paddingBottom: insets.bottom }]}>
          {sidebar}
        </View>
      )}
      <View style={[styles.main, isWide && styles.wideMain, { paddingBottom }]}>
        {children}
        <MiniPlayer hiddenMode={ownMode} marginBottom={footer ? spacing.sm : 0} />
        {footer}
      </View>
      {isFocused && <TouchBlocker />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  sidebar: { paddingLeft: spacing.sm },
  main: { flex: 1 },
  wideMain: { paddingHorizontal: spacing.sm },
});
