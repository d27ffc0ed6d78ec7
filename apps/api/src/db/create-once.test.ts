import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { at, newFamily } from '../../test/family';
import { startServer } from '../../test/harness';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

test.each([
  ['createGroup', 'listGroups', { name: 'Cousins', join_mode: 'invite' }],
  ['createInvite', 'listGroupInvites', {}],
  ['createPost', 'listPosts', { kind: 'update', text: 'Hello' }],
  ['createReply', 'listReplies', { text: 'Hello' }],
  ['createPlan', 'listPlans', { title: 'Picnic', starts_at: '2090-01-01T10:00:00Z' }],
  ['createPoll', 'listPolls', { question: 'When?', options: ['Now', 'Later'] }],
  ['createAlbum', 'listAlbums', { title: 'Summer' }],
])(
  '%s with one client_id makes one, at once or later, for each person',
  async (create, list, form) => {
    const { ann, ben, group } = await newFamily(server);
    const post = await ann.call('createPost', at(group, { kind: 'update', text: 'First' }));
    const parent = create === 'createReply' ? post : group;
    const count = async () => (await ann.call(list, at(parent))).items.length;
    const before = await count();
    const input = at(parent, { ...form, client_id: randomUUID() });

    const [first, second] = await Promise.all([ann.call(create, input), ann.call(create, input)]);
    expect([second, await ann.call(create, input)]).toEqual([first, first]);
    expect(await count()).toBe(before + 1);
    expect((await ben.call(create, input)).id).not.toBe(first.id);
  },
);

test('a refused create leaves its client_id free, and a late repeat brings nothing back', async () => {
  const { ann, group } = await newFamily(server);
  const form = { kind: 'update', text: 'Hello', client_id: randomUUID() };
  const refused = await ann.attempt(
    'createPost',
    at(group, { ...form, photo_ids: [randomUUID()] }),
  );
  expect(refused.status).toBe(404);

  await ann.call('deletePost', at(await ann.call('createPost', at(group, form))));
  expect((await ann.attempt('createPost', at(group, form))).status).toBe(404);
  expect((await ann.call('listPosts', at(group))).items).toEqual([]);
});

test.each([
  ['createPost', 'cancelPost'],
  ['createReply', 'cancelReply'],
])(
  '%s is taken back by %s, before or after it arrives, by its author alone',
  async (create, cancel) => {
    const { ann, ben, group } = await newFamily(server);
    const post = await ann.call('createPost', at(group, { kind: 'update', text: 'First' }));
    const parent = create === 'createReply' ? post : group;
    const [stored, late] = [randomUUID(), randomUUID()].map((client_id) => ({ client_id }));
    const send = (params) =>
      ann.attempt(create, at(parent, { kind: 'update', text: 'Hi', ...params }));

    await send(stored);
    await ben.call(cancel, { params: stored });
    expect((await send(stored)).status).toBe(200);
    for (const params of [stored, late]) {
      await ann.call(cancel, { params });
      expect((await send(params)).status).toBe(404);
    }
  },
);
