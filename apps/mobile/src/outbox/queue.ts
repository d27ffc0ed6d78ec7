import { limits } from '@pgc/shared';
import type { LocalFile } from '../attachments/local-file';
import type { MessageWindow } from '../sync/message-window';
import { isPending, isUnsent, isUploaded, type OutboxEntry } from './entry';

/** Enough to fill the uploader's slots from one chat; it rotates them when several chats wait. */
const UPLOADS_PER_CONVERSATION = 3;

export type Step =
  | { kind: 'send' | 'withdraw'; entry: OutboxEntry }
  | { kind: 'upload'; entry: OutboxEntry; file: LocalFile };

function stepsOfConversation(entries: OutboxEntry[]): Step[] {
  const pending = entries.filter(isPending);
  const steps = pending
    .flatMap((entry) =>
      entry.files
        .filter((file) => !file.attachment)
        .map(({ local }): Step => ({ kind: 'upload', entry, file: local })),
    )
    .slice(0, UPLOADS_PER_CONVERSATION);
  const next = pending.find((entry) => entry.skips_queue) ?? pending[0];
  if (next && isUploaded(next)) steps.push({ kind: 'send', entry: next });
  const withdrawn = entries.find((entry) => entry.state === 'cancelled');
  if (withdrawn) steps.push({ kind: 'withdraw', entry: withdrawn });
  return steps;
}

/** What can be done now, given the entries in sending order. */
export function nextSteps(entries: OutboxEntry[]): Step[] {
  const byConversation = new Map<string, OutboxEntry[]>();
  for (const entry of entries) {
    const earlier = byConversation.get(entry.conversation_id);
    if (earlier) earlier.push(entry);
    else byConversation.set(entry.conversation_id, [entry]);
  }
  return [...byConversation.values()].flatMap(stepsOfConversation);
}

/** Whether the entry is text that waits behind an upload. */
export function canSendNow(entries: OutboxEntry[], entry: OutboxEntry): boolean {
  if (!isPending(entry) || entry.skips_queue || entry.files.length > 0) return false;
  return entries.some(
    (other) =>
      other.conversation_id === entry.conversation_id &&
      other.position < entry.position &&
      isPending(other) &&
      !isUploaded(other),
  );
}

/** Counts the files of the first selection under way that became several messages. */
export function overallProgress(entries: OutboxEntry[], conversationId: string) {
  const batch = entries.find(
    (entry) =>
      entry.conversation_id === conversationId &&
      isPending(entry) &&
      entry.batch.file_count > limits.attachmentsPerMessage,
  )?.batch;
  if (!batch) return null;
  const waiting = entries
    .filter((entry) => entry.batch.id === batch.id)
    .flatMap((entry) => entry.files.filter((file) => !file.attachment));
  return { done: batch.file_count - waiting.length, total: batch.file_count };
}

/** One conversation's entries that still need a bubble of their own below `window`. */
export function bubblesBelow(window: MessageWindow | null, entries: OutboxEntry[], userId: string) {
  if (entries.length === 0 || window?.hasNewer) return [];
  const own = window?.messages.filter((message) => message.sender_id === userId);
  const arrived = new Set(own?.map((message) => message.client_id));
  const isAwaited = ({ state, seq }: OutboxEntry) =>
    state === 'sent' && (seq ?? 0) > (window?.stamp ?? 0);
  return entries.filter((one) => (isUnsent(one) || isAwaited(one)) && !arrived.has(one.client_id));
}
