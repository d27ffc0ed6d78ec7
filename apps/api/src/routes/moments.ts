import { endpoints } from '@pgc/shared';
import { cancelCreate } from '../features/moments/cancel';
import { createPost, deletePost } from '../features/moments/posts';
import { getPost, listPosts } from '../features/moments/read-posts';
import { createReply, deleteReply, likePost, listReplies } from '../features/moments/responses';
import type { Routes } from '../http/router';

export const momentRoutes: Routes = (router, ctx) => {
  router.serve(endpoints.createPost, ({ caller, params, body }) =>
    createPost(ctx, caller.userId, params.id, body),
  );
  router.serve(endpoints.listPosts, ({ caller, params, query }) =>
    listPosts(ctx, caller.userId, params.id, { ...query, kind: 'update' }),
  );
  router.serve(endpoints.listStories, ({ caller, params, query }) =>
    listPosts(ctx, caller.userId, params.id, { ...query, kind: 'story' }),
  );
  router.serve(endpoints.getPost, ({ caller, params }) => getPost(ctx, caller.userId, params.id));
  router.serve(endpoints.deletePost, ({ caller, params }) =>
    deletePost(ctx, caller.userId, params.id),
  );
  router.serve(endpoints.likePost, ({ caller, params, body }) =>
    likePost(ctx, { ...caller, sequence: body.sequence }, params.id, body.liked),
  );
  router.serve(endpoints.listReplies, ({ caller, params, query }) =>
    listReplies(ctx, caller.userId, params.id, query.cursor),
  );
  router.serve(endpoints.createReply, ({ caller, params, body }) =>
    createReply(ctx, caller.userId, params.id, body),
  );
  router.serve(endpoints.cancelPost, ({ caller, params }) =>
    cancelCreate(ctx, caller.userId, 'post', params),
  );
  router.serve(endpoints.cancelReply, ({ caller, params }) =>
    cancelCreate(ctx, caller.userId, 'reply', params),
  );
  router.serve(endpoints.deleteReply, ({ caller, params }) =>
    deleteReply(ctx, caller.userId, params.id),
  );
};
