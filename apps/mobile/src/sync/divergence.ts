import type { Conversation, Message } from '@pgc/shared';
import { replaceEqualDeep } from '@tanstack/react-query';
import { covers, type MessageWindow } from './message-window';

/** The server's version of each message that changed after some stamp, as of `cursor`. */
export interface Changes {
  messages: Message[];
  cursor: number;
}

/** A quote follows its original without taking a stamp, so it is left out. */
function isSame(held: Message, stored: Message): boolean {
  return replaceEqualDeep(held, { ...stored, quote: held.quote }) === held;
}

function agrees(window: MessageWindow, after: number, { messages, cursor }: Changes): boolean {
  const stored = new Map(messages.map((message) => [message.id, message]));
  const heldAreStored = window.messages.every((held) => {
    const version = stored.get(held.id);
    stored.delete(held.id);
    if (held.stamp > cursor) return true;
    if (!version) return held.stamp <= after;
    return version.stamp > Math.max(held.stamp, window.stamp) || isSame(held, version);
  });
  const wasSkipped = ({ seq, stamp }: Message) => stamp <= window.stamp && covers(window, seq);
  return heldAreStored && ![...stored.values()].some(wasSkipped);
}

/**
 * Whether the device holds something that the server has lost. Having got beyond `intactStamp` does
 * not settle it, since a device also follows a restarted server before it learns of the restart.
 */
export async function differsFromServer(
  windows: MessageWindow[],
  { stamp, last_message: last }: Conversation,
  intactStamp: number,
  fetchChanges: (after: number) => Promise<Changes>,
): Promise<boolean> {
  const firstSeqs = windows.flatMap(({ messages, hasNewer }) =>
    hasNewer ? [] : (messages[0]?.seq ?? []),
  );
  if (firstSeqs.length === 0) return false;
  // A server that has a message also has everything before it.
  const after = Math.max(intactStamp, Math.min(...firstSeqs) - 1);
  const changes =
    last?.seq === stamp && stamp === after + 1
      ? { messages: [last], cursor: stamp }
      : await fetchChanges(after);
  return !windows.every((window) => agrees(window, after, changes));
}
