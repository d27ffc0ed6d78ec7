import { cp } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { beginEpoch } from '../../../api/src/features/conversations/epochs';
import { inChat } from '../../../api/test/chatting';
import { at } from '../../../api/test/family';
import { newGroup, runCommand } from '../../../api/test/harness';
import { newFolder, removeFolder } from '../../../api/test/place';
import { bodiesOf, scenesOnOneServer, until } from '../../test/test-app';

const newScene = scenesOnOneServer({ DATABASE_URL: undefined });

/** Copies the running server's data folder, as a disk snapshot would. Resolves to how to go back. */
async function snapshot(server) {
  const copy = await newFolder();
  onTestFinished(() => removeFolder(copy));
  // The transaction holds the one connection, so nothing is written meanwhile.
  await server.ctx.db.transaction(() => cp(server.env.DATA_DIR, copy, { recursive: true }));
  return () =>
    server.restart(async () => {
      await removeFolder(server.env.DATA_DIR);
      await cp(copy, server.env.DATA_DIR, { recursive: true });
    });
}

/** The same with the `backup` and `restore` commands. */
async function backUp(server) {
  const folder = await newFolder();
  onTestFinished(() => removeFolder(folder));
  async function run(command) {
    const { ended } = runCommand([command, `${folder}/backup.tar.gz`], server.env);
    expect(await ended).toMatchObject({ code: 0 });
  }
  await server.restart(() => run('backup'));
  return () => server.restart(() => removeFolder(server.env.DATA_DIR).then(() => run('restore')));
}

function countRewinds({ account }) {
  const seen = { count: 0 };
  account.chats.events.serverRewound.subscribe(() => seen.count++);
  return seen;
}

test.each([
  ['in the run that the device last saw', snapshot, false],
  ['before a later start', snapshot, true],
  ['as a backup', backUp, false],
])('a device ends up equal to a server put back to a copy made %s', async (_, copy, restarts) => {
  const { app, server, ann, ben, chatId, stored } = await newScene();
  await ben.say('kept');
  const goBack = await copy(server);
  if (restarts) await server.restart();
  const lostGroup = await newGroup(ann);
  const benBefore = await inChat(ben, chatId);
  for (const body of ['lost 1', 'lost 2']) await benBefore.say(body);
  await until(() => app.messages(chatId).length === 3 && app.summary(lostGroup.conversation_id));
  app.goOffline();
  app.account.chats.markRead(chatId, 3);
  await app.send(chatId, 'unsent');
  await until(() => app.storedText().includes('readSeq\\":3'));
  await app.restart();

  await goBack();
  const benAfter = await inChat(ben, chatId);
  for (const body of ['new 1', 'new 2', 'new 3']) await benAfter.say(body);
  const rewinds = countRewinds(app);
  app.goOnline();

  await app.drained();
  expect(bodiesOf(await stored())).toEqual(['kept', 'new 1', 'new 2', 'new 3', 'unsent']);
  await expect.poll(() => app.messages(chatId)).toEqual(await stored());
  expect(await ann.summary()).toMatchObject({ read_seq: 0, unread_count: 4 });
  await expect
    .poll(() => Object.values(app.account.chats.list.getState().byId))
    .toEqual([await ann.summary()]);
  await expect.poll(app.storedText).not.toContain('lost 1');
  expect(rewinds.count).toBe(1);
});

test('a lost reaction is noticed, though another has taken its very stamp', async () => {
  const { app, server, ben, chatId, stored } = await newScene();
  const message = await ben.say('kept');
  const goBack = await snapshot(server);
  await ben.react(message, '👍');
  await until(() => app.window(chatId).stamp === 2);
  app.goOffline();
  await goBack();
  await ben.react(message, '🎉');
  app.goOnline();
  await expect.poll(() => app.messages(chatId)).toEqual(await stored());
});

