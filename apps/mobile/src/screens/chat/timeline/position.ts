import type { Message } from '@pgc/shared';

/** Where the reader of a chat is. */
export interface Position {
  /** Where the list last opened. Null while the message that it must open at is being fetched. */
  at: 'unread' | 'end' | number | null;
  /** Rises with each move, which draws the list afresh. */
  turn: number;
  /** "New messages" stands above the first unread after this place, and stays while they are read. */
  unreadAfter: number | null;
  /** The reader is somewhere above the newest message. */
  isAway: boolean;
  /** The newest message that has been taken into account. Null until the chat has loaded. */
  newestSeq: number | null;
  /** The list opens at the first unread as soon as the reader looks. */
  awaitsReader: boolean;
}

export interface ChatFacts {
  looking: boolean;
  /** The end of the conversation, once it is known. */
  latest: Pick<Message, 'seq'>[] | undefined;
  missedSeq: number;
  unreadAfter: () => number | null;
}

export const openingPosition = (opensAtMessage: boolean): Position => ({
  at: opensAtMessage ? null : 'end',
  turn: 0,
  unreadAfter: null,
  isAway: opensAtMessage,
  newestSeq: null,
  awaitsReader: false,
});

export const movedTo = (from: Position, at: NonNullable<Position['at']>): Position => ({
  ...from,
  at,
  turn: from.turn + 1,
  isAway: typeof at === 'number',
  awaitsReader: false,
});

function withArrivals(from: Position, facts: ChatFacts): Position {
  const newestSeq = facts.latest ? (facts.latest.at(-1)?.seq ?? 0) : null;
  if (newestSeq === from.newestSeq) return from;
  const before = from.newestSeq ?? 0;
  const firstSeq = facts.latest?.find(({ seq }) => seq > before)?.seq ?? 0;
  const cameLive = from.newestSeq !== null && firstSeq > facts.missedSeq;
  const unreadAfter = cameLive && facts.looking && !from.isAway ? null : facts.unreadAfter();
  if (unreadAfter === null) return { ...from, newestSeq };
  if (!from.isAway) return { ...from, newestSeq, awaitsReader: true };

  const isAmongUnread = from.unreadAfter !== null && unreadAfter < before;
  return { ...from, newestSeq, unreadAfter: isAmongUnread ? from.unreadAfter : unreadAfter };
}

/**
 * Only a reader who watches messages arrive is carried along by them. One who was at the end and
 * missed them lands on the first, and one who had scrolled back stays. Returns `from` if it holds.
 */
export function nextPosition(from: Position, facts: ChatFacts): Position {
  const position = withArrivals(from, facts);
  if (!position.awaitsReader || !facts.looking) return position;
  const unreadAfter = facts.unreadAfter();
  if (unreadAfter === null) return { ...position, awaitsReader: false };
  return { ...movedTo(position, 'unread'), unreadAfter };
}
