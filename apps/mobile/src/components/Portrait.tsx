import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import { LinkedText } from './LinkedText';
import { Text } from './Text';

interface PortraitProps {
  picture: ReactNode;
  name: string;
  facts?: string;
  about?: string;
  children?: ReactNode;
}

/** The head of a page about one person or group. */
export function Portrait({ picture, name, facts, about, children }: PortraitProps) {
  const styles = useStyles();
  return (
    <View style={styles.portrait}>
      <View style={styles.picture}>{picture}</View>
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {name}
      </Text>
      {facts ? (
        <Text variant="caption" color="muted" align="center">
          {facts}
        </Text>
      ) : null}
      {about ? <LinkedText body={about} align="center" selectable style={styles.about} /> : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  portrait: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.xxl },
  picture: { alignItems: 'center', marginBottom: space.sm },
  about: { marginTop: space.xs },
  actions: { marginTop: space.lg },
}));
