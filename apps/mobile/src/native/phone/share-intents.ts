import * as fs from '@dr.pogodin/react-native-fs';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type ResolvedSharePayload,
  type SharePayload,
} from 'expo-sharing';
import { newId } from '../new-id';
import type { IncomingShare } from '../shared-content';
import { storage } from '../storage';
import { makeRoomFor, pathOfKey, removePath, uriOfPath } from './paths';

/** Starts both the key of a share's record and the folder of its files. */
const PREFIX = 'shares-v1/';

interface StoredShare {
  text: string;
  files: { key: string; name: string | null; size: number | null }[];
}

/** Never a `file:` address, by which another app could name one of our own private files. */
const isFile = ({ value }: SharePayload) => value.startsWith('content://');

async function keepFile(
  { contentUri, originalName, contentSize }: ResolvedSharePayload,
  key: string,
) {
  // The library's copy is in the cache, under an address with a single slash.
  const copy = decodeURIComponent(contentUri?.replace(/^file:/, '') ?? '');
  // If the library could not read the file, the draft will say so by name.
  await fs.moveFile(copy, await makeRoomFor(key)).catch(console.warn);
  return { key, name: originalName, size: contentSize };
}

/** An intent, and the right to read its files, end with the process. */
async function storeIntent() {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return;
  const key = `${PREFIX}${Date.now()}-${newId()}`;
  try {
    // Resolving a link would contact its site.
    const resolved = payloads.some(isFile) ? await getResolvedSharedPayloadsAsync() : [];
    const share: StoredShare = {
      text: payloads.flatMap((payload) => (isFile(payload) ? [] : payload.value)).join('\n'),
      files: await Promise.all(
        resolved.filter(isFile).map((file, index) => keepFile(file, `${key}/${index}`)),
      ),
    };
    await storage.setMany({ [key]: JSON.stringify(share) });
  } catch (cause) {
    throw new Error("What you shared couldn't be read. Share it again.", { cause });
  } finally {
    // The library holds only the latest intent, which may be another by now.
    if (getSharedPayloads()[0]?.value === payloads[0]?.value) clearSharedPayloads();
  }
}

export async function readShareIntents(): Promise<IncomingShare[]> {
  await storeIntent();
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX)).sort();
  const records = await storage.getMany(keys);
  return keys.map((key) => {
    const { text, files } = JSON.parse(records[key] ?? '') as StoredShare;
    return {
      text,
      files: files.map(({ key, ...facts }) => ({ ...facts, uri: uriOfPath(pathOfKey(key)) })),
      async remove() {
        await storage.removeMany([key]);
        await removePath(pathOfKey(key));
      },
    };
  });
}
