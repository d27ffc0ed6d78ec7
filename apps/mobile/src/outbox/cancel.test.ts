import { MINUTE } from '@pgc/shared';
import { describe, expect, test } from 'vitest';
import { notes, onUpload, photos, ticket, UPLOAD } from '../../test/files-to-send';
import { forever } from '../../test/node-device';
import { bodiesOf, newGate, scenesOnOneServer, until } from '../../test/test-app';

const newScene = scenesOnOneServer();

/** Each leaves a message with the ticket at one stage of being sent. */
const stages = {
  async 'while preparing'({ app, chatId }) {
    const gate = newGate();
    app.hardware.intercept = (name, proceed) =>
      name === 'readStart' ? gate.passed.then(proceed) : proceed();
    await app.account.drafts.addFiles(chatId, await app.pick(ticket));
    await app.account.drafts.update(chatId, { text: 'Caption' });
    await app.account.drafts.send(chatId);
    app.account.outbox.state.subscribe(gate.open);
  },
  async 'while uploading'({ app, proxy, chatId }) {
    const gate = newGate();
    proxy.onRequest = onUpload(() => gate.passed);
    await app.send(chatId, 'Caption', ticket);
    await until(() => proxy.count(UPLOAD));
    app.account.outbox.state.subscribe(gate.open);
  },
  async 'while the send is on its way'({ app, proxy, chatId }) {
    proxy.onFrame = ({ type }) => type === 'message.send' && 'drop';
    await app.send(chatId, 'Caption', ticket);
    await until(() => proxy.sends.length);
  },
  async 'offline, with only the ack missing'({ app, proxy, chatId, stored }) {
    proxy.onFrame = ({ type }) => type !== 'message.send' && 'drop';
    await app.send(chatId, 'Caption', ticket);
    await expect.poll(stored).toHaveLength(1);
    app.goOffline();
  },
};

describe.each(Object.entries(stages))('%s', (_, reachStage) => {
  async function stopped(timings?) {
    const scene = await newScene(timings);
    await reachStage(scene);
    const visible = async () => (await scene.stored()).filter(({ deleted }) => !deleted);
    return { ...scene, ...scene.app.account, visible, job: scene.app.entries()[0] };
  }

  async function expectOneWhole({ app, ben, visible }) {
    await expect.poll(() => app.entries().filter(({ kind }) => kind !== 'erase')).toEqual([]);
    const messages = await visible();
    expect(bodiesOf(messages)).toEqual(['Caption']);
    const { body } = await ben.request('GET', messages[0].attachments[0].url);
    expect(body).toEqual(ticket['ticket.pdf']);
  }

  test('Cancel is final, and nothing rides out with the next message', async () => {
    const { app, proxy, ann, outbox, job, chatId, visible } = await stopped();
    await outbox.cancel(job);
    await app.restart();
    proxy.heal();
    await app.send(chatId, 'sorry, wrong file');
    await app.drained();
    // A copy that the network held back must not bring it to life.
    await ann.say('Caption', { client_id: proxy.sends[0].client_id });
    expect(await visible()).toMatchObject([{ body: 'sorry, wrong file', attachments: [] }]);
    expect(app.storedText()).not.toContain('Caption');
  });

  test('Undo sends it after all, once', async () => {
    const scene = await stopped({ undoMs: MINUTE });
    const undo = await scene.outbox.cancel(scene.job);
    expect(scene.app.bubbles(scene.chatId)).toEqual([]);
    scene.proxy.heal();
    await Promise.all([undo(), undo()]);
    await expectOneWhole(scene);
  });

  test('Edit puts it back in the draft', async () => {
    const scene = await stopped();
    const { outbox, drafts, job, chatId } = scene;
    await Promise.all([outbox.moveToDraft(job), outbox.moveToDraft(job)]);
    expect(drafts.get(chatId)).toMatchObject({ text: 'Caption', files: [{ name: 'ticket.pdf' }] });
    scene.proxy.heal();
    await drafts.send(chatId);
    await expectOneWhole(scene);
  });
});

test('cancelling erases the files here and on the server, and releases those behind', async () => {
  const { app, proxy, ann, chatId, stored } = await newScene();
  proxy.onRequest = onUpload((body) => body.includes('ticket.pdf') && forever());
  const job = await app.send(chatId, 'Never mind', {
    ...notes(1),
    ...(await photos(1)),
    ...ticket,
  });
  await app.send(chatId, 'next');
  const uploaded = () => app.entries()[0].files.flatMap((file) => file.attachment ?? []);
  await expect.poll(uploaded).toHaveLength(2);
  const urls = uploaded().map(({ url }) => url);
  expect(app.entries()[0].transmitted).toBe(false);

  const undo = await app.account.outbox.cancel(job);
  await app.drained();
  expect(bodiesOf(await stored())).toEqual(['next']);
  for (const url of urls) expect((await ann.request('GET', url)).status).toBe(404);
  await expect.poll(() => app.storedFiles()).toEqual([]);
  await expect(undo()).rejects.toThrow('too late');
});
