import { PRODUCT_NAME } from '@pgc/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActionScreen, Heading, Text } from '../../components';
import { makeStyles, ThemeProvider } from '../../theme';
import { Logo } from './Logo';

interface LandingPageProps {
  title: string;
  message: string;
  actions: ReactNode;
  children?: ReactNode;
}

/** The plum page that greets someone who is not signed in. */
export function LandingPage({ title, message, actions, children }: LandingPageProps) {
  const styles = useStyles();
  return (
    <ThemeProvider scheme="plum">
      <ActionScreen actions={actions}>
        <Text variant="label" color="accentText">
          {PRODUCT_NAME}
        </Text>
        <View style={styles.greeting}>
          <Logo />
          <Heading variant="hero">{title}</Heading>
          <Text variant="title" color="muted">
            {message}
          </Text>
        </View>
        {children}
      </ActionScreen>
    </ThemeProvider>
  );
}

const useStyles = makeStyles(({ space }) => ({
  greeting: { flexGrow: 1, justifyContent: 'center', gap: space.xl },
}));
