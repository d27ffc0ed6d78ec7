import { Platform, type TextStyle } from 'react-native';

// Phones fall back by themselves for scripts that the face lacks; a browser would pick a serif.
const fallback = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

export const fonts = {
  regular: `BricolageGrotesque-Regular${fallback}`,
  medium: `BricolageGrotesque-Medium${fallback}`,
  semibold: `BricolageGrotesque-SemiBold${fallback}`,
  bold: `BricolageGrotesque-Bold${fallback}`,
};

export const unscaledType = {
  hero: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 46, letterSpacing: -1.8 },
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 34, letterSpacing: -0.9 },
  heading: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.44 },
  code: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36, letterSpacing: 3 },
  emoji: { fontSize: 24, lineHeight: 32 },
  loneEmoji: { fontSize: 44, lineHeight: 54 },
  title: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 22, letterSpacing: -0.17 },
  barTitle: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 21, letterSpacing: -0.17 },
  // iOS zooms the page into any field under 16.
  input: { fontFamily: fonts.medium, fontSize: 18 },
  dateInput: { fontFamily: fonts.medium, fontSize: 18 },
  messageInput: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  barLabel: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fonts.medium,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

type Type = typeof unscaledType;
export type TextVariant = keyof Type;

export const textScales = { least: 1, large: 1.4, most: 2 };

/** Text that has no room to wrap grows only this far. */
const greatestScales: Record<string, number> = { barTitle: 1.5, barLabel: 1.3, dateInput: 1.4 };

/** Sizes above this grow by less, as on phones, so that a heading's words still fit on a line. */
const LARGEST_FULLY_SCALED = 16;

function scaled(style: TextStyle & { fontSize: number }, scale: number): TextStyle {
  const { fontSize, lineHeight } = style;
  const factor = 1 + (scale - 1) * Math.min(1, (LARGEST_FULLY_SCALED / fontSize) ** 2);
  return {
    ...style,
    fontSize: Math.round(2 * fontSize * factor) / 2,
    ...(lineHeight && { lineHeight: Math.round(lineHeight * factor) }),
  };
}

export const typeAt = (scale: number) =>
  Object.fromEntries(
    Object.entries(unscaledType).map(([variant, style]) => [
      variant,
      scaled(style, Math.min(scale, greatestScales[variant] ?? scale)),
    ]),
  ) as Type;
