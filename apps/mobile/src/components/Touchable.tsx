import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { makeStyles } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says. Without it, the text inside is read. */
  label?: string;
  onPress?: () => void;
  /** `fill` darkens the ground; `fade` suits pictures, which cover it. */
  feedback?: 'fill' | 'fade';
  dimsWhenDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a pressed state and a 44-point target. */
export function Touchable({
  label,
  role = 'button',
  feedback = 'fill',
  dimsWhenDisabled = true,
  onPress,
  style,
  pressedStyle,
  ...props
}: TouchableProps) {
  const styles = useStyles();
  const press = onPress && (() => onPress());
  // A browser presses buttons on Space by itself, but not switches, radios or tabs.
  const keys = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
        if (event.nativeEvent.key !== ' ' || props.disabled) return;
        event.preventDefault();
        press?.();
      },
    };
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={press}
      {...keys}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && (pressedStyle ?? styles[feedback]),
        props.disabled && dimsWhenDisabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors, line, opacity, size }) => ({
  // The focus ring is drawn inside, where a scrolling parent cannot clip it.
  target: { minWidth: size.target, minHeight: size.target, outlineOffset: -line.bold },
  fill: { backgroundColor: colors.pressed },
  fade: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
