import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { IconName } from './icon-paths';

/** The row of actions under a photo or a document. */
export function ActionBar({ children }: { children: ReactNode }) {
  return <View style={useStyles().bar}>{children}</View>;
}

interface ActionProps {
  icon: IconName;
  label: string;
  filled?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function Action({ icon, label, filled, disabled, onPress }: ActionProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} disabled={disabled} onPress={onPress} style={styles.action}>
      <Icon name={icon} filled={filled} />
      <Text variant="barLabel" color="muted" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  bar: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    flexDirection: 'row',
    padding: space.sm,
  },
  action: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
}));
