import { DAY } from '@pgc/shared';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { answerTo, inChat, newChat, sendFrame } from '../../../test/chatting';
import { at, isErased } from '../../../test/family';
import { startSite } from '../../../test/fixtures';
import { newGroup, startServer } from '../../../test/harness';
import { statusOf } from '../../../test/stored';

let server, site;
beforeAll(async () => {
  [server, site] = await Promise.all([
    startServer({ LINK_PREVIEW_ALLOW: '127.0.0.1' }),
    startSite(),
  ]);
});
afterAll(() => Promise.all([site.stop(), server.stop()]));

const edit = (user, { message_id: id }, body) => user.attempt('editMessage', at({ id }, { body }));

test('one client_id is one message, over HTTP or the socket', async () => {
  const { ann, ben, chatId } = await newChat(server);
  const frame = sendFrame(chatId);
  const ack = await ann.call('sendMessage', at({ id: chatId }, frame));
  expect(await answerTo(ann.socket, frame)).toEqual({ type: 'message.ack', ...ack });
  expect(await ben.history()).toEqual([(await ben.socket.next('message.new')).message]);
});

test('an edit changes only the text, and reaches quotes, Activity and catching up', async () => {
  const { ann, ben } = await newChat(server);
  const file = await ann.upload(Buffer.from('a'), 'a.txt');
  const sent = await ann.say('Trian tickets', { attachment_ids: [file.id], mention_ids: [ben.id] });
  const { seq } = await ben.say('Thanks', { reply_to: sent.message_id });

  const { body: edited } = await edit(ann, sent, 'Train tickets');
  expect(edited).toMatchObject({
    body: 'Train tickets',
    edited_at: expect.any(String),
    attachments: [file],
  });
  expect((await ben.socket.next('message.updated')).message).toEqual(edited);
  expect((await ben.changes(seq)).messages).toEqual([edited]);
  expect((await ben.history())[1].quote.excerpt).toBe('Train tickets');
  expect((await ben.call('listActivity')).items).toMatchObject([{ excerpt: 'Train tickets' }]);
  expect((await edit(ann, sent, 'Train tickets')).body).toEqual(edited);
  expect((await edit(ann, sent, '')).status).toBe(200);
});

test('an edit can neither empty a message nor bring a deleted one back', async () => {
  const { ann } = await newChat(server);
  const sent = await ann.say();
  expect((await edit(ann, sent, ' ')).status).toBe(400);
  await ann.erase(sent);
  expect((await edit(ann, sent, 'Back')).status).toBe(404);
});

test('a card stays with its link, follows a new one, and never returns once turned down', async () => {
  const { ann } = await newChat(server);
  const [first, second, unwanted] = ['first', 'second', 'unwanted'].map((title) =>
    site.page(`/${title}`, { title }),
  );
  const cards = async () => {
    await server.ctx.jobs.drain();
    return (await ann.history()).map((message) => message.link_preview);
  };
  const sent = await ann.say(first);
  const [card] = await cards();
  await edit(ann, sent, `See ${first}`);
  await edit(ann, await ann.say(unwanted, { link_preview: false }), `See ${unwanted}`);
  expect(await cards()).toEqual([card, null]);

  await edit(ann, sent, second);
  expect(await cards()).toMatchObject([{ title: 'second' }, null]);
  expect(await statusOf(ann, card.image_url)).toBe(404);
});

async function forwardedFile() {
  const { ann, ben, removeBen } = await newChat(server);
  const file = await ann.upload(Buffer.from('Gate 4'), 'ticket.txt');
  const original = await ann.say('', { attachment_ids: [file.id] });
  const cat = await server.newUser('Cat');
  const elsewhere = await inChat(ben, (await newGroup(cat, ben)).conversation_id);
  const forward = () => elsewhere.say('', { attachment_ids: [file.id], forwarded: true });
  return { ann, cat, file, original, elsewhere, forward, removeBen };
}

test('a forward needs no upload, names nobody, and outlasts its original', async () => {
  const { ann, cat, file, original, elsewhere, forward } = await forwardedFile();
  expect(await statusOf(cat, file.url)).toBe(404);
  await forward();
  await ann.erase(original);
  const history = await elsewhere.history();
  expect(history).toMatchObject([{ forwarded: true, attachments: [file] }]);
  expect(JSON.stringify(history)).not.toContain(ann.id);
  expect(await statusOf(cat, file.url)).toBe(200);
});

test('a file that the sender may no longer read cannot be forwarded', async () => {
  const { forward, removeBen } = await forwardedFile();
  await removeBen();
  expect((await forward()).error.code).toBe('attachment_missing');
});

test("an erased account's file goes from other people's forwards too", async () => {
  const { ann, file, elsewhere, forward } = await forwardedFile();
  await forward();
  await ann.call('requestDeletion', { body: { password: ann.password } });
  server.clock.advance(31 * DAY);
  await server.runJob('erase-accounts');
  expect(await elsewhere.history()).toMatchObject([{ deleted: true, attachments: [] }]);
  expect(await isErased(server, file)).toBe(true);
});
