import { randomUUID } from 'node:crypto';
import { ServerFrame } from '@pgc/shared';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { answerTo, countTo, inChat, newChat, received, sendFrame } from '../../../../test/chatting';
import { makePdf, makePhoto } from '../../../../test/fixtures';
import { newGroup, startServer, type TestServer } from '../../../../test/harness';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

test('a send is acknowledged, reaches every member and reads back the same', async () => {
  const { ann, ben } = await newChat(server);
  const body = '  "Zoë" \\ \'; -- $1 {a,b} 👩‍👩‍👧\n\u2028مرحبا ';
  const ack = await ann.say(body, { mention_ids: [ben.id, randomUUID()] });
  const event = await ben.socket.next('message.new');
  expect(ServerFrame.parse(event)).toEqual(event);
  expect(event).toMatchObject({
    stamp: 1,
    message: { id: ack.message_id, seq: ack.seq, body, sender_id: ann.id, mention_ids: [ben.id] },
  });
  expect(await ann.socket.next('message.new')).toEqual(event);
  expect(await ben.history()).toEqual([event.message]);
});

test('a burst to two chats keeps its order and leaves no hole', async () => {
  const { ann, ben, chatId } = await newChat(server);
  const chatIds = [chatId, (await newGroup(ann, ben)).conversation_id];
  for (const n of countTo(600)) for (const id of chatIds) ann.socket.send(sendFrame(id, `${n}`));
  await expect.poll(() => received(ben.socket, 'message.new')).toHaveLength(1200);
  for (const id of chatIds) {
    const events = ben.socket.frames.filter(({ message }) => message?.conversation_id === id);
    expect(events.map(({ stamp }) => stamp)).toEqual(countTo(600));
    expect(events.map(({ message }) => Number(message.body))).toEqual(countTo(600));
  }
});

test('repeats within a batch and from a second socket make one message', async () => {
  const { ann, ben, chatId } = await newChat(server);
  const tablet = await ann.connect();
  await ann.say('first');
  const frame = sendFrame(chatId, 'once');
  const [first, ...others] = await Promise.all(
    [ann.socket, ann.socket, tablet, ann.socket].map((socket) => answerTo(socket, frame)),
  );
  expect(others).toEqual([first, first, first]);
  expect([first.seq, (await ann.say()).seq]).toEqual([2, 3]);
  expect(await received(ben.socket, 'message.new')).toHaveLength(3);
});

test('two people may use the same client id', async () => {
  const { ann, ben } = await newChat(server);
  const { client_id } = await ann.say();
  expect(await ben.say('mine', { client_id })).toMatchObject({ type: 'message.ack', seq: 2 });
});

test('a repeat gets its first ack after deletion, removal, a restart and a week', async () => {
  const { ann, ben, chatId, removeBen } = await newChat(server);
  const frame = sendFrame(chatId);
  const ack = await answerTo(ben.socket, frame);
  await ben.erase(ack);
  await removeBen();
  await server.restart(() => server.clock.advance(7 * 24 * 3600_000));
  expect(await answerTo(await ben.connect(), frame)).toEqual(ack);
  expect(await ann.history()).toMatchObject([{ deleted: true }]);
});

test('a stranger is answered as if the chat did not exist, until they join', async () => {
  const { ann, chatId, admit } = await newChat(server);
  const cy = await inChat(await server.newUser(), chatId);
  await ann.say('before');
  const { error } = await cy.say();
  expect(error.code).toBe('not_found');
  expect((await answerTo(cy.socket, sendFrame(randomUUID()))).error).toEqual(error);

  await admit(cy);
  await ann.say('welcome');
  await cy.say('thanks');
  const events = await received(cy.socket, 'message.new');
  expect(events.map(({ message }) => message.body)).toEqual(['welcome', 'thanks']);
});

