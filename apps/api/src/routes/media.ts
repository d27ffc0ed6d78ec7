import multipart from '@fastify/multipart';
import { Attachment, byId, endpoints, ErrorBody, UPLOAD_PATH, UploadStatus } from '@pgc/shared';
import { openFile, openThumbnail, openTile } from '../features/media/download';
import { receiveUpload } from '../features/media/receive';
import { sendDownload } from '../features/media/send-download';
import { listSharedFiles } from '../features/media/shared-files';
import { createUploadRequests } from '../features/media/upload-requests';
import { searchSharedFiles } from '../features/search/search';
import type { Routes } from '../http/router';

const downloads = [
  {
    path: `${UPLOAD_PATH}/:id`,
    summary: "A file's bytes; takes Range and If-None-Match",
    open: openFile,
  },
  {
    path: `${UPLOAD_PATH}/:id/thumbnail`,
    summary: "A 720 px JPEG of a photo or of a document's first page",
    open: openThumbnail,
  },
  { path: `${UPLOAD_PATH}/:id/tile`, summary: 'The thumbnail as a 384 px WebP', open: openTile },
];

export const mediaRoutes: Routes = async (router, ctx) => {
  await router.app.register(multipart);
  const uploads = createUploadRequests(ctx);

  router.app.post(UPLOAD_PATH, {
    config: { rate: 'upload' },
    schema: {
      summary: 'Upload a photo or a document, whole or in pieces',
      description:
        'A multipart form: the optional text fields `name`, `upload_id`, `offset` and `total_size`, then `file`.',
      response: { 200: Attachment, 202: UploadStatus, default: ErrorBody },
    },
    async handler(request, reply) {
      const status = await uploads.accept(request.caller.userId, (folder) =>
        receiveUpload(ctx, request, folder),
      );
      return reply.code(status.attachment ? 200 : 202).send(status.attachment ?? status);
    },
  });

  for (const { path, summary, open } of downloads) {
    router.app.get<{ Params: { id: string } }>(path, {
      config: { rate: 'download' },
      schema: { summary, params: byId },
      handler: async (request, reply) =>
        sendDownload(request, reply, await open(ctx, request.caller.userId, request.params.id)),
    });
  }

  router.serve(endpoints.getUploadStatus, ({ params, caller }) =>
    uploads.status({ uploaderId: caller.userId, uploadId: params.id }),
  );
  router.serve(endpoints.discardUpload, ({ params, caller }) =>
    uploads.discard({ uploaderId: caller.userId, uploadId: params.id }),
  );
  router.serve(endpoints.listSharedFiles, ({ params, query, caller }) =>
    query.q
      ? searchSharedFiles(ctx, caller.userId, { ...params, ...query, q: query.q })
      : listSharedFiles(ctx, caller.userId, { ...params, ...query }),
  );
};