test("neither a restart nor another server's start makes a device fetch again", async () => {
  const { app, proxy, server, ann, ben, chatId } = await newScene();
  const rewinds = countRewinds(app);
  proxy.requests.length = 0;
  await ben.react(await ben.say('one'), '👍');
  await beginEpoch(server.ctx.db);
  const last = await ben.say('two');
  await until(() => app.messages(chatId).length === 2);
  await app.account.chats.refresh();

  await ben.react(last, '👍');
  await until(() => app.window(chatId).stamp === 4);
  app.goOffline();
  app.account.chats.markRead(chatId, last.seq);
  await server.restart();
  app.goOnline();
  await expect.poll(async () => (await ann.summary()).read_seq).toBe(last.seq);

  expect(rewinds.count).toBe(0);
  expect(proxy.requests.filter((line) => line.startsWith('GET /conversations'))).toEqual([]);
});

/** Lets the device follow its chats for a while before it can compare them with the server's. */
async function followBeforeComparing(app, meanwhile) {
  app.proxy.onRequest = (line) => line === 'POST /conversations/sync' && 502;
  app.goOnline();
  await until(app.account.socket.isOnline);
  await meanwhile();
  app.goOffline();
  await until(() => !app.account.socket.isOnline());
  app.proxy.heal();
  app.goOnline();
  await until(app.account.socket.isOnline);
  await app.account.chats.refresh();
}

test.each([
  ['a message', (ben) => ben.say('three')],
  ['a reaction', (ben, first) => ben.react(first, '👍')],
  [
    'an edit',
    (ben, first) => ben.call('editMessage', at({ id: first.message_id }, { body: 'One' })),
  ],
  ['a deletion', (ben, first) => ben.erase(first)],
])('a restart drops nothing, though %s arrives before the device compares', async (_, change) => {
  const { app, server, ben, chatId, stored } = await newScene();
  const first = await ben.say('one');
  await until(() => app.messages(chatId).length === 1);
  app.goOffline();
  await server.restart();
  const rewinds = countRewinds(app);

  await followBeforeComparing(app, async () => {
    const benAfter = await inChat(ben, chatId);
    await benAfter.say('two', { reply_to: first.message_id });
    await change(benAfter, first);
    await until(() => app.window(chatId).stamp === 3);
  });
  expect(rewinds.count).toBe(0);
  expect(app.messages(chatId)).toEqual(await stored());
});

test('a lost message is noticed, though a later one arrives before the device compares', async () => {
  const { app, server, ben, chatId, stored } = await newScene();
  await ben.say('kept');
  const goBack = await snapshot(server);
  await ben.say('lost');
  await until(() => app.messages(chatId).length === 2);
  app.goOffline();
  await goBack();
  const benAfter = await inChat(ben, chatId);
  await benAfter.say('new 1');

  await followBeforeComparing(app, async () => {
    await benAfter.say('new 2');
    await until(() => app.messages(chatId).length === 3);
  });
  expect(bodiesOf(await stored())).toEqual(['kept', 'new 1', 'new 2']);
  await expect.poll(() => app.messages(chatId)).toEqual(await stored());
});

test.each([
  ['nothing', []],
  ['another', ['in its place']],
])('an acknowledged message is sent again when the server has %s there', async (_, others) => {
  const { app, proxy, server, ben, chatId, stored } = await newScene();
  const goBack = await snapshot(server);
  proxy.onFrame = ({ type }) => type === 'message.new' && 'drop';
  proxy.onRequest = () => 502;
  await app.send(chatId, 'mine');
  await until(app.account.chats.chat(chatId).isBehind);
  app.goOffline();
  await goBack();
  for (const body of others) await (await inChat(ben, chatId)).say(body);
  proxy.heal();

  await followBeforeComparing(app, () => until(() => app.messages(chatId).length >= others.length));
  await app.drained();
  expect(bodiesOf(await stored())).toEqual([...others, 'mine']);
  await expect.poll(() => app.messages(chatId)).toEqual(await stored());
});
