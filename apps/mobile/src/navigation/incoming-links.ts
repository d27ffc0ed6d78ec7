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

const receiveUrl = (url?: string | null) => url && receiveLink(findAppLink(url));

// An app that was started for background work gets its link before anything is rendered.
if (Platform.OS !== 'web') Linking.addEventListener('url', ({ url }) => receiveUrl(url));

/** Takes the link that opened the app. In a browser the address bar leads to the same screens. */
export function useIncomingLinks() {
  useEffect(() => {
    if (Platform.OS !== 'web') Linking.getInitialURL().then(receiveUrl, toastError);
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
    // Without `pop`, a screen that is open further down would be moved to the top.
    const options = { pop: true };
    if (kind === 'verify') navigation.navigate('VerifyLink', { token: secret }, options);
    else if (kind === 'reset') navigation.navigate('ResetLink', { token: secret }, options);
    else if (kind === 'join')
      navigation.navigate(account ? 'JoinGroup' : 'JoinLink', { code: secret }, options);
    else if (!account) navigation.navigate('SignUp', { code: secret }, options);
  }, [link, serverUrl, account, navigation]);
}

/** A session that ended while the app was closed shows only after the link's screen has opened. */
export function useReopenAfterSignOut(kind: AppLink['kind'], secret: string | undefined) {
  const client = useClient();
  useEffect(() => {
    if (!secret) return;
    return client.session.subscribe(({ expired, serverUrl: server }, before) => {
      if (expired && before.account) receiveLink({ kind, secret, server });
    });
  }, [client, kind, secret]);
}
