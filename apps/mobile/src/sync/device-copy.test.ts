import { DAY } from '@pgc/shared';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { countTo, inChat } from '../../../api/test/chatting';
import { makePdf } from '../../../api/test/fixtures';
import { newGroup } from '../../../api/test/harness';
import { bodiesOf, newGate, scenesOnOneServer, signedInApp, until } from '../../test/test-app';

const newScene = scenesOnOneServer();

const sayMany = (person, count) => Promise.all(countTo(count).map((n) => person.say(`m${n}`)));
const aboutChats = (requests) => requests.filter((line) => line.includes(' /conversations'));

describe('a file goes at the next sync', () => {
  async function sceneWithOldFile() {
    const scene = await newScene();
    const { app, ann, ben, chatId } = scene;
    const file = await ben.upload(makePdf(), 'a.pdf');
    const ack = await ben.say('tickets', { attachment_ids: [file.id] });
    await sayMany(ben, 150);
    await ann.call('markRead', { params: { id: chatId }, body: { seq: 151 } });
    await ben.say('last');
    await expect.poll(() => app.bubbles(chatId)[0]).toBe('m52');
    const referrer = { kind: 'message', id: ack.message_id, holders: [chatId] };
    await app.account.fileCache.load({ ...file, referrer });
    expect(await app.storedFiles()).not.toEqual([]);
    await until(() => app.storedText().includes('last'));
    app.goOffline();
    return { ...scene, ack };
  }

  test('when its message, older than those cached, is deleted amid hundreds', async () => {
    const { app, ben, ack } = await sceneWithOldFile();
    await sayMany(ben, 350);
    await ben.erase(ack);
    await sayMany(ben, 350);
    app.goOnline();
    await expect.poll(app.storedFiles).toEqual([]);
  });

  test("when its sender's account is erased", async () => {
    const { app, ben, server } = await sceneWithOldFile();
    await ben.call('requestDeletion', { body: { password: ben.password } });
    server.clock.advance(31 * DAY);
    await server.runJob('erase-accounts');
    app.goOnline();
    await expect.poll(app.storedFiles).toEqual([]);
  });
});

test('the chat list and a page that met a 502 come by themselves', async () => {
  const { app, proxy, ann, ben, chatId } = await newScene();
  const { chats } = app.account;
  await sayMany(ben, 650);
  await expect.poll(() => app.window(chatId).stamp).toBe(650);
  const chat = chats.chat(chatId);
  chat.open();

  proxy.onRequest = () => 502;
  const added = await newGroup(ann);
  await chat.load('older');
  expect(chat.history.getState().error.status).toBe(502);
  await until(() => chats.list.getState().error);

  proxy.heal();
  await until(() => app.summary(added.conversation_id));
  await expect.poll(() => app.messages(chatId)).toHaveLength(150);
  expect([chats.list.getState().error, chat.history.getState().error]).toEqual([null, null]);
});

test('events that queued up while the app was frozen count as missed, and later ones do not', async () => {
  const { app, proxy, ben, chatId } = await newScene();
  const frozen = newGate();
  proxy.onFrame = () => frozen.passed;
  await sayMany(ben, 3);
  app.hardware.foreground.set(true);
  frozen.open();
  await new Promise((resolve) =>
    app.account.socket.onFrame(({ type }) => type === 'checksum' && resolve(type)),
  );
  await ben.say('live');
  await until(() => app.messages(chatId).length === 4);
  expect(app.account.chats.chat(chatId).history.getState().missedSeq).toBe(3);
});

describe('storage', () => {
  test('is read for a chat only when its messages are needed, and written a page at a time', async () => {
    const { app, ben, chatId, stored } = await newScene();
    await sayMany(ben, 90);
    await until(() => app.storedText().split('m90').length === 3);
    const touched = { getMany: [], setMany: [] };
    app.hardware.intercept = (name, proceed, [given]) => {
      const keys = name === 'setMany' ? Object.keys(given) : given;
      touched[name]?.push(...keys.filter((key) => key.includes('/history/')));
      return proceed();
    };
    app.kill();
    await app.launch({ readsChats: false });
    await app.account.chats.refresh();
    expect(touched).toEqual({ getMany: [], setMany: [] });

    const walked = [];
    await app.account.chats.walkMessages((messages) => walked.push(...messages));
    expect(walked).toEqual(await stored());

    await ben.say('one more');
    await until(() => touched.setMany.length);
    expect(touched.setMany).toHaveLength(1);
    expect(app.messages(chatId)).toEqual(await stored());
  });

  test("drops the first release's cache, and shows no hole where a page is damaged", async () => {
    const { app, ben, chatId, stored } = await newScene();
    await sayMany(ben, 90);
    await until(() => app.storedText().split('m90').length === 3);
    app.goOffline();
    app.kill();
    const { values } = app.hardware;
    const page = [...values.keys()].find((key) => key.endsWith(`/history/${chatId}/1`));
    const outdated = page.replace(/cache\/.*/, `cache/1/history/${chatId}`);
    values.set(outdated, JSON.stringify({ latest: { messages: [], stamp: 9 }, skipped: null }));
    values.set(page, JSON.stringify(JSON.parse(values.get(page)).slice(3)));

    await app.launch();
    expect(app.bubbles(chatId)).toEqual(bodiesOf(await stored()).slice(49));
    await until(() => !values.has(outdated));
  });
});

