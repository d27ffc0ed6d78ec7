import { endpoints, type Album } from '@pgc/shared';
import { z } from 'zod';
import type { OutboxContext } from '../context';
import { attachmentIdsOf, BaseJob, type ContentOf, type JobHandler } from '../job';
import { chatNameOf } from './content';

export const AlbumPhotosJob = BaseJob.extend({
  kind: z.literal('album-photos'),
  group_id: z.string(),
  album_id: z.string(),
  album_title: z.string(),
  /** Photos from the chat, which need no upload. */
  photo_ids: z.array(z.string()),
});
export type AlbumPhotosJob = z.infer<typeof AlbumPhotosJob>;

export function albumPhotosOf(
  context: OutboxContext,
  { id, group_id, title }: Album,
  photoIds: string[] = [],
): ContentOf<AlbumPhotosJob> {
  return {
    kind: 'album-photos',
    group_id,
    chat_name: chatNameOf(context, group_id),
    album_id: id,
    album_title: title,
    body: '',
    photo_ids: photoIds,
    attachments: [],
  };
}

export const albumPhotosHandler: JobHandler<AlbumPhotosJob> = {
  lane: (job) => job.album_id,
  // A job for each photo, so that each joins the album as soon as it is uploaded.
  capacity: () => 1,
  async send({ api, lists }, job, signal) {
    // An album holds a photo once, so a repeat needs no `client_id`.
    const body = { photo_ids: [...job.photo_ids, ...attachmentIdsOf(job)] };
    await api.call(endpoints.addAlbumPhotos, { params: { id: job.album_id }, body }, signal);
    await lists.catchUp();
  },
};
