import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { countTo } from '../../../api/test/chatting';
import { makePdf } from '../../../api/test/fixtures';
import { storedByFirstRelease } from '../../test/first-release';
import { forever } from '../../test/node-device';
import { bodiesOf, newGate, scenesOnOneServer, until } from '../../test/test-app';
import { accountFolder } from '../attachments/file-context';

const newScene = scenesOnOneServer();

const ticket = { 'ticket.pdf': makePdf() };
const working = (_name, proceed) => proceed();
const failing = (call) => (name, proceed) =>
  name === call ? Promise.reject(new Error('I/O error')) : proceed();

describe('pressing Send', () => {
  test.each(['before', 'after'])('and crashing just %s the write leaves one copy', async (when) => {
    const { app, chatId, stored } = await newScene();
    await app.compose(chatId, 'hi', ticket);
    const crashed = newGate();
    app.hardware.intercept = async (name, proceed, [values]) => {
      if (name !== 'setMany' || !JSON.stringify(values).includes('unsent/message'))
        return proceed();
      if (when === 'after') await proceed();
      app.kill();
      crashed.open();
    };
    void app.account.drafts.send(chatId);
    await crashed.passed;
    app.hardware.intercept = working;

    await app.launch();
    expect(app.account.drafts.get(chatId).text).toBe(when === 'before' ? 'hi' : '');
    await app.account.drafts.send(chatId);
    await app.drained();
    expect(await stored()).toMatchObject([{ body: 'hi', attachments: [{ name: 'ticket.pdf' }] }]);
  });

  test('twice sends once, and what is typed meanwhile stays', async () => {
    const { app, chatId, stored } = await newScene();
    const { drafts } = app.account;
    await app.compose(chatId, 'one');
    await Promise.all([drafts.send(chatId), drafts.send(chatId)]);
    await app.compose(chatId, 'two');
    await Promise.all([drafts.send(chatId), drafts.update(chatId, { text: 'twoth' })]);
    await app.drained();
    await app.restart();
    expect(app.account.drafts.get(chatId).text).toBe('th');
    expect(bodiesOf(await stored())).toEqual(['one', 'two']);
  });

  test.each([
    ['storage is full', 'hi', failing('setMany'), /Free some space/],
    ['the text is too long', 'x'.repeat(4001), working, /at most 4,000 characters/],
  ])('says so and keeps the draft when %s', async (_, text, storage, reason) => {
    const { app, chatId } = await newScene();
    await app.compose(chatId, text, ticket);
    app.hardware.intercept = storage;
    await expect(app.account.drafts.send(chatId)).rejects.toThrow(reason);
    expect(app.bubbles(chatId)).toEqual([]);
    expect(app.account.drafts.get(chatId)).toMatchObject({ text, files: [{ name: 'ticket.pdf' }] });
  });
});

test('nothing is written after a failed first read', async () => {
  const { app, chatId } = await newScene();
  app.goOffline();
  await app.send(chatId, 'precious');
  app.kill();
  const before = app.storedText();
  app.hardware.intercept = failing('getAllKeys');
  await app.launch();
  expect(app.session().status).toBe('unreadable');
  expect(app.storedText()).toBe(before);

  app.hardware.intercept = working;
  await app.client.start();
  expect(app.bubbles(chatId)).toEqual(['precious']);
});

