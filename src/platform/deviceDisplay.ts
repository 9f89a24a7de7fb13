import { unlockAsync } from 'expo-screen-orientation';
import { Appearance, Dimensions, Platform } from 'react-native';

import type { SystemDisplay } from '@/src/state/appServices';

/** Android's own threshold between phones and tablets, in dp. */
const TABLET_MIN_SIDE = 600;

export const deviceDisplay: SystemDisplay = {
  applyTheme(themeId) {
    Appearance.setColorScheme(themeId === 'auto' ? 'unspecified' : themeId);
  },

  unlockTabletRotation() {
    // Info.plist has separate orientations for iPad; Android's manifest has one for all devices.
    const { width, height } = Dimensions.get('screen');
    if (Platform.OS === 'android' && Math.min(width, height) >= TABLET_MIN_SIDE) void unlockAsync();
  },
};
