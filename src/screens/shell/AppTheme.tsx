import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useActions, useRecords } from '@/src/state/hooks';
import { PALETTES } from '@/src/theme/colors';
import { ColorSchemeContext } from '@/src/theme/useColors';

type Props = { children: ReactNode };

/** Applies the theme preference to the app's views, the navigator and the system's own views. */
export function AppTheme({ children }: Props): ReactElement {
  const { applyTheme } = useActions();
  const themeId = useRecords(({ prefs }) => prefs.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeId === 'auto' ? systemScheme : themeId;
  const { background } = PALETTES[scheme];
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => applyTheme(themeId), [applyTheme, themeId]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <ColorSchemeContext value={scheme}>
      <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </ColorSchemeContext>
  );
}
