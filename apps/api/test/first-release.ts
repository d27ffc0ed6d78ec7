// What release 0.1.0 wrote: a data folder, a backup of it, and its own answers about both. The
// fixtures stand for hosts' real data, so they are never made again with a later release.
import { createReadStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { createBrotliDecompress } from 'node:zlib';
import { extract } from 'tar-stream';
import contents from './fixtures/release-0.1.0/contents.json';
import { clientOf, newFolder, PASSWORD, removeFolder, startServer, type Env } from './harness';

const fixture = (name: string) =>
  fileURLToPath(new URL(`fixtures/release-0.1.0/${name}`, import.meta.url));

export const firstRelease = { ...contents, backupPath: fixture('backup.tar.gz') };

export async function unpackFirstRelease(folder: string) {
  const archive = extract();
  createReadStream(fixture('data.tar.br')).pipe(createBrotliDecompress()).pipe(archive);
  for await (const entry of archive) {
    const path = join(folder, entry.header.name);
    const bytes = await buffer(entry);
    if (entry.header.type === 'directory') await mkdir(path, { recursive: true });
    else await writeFile(path, bytes);
  }
}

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