test('in 300 chats, an idle minute costs under 2 KB and a change fetches only its chat', async () => {
  const { server, ann, ben, group, chatId, app: first } = await newScene();
  first.kill();
  const body = { name: 'Club', join_mode: 'invite' };
  await Promise.all(countTo(298).map(() => ann.call('createGroup', { body })));
  const direct = await ann.call('openDirect', { body: { user_id: ben.id } });
  const app = await signedInApp(server.url, ann);
  const { proxy } = app;
  const frames = [];
  proxy.onFrame = (frame) => void frames.push(frame);
  const checks = () => frames.filter(({ type }) => type === 'checksum').length;
  /** Coming to the front runs the same check as the minute's timer. */
  async function check() {
    const before = checks();
    app.hardware.foreground.set(true);
    await until(() => checks() > before);
    await app.account.socket.answers();
  }
  async function requestsAfter(change, hasArrived) {
    proxy.requests.length = 0;
    await change();
    await until(hasArrived);
    await check();
    return aboutChats(proxy.requests);
  }

  proxy.requests.length = frames.length = 0;
  await check();
  await app.account.socket.answers();
  expect(JSON.stringify(frames).length).toBeLessThan(300);
  await check();
  expect(proxy.requests).toEqual([]);

  const rename = () => ann.call('updateGroup', { params: group, body: { name: 'Cousins' } });
  expect(await requestsAfter(rename, () => app.summary(chatId).group.name === 'Cousins')).toEqual([
    `GET /conversations/${chatId}`,
  ]);

  async function editProfile() {
    await ben.call('updateMe', { body: { bio: 'Sails' } });
    await ben.call('updateMe', { body: { display_name: 'Benji' } });
  }
  const isRenamed = () => app.summary(direct.id).peer.display_name === 'Benji';
  expect(new Set(await requestsAfter(editProfile, isRenamed))).toEqual(
    new Set([`GET /conversations/${direct.id}`]),
  );

  async function missOne() {
    app.goOffline();
    await ben.say('missed');
    app.goOnline();
  }
  await ben.say('seen');
  await until(() => app.window(chatId));
  expect(await requestsAfter(missOne, () => app.bubbles(chatId).includes('missed'))).toEqual([
    'POST /conversations/sync',
  ]);
});

test('the old state plus events equals a fresh fetch', async () => {
  const scene = await newScene({ compareMs: 100 });
  const { app, proxy, group } = scene;
  const direct = await scene.ann.call('openDirect', { body: { user_id: scene.ben.id } });
  const rooms = await Promise.all(
    [scene.chatId, direct.id].map(async (id) => ({
      id,
      people: [await inChat(scene.ann, id), await inChat(scene.ben, id)],
      sent: [],
    })),
  );
  for (const room of rooms) room.sent.push(await room.people[1].say('first'));
  const benParams = { params: { id: scene.ben.id } };
  const steps = {
    async say({ room, person, n }, extra?) {
      const ack = await person.say(`text ${n}`, extra);
      if (ack.message_id) room.sent.push(ack);
    },
    reply: (step) => steps.say(step, { reply_to: step.message.message_id }),
    edit: ({ person, message, n }) =>
      person.attempt('editMessage', { params: { id: message.message_id }, body: { body: `${n}` } }),
    erase: ({ person, message }) => person.erase(message),
    react: ({ person, message }) => person.react(message, '👍'),
    unreact: ({ person, message }) => person.unreact(message, '👍'),
    readHere: ({ room }) =>
      app.account.chats.markRead(room.id, app.messages(room.id).at(-2)?.seq ?? 0),
    readElsewhere: ({ room, message: { seq } }) =>
      scene.ann.call('markRead', { params: { id: room.id }, body: { seq } }),
    rename: ({ n }) => scene.ann.call('updateGroup', { params: group, body: { name: `G${n}` } }),
    block: () => scene.ann.call('block', benParams),
    unblock: () => scene.ann.call('unblock', benParams),
    loseEvents: () =>
      (proxy.onFrame = ({ type }) => /^(message|read|reaction)/.test(type) && 'drop'),
    hearEvents: () => (proxy.onFrame = () => undefined),
    goOffline: app.goOffline,
    goOnline: app.goOnline,
    restart: () => (app.kill(), app.launch({ readsChats: false })),
  };
  const step = fc.tuple(
    fc.constantFrom('say', 'reply', 'reply', 'edit', 'unblock', ...Object.keys(steps)),
    fc.nat(1),
    fc.nat(1),
    fc.nat(999),
  );

  const property = fc.asyncProperty(fc.array(step, { minLength: 20 }), async (run) => {
    for (const [name, which, who, n] of run) {
      const room = rooms[which];
      const message = room.sent.at(-1 - (n % Math.min(4, room.sent.length)));
      await steps[name]({ room, person: room.people[who], message, n });
    }
    proxy.heal();
    app.goOnline();
    for (const { id, people } of rooms) {
      await app.account.chats.chat(id).restore();
      await until(() => !app.account.chats.chat(id).isBehind());
      await expect.poll(() => app.messages(id).slice(-50)).toEqual(await people[0].history());
      await expect.poll(() => app.summary(id)).toEqual(await people[0].summary());
    }
  });
  await fc.assert(property, { seed: 11, numRuns: 12, endOnFailure: true });
});
