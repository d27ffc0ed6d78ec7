import { Platform, type TextStyle } from 'react-native';

// Phones fall back by themselves for scripts that the face lacks; a browser would pick a serif.
const fallback = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

export const fonts = {
  regular: `BricolageGrotesque-Regular${fallback}`,
  medium: `BricolageGrotesque-Medium${fallback}`,
  semibold: `BricolageGrotesque-SemiBold${fallback}`,
  bold: `BricolageGrotesque-Bold${fallback}`,
};

export const type = {
  hero: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 46, letterSpacing: -1.8 },
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 34, letterSpacing: -0.9 },
  heading: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.44 },
  code: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36, letterSpacing: 3 },
  emoji: { fontSize: 24, lineHeight: 32 },
  title: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 22, letterSpacing: -0.17 },
  input: { fontFamily: fonts.medium, fontSize: 18 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fonts.medium,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof type;

/** Five tab labels share one line, so they follow the system's text size only this far. */
export const maxTabFontScale = 1.3;
