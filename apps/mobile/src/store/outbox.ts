import type { Attachment } from '@pgc/shared';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { describeError } from '../api/request-error';
import type { PickedFile } from '../native/ports';
import { EMPTY_DRAFT } from '../outbox/draft';
import type { DraftChanges } from '../outbox/drafts';
import { isUnsent, laneOf, scopeOf, type Job, type JobOf, type UserJob } from '../outbox/jobs';
import { canSendNow, overallProgress } from '../outbox/queue';
import { progressOf } from '../outbox/uploads';
import { useAccount } from './providers';

/**
 * The jobs for one conversation, message, group, post or album, in every state and in sending
 * order. Those still being stored are included.
 */
export function useJobs<Kind extends Job['kind']>(kind: Kind, targetId: string): JobOf<Kind>[] {
  const isWanted = (job: Job): job is JobOf<Kind> => job.kind === kind && laneOf(job) === targetId;
  return useStore(
    useAccount().outbox.state,
    useShallow(({ jobs, staged }) => [...jobs, ...staged].filter(isWanted)),
  );
}

/** What is pending or has failed, in sending order: all of it, or that of some chats and groups. */
export function useOutbox(...scopes: string[]): UserJob[] {
  const isWanted = (job: UserJob) => scopes.length === 0 || scopes.includes(scopeOf(job));
  return useStore(
    useAccount().outbox.state,
    useShallow(({ jobs }) => jobs.filter(isUnsent).filter(isWanted)),
  );
}

export function useUploadProgress(jobs: Job[]): number | null {
  return useStore(useAccount().outbox.uploads, (uploads) => progressOf(jobs, uploads));
}

/** The server's copy of an unsent file, once its upload has finished. */
export function useUploadedCopy(fileId: string): Attachment | undefined {
  return useStore(useAccount().outbox.uploads, (uploads) => uploads[fileId]?.attachment);
}

export function useOverallProgress(conversationId: string) {
  return useStore(
    useAccount().outbox.state,
    useShallow(({ jobs }) => overallProgress(jobs, conversationId)),
  );
}

export function useCanSendNow(job: Job): boolean {
  const { outbox, socket } = useAccount();
  const online = useStore(socket.state, ({ status }) => status === 'online');
  return useStore(outbox.state, ({ jobs }) => online && canSendNow(jobs, job));
}

export function useDraft(id: string) {
  const { drafts } = useAccount();
  const draft = useStore(drafts.state, (all) => all[id] ?? EMPTY_DRAFT);
  const actions = useMemo(
    () => ({
      update: (changes: DraftChanges) => void drafts.update(id, changes),
      addFiles: (picked: PickedFile[]) => drafts.addFiles(id, picked),
      cancelPreparing: () => drafts.cancelPreparing(id),
      removeFile: (fileId: string) => drafts.removeFile(id, fileId),
      moveFile: (fileId: string, index: number) => void drafts.moveFile(id, fileId, index),
      send: () => drafts.send(id),
    }),
    [drafts, id],
  );
  return { ...draft, ...actions };
}

export const useEditing = (conversationId: string) =>
  useStore(useAccount().drafts.state, (all) => all[conversationId]?.editing);

type PictureStage = { fraction: number } | { problem: string; retry: () => void };

/** Uploads the photo of a profile or a group, for as long as its form is open. */
export function usePictureUpload(onUploaded: (photo: Attachment) => void) {
  const { outbox } = useAccount();
  const [stage, setStage] = useState<PictureStage | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start(picked: PickedFile) {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const onProgress = (fraction: number) => void (signal.aborted || setStage({ fraction }));
    onProgress(0);
    try {
      const photo = await outbox.uploadPicture(picked, { signal, onProgress });
      if (!photo || signal.aborted) return;
      setStage(null);
      onUploaded(photo);
    } catch (error) {
      const retry = () => void start(picked);
      if (!signal.aborted) setStage({ problem: describeError(error), retry });
    }
  }

  function cancel() {
    running.current?.abort();
    setStage(null);
  }

  return { stage, start, cancel };
}
