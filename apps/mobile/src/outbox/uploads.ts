import { MB, type Attachment } from '@pgc/shared';
import { createStore } from 'zustand/vanilla';
import type { Tabs } from '../native/ports';
import { tabChannel } from '../storage/tab-channel';
import type { BaseJob, JobFile } from './job';

/** About what a photo comes to once it is compressed. */
const LIKELY_BYTES = MB / 2;

interface Upload {
  /** From 0 to 1. */
  fraction: number;
  attachment?: Attachment;
}

export type UploadsById = Record<string, Upload>;
export type Uploads = ReturnType<typeof createUploads>;

/** How far the upload of each unsent file has come, whichever tab ran it. */
export function createUploads(tabs: Tabs, prefix: string) {
  const state = createStore<UploadsById>(() => ({}));
  const otherTabs = tabChannel<UploadsById>(tabs, `${prefix}uploads`);

  function set(fileId: string, upload: Upload) {
    state.setState({ [fileId]: upload });
    otherTabs.tell({ [fileId]: upload });
  }

  return {
    state,
    attachmentOf: (fileId: string) => state.getState()[fileId]?.attachment,
    progressed(fileId: string, exact: number) {
      const fraction = Math.min(Math.floor(exact * 100) / 100, 1);
      const known = state.getState()[fileId];
      if (fraction !== known?.fraction) set(fileId, { ...known, fraction });
    },
    finished: (fileId: string, attachment: Attachment) => set(fileId, { fraction: 1, attachment }),
    forget(fileIds: string[]) {
      const kept = Object.entries(state.getState()).filter(([id]) => !fileIds.includes(id));
      state.setState(Object.fromEntries(kept), true);
    },
    stop: otherTabs.listen((news) => state.setState(news)),
  };
}

const bytesOf = ({ local }: JobFile) =>
  local.unprepared && local.kind === 'photo' ? LIKELY_BYTES : Math.max(local.size, 1);

/** The share of the jobs' bytes that the server has, or null if they have nothing to upload. */
export function progressOf(jobs: BaseJob[], uploads: UploadsById): number | null {
  let sent = 0;
  let total = 0;
  for (const file of jobs.flatMap((job) => job.files).filter(({ error }) => !error)) {
    const fraction = file.attachment
      ? 1
      : Math.max(uploads[file.local.id]?.fraction ?? 0, file.progress);
    sent += bytesOf(file) * fraction;
    total += bytesOf(file);
  }
  return total > 0 ? Math.floor((100 * sent) / total) / 100 : null;
}
