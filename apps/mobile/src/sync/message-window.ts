import { limits, type EndpointResponse, type endpoints, type Message } from '@pgc/shared';
import { changed, isWhole, type Change } from './changes';

/** An unbroken run of a conversation's messages, oldest first. */
export interface MessageWindow {
  messages: Message[];
  /** The cursor: every change up to this stamp is reflected. */
  stamp: number;
  hasOlder: boolean;
  hasNewer: boolean;
}

type MessagePage = EndpointResponse<typeof endpoints.listMessages>;

const CACHED_MESSAGES = 2 * limits.pageSize;
const MESSAGES_ABOVE_MARKER = 20;
const PAGED_MESSAGES = 12 * limits.pageSize;
/** Above the paging bound, so that an arrival does not trim away what someone is reading. */
const OPEN_MESSAGES = 20 * limits.pageSize;

export function windowOf(page: MessagePage): MessageWindow {
  return { messages: page.messages, stamp: page.stamp, hasOlder: page.has_more, hasNewer: false };
}

export function covers(
  { messages, hasOlder, hasNewer }: Omit<MessageWindow, 'stamp'>,
  seq: number,
): boolean {
  const aboveStart = !hasOlder || seq >= (messages[0]?.seq ?? Infinity);
  return aboveStart && (!hasNewer || seq <= (messages.at(-1)?.seq ?? 0));
}

export function withChange(window: MessageWindow, change: Change): MessageWindow {
  const messages = window.messages.map((message) => changed(message, change));
  if (isWhole(change) && covers(window, change.seq)) {
    let place = messages.length;
    while ((messages[place - 1]?.seq ?? 0) > change.seq) place--;
    if (messages[place - 1]?.id !== change.id) messages.splice(place, 0, change);
  }
  return { ...window, messages };
}

function keepNewest(window: MessageWindow, count: number): MessageWindow {
  if (window.messages.length <= count) return window;
  return { ...window, messages: window.messages.slice(-count), hasOlder: true };
}

const countAbove = ({ messages }: MessageWindow, seq: number) =>
  messages.filter((message) => message.seq > seq).length;

/** What the device keeps of a chat: its end, reaching back to where the reader left off. */
export function trimForCache(window: MessageWindow, readSeq: number): MessageWindow {
  const fromMarker = countAbove(window, readSeq) + MESSAGES_ABOVE_MARKER;
  const reachesMarker = fromMarker <= PAGED_MESSAGES && continuesFrom(window, readSeq);
  return keepNewest(window, Math.max(reachesMarker ? fromMarker : 0, CACHED_MESSAGES));
}

export const trimWhileOpen = (window: MessageWindow) => keepNewest(window, OPEN_MESSAGES);

/** A full window stops growing when its reader is far from its end. Otherwise this gives null. */
export function detachedIfFull(window: MessageWindow, readSeq: number): MessageWindow | null {
  if (window.messages.length <= OPEN_MESSAGES) return null;
  if (countAbove(window, readSeq) < limits.pageSize) return null;
  return { ...window, messages: window.messages.slice(0, OPEN_MESSAGES), hasNewer: true };
}

/** Whether the window holds whatever directly follows `seq`. */
export function continuesFrom(window: Omit<MessageWindow, 'stamp'>, seq: number): boolean {
  return covers(window, seq + 1);
}

// A joined window is only as current as its older part, hence the lower stamp in both.

export function withOlderPage(window: MessageWindow, page: MessagePage): MessageWindow {
  const messages = [...page.messages, ...window.messages];
  return {
    messages: messages.slice(0, PAGED_MESSAGES),
    stamp: Math.min(window.stamp, page.stamp),
    hasOlder: page.has_more,
    hasNewer: window.hasNewer || messages.length > PAGED_MESSAGES,
  };
}

export function withNewerPage(window: MessageWindow, page: MessagePage): MessageWindow {
  const messages = [...window.messages, ...page.messages];
  const stamp = Math.min(window.stamp, page.stamp);
  return keepNewest({ ...window, messages, stamp, hasNewer: page.has_more }, PAGED_MESSAGES);
}
