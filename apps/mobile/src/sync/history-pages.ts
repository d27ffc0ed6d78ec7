import { checksum, type Message } from '@pgc/shared';
import type { Cache } from '../storage/cache';
import type { MessageWindow } from './message-window';

/** A page holds the messages of so many places, so an arrival rewrites little. */
const PLACES_PER_PAGE = 25;

/** What is known of a stored window without reading it. */
export interface PageIndex {
  stamp: number;
  hasOlder: boolean;
  pages: { id: string; checksum: number }[];
}

const checksumOf = (page: Message[]) =>
  checksum(page.map(({ id, stamp, quote }) => `${stamp} ${quote?.excerpt} ${id}`).join());

/** Keeps the end of one conversation in the cache. Its owner saves `index()` in the same batch. */
export function createHistoryPages(cache: Cache, conversationId: string, stored: PageIndex | null) {
  const prefix = `${conversationId}/`;
  let index = stored;
  let saved = new Map<string, { messages: Message[]; checksum: number }>();

  function split(messages: Message[]): Map<string, Message[]> {
    const pages = new Map<string, Message[]>();
    for (const message of messages) {
      const id = prefix + Math.floor(message.seq / PLACES_PER_PAGE);
      if (!pages.get(id)?.push(message)) pages.set(id, [message]);
    }
    return pages;
  }

  function removeUnlisted() {
    for (const id of cache.ids('history')) {
      if (id.startsWith(prefix) && !saved.has(id)) cache.remove('history', id);
    }
  }

  function savePage(id: string, messages: Message[]) {
    const before = saved.get(id);
    const isSame =
      before?.messages.length === messages.length &&
      messages.every((message, at) => message === before.messages[at]);
    if (isSame) return before;
    cache.save('history', id, () => messages);
    return { messages, checksum: checksumOf(messages) };
  }

  /** Another tab may have rewritten a page. Only the newest pages that still fit are taken. */
  async function read(keep: boolean): Promise<MessageWindow | null> {
    const listed = index;
    if (!listed) return null;
    const ids = listed.pages.map(({ id }) => id);
    const found = await cache.read<Message[]>('history', ids);
    const fitting: typeof saved = new Map();
    for (const page of listed.pages) {
      const messages = found.get(page.id) ?? [];
      if (checksumOf(messages) === page.checksum) fitting.set(page.id, { ...page, messages });
      else fitting.clear();
    }
    if (keep && index === listed) saved = fitting;

    const isWhole = fitting.size === ids.length;
    if (!isWhole && fitting.size === 0) return null;
    return {
      messages: [...fitting.values()].flatMap((page) => page.messages),
      stamp: listed.stamp,
      hasOlder: listed.hasOlder || !isWhole,
      hasNewer: false,
    };
  }

  return {
    index: () => index,

    read: () => read(false),
    /** Also remembers the pages, so that `save` writes only those that change. */
    restore: () => read(true),

    save({ messages, stamp, hasOlder }: MessageWindow) {
      const firstBefore = index?.pages[0]?.id;
      saved = new Map([...split(messages)].map(([id, page]) => [id, savePage(id, page)]));
      const pages = [...saved].map(([id, page]) => ({ id, checksum: page.checksum }));
      index = { stamp, hasOlder, pages };
      if (pages[0]?.id !== firstBefore) removeUnlisted();
    },

    clear() {
      index = null;
      saved = new Map();
      removeUnlisted();
    },
  };
}
