import { DAY, endpoints, HOUR } from '@pgc/shared';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import { eq, gt } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { changeLog, likes, posts } from '../../../api/src/db/schema';
import { countTo } from '../../../api/test/chatting';
import { at, uploadPhoto } from '../../../api/test/family';
import { makePhoto } from '../../../api/test/fixtures';
import { newGroup } from '../../../api/test/harness';
import { scenesOnOneServer, signedInApp, until } from '../../test/test-app';
import { watchItem, watchList } from '../../test/watching';
import { referrerOf } from '../attachments/referrers';
import { endpointQuery, pagedQuery } from './query-options';

const newScene = scenesOnOneServer();

const post = (user, { id }, text, extra = {}) =>
  user.call('createPost', { params: { id }, body: { kind: 'update', text, ...extra } });
const listOf = (app, endpoint, { id }) => pagedQuery(app.account.api, endpoint, { params: { id } });
const fetchList = (app, ...list) =>
  app.account.queryClient.fetchInfiniteQuery(listOf(app, ...list));
const cachedTexts = (app, ...list) =>
  app.account.queryClient
    .getQueryData(listOf(app, ...list).queryKey)
    ?.pages[0].items.map(({ text }) => text);

test('a list on screen follows changes, also missed ones, and opens offline', async () => {
  const { app, ben, group } = await newScene();
  const feed = [app, endpoints.listPosts, group];
  onTestFinished(
    new InfiniteQueryObserver(app.account.queryClient, listOf(...feed)).subscribe(() => {}),
  );
  await post(ben, group, 'live');
  await expect.poll(() => cachedTexts(...feed)).toEqual(['live']);
  app.goOffline();
  await post(ben, group, 'missed');
  app.goOnline();
  await expect.poll(app.storedText).toContain('missed');

  app.goOffline();
  await app.restart();
  await watchList(app, 'listPosts', at(group));
  expect(cachedTexts(...feed)).toEqual(['missed', 'live']);
});

test("our server's 404 drops the cached copy, and a proxy's does not", async () => {
  const { app, proxy, ben, group } = await newScene();
  const params = { id: (await post(ben, group, 'regretted')).id };
  const { queryClient, api } = app.account;
  const query = { ...endpointQuery(api, endpoints.getPost, { params }), staleTime: 0 };
  await queryClient.fetchQuery(query);
  proxy.onRequest = () => 404;
  await expect(queryClient.fetchQuery(query)).rejects.toMatchObject({ status: 404 });
  expect(queryClient.getQueryData(query.queryKey).text).toBe('regretted');
  await expect.poll(app.storedText).toContain('regretted');

  proxy.heal();
  proxy.onFrame = () => 'drop';
  await ben.call('deletePost', { params });
  await expect(queryClient.fetchQuery(query)).rejects.toMatchObject({ status: 404 });
  await expect.poll(app.storedText).not.toContain('regretted');
});

test('the number of cached lists is bounded', async () => {
  const { app } = await newScene();
  for (const id of countTo(200)) {
    const { queryKey } = endpointQuery(app.account.api, endpoints.getPost, { params: { id } });
    app.account.queryClient.setQueryData(queryKey, { text: `post ${id}.` }, { updatedAt: id });
  }
  await expect.poll(app.storedText).toContain('post 200.');
  expect(app.storedText().match(/post \d+\./g)).toHaveLength(150);
  expect(app.storedText()).not.toContain('post 50.');
});

test('an expired story leaves the cache with its photo, even offline', async () => {
  const { app, proxy, ben, group } = await newScene();
  proxy.onFrame = () => 'drop';
  const photo = await ben.upload(await makePhoto(), 'a.jpg');
  const story = await post(ben, group, 'fleeting', { kind: 'story', photo_ids: [photo.id] });
  await fetchList(app, endpoints.listStories, group);
  await app.account.fileCache.load({ ...photo, referrer: referrerOf.post(story) });
  await expect.poll(app.storedText).toContain('fleeting');

  app.goOffline();
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 25 * HOUR });
  onTestFinished(() => void vi.useRealTimers());
  await app.restart();
  await expect.poll(() => cachedTexts(app, endpoints.listStories, group)).toEqual([]);
  await expect.poll(app.storedText).not.toContain('fleeting');
  await expect.poll(app.storedFiles).toEqual([]);
});

