import type { Device } from '../native/ports';

/** The account whose files these are, on the device that holds them. */
export interface FileContext {
  device: Device;
  serverUrl: string;
  userId: string;
  token: string;
}

/** Turns any text into one harmless path segment. Different texts stay different. */
export const toSegment = (text: string) =>
  text.replace(/[^a-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);

export const accountFolder = ({ serverUrl, userId }: FileContext) =>
  `files-v1/${toSegment(serverUrl)}/${toSegment(userId)}`;

/** The token goes only to a path on the account's own server. */
export function authorised({ serverUrl, token }: FileContext, path: string) {
  if (!path.startsWith('/')) throw new Error('A file address must be a path on the server');
  return { url: serverUrl + path, headers: { Authorization: `Bearer ${token}` } };
}
