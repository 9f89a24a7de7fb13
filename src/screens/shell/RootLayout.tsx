import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayProvider } from '@/src/components/overlay/OverlayProvider';
import { i18n } from '@/src/i18n/i18n';
import { useActions, useUiState } from '@/src/state/hooks';
import { FONT_ASSETS } from '@/src/theme/fontAssets';

import { AppTheme } from './AppTheme';
import { CountInOverlay } from './CountInOverlay';
import { NoticeStack } from './NoticeStack';
import { PlaybackEffects } from './PlaybackEffects';

export function RootLayout(): ReactElement | null {
  const { unlockTabletRotation, stopPlayback } = useActions();
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  const hasLoadedRecords = useUiState((ui) => ui.hasLoadedRecords);
  const isReady = hasLoadedRecords && (hasLoadedFonts || fontError !== null);

  useEffect(() => unlockTabletRotation(), [unlockTabletRotation]);
  // Android can keep JS running after the app is swiped away, which only unmounts this root.
  useEffect(() => stopPlayback, [stopPlayback]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <AppTheme>
          <OverlayProvider>
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Screen name="(tabs)" />
              {/* A full-screen back swipe would compete with the sliders. */}
              <Stack.Screen name="settings" options={{ fullScreenGestureEnabled: false }} />
              <Stack.Screen name="stage" options={{ animation: 'fade', gestureEnabled: false }} />
            </Stack>
            <CountInOverlay />
            <PlaybackEffects />
            <NoticeStack />
          </OverlayProvider>
        </AppTheme>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
