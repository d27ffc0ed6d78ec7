import { DAY, MB } from '@pgc/shared';
import { describe, expect, test } from 'vitest';
import { countTo } from '../../../api/test/chatting';
import { makePdf, makePhoto } from '../../../api/test/fixtures';
import { newGroup } from '../../../api/test/harness';
import { forever } from '../../test/node-device';
import { bodiesOf, newGate, scenesOnOneServer, until } from '../../test/test-app';
import { canSendNow, overallProgress } from './queue';

const newScene = scenesOnOneServer();

const UPLOAD = 'POST /media';
const ticket = { 'ticket.pdf': makePdf() };
const notes = (count) =>
  Object.fromEntries(countTo(count).map((n) => [`${n}.txt`, Buffer.from(`Note ${n}`)]));
const namesIn = (message) => message.attachments.map(({ name }) => name);
const onUpload = (fate) => (line, body) => line === UPLOAD && fate(body);

test('a photo and a PDF wait offline, through a restart, and then arrive', async () => {
  const { app, ben, chatId, stored } = await newScene();
  app.goOffline();
  await app.send(chatId, 'Trip', { 'view.jpg': await makePhoto(), ...ticket });
  await app.restart();
  expect(app.entries()).toMatchObject([{ state: 'pending', attempts: 0 }]);

  app.goOnline();
  await app.drained();
  const [message] = await stored();
  expect(namesIn(message)).toEqual(['view.jpg', 'ticket.pdf']);
  expect((await ben.request('GET', message.attachments[1].url)).body).toEqual(ticket['ticket.pdf']);
  await expect.poll(() => app.storedFiles('outgoing')).toEqual([]);
});

test('25 MB completes on a link that takes far longer than any timeout', async () => {
  const { app, proxy, chatId, stored } = await newScene({ uploadStallMs: 1000 });
  proxy.onRequest = onUpload(() => new Promise((resolve) => setTimeout(resolve, 400)));
  await app.send(chatId, '', { 'scan.pdf': makePdf({ size: 25 * MB }) });
  await app.drained();
  expect((await stored())[0].attachments[0].size).toBe(25 * MB);
});

test('an upload that keeps moving forward never runs out of attempts', async () => {
  const { app, proxy, chatId, stored } = await newScene();
  proxy.onRequest = onUpload(() => proxy.count(UPLOAD) % 4 !== 0 && 502);
  await app.send(chatId, '', { 'scan.pdf': makePdf({ size: 7 * MB }) });
  await app.drained();
  expect(await stored()).toHaveLength(1);
});

test('nor does one whose every piece is stored but never answered', async () => {
  const { app, proxy, chatId } = await newScene();
  proxy.onRequest = onUpload(() => 'lose the answer');
  await app.send(chatId, '', { 'scan.pdf': makePdf({ size: 13 * MB }) });
  await app.drained();
  expect(proxy.count(UPLOAD)).toBe(7);
});

describe("a proxy's HTML page", () => {
  test('413 fails at once, naming the file, and the rest goes without it', async () => {
    const { app, proxy, chatId, stored } = await newScene();
    proxy.onRequest = onUpload((body) => body.includes('ticket.pdf') && 413);
    const entry = await app.send(chatId, 'Both', { ...notes(1), ...ticket });
    await expect.poll(app.entries).toMatchObject([
      {
        state: 'failed',
        attempts: 0,
        error: 'ticket.pdf: This is larger than the server accepts',
      },
    ]);

    await app.account.outbox.cancelFile(entry.client_id, entry.files[1].local.id);
    await app.drained();
    expect((await stored()).map(namesIn)).toEqual([['1.txt']]);
    expect(app.account.drafts.get(chatId)).toMatchObject({
      text: '',
      files: [{ name: 'ticket.pdf' }],
    });
  });

  test('502 is tried five times, and a retry repeats no finished file', async () => {
    const { app, proxy, chatId, stored } = await newScene();
    const noteIsUp = () => until(() => app.entries()[0].files[0].attachment);
    proxy.onRequest = onUpload((body) => body.includes('ticket.pdf') && noteIsUp().then(() => 502));
    const entry = await app.send(chatId, '', { ...notes(1), ...ticket });
    await expect
      .poll(app.entries)
      .toMatchObject([
        { state: 'failed', attempts: 5, error: "ticket.pdf: The server isn't available right now" },
      ]);

    proxy.heal();
    await app.account.outbox.retry(entry.client_id);
    await app.drained();
    expect(proxy.count(UPLOAD)).toBe(1 + 5 + 1);
    expect((await stored()).map(namesIn)).toEqual([['1.txt', 'ticket.pdf']]);
  });
});

test('a file that the server swept is uploaded again', async () => {
  const { app, proxy, server, chatId, stored } = await newScene();
  proxy.onFrame = ({ type }) => type === 'message.send' && 'drop';
  await app.send(chatId, '', ticket);
  await until(() => proxy.sends.length);
  app.goOffline();
  server.clock.advance(2 * DAY);
  await server.runJob('sweep-files');

  proxy.heal();
  await app.drained();
  expect(proxy.count(UPLOAD)).toBe(2);
  expect((await stored()).map(namesIn)).toEqual([['ticket.pdf']]);
});

