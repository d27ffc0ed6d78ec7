import {
  matchTerms,
  termsOf,
  type Attachment,
  type Message,
  type Searchable,
  type Snippet,
} from '@pgc/shared';
import type { FileCache, HeldFile } from '../attachments/file-cache';
import type { Chats } from '../sync/chats';

export interface Hit extends Pick<
  Message,
  'id' | 'conversation_id' | 'seq' | 'sender_id' | 'created_at'
> {
  snippets: Snippet[];
}

/** Of the text inside a document, the device knows the first lines at most. */
export const searchableFile = ({ name, excerpt }: Attachment) => ({
  name,
  passages: excerpt ? [excerpt] : [],
});

/** Searches the cached messages, and the held files of those that are no longer cached. */
export async function searchDevice(
  { chats, fileCache }: { chats: Chats; fileCache: FileCache },
  { q, conversationId, signal }: { q: string; conversationId?: string; signal: AbortSignal },
): Promise<Hit[]> {
  const terms = termsOf(q);
  const hits: Hit[] = [];
  const searchedIds = new Set<string>();

  function search(message: Omit<Hit, 'snippets'>, content: Searchable) {
    const isElsewhere = conversationId && message.conversation_id !== conversationId;
    if (signal.aborted || isElsewhere || searchedIds.has(message.id)) return;
    searchedIds.add(message.id);
    const snippets = matchTerms(terms, content);
    if (snippets) hits.push({ ...message, snippets });
  }

  await chats.walkMessages((messages) => {
    for (const message of messages) {
      const { body, attachments, link_preview: link } = message;
      search(message, { body, files: attachments.map(searchableFile), links: link ? [link] : [] });
    }
  });

  const heldByMessage = new Map<string, [HeldFile, ...HeldFile[]]>();
  for (const held of await fileCache.held())
    heldByMessage.set(held.message_id, [held, ...(heldByMessage.get(held.message_id) ?? [])]);
  for (const [id, held] of heldByMessage)
    search({ ...held[0], id }, { files: held.map(({ attachment }) => searchableFile(attachment)) });

  return hits.sort((a, b) => Date.parse(b.created_at) - Date.parse(a.created_at) || b.seq - a.seq);
}
