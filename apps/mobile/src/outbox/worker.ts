import { retryDelay } from '../ws/timings';
import type { OutboxContext } from './context';
import { isPending, localFilesOf } from './job';
import { isUnsent, laneOf } from './jobs';
import { nextSteps, type Step } from './queue';
import { createReachability } from './reachability';
import { waitUntil } from './retry-policy';
import { sendStep, withdrawStep } from './send-step';
import type { UnsentWork } from './unsent-work';
import { uploadStep } from './upload-step';

/** Steps with the same slot never overlap, which gives one unacknowledged send a lane. */
const slotOf = (step: Step) =>
  step.kind === 'upload' ? step.file.id : `${step.kind} ${laneOf(step.job)}`;

const subjectOf = (step: Step) => (step.kind === 'upload' ? step.file.id : step.job.client_id);

/** Resolves to whether the step got anywhere. */
function perform(context: OutboxContext, step: Step, signal: AbortSignal): Promise<boolean> {
  if (step.kind === 'upload') return uploadStep(context, step, signal);
  if (step.kind === 'send') return sendStep(context, step.job, signal);
  return withdrawStep(context, step.job);
}

function isStillWanted(step: Step, work: UnsentWork): boolean {
  if (step.kind === 'withdraw') return true;
  if (step.kind !== 'upload') {
    return work.jobs().some((job) => job.client_id === step.job.client_id && isPending(job));
  }
  const isIt = ({ id }: { id: string }) => id === step.file.id;
  const ofFailed = work.jobs().flatMap((job) => (job.state === 'failed' ? localFilesOf(job) : []));
  return work.wantedFiles().some(isIt) && !ofFailed.some(isIt);
}

/**
 * Works through the Outbox whenever the server can be reached. Of a browser's tabs only the one
 * that holds the lock does, and it lets go when idle, so a sleeping tab holds nobody up.
 */
export function startWorker(context: OutboxContext) {
  const { device, prefix, socket, work, uploads, timings } = context;
  const server = createReachability(context, review);
  const running = new Map<string, { step: Step; controller: AbortController }>();
  /** For the steps whose tries no job records: a draft's upload, a withdrawal, a failed write. */
  const backoffs = new Map<string, { failures: number; until: number }>();
  const awaitingIdle: (() => void)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lockRequested = false;
  let releaseLock: (() => void) | undefined;
  let stopped = false;

  const waitOf = (step: Step) =>
    Math.max(
      waitUntil(step.job?.not_before ?? 0, timings),
      waitUntil(backoffs.get(subjectOf(step))?.until ?? 0, timings),
    );

  async function run(step: Step) {
    const controller = new AbortController();
    running.set(slotOf(step), { step, controller });
    // After an error the job is as it was, and every step is safe to repeat.
    const advanced = await perform(context, step, controller.signal).catch(() => null);
    if (!advanced) server.reset();
    if (advanced === null || (!advanced && !step.job)) {
      const failures = backoffs.get(subjectOf(step))?.failures ?? 0;
      const until = Date.now() + retryDelay(failures, timings);
      backoffs.set(subjectOf(step), { failures: failures + 1, until });
    } else {
      backoffs.delete(subjectOf(step));
    }
    running.delete(slotOf(step));
    review();
  }

  async function takeTurn() {
    lockRequested = true;
    await device.tabs.exclusively(`${prefix}worker`, async () => {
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

  /** Also arranges to look again when the others fall due, or the server might answer. */
  function dueSteps(): Step[] {
    clearTimeout(timer);
    if (stopped) return [];
    const steps = nextSteps(work.jobs(), work.drafts.getState(), uploads.state.getState());
    if (!server.isReachable()) {
      if (steps.length > 0) server.probeSoon();
      return [];
    }
    const waits = steps.map(waitOf);
    const soonest = Math.min(...waits.filter((ms) => ms > 0));
    if (soonest < Infinity) timer = setTimeout(review, soonest);
    return steps.filter((_, index) => waits[index] === 0);
  }

  function review() {
    // An upload outlives the socket: on a slow link it is the upload that delays the heartbeat.
    for (const { step, controller } of running.values()) {
      if (stopped || !isStillWanted(step, work)) controller.abort();
    }
    const steps = dueSteps();
    // Taking the turn while a new job is being stored lets it go out as soon as it is.
    const awaitsJob = !stopped && work.queue.getState().staged.length > 0;
    if (releaseLock) {
      for (const step of steps) if (!running.has(slotOf(step))) void run(step);
    } else if ((steps.length > 0 || awaitsJob) && !lockRequested) {
      void takeTurn();
    }
    if (running.size === 0 && !awaitsJob) {
      releaseLock?.();
      releaseLock = undefined;
    }
    if (stopped || !hasWork() || (running.size === 0 && !server.isReachable())) {
      for (const resolve of awaitingIdle.splice(0)) resolve();
    }
  }

  const hasWork = () =>
    work.jobs().some((job) => job.state === 'cancelled' || (isUnsent(job) && isPending(job)));

  // Send changes a draft and then the queue. In between, its files would seem to be unwanted.
  const reviewSoon = () => void Promise.resolve().then(review);

  const subscriptions = [
    work.queue.subscribe(review),
    work.drafts.subscribe(reviewSoon),
    device.online.subscribe(() => {
      server.reset();
      reviewSoon();
    }),
    socket.state.subscribe(() => {
      if (socket.isOnline()) server.reset();
      review();
    }),
  ];
  reviewSoon();

  return {
    /** Sends what waits, with or without a socket. Resolves to whether nothing is left waiting. */
    async drain(): Promise<boolean> {
      while (!stopped && hasWork()) {
        if (!server.isReachable()) await server.probe();
        if (!server.isReachable()) break;
        await new Promise<void>((resolve) => {
          awaitingIdle.push(resolve);
          review();
        });
      }
      return !hasWork();
    },
    stop() {
      stopped = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      server.reset();
      review();
    },
  };
}
