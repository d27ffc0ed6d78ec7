import { and, eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { answerTo, newChat, received, sendFrame } from '../../../../test/chatting';
import { at } from '../../../../test/family';
import { startServer, type TestServer } from '../../../../test/harness';
import { lockConversation } from '../../../db/conversation-locks';
import { cancelledSends, conversations, files, memberships, messages } from '../../../db/schema';
import { changeGroup } from '../../groups/change-group';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

/** On PostgreSQL a send waits for the row; on the embedded database, for the one connection. */
async function isSomeoneWaiting(tx) {
  const { rows } = await tx.execute(
    sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`,
  );
  return rows.length > 0 || server.ctx.db.$client.waitingCount > 0;
}

/** Commits `change` after `send` has set out and before it can finish. */
async function overtake(chatId: string, send, change) {
  let answer;
  await server.ctx.db.transaction(async (tx) => {
    await lockConversation(tx, chatId);
    answer = send();
    await expect.poll(() => isSomeoneWaiting(tx)).toBe(true);
    await change(tx);
  });
  return answer;
}

const removal = (groupId: string, userId: string) => (tx) =>
  tx
    .update(memberships)
    .set({ state: 'removed' })
    .where(and(eq(memberships.groupId, groupId), eq(memberships.userId, userId)));

test("a send overtaken by its sender's removal is refused", async () => {
  const { ben, group, chatId } = await newChat(server);
  await ben.say();
  const answer = await overtake(chatId, () => ben.say(), removal(group.id, ben.id));
  expect(answer.error.code).toBe('not_found');
});

test("a send overtaken by a reader's removal does not reach them", async () => {
  const { ann, ben, group, chatId } = await newChat(server);
  await ann.say();
  expect((await overtake(chatId, () => ann.say(), removal(group.id, ben.id))).seq).toBe(2);
  expect(await received(ben.socket, 'message.new')).toHaveLength(1);
});

test('a send overtaken by its cancellation is refused', async () => {
  const { ann, chatId } = await newChat(server);
  await ann.say();
  const frame = sendFrame(chatId);
  const answer = await overtake(
    chatId,
    () => answerTo(ann.socket, frame),
    (tx) => tx.insert(cancelledSends).values({ senderId: ann.id, clientId: frame.client_id }),
  );
  expect(answer.error.code).toBe('cancelled');
});

test('a reply overtaken by the deletion of its original does not repeat the text', async () => {
  const { ann, ben, chatId } = await newChat(server);
  const { message_id } = await ann.say('regretted');
  await overtake(
    chatId,
    () => ben.say('What?', { reply_to: message_id }),
    (tx) => tx.update(messages).set({ deleted: true, body: '' }).where(eq(messages.id, message_id)),
  );
  const { message } = await ann.socket.next(({ stamp }) => stamp === 2);
  expect(message.quote).toMatchObject({ deleted: true, excerpt: '' });
});

test('a send overtaken by the erasure of its file is told to upload it again', async () => {
  const { ann } = await newChat(server);
  const { id } = await ann.upload(Buffer.from('notes'), 'notes.txt');
  let answer;
  await server.ctx.db.transaction(async (tx) => {
    await tx.delete(files).where(eq(files.id, id));
    answer = ann.say('', { attachment_ids: [id] });
    await expect.poll(() => isSomeoneWaiting(tx)).toBe(true);
  });
  expect((await answer).error.code).toBe('attachment_missing');
});

test("likes and votes leave a chat's sends on the short path", async () => {
  const { ann, group, chatId } = await newChat(server);
  const chatRow = () =>
    server.ctx.db.select().from(conversations).where(eq(conversations.id, chatId));
  const before = await chatRow();
  const post = await ann.call('createPost', at(group, { kind: 'update', text: 'Hello' }));
  await ann.call('likePost', at(post, { liked: true }));
  const poll = await ann.call('createPoll', at(group, { question: 'When?', options: ['a', 'b'] }));
  await ann.call('vote', at(poll, { option_ids: [poll.options[0].id] }));
  expect(await chatRow()).toEqual(before);
});

// The embedded database runs one transaction at a time, so nothing there ever meets a lock.
const onPostgres = test.runIf(process.env.TEST_DATABASE_URL);

onPostgres('a chat goes on while its group is being changed', async () => {
  const { ann, group } = await newChat(server);
  expect((await changeGroup(server.ctx, group.id, () => ann.say())).seq).toBe(1);
});

onPostgres('a locked chat holds up no other, and keeps its own order', async () => {
  const [locked, free] = await Promise.all([newChat(server), newChat(server)]);
  await Promise.all([locked.ann.say(), free.ann.say()]);
  const held = [];
  await server.ctx.db.transaction(async (tx) => {
    await lockConversation(tx, locked.chatId);
    for (const seq of [2, 3, 4]) {
      held.push(locked.ann.say());
      expect((await free.ann.say()).seq).toBe(seq);
    }
  });
  held.push(locked.ann.say());
  expect((await Promise.all(held)).map(({ seq }) => seq)).toEqual([2, 3, 4, 5]);
});
