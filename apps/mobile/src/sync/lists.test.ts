import { endpoints, HOUR } from '@pgc/shared';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { countTo } from '../../../api/test/chatting';
import { makePhoto } from '../../../api/test/fixtures';
import { newGroup } from '../../../api/test/harness';
import { scenesOnOneServer, signedInApp, until } from '../../test/test-app';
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
  expect(cachedTexts(...feed)).toEqual(['missed', 'live']);
});

test("our server's 404 drops the cached copy, and a proxy's does not", async () => {
  const { app, proxy, ben, group } = await newScene();
  const params = { id: (await post(ben, group, 'regretted')).id };
  const { queryClient, api } = app.account;
  const query = endpointQuery(api, endpoints.getPost, { params });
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
  await app.restart().finally(() => vi.useRealTimers());
  expect(cachedTexts(app, endpoints.listStories, group)).toEqual([]);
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
