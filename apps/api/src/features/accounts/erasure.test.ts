import { DAY, HOUR } from '@pgc/shared';
import { getTableName, is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { inChat } from '../../../test/chatting';
import { at, isErased, newFamily, quickUser, uploadPhoto } from '../../../test/family';
import { clientOf, newGroup, startServer, type TestServer } from '../../../test/harness';
import * as schema from '../../db/schema';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const askToDelete = (user) => user.call('requestDeletion', { body: { password: user.password } });

async function erase(...users) {
  await Promise.all(users.map(askToDelete));
  server.clock.advance(30 * DAY);
  await server.runJob('erase-accounts');
}

async function tablesHolding(text: string) {
  const names = [];
  for (const table of Object.values(schema).filter((value) => is(value, PgTable))) {
    const rows = await server.ctx.db.select().from(table);
    if (JSON.stringify(rows).includes(text)) names.push(getTableName(table));
  }
  return names.sort();
}

test('a request needs the password, signs out, and is cancelled by signing in', async () => {
  const { ann, cat } = await newFamily(server);
  const before = await ann.call('getProfile', at(cat));
  const socket = await cat.connect();
  await expect(askToDelete({ ...cat, password: 'wrong' })).rejects.toMatchObject({
    code: 'wrong_password',
  });
  await askToDelete(cat);
  await socket.closed;
  expect((await cat.attempt('getMe')).status).toBe(401);

  server.clock.advance(30 * DAY - HOUR);
  await server.runJob('erase-accounts');
  expect(await ann.call('getProfile', at(cat))).toEqual(before);
  expect((await server.call('signIn', { body: cat })).deletion_cancelled).toBe(true);
  server.clock.advance(DAY);
  await server.runJob('erase-accounts');
  expect((await server.call('signIn', { body: cat })).deletion_cancelled).toBe(false);
});

test('after 30 days it is too late to sign in, and once erased the address is free', async () => {
  const user = await quickUser(server);
  await askToDelete(user);
  server.clock.advance(30 * DAY);
  expect((await server.attempt('signIn', { body: user })).status).toBe(401);
  await server.runJob('erase-accounts');
  expect(await tablesHolding(user.email)).toEqual([]);
});

test('erasure removes profile, files, moments and memberships; plans and polls stay', async () => {
  const { ann, ben, params } = await newFamily(server);
  const photos = await Promise.all(Array.from({ length: 5 }, () => uploadPhoto(ben)));
  await ben.call('updateMe', {
    body: { avatar_id: photos[0].id, display_name: 'Private name', bio: 'Private bio' },
  });
  await ben.call('updateGroup', { params, body: { photo_id: photos[1].id } });
  await ben.call('createPost', {
    params,
    body: { kind: 'update', text: 'Private post', photo_ids: [photos[2].id] },
  });
  const album = await ben.call('createAlbum', { params, body: { title: 'Trip' } });
  await ben.call('addAlbumPhotos', at(album, { photo_ids: [photos[3].id] }));
  const post = await ann.call('createPost', { params, body: { kind: 'update', text: 'Hello' } });
  await ben.call('likePost', at(post, { liked: true }));
  await ben.call('createReply', at(post, { text: 'Private reply' }));
  const plan = await ben.call('createPlan', {
    params,
    body: { title: 'Picnic', starts_at: '2999-01-01T12:00:00Z' },
  });
  await ben.call('answerPlan', at(plan, { answer: 'going' }));
  const poll = await ben.call('createPoll', {
    params,
    body: { question: 'When?', options: ['Now', 'Later'] },
  });
  await ben.call('createInvite', { params, body: {} });
  await ben.call('block', at(ann));

  await erase(ben);

  for (const photo of photos) expect(await isErased(server, photo)).toBe(true);
  expect(await tablesHolding('Private ')).toEqual([]);
  expect(await tablesHolding(ben.id)).toEqual(['albums', 'change_log', 'plans', 'polls', 'users']);
  const deletedUser = { id: ben.id, display_name: 'Deleted user', avatar_url: null };
  expect((await ann.call('getPlan', at(plan))).author).toEqual(deletedUser);
  expect((await ann.call('getPoll', at(poll))).author).toEqual(deletedUser);
  expect(await ann.call('lookUpPeople', { body: { ids: [ben.id] } })).toEqual({
    people: [deletedUser],
  });
});

test('messages keep their text, and catching up drops their files and reactions', async () => {
  const family = await newFamily(server);
  const [ann, cat] = [
    await inChat(family.ann, family.chatId),
    await inChat(family.cat, family.chatId),
  ];
  const photo = await uploadPhoto(cat);
  await cat.say('Just words');
  await cat.say('With a caption', { attachment_ids: [photo.id] });
  await cat.say('', { attachment_ids: [photo.id] });
  await cat.react(await ann.say('Nice'), '👍');
  const album = await ann.call('createAlbum', at(family.group, { title: 'Trip' }));
  await ann.call('addAlbumPhotos', at(album, { photo_ids: [photo.id] }));
  const cached = await ann.page();

  await erase(cat);

  const { messages: changed } = await ann.changes(cached.stamp);
  const caughtUp = cached.messages.map((old) => changed.find(({ id }) => id === old.id) ?? old);
  expect(caughtUp).toEqual(await ann.history());
  expect(caughtUp).toMatchObject([
    { body: 'Just words' },
    { body: 'With a caption', attachments: [] },
    { deleted: true },
    { body: 'Nice', reactions: [] },
  ]);
  expect(await isErased(server, photo)).toBe(true);
});

test('a direct thread becomes read-only, and goes when both people have', async () => {
  const { cat, dan } = await newFamily(server);
  const thread = await cat.call('openDirect', { body: { user_id: dan.id } });
  const survivor = await inChat(cat, thread.id);
  await survivor.say('Between the two of us');
  await erase(dan);
  expect(await survivor.summary()).toMatchObject({
    peer: { display_name: 'Deleted user' },
    peer_erased: true,
  });
  expect((await survivor.say()).type).toBe('message.rejected');
  await erase(cat);
  expect(await tablesHolding('Between the two of us')).toEqual([]);
});

test('a group passes to its longest-serving admin, else member, and goes when empty', async () => {
  const [ann, ben, cat, dan] = await Promise.all([1, 2, 3, 4].map(() => quickUser(server)));
  const group = await newGroup(ann, ben, cat, dan);
  await ann.call('setMemberRole', {
    params: { id: group.id, user_id: dan.id },
    body: { role: 'admin' },
  });
  const ownerId = async () => (await cat.call('getGroup', at(group))).owner_id;

  await erase(ann);
  expect(await ownerId()).toBe(dan.id);
  await erase(dan);
  expect(await ownerId()).toBe(ben.id);
  await erase(ben, cat);
  expect(await tablesHolding(group.id)).toEqual(['change_log']);
});

test('someone who awaits deletion is passed over as the next owner', async () => {
  const { ann, ben, cat, group } = await newFamily(server);
  await askToDelete(ben);
  const refusal = await ann.attempt('transferGroup', at(group, { user_id: ben.id }));
  expect(refusal.status).toBe(409);
  expect(JSON.stringify(refusal.body)).not.toMatch(/delet/i);

  await askToDelete(ann);
  server.clock.advance(DAY);
  const { token } = await server.call('signIn', {
    body: { email: ben.email, password: ben.password },
  });
  await askToDelete({ ...ben, ...clientOf(server.url, token) });
  server.clock.advance(29 * DAY);
  await server.runJob('erase-accounts');
  expect((await cat.call('getGroup', at(group))).owner_id).toBe(cat.id);
});
