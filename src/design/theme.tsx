import React, {createContext, useContext, useMemo} from 'react';
import {useColorScheme} from 'react-native';
import {darkColors, lightColors, phoneMetrics, tabletMetrics} from './tokens';
import type {Colors, Metrics} from './tokens';

export interface Theme extends Metrics {
  colors: Colors;
  isDark: boolean;
  /**
   * The views run in an app extension. React Native reports a font scale of 0
   * and empty keyboard frames there, so neither can be used.
   */
  isExtension: boolean;
}

const ThemeContext = createContext<Theme>({
  ...phoneMetrics,
  colors: lightColors,
  isDark: false,
  isExtension: false,
});

interface ThemeProviderProps {
  isTablet: boolean;
  isExtension: boolean;
  children: React.ReactNode;
}

/** Selects the palette from the system appearance and the metrics from the device class. */
export function ThemeProvider({
  isTablet,
  isExtension,
  children,
}: ThemeProviderProps): React.JSX.Element {
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(
    () => ({
      ...(isTablet ? tabletMetrics : phoneMetrics),
      colors: isDark ? darkColors : lightColors,
      isDark,
      isExtension,
    }),
    [isDark, isExtension, isTablet],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
