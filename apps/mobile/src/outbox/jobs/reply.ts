import { endpoints } from '@pgc/shared';
import { z } from 'zod';
import type { OutboxContext } from '../context';
import type { Draft } from '../draft';
import { BaseJob, type ContentOf, type JobHandler } from '../job';
import { chatNameOf, validText } from './content';

export const ReplyJob = BaseJob.extend({
  kind: z.literal('reply'),
  group_id: z.string(),
  post_id: z.string(),
});
export type ReplyJob = z.infer<typeof ReplyJob>;

type ReplyTarget = Pick<ReplyJob, 'group_id' | 'post_id'>;

export function replyOf(
  context: OutboxContext,
  to: ReplyTarget,
  draft: Draft,
): ContentOf<ReplyJob> {
  return {
    ...to,
    kind: 'reply',
    chat_name: chatNameOf(context, to.group_id),
    body: validText(endpoints.createReply.body.shape.text, draft.text),
    attachments: [],
  };
}

export const replyHandler: JobHandler<ReplyJob> = {
  lane: (job) => job.post_id,
  capacity: () => Infinity,
  async send({ api, lists }, { post_id: id, client_id, body: text }, signal) {
    await api.call(endpoints.createReply, { params: { id }, body: { client_id, text } }, signal);
    await lists.catchUp();
  },
  withdraw: ({ api }, { client_id }) => api.call(endpoints.cancelReply, { params: { client_id } }),
};
