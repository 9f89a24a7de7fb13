import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const WIDE_MIN_WIDTH = 768;
const REGULAR_MIN_WIDTH = 360;
const REGULAR_MIN_HEIGHT = 690;
const SIDEBAR_MIN_WIDTH = 360;
const SIDEBAR_WIDTH_RATIO = 0.35;

type ScreenSize = {
  /** The key into a table of sizes. A wide but low screen is `compact`. */
  sizeClass: 'compact' | 'regular' | 'wide';
  /** A small phone, on which controls shrink so that Simple still fits. */
  isCompact: boolean;
  /** A tablet, on which each tab has a sidebar. */
  isWide: boolean;
  /** Zero unless `isWide`. */
  sidebarWidth: number;
};

export function useScreenSize(): ScreenSize {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeHeight = height - insets.top - insets.bottom;
  const isCompact = width < REGULAR_MIN_WIDTH || safeHeight < REGULAR_MIN_HEIGHT;
  const isWide = width >= WIDE_MIN_WIDTH;
  const widthClass = isWide ? 'wide' : 'regular';
  return {
    sizeClass: isCompact ? 'compact' : widthClass,
    isCompact,
    isWide,
    sidebarWidth: isWide ? Math.max(Math.round(width * SIDEBAR_WIDTH_RATIO), SIDEBAR_MIN_WIDTH) : 0,
  };
}
