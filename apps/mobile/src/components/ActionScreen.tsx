import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { AppBar } from './AppBar';
import { Screen } from './Screen';

interface ActionScreenProps {
  /** Without a title there is no bar. */
  title?: string;
  actions: ReactNode;
  scrollRef?: Ref<ScrollView>;
  bodyRef?: Ref<View>;
  children: ReactNode;
}

/**
 * A scrolling body over buttons that stay in reach, above the keyboard too. In large text they
 * would leave the body no room, so there they scroll with it.
 */
export function ActionScreen({ title, actions, scrollRef, bodyRef, children }: ActionScreenProps) {
  const styles = useStyles();
  const { largeText } = useTheme();
  const foot = <View style={styles.actions}>{actions}</View>;
  return (
    <Screen>
      {title !== undefined && <AppBar title={title} />}
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fill}
      >
        <View ref={bodyRef} collapsable={false} style={styles.body}>
          {children}
        </View>
        {largeText && foot}
      </ScrollView>
      {!largeText && foot}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fill: { flexGrow: 1 },
  body: { flexGrow: 1, gap: space.xl, padding: space.xxl },
  actions: {
    gap: space.sm,
    paddingHorizontal: space.xxl,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
}));
