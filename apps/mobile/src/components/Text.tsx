import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { makeStyles, useTheme, type ColorName, type TextVariant } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** By default text starts at the side that its own script starts from. */
  align?: 'left' | 'center' | 'right';
  /** By default, a limit of several lines grows with the text, to show as many words at any size. */
  fixedLines?: boolean;
}

/** The theme has already scaled its sizes, so the system must not. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  allowFontScaling = true,
  numberOfLines: lines,
  fixedLines,
  style,
  ...props
}: TextProps) {
  const styles = useStyles();
  const { textScale } = useTheme();
  const lettering = styles[allowFontScaling ? variant : `unscaled ${variant}`];
  return (
    <NativeText
      {...props}
      allowFontScaling={false}
      numberOfLines={lines && lines > 1 && !fixedLines ? Math.round(lines * textScale) : lines}
      style={[lettering, styles[`${color} ink`], align && styles[align], style]}
    />
  );
}

// Made ahead, because a browser takes much longer over styles that are written inline.
const useStyles = makeStyles(({ type, unscaledType, colors }): Record<string, TextStyle> => ({
  ...type,
  ...Object.fromEntries(
    Object.entries(unscaledType).map(([name, font]) => [`unscaled ${name}`, font]),
  ),
  ...Object.fromEntries(Object.entries(colors).map(([name, color]) => [`${name} ink`, { color }])),
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
}));
