import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { countTo, inChat, newChat, received } from '../../../test/chatting';
import { newGroup, startServer, type TestServer } from '../../../test/harness';
import { memberships, users } from '../../db/schema';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const openDirect = (from, to) => from.call('openDirect', { body: { user_id: to.id } });

async function bothPages(user, endpoint) {
  const first = await user.call(endpoint);
  const second = await user.call(endpoint, { query: { cursor: first.next_cursor } });
  expect([first.items.length, second.next_cursor]).toEqual([50, null]);
  return [...first.items, ...second.items];
}

describe('the list of chats', () => {
  test('shows groups and direct threads as each person sees them', async () => {
    const { ann, ben, group } = await newChat(server);
    await openDirect(ann, ben);
    await openDirect(ben, ann);
    await ann.say('old');
    await ann.say('new');
    for (const [me, other, role, unread_count] of [
      [ann, ben, 'owner', 0],
      [ben, ann, 'member', 2],
    ]) {
      const { items } = await me.call('listConversations');
      expect(items.sort((a, b) => a.kind.localeCompare(b.kind))).toMatchObject([
        { kind: 'direct', group: null, peer: { id: other.id }, last_message: null, stamp: 0 },
        { group: { id: group.id, role }, peer: null, last_message: { body: 'new' }, unread_count },
      ]);
    }
  });

  test('pages without missing any', async () => {
    const user = await server.newUser();
    const groups = await Promise.all(countTo(53).map(() => newGroup(user)));
    const listed = await bothPages(user, 'listConversations');
    expect(listed.map(({ id }) => id)).toEqual(groups.map((group) => group.conversation_id).sort());
  });

  test('drops a group once its member is removed', async () => {
    const { ben, removeBen } = await newChat(server);
    await removeBen();
    expect((await ben.call('listConversations')).items).toEqual([]);
    for (const read of [ben.summary, ben.history, () => ben.changes(0)])
      await expect(read()).rejects.toMatchObject({ status: 404 });
  });
});

describe('unread counts', () => {
  test('leave out deleted messages and blocked senders', async () => {
    const { ann, ben } = await newChat(server);
    await ann.say();
    await ann.erase(await ann.say());
    expect((await ben.summary()).unread_count).toBe(1);
    await ben.call('block', { params: { id: ann.id } });
    expect((await ben.summary()).unread_count).toBe(0);
  });

  test('agree with their stamp while messages arrive, and stop at 100', async () => {
    const { ann, ben } = await newChat(server);
    await ann.say();
    const talking = (async () => {
      while ((await ann.say()).seq < 110);
    })();
    for (let stamp = 0; stamp < 110;) {
      const summary = await ben.summary();
      stamp = summary.stamp;
      expect(summary).toMatchObject({
        unread_count: Math.min(stamp, 100),
        last_message: { stamp },
      });
    }
    await talking;
  });

  test('start at nothing for a newcomer, who still sees the history', async () => {
    const { ann, chatId, admit } = await newChat(server);
    await ann.say();
    const cy = await inChat(await server.newUser(), chatId);
    await admit(cy);
    expect((await cy.summary()).unread_count).toBe(0);
    expect(await cy.history()).toHaveLength(1);
  });

  test("follow a marker that reaches one's other devices, never going back or past the end", async () => {
    const { ann, ben, chatId } = await newChat(server);
    await Promise.all(countTo(3).map(() => ann.say()));
    for (const seq of [2, 1, 2, 999])
      await ben.call('markRead', { params: { id: chatId }, body: { seq } });
    await ann.say();
    expect(await ben.summary()).toMatchObject({ read_seq: 3, unread_count: 1 });
    expect(await received(ben.socket, 'read.changed')).toMatchObject([
      { read_seq: 2 },
      { read_seq: 3 },
    ]);
    expect(await received(ann.socket, 'read.changed')).toEqual([]);
  });
});

describe('direct threads', () => {
  test('reach the other person only with their first message', async () => {
    const { ann, ben } = await newChat(server);
    const threadsOf = async (user) =>
      (await user.call('listConversations')).items.filter(({ kind }) => kind === 'direct');
    const { id } = await openDirect(ann, ben);
    expect([await threadsOf(ann), await threadsOf(ben)]).toMatchObject([[{ id }], []]);
    await (await inChat(ann, id)).say();
    expect(await threadsOf(ben)).toMatchObject([{ id, unread_count: 1 }]);
  });

  test('two first messages at once land in one thread', async () => {
    const { ann, ben } = await newChat(server);
    async function greet(from, to) {
      const speaker = await inChat(from, (await openDirect(from, to)).id);
      await speaker.say();
      return speaker;
    }
    const [one, other] = await Promise.all([greet(ann, ben), greet(ben, ann)]);
    expect(await one.history()).toHaveLength(2);
    expect(await other.history()).toEqual(await one.history());
  });

  test('need a shared group to start, but not to go on', async () => {
    const { ann, ben, admit, removeBen } = await newChat(server);
    const cy = await server.newUser();
    await expect(openDirect(cy, ann)).rejects.toMatchObject({ status: 404 });
    await expect(openDirect(ann, ann)).rejects.toMatchObject({ status: 400 });
    await admit(cy);
    const { id } = await openDirect(ann, ben);
    await removeBen();
    await expect(openDirect(cy, ben)).rejects.toMatchObject({ status: 404 });
    expect((await openDirect(ben, ann)).id).toBe(id);
    const ack = await (await inChat(ben, id)).say();
    expect((await ann.erase(ack)).status).toBe(403);
    await expect((await inChat(cy, id)).history()).rejects.toMatchObject({ status: 404 });
  });

  test('a block stops them both ways, until it is lifted', async () => {
    const { ann, ben } = await newChat(server);
    const params = { id: ben.id };
    await ann.call('block', { params });
    await expect(openDirect(ben, ann)).rejects.toMatchObject({ code: 'blocked' });
    expect((await ben.call('listContacts')).items).toEqual([]);
    await ann.call('unblock', { params });

    const { id } = await openDirect(ben, ann);
    const pair = [await inChat(ann, id), await inChat(ben, id)];
    const ack = await pair[0].say();
    await ann.call('block', { params });
    for (const person of pair) {
      expect((await person.say()).error.code).toBe('blocked');
      expect((await person.react(ack, '👍')).status).toBe(403);
      expect(await person.history()).toHaveLength(1);
    }
    expect((await ben.say('in the group')).seq).toBe(1);
    await ann.call('unblock', { params });
    expect((await pair[1].say()).seq).toBe(2);
  });

  test('contacts come by name, each once, and can be searched', async () => {
    const { ann, ben, group } = await newChat(server);
    await newGroup(ann, ben);
    const now = new Date();
    const cousins = countTo(55).map((n) => ({
      id: randomUUID(),
      displayName: `cousin ${n + 10}`,
      createdAt: now,
    }));
    await server.ctx.db.insert(users).values(cousins);
    await server.ctx.db.insert(memberships).values(
      cousins.map(({ id }) => ({
        groupId: group.id,
        userId: id,
        role: 'member',
        state: 'active',
        joinedAt: now,
      })),
    );
    const names = (await bothPages(ann, 'listContacts')).map((person) => person.display_name);
    expect(names).toEqual(['Ben', ...cousins.map(({ displayName }) => displayName)]);
    expect((await ann.call('listContacts', { query: { q: 'bE' } })).items).toMatchObject([
      { id: ben.id },
    ]);
    expect((await ann.call('listContacts', { query: { q: '%' } })).items).toEqual([]);
  });
});
