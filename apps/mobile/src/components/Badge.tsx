import { limits } from '@pgc/shared';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Text } from './Text';

interface BadgeProps {
  count: number;
  meaning?: string;
  /** Stays small enough to leave the icon in sight. */
  onIcon?: boolean;
}

/** An amber count. Zero draws nothing. */
export function Badge({ count, meaning, onIcon }: BadgeProps) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View
      role={meaning ? 'img' : undefined}
      aria-label={meaning && `${count} ${meaning}`}
      style={styles.badge}
    >
      <Text variant={onIcon ? 'barLabel' : 'micro'} color="onAccent">
        {count < limits.unreadCount ? count : `${limits.unreadCount - 1}+`}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  badge: {
    minWidth: size.badge,
    minHeight: size.badge,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
