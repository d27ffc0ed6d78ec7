import type { OutboxContext } from './context';
import type { Draft } from './draft';
import { erasureOf } from './enqueue';
import { toJobFile, type JobFile } from './job';
import { withoutText, type Job } from './jobs';
import { withTextOf, type MessageJob } from './jobs/message';
import { UNTRIED } from './retry-policy';
import type { JobRef } from './unsent-work';

const TOO_LATE = 'It has been sent already';

const isLive = (job: Job) => job.state !== 'cancelled';

const cancelled = (job: Job): Job => ({
  ...withoutText(job),
  ...UNTRIED,
  state: 'cancelled',
  files: [],
});

/** Withdrawing a job that the server stored erases its files, so those need new upload ids. */
function reusableFilesOf({ device }: OutboxContext, job: Job): JobFile[] {
  if (!job.transmitted) return job.files;
  return job.files.map(({ local }) => toJobFile({ ...local, id: device.newId() }));
}

/** A cancelled `client_id` is spent, so the job comes back under a new one. */
function restored(context: OutboxContext, job: Job): Job {
  return {
    ...job,
    ...(job.state !== 'failed' && UNTRIED),
    ...(job.kind === 'message' && { seq: null }),
    client_id: context.device.newId(),
    transmitted: false,
    files: reusableFilesOf(context, job),
  };
}

/** Takes the jobs back for good. Resolves to their Undo, which works for `undoMs`. */
export async function cancelJobs(context: OutboxContext, refs: JobRef[]) {
  const { work, timings } = context;
  let taken: Job[] = [];
  let found = false;
  const deadline = Date.now() + timings.undoMs;
  await work.commit(refs, (stored) => {
    found = stored.length > 0;
    taken = stored.filter(isLive);
    const files = taken.flatMap((job) => job.files);
    return { save: [...taken.map(cancelled), ...erasureOf(context, files, timings.undoMs)] };
  });
  if (!found) throw new Error(TOO_LATE);

  return async function undo() {
    if (Date.now() > deadline) throw new Error("It's too late to undo that");
    const save = taken.splice(0).map((job) => restored(context, job));
    await work.commit([], () => ({ save }));
  };
}

/** Takes a message back, and puts its text and files in the draft. */
export async function moveToDraft(context: OutboxContext, message: MessageJob) {
  const id = message.conversation_id;
  let found = false;
  function plan([job]: Job[]) {
    found = job !== undefined;
    if (job?.kind !== 'message' || !isLive(job)) return undefined;
    const files = reusableFilesOf(context, job).map(({ local }) => local);
    const edit = (draft: Draft) => ({
      ...withTextOf(draft, job),
      revision: undefined,
      files: [...files, ...draft.files],
    });
    const erasure = erasureOf(context, job.transmitted ? job.files : []);
    return { save: [cancelled(job), ...erasure], draft: { id, edit } };
  }
  await context.work.commit([message], plan, id);
  if (!found) throw new Error(TOO_LATE);
}
