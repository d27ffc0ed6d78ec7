import { makeStyles, type ColorName } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './icon-paths';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  filled?: boolean;
}

export function IconButton({ icon, color, filled, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, style]}>
      <Icon name={icon} color={color} filled={filled} />
    </Touchable>
  );
}

const useStyles = makeStyles(() => ({
  button: { alignItems: 'center', justifyContent: 'center' },
}));
