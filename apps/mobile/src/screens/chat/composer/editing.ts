import { toQuote, type Message } from '@pgc/shared';
import { confirmThen } from '../../../components';
import type { DraftChanges, Drafts } from '../../../outbox/drafts';

/** Ends the edit that is open in a chat's composer, if any, asking before it drops typed changes. */
export function leaveEditing(drafts: Drafts, conversationId: string, next: DraftChanges = {}) {
  const { editing } = drafts.get(conversationId);
  const leave = () => drafts.update(conversationId, { editing: null, ...next });
  if (!editing || editing.text === editing.message.body) return void leave();
  confirmThen(
    {
      title: 'Discard your changes?',
      message: 'The message that you were editing stays as it is.',
      action: 'Discard',
      cancel: 'Keep editing',
    },
    leave,
  );
}

export const startEditing = (drafts: Drafts, message: Message) =>
  leaveEditing(drafts, message.conversation_id, { editing: { message, text: message.body } });

export const startReply = (drafts: Drafts, message: Message) =>
  leaveEditing(drafts, message.conversation_id, { reply: toQuote(message) });
