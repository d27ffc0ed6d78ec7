import { expect, test } from 'vitest';
import { makePhoto } from '../../../api/test/fixtures';
import { namesIn, notes, photos, ticket } from '../../test/files-to-send';
import { forever } from '../../test/node-device';
import { scenesOnOneServer, until } from '../../test/test-app';

const newScene = scenesOnOneServer();

const holding = (call) => (name, proceed) => (name === call ? forever() : proceed());

async function uploadsOfDraft({ app, chatId }) {
  const { drafts, outbox } = app.account;
  const uploaded = () =>
    drafts.get(chatId).files.map(({ id }) => outbox.uploads.getState()[id]?.attachment);
  await until(() => uploaded().every(Boolean));
  return uploaded();
}

test('uploads begin at the pick, for the uploader alone, and Send is then one frame', async () => {
  const scene = await newScene();
  const { app, proxy, ben, chatId, stored } = scene;
  await app.compose(chatId, 'Look', { ...(await photos(1)), ...ticket });
  const [photo, pdf] = await uploadsOfDraft(scene);
  expect((await ben.request('GET', photo.url)).status).toBe(404);

  await app.account.drafts.moveFile(chatId, app.account.drafts.get(chatId).files[1].id, 0);
  proxy.onRequest = forever;
  await app.account.drafts.send(chatId);
  await expect.poll(stored).toMatchObject([{ attachments: [{ id: pdf.id }, { id: photo.id }] }]);
  expect(proxy.sends).toHaveLength(1);
});

test('a file taken out of the draft is erased, even offline and through a restart', async () => {
  const scene = await newScene();
  const { app, ann, chatId } = scene;
  await app.compose(chatId, '', notes(2));
  const [wrong, right] = await uploadsOfDraft(scene);
  app.goOffline();
  await app.account.drafts.removeFile(chatId, app.account.drafts.get(chatId).files[0].id);
  await app.restart();
  app.goOnline();
  await app.drained();
  expect((await ann.request('GET', wrong.url)).status).toBe(404);
  expect((await ann.request('GET', right.url)).status).toBe(200);
  await expect.poll(() => app.storedFiles('outgoing')).toHaveLength(1);
});

test('Send does not wait for preparing, and closing the app then loses nothing', async () => {
  const { app, chatId, stored } = await newScene();
  const selection = await photos(12);
  const picked = await app.pick(selection);
  app.hardware.intercept = holding('resize');
  await app.account.drafts.addFiles(chatId, picked);
  await app.account.drafts.send(chatId);
  expect(app.bubbles(chatId)).toHaveLength(2);

  app.kill();
  // A browser forgets what was picked when its page closes.
  app.hardware.intercept = (_name, proceed, [uri]) =>
    picked.some((file) => file.uri === uri) ? Promise.reject(new Error('Gone')) : proceed();
  await app.launch();
  await app.drained();
  expect((await stored()).flatMap(namesIn)).toEqual(Object.keys(selection));
});

test('the reasons for refusing files outlast a restart, and so do those never copied', async () => {
  const { app, chatId } = await newScene();
  const refusals = () => app.account.drafts.get(chatId).refusals;
  await app.compose(chatId, 'Hi', { 'empty.txt': Buffer.from(''), ...ticket });
  app.hardware.intercept = holding('keep');
  void app.account.drafts.addFiles(chatId, [{ uri: '/nowhere', name: 'late.pdf', size: 9 }]);
  await until(() => app.storedText().includes('late.pdf'));
  app.hardware.intercept = holding('nothing');
  await app.restart();

  await expect.poll(refusals).toEqual([
    { name: 'empty.txt', message: 'This file is empty' },
    { name: 'late.pdf', message: expect.stringContaining('Pick it again') },
  ]);
  await app.account.drafts.send(chatId);
  expect(refusals()).toEqual([]);
});

test('a screenshot that is cut up after Send spills into a next message, in order', async () => {
  const { app, chatId, stored } = await newScene();
  const tall = await makePhoto({ width: 300, height: 6000 });
  app.hardware.intercept = holding('readStart');
  await app.account.drafts.addFiles(chatId, await app.pick({ 'tall.jpg': tall, ...notes(9) }));
  await app.account.drafts.send(chatId);
  await app.account.drafts.update(chatId, { text: 'after' });
  await app.account.drafts.send(chatId);
  app.hardware.intercept = holding('nothing');
  await app.restart();
  await app.drained();

  const [first, second, last] = await stored();
  expect(first.attachments).toHaveLength(10);
  expect([first, second].flatMap(namesIn).slice(-9)).toEqual(Object.keys(notes(9)));
  expect(last.body).toBe('after');
});
