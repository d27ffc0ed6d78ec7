import { makeStyles } from '../theme';
import type { IconName } from './icon-paths';
import { IconButton } from './IconButton';

interface FloatingButtonProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

export function FloatingButton({ icon = 'plus', ...props }: FloatingButtonProps) {
  const styles = useStyles();
  return (
    <IconButton
      {...props}
      icon={icon}
      color="onAccent"
      style={styles.button}
      pressedStyle={styles.pressed}
    />
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: size.floatingButton,
    height: size.floatingButton,
    backgroundColor: colors.accent,
  },
  pressed: { backgroundColor: colors.accentPressed },
}));
