export { personColor, type ColorName } from './colors';
export { makeStyles, ThemeProvider, useTheme, type Theme } from './theme';
export type { TextVariant } from './typography';
