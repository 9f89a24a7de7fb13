import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/src/theme/tokens';
import { useScreenSize } from '@/src/theme/useScreenSize';

type TabBarLayout = { width: number; height: number; bottom: number };

/** Returns the frame of the floating tab bar, which screens keep their content clear of. */
export function useTabBarLayout(): TabBarLayout {
  const { isCompact } = useScreenSize();
  const insets = useSafeAreaInsets();
  return isCompact
    ? { width: 288, height: 54, bottom: Math.max(insets.bottom, spacing.sm) }
    : { width: 320, height: 62, bottom: Math.max(insets.bottom, spacing.lg) };
}
