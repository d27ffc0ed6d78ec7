import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Heading } from './Heading';
import { Icon } from './Icon';
import { Text } from './Text';
import type { IconName } from './icon-paths';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next: option rows or buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  const { largeText } = useTheme();
  return (
    <View style={styles.state}>
      {!largeText && (
        <View style={styles.tile}>
          <Icon name={icon} color="accentText" size="large" />
        </View>
      )}
      <View style={styles.block}>
        <Heading align="center">{title}</Heading>
        <Text color="muted" align="center">
          {message}
        </Text>
      </View>
      {children ? <View style={styles.block}>{children}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, line, size, space }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.xxl,
  },
  tile: {
    width: size.avatar.tile,
    height: size.avatar.tile,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
    borderWidth: line.hair,
    borderColor: colors.rule,
  },
  block: { width: '100%', maxWidth: size.prose, gap: space.sm },
}));
