import { confirmThen, toastError, type IconName } from '../../../components';
import { culpritOf } from '../../../outbox/entry';
import type { Account, OutboxEntry } from '../../../store';

export interface MessageChoice {
  icon: IconName;
  title: string;
  subtitle?: string;
  destructive?: boolean;
  run: () => void;
}

export function askToDiscard({ outbox }: Account, { client_id: id }: OutboxEntry) {
  const message = "It hasn't been sent, and this is its only copy here.";
  confirmThen({ title: 'Discard this message?', message, action: 'Discard' }, () =>
    outbox.discard(id),
  );
}

/** What can be done with a message that is still in the Outbox. */
export function unsentChoices(account: Account, entry: OutboxEntry): MessageChoice[] {
  const { outbox, chats } = account;
  const { client_id: id, state } = entry;
  if (state === 'sent') return [];
  const choices: MessageChoice[] = [];
  const offer = (icon: IconName, title: string, work: () => Promise<void>, subtitle?: string) =>
    choices.push({ icon, title, subtitle, run: () => void work().catch(toastError) });

  const culprit = culpritOf(entry);
  if (state === 'failed') offer('retry', 'Retry', () => outbox.retry(id));
  if (chats.list.getState().byId[entry.conversation_id]) {
    if (culprit) {
      offer(
        'send',
        'Send the rest',
        () => outbox.cancelFile(id, culprit.id),
        `Without ${culprit.name}`,
      );
    }
    const title = state === 'failed' ? 'Edit' : 'Cancel sending';
    offer('edit', title, () => outbox.cancel(id), 'Its text and files go back to your draft');
  }
  const discard = () => askToDiscard(account, entry);
  return [...choices, { icon: 'trash', title: 'Discard', destructive: true, run: discard }];
}
