import { DAY, MB } from '@pgc/shared';
import { describe, expect, test } from 'vitest';
import { countTo } from '../../../api/test/chatting';
import { makePdf, makePhoto } from '../../../api/test/fixtures';
import { newGroup } from '../../../api/test/harness';
import { namesIn, notes, onUpload, ticket, UPLOAD } from '../../test/files-to-send';
import { forever } from '../../test/node-device';
import { bodiesOf, newGate, scenesOnOneServer, until } from '../../test/test-app';
import { canSendNow, overallProgress } from './queue';

const newScene = scenesOnOneServer();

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
  const { app, proxy, chatId, stored } = await newScene({ uploadStallMs: 3000 });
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
  const { app, proxy, chatId, stored } = await newScene();
  proxy.onRequest = onUpload(() => 'lose the answer');
  await app.send(chatId, '', { 'scan.pdf': makePdf({ size: 13 * MB }) });
  await app.drained();
  expect(await stored()).toHaveLength(1);
});

describe("a proxy's HTML page", () => {
  test('413 for three files gives three reasons, and one "Send the rest"', async () => {
    const { app, proxy, chatId, stored } = await newScene();
    proxy.onRequest = onUpload((body) => body.includes('Note') && 413);
    app.goOffline();
    const job = await app.send(chatId, 'All', { ...notes(3), ...ticket });
    app.goOnline();
    const reasons = countTo(3).map((n) => `${n}.txt: This is larger than the server accepts`);
    await expect
      .poll(app.entries)
      .toMatchObject([{ state: 'failed', attempts: 0, error: reasons.join('\n') }]);

    await app.account.outbox.sendTheRest(job);
    await app.drained();
    expect((await stored()).map(namesIn)).toEqual([['ticket.pdf']]);
    expect(app.account.drafts.get(chatId).files).toEqual([]);
  });

  test('502 is tried five times, and a retry repeats no finished file', async () => {
    const { app, proxy, chatId, stored } = await newScene();
    const noteIsUp = () => until(() => app.entries()[0]?.files[0].attachment);
    proxy.onRequest = onUpload((body) => body.includes('ticket.pdf') && noteIsUp().then(() => 502));
    const entry = await app.send(chatId, '', { ...notes(1), ...ticket });
    await expect
      .poll(app.entries)
      .toMatchObject([
        { state: 'failed', attempts: 5, error: "ticket.pdf: The server isn't available right now" },
      ]);

    proxy.heal();
    await app.account.outbox.retry(entry);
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
  app.account.outbox.state.subscribe(({ jobs }) => done.add(overallProgress(jobs, chatId)?.done));
  app.goOffline();
  await app.send(chatId, 'All of them', notes(25));
  app.goOnline();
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

  await app.account.outbox.sendNow(urgent);
  await expect.poll(stored).toHaveLength(1);
  gate.open();
  await app.drained();
  expect(bodiesOf(await stored())).toEqual(['urgent', 'file', 'patient']);
  expect(proxy.count(UPLOAD)).toBe(1);
});

test('progress is kept while offline, through a restart too', async () => {
  const { app, proxy, chatId } = await newScene();
  const progress = () => app.account.outbox.activity.getState().progress;
  proxy.onRequest = onUpload(() => progress() > 0.2 && forever());
  app.goOffline();
  await app.send(chatId, '', { 'scan.pdf': makePdf({ size: 12 * MB }) });
  app.goOnline();
  await until(() => progress() > 0.2);
  app.goOffline();
  await until(() => app.entries()[0].files[0].progress);
  expect(progress()).toBeGreaterThan(0.2);
  await app.restart();
  expect(progress()).toBeGreaterThan(0.2);
});