test.each(['online', 'offline'])(
  'a member removed while %s keeps nothing of the group',
  async (state) => {
    const { server, ann, ben, group, chatId, removeBen } = await newScene();
    const ownGroup = await newGroup(ben);
    await post(ben, ownGroup, 'unrelated');
    const moment = await post(ann, group, 'private post');
    await ann.call('createReply', { params: { id: moment.id }, body: { text: 'private reply' } });
    const app = await signedInApp(server.url, ben);
    await app.account.push.registerDevice('token', 'node');
    const photo = await ann.upload(await makePhoto(), 'a.jpg');
    await ann.say('private message', { attachment_ids: [photo.id] });
    await app.account.fileCache.load({ ...photo, referrer: referrerOf.draft(chatId) });
    await fetchList(app, endpoints.listPosts, ownGroup);
    await fetchList(app, endpoints.listPosts, group);
    await fetchList(app, endpoints.listReplies, moment);
    await expect.poll(app.storedText).toContain('private reply');
    await until(() => app.hardware.notifications.size);

    if (state === 'offline') app.kill();
    await removeBen();
    if (state === 'offline') await app.launch();

    await expect.poll(app.storedText).not.toMatch(new RegExp(`private|${group.id}|${chatId}`));
    expect(app.summary(chatId)).toBeUndefined();
    expect(await app.storedFiles()).toEqual([]);
    expect(app.hardware.notifications.size).toBe(0);
    expect(cachedTexts(app, endpoints.listPosts, ownGroup)).toEqual(['unrelated']);
  },
);

test('a message to a lost group stays in the Outbox, failed, under the name of the group', async () => {
  const { server, ben, chatId, removeBen } = await newScene();
  const app = await signedInApp(server.url, ben);
  app.goOffline();
  await app.send(chatId, 'too late', { 'a.jpg': await makePhoto() });
  await removeBen();
  app.goOnline();
  await until(() => !app.summary(chatId));
  await expect
    .poll(app.unsent)
    .toMatchObject([{ body: 'too late', state: 'failed', chat_name: 'Family' }]);
  expect(await app.storedFiles('outgoing')).not.toEqual([]);
});

test('a failed refresh and a failed next page recover by themselves', async () => {
  const { app, proxy, server, ann, ben, group } = await newScene();
  const row = { groupId: group.id, authorId: ben.id, kind: 'update', createdAt: new Date() };
  await server.ctx.db.insert(posts).values(countTo(60).map((n) => ({ ...row, text: `${n}` })));
  await app.account.lists.catchUp();
  const feed = await watchList(app, 'listPosts', at(group));
  const settings = await watchItem(app, 'getGroup', group);

  proxy.onRequest = () => 502;
  await feed.loadMore();
  const polls = await watchList(app, 'listPolls', at(group));
  await post(ben, group, 'meanwhile');
  await ann.call('updateGroup', at(group, { name: 'Renamed' }));
  await until(() => [feed, polls, settings].every((one) => one.result().isError));

  proxy.heal();
  await expect.poll(() => feed.items().length).toBe(61);
  await expect.poll(() => settings.result().data.name).toBe('Renamed');
  await until(() => polls.result().isSuccess);
});

test('a stored list is read only when needed, and opens without a request', async () => {
  const { app, proxy, ben, group } = await newScene();
  await post(ben, group, 'stored');
  await app.account.lists.catchUp();
  await watchList(app, 'listPosts', at(group));
  await expect.poll(app.storedText).toContain('stored');
  await app.restart();
  await app.account.lists.catchUp();
  expect(cachedTexts(app, endpoints.listPosts, group)).toBeUndefined();

  proxy.requests.length = 0;
  expect((await watchList(app, 'listPosts', at(group))).items()).toMatchObject([
    { text: 'stored' },
  ]);
  expect(proxy.count('GET /groups')).toBe(0);
});

test("a chat's shared files follow its messages without being fetched again", async () => {
  const { app, proxy, ann, ben, chatId } = await newScene();
  await app.account.lists.catchUp();
  const input = { params: { id: chatId }, query: { kind: 'photo' } };
  const wall = await watchList(app, 'listSharedFiles', input);
  const ids = (await Promise.all(countTo(4).map(() => uploadPhoto(ben)))).map(({ id }) => id);
  await ben.say('', { attachment_ids: ids.slice(0, 2) });
  await ben.erase(await ben.say('', { attachment_ids: [ids[2]] }));
  await ben.say('', { attachment_ids: [ids[3]] });
  await expect.poll(wall.items).toEqual((await ann.call('listSharedFiles', input)).items);
  expect(proxy.count(`GET /conversations/${chatId}/attachments`)).toBe(1);
});

