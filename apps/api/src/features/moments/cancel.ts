import type { Context } from '../../context';
import { createOnce } from '../../db/create-once';
import { deletePost } from './posts';
import { deleteReply } from './responses';

const deleters = { post: deletePost, reply: deleteReply };

/** Deletes what `client_id` made. If it has made nothing yet it is spent, and so never will. */
export async function cancelCreate(
  ctx: Context,
  callerId: string,
  kind: keyof typeof deleters,
  form: { client_id: string },
) {
  let wasStored = true;
  const id = await createOnce(ctx.db, kind, callerId, form, () =>
    Promise.resolve((wasStored = false)),
  );
  if (wasStored) await deleters[kind](ctx, callerId, id);
}