test('removal in the midst of sending cuts off writing and reading at the same place', async () => {
  const { ann, ben, removeBen } = await newChat(server);
  const other = await newGroup(ann, ben);
  let refused = false;
  const benAcks = [];
  const talking = Promise.all([
    (async () => {
      while (!refused) await ann.say();
    })(),
    (async () => {
      for (let ack = await ben.say(); !ack.error; ack = await ben.say()) benAcks.push(ack);
      refused = true;
    })(),
  ]);
  await ben.socket.next(({ stamp }) => stamp === 20);
  await removeBen();
  const { stamp: afterRemoval } = await ann.summary();
  await talking;
  await ann.say('not for Ben');

  const seen = (await received(ben.socket, 'message.new')).map(({ stamp }) => stamp);
  expect(seen).toEqual(countTo(seen.length));
  expect(seen.length).toBeLessThanOrEqual(afterRemoval);
  expect(benAcks.at(-1).seq).toBeLessThanOrEqual(seen.length);
  expect((await answerTo(ben.socket, sendFrame(other.conversation_id))).seq).toBe(1);
});

test('attachments keep their order, and a reply quotes its original', async () => {
  const { ann, ben } = await newChat(server);
  const photo = await ann.upload(await makePhoto(), 'beach.jpg');
  const pdf = await ann.upload(makePdf(), 'ticket.pdf');
  const original = await ann.say('', { attachment_ids: [pdf.id, photo.id] });
  await ben.say('Thanks', { reply_to: original.message_id });
  const history = await ben.history();
  expect(history[0].attachments).toEqual([pdf, photo]);
  expect(history[1].quote).toMatchObject({
    seq: 1,
    sender_id: ann.id,
    attachment_kind: 'document',
  });
  expect((await received(ben.socket, 'message.new')).map(({ message }) => message)).toEqual(
    history,
  );
});

test('refused sends harm none of those batched with them', async () => {
  const { ann, ben } = await newChat(server);
  const elsewhere = await answerTo(ann.socket, sendFrame((await newGroup(ann)).conversation_id));
  const bensFile = await ben.upload(Buffer.from('notes'), 'notes.txt');
  const answers = await Promise.all([
    ann.say('one'),
    ann.say('x', { reply_to: elsewhere.message_id }),
    ann.say('x', { reply_to: randomUUID() }),
    ann.say('x', { attachment_ids: [bensFile.id] }),
    ann.say('x', { attachment_ids: [randomUUID()] }),
    ann.say('two'),
  ]);
  expect(answers.map(({ seq, error }) => seq ?? error.code)).toEqual([
    1,
    'invalid',
    'invalid',
    'attachment_missing',
    'attachment_missing',
    2,
  ]);
});

test('when the database fails one send, the others are stored and it can be retried', async () => {
  const { ann, chatId } = await newChat(server);
  const { db } = server.ctx;
  await db.execute(sql`alter table messages add constraint fails check (body <> 'unlucky')`);
  const frames = ['one', 'unlucky', 'two'].map((body) => sendFrame(chatId, body));
  const answers = await Promise.all(frames.map((frame) => answerTo(ann.socket, frame)));
  await db.execute(sql`alter table messages drop constraint fails`);
  expect(answers.map(({ seq, error }) => seq ?? error.code)).toEqual([1, 'unavailable', 2]);
  expect((await answerTo(ann.socket, frames[1])).seq).toBe(3);
});

test('a cancelled send is refused when it arrives, however much later', async () => {
  const { ann, chatId } = await newChat(server);
  const frame = sendFrame(chatId);
  expect([(await ann.cancel(frame)).status, (await ann.cancel(frame)).status]).toEqual([204, 204]);
  await ann.say('meanwhile');
  expect((await answerTo(ann.socket, frame)).error.code).toBe('cancelled');
  expect(await ann.history()).toHaveLength(1);
});

test('whichever of a send and its cancellation comes first, no message remains', async () => {
  const { ann, ben, chatId } = await newChat(server);
  await ann.cancel(await ann.say());
  for (const round of countTo(30)) {
    const frame = sendFrame(chatId);
    const cancelling = ann.cancel(frame);
    for (let lag = 0; lag < round % 6; lag++) await received(ann.socket, 'pong');
    await answerTo(ann.socket, frame);
    expect((await cancelling).status).toBe(204);
  }
  expect((await ben.history()).filter(({ deleted }) => !deleted)).toEqual([]);
});
