import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './icon-paths';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress: () => void;
  destructive?: boolean;
  disabled?: boolean;
}

/** An action in a sheet or under an empty state. */
export function OptionRow({ icon, title, subtitle, destructive, ...touch }: OptionRowProps) {
  const styles = useStyles();
  return (
    <Touchable {...touch} style={styles.row}>
      <View style={styles.iconBox}>
        <Icon name={icon} color="accentText" size="medium" />
      </View>
      <View style={styles.words}>
        <Text variant="strong" color={destructive ? 'accentText' : 'text'} align="left">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" align="left" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, line, size, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.raised,
    borderWidth: line.hair,
    borderColor: colors.rule,
  },
  iconBox: {
    width: size.iconBox,
    height: size.iconBox,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
  words: { flex: 1, gap: space.xxs },
}));
