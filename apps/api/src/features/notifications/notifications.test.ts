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
  await server.ctx.jobs.drain();
  return (await received(socket, 'notification')).map((frame) => frame.notification);
}
const bodies = async (user) => (await notified(user)).map(({ body }) => body).sort();
const missed = async (user) =>
  (await user.call('listNotifications')).items.map(({ body }) => body).sort();

/** The socket and the route must agree. */
async function expectTold(user, expected: string[]) {
  expect(await bodies(user)).toEqual(expected);
  expect(await missed(user)).toEqual(expected);
}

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
  await expectTold(family.cat, Object.values(oneOfEach));
  await expectTold(family.ann, []);
  expect(await missed(family.ben)).toEqual(Object.values(oneOfEach));
  expect(await bodies(unregistered)).toEqual([]);
});

test.each(Object.keys(oneOfEach))('turning off %s silences that type alone', async (type) => {
  const family = await withDevices();
  await family.cat.call('updateNotificationPrefs', { body: { [type]: false } });
  await doOneOfEach(family);
  await expectTold(
    family.cat,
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
  await expectTold(family.cat, []);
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
  await expectTold(cat, ['Ann: 30']);
  expect(await allPages(cat, 'listActivity')).toMatchObject([{ excerpt: '30' }]);
  expect((await notified(dan)).at(-1).body).toBe('Ann: 60');
  expect(await dan.call('listNotifications')).toMatchObject({
    items: [{ body: 'Ann: 60', count: 60 }],
    count: 60,
  });
});

test('likes and replies notify the author, and join requests the admins', async () => {
  const { ann, cat, dan, params, invite } = await withDevices();
  const post = await cat.call('createPost', { params, body: { kind: 'story', text: 'Fleeting' } });
  await dan.call('likePost', at(post, { liked: true }));
  await dan.call('createReply', at(post, { text: 'Nice' }));
  await ann.call('updateGroup', { params, body: { join_mode: 'request' } });
  await (await quickUser(server, 'Eve')).call('joinGroup', { body: await invite() });
  await expectTold(cat, ['Dan liked your moment', 'Dan replied to your moment: Nice']);
  await expectTold(ann, ['Cat added a story', 'Eve asked to join']);
});

test('with Mentions off a mention is silent, and an edit notifies nobody', async () => {
  const { ann, cat, dan } = await withDevices();
  await cat.call('updateNotificationPrefs', { body: { mentions: false } });
  const { message_id: id } = await ann.say('@Cat', { mention_ids: [cat.id] });
  await expectTold(dan, ['Ann: @Cat']);
  await ann.call('editMessage', at({ id }, { body: '@Cat and @Dan' }));
  await expectTold(cat, []);
  expect(await bodies(dan)).toEqual(['Ann: @Cat']);
});

test('like, unlike, like notifies once', async () => {
  const { cat, dan, params } = await withDevices();
  const post = await cat.call('createPost', { params, body: { kind: 'update', text: 'News' } });
  const like = (liked) => dan.call('likePost', at(post, { liked }));
  for (const liked of [true, false, true]) await like(liked);
  await expectTold(cat, ['Dan liked your moment']);
  await like(false);
  expect(await missed(cat)).toEqual([]);
  await like(true);
  await expectTold(cat, ['Dan liked your moment']);
});

test('a like that is withdrawn just as it is being told is told when it returns', async () => {
  const { cat, dan, params } = await withDevices();
  const post = await cat.call('createPost', { params, body: { kind: 'update', text: 'News' } });
  const like = (liked) => dan.call('likePost', at(post, { liked }));
  await expectTold(cat, []);

  const pool = server.ctx.db.$client;
  const query = pool.query.bind(pool);
  const spy = vi.spyOn(pool, 'query').mockImplementation(async (statement, values) => {
    const result = await query(statement, values);
    if (statement.name === 'undispatched_entries' && result.rowCount > 0) {
      spy.mockRestore();
      await like(false);
    }
    return result;
  });
  await like(true);
  await expectTold(cat, []);
  await like(true);
  await expectTold(cat, ['Dan liked your moment']);
});

test('what was missed follows reading, deletion and settings as they are now', async () => {
  const family = await withDevices();
  const { ann, ben, cat, dan, group, chatId } = family;
  const mention = await ann.say('@Ben', { mention_ids: [ben.id] });
  await doOneOfEach(family);
  await ann.erase(await ann.say('Regretted'));
  expect((await ben.call('listNotifications')).count).toBe(5);
  expect(await missed(ben)).toEqual([...Object.values(oneOfEach), 'Ann: @Ben'].sort());

  await ben.call('markRead', at({ id: chatId }, { seq: mention.seq }));
  await ben.call('markActivitySeen', { body: { through: server.clock.now().toISOString() } });
  expect(await missed(ben)).toEqual([oneOfEach.moments, oneOfEach.messages]);
  await ben.call('markRead', at({ id: chatId }, { seq: mention.seq + 1 }));
  await ben.call('markNotificationsRead', { body: { kind: 'post', id: group.id } });
  await cat.call('muteGroup', at(group, { muted: true }));
  await dan.call('block', at(ann));
  for (const user of [ben, cat, dan]) expect(await missed(user)).toEqual([]);
});

test.each([
  [true, 'Your request to join was approved'],
  [false, 'Your request to join was declined'],
])('an answered request leaves the admins and waits for the applicant', async (approve, answer) => {
  const { ann, ben, params, invite, seat } = await newFamily(server);
  const eve = await quickUser(server, 'Eve');
  await ann.call('updateGroup', { params, body: { join_mode: 'request' } });
  await eve.call('joinGroup', { body: await invite() });
  await ann.call('answerJoinRequest', { params: seat(eve), body: { approve } });
  expect(await missed(ben)).toEqual([]);
  expect(await missed(eve)).toEqual([answer]);
});
