import type { NavigationState } from '@react-navigation/native';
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

/** A link from earlier gives way to one that is waiting. */
export const resumeLink = (link: AppLink | null) =>
  receiveLink(useIncoming.getState().link ?? link);

// That a session has ended can come out at any point while a link opens, and takes its screen away.
let unfinished: AppLink | null = null;

export const reopenUnfinishedLink = () => resumeLink(unfinished);

export function finishLink() {
  unfinished = null;
}

export function finishLinkIfLeft(state: NavigationState | undefined) {
  const secrets = state?.routes.flatMap(({ params = {} }): unknown[] => Object.values(params));
  if (!secrets?.includes(unfinished?.secret)) finishLink();
}

const receiveUrl = (url?: string | null) => url && receiveLink(findAppLink(url));

// An app that was started for background work gets its link before anything is rendered.
if (Platform.OS !== 'web') Linking.addEventListener('url', ({ url }) => receiveUrl(url));

/** Takes the link that opened the app. In a browser the address bar leads to the same screens. */
export function useIncomingLinks() {
  useEffect(() => {
    Linking.getInitialURL().then((url) => {
      if (Platform.OS === 'web') unfinished = findAppLink(url ?? '');
      else receiveUrl(url);
    }, toastError);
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
    unfinished = link;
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
