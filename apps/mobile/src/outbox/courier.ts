import { retryDelay } from '../ws/timings';
import type { OutboxContext } from './context';
import { isPending, type OutboxEntry } from './entry';
import { nextSteps, type Step } from './queue';
import { sendStep, withdrawStep } from './send-step';
import type { UploadProgress } from './upload-progress';
import { uploadStep } from './upload-step';

/** Steps with the same slot never overlap, which gives one unacknowledged send a conversation. */
const slotOf = (step: Step) =>
  step.kind === 'upload' ? step.file.id : `${step.kind} ${step.entry.conversation_id}`;

function isStillWanted(step: Step, entries: OutboxEntry[]): boolean {
  const entry = entries.find(({ client_id }) => client_id === step.entry.client_id);
  if (!entry) return false;
  if (step.kind !== 'upload') return step.kind === 'withdraw' || isPending(entry);
  return isPending(entry) && entry.files.some(({ local }) => local.id === step.file.id);
}

function rest(delayMs: number, signal: AbortSignal) {
  return new Promise<void>((resolve) => {
    if (delayMs === 0 || signal.aborted) return resolve();
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/**
 * Works through the Outbox whenever there is a connection. Of a browser's tabs only the one that
 * holds the lock does, and it lets go when idle, so a sleeping tab holds nobody up.
 */
export function startCourier(context: OutboxContext, progress: UploadProgress) {
  const { device, prefix, socket, work, timings } = context;
  const running = new Map<string, { step: Step; controller: AbortController }>();
  let lockRequested = false;
  let releaseLock: (() => void) | undefined;
  let mishaps = 0;
  let stopped = false;

  function perform(step: Step, signal: AbortSignal): Promise<number> {
    if (step.kind === 'upload') return uploadStep(context, step, progress, signal);
    if (step.kind === 'send') return sendStep(context, step.entry, signal);
    return withdrawStep(context, step.entry);
  }

  async function run(step: Step) {
    const controller = new AbortController();
    running.set(slotOf(step), { step, controller });
    try {
      await rest(await perform(step, controller.signal), controller.signal);
      mishaps = 0;
    } catch {
      // The entry is as it was, and every step is safe to repeat.
      await rest(retryDelay(mishaps++, timings), controller.signal);
    }
    running.delete(slotOf(step));
    review();
  }

  async function takeTurn() {
    lockRequested = true;
    await device.tabs.exclusively(`${prefix}courier`, async () => {
      // A tab that was closed may have written more than it announced.
      if (!stopped) await work.readAll().catch(() => undefined);
      await new Promise<void>((resolve) => {
        releaseLock = resolve;
        review();
      });
    });
    lockRequested = false;
    review();
  }

  function review() {
    const { entries } = work.queue.getState();
    // An upload outlives the socket: on a slow link it is the upload that delays the heartbeat.
    for (const { step, controller } of running.values()) {
      if (stopped || !isStillWanted(step, entries)) controller.abort();
    }
    const steps = !stopped && socket.isOnline() ? nextSteps(entries) : [];
    if (!releaseLock) {
      if (steps.length > 0 && !lockRequested) void takeTurn();
      return;
    }
    for (const step of steps) if (!running.has(slotOf(step))) void run(step);
    if (running.size === 0) {
      releaseLock();
      releaseLock = undefined;
    }
  }

  const subscriptions = [work.queue.subscribe(review), socket.state.subscribe(review)];

  return function stop() {
    stopped = true;
    for (const unsubscribe of subscriptions) unsubscribe();
    review();
  };
}
