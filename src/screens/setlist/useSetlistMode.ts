import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useActions, useUiState } from '@/src/state/hooks';
import type { SetlistMode } from '@/src/state/stores';

/** Returns the tab's mode. Leaving the tab, or Android's back button, returns it to `browse`. */
export function useSetlistMode(): SetlistMode {
  const { setSetlistMode } = useActions();
  const mode = useUiState((ui) => ui.setlistMode);

  useFocusEffect(useCallback(() => () => setSetlistMode('browse'), [setSetlistMode]));

  useEffect(() => {
    if (Platform.OS !== 'android' || mode === 'browse') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setSetlistMode('browse');
      return true;
    });
    return () => subscription.remove();
  }, [mode, setSetlistMode]);

  return mode;
}
