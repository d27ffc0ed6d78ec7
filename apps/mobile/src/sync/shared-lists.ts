import { endpoints, type Activity, type Message, type SharedFile } from '@pgc/shared';
import type { Query } from '@tanstack/react-query';
import { isWhole, type Change } from './changes';
import { asList, itemsOf, withoutItems, type Pages } from './pages';
import type { QueryCache } from './query-cache';
import { identityOf, isFor, subjectOf } from './query-options';

const { listActivity, listSharedFiles, listSharedLinks } = endpoints;

function withFilesOf(message: Message, list: Pages<SharedFile>, query: Query): Pages<SharedFile> {
  const { id, seq, sender_id, created_at, attachments, body: caption } = message;
  const { kind, q: search } = identityOf(query).query ?? {};
  const [first, ...rest] = list.pages;
  const isOnFirstPage = !first?.next_cursor || seq > (first.items.at(-1)?.seq ?? Infinity);
  if (!first || search || !isOnFirstPage || itemsOf(list).some((one) => one.message_id === id)) {
    const isAttached = (one: SharedFile) =>
      attachments.some((file) => file.id === one.attachment.id);
    const { pages } = withoutItems(list, (one) => one.message_id === id && !isAttached(one));
    const edited = (one: SharedFile) => (one.message_id === id ? { ...one, caption } : one);
    return asList(pages.map((page) => ({ ...page, items: page.items.map(edited) })));
  }
  const added = attachments
    .filter((attachment) => attachment.kind === kind)
    .map((attachment) => ({ message_id: id, seq, sender_id, created_at, attachment, caption }));
  const items = [...added.reverse(), ...first.items].sort((a, b) => b.seq - a.seq);
  return asList([{ ...first, items }, ...rest]);
}

/** Carries a change to a message into the lists that are drawn from messages. */
export async function followMessage(queries: QueryCache, change: Change): Promise<void> {
  const { id, conversation_id: chatId, seq } = change;
  const ofChat =
    (...lists: Parameters<typeof isFor>[1][]) =>
    (query: Query) =>
      subjectOf(query) === chatId && isFor(query, ...lists);

  if (change.deleted) {
    await queries.edit(ofChat(listSharedFiles, listSharedLinks), (list: Pages<SharedFile>) =>
      withoutItems(list, (one) => one.message_id === id),
    );
    // Nothing refetches a list that is not on screen, so it would keep the deleted text.
    const mayQuote = ({ target }: Activity) =>
      target.kind === 'message' &&
      target.conversation_id === chatId &&
      target.seq === (seq ?? target.seq);
    await queries.edit(
      (query) => isFor(query, listActivity) && !query.isActive(),
      (list: Pages<Activity>) => withoutItems(list, mayQuote),
    );
  } else if (isWhole(change)) {
    if (change.link_preview) queries.invalidate(ofChat(listSharedLinks));
    if (change.attachments.length > 0 || change.stamp > change.seq) {
      await queries.edit(ofChat(listSharedFiles), (list: Pages<SharedFile>, query) =>
        withFilesOf(change, list, query),
      );
    }
  }
}
