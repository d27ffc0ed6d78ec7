import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../theme';

const noInsets = { top: 0, right: 0, bottom: 0, left: 0 };

/** A page that keeps its content clear of the system's bars. One inside another adds nothing. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const focused = useIsFocused();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const clear = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <View style={[styles.page, clear]}>
      {focused && scheme === 'plum' && <StatusBar barStyle="light-content" />}
      <SafeAreaInsetsContext value={noInsets}>
        <View style={styles.content}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
}));
