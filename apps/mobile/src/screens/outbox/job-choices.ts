import { confirmThen, toastError, type IconName } from '../../components';
import { toastWithUndo } from '../../components/toast';
import { canSendTheRest, refusedFilesOf } from '../../outbox/job';
import type { Account } from '../../store';
import { discardQuestion, type JobGroup } from './job-wording';

export interface Choice {
  icon: IconName;
  title: string;
  subtitle?: string;
  destructive?: boolean;
  run: () => void;
}

export function cancelSending({ outbox }: Account, jobs: JobGroup) {
  outbox.cancel(...jobs).then((undo) => toastWithUndo('Sending cancelled', undo), toastError);
}

export function askToDiscard({ outbox }: Account, jobs: JobGroup) {
  confirmThen(discardQuestion(jobs), () => outbox.cancel(...jobs));
}

/** What can be done with something that is still in the Outbox. */
export function jobChoices(account: Account, jobs: JobGroup): Choice[] {
  const { outbox, chats } = account;
  const [job] = jobs;
  if (job.state === 'sent') return [];
  const choices: Choice[] = [];
  const offer = (icon: IconName, title: string, work: () => Promise<void>, subtitle?: string) =>
    choices.push({ icon, title, subtitle, run: () => void work().catch(toastError) });

  if (job.state === 'failed') offer('retry', 'Retry', () => outbox.retry(...jobs));
  if (canSendTheRest(job)) {
    const names = refusedFilesOf(job).map(({ local }) => local.name);
    offer('send', 'Send the rest', () => outbox.sendTheRest(job), `Without ${names.join(', ')}`);
  }
  if (job.kind === 'message' && !job.forwarded && chats.list.getState().byId[job.conversation_id]) {
    offer(
      'edit',
      'Edit',
      () => outbox.moveToDraft(job),
      'Its text and files go back to your draft',
    );
  }
  const last: Choice =
    job.state === 'failed'
      ? { icon: 'trash', title: 'Discard', run: () => askToDiscard(account, jobs) }
      : { icon: 'close', title: 'Cancel sending', run: () => cancelSending(account, jobs) };
  return [...choices, { ...last, destructive: true }];
}
