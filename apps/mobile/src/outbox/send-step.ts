import { endpoints, retryableSendCodes, type ErrorDetail, type ServerFrame } from '@pgc/shared';
import { serverAnswered } from '../api/request-error';
import { retryDelay } from '../ws/timings';
import type { OutboxContext } from './context';
import {
  afterFailedAttempt,
  failed,
  frameOf,
  isPending,
  isUnsent,
  type OutboxEntry,
} from './entry';

type Answer = Extract<ServerFrame, { client_id: string }> | 'silence' | 'interrupted';

const UNCONFIRMED: ErrorDetail = {
  code: retryableSendCodes.unavailable,
  message: "The server didn't confirm this message",
};

function transmit({ socket, timings }: OutboxContext, entry: OutboxEntry, signal: AbortSignal) {
  return new Promise<Answer>((resolve) => {
    const deadline = setTimeout(() => finish('silence'), timings.answerDeadlineMs);
    const subscriptions = [
      socket.state.subscribe(() => finish('interrupted')),
      socket.onFrame((frame) => {
        if ('client_id' in frame && frame.client_id === entry.client_id) finish(frame);
      }),
    ];
    signal.addEventListener('abort', () => finish('interrupted'));

    function finish(answer: Answer) {
      clearTimeout(deadline);
      for (const unsubscribe of subscriptions) unsubscribe();
      resolve(answer);
    }
    socket.send(frameOf(entry));
  });
}

function afterRejection(entry: OutboxEntry, { code, message }: ErrorDetail): OutboxEntry {
  if (code === retryableSendCodes.unavailable) return afterFailedAttempt(entry, message);
  if (code !== retryableSendCodes.attachmentMissing) return failed(entry, message);
  // The uploader asks what the server holds, so only the files that were swept travel again.
  const files = entry.files.map((file) => ({ ...file, attachment: null }));
  return afterFailedAttempt({ ...entry, files }, message);
}

export function markSent({ work }: OutboxContext, clientId: string, seq: number) {
  return work.update(
    clientId,
    (now) => isUnsent(now) && { ...now, state: 'sent', error: null, seq },
  );
}

/** One try at sending. Returns how long the conversation rests before the next. */
export async function sendStep(context: OutboxContext, entry: OutboxEntry, signal: AbortSignal) {
  const { socket, work, timings } = context;
  const answer = await transmit(context, entry, signal);
  // Silence is the message's failure only if the connection proves to be alive.
  if (answer === 'interrupted' || (answer === 'silence' && !(await socket.answers()))) return 0;

  if (answer !== 'silence' && answer.type === 'message.ack') {
    await markSent(context, entry.client_id, answer.seq);
    return 0;
  }
  const error = answer === 'silence' ? UNCONFIRMED : answer.error;
  if (error.code !== retryableSendCodes.rateLimited) {
    await work.update(entry.client_id, (now) => isPending(now) && afterRejection(now, error));
  }
  return error.retry_after_ms ?? retryDelay(entry.attempts, timings);
}

/** Has the server delete a cancelled message if it was stored, and refuse it if it arrives late. */
export async function withdrawStep({ api, work }: OutboxContext, entry: OutboxEntry) {
  const params = { id: entry.conversation_id, client_id: entry.client_id };
  await api.call(endpoints.cancelSend, { params }).catch((error: unknown) => {
    if (!serverAnswered(error, 404)) throw error;
  });
  await work.commit([entry.client_id], (remove) => ({ remove }));
  return 0;
}
