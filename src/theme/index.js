import { createContext, useContext, useMemo } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { DARK_COLORS, DARK_GRADIENTS, LIGHT_COLORS, LIGHT_GRADIENTS } from './colors';

export const RADII = { field: 12, card: 16, bubble: 20, heroCard: 24, hero: 32, round: 999 };
export const PAGE_MARGIN = 16;
export const WIDE_PAGE_MARGIN = 24;
export const TOUCH_TARGET_SIZE = 44;

const OVERLAY_SHADOW = { boxShadow: '0 6px 28px rgba(15, 23, 42, 0.42)' };

const LIGHT_THEME = {
  colorScheme: 'light',
  colors: LIGHT_COLORS,
  gradients: LIGHT_GRADIENTS,
  shadows: {
    card: { boxShadow: '0 2px 12px rgba(15, 23, 42, 0.07)' },
    primary: { boxShadow: '0 4px 14px rgba(0, 86, 210, 0.28)' },
    overlay: OVERLAY_SHADOW,
  },
};

const DARK_THEME = {
  colorScheme: 'dark',
  colors: DARK_COLORS,
  gradients: DARK_GRADIENTS,
  shadows: { card: {}, primary: {}, overlay: OVERLAY_SHADOW },
};

const ThemeContext = createContext({ ...LIGHT_THEME, fontScale: 1 });

/** Follows the system's colour scheme and text size. */
export function ThemeProvider({ children }) {
  const baseTheme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(() => ({ ...baseTheme, fontScale }), [baseTheme, fontScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of `buildStyles(theme)` for the current theme. */
export function createStyleHook(buildStyles) {
  const sheetsByColorScheme = {
    light: StyleSheet.create(buildStyles(LIGHT_THEME)),
    dark: StyleSheet.create(buildStyles(DARK_THEME)),
  };
  return function useStyles() {
    return sheetsByColorScheme[useTheme().colorScheme];
  };
}
