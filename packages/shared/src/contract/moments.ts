import { z } from 'zod';
import { limits } from '../limits';
import type { Endpoints } from './endpoint';
import {
  byId,
  clientId,
  distinctIds,
  id,
  instant,
  pageOf,
  pageQuery,
  requiredText,
  trimmedText,
  changeStamp,
  choiceSequence,
} from './fields';
import { Attachment } from './media';
import { Person } from './people';

const PostKind = z.enum(['update', 'story']);
/** Lets its author's app tell the stored item from the one that it is still sending. */
const madeWith = id.nullable().default(null);
const byClientId = z.object({ client_id: id });

export const Post = z.object({
  id,
  client_id: madeWith,
  group_id: id,
  author: Person,
  kind: PostKind,
  text: z.string(),
  photos: z.array(Attachment),
  like_count: z.int(),
  liked: z.boolean(),
  reply_count: z.int(),
  expires_at: instant.nullable(),
  created_at: instant,
});
export type Post = z.infer<typeof Post>;

export const PostReply = z.object({
  id,
  client_id: madeWith,
  author: Person,
  text: z.string(),
  created_at: instant,
});
export type PostReply = z.infer<typeof PostReply>;

const PostForm = z
  .object({
    kind: PostKind,
    text: trimmedText('The text', limits.postText).default(''),
    photo_ids: distinctIds('photos', limits.photosPerPost).default([]),
    client_id: clientId,
  })
  .refine((post) => post.text !== '' || post.photo_ids.length > 0, {
    path: ['text'],
    error: 'Write something or add a photo',
  })
  .refine((post) => post.kind === 'update' || post.photo_ids.length <= 1, {
    path: ['photo_ids'],
    error: 'A story holds one photo',
  });

const topics = ['posts', 'people'] as const;

export const momentEndpoints = {
  createPost: {
    method: 'POST',
    path: '/groups/:id/posts',
    summary: 'Post an update or a story',
    params: byId,
    body: PostForm,
    response: Post,
  },
  listPosts: {
    method: 'GET',
    path: '/groups/:id/posts',
    summary: 'Updates, newest first',
    params: byId,
    query: pageQuery,
    response: pageOf(Post),
    topics,
  },
  listStories: {
    method: 'GET',
    path: '/groups/:id/stories',
    summary: 'Stories of the last 24 hours, newest first',
    params: byId,
    query: pageQuery,
    response: pageOf(Post),
    topics,
  },
  getPost: {
    method: 'GET',
    path: '/posts/:id',
    summary: 'One update or story',
    params: byId,
    response: Post,
    topics,
  },
  deletePost: {
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete a post (its author, or admins)',
    params: byId,
  },
  cancelPost: {
    method: 'DELETE',
    path: '/post-sends/:client_id',
    summary: 'Take back a post: delete it if it was stored, and refuse it if it arrives later',
    params: byClientId,
  },
  likePost: {
    method: 'PUT',
    path: '/posts/:id/like',
    summary: 'Like a post, or take the like back',
    params: byId,
    body: z.object({ liked: z.boolean(), sequence: choiceSequence }),
    response: Post.extend(changeStamp),
  },
  listReplies: {
    method: 'GET',
    path: '/posts/:id/replies',
    summary: "A post's replies, oldest first",
    params: byId,
    query: pageQuery,
    response: pageOf(PostReply),
    topics,
  },
  createReply: {
    method: 'POST',
    path: '/posts/:id/replies',
    summary: 'Reply to a post',
    params: byId,
    body: z.object({ text: requiredText('A reply', limits.replyText), client_id: clientId }),
    response: PostReply,
  },
  cancelReply: {
    method: 'DELETE',
    path: '/reply-sends/:client_id',
    summary: 'Take back a reply: delete it if it was stored, and refuse it if it arrives later',
    params: byClientId,
  },
  deleteReply: {
    method: 'DELETE',
    path: '/replies/:id',
    summary: 'Delete a reply (its author, or admins)',
    params: byId,
  },
} as const satisfies Endpoints;
