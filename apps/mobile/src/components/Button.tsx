import type { StyleProp, ViewStyle } from 'react-native';
import { makeStyles } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './icon-paths';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const inks = { primary: 'onAccent', outline: 'text', bare: 'accentText' } as const;

interface ButtonProps {
  label: string;
  /** For a screen reader, when several buttons share one label. */
  spokenLabel?: string;
  onPress: () => void;
  variant?: keyof typeof inks;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Sized to sit inside a row. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, variant = 'primary', icon, busy, ...props }: ButtonProps) {
  const styles = useStyles();
  const ink = inks[variant];
  return (
    <Touchable
      label={props.spokenLabel ?? label}
      aria-busy={busy}
      disabled={props.disabled || busy}
      onPress={props.onPress}
      style={[styles.button, styles[variant], props.compact && styles.compact, props.style]}
      pressedStyle={variant === 'primary' ? styles.primaryPressed : undefined}
    >
      {busy ? <Spinner color={ink} /> : icon && <Icon name={icon} color={ink} size="medium" />}
      <Text variant="strong" color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, line, size, space }) => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md },
  primary: { backgroundColor: colors.accent },
  primaryPressed: { backgroundColor: colors.accentPressed },
  outline: { borderWidth: line.hair, borderColor: colors.outline },
  bare: { minHeight: size.target },
  label: { flexShrink: 1 },
}));
