import { open, readdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export const errorCode = (error: unknown) => (error as NodeJS.ErrnoException | undefined)?.code;

export function nullIfMissing(error: unknown): null {
  if (errorCode(error) === 'ENOENT') return null;
  throw error;
}

async function sync(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

const syncFile = (path: string) => sync(path, 'r+');

/** Windows cannot sync a folder, and journals its entries instead. */
export const canSyncFolders = process.platform !== 'win32';

async function syncFolder(path: string): Promise<void> {
  if (canSyncFolders) await sync(path, 'r');
}

/** After a power cut, `to` is either whole or as it was. Both paths must be on one disk. */
export async function moveFileDurably(from: string, to: string): Promise<void> {
  await syncFile(from);
  await rename(from, to);
  await syncFolder(dirname(to));
}

export async function moveFolderDurably(from: string, to: string): Promise<void> {
  for (const entry of await readdir(from, { recursive: true, withFileTypes: true })) {
    await (entry.isDirectory() ? syncFolder : syncFile)(join(entry.parentPath, entry.name));
  }
  await syncFolder(from);
  await rename(from, to);
  await syncFolder(dirname(to));
}
