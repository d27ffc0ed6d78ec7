import { useMemo, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { GestureRoot } from '../native/GestureRoot';
import { useKeyboardShown } from '../native/use-keyboard-shown';
import { useConnection } from '../store';
import { makeStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { ToastHost } from './toast';
import { useAnnouncement } from './use-announcement';

/** What surrounds every screen: the offline banner, room for the keyboard, toasts. */
export function AppFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { offline, untrustedCertificate } = useConnection();
  const cause = untrustedCertificate ? "The server's certificate isn't trusted" : 'No connection';
  useAnnouncement(offline ? cause : null);
  const keyboardShown = useKeyboardShown();
  // The banner already clears the status bar, and the keyboard covers the home bar.
  const insetsLeft = useMemo(
    () => ({ ...insets, top: offline ? 0 : insets.top, bottom: keyboardShown ? 0 : insets.bottom }),
    [insets, offline, keyboardShown],
  );

  return (
    <GestureRoot style={styles.window}>
      <KeyboardAvoidingView behavior="padding" enabled={keyboardShown} style={styles.window}>
        {offline && (
          <View
            role="status"
            aria-live="polite"
            style={[styles.banner, { paddingTop: insets.top }]}
          >
            <Icon name="offline" color="accentText" size="small" />
            <Text variant="caption" style={styles.bannerText}>
              {`${cause} · showing what's saved`}
            </Text>
          </View>
        )}
        <SafeAreaInsetsContext value={insetsLeft}>
          <View style={styles.content}>
            {children}
            <ToastHost />
          </View>
        </SafeAreaInsetsContext>
      </KeyboardAvoidingView>
    </GestureRoot>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  window: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1, overflow: 'hidden' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.pressed,
  },
  bannerText: { flexShrink: 1, paddingVertical: space.xs },
}));
