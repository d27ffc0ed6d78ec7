import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useKeyboardShown } from '../native/use-keyboard-shown';
import { makeStyles } from '../theme';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { IconName } from './icon-paths';

interface TabBarProps extends BottomTabBarProps {
  icons: Record<string, IconName>;
  unread: Record<string, number>;
}

export function TabBar({ state, descriptors, navigation, icons, unread }: TabBarProps) {
  const styles = useStyles();
  const keyboardShown = useKeyboardShown();
  if (keyboardShown) return null;

  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const count = unread[name] ?? 0;
        const icon = icons[name];
        const title = descriptors[key]?.options.title ?? name;
        return (
          <Touchable
            key={key}
            role="tab"
            label={count > 0 ? `${title}, ${count} unread` : title}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            {selected && <View style={styles.marker} />}
            {icon && <Icon name={icon} color={selected ? 'accentText' : 'muted'} />}
            <Text variant="barLabel" color={selected ? 'text' : 'muted'} numberOfLines={1}>
              {title}
            </Text>
            <View style={styles.count}>
              <Badge count={count} onIcon />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, line, size, space }) => ({
  bar: { flexDirection: 'row', borderTopWidth: line.hair, borderColor: colors.rule },
  tab: {
    flex: 1,
    minHeight: size.bar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
  },
  marker: {
    position: 'absolute',
    top: -line.hair,
    width: size.icon.large,
    height: line.bold,
    backgroundColor: colors.accent,
  },
  count: { position: 'absolute', top: space.xs, left: '50%', marginLeft: space.sm },
}));
