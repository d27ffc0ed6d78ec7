import type { UploadStatus } from '@pgc/shared';
import type { Context } from '../../context';
import { wrongOffset, type UploadKey } from './pieces';
import type { ReceivedUpload } from './receive';
import { withScratch } from './scratch';
import { acceptUpload, discardUpload, getUploadStatus } from './upload';

interface OpenRequest {
  uploaderId: string;
  /** The uploads that its sender has discarded since it began. */
  discarded: Set<string | undefined>;
  /** Set once its body has ended. */
  storing?: { uploadId: string | undefined; done: Promise<unknown> };
}

/**
 * A request whose sender has gone is still stored, as far as it came. This keeps that from
 * overtaking what the sender does next: asking how much is stored, or discarding it all.
 */
export function createUploadRequests(ctx: Context) {
  const open = new Set<OpenRequest>();
  const sentBy = (uploaderId: string) => [...open].filter((one) => one.uploaderId === uploaderId);
  const untilStored = ({ uploaderId, uploadId }: UploadKey) =>
    Promise.allSettled(
      sentBy(uploaderId).flatMap(({ storing }) =>
        storing?.uploadId === uploadId ? [storing.done] : [],
      ),
    );

  return {
    accept(uploaderId: string, receive: (folder: string) => Promise<ReceivedUpload>) {
      const request: OpenRequest = { uploaderId, discarded: new Set() };
      open.add(request);
      return withScratch(ctx, async (folder): Promise<UploadStatus> => {
        const received = await receive(folder);
        if (request.discarded.has(received.upload_id)) throw wrongOffset(0);
        const done = acceptUpload(ctx, uploaderId, received);
        request.storing = { uploadId: received.upload_id, done };
        return done;
      }).finally(() => open.delete(request));
    },
    async status(upload: UploadKey) {
      await untilStored(upload);
      return getUploadStatus(ctx, upload);
    },
    async discard(upload: UploadKey) {
      for (const { discarded } of sentBy(upload.uploaderId)) discarded.add(upload.uploadId);
      await untilStored(upload);
      await discardUpload(ctx, upload);
    },
  };
}
