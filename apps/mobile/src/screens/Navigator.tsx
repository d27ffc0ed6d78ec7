import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useEffect, useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { toastError } from '../components';
import { useSheetIsOpen } from '../components/Sheet';
import { dismissQuestion, QuestionHost } from '../components/confirm';
import { SavingFrame } from '../components/media/SavingFrame';
import { addresses } from '../navigation/addresses';
import {
  finishLinkIfLeft,
  reopenUnfinishedLink,
  resumeLink,
  useFollowLinks,
} from '../navigation/incoming-links';
import { useAppNavigation } from '../navigation/params';
import { useOpenNotification } from '../navigation/use-open-target';
import { waitingInvite } from '../navigation/waiting-invite';
import { useOfferShares } from '../navigation/waiting-shares';
import { useAccount, useSession } from '../store';
import { makeStyles, useTheme } from '../theme';
import type { Screens } from './auth/registry';

const Stack = createNativeStackNavigator<Record<string, Record<string, string> | undefined>>();

/** The param that tells two screens of one name apart, so that one never turns into the other. */
const identifyingParam: Record<string, string> = {
  Group: 'groupId',
  Direct: 'conversationId',
  JoinGroup: 'code',
  JoinLink: 'code',
  VerifyLink: 'token',
  ResetLink: 'token',
};

/** In a wide window, every other screen keeps to a column. */
const FILL_THE_WINDOW = ['Viewer', 'Reader'];

/** A sideways swipe turns their pages, and iOS 26 would take it for Back. */
const PAGED = ['Viewer', 'Review', 'Stories'];

/** The title carries the unread count instead. */
const documentTitle = { enabled: false };

export function Navigator({ signedIn, screens }: { signedIn: boolean; screens: Screens }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Frame = signedIn ? SavingFrame : Fragment;
  const [ready, setReady] = useState(false);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [colors],
  );
  useEffect(() => dismissQuestion, []);

  return (
    <NavigationContainer
      linking={signedIn ? addresses.signedIn : addresses.signedOut}
      theme={theme}
      documentTitle={documentTitle}
      onReady={() => setReady(true)}
      onStateChange={(state) => {
        dismissQuestion();
        finishLinkIfLeft(state);
      }}
    >
      <PortalProvider>
        <BehindSheets>
          <Frame>
            <Stack.Navigator
              screenOptions={{ headerShown: false, contentStyle: styles.window }}
              screenLayout={({ route, children }) =>
                FILL_THE_WINDOW.includes(route.name) ? (
                  children
                ) : (
                  <View style={styles.column}>{children}</View>
                )
              }
            >
              {Object.entries(screens).map(([name, screen]) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  options={PAGED.includes(name) ? { fullScreenGestureEnabled: false } : undefined}
                  getId={({ params }) => params?.[identifyingParam[name] ?? '']}
                >
                  {({ route }) => <Routed screen={screen as ComponentType<object>} route={route} />}
                </Stack.Screen>
              ))}
            </Stack.Navigator>
          </Frame>
        </BehindSheets>
        <QuestionHost />
        {ready && (signedIn ? <SignedInArrivals /> : <SignedOutArrivals />)}
      </PortalProvider>
    </NavigationContainer>
  );
}

function Routed({ screen: Component, route }: { screen: ComponentType<object>; route: object }) {
  const props = { route, navigation: useAppNavigation() };
  return <Component {...props} />;
}

/** While a sheet is open, neither a screen reader nor the Tab key reaches the screen behind it. */
function BehindSheets({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const covered = useSheetIsOpen();
  return (
    <View
      role="main"
      collapsable={false}
      aria-hidden={covered}
      {...{ inert: covered }}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

function SignedInArrivals() {
  const { push, serverUrl } = useAccount();
  const open = useOpenNotification();
  useFollowLinks();
  useOfferShares({ signedIn: true });
  useEffect(() => push.onTap(open), [push, open]);
  useEffect(() => {
    waitingInvite
      .read(serverUrl)
      .then(
        (secret) => secret && resumeLink({ kind: 'join', secret, server: serverUrl }),
        toastError,
      );
  }, [serverUrl]);
  return null;
}

function SignedOutArrivals() {
  const { expired } = useSession();
  const navigation = useAppNavigation();
  useEffect(() => {
    if (!expired) return;
    reopenUnfinishedLink();
    navigation.reset({ index: 1, routes: [{ name: 'Welcome' }, { name: 'SignIn' }] });
  }, [expired, navigation]);
  useFollowLinks();
  useOfferShares({ signedIn: false });
  return null;
}

const useStyles = makeStyles(({ colors, size }) => ({
  fill: { flex: 1 },
  window: { backgroundColor: colors.raised },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    backgroundColor: colors.page,
  },
}));
