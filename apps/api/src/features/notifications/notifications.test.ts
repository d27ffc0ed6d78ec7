import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { countTo, inChat, received } from '../../../test/chatting';
import { allPages, at, newFamily, quickUser, uploadPhoto } from '../../../test/family';
import { clientOf, newGroup, startServer, type TestServer } from '../../../test/harness';

let server: TestServer;
let background;
beforeAll(async () => {
  server = await startServer();
  background = vi.spyOn(server.ctx, 'inBackground');
});
afterAll(() => server.stop());

/** Waits for the server's background work, so that an empty result really means none. */
async function notified({ socket }) {
  await Promise.all(background.mock.calls.flat());
  return (await received(socket, 'notification')).map((frame) => frame.notification);
}
const bodies = async (user) => (await notified(user)).map(({ body }) => body).sort();

async function withDevices() {
  const family = await newFamily(server);
  const [ann, cat, dan] = await Promise.all(
    [family.ann, family.cat, family.dan].map(async (user) => {
      await user.call('registerDevice', { body: { push_token: 'local', platform: 'ios' } });
      return inChat(user, family.chatId);
    }),
  );
  return { ...family, ann, cat, dan };
}

async function doOneOfEach({ ann, params }) {
  await ann.say('Hello');
  await ann.call('createPost', { params, body: { kind: 'update', text: 'News' } });
  await ann.call('createPlan', {
    params,
    body: { title: 'Picnic', starts_at: '2999-01-01T12:00:00Z' },
  });
  await ann.call('createPoll', { params, body: { question: 'Where?', options: ['Sea', 'Hills'] } });
}

const oneOfEach = {
  plans: 'Ann added a plan: Picnic',
  polls: 'Ann added a poll: Where?',
  moments: 'Ann posted: News',
  messages: 'Ann: Hello',
};

test("only registered devices are notified, and never the sender's", async () => {
  const family = await withDevices();
  const { token } = await server.call('signIn', {
    body: { email: family.cat.email, password: family.cat.password },
  });
  const unregistered = { socket: await clientOf(server.url, token).connect() };
  await doOneOfEach(family);
  expect(await bodies(family.cat)).toEqual(Object.values(oneOfEach));
  expect(await bodies(family.ann)).toEqual([]);
  expect(await bodies(unregistered)).toEqual([]);
});

test.each(Object.keys(oneOfEach))('turning off %s silences that type alone', async (type) => {
  const family = await withDevices();
  await family.cat.call('updateNotificationPrefs', { body: { [type]: false } });
  await doOneOfEach(family);
  expect(await bodies(family.cat)).toEqual(
    Object.values(oneOfEach).filter((body) => body !== oneOfEach[type]),
  );
});

test.each([
  [
    'the main switch',
    ({ cat }) => cat.call('updateNotificationPrefs', { body: { enabled: false } }),
  ],
  ['muting the group', ({ cat, group }) => cat.call('muteGroup', at(group, { muted: true }))],
  ['blocking the sender', ({ cat, ann }) => cat.call('block', at(ann))],
  ['leaving', ({ cat, group }) => cat.call('leaveGroup', at(group))],
])('%s silences everything, mentions too, for that person alone', async (_name, silence) => {
  const family = await withDevices();
  await silence(family);
  await family.ann.say('@Cat', { mention_ids: [family.cat.id] });
  await doOneOfEach(family);
  expect(await bodies(family.cat)).toEqual([]);
  expect(await bodies(family.dan)).toEqual(expect.arrayContaining(Object.values(oneOfEach)));
});

test('with one group muted, another group and a direct thread still notify', async () => {
  const { ann, cat, group } = await withDevices();
  expect((await cat.call('muteGroup', at(group, { muted: true }))).muted_group_ids).toEqual([
    group.id,
  ]);
  const other = await newGroup(ann, cat);
  const thread = await ann.call('openDirect', { body: { user_id: cat.id } });
  const { message_id } = await (await inChat(ann, other.conversation_id)).say('Elsewhere');
  await (await inChat(ann, thread.id)).say('', { attachment_ids: [(await uploadPhoto(ann)).id] });
  expect((await notified(cat)).sort((a, b) => a.title.localeCompare(b.title))).toMatchObject([
    { title: 'Ann', body: 'Photo', target: { conversation_id: thread.id, group_id: null } },
    {
      id: message_id,
      title: 'Family',
      body: 'Ann: Elsewhere',
      target: { group_id: other.id, seq: 1 },
    },
  ]);
});

test('a burst loses neither a mention nor its last message', async () => {
  const { ann, cat, dan } = await withDevices();
  await cat.call('updateNotificationPrefs', { body: { messages: false } });
  await Promise.all(
    countTo(60).map((n) => ann.say(`${n}`, { mention_ids: n === 30 ? [cat.id] : [] })),
  );
  expect(await bodies(cat)).toEqual(['Ann: 30']);
  expect(await allPages(cat, 'listActivity')).toMatchObject([{ excerpt: '30' }]);
  expect((await notified(dan)).at(-1).body).toBe('Ann: 60');
});

test('likes and replies notify the author, and join requests the admins', async () => {
  const { ann, cat, dan, params, invite } = await withDevices();
  const post = await cat.call('createPost', { params, body: { kind: 'story', text: 'Fleeting' } });
  await dan.call('likePost', at(post, { liked: true }));
  await dan.call('createReply', at(post, { text: 'Nice' }));
  await ann.call('updateGroup', { params, body: { join_mode: 'request' } });
  await (await quickUser(server, 'Eve')).call('joinGroup', { body: await invite() });
  expect(await bodies(cat)).toEqual(['Dan liked your moment', 'Dan replied to your moment: Nice']);
  expect(await bodies(ann)).toEqual(['Cat added a story', 'Eve asked to join']);
});
