import { endpoints } from '@pgc/shared';
import { describe, expect, onTestFinished, test } from 'vitest';
import { makePdf } from '../../../api/test/fixtures';
import { clientOf } from '../../../api/test/harness';
import { startProxy } from '../../test/faulty-proxy';
import { forever } from '../../test/node-device';
import { bodiesOf, scenesOnOneServer, until } from '../../test/test-app';
import { createApi } from '../api/create-api';
import { referrerOf } from '../attachments/referrers';

const newScene = scenesOnOneServer();

test('unsent work survives a 401, and goes out only as the account that wrote it', async () => {
  const { app, ann, ben, chatId } = await newScene();
  await ben.say('cached text');
  await expect.poll(app.storedText).toContain('cached text');
  app.goOffline();
  await app.send(chatId, 'from Ann', { 'a.pdf': makePdf() });
  await app.compose(chatId, 'half a thought');
  await ann.call('signOutEverywhere');
  app.goOnline();
  await expect.poll(app.session).toMatchObject({ status: 'signed-out', expired: true });
  expect(app.storedText()).not.toContain('cached text');

  await app.signIn(ben);
  expect(app.entries()).toEqual([]);
  await app.send(chatId, 'from Ben');
  await app.drained();
  await app.client.signOut();

  await app.signIn(ann);
  await app.drained();
  expect(app.account.drafts.get(chatId).text).toBe('half a thought');
  expect((await ben.history()).slice(1)).toMatchObject([
    { body: 'from Ben', sender_id: ben.id },
    { body: 'from Ann', sender_id: ann.id, attachments: [{ name: 'a.pdf' }] },
  ]);
});

test('signing out offline clears everything in every tab, and ends the session later', async () => {
  const { app, server, ben, chatId, stored } = await newScene();
  const second = await app.newTab();
  const { token } = JSON.parse(app.hardware.secret).session;
  await app.account.push.registerDevice('token', 'node');
  const file = await ben.upload(makePdf(), 'a.pdf');
  await ben.say('hello', { attachment_ids: [file.id] });
  await app.account.fileCache.load({ ...file, referrer: referrerOf.draft(chatId) });
  await until(() => app.hardware.notifications.size);
  app.goOffline();
  await app.send(chatId, 'discarded', { 'b.pdf': makePdf() });

  await app.client.signOut();
  await expect.poll(second.session).toMatchObject({ status: 'signed-out', expired: false });
  expect([...app.hardware.values.keys()]).toEqual([]);
  expect(await app.storedFiles()).toEqual([]);
  expect(app.hardware.notifications.size).toBe(0);

  await app.restart();
  expect(app.session().status).toBe('signed-out');
  app.goOnline();
  await expect.poll(() => app.hardware.secret).not.toContain(token);
  expect((await clientOf(server.url, token).attempt('getMe')).status).toBe(401);
  expect(bodiesOf(await stored())).toEqual(['hello']);
});

test('choosing another server signs out, and that server is asked nothing with the token', async () => {
  const { app, proxy, server } = await newScene();
  const other = await startProxy(server.url);
  onTestFinished(other.stop);
  other.onRequest = () => 200;
  await expect(app.client.chooseServer(other.url)).rejects.toThrow(/No Private Group Chat server/);
  expect(app.session().status).toBe('signed-in');

  other.heal();
  await app.client.chooseServer(other.url);
  await until(() => proxy.count('POST /auth/signout'));
  await app.restart();
  expect(app.session()).toMatchObject({ status: 'signed-out', serverUrl: other.url });
  expect(other.requests).toEqual(['GET /server', 'GET /server']);
});

test('a release build sends nothing over plain HTTP, even with a session from a debug build', async () => {
  const { app, proxy, ann } = await newScene();
  app.hardware.allowsPlainHttp = false;
  await app.restart();
  expect(app.session().status).toBe('signed-out');
  await expect(app.client.chooseServer(proxy.url)).rejects.toThrow("isn't encrypted");
  await expect(app.signIn(ann)).rejects.toThrow("isn't encrypted");
  expect([proxy.count('GET /server'), proxy.count('POST /auth/signin')]).toEqual([0, 1]);
});

test('preferences reach other tabs and survive a restart', async () => {
  const { app } = await newScene();
  const second = await app.newTab();
  app.client.preferences.update({ theme: 'dark' });
  await expect.poll(() => second.client.preferences.state.getState().theme).toBe('dark');
  await app.restart();
  expect(app.client.preferences.state.getState()).toMatchObject({
    theme: 'dark',
    linkPreviews: true,
  });
});

describe('a failed request has a readable reason', () => {
  test.each([
    [200, "The server's answer couldn't be read"],
    [401, "The server's answer couldn't be read"],
    [413, 'This is larger than the server accepts'],
    [502, "The server isn't available right now"],
  ])('when a proxy answers %i with a page, which signs nobody out', async (status, message) => {
    const { app, proxy } = await newScene();
    proxy.onRequest = () => status;
    await expect(app.account.api.call(endpoints.getMe)).rejects.toMatchObject({ status, message });
    await app.client.start();
    expect(app.session().status).toBe('signed-in');
  });

  test('when it times out or finds no network', async () => {
    const { app, proxy } = await newScene();
    const ask = (timeoutMs) => createApi(proxy.url, { timeoutMs }).call(endpoints.getServerInfo);
    proxy.onRequest = forever;
    await expect(ask(50)).rejects.toThrow('The server took too long to answer');
    app.goOffline();
    await expect(ask(30_000)).rejects.toThrow("You're offline");
  });
});
