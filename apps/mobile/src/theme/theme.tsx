import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Scheme } from './colors';
import { chat, duration, line, opacity, radius, size, space } from './metrics';
import { fonts, maxTabFontScale, type } from './typography';

const tokens = { space, radius, line, opacity, duration, size, chat, fonts, maxTabFontScale, type };
const themeOf = (scheme: Scheme) => ({ ...tokens, scheme, colors: palettes[scheme] });
const themes = {
  light: themeOf('light'),
  dark: themeOf('dark'),
  plum: themeOf('plum'),
  amber: themeOf('amber'),
};

export type Theme = ReturnType<typeof themeOf>;

const ThemeContext = createContext(themes.light);

export function ThemeProvider({ scheme, children }: { scheme: Scheme; children: ReactNode }) {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook for styles that are built once for each colour scheme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const built: Partial<Record<Scheme, Styles>> = {};
  const stylesFor = (theme: Theme) => (built[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles(): Styles {
    return stylesFor(useTheme());
  };
}
