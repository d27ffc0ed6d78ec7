import { StatusBar, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Pending } from './components';
import { AppFrame } from './components/AppFrame';
import { CrashBoundary } from './components/CrashBoundary';
import { sheetLibrary } from './components/Sheet';
import { lazyModule, notDownloaded, useLazyModule } from './components/lazy-module';
import { useSystemTextScale } from './native/use-system-text-scale';
import { useIncomingLinks } from './navigation/incoming-links';
import { Navigator } from './screens/Navigator';
import { Starting } from './screens/Starting';
import { signedOutScreens } from './screens/auth/registry';
import { client } from './services';
import { AccountProvider, ClientProvider, usePreferences, useSession } from './store';
import { ThemeProvider } from './theme';

const signedInScreens = lazyModule(async () => {
  const [registry] = await Promise.all([import('./screens/registry'), sheetLibrary.load()]);
  return registry.signedInScreens;
});

export function App() {
  useIncomingLinks();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ClientProvider client={client}>
        <ThemedApp />
      </ClientProvider>
    </SafeAreaProvider>
  );
}

function ThemedApp() {
  const { theme, textScale } = usePreferences();
  const systemTextScale = useSystemTextScale();
  const system = useColorScheme();
  const dark = (theme === 'system' ? system : theme) === 'dark';
  return (
    <ThemeProvider scheme={dark ? 'dark' : 'light'} textScale={textScale ?? systemTextScale}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <AppFrame>
        <CrashBoundary>
          <Session />
        </CrashBoundary>
      </AppFrame>
    </ThemeProvider>
  );
}

function Session() {
  const { status, account } = useSession();
  if (status === 'starting') return <Starting />;
  if (status === 'unreadable') {
    const error = new Error("What is saved on this device couldn't be read. Nothing was erased.");
    return <Pending error={error} onRetry={() => client.start()} />;
  }
  if (status === 'incomplete') return <Pending error={notDownloaded} onRetry={client.start} />;
  if (!account) return <Navigator signedIn={false} screens={signedOutScreens} />;
  return (
    <AccountProvider account={account}>
      <SignedIn />
    </AccountProvider>
  );
}

function SignedIn() {
  const { module: screens, failed } = useLazyModule(signedInScreens);
  if (screens) return <Navigator signedIn screens={screens} />;
  return <Pending error={failed && notDownloaded} onRetry={signedInScreens.load} />;
}
