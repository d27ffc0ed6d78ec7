import { useState } from 'react';
import { Icon, Touchable } from '../../../components';
import { hasMouse } from '../../../native/desktop-input';
import { makeStyles } from '../../../theme';

/** What a long press does, for a mouse, a keyboard and a screen reader. To a finger it is blank. */
export function MenuButton({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const [shown, setShown] = useState(false);
  const show = () => setShown(true);
  const hide = () => setShown(false);
  return (
    <Touchable
      label="Message options"
      onPress={onPress}
      onAccessibilityTap={onPress}
      onHoverIn={show}
      onFocus={show}
      onHoverOut={hide}
      onBlur={hide}
      style={styles.button}
    >
      {shown && <Icon name="more" color="muted" />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ size }) => ({
  button: {
    minWidth: size.mouseTarget,
    minHeight: size.mouseTarget,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: hasMouse ? 'auto' : 'none',
  },
}));
