import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Scheme } from './colors';
import { chat, duration, line, opacity, radius, size, space } from './metrics';
import { fonts, textScales, typeAt, unscaledType } from './typography';

const tokens = { space, radius, line, opacity, duration, size, chat, fonts, unscaledType };
const createTheme = (scheme: Scheme, textScale: number) => ({
  ...tokens,
  scheme,
  colors: palettes[scheme],
  textScale,
  /** Words need the room, so what stands beside them moves below or is left out. */
  largeText: textScale >= textScales.large,
  type: typeAt(textScale),
});

export type Theme = ReturnType<typeof createTheme>;

const themes: Record<string, Theme> = {};

function themeOf(scheme: Scheme, wantedScale: number) {
  const scale = Math.min(textScales.most, Math.max(textScales.least, wantedScale));
  return (themes[`${scheme} ${scale}`] ??= createTheme(scheme, scale));
}

const ThemeContext = createContext(themeOf('light', 1));

interface ThemeProviderProps {
  scheme: Scheme;
  /** By default, that of the theme around it. */
  textScale?: number;
  children: ReactNode;
}

export function ThemeProvider({ scheme, textScale, children }: ThemeProviderProps) {
  const outer = useTheme();
  const theme = themeOf(scheme, textScale ?? outer.textScale);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook for styles that are built once for each colour scheme and text size. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const built = new Map<Theme, Styles>();
  function stylesFor(theme: Theme) {
    let styles = built.get(theme);
    if (!styles) built.set(theme, (styles = StyleSheet.create(build(theme))));
    return styles;
  }
  return function useStyles(): Styles {
    return stylesFor(useTheme());
  };
}
