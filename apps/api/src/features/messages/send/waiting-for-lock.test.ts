import { and, eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { answerTo, newChat, received, sendFrame } from '../../../../test/chatting';
import { startServer, type TestServer } from '../../../../test/harness';
import { lockConversation } from '../../../db/conversation-locks';
import { cancelledSends, files, memberships, messages } from '../../../db/schema';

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
