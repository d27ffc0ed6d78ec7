import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { makeStyles, type ColorName, type TextVariant } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** By default text starts at the side that its own script starts from. */
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const styles = useStyles();
  return (
    <NativeText
      {...props}
      style={[styles[variant], styles[`${color} ink`], align && styles[align], style]}
    />
  );
}

// Made ahead, because a browser takes much longer over styles that are written inline.
const useStyles = makeStyles(({ type, colors }): Record<string, TextStyle> => ({
  ...type,
  ...Object.fromEntries(Object.entries(colors).map(([name, color]) => [`${name} ink`, { color }])),
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
}));
