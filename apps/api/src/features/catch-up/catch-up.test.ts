import { randomUUID } from 'node:crypto';
import { changeLimits, DAY } from '@pgc/shared';
import { gt } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { inChat } from '../../../test/chatting';
import { at, changeOf, newFamily, quickUser, uploadPhoto } from '../../../test/family';
import { startServer } from '../../../test/harness';
import { changeLog } from '../../db/schema';
import { pruneChanges } from '../changes/prune';
import { changeGroup } from '../groups/change-group';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const since = (user, after?, seen?) => user.call('catchUp', { query: { after, seen } });
const post = (user, group, text = 'Hello') =>
  user.call('createPost', at(group, { kind: 'update', text }));

test('names each changed item once, as the caller sees it, and what is gone as null', async () => {
  const { ann, ben, cat, group, seat } = await newFamily(server);
  const regretted = await post(ann, group);
  const { stamp, complete } = await since(ben);
  expect(complete).toBe(false);

  const socket = await ben.connect();
  const poll = await ann.call('createPoll', at(group, { question: 'Tea?', options: ['a', 'b'] }));
  expect(await socket.next(changeOf('polls'))).toMatchObject({
    group_id: group.id,
    items: { kind: 'poll', ids: [poll.id], deleted: false },
  });
  await ann.call('vote', at(poll, { option_ids: [poll.options[0].id] }));
  await ann.call('deletePost', at(regretted));
  await ann.call('removeMember', { params: seat(cat) });

  const news = await since(ben, stamp);
  expect(news.items.toSorted((a, b) => a.kind.localeCompare(b.kind))).toEqual([
    { kind: 'poll', id: poll.id, parent_id: group.id, value: poll },
    { kind: 'post', id: regretted.id, parent_id: group.id, value: null },
  ]);
  expect(await since(ben, news.stamp)).toMatchObject({ complete: true, items: [], topics: [] });

  const afterRemoval = await since(cat, stamp);
  expect(afterRemoval.items).toEqual([]);
  expect(afterRemoval.topics.map(({ topic }) => topic)).toContain('conversations');
});

test('a reader that follows many writers misses none of them', async () => {
  const { ann } = await newFamily(server);
  const body = { name: 'Another', join_mode: 'invite' };
  const groups = await Promise.all([1, 2, 3, 4].map(() => ann.call('createGroup', { body })));
  let { stamp } = await since(ann);
  let written;
  const writing = Promise.all(
    groups.flatMap((group) => [1, 2, 3, 4, 5].map(() => post(ann, group))),
  );
  void writing.then((posts) => (written = posts));
  const read = [];
  for (let isLast = false; !isLast;) {
    isLast = Boolean(written);
    const news = await since(ann, stamp);
    read.push(...news.items.map(({ id }) => id));
    stamp = news.stamp;
  }
  expect(read.sort()).toEqual(written.map(({ id }) => id).sort());
});

test('says so when too much has changed, or when a stamp that the caller saw is lost', async () => {
  const { ann, group } = await newFamily(server);
  const before = await since(ann);
  await post(ann, group);
  const lost = await since(ann);
  await server.ctx.db.delete(changeLog).where(gt(changeLog.stamp, before.stamp));
  await post(ann, group);
  await post(ann, group);
  expect((await since(ann, before.stamp)).complete).toBe(true);
  expect((await since(ann, lost.stamp)).complete).toBe(false);
  expect((await since(ann, before.stamp, lost.stamp)).complete).toBe(false);

  const many = Array.from({ length: changeLimits.perCatchUp }, () => ({ id: randomUUID() }));
  await changeGroup(server.ctx, group.id, async (change) =>
    change.itemsChanged({ kind: 'post' }, many),
  );
  expect(await since(ann, before.stamp)).toMatchObject({ complete: false, items: [] });
});

test('a full check tells neither a deleted item nor a hidden one from one that never was', async () => {
  const { ann, group } = await newFamily(server);
  const [kept, deleted] = await Promise.all([post(ann, group), post(ann, group)]);
  const album = await ann.call('createAlbum', at(group, { title: 'Summer' }));
  await ann.call('addAlbumPhotos', at(album, { photo_ids: [(await uploadPhoto(ann)).id] }));
  const [photo] = (await ann.call('listAlbumPhotos', at(album))).items;
  await ann.call('deletePost', at(deleted));
  const body = { ids: [kept.id, deleted.id, album.id, photo.id] };
  expect(await ann.call('findGoneItems', { body })).toEqual({ ids: [deleted.id] });
  expect(await (await quickUser(server)).call('findGoneItems', { body })).toEqual(body);
});

test('a like, vote, answer or reaction that was overtaken changes nothing', async () => {
  const { ann, group, chatId } = await newFamily(server);
  const moment = await post(ann, group);
  await ann.call('likePost', at(moment, { liked: false, sequence: 2 }));
  expect((await ann.call('likePost', at(moment, { liked: true, sequence: 1 }))).liked).toBe(false);
  expect((await ann.call('likePost', at(moment, { liked: true }))).liked).toBe(true);

  const poll = await ann.call('createPoll', at(group, { question: 'Tea?', options: ['a', 'b'] }));
  const vote = (index, sequence) =>
    ann.call('vote', at(poll, { option_ids: [poll.options[index].id], sequence }));
  await vote(1, 2);
  expect((await vote(0, 1)).options.map(({ chosen }) => chosen)).toEqual([false, true]);

  const form = { title: 'Walk', starts_at: '2090-01-01T10:00:00Z' };
  const plan = await ann.call('createPlan', at(group, form));
  await ann.call('answerPlan', at(plan, { answer: 'no', sequence: 2 }));
  const late = await ann.call('answerPlan', at(plan, { answer: 'going', sequence: 1 }));
  expect(late.my_answer).toBe('no');

  const params = { id: (await (await inChat(ann, chatId)).say()).message_id, emoji: '👍' };
  await ann.call('removeReaction', { params, query: { sequence: 2 } });
  expect((await ann.call('addReaction', { params, query: { sequence: 1 } })).reactions).toEqual([]);
});

test('the log is pruned, and only a device that missed what went must check everything', async () => {
  const { ann, group } = await newFamily(server);
  const behind = await since(ann);
  await post(ann, group);
  const current = await since(ann);
  server.clock.advance((changeLimits.keptDays + 1) * DAY);
  await pruneChanges(server.ctx.db, server.clock.now());
  expect(await server.ctx.db.$count(changeLog)).toBe(1);
  expect((await since(ann, current.stamp)).complete).toBe(true);
  expect((await since(ann, behind.stamp)).complete).toBe(false);
  expect((await since(ann, 0)).complete).toBe(false);
});
