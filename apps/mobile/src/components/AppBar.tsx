import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Heading } from './Heading';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface AppBarProps {
  title: string;
  subtitle?: string;
  /** The bar of a Home tab: a large title and no way back. */
  home?: boolean;
  avatar?: ReactNode;
  titleAction?: { label: string; onPress: () => void };
  /** Icon buttons at the far end. */
  children?: ReactNode;
}

export function AppBar({ title, subtitle, home, avatar, titleAction, children }: AppBarProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { largeText } = useTheme();
  const identity = (
    <>
      {!largeText && avatar}
      <View style={styles.words}>
        <Text
          role={title ? 'heading' : undefined}
          variant="barTitle"
          align="left"
          numberOfLines={largeText ? 2 : 1}
          fixedLines
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant={largeText ? 'barLabel' : 'label'}
            color="muted"
            align="left"
            numberOfLines={1}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (home) {
    return (
      <View style={styles.bar}>
        <View style={styles.homeTitle}>
          <Heading>{title}</Heading>
        </View>
        {children}
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      <IconButton icon="back" label="Back" color="accentText" onPress={() => navigation.goBack()} />
      {titleAction ? (
        <Touchable onPress={titleAction.onPress} style={styles.identity}>
          {identity}
          <Icon name="forward" label={titleAction.label} color="muted" size="tiny" />
        </Touchable>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, largeText, line, size, space }) => ({
  bar: {
    minHeight: size.bar,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderBottomWidth: line.hair,
    borderColor: colors.rule,
  },
  homeTitle: { flex: 1, paddingHorizontal: space.md },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: largeText ? space.xs : space.md,
    paddingHorizontal: space.xs,
  },
  words: { flexShrink: 1 },
}));