test.each(['online', 'away', 'away for longer than the log'])(
  'what is deleted or replaced while %s leaves no file, text or notification',
  async (state) => {
    const { app, server, ann, ben, group, chatId } = await newScene();
    await app.account.push.registerDevice('token', 'node');
    const [posted, inAlbum, inLostAlbum, avatar, kept] = await Promise.all(
      countTo(5).map(() => uploadPhoto(ben)),
    );
    const picture = await ann.call(
      'updateGroup',
      at(group, { photo_id: (await uploadPhoto(ann)).id }),
    );
    const portrait = await ben.call('updateMe', { body: { avatar_id: avatar.id } });
    const moment = await post(ben, group, 'regretted', { photo_ids: [posted.id] });
    const other = await post(ben, group, 'staying', { photo_ids: [kept.id] });
    const own = await post(ann, group, 'mine');
    const reply = await ben.call('createReply', at(own, { text: 'regretted' }));
    const poll = await ben.call(
      'createPoll',
      at(group, { question: 'regretted', options: ['a', 'b'] }),
    );
    const plan = await ben.call(
      'createPlan',
      at(group, { title: 'regretted', starts_at: '2090-01-01T10:00:00Z' }),
    );
    const [first, second] = await Promise.all(
      [inAlbum, inLostAlbum].map(async ({ id }) => {
        const album = await ben.call('createAlbum', at(group, { title: 'Summer' }));
        await ben.call('addAlbumPhotos', at(album, { photo_ids: [id] }));
        return { album, entry: (await ben.call('listAlbumPhotos', at(album))).items[0] };
      }),
    );
    await app.account.lists.catchUp();
    await until(() => app.summary(chatId).group.photo_url);
    for (const [url, referrer] of [
      [posted.url, referrerOf.post(moment)],
      [kept.url, referrerOf.post(other)],
      [inAlbum.url, referrerOf.albumPhoto(first.entry, first.album)],
      [inAlbum.thumbnail_url, referrerOf.album(first.album)],
      [inLostAlbum.url, referrerOf.albumPhoto(second.entry, second.album)],
      [portrait.avatar_url, referrerOf.person(ben)],
      [picture.photo_url, referrerOf.group(group)],
    ])
      await app.account.fileCache.load({ url, referrer });
    (await watchList(app, 'listPolls', at(group))).close();
    (await watchList(app, 'listReplies', at(own))).close();
    (await watchList(app, 'listActivity')).close();
    const detail = await watchItem(app, 'getPlan', plan);
    await expect.poll(app.storedText).toContain('regretted');
    await expect.poll(() => app.hardware.notifications.size).toBe(5);
    expect(await app.storedFiles()).toHaveLength(7);

    if (state !== 'online') app.goOffline();
    await ben.call('deletePost', at(moment));
    await ben.call('deleteReply', at(reply));
    await ben.call('deletePoll', at(poll));
    await ben.call('deletePlan', at(plan));
    await ben.call('deleteAlbumPhoto', at(first.entry));
    await ben.call('deleteAlbum', at(second.album));
    await ben.call('updateMe', { body: { avatar_id: null } });
    await ann.call('updateGroup', at(group, { photo_id: null }));
    if (state.includes('log')) await server.ctx.db.delete(changeLog);
    app.goOnline();

    await expect.poll(app.storedFiles).toHaveLength(1);
    await expect.poll(() => [...app.hardware.notifications.keys()]).toEqual([other.id]);
    await expect.poll(app.storedText).not.toContain('regretted');
    await expect.poll(detail.result).toMatchObject({ data: undefined, error: { status: 404 } });
  },
);

test('after the server has lost its latest changes, the lists equal it again', async () => {
  const { app, server, ben, group } = await newScene();
  const first = await post(ben, group, 'first');
  await app.account.lists.catchUp();
  const feed = await watchList(app, 'listPosts', at(group));
  const { stamp } = await ben.call('catchUp');
  await ben.call('likePost', at(first, { liked: true }));
  await until(() => feed.items()[0].like_count === 1);

  app.goOffline();
  await server.ctx.db.delete(likes).where(eq(likes.postId, first.id));
  await server.ctx.db.delete(changeLog).where(gt(changeLog.stamp, stamp));
  await post(ben, group, 'second');
  app.goOnline();
  await expect
    .poll(feed.items)
    .toMatchObject([{ text: 'second' }, { text: 'first', like_count: 0 }]);
});

test("an erased account's files and name leave the device", async () => {
  const { app, server, ben, group } = await newScene();
  const [photo, avatar] = await Promise.all([uploadPhoto(ben), uploadPhoto(ben)]);
  const moment = await post(ben, group, 'Hello', { photo_ids: [photo.id] });
  const { avatar_url } = await ben.call('updateMe', { body: { avatar_id: avatar.id } });
  await ben.call('createPoll', at(group, { question: 'Tea?', options: ['a', 'b'] }));
  await app.account.lists.catchUp();
  const polls = await watchList(app, 'listPolls', at(group));
  await app.account.fileCache.load({ url: photo.url, referrer: referrerOf.post(moment) });
  await app.account.fileCache.load({ url: avatar_url, referrer: referrerOf.person(ben) });
  expect(await app.storedFiles()).toHaveLength(2);

  app.goOffline();
  await ben.call('requestDeletion', { body: { password: ben.password } });
  server.clock.advance(31 * DAY);
  await server.runJob('erase-accounts');
  app.goOnline();
  await expect.poll(app.storedFiles).toEqual([]);
  await expect
    .poll(() => polls.items()[0].author)
    .toMatchObject({ display_name: 'Deleted user', avatar_url: null });
});