test('a selection of 25 becomes three messages in order, with overall progress', async () => {
  const { app, chatId, stored } = await newScene();
  const done = new Set();
  app.account.outbox.state.subscribe(({ entries }) =>
    done.add(overallProgress(entries, chatId)?.done),
  );
  await app.send(chatId, 'All of them', notes(25));
  await app.drained();

  const messages = await stored();
  expect(bodiesOf(messages)).toEqual(['All of them', '', '']);
  expect(messages.flatMap(namesIn)).toEqual(Object.keys(notes(25)));
  expect([...done]).toEqual([undefined, 0, ...countTo(25)]);
});

test("a long queue of files does not hold up another chat's", async () => {
  const { app, proxy, ann, chatId } = await newScene();
  const other = (await newGroup(ann)).conversation_id;
  app.goOffline();
  await app.send(chatId, 'many', notes(30));
  await app.send(other, 'one', ticket);
  let place;
  proxy.onRequest = onUpload(
    (body) => void (body.includes('ticket.pdf') && (place = proxy.count(UPLOAD))),
  );
  app.goOnline();
  await app.drained();
  expect(place).toBeLessThan(10);
});

test('text waits behind an upload until "Send now"', async () => {
  const { app, proxy, chatId, stored } = await newScene();
  const gate = newGate();
  proxy.onRequest = onUpload(() => gate.passed);
  await app.send(chatId, 'file', ticket);
  await app.send(chatId, 'patient');
  const urgent = await app.send(chatId, 'urgent');
  expect(app.entries().map((entry) => canSendNow(app.entries(), entry))).toEqual([
    false,
    true,
    true,
  ]);

  await app.account.outbox.sendNow(urgent.client_id);
  await expect.poll(stored).toHaveLength(1);
  gate.open();
  await app.drained();
  expect(bodiesOf(await stored())).toEqual(['urgent', 'file', 'patient']);
  expect(proxy.count(UPLOAD)).toBe(1);
});

describe('cancelling keeps the caption and files, and sending again works', () => {
  async function expectSecondSendToWork({ app, ben, chatId, stored }) {
    expect(app.account.drafts.get(chatId)).toMatchObject({
      text: 'Caption',
      files: [{ name: 'ticket.pdf' }],
    });
    app.proxy.heal();
    await app.account.drafts.send(chatId);
    await app.drained();
    const visible = (await stored()).filter(({ deleted }) => !deleted);
    expect(bodiesOf(visible)).toEqual(['Caption']);
    expect((await ben.request('GET', visible[0].attachments[0].url)).body).toEqual(
      ticket['ticket.pdf'],
    );
  }

  test('while compressing', async () => {
    const scene = await newScene();
    const { app, chatId } = scene;
    app.hardware.intercept = (name, proceed) => {
      if (name === 'resize') app.account.drafts.cancelPreparing(chatId);
      return proceed();
    };
    await app.compose(chatId, 'Caption', { ...ticket, 'view.jpg': await makePhoto(), ...notes(1) });
    expect(await app.storedFiles('outgoing')).toHaveLength(1);
    await expectSecondSendToWork(scene);
  });

  test('while uploading', async () => {
    const scene = await newScene();
    scene.proxy.onRequest = onUpload(forever);
    const entry = await scene.app.send(scene.chatId, 'Caption', ticket);
    await until(() => scene.proxy.count(UPLOAD));
    await scene.app.account.outbox.cancel(entry.client_id);
    await expectSecondSendToWork(scene);
  });

  test('while awaiting the ack of a stored message, offline and through a restart', async () => {
    const scene = await newScene();
    const { app, proxy, chatId, stored } = scene;
    proxy.onFrame = ({ type }) => type !== 'message.send' && 'drop';
    const entry = await app.send(chatId, 'Caption', ticket);
    await expect.poll(stored).toHaveLength(1);
    app.goOffline();
    await app.account.outbox.cancel(entry.client_id);
    await app.restart();
    expect(app.bubbles(chatId)).toEqual([]);
    await expectSecondSendToWork(scene);
  });

  test('while the send is still on its way', async () => {
    const scene = await newScene();
    const { app, proxy, ann, chatId } = scene;
    proxy.onFrame = ({ type }) => type === 'message.send' && 'drop';
    const entry = await app.send(chatId, 'Caption', ticket);
    await until(() => proxy.sends.length);
    await app.account.outbox.cancel(entry.client_id);
    await app.drained();
    ann.socket.send(proxy.sends[0]);
    expect((await ann.socket.next('message.rejected')).error.code).toBe('cancelled');
    await expectSecondSendToWork(scene);
  });
});

test('discarding removes the message and its files, and releases those behind it', async () => {
  const { app, proxy, chatId, stored } = await newScene();
  proxy.onRequest = onUpload((body) => body.includes('ticket.pdf') && forever());
  const entry = await app.send(chatId, 'Never mind', { ...notes(1), ...ticket });
  await app.send(chatId, 'next');
  await until(() => app.entries()[0].files[0].attachment);
  await app.account.outbox.discard(entry.client_id);
  await app.drained();
  expect(bodiesOf(await stored())).toEqual(['next']);
  expect(await app.storedFiles()).toEqual([]);
  expect(app.storedText()).not.toContain('Never mind');
});
