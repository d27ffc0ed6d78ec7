import { countOf, isolate } from '../../components';
import { shownFilesOf } from '../../outbox/job';
import { handlerOf } from '../../outbox/jobs';
import type { UserJob } from '../../store';
import { summariseMessage } from '../home/summarise-message';

/** What a person sees as one thing: a single job, or the photos that they added to an album. */
export type JobGroup = [UserJob, ...UserJob[]];

/** An album's photos are grouped by whether they have failed. */
export function groupJobs(jobs: UserJob[]): JobGroup[] {
  const groups = new Map<string, JobGroup>();
  for (const job of jobs) {
    const group = groups.get(keyOf([job]));
    if (group) group.push(job);
    else groups.set(keyOf([job]), [job]);
  }
  return [...groups.values()];
}

export const keyOf = ([job]: JobGroup) =>
  job.kind === 'album-photos' ? `${job.album_id} ${job.state}` : job.client_id;

const photosIn = (jobs: UserJob[]) =>
  jobs.reduce(
    (sum, job) => sum + job.files.length + ('photo_ids' in job ? job.photo_ids.length : 0),
    0,
  );

export function nounOf(jobs: JobGroup): string {
  const [job] = jobs;
  if (job.kind === 'album-photos') return photosIn(jobs) === 1 ? 'photo' : 'photos';
  return job.kind === 'post' && job.post_kind === 'story' ? 'story' : job.kind;
}

export function summarise(jobs: JobGroup): string {
  const [job] = jobs;
  if (job.kind === 'album-photos') return countOf(photosIn(jobs), 'photo');
  const summary = summariseMessage({
    deleted: false,
    body: job.body,
    attachments: shownFilesOf(job),
  });
  return summary || 'No text';
}

export function destinationOf(jobs: JobGroup): string {
  const [job] = jobs;
  const chat = isolate(job.chat_name);
  if (job.kind === 'message') return `To ${chat}`;
  if (job.kind === 'album-photos') return `For ${isolate(job.album_title)} in ${chat}`;
  return `Your ${nounOf(jobs)} in ${chat}`;
}

export const reasonsOf = (jobs: JobGroup) => [...new Set(jobs.map((job) => job.error))].join('\n');

/** Such as "2 unsent messages". */
export const countUnsent = (jobs: UserJob[]) =>
  countOf(
    jobs.length,
    jobs.every(({ kind }) => kind === 'message') ? 'unsent message' : 'unsent item',
  );

export function discardQuestion(jobs: JobGroup) {
  const noun = nounOf(jobs);
  const ifItDid = handlerOf(jobs[0]).withdraw ? 'it is deleted for everyone' : 'it stays';
  return {
    title: noun === 'photos' ? 'Discard these photos?' : `Discard this ${noun}?`,
    message: jobs.some((job) => job.transmitted)
      ? `This may have arrived without being confirmed. If it did, ${ifItDid}.`
      : "This hasn't been sent, and won't be.",
    action: 'Discard',
  };
}
