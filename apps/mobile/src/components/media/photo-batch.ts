import type { Attachment } from '@pgc/shared';
import type { LocalFile } from '../../attachments/local-file';
import type { LocalFiles } from '../../attachments/local-files';
import type { Uploader } from '../../attachments/uploader';
import type { PickedFile } from '../../native/ports';
import { describeRefusal } from './describe-refusal';

type BatchOutcome =
  | { status: 'done'; photos: Attachment[]; refusals: string[] }
  | { status: 'interrupted'; message: string }
  | { status: 'cancelled' };

export type PhotoBatch = ReturnType<typeof createPhotoBatch>;

/** Photos that go up one at a time. After an interruption, `upload` goes on where it stopped. */
export function createPhotoBatch(
  { localFiles, uploader }: { localFiles: LocalFiles; uploader: Uploader },
  picked: PickedFile[],
) {
  const cancelled = new AbortController();
  const { signal } = cancelled;
  const photos: Attachment[] = [];
  const refusals: string[] = [];
  let done = 0;
  let current: LocalFile | undefined;

  function dropCurrent() {
    // A copy that can't be removed now is swept at a later start.
    if (current) localFiles.remove([current]).catch(() => undefined);
    current = undefined;
  }

  async function prepare(file: PickedFile) {
    const prepared = await localFiles.prepareFiles([file], { signal, photosOnly: true });
    refusals.push(...prepared.refusals.map(describeRefusal));
    return prepared.files[0];
  }

  async function upload(onProgress: (fraction: number) => void): Promise<BatchOutcome> {
    function report(ofCurrent: number) {
      if (!signal.aborted) onProgress((done + ofCurrent) / picked.length);
    }
    for (const next of picked.slice(done)) {
      report(0);
      const file = (current ??= await prepare(next));
      if (file) {
        const outcome = await uploader.upload(file, {
          signal,
          onProgress: (sent) => report(sent / file.size),
        });
        if (outcome.status === 'interrupted') return outcome;
        if (outcome.status === 'wait' || outcome.status === 'unauthorized') {
          return { status: 'interrupted', message: "The server can't take more photos just now" };
        }
        if (outcome.status === 'done') photos.push(outcome.attachment);
        if (outcome.status === 'refused')
          refusals.push(describeRefusal({ name: file.name, message: outcome.message }));
      }
      dropCurrent();
      if (signal.aborted) return { status: 'cancelled' };
      done += 1;
    }
    report(0);
    return { status: 'done', photos, refusals };
  }

  function cancel() {
    cancelled.abort();
    dropCurrent();
  }

  return { total: picked.length, upload, cancel };
}
