import { DAY } from '@pgc/shared';
import { describe, expect, test } from 'vitest';
import { startSite } from '../../../api/test/fixtures';
import { newGroup } from '../../../api/test/harness';
import { temporary } from '../../../api/test/temporary';
import { bodiesOf, newGate, scenesOnOneServer, until } from '../../test/test-app';

const newScene = scenesOnOneServer({ LINK_PREVIEW_ALLOW: '127.0.0.1' });

const isAnswer = ({ type }) => type === 'message.ack' || type === 'message.new';

const rejecting = (body, error) => (frame, reply) => {
  if (frame.body !== body) return;
  reply({ type: 'message.rejected', client_id: frame.client_id, error });
  return 'drop';
};

describe('a sent message', () => {
  test.each(['nothing', 'message.ack', 'message.new'])(
    'has exactly one bubble from the press of Send on, when %s is lost',
    async (lost) => {
      const { app, proxy, chatId, stored } = await newScene();
      proxy.onFrame = ({ type }) => type === lost && 'drop';
      await app.compose(chatId, 'hi');

      const saved = app.account.drafts.send(chatId);
      const seen = new Set([app.bubbles(chatId).join()]);
      for (const store of [app.account.outbox.state, app.account.chats.chat(chatId).history]) {
        store.subscribe(() => seen.add(app.bubbles(chatId).join()));
      }
      await saved;
      await app.drained();

      expect([...seen]).toEqual(['hi']);
      expect(app.messages(chatId)).toEqual(await stored());
    },
  );

  test('is stored once when the ack is lost, the server restarts and a week passes', async () => {
    const { app, proxy, server, chatId, stored } = await newScene();
    proxy.onFrame = (frame) => isAnswer(frame) && 'drop';
    // Without catch-up, only a repeated send can settle the message.
    proxy.onRequest = () => 502;
    await app.send(chatId, 'once');
    await expect.poll(stored).toHaveLength(1);
    app.kill();
    await server.restart(() => server.clock.advance(7 * DAY));

    proxy.onFrame = () => {};
    await app.launch();
    await expect.poll(app.unsent).toEqual([]);

    expect(bodiesOf(proxy.sends)).toEqual(['once', 'once']);
    expect(bodiesOf(await stored())).toEqual(['once']);
    expect(app.bubbles(chatId)).toEqual(['once']);
  });

  test('carries its reply and the mentions that are still in its text', async () => {
    const { app, ann, ben, chatId, stored } = await newScene();
    const { message_id: id, seq } = await ben.say('Dinner?');
    await app.account.drafts.update(chatId, {
      reply: {
        id,
        seq,
        sender_id: ben.id,
        excerpt: 'Dinner?',
        attachment_kind: null,
        deleted: false,
      },
      mentions: [ben, ben, ann].map(({ id, name }) => ({ id, name })),
    });
    await app.send(chatId, 'Yes @Ben');
    await app.drained();
    expect((await stored())[1]).toMatchObject({ reply_to: id, mention_ids: [ben.id] });
  });

  test('keeps a dismissed preview off through a restart', async () => {
    const { app, chatId } = await newScene();
    const site = await temporary(startSite());
    const [dismissed, wanted] = ['/a', '/b'].map((path) => site.page(path));
    app.goOffline();
    await app.account.drafts.update(chatId, { dismissedPreviewUrl: dismissed });
    await app.send(chatId, `see ${dismissed}`);
    await app.send(chatId, wanted);
    await app.restart();
    app.goOnline();

    await until(() => app.messages(chatId)[1]?.link_preview);
    expect(['/a', '/b'].map((path) => site.hits(path))).toEqual([0, 1]);
  });

  test('obeys "previews off" as 0.1.0 stored it, which the account then takes over', async () => {
    const { app, proxy, server, ann, chatId } = await newScene();
    const site = await temporary(startSite());
    app.hardware.values.set('preferences', '{"version":1,"linkPreviews":false,"theme":"system"}');
    proxy.onRequest = (line) => (line === 'PATCH /me' ? 502 : undefined);
    await app.restart();
    await app.send(chatId, site.page('/off'));
    await app.drained();
    await until(() => proxy.count('PATCH /me'));

    proxy.heal();
    proxy.cut();
    await until(() => app.client.preferences.state.getState().linkPreviews);
    await expect.poll(() => app.account.people.me().link_previews).toBe(false);

    await ann.call('updateMe', { body: { link_previews: true } });
    await until(() => app.account.people.me().link_previews);
    await app.send(chatId, site.page('/on'));
    await until(() => app.messages(chatId)[1]?.link_preview);
    await server.ctx.jobs.drain();
    expect(site.hits('/off')).toBe(0);
  });
});

