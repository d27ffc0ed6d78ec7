import { DAY, MINUTE } from '@pgc/shared';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { countTo } from '../../../test/chatting';
import {
  allPages,
  at,
  changeOf,
  isErased,
  newFamily,
  statuses,
  uploadPhoto,
} from '../../../test/family';
import { startServer, type TestServer } from '../../../test/harness';
import { posts } from '../../db/schema';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

test('a post holds ten photos in order, a story one, and deleting erases them', async () => {
  const { ann, cat, params } = await newFamily(server);
  const socket = await ann.connect();
  const photos = await Promise.all(countTo(11).map(() => uploadPhoto(cat)));
  const post = (kind, count) =>
    cat.attempt('createPost', {
      params,
      body: { kind, photo_ids: photos.slice(0, count).map(({ id }) => id) },
    });
  expect(await statuses([post('update', 11), post('update', 0), post('story', 2)])).toEqual([
    400, 400, 400,
  ]);

  const { body: created } = await post('update', 10);
  expect(created.photos).toEqual(photos.slice(0, 10));
  expect((await socket.next(changeOf('posts'))).group_id).toBe(params.id);
  expect(await allPages(ann, 'listPosts', { params })).toEqual([created]);
  await cat.call('deletePost', at(created));
  expect(await isErased(server, photos[9])).toBe(true);
});

test('a story and its photo are unreadable after 24 hours, and then erased', async () => {
  const { ann, cat, params } = await newFamily(server);
  const photo = await uploadPhoto(cat);
  const story = await cat.call('createPost', {
    params,
    body: { kind: 'story', photo_ids: [photo.id] },
  });
  await cat.call('createPost', { params, body: { kind: 'update', text: 'This stays' } });
  const reads = () =>
    statuses([
      ann.attempt('getPost', at(story)),
      ann.attempt('likePost', at(story, { liked: true })),
      ann.attempt('listReplies', at(story)),
      ann.request('GET', photo.url),
    ]);

  server.clock.advance(DAY - MINUTE);
  await server.runJob('expire-stories');
  expect(await allPages(ann, 'listStories', { params })).toEqual([story]);
  expect(await reads()).toEqual(Array(4).fill(200));
  server.clock.advance(MINUTE);
  expect(await reads()).toEqual(Array(4).fill(404));
  expect(await allPages(ann, 'listStories', { params })).toEqual([]);
  expect(await allPages(cat, 'listActivity')).toEqual([]);

  await server.runJob('expire-stories');
  expect(await isErased(server, photo)).toBe(true);
  expect(
    await server.ctx.db.select().from(posts).where(eq(posts.groupId, params.id)),
  ).toMatchObject([{ text: 'This stays' }]);
});

test('a like counts once and can be taken back', async () => {
  const { ann, cat, dan, params } = await newFamily(server);
  const post = await ann.call('createPost', { params, body: { kind: 'update', text: 'Hello' } });
  const like = (user, liked = true) => user.call('likePost', at(post, { liked }));
  await Promise.all([like(cat), like(cat), like(dan), like(ann)]);
  expect(await cat.call('getPost', at(post))).toMatchObject({ like_count: 3, liked: true });
  expect(await like(cat, false)).toMatchObject({ like_count: 2, liked: false });
  expect(await allPages(ann, 'listActivity')).toMatchObject([
    { kind: 'like', actor: { id: dan.id } },
  ]);
});

test('posts page newest first and replies oldest first', async () => {
  const { ann, cat, params } = await newFamily(server);
  const texts = countTo(52).map(String);
  let post;
  for (const text of texts)
    post = await ann.call('createPost', { params, body: { kind: 'update', text } });
  for (const text of texts) await cat.call('createReply', at(post, { text }));

  const replies = await allPages(ann, 'listReplies', at(post));
  expect(replies.map(({ text }) => text)).toEqual(texts);
  await cat.call('deleteReply', at(replies[0]));
  const feed = await allPages(cat, 'listPosts', { params });
  expect(feed.map(({ text }) => text)).toEqual(texts.toReversed());
  expect(feed.slice(0, 2)).toMatchObject([{ reply_count: 51 }, { reply_count: 0 }]);
  expect((await allPages(ann, 'listActivity')).map(({ excerpt }) => excerpt)).toEqual(
    texts.slice(1).reverse(),
  );
});
