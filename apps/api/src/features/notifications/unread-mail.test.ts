import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@pgc/shared';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { inChat, newChat, received } from '../../../test/chatting';
import { at, quickUser } from '../../../test/family';
import { firstRelease, startOnFirstRelease } from '../../../test/first-release';
import { startSmtp } from '../../../test/fixtures/smtp';
import { connectSocket, newGroup, spawnServer, startServer } from '../../../test/harness';
import { temporary } from '../../../test/temporary';
import { setDisabled } from '../accounts/administration';

const env = { UNREAD_MAIL_SECONDS: '600' };
const DEVICE = { push_token: 'local', platform: 'test' };

/** Gives a function that lets time pass, and waits for all that the server then does. */
function timeOf(server) {
  const background = vi.spyOn(server.ctx, 'inBackground');
  return async (ms = 11 * MINUTE) => {
    for (const step of [0, ms]) {
      server.clock.advance(step);
      await Promise.all(background.mock.calls.flat());
      await server.ctx.jobs.drain();
    }
  };
}

let server;
let pass;
beforeAll(async () => {
  server = await startServer(env);
  pass = timeOf(server);
});
afterAll(() => server.stop());

const mailsTo = async ({ email }) => (await server.mails()).filter(({ to }) => to === email);
const mailCounts = (users) => Promise.all(users.map(async (user) => (await mailsTo(user)).length));

async function withReaders(count: number) {
  const owner = await quickUser(server, 'Annabel');
  const readers = await Promise.all(Array.from({ length: count }, () => quickUser(server)));
  const group = await newGroup(owner, ...readers);
  const chat = { id: group.conversation_id };
  return { ann: await inChat(owner, chat.id), readers, group, chat };
}

test('one mail gives a count and a link, until the person comes back or a day passes', async () => {
  const { ann, readers, group } = await withReaders(2);
  const [away, returning] = readers;
  await ann.say('Secret');
  await ann.call('createPost', at(group, { kind: 'update', text: 'Secret' }));
  await pass(9 * MINUTE);
  await ann.say('Secret');
  expect(await mailCounts(readers)).toEqual([0, 0]);
  await pass(2 * MINUTE);
  const [mail] = await mailsTo(away);
  expect(mail.subject).toContain('3 unread');
  expect(mail.text).toContain(`${server.url}/`);
  expect(JSON.stringify(mail)).not.toMatch(/Secret|Annabel|Family|Someone/);

  await (await returning.connect()).close();
  await pass();
  expect(await mailCounts(readers)).toEqual([1, 1]);
  await ann.say();
  await pass();
  expect(await mailCounts(readers)).toEqual([1, 2]);
  await pass(DAY);
  await pass(DAY);
  expect(await mailCounts([...readers, ann])).toEqual([2, 2, 0]);
});

test('news outside the chat brings a mail too', async () => {
  const { ann, readers, group } = await withReaders(1);
  await ann.call('createPost', at(group, { kind: 'update', text: 'News' }));
  await pass();
  expect(await mailCounts([...readers, ann])).toEqual([1, 0]);
});

test('only a device that has had the notification spares its owner the mail', async () => {
  const { ann, readers } = await withReaders(6);
  const [live, fetching, reporting, frozen, dead, unregistered] = readers;
  for (const user of readers.slice(0, -1)) {
    const sends_receipts = user === reporting || user === frozen;
    await user.call('registerDevice', { body: { ...DEVICE, sends_receipts } });
  }
  const [plain, app] = await Promise.all(
    [live, reporting, frozen, unregistered].map((user) => user.connect()),
  );
  await connectSocket(server.url, dead.token, { autoPong: false });

  await ann.say();
  await plain.next('notification');
  await plain.close();
  const { notification } = await app.next('notification');
  app.send({ type: 'ping', notified_through: notification.created_at });
  await received(app, 'pong');
  for (const user of [fetching, unregistered]) await user.call('listNotifications');
  await pass();
  expect(await mailCounts(readers)).toEqual([0, 0, 0, 1, 1, 1]);
});

test('reading, switches, mutes, blocks and the state of the account each stop it', async () => {
  const { ann, readers, group, chat } = await withReaders(9);
  const { seq } = await ann.say();
  const steps = [
    (user) => user.call('markRead', at(chat, { seq })),
    (user) => user.call('updateNotificationPrefs', { body: { unread_mail: false } }),
    (user) => user.call('updateNotificationPrefs', { body: { messages: false } }),
    (user) => user.call('muteGroup', at(group, { muted: true })),
    (user) => user.call('block', at(ann)),
    (user) => user.call('leaveGroup', at(group)),
    (user) => user.call('requestDeletion', { body: { password: user.password } }),
    (user) => setDisabled(server.ctx, user.email, true),
  ];
  await pass(MINUTE);
  for (const [index, step] of steps.entries()) await step(readers[index]);
  await pass();
  expect(await mailCounts(readers)).toEqual([...steps.map(() => 0), 1]);
});

test('opening the unsubscribe link changes nothing, and posting to it does', async () => {
  const { ann, readers } = await withReaders(1);
  const [ben] = readers;
  await ann.say();
  await pass();
  const [mail] = await mailsTo(ben);
  expect(mail.header('list-unsubscribe-post')).toBe('List-Unsubscribe=One-Click');
  const link = mail.header('list-unsubscribe').slice(1, -1);
  const isOn = async () => (await ben.call('getNotificationPrefs')).unread_mail;

  expect(await (await fetch(link)).text()).toContain('<form method="post">');
  for (const token of [randomUUID(), 'nonsense'])
    expect((await server.request('POST', `/unsubscribe?token=${token}`)).status).toBe(404);
  for (const body of [new URLSearchParams(), new FormData()]) {
    expect(await isOn()).toBe(true);
    body.set('List-Unsubscribe', 'One-Click');
    expect((await fetch(link, { method: 'POST', body })).status).toBe(200);
    expect(await isOn()).toBe(false);
    await ben.call('updateNotificationPrefs', { body: { unread_mail: true } });
  }
});

test('a kill -9 straight after the ack loses no mail', async () => {
  const spawned = await temporary(spawnServer({ UNREAD_MAIL_SECONDS: '1' }));
  const { ann, ben } = await newChat(spawned);
  await ann.say();
  await spawned.kill();
  await spawned.start();
  await expect
    .poll(async () => (await spawned.mails()).at(-1), { timeout: MINUTE })
    .toMatchObject({ to: ben.email, subject: expect.stringContaining('1 unread') });
});

test('nothing that 0.1.0 stored is notified or mailed', async () => {
  const smtp = await temporary(startSmtp());
  const upgraded = await temporary(startOnFirstRelease({ ...env, SMTP_URL: smtp.url }));
  const { ann, ben, cat } = upgraded;
  const passThere = timeOf(upgraded);
  const unreadMails = () => smtp.mails.filter(({ subject }) => subject.includes('unread'));
  await ben.call('addReaction', { params: { id: firstRelease.messageIds.pdf, emoji: '🎉' } });
  for (const user of [ann, ben, cat])
    expect((await user.call('listNotifications')).items).toEqual([]);
  await passThere();
  expect(unreadMails()).toEqual([]);

  await (await inChat(ann, firstRelease.chatId)).say();
  await passThere();
  const mail = unreadMails().find(({ to }) => to === ben.email);
  expect(mail.subject).toContain('1 unread');
  expect(mail.header('list-unsubscribe')).toMatch(/^<http\S+token=[\w-]+>$/);
});
