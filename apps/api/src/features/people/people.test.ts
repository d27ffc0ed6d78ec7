import { afterAll, beforeAll, expect, test } from 'vitest';
import { inChat, received } from '../../../test/chatting';
import {
  allPages,
  at,
  changeOf,
  isErased,
  newFamily,
  quickUser,
  uploadPhoto,
} from '../../../test/family';
import { newGroup, startServer, type TestServer } from '../../../test/harness';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

test('a profile shows shared groups and nothing private, and an edit reaches those who see it', async () => {
  const { ann, cat, group } = await newFamily(server);
  await newGroup(cat);
  const [own, relative, stranger] = await Promise.all(
    [cat, ann, await quickUser(server)].map((user) => user.connect()),
  );
  const avatar = await uploadPhoto(cat);
  await cat.call('updateMe', { body: { display_name: 'Cathy', bio: 'Hi', avatar_id: avatar.id } });

  expect(await ann.call('getProfile', at(cat))).toEqual({
    id: cat.id,
    display_name: 'Cathy',
    bio: 'Hi',
    avatar_url: avatar.tile_url,
    blocked: false,
    shared_groups: [{ id: group.id, name: 'Family', photo_url: null }],
  });
  expect((await relative.next(changeOf('people'))).user_id).toBe(cat.id);
  await own.next(changeOf('me'));
  expect(await received(stranger, 'changed')).toEqual([]);

  expect((await cat.call('updateMe', { body: {} })).avatar_url).toBe(avatar.tile_url);
  await cat.call('updateMe', { body: { avatar_id: null } });
  expect(await isErased(server, avatar)).toBe(true);
});

test('a past member keeps a name in the group, and a profile only for a direct thread', async () => {
  const { ann, cat, dan, params } = await newFamily(server);
  await dan.call('openDirect', { body: { user_id: cat.id } });
  await cat.call('leaveGroup', { params });
  const ids = [ann.id, cat.id, (await quickUser(server)).id];
  const names = async (user) =>
    (await user.call('lookUpPeople', { body: { ids } })).people
      .map((person) => person.display_name)
      .sort();
  expect(await names(ann)).toEqual(['Ann', 'Cat']);
  expect(await names(cat)).toEqual(['Cat']);
  expect((await ann.attempt('getProfile', at(cat))).status).toBe(404);
  expect((await dan.call('getProfile', at(cat))).shared_groups).toEqual([]);
});

test('a block closes the direct thread both ways, unannounced, until it is lifted', async () => {
  const family = await newFamily(server);
  const thread = await family.cat.call('openDirect', { body: { user_id: family.dan.id } });
  const [cat, dan] = [await inChat(family.cat, thread.id), await inChat(family.dan, thread.id)];
  const sends = async () => [(await cat.say()).type, (await dan.say()).type];
  await sends();

  await Promise.all([cat.call('block', at(dan)), cat.call('block', at(dan))]);
  await cat.socket.next(changeOf('blocks'));
  expect(await sends()).toEqual(['message.rejected', 'message.rejected']);
  expect(await allPages(cat, 'listBlocks')).toMatchObject([{ id: dan.id }]);
  expect((await cat.call('getMe')).blocked_user_ids).toEqual([dan.id]);
  expect((await cat.call('getProfile', at(dan))).blocked).toBe(true);
  expect((await dan.call('getProfile', at(cat))).blocked).toBe(false);
  expect(await received(dan.socket, 'changed')).toEqual([]);

  await cat.call('unblock', at(dan));
  expect(await sends()).toEqual(['message.ack', 'message.ack']);
  expect((await cat.attempt('block', at(cat))).status).toBe(400);
});