describe('order', () => {
  test('holds when the first of two sends is answered late', async () => {
    const { app, proxy, ann, chatId, stored } = await newScene();
    const other = (await newGroup(ann)).conversation_id;
    const gate = newGate();
    proxy.onFrame = ({ body }) => body === 'first' && gate.passed;
    await app.send(chatId, 'first');
    await app.send(chatId, 'second');
    await app.send(other, 'elsewhere');
    await expect.poll(() => bodiesOf(proxy.sends)).toEqual(['first', 'elsewhere']);

    gate.open();
    await app.drained();
    expect(bodiesOf(await stored())).toEqual(['first', 'second']);
  });

  test('lets the third message go when the second can never be sent', async () => {
    const { app, chatId, ben, stored } = await newScene();
    app.goOffline();
    await app.send(chatId, 'one');
    const reply = {
      id: chatId,
      seq: 1,
      sender_id: ben.id,
      excerpt: '',
      attachment_kind: null,
      deleted: false,
    };
    await app.account.drafts.update(chatId, { reply });
    await app.send(chatId, 'a reply to nothing');
    await app.send(chatId, 'three');
    app.goOnline();

    await expect.poll(app.entries).toMatchObject([{ state: 'failed', attempts: 0 }]);
    expect(app.entries()[0].error).toMatch(/message/i);
    expect(bodiesOf(await stored())).toEqual(['one', 'three']);
  });

  test('sends what waits in two chats after a kill, with neither opened', async () => {
    const { app, ann, chatId, stored } = await newScene();
    const other = (await newGroup(ann)).conversation_id;
    app.goOffline();
    for (const text of ['1', '2', '3']) {
      await app.send(chatId, `a${text}`);
      await app.send(other, `b${text}`);
    }
    app.kill();
    app.goOnline();
    await app.launch();
    await app.drained();
    expect(bodiesOf(await stored())).toEqual(['a1', 'a2', 'a3']);
    expect(bodiesOf(await stored(other))).toEqual(['b1', 'b2', 'b3']);
  });
});

describe('attempts', () => {
  test('run out after five, with the reason, and "Retry all" starts over', async () => {
    const { app, proxy, chatId, stored } = await newScene();
    proxy.onFrame = rejecting('unlucky', { code: 'unavailable', message: 'Not now' });
    await app.send(chatId, 'unlucky');
    await app.send(chatId, 'next');
    await expect
      .poll(app.entries)
      .toMatchObject([{ state: 'failed', attempts: 5, error: 'Not now' }]);
    expect(bodiesOf(proxy.sends)).toEqual([...Array(5).fill('unlucky'), 'next']);

    proxy.heal();
    await app.restart();
    await app.account.outbox.retryAll();
    await app.drained();
    expect(bodiesOf(await stored())).toEqual(['next', 'unlucky']);
  });

  test('run out when a live server never confirms', async () => {
    const { app, proxy, chatId } = await newScene({ answerDeadlineMs: 400 });
    proxy.onFrame = ({ type }) => type === 'message.send' && 'drop';
    await app.send(chatId, 'hello?');
    await expect
      .poll(app.entries)
      .toMatchObject([{ state: 'failed', error: "The server didn't confirm this message" }]);
  });

  test('run out when the send kills its connection every time', async () => {
    const { app, proxy, chatId, stored } = await newScene();
    proxy.onFrame = ({ body }) => body === 'poison' && (proxy.cut(), 'drop');
    await app.send(chatId, 'poison');
    await app.send(chatId, 'next');
    await expect.poll(app.entries).toMatchObject([{ state: 'failed', attempts: 5 }]);
    expect(bodiesOf(await stored())).toEqual(['next']);
  });

  test('keep their distance through a restart, and nothing overtakes meanwhile', async () => {
    const { app, proxy, ann, chatId, stored } = await newScene({ attemptsSpanMs: DAY });
    const other = (await newGroup(ann)).conversation_id;
    proxy.onFrame = rejecting('first', { code: 'unavailable', message: 'Not now' });
    await app.send(chatId, 'first');
    await app.send(chatId, 'second');
    await until(() => app.entries()[0].attempts);
    await app.restart();
    await app.send(other, 'elsewhere');
    await expect.poll(() => stored(other)).toHaveLength(1);
    expect(bodiesOf(proxy.sends)).toEqual(['first', 'elsewhere']);
    expect(app.entries()[0]).toMatchObject({ state: 'pending', attempts: 1 });
  });

  test('are not used up by being told to slow down', async () => {
    const { app, proxy, chatId, stored } = await newScene();
    proxy.onFrame = rejecting('hi', { code: 'rate_limited', message: 'Wait', retry_after_ms: 5 });
    await app.send(chatId, 'hi');
    await until(() => proxy.sends.length > 7);
    expect(app.entries()).toMatchObject([{ state: 'pending', attempts: 0 }]);

    proxy.heal();
    await app.drained();
    expect(bodiesOf(await stored())).toEqual(['hi']);
  });
});

describe('without a socket', () => {
  test('messages go by HTTP, once and in order', async () => {
    const { app, proxy, chatId, stored } = await newScene();
    const SEND = `POST /conversations/${chatId}/messages`;
    proxy.refusesSockets = true;
    proxy.cut();
    await until(app.account.socket.isOffline);
    proxy.onRequest = (line) => line === SEND && proxy.count(SEND) === 1 && 'lose the answer';
    await app.send(chatId, 'one', { 'note.txt': Buffer.from('Milk') });
    await app.send(chatId, 'two');
    await expect.poll(app.unsent).toEqual([]);
    expect(bodiesOf(await stored())).toEqual(['one', 'two']);
    expect(proxy.sends.filter(({ type }) => type)).toEqual([]);
  });

  test('a drain tells whether all has gone, and spends no attempt on a server that is away', async () => {
    const { app, proxy, chatId, stored } = await newScene();
    const { outbox, socket } = app.account;
    socket.stop();
    app.goOffline();
    await app.send(chatId, 'hi', { 'note.txt': Buffer.from('Milk') });
    expect(await outbox.drain()).toBe(false);
    expect(app.entries()).toMatchObject([{ attempts: 0, transmitted: false }]);
    expect(outbox.activity.getState()).toEqual({ pending: 1, progress: 0 });

    proxy.heal();
    expect(await outbox.drain()).toBe(true);
    expect(outbox.activity.getState()).toEqual({ pending: 0, progress: null });
    expect(bodiesOf(await stored())).toEqual(['hi']);
  });
});