describe('the stored format', () => {
  const rootOf = ({ app, ann }) => `account/${encodeURIComponent(app.proxy.url)}/${ann.id}/unsent`;

  async function keepOldFile(app, folder) {
    const key = `${accountFolder(app.account)}/outgoing/1000-${folder}/original.dat`;
    await app.hardware.files.keep((await app.hardware.pick(Buffer.from('Milk'), '')).uri, key);
    return key;
  }

  test('of 0.1.0 opens whole, with its files', async () => {
    const { app, proxy, ann, ben, chatId, stored } = await newScene();
    const { values, files, names } = await storedByFirstRelease({ ann, ben, chatId }, proxy.url);
    const { quoted } = names;
    app.kill();
    for (const key in values) app.hardware.values.set(key, values[key]);
    for (const key in files) {
      const { uri } = await app.hardware.pick(Buffer.from(files[key], 'base64'), '');
      await app.hardware.files.keep(uri, key);
    }
    await app.launch();

    await expect
      .poll(app.entries)
      .toMatchObject([{ state: 'failed', error: expect.stringContaining('ticket.pdf') }]);
    expect(proxy.count(`DELETE /conversations/${chatId}/sends`)).toBe(1);
    await app.account.outbox.retryAll();
    await app.account.drafts.send(chatId);
    await app.drained();
    expect((await stored()).slice(1)).toMatchObject([
      {
        body: 'Pending, @Ben',
        mention_ids: [ben.id],
        reply_to: quoted,
        attachments: [{ name: 'view.jpg', width: 48 }],
      },
      { body: 'Failed', attachments: [{ name: 'list.txt', size: 4 }, { name: 'ticket.pdf' }] },
      {
        body: 'Draft',
        reply_to: quoted,
        attachments: [{ name: 'lake.jpg' }, { name: 'notes.txt' }],
      },
    ]);
  });

  test('of a newer release is left alone, and stray files go only once it is gone', async () => {
    const scene = await newScene();
    const { app, chatId } = scene;
    const key = `${rootOf(scene)}/message/${randomUUID()}`;
    await keepOldFile(app, 'stray');
    app.hardware.values.set(key, '{"version":99}');
    await app.restart();
    await app.send(chatId, 'still works');
    await app.drained();
    expect(app.hardware.values.get(key)).toBe('{"version":99}');
    expect(await app.storedFiles('stray')).toHaveLength(1);

    app.hardware.values.delete(key);
    await app.restart();
    await expect.poll(() => app.storedFiles('stray')).toEqual([]);
  });
});

describe('two tabs', () => {
  test('share one queue and transmit each message once', async () => {
    const { app, proxy, chatId, stored } = await newScene();
    const tabs = [app, await app.newTab()];
    app.goOffline();
    const texts = countTo(10).map(String);
    for (const [index, text] of texts.entries()) {
      // Nobody changes tabs within the millisecond that the news takes to cross.
      await expect.poll(tabs[index % 2].entries).toHaveLength(index);
      await tabs[index % 2].send(chatId, text);
    }
    for (const tab of tabs) await expect.poll(() => tab.bubbles(chatId)).toEqual(texts);

    app.goOnline();
    for (const tab of tabs) await tab.drained();
    expect(bodiesOf(proxy.sends)).toEqual(texts);
    expect(bodiesOf(await stored())).toEqual(texts);
  });

  test('share a draft, which is sent once when both press Send', async () => {
    const { app, chatId, stored } = await newScene();
    const second = await app.newTab();
    await app.compose(chatId, 'shared', ticket);
    await expect.poll(() => second.account.drafts.get(chatId).text).toBe('shared');
    await Promise.all([app, second].map((tab) => tab.account.drafts.send(chatId)));
    await app.drained();
    await second.drained();
    expect(bodiesOf(await stored())).toEqual(['shared']);
    expect(second.bubbles(chatId)).toEqual(['shared']);
  });

  test('keep what one types while the other prepares files', async () => {
    const { app, chatId } = await newScene();
    const second = await app.newTab();
    const notes = countTo(8).map((n) => [`${n}.txt`, Buffer.from(`Note ${n}`)]);
    const added = app.account.drafts.addFiles(chatId, await app.pick(Object.fromEntries(notes)));
    for (const n of countTo(40)) await second.account.drafts.update(chatId, { text: `${n}` });
    await added;
    for (const tab of [app, second]) {
      await expect
        .poll(() => tab.account.drafts.get(chatId))
        .toMatchObject({
          text: '40',
          files: notes.map(([name]) => ({ name, mime: 'text/plain' })),
        });
    }
  });

  test('take over from each other when the sending one is closed', async () => {
    const { app, proxy, chatId, stored } = await newScene();
    proxy.onRequest = (line) => line === 'POST /media' && forever();
    await app.send(chatId, 'handed on', ticket);
    await until(() => proxy.count('POST /media'));
    const second = await app.newTab();
    proxy.heal();
    app.kill();
    await second.drained();
    expect(bodiesOf(await stored())).toEqual(['handed on']);
  });
});
