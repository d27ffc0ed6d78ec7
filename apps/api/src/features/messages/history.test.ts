import { toQuote } from '@pgc/shared';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { countTo, inChat, newChat, received } from '../../../test/chatting';
import { newGroup, startServer, type TestServer } from '../../../test/harness';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const span = ({ messages, has_more }) => [messages[0]?.seq, messages.at(-1)?.seq, has_more];

async function fetchAll(reader) {
  let page = await reader.page();
  const { stamp, messages } = page;
  while (page.has_more) {
    page = await reader.page({ before: messages[0].seq });
    messages.unshift(...page.messages);
  }
  return { stamp, messages };
}

async function catchUp(reader, cached) {
  const byId = new Map(cached.messages.map((message) => [message.id, message]));
  let page = { cursor: cached.stamp, has_more: true, messages: [] };
  while (page.has_more) {
    page = await reader.changes(page.cursor);
    for (const message of page.messages) byId.set(message.id, message);
  }
  const messages = [...byId.values()]
    .map((message) => ({
      ...message,
      quote: message.reply_to && toQuote(byId.get(message.reply_to)),
    }))
    .sort((a, b) => a.seq - b.seq);
  return { stamp: page.cursor, messages };
}

test('history comes in pages of 50, in either direction', async () => {
  const { ann, ben } = await newChat(server);
  expect(await ben.page()).toEqual({ messages: [], has_more: false, stamp: 0 });
  await Promise.all(countTo(120).map(() => ann.say()));
  expect(span(await ben.page())).toEqual([71, 120, true]);
  expect(span(await ben.page({ before: '' }))).toEqual([71, 120, true]);
  expect(span(await ben.page({ before: 51 }))).toEqual([1, 50, false]);
  expect(span(await ben.page({ after: 10 }))).toEqual([11, 60, true]);
  expect(span(await ben.page({ after: 70 }))).toEqual([71, 120, false]);
  for (const query of [{ before: -1 }, { before: 'x' }, { after: 1e30 }, { before: 9, after: 1 }])
    await expect(ben.page(query)).rejects.toMatchObject({ status: 400 });
});

test('300 messages, a deletion and a reaction while away are all caught up', async () => {
  const { ann, ben } = await newChat(server);
  const [first, second] = [await ann.say(), await ann.say()];
  const cached = await fetchAll(ben);
  await Promise.all([
    ...countTo(300).map(() => ann.say()),
    ann.erase(first),
    ann.react(second, '🎉'),
  ]);
  const caughtUp = await catchUp(ben, cached);
  expect([caughtUp.stamp, caughtUp.messages.length]).toEqual([304, 302]);
  expect(caughtUp).toEqual(await fetchAll(ben));
});

test('any earlier state plus the changes since equals a fresh fetch', async () => {
  const users = [await server.newUser(), await server.newUser()];
  const action = fc.record({
    kind: fc.constantFrom('say', 'reply', 'react', 'unreact', 'erase', 'cancel'),
    who: fc.nat(1),
    target: fc.nat(20),
    emoji: fc.constantFrom('👍', '🎉', '😂', '🙏'),
    text: fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }),
  });
  const roundsOfActions = fc.array(fc.array(action, { minLength: 1, maxLength: 5 }), {
    minLength: 2,
    maxLength: 6,
  });

  const property = fc.asyncProperty(roundsOfActions, async (rounds) => {
    const { conversation_id } = await newGroup(users[0], users[1]);
    const people = await Promise.all(users.map((user) => inChat(user, conversation_id)));
    const [, reader] = people;
    const acks = [await reader.say()];
    async function perform({ kind, who, target, emoji, text }) {
      const ack = acks[target % acks.length];
      if (kind !== 'say' && kind !== 'reply') return people[who][kind](ack, emoji);
      const reply_to = kind === 'reply' ? ack.message_id : null;
      acks.push(await people[who].say(`- ${text}`, { reply_to, link_preview: false }));
    }

    const states = [];
    for (const actions of rounds) {
      const [midway] = await Promise.all([fetchAll(reader), ...actions.map(perform)]);
      states.push(midway);
    }
    const fresh = await fetchAll(reader);
    for (const state of states) expect(await catchUp(reader, state)).toEqual(fresh);

    await received(reader.socket, 'pong');
    const stamps = reader.socket.frames.flatMap(({ stamp }) => stamp ?? []);
    expect(stamps.sort((a, b) => a - b)).toEqual(countTo(fresh.stamp));
    await Promise.all(people.map(({ socket }) => socket.close()));
  });
  await fc.assert(property, { seed: 2027, numRuns: 15 });
});
