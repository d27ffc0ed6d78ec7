import type { FileCache } from '../attachments/file-cache';
import type { Unsubscribe } from '../native/ports';
import { isWhole } from '../sync/changes';
import type { Chats } from '../sync/chats';
import type { People } from '../sync/people';
import type { Socket } from '../ws/socket';

interface Parts {
  chats: Chats;
  fileCache: FileCache;
  people: People;
  socket: Socket;
}

/** Tells the file cache which messages refer to its files, and when the server is back. */
export const keepFilesInStep = ({
  chats: { events },
  fileCache,
  people,
  socket,
}: Parts): Unsubscribe[] => [
  events.messageChanged.subscribe(async (change) => {
    if (change.deleted) await fileCache.release([change.id]);
    else if (isWhole(change)) {
      const prefetch = !people.me().blocked_user_ids.includes(change.sender_id);
      await fileCache.retainMessage(change, { prefetch });
    }
  }),
  events.conversationReset.subscribe(({ id }) => fileCache.evictAll(id)),
  events.serverRewound.subscribe(() => fileCache.documents.verifyKept()),
  events.conversationLost.subscribe(({ id, group }) =>
    fileCache.release(group ? [id, group.id] : [id]),
  ),
  socket.state.subscribe(({ status }) => status === 'online' && fileCache.retryNow()),
];
