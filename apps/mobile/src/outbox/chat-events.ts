import type { Quote } from '@pgc/shared';
import { changedQuote, erasedQuote, isWhole, type Change } from '../sync/changes';
import type { OutboxContext } from './context';
import type { Drafts } from './drafts';
import { isUnsent, type Job } from './jobs';
import type { MessageJob } from './jobs/message';
import { UNTRIED } from './retry-policy';
import { markSent, removeJobs } from './send-step';

const messagesIn = (jobs: Job[]) => jobs.filter((job) => job.kind === 'message');
const isSent = ({ state }: Job) => state === 'sent';

/** A restored server may have lost what it acknowledged. If it has not, it only repeats the ack. */
const toResend = (job: MessageJob) => isSent(job) && { ...job, ...UNTRIED, seq: null };

/** Removes each sent message, and its files, once the stored cache can show it instead. */
function removeSentOnceCached(context: OutboxContext) {
  const { work, chats, cache, timings } = context;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function removeCached() {
    const cached: Job[] = [];
    for (const job of messagesIn(work.jobs()).filter(isSent)) {
      const outcome = await chats.ensureCached(job.conversation_id, job.seq ?? 0, job.client_id);
      if (outcome === 'done') cached.push(job);
      if (outcome === 'lost')
        await work.update(job, (now) => now.kind === 'message' && toResend(now));
    }
    if (cached.length > 0 && (await cache.flush())) await removeJobs(context, cached, isSent);
  }

  function schedule() {
    if (stopped || timer !== undefined || !work.jobs().some(isSent)) return;
    const again = () => {
      timer = undefined;
      schedule();
    };
    timer = setTimeout(() => void removeCached().then(again, again), timings.cacheSaveMs);
  }

  const unsubscribe = work.queue.subscribe(schedule);
  schedule();

  return function stop() {
    stopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Keeps the queued messages and the drafts in step with their chats. */
export function followChats(context: OutboxContext, drafts: Drafts) {
  const { work, chats, userId } = context;

  async function updateMessages(change: (job: MessageJob) => MessageJob | false) {
    const changesTo = (jobs: Job[]) => messagesIn(jobs).flatMap((job) => change(job) || []);
    const changed = changesTo(work.jobs());
    if (changed.length > 0) await work.commit(changed, (stored) => ({ save: changesTo(stored) }));
  }

  async function updateQuotes(chatId: string, change: (quote: Quote) => Quote) {
    const { reply } = work.draftOf(chatId);
    if (reply && change(reply) !== reply) await drafts.update(chatId, { reply: change(reply) });
    await updateMessages((job) => {
      const quote = job.conversation_id === chatId && job.quote && change(job.quote);
      return quote && quote !== job.quote ? { ...job, quote } : false;
    });
  }

  async function messageChanged(change: Change) {
    // Seeing one's own message is as good as its ack, which may have been lost.
    if (isWhole(change) && change.sender_id === userId) {
      const job = work.jobs().find(({ client_id }) => client_id === change.client_id);
      if (job && isUnsent(job)) await markSent(context, job, change.seq);
    }
    if (change.deleted && work.draftOf(change.conversation_id).editing?.message.id === change.id) {
      await drafts.update(change.conversation_id, { editing: null });
    }
    await updateQuotes(change.conversation_id, (quote) => changedQuote(quote, change));
  }

  const stops = [
    removeSentOnceCached(context),
    chats.events.messageChanged.subscribe(messageChanged),
    chats.events.conversationLost.subscribe(async ({ id, group }) => {
      await drafts.discard(group ? [id, group.id] : [id]);
      await updateQuotes(id, erasedQuote);
    }),
    chats.events.conversationReset.subscribe(({ id }) =>
      updateMessages((job) => job.conversation_id === id && toResend(job)),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
