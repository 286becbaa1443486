import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '@/constants/tokens';
import { ColorSchemeContext } from '@/hooks/usePalette';
import { useServices } from '@/hooks/useServices';
import type { ThemePreference } from '@/lib/settings';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

/** The splash screen stays until this mounts, so the first visible frame has the right theme. */
export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const { systemUi } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const barContentStyle = scheme === 'dark' ? 'light' : 'dark';

  useLayoutEffect(() => {
    systemUi.applyTheme(preference, PALETTES[scheme].background);
  }, [systemUi, preference, scheme]);

  useEffect(() => {
    systemUi.hideSplashScreen();
  }, [systemUi]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      {children}
    </ColorSchemeContext>
  );
}
