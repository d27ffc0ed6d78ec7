// What release 0.1.0 wrote: a data folder, a backup of it, and its own answers about both. The
// fixtures stand for hosts' real data, so they are never made again with a later release.
import { fileURLToPath } from 'node:url';
import { unpackArchive } from '../src/platform/disk/archive';
import contents from './fixtures/release-0.1.0/contents.json';
import { clientOf, newFolder, PASSWORD, removeFolder, startServer, type Env } from './harness';

const fixture = (name: string) =>
  fileURLToPath(new URL(`fixtures/release-0.1.0/${name}`, import.meta.url));

export const firstRelease = { ...contents, backupPath: fixture('backup.tar.gz') };

export const unpackFirstRelease = (folder: string) => unpackArchive(fixture('data.tar.br'), folder);

/** A server whose clock starts when the fixtures were written, with their people signed in. */
export async function startAtFirstRelease(env: Env) {
  let aheadMs = Date.parse(contents.writtenAt) - Date.now();
  const clock = {
    now: () => new Date(Date.now() + aheadMs),
    advance: (ms: number) => void (aheadMs += ms),
  };
  const server = await startServer(env, { clock });
  const [ann, ben, cat] = Object.values(contents.users).map((user) => ({
    ...user,
    password: PASSWORD,
    ...clientOf(server.url, user.token),
  }));
  return Object.assign(server, { clock, ann, ben, cat });
}

/** This release, started on a copy of the data folder. */
export async function startOnFirstRelease(env: Env = {}) {
  const folder = await newFolder();
  await unpackFirstRelease(folder);
  const server = await startAtFirstRelease({ DATA_DIR: folder, DATABASE_URL: undefined, ...env });
  const { stop } = server;
  return Object.assign(server, { stop: () => stop().then(() => removeFolder(folder)) });
}
