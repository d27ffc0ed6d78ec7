import { fileTypes, MB, SECOND, type Attachment, type Message, type SharedFile } from '@pgc/shared';
import { defaultTimings } from '../ws/timings';
import { createCacheIndex } from './cache-index';
import { createRetention } from './cache-retention';
import type { FileContext } from './file-context';
import { createFileLoader } from './file-loader';
import { createFileSaver } from './file-saver';
import type { LocalFile } from './local-file';
import { createOfflineDocuments } from './offline-documents';
import { referrerOf, urlsOf } from './referrers';

const CACHE_BYTES = 500 * MB;
const STALL_MS = 15 * SECOND;

export type HeldFile = Omit<SharedFile, 'caption'> & { conversation_id: string };

export type FileCache = ReturnType<typeof createFileCache>;

/** The server's files on this device. */
export function createFileCache(
  context: FileContext,
  { maxBytes = CACHE_BYTES, stallMs = STALL_MS, timings = defaultTimings } = {},
) {
  const { files } = context.device;
  const index = createCacheIndex(context);
  const loader = createFileLoader(context, index, {
    timings,
    stallMs,
    onStored: () => void evict(),
  });
  const documents = createOfflineDocuments(context, index, loader);
  const saver = createFileSaver(index, loader);
  const { evict, ...retention } = createRetention(index, maxBytes, loader.isBusy);
  void evict();

  return {
    ...retention,
    documents,
    saver,
    load: loader.load,
    has: index.has,
    entry: index.get,
    subscribe: index.subscribe,

    /** The address of a file that can be shown without waiting. */
    peek: (url: string) => (index.has(url) ? files.readyUriOf(index.keyOf(url)) : null),

    /** Spares the sender a download of what they have just sent. */
    async adopt(file: LocalFile, attachment: Attachment, holderId: string): Promise<void> {
      const referrer = referrerOf.draft(holderId);
      const { url, thumbnail_url: thumbnailUrl } = attachment;
      if (file.kind === 'document') {
        await loader.copy(file.key, { url, attachment, referrer });
      } else if (thumbnailUrl && file.thumbnailKey && file.mime === fileTypes.jpeg.mime) {
        // The server may redraw a transparent picture, so only a JPEG is sure to look the same.
        await loader.copy(file.thumbnailKey, { url: thumbnailUrl, attachment, referrer });
      }
    },

    /** Follows a message that arrived or changed, and fetches its small documents ahead. */
    async retainMessage(message: Message, { prefetch = true } = {}): Promise<void> {
      const { attachments, link_preview: link } = message;
      const referrer = referrerOf.message(message);
      await Promise.all([
        ...(prefetch ? attachments.map((file) => documents.prefetch(file, referrer)) : []),
        retention.retain(referrer, [...urlsOf(attachments), link?.image_url]),
      ]);
    },

    /** The documents of messages that are here whole, and their photos in any size; newest first. */
    async held(): Promise<HeldFile[]> {
      await index.settled();
      const found = new Map<string, HeldFile>();
      for (const { url, attachment, referrers } of index.all()) {
        if (!attachment || !index.has(url)) continue;
        if (attachment.kind === 'document' && attachment.url !== url) continue;
        for (const {
          id,
          holders: [conversationId],
          origin,
        } of referrers) {
          if (!origin || !conversationId) continue;
          found.set(id + attachment.id, {
            ...origin,
            message_id: id,
            conversation_id: conversationId,
            attachment,
          });
        }
      }
      return [...found.values()].sort(
        (a, b) => Date.parse(b.created_at) - Date.parse(a.created_at) || b.seq - a.seq,
      );
    },

    /** Ends the wait of everything that failed, since the server is back. */
    retryNow() {
      loader.retryNow();
      documents.retryNow();
    },

    size: (): Promise<number> => evict().then(index.bytesOnDisk),

    stop() {
      saver.stop();
      index.close();
      documents.stop();
      void loader.stop();
    },

    /** Stops, and erases everything, kept files too. */
    async clear(): Promise<void> {
      saver.stop();
      await loader.stop();
      await evict();
      await index.clear();
    },
  };
}
