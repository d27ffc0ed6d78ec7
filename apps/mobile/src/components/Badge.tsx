import { limits } from '@pgc/shared';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Text } from './Text';

/** An amber count. Zero draws nothing. */
export function Badge({ count, meaning }: { count: number; meaning?: string }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View
      role={meaning ? 'img' : undefined}
      aria-label={meaning && `${count} ${meaning}`}
      style={styles.badge}
    >
      <Text variant="micro" color="onAccent">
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
