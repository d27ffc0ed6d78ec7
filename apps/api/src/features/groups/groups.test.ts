import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { countTo, inChat, received } from '../../../test/chatting';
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

const roles = async (user, params) =>
  (await allPages(user, 'listMembers', { params })).map(({ role }) => role);

test('a new group has its creator as owner and an empty chat', async () => {
  const ann = await quickUser(server);
  const socket = await ann.connect();
  const group = await newGroup(ann);
  expect(group).toMatchObject({ name: 'Family', role: 'owner', owner_id: ann.id, member_count: 1 });
  expect(await allPages(ann, 'listGroups')).toEqual([group]);
  expect((await ann.call('listMessages', at({ id: group.conversation_id }))).messages).toEqual([]);
  expect((await socket.next(changeOf('conversations'))).group_id).toBe(group.id);
});

test('an edit reaches the members, and a replaced photo is erased', async () => {
  const { ann, ben, cat, params } = await newFamily(server);
  const socket = await cat.connect();
  const photo = await uploadPhoto(ann);
  const { photo_url } = await ann.call('updateGroup', { params, body: { photo_id: photo.id } });
  expect(await socket.next('changed')).toMatchObject({
    topics: ['group', 'conversations'],
    group_id: params.id,
  });
  expect((await cat.request('GET', photo_url)).status).toBe(200);
  expect(await ben.call('updateGroup', { params, body: { name: ' Kin ' } })).toMatchObject({
    name: 'Kin',
    photo_url,
  });
  await ben.call('updateGroup', { params, body: { photo_id: null } });
  expect(await isErased(server, photo)).toBe(true);
});

test("a swept file, someone else's or a document is refused wherever a photo is wanted", async () => {
  const { ann, ben, params } = await newFamily(server);
  const album = await ann.call('createAlbum', { params, body: { title: 'Trip' } });
  const unfit = [
    { id: randomUUID() },
    await uploadPhoto(ben),
    await ann.upload(Buffer.from('Hi'), 'note.txt'),
  ];
  for (const { id } of unfit) {
    const answers = await Promise.all([
      ann.attempt('createGroup', { body: { name: 'Kin', join_mode: 'invite', photo_id: id } }),
      ann.attempt('updateGroup', { params, body: { photo_id: id } }),
      ann.attempt('updateMe', { body: { avatar_id: id } }),
      ann.attempt('createPost', { params, body: { kind: 'update', photo_ids: [id] } }),
      ann.attempt('addAlbumPhotos', at(album, { photo_ids: [id] })),
    ]);
    for (const { body } of answers) expect(body.error.message).toBe("This photo isn't available");
  }
  expect(await allPages(ann, 'listGroups')).toHaveLength(1);
});

test('admins remove members, and only the owner removes admins', async () => {
  const { ann, ben, cat, dan, params, seat } = await newFamily(server);
  await ann.call('setMemberRole', { params: seat(dan), body: { role: 'admin' } });
  const [staying, leaving] = [await ann.connect(), await cat.connect()];
  const remove = async (by, user) =>
    (await by.attempt('removeMember', { params: seat(user) })).status;
  expect([await remove(ben, ann), await remove(ben, dan), await remove(ben, cat)]).toEqual([
    403, 403, 204,
  ]);
  const removal = { type: 'member.removed', group_id: params.id, user_id: cat.id };
  expect([await staying.next('member.removed'), await leaving.next('member.removed')]).toEqual([
    removal,
    removal,
  ]);

  expect(await remove(ann, dan)).toBe(204);
  expect(await received(leaving, 'member.removed')).toHaveLength(1);
});

test('the owner can leave only after a transfer, which makes them an admin', async () => {
  const { ann, cat, params, seat } = await newFamily(server);
  const mustTransfer = { status: 409, code: 'owner_must_transfer' };
  await expect(ann.call('leaveGroup', { params })).rejects.toMatchObject(mustTransfer);
  await expect(ann.call('removeMember', { params: seat(ann) })).rejects.toMatchObject(mustTransfer);
  await expect(
    ann.call('setMemberRole', { params: seat(ann), body: { role: 'member' } }),
  ).rejects.toMatchObject(mustTransfer);

  await ann.call('transferGroup', { params, body: { user_id: cat.id } });
  expect(await roles(cat, params)).toEqual(['admin', 'admin', 'owner', 'member']);
  await ann.call('leaveGroup', { params });
  expect(await allPages(ann, 'listGroups')).toEqual([]);
});

test('a transfer racing its heir leaving always leaves exactly one owner', async () => {
  for (const round of countTo(8)) {
    const { ann, cat, dan, params } = await newFamily(server);
    const moves = [
      () => ann.attempt('transferGroup', { params, body: { user_id: cat.id } }),
      () => cat.attempt('leaveGroup', { params }),
    ];
    const answers = await Promise.all((round % 2 ? moves : moves.reverse()).map((move) => move()));
    expect(answers.map(({ status }) => status).sort()).toEqual([204, expect.toBeOneOf([404, 409])]);
    expect((await roles(dan, params)).filter((role) => role === 'owner')).toHaveLength(1);
  }
});

test('deleting a group takes its name, tells the members and erases its files', async () => {
  const { ann, cat, params, chatId } = await newFamily(server);
  const member = await inChat(cat, chatId);
  const [sent, posted, filed, avatar, cover] = await Promise.all(
    [cat, cat, cat, cat, ann].map(uploadPhoto),
  );
  await ann.call('updateGroup', { params, body: { name: 'Zoë’s lot', photo_id: cover.id } });
  await cat.call('updateMe', { body: { avatar_id: avatar.id } });
  await member.say('', { attachment_ids: [sent.id, avatar.id] });
  await cat.call('createPost', { params, body: { kind: 'story', photo_ids: [posted.id] } });
  const album = await cat.call('createAlbum', { params, body: { title: 'Trip' } });
  await cat.call('addAlbumPhotos', at(album, { photo_ids: [filed.id] }));

  await expect(ann.call('deleteGroup', { params, body: { name: 'Family' } })).rejects.toMatchObject(
    { field: 'name' },
  );
  await ann.call('deleteGroup', { params, body: { name: "Zoë's lot ".normalize('NFD') } });
  expect((await member.socket.next('member.removed')).user_id).toBe(cat.id);
  expect(await allPages(cat, 'listGroups')).toEqual([]);
  for (const photo of [sent, posted, filed, cover])
    expect(await isErased(server, photo)).toBe(true);
  expect(await isErased(server, avatar)).toBe(false);
});

test('members come in pages and can be searched by name', async () => {
  const people = await Promise.all(
    countTo(55).map((n) => quickUser(server, n === 9 ? '100% Zoë' : `Cousin ${n}`)),
  );
  const params = { id: (await newGroup(...people)).id };
  const ids = async (q?) =>
    (await allPages(people[0], 'listMembers', { params, query: { q } })).map(({ id }) => id);
  expect(await ids()).toEqual(people.map(({ id }) => id));
  expect(await ids('%')).toEqual([people[8].id]);
  expect(await ids('ZOË')).toEqual([people[8].id]);
});
