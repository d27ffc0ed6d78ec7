import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { answerTo, countTo, inChat, newChat, sendFrame } from '../../../test/chatting';
import { allPages, at, changeOf, quickUser } from '../../../test/family';
import { spawnServer, startServer, type TestServer } from '../../../test/harness';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const activityOf = (user) => allPages(user, 'listActivity');
const pollForm = { question: 'Where?', options: ['Sea', 'Hills'] };

test('mentions, replies, plans and polls appear newest first, each with what it opens', async () => {
  const { ann, ben, group, chatId } = await newChat(server);
  const { message_id: reply_to } = await ben.say('Anyone?');
  await ann.say('Me', { reply_to });
  const { seq } = await ann.say('@Ben\n  look', { reply_to, mention_ids: [ben.id, ann.id] });
  const plan = await ann.call(
    'createPlan',
    at(group, { title: 'Picnic', starts_at: '2999-01-01T12:00:00Z' }),
  );
  const poll = await ann.call('createPoll', at(group, pollForm));

  await expect
    .poll(() => activityOf(ben))
    .toMatchObject([
      {
        kind: 'poll',
        excerpt: 'Where?',
        target: { kind: 'poll', id: poll.id },
        group: { name: 'Family' },
      },
      { kind: 'plan', excerpt: 'Picnic', target: { kind: 'plan', id: plan.id } },
      {
        kind: 'mention',
        excerpt: '@Ben look',
        target: { conversation_id: chatId, group_id: group.id, seq },
      },
      { kind: 'message_reply', excerpt: 'Me', actor: { display_name: 'Ann' } },
    ]);
  expect(await activityOf(ann)).toEqual([]);
});

test('mentioning someone outside a chat shows them nothing, and deleting takes the entry away', async () => {
  const { ann, ben } = await newChat(server);
  const outsider = await quickUser(server);
  const sender = await inChat(
    ann,
    (await ann.call('openDirect', { body: { user_id: ben.id } })).id,
  );
  const sent = await sender.say('A secret', { mention_ids: [outsider.id, randomUUID(), ben.id] });
  await ben.socket.next(changeOf('activity'));
  expect(await activityOf(ben)).toMatchObject([{ group: null, excerpt: 'A secret' }]);
  expect(await activityOf(outsider)).toEqual([]);
  await sender.erase(sent);
  expect(await activityOf(ben)).toEqual([]);
});

test('acknowledged mentions survive a kill of the server, and a repeat adds none', async () => {
  const doomed = await spawnServer();
  onTestFinished(doomed.stop);
  const { ann, ben, chatId } = await newChat(doomed);
  const frames = countTo(5).map((n) => sendFrame(chatId, `@Ben ${n}`, { mention_ids: [ben.id] }));
  for (const frame of frames) await answerTo(ann.socket, frame);
  await doomed.kill();
  await doomed.start();
  expect(await answerTo(await ann.connect(), frames[4])).toMatchObject({ seq: 5 });
  expect(await activityOf(ben)).toHaveLength(5);
});

test('a block hides entries and stops new ones, and removal takes them all', async () => {
  const { ann, ben, group, removeBen } = await newChat(server);
  await ann.call('createPoll', at(group, pollForm));
  await ben.call('block', at(ann));
  await ann.call('createPoll', at(group, pollForm));
  expect(await activityOf(ben)).toEqual([]);
  await ben.call('unblock', at(ann));
  expect(await activityOf(ben)).toHaveLength(1);
  await removeBen();
  expect(await activityOf(ben)).toEqual([]);
});

test('entries count as new until they are seen, or their subject goes', async () => {
  const { ann, ben, group } = await newChat(server);
  const unseen = async () => (await ben.call('countUnseenActivity')).count;
  await ann.call('createPoll', at(group, pollForm));
  const [{ created_at: through }] = await activityOf(ben);
  server.clock.advance(1000);
  const later = await ann.call('createPoll', at(group, pollForm));
  expect(await unseen()).toBe(2);
  await ben.call('markActivitySeen', { body: { through } });
  expect(await activityOf(ben)).toMatchObject([{ seen: false }, { seen: true }]);
  expect(await unseen()).toBe(1);
  await ann.call('deletePoll', at(later));
  expect(await unseen()).toBe(0);
});
