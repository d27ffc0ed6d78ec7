import { endpoints, limits, Post } from '@pgc/shared';
import { z } from 'zod';
import type { OutboxContext } from '../context';
import type { Draft } from '../draft';
import { attachmentIdsOf, BaseJob, type ContentOf, type JobHandler } from '../job';
import { chatNameOf, validText } from './content';

export const PostJob = BaseJob.extend({
  kind: z.literal('post'),
  group_id: z.string(),
  post_kind: Post.shape.kind,
});
export type PostJob = z.infer<typeof PostJob>;

type PostTarget = Pick<PostJob, 'group_id' | 'post_kind'>;

export const photoLimitOf = (kind: Post['kind']) => (kind === 'story' ? 1 : limits.photosPerPost);

export function postOf(context: OutboxContext, to: PostTarget, draft: Draft): ContentOf<PostJob> {
  return {
    ...to,
    kind: 'post',
    chat_name: chatNameOf(context, to.group_id),
    body: validText(endpoints.createPost.body.shape.text, draft.text),
    attachments: [],
  };
}

export const postHandler: JobHandler<PostJob> = {
  lane: (job) => job.group_id,
  capacity: (job) => photoLimitOf(job.post_kind),
  async send({ api, lists }, job, signal) {
    const { client_id, post_kind: kind, body: text } = job;
    const body = { client_id, kind, text, photo_ids: attachmentIdsOf(job) };
    await api.call(endpoints.createPost, { params: { id: job.group_id }, body }, signal);
    await lists.catchUp();
  },
  withdraw: ({ api }, { client_id }) => api.call(endpoints.cancelPost, { params: { client_id } }),
};
