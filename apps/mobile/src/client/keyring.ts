import { endpoints, Me } from '@pgc/shared';
import { z } from 'zod';
import { createApi } from '../api/create-api';
import { serverAnswered } from '../api/request-error';
import type { Device } from '../native/ports';
import { parseJson } from '../storage/json';

const REMEMBERED_SIGN_OUTS = 10;

const Credential = z.object({ serverUrl: z.string(), token: z.string() });

const Session = Credential.extend({ user: Me });
export type Session = z.infer<typeof Session>;

const Keys = z.object({
  version: z.literal(1),
  /** The server that was chosen by hand, or last signed in to. */
  serverUrl: z.string().nullable(),
  session: Session.nullable().catch(null),
  /** Sessions that were signed out of, but whose server has not been told yet. */
  ended: z.array(Credential),
});
type Keys = z.infer<typeof Keys>;

const NO_KEYS: Keys = { version: 1, serverUrl: null, session: null, ended: [] };

/** What the keystore holds. A token is only ever stored together with its server. */
export function createKeyring({ secrets, tabs }: Device) {
  const read = async () => Keys.safeParse(parseJson(await secrets.read())).data ?? NO_KEYS;

  const update = (change: (keys: Keys) => Partial<Keys>) =>
    tabs.exclusively('keyring', async () => {
      const keys = await read();
      await secrets.write(JSON.stringify({ ...keys, ...change(keys) }));
    });

  return {
    read,
    /** Replaces the session, keeping the old one's token only in order to revoke it. */
    replace: (serverUrl: string, next: Session | null) =>
      update(({ session, ended }) => ({
        serverUrl,
        session: next,
        ended: session ? [...ended, Credential.parse(session)].slice(-REMEMBERED_SIGN_OUTS) : ended,
      })),
    /** Forgets a token that the server no longer accepts, unless another tab has replaced it. */
    forget: (token: string) =>
      update(({ session }) => (session?.token === token ? { session: null } : {})),
    /** Ending a session on the server also ends its device registration. Never rejects. */
    async revokeEnded() {
      const { ended } = await read().catch(() => NO_KEYS);
      await Promise.allSettled(
        ended.map(async ({ serverUrl, token }) => {
          await createApi(serverUrl, { token })
            .call(endpoints.signOut)
            .catch((error: unknown) => {
              if (!serverAnswered(error, 401)) throw error;
            });
          await update((keys) => ({ ended: keys.ended.filter((one) => one.token !== token) }));
        }),
      );
    },
  };
}
