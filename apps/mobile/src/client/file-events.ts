import type { FileCache } from '../attachments/file-cache';
import type { Unsubscribe } from '../native/ports';
import { isWhole } from '../sync/changes';
import type { Chats } from '../sync/chats';

/** Tells the file cache which messages refer to its files, and which no longer do. */
export const keepFilesInStep = ({ events }: Chats, fileCache: FileCache): Unsubscribe[] => [
  events.messageChanged.subscribe(async (change) => {
    if (change.deleted) await fileCache.release([change.id]);
    else if (isWhole(change)) await fileCache.retainMessage(change);
  }),
  events.conversationReset.subscribe(({ id }) => fileCache.release([id])),
  events.conversationLost.subscribe(({ id, group }) =>
    fileCache.release(group ? [id, group.id] : [id]),
  ),
];
