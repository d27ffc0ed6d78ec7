import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, useTheme, type ColorName, type TextVariant } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** By default text starts at the side that its own script starts from. */
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <NativeText
      {...props}
      style={[styles[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

const useStyles = makeStyles(({ type }) => type);
