import { APP_URL_SCHEME, linkPaths } from '@pgc/shared';

type LinkKind = keyof typeof linkPaths;

/** What a verification mail, a reset mail or an invite points at. */
export interface AppLink {
  kind: LinkKind;
  /** The mailed token, or the invite code. */
  secret: string;
  server: string;
}

const kinds = Object.keys(linkPaths) as LinkKind[];
const secretName = (kind: LinkKind) => (kind === 'join' || kind === 'invite' ? 'code' : 'token');
const linkInText = new RegExp(
  `(?:${APP_URL_SCHEME}:/|(https?://[^\\s/?#]+))/+(\\w+)/?\\?([\\w%&=:/.+~\\[\\]-]*[\\w-])`,
  'i',
);

/** The origin of a server's address as someone types or pastes it, or null if it is none. */
export function serverOrigin(typed: string): string | null {
  const address = typed.trim();
  try {
    const url = new URL(address.includes('://') ? address : `https://${address}`);
    const plain = /^https?:$/.test(url.protocol) && !url.username && !url.password;
    return plain && !/\s/.test(address) ? url.origin : null;
  } catch {
    return null;
  }
}

export const hostOf = (origin: string) => origin.replace(/^https:\/\//, '');

/** Finds one of our links, in its web or its app form, in text that may hold other words too. */
export function findAppLink(text: string): AppLink | null {
  const [, webOrigin, path, search] = linkInText.exec(text) ?? [];
  const kind = kinds.find((candidate) => linkPaths[candidate] === path);
  if (!kind) return null;
  const query = new URLSearchParams(search);
  const secret = query.get(secretName(kind));
  const server = serverOrigin(webOrigin ?? query.get('server') ?? '');
  return secret && server ? { kind, secret, server } : null;
}

/** The address that hands a link from the browser to the phone app. */
export function phoneAppUrl({ kind, secret, server }: AppLink): string {
  const query = new URLSearchParams({ server, [secretName(kind)]: secret });
  return `${APP_URL_SCHEME}://${linkPaths[kind]}?${query.toString()}`;
}
