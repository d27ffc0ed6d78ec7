import { endpoints, PRODUCT_NAME } from '@pgc/shared';
import { createStore } from 'zustand/vanilla';
import { createApi, type Api } from '../api/create-api';
import { isUntrusted, RequestError, toRequestError } from '../api/request-error';
import type { Device } from '../native/ports';
import { tabChannel } from '../storage/tab-channel';
import { defaultTimings } from '../ws/timings';
import type { Account } from './account';
import { createKeyring, type Session } from './keyring';
import { createPreferences } from './preferences';

interface SessionState {
  /**
   * `unreadable`: storage could not be read, and nothing is written until it can.
   * `incomplete`: a browser could not download the code that runs an account.
   */
  status: 'starting' | 'unreadable' | 'incomplete' | 'signed-out' | 'signed-in';
  /** Empty until a phone has been told its server. */
  serverUrl: string;
  account: Account | null;
  /** The server ended the last session. */
  expired: boolean;
}

type Erasure = Parameters<Account['close']>[0];

class CodeMissing extends Error {}

const unencrypted = () =>
  new RequestError(0, {
    code: 'https_required',
    message: "That address isn't encrypted. Use the server's https:// address",
  });

export type Client = ReturnType<typeof createClient>;

export function createClient(
  device: Device,
  defaultServerUrl: string | null,
  timings = defaultTimings,
) {
  const session = createStore<SessionState>(() => ({
    status: 'starting',
    serverUrl: defaultServerUrl ?? '',
    account: null,
    expired: false,
  }));
  const preferences = createPreferences(device);
  const keyring = createKeyring(device);
  const otherTabs = tabChannel<Erasure>(device.tabs, 'session');
  let openToken: string | undefined;
  let stopped = false;

  const currentServer = () => session.getState().serverUrl;
  const isSafe = (serverUrl: string) => device.allowsPlainHttp || serverUrl.startsWith('https://');
  const publicApi = (serverUrl = currentServer()): Api =>
    isSafe(serverUrl)
      ? createApi(serverUrl, { timeoutMs: timings.requestTimeoutMs })
      : { call: () => Promise.reject(unencrypted()) };
  const inTurn = (work: () => Promise<void>) => device.tabs.exclusively('session', work);

  async function closeAccount(erase: Erasure) {
    if (openToken === undefined) return;
    openToken = undefined;
    await session.getState().account?.close(erase);
  }

  async function open(stored: Session) {
    const { openAccount } = await import('./account').catch(() => {
      throw new CodeMissing();
    });
    return openAccount({
      device,
      session: stored,
      timings,
      preferences,
      onUnauthorized: () => void expire(stored.token),
    });
  }

  /** Makes this tab show the session that the keystore holds. */
  async function followKeyring(erase: Erasure) {
    if (stopped) return;
    try {
      const [keys] = await Promise.all([keyring.read(), preferences.load()]);
      if (keys.session && keys.session.token === openToken) return;
      await closeAccount(erase);
      const usable = keys.session && isSafe(keys.session.serverUrl) ? keys.session : null;
      const account = usable && (await open(usable));
      openToken = usable?.token;
      session.setState({
        status: account ? 'signed-in' : 'signed-out',
        serverUrl: keys.serverUrl ?? currentServer(),
        account,
        expired: !account && erase === 'cache' && keys.serverUrl === currentServer(),
      });
    } catch (error) {
      await closeAccount('nothing');
      const status = error instanceof CodeMissing ? 'incomplete' : 'unreadable';
      session.setState({ status, account: null });
    }
  }

  /** Erases first: a crash half-way then leaves a session without data, not the other way round. */
  async function changeSession(erase: Erasure, changeKeys: () => Promise<void>) {
    await closeAccount(erase);
    try {
      await changeKeys();
      otherTabs.tell(erase);
    } finally {
      await followKeyring(erase);
    }
    void keyring.revokeEnded();
  }

  /** The phone may have been lost, so the cache goes. Unsent work waits for the same account. */
  async function expire(token: string): Promise<void> {
    await inTurn(async () => {
      if (token === openToken) await changeSession('cache', () => keyring.forget(token));
    }).catch(() => undefined);
  }

  const replaceSession = (erase: Erasure, serverUrl: string, next: Session | null) =>
    inTurn(() => changeSession(erase, () => keyring.replace(serverUrl, next)));

  const revokeIf = (possible: boolean) => possible && void keyring.revokeEnded();
  const subscriptions = [
    preferences.stop,
    otherTabs.listen((erase) => void inTurn(() => followKeyring(erase))),
    device.online.subscribe(revokeIf),
    device.foreground.subscribe(revokeIf),
  ];

  device.background.onRefresh(async () => {
    // The system may have started the app just for this, so the account may not be open yet.
    if (session.getState().status !== 'signed-out') await inTurn(() => followKeyring('nothing'));
    await session.getState().account?.background.refresh();
  });

  return {
    session,
    preferences,
    online: device.online,
    foreground: device.foreground,
    publicApi,
    start: async () => {
      await inTurn(() => followKeyring('nothing'));
      void keyring.revokeEnded();
    },
    chooseServer: async (serverUrl: string) => {
      if (!isSafe(serverUrl)) throw unencrypted();
      await publicApi(serverUrl)
        .call(endpoints.getServerInfo)
        .catch((error: unknown) => {
          if (isUntrusted(error)) throw error;
          const message = `No ${PRODUCT_NAME} server answered at that address`;
          throw new RequestError(toRequestError(error).status, { code: 'no_server', message });
        });
      if (serverUrl !== currentServer()) await replaceSession('cache', serverUrl, null);
    },
    signIn: async (body: { email: string; password: string }) => {
      const serverUrl = currentServer();
      const answer = await publicApi(serverUrl).call(endpoints.signIn, { body });
      await replaceSession('cache', serverUrl, {
        serverUrl,
        token: answer.token,
        user: answer.user,
      });
      return { deletionCancelled: answer.deletion_cancelled };
    },
    signOut: () => {
      const { account } = session.getState();
      return inTurn(async () => {
        // "Sign out everywhere" also brings a 401, which may get its turn first and keep the Outbox.
        if (account !== session.getState().account) await account?.close('everything');
        await changeSession('everything', () => keyring.replace(currentServer(), null));
      });
    },
    stop: () => {
      stopped = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      return inTurn(() => closeAccount('nothing'));
    },
  };
}
