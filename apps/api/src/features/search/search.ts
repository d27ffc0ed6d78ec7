import {
  limits,
  matchTerms,
  termsOf,
  toCursor,
  type AttachmentKind,
  type Message,
  type Page,
  type SharedFile,
  type SharedLink,
  type Term,
} from '@pgc/shared';
import { searchableChatIds } from '../../access/search';
import type { Context } from '../../context';
import { findCandidates, sortKeyOf } from './candidates';
import { catchUpIndex } from './index-messages';
import { wantedKeys, type Holding } from './keys';
import { loadCandidates, type Loaded } from './load-candidates';

/** After so many pages of candidates, a page is answered short, with its cursor. */
const MOST_ROUNDS = 10;

interface Search {
  q: string;
  conversation_id?: string;
  cursor?: string;
  holding?: Holding;
}

/**
 * The index only proposes messages. `itemsOf` judges each as it is now, so what was deleted or
 * edited away never matches, however far behind the index is.
 */
async function find<Item>(
  ctx: Context,
  userId: string,
  { q, conversation_id: conversationId, cursor, holding }: Search,
  itemsOf: (loaded: Loaded, terms: Term[]) => Item[],
): Promise<Page<Item> & { indexing: boolean }> {
  const chatIds = await searchableChatIds(ctx.db, userId, conversationId);
  const terms = termsOf(q);
  if (terms.length === 0) return { items: [], next_cursor: null, indexing: false };
  const indexing = await catchUpIndex(ctx, chatIds);
  const wanted = wantedKeys(terms, holding);

  const items: Item[] = [];
  for (let round = 0; round < MOST_ROUNDS && items.length < limits.pageSize; round++) {
    const candidates = await findCandidates(ctx.db, { userId, chatIds, wanted, cursor });
    for (const loaded of await loadCandidates(ctx.db, userId, candidates.items)) {
      const more = itemsOf(loaded, terms);
      if (cursor && items.length > 0 && items.length + more.length > limits.pageSize)
        return { items, next_cursor: cursor, indexing };
      items.push(...more);
      cursor = toCursor(sortKeyOf(loaded.candidate));
    }
    cursor = candidates.next_cursor ?? undefined;
    if (!cursor) break;
  }
  return { items, next_cursor: cursor ?? null, indexing };
}

export const searchMessages = (ctx: Context, userId: string, search: Search) =>
  find(ctx, userId, search, ({ message, files, links }, terms) => {
    const snippets = matchTerms(terms, { body: message.body, files, links });
    return snippets ? [{ message, snippets }] : [];
  });

interface SharedSearch extends Pick<Search, 'q' | 'cursor'> {
  id: string;
}

const originOf = ({ id, seq, sender_id, created_at }: Message) => ({
  message_id: id,
  seq,
  sender_id,
  created_at,
});

/** A file is found by its name, its text and its message's caption. */
export const searchSharedFiles = (
  ctx: Context,
  userId: string,
  { id, kind, ...search }: SharedSearch & { kind: AttachmentKind },
): Promise<Page<SharedFile>> =>
  find(
    ctx,
    userId,
    { ...search, conversation_id: id, holding: kind },
    ({ message, files }, terms) =>
      files
        .filter(({ attachment }) => attachment.kind === kind)
        .filter((file) => matchTerms(terms, { body: message.body, files: [file] }))
        .map(({ attachment }) => ({ ...originOf(message), attachment, caption: message.body }))
        .reverse(),
  );

/** A link is found by its title and its address. */
export const searchSharedLinks = (
  ctx: Context,
  userId: string,
  { id, ...search }: SharedSearch,
): Promise<Page<SharedLink>> =>
  find(
    ctx,
    userId,
    { ...search, conversation_id: id, holding: 'link' },
    ({ message, links }, terms) =>
      links
        .filter((link) => matchTerms(terms, { body: link.url, links: [link] }))
        .map((link) => ({ ...originOf(message), link }))
        .reverse(),
  );
