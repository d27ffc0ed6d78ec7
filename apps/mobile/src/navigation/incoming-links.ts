import { useEffect, useEffectEvent } from 'react';
import { Linking, Platform } from 'react-native';
import { create } from 'zustand';
import { confirm, toastError } from '../components';
import { useClient, useSession } from '../store';
import { findAppLink, hostOf, type AppLink } from './app-links';
import { useAppNavigation } from './params';

// A link waits here, since it can arrive before there is a navigator, and changing server replaces it.
const useIncoming = create<{ link: AppLink | null }>(() => ({ link: null }));

export const receiveLink = (link: AppLink | null) => useIncoming.setState({ link });

/** Takes links from the phone's system. In a browser the address bar leads to the same screens. */
export function useIncomingLinks() {
  useEffect(() => {
    if (Platform.OS === 'web') return;
    const receive = (url?: string | null) => url && receiveLink(findAppLink(url));
    Linking.getInitialURL().then(receive, toastError);
    const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
    return () => subscription.remove();
  }, []);
}

/** Opens the waiting link. Another server is not contacted at all until the person agrees. */
export function useFollowLinks() {
  const { link } = useIncoming();
  const { serverUrl, account } = useSession();
  const client = useClient();
  const navigation = useAppNavigation();

  const offerServer = useEffectEvent(async (server: string) => {
    const leaving = account ? ` You'll be signed out of ${hostOf(serverUrl)}.` : '';
    const agreed = await confirm({
      title: serverUrl ? 'Use another server?' : 'Use this server?',
      message: `This link is for ${hostOf(server)}. Whoever runs that server can read what you send there.${leaving}`,
      action: 'Continue',
    });
    if (agreed) await client.chooseServer(server);
    return agreed;
  });

  useEffect(() => {
    if (!link) return;
    const drop = () => useIncoming.getState().link === link && receiveLink(null);
    if (link.server !== serverUrl) {
      void offerServer(link.server)
        .catch(toastError)
        .then((changed) => changed || drop());
      return;
    }
    drop();
    const { kind, secret } = link;
    if (kind === 'join') navigation.navigate(account ? 'JoinGroup' : 'JoinLink', { code: secret });
    else navigation.navigate(kind === 'verify' ? 'VerifyLink' : 'ResetLink', { token: secret });
  }, [link, serverUrl, account, navigation]);
}
