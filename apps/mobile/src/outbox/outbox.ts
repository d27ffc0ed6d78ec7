import { inChunks, limits, type Album, type Message } from '@pgc/shared';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { noAnswerError } from '../api/request-error';
import type { LocalFile } from '../attachments/local-file';
import type { PickedFile } from '../native/ports';
import { cancelJobs, moveToDraft } from './cancel';
import { followChats } from './chat-events';
import type { OutboxContext, OutboxParts } from './context';
import { createDrafts } from './drafts';
import { erasureOf, newJobs } from './enqueue';
import { sweepFiles } from './files';
import { canSendTheRest, isPending, refusedFilesOf, type ContentOf } from './job';
import { isUnsent, type Job } from './jobs';
import { albumPhotosOf } from './jobs/album-photos';
import { editOf } from './jobs/edit';
import { forwardsOf, type Forwardable } from './jobs/forward';
import type { MessageJob } from './jobs/message';
import { uploadPicture, type PictureWatcher } from './picture-upload';
import { startPreparation } from './preparation';
import { canSendNow } from './queue';
import { retried } from './retry-policy';
import type { JobRef } from './unsent-work';
import { createUploads, progressOf } from './uploads';
import { startWorker } from './worker';

/** How many jobs are on their way, and the share of their bytes that has gone. */
function createActivity({ work, uploads }: OutboxContext) {
  function measure() {
    const pending = work.jobs().filter(isUnsent).filter(isPending);
    return { pending: pending.length, progress: progressOf(pending, uploads.state.getState()) };
  }
  const activity = createStore(measure);
  function update() {
    const now = measure();
    if (!shallow(now, activity.getState())) activity.setState(now);
  }
  work.queue.subscribe(update);
  uploads.state.subscribe(update);
  return activity;
}

export type Outbox = ReturnType<typeof createOutbox>;

export function createOutbox(parts: OutboxParts) {
  const { device, prefix, work, socket } = parts;
  const uploads = createUploads(device.tabs, prefix);
  const context: OutboxContext = { ...parts, uploads };
  const preparation = startPreparation(context);
  const drafts = createDrafts(context, preparation);
  const worker = startWorker(context);
  const stopFollowing = followChats(context, drafts);
  void sweepFiles(context);

  const enqueue = (content: ContentOf<Job>, files?: LocalFile[]) =>
    work.commit([], () => ({ save: newJobs(context, content, files) }));

  const retry = (...refs: JobRef[]) =>
    work.commit(refs, (stored) => ({
      save: stored.filter((job) => job.state === 'failed').map(retried),
    }));

  return {
    state: work.queue,
    uploads: uploads.state,
    activity: createActivity(context),
    /** Messages, posts and replies are sent from their drafts. */
    drafts,
    drain: () => worker.drain(),

    forward: (message: Forwardable, toChatIds: string[]) =>
      work.commit([], () => ({
        save: forwardsOf(context, message, toChatIds)
          .flatMap((one) => newJobs(context, one))
          // Each was placed at the end of the same queue.
          .map((job, index) => ({ ...job, position: job.position + index })),
      })),
    async editMessage(message: Message, text: string) {
      await enqueue(editOf(context, message, text));
    },
    async uploadToAlbum(album: Album, picked: PickedFile[]) {
      await preparation.add(picked, true, (files) => enqueue(albumPhotosOf(context, album), files));
    },
    /** For photos that are on the server already. */
    async addToAlbum(album: Album, photoIds: string[]) {
      if (socket.isOffline()) throw noAnswerError();
      for (const some of inChunks(photoIds, limits.photosPerAlbumRequest))
        await enqueue(albumPhotosOf(context, album, some));
    },
    uploadPicture: (picked: PickedFile, watcher: PictureWatcher) =>
      uploadPicture(context, picked, watcher),

    retry,
    retryAll: () => retry(...work.jobs()),
    sendNow: (ref: JobRef) =>
      work.update(ref, (job) => canSendNow(work.jobs(), job) && { ...job, skips_queue: true }),
    /** Drops the refused files of a failed job, and sends what is left. */
    sendTheRest: (ref: JobRef) =>
      work.commit([ref], ([job]) => {
        if (!job || !canSendTheRest(job)) return undefined;
        const rest = retried({ ...job, files: job.files.filter(({ error }) => !error) });
        return { save: [rest, ...erasureOf(context, refusedFilesOf(job))] };
      }),
    cancel: (...refs: JobRef[]) => cancelJobs(context, refs),
    moveToDraft: (message: MessageJob) => moveToDraft(context, message),

    stop() {
      stopFollowing();
      for (const part of [worker, preparation, uploads]) part.stop();
    },
  };
}
