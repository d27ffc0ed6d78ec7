import { toQuote, type Message, type Quote, type ServerFrame } from '@pgc/shared';
import { replaceEqualDeep } from '@tanstack/react-query';

/** A whole message, or the fields of one that an event changed. */
export type Change = Pick<Message, 'id' | 'conversation_id' | 'stamp'> & Partial<Message>;

export const isWhole = (change: Change): change is Message => change.sender_id !== undefined;

export function changeOf(frame: Extract<ServerFrame, { stamp: number }>): Change {
  if ('message' in frame) return frame.message;
  const { message_id: id, conversation_id, stamp } = frame;
  if (frame.type === 'reaction.changed') {
    return { id, conversation_id, stamp, reactions: frame.reactions };
  }
  return {
    id,
    conversation_id,
    stamp,
    seq: frame.seq,
    deleted: true,
    body: '',
    forwarded: false,
    edited_at: null,
    mention_ids: [],
    reply_to: null,
    quote: null,
    attachments: [],
    link_preview: null,
    reactions: [],
  };
}

export function erasedQuote(quote: Quote): Quote {
  return { ...quote, excerpt: '', attachment_kind: null, photo: null, deleted: true };
}

/** Follows an edit or a deletion of the quoted message. Otherwise returns the same object. */
export function changedQuote(quote: Quote, change: Change): Quote {
  if (quote.id !== change.id || quote.deleted) return quote;
  if (change.deleted) return erasedQuote(quote);
  return isWhole(change) ? replaceEqualDeep(quote, toQuote(change)) : quote;
}

/** Returns the same object when the change leaves the message as it is. */
export function changed(message: Message, change: Change): Message {
  if (message.id === change.id) {
    return change.stamp > message.stamp ? { ...message, ...change } : message;
  }
  const quote = message.quote && changedQuote(message.quote, change);
  return quote === message.quote ? message : { ...message, quote };
}

const REMEMBERED_CHANGES = 200;

export type ChangeLog = ReturnType<typeof createChangeLog>;

/**
 * A conversation's latest events, by stamp. Replaying them brings an HTTP answer up to date with
 * whatever overtook it on the socket, and puts early, late and repeated events in their place.
 */
export function createChangeLog() {
  const changes = new Map<number, Change>();
  let newestStamp = 0;

  return {
    /** The highest stamp known to exist, whether or not its event arrived. */
    newestStamp: () => newestStamp,
    note(stamp: number, change?: Change) {
      newestStamp = Math.max(newestStamp, stamp);
      if (change) changes.set(stamp, change);
      for (const oldest of changes.keys()) {
        if (changes.size <= REMEMBERED_CHANGES) break;
        changes.delete(oldest);
      }
    },
    /** Moves forward only by the very next stamp, and so stops at a gap. */
    replay<State extends { stamp: number }>(
      from: State,
      apply: (state: State, change: Change) => State,
    ): State {
      let state = from;
      for (let next; (next = changes.get(state.stamp + 1));) {
        state = apply({ ...state, stamp: state.stamp + 1 }, next);
      }
      return state;
    },
    clear() {
      changes.clear();
      newestStamp = 0;
    },
  };
}
