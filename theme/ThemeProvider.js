import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useIncreasedContrast } from './useIncreasedContrast';
import { useProgress, useSettings } from '../stores/index.js';
import { buildTheme, paletteNameFor } from './buildTheme.js';
import { ThemeContext } from './index.js';

/** Picks the theme from the settings and the device, and colours the system bars to match. */
export function ThemeProvider({ children }) {
  const name = paletteNameFor(
    useSettings((settings) => settings.theme),
    {
      dark: useColorScheme() === 'dark',
      increasedContrast: useIncreasedContrast(),
      ownsPremium: useProgress((progress) => progress.entitlements.premiumThemes),
    },
  );
  const colorBlindMode = useSettings((settings) => settings.colorBlindMode);
  const theme = useMemo(() => buildTheme(name, colorBlindMode), [name, colorBlindMode]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
