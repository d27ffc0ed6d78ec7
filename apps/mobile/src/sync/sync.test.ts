import { toQuote } from '@pgc/shared';
import { describe, expect, test } from 'vitest';
import { countTo } from '../../../api/test/chatting';
import { at } from '../../../api/test/family';
import { makePdf } from '../../../api/test/fixtures';
import { forever } from '../../test/node-device';
import { bodiesOf, newGate, scenesOnOneServer, signedInApp, until } from '../../test/test-app';
import { referrerOf } from '../attachments/referrers';

const newScene = scenesOnOneServer();

const sayMany = (person, count) => Promise.all(countTo(count).map((n) => person.say(`m${n}`)));

async function scrollToStart(app, chatId) {
  while (app.window(chatId).hasOlder) await app.account.chats.chat(chatId).load('older');
}

describe('catching up', () => {
  test.each([30, 300, 700])(
    'after %i messages, a deletion and a reaction leaves no hole',
    async (count) => {
      const { app, ben, chatId, stored } = await newScene();
      const [doomed, liked] = await sayMany(ben, 2);
      app.account.chats.chat(chatId).open();
      await expect.poll(() => app.messages(chatId)).toHaveLength(2);
      app.goOffline();
      await sayMany(ben, count);
      await ben.erase(doomed);
      await ben.react(liked, '👍');

      app.goOnline();
      await expect.poll(() => app.window(chatId).stamp).toBe(count + 4);
      const all = await stored();
      // Whoever is reading keeps their place, however much was missed.
      expect(app.messages(chatId).slice(0, 2)).toEqual(all.slice(0, 2));
      while (app.window(chatId).hasNewer) await app.account.chats.chat(chatId).load('newer');
      expect(app.messages(chatId)).toEqual(all.slice(-600));
    },
  );

  test('shows an event once when it arrives twice, or out of order', async () => {
    const { app, proxy, ben, chatId } = await newScene();
    const events = [];
    proxy.onFrame = (frame) => frame.type === 'message.new' && events.push(frame) && 'drop';
    await sayMany(ben, 3);
    await until(() => events.length === 3);
    for (const index of [1, 0, 0, 1, 2]) proxy.inject(events[index]);
    await expect.poll(() => app.bubbles(chatId)).toEqual(['m1', 'm2', 'm3']);
    expect(app.summary(chatId).unread_count).toBe(3);
  });

  test('follows when the heartbeat finds a connection dead that never closed', async () => {
    const { app, proxy, ben, chatId } = await newScene({
      heartbeatMs: 100,
      answerDeadlineMs: 1000,
      requestTimeoutMs: 1500,
    });
    proxy.stall();
    await ben.say('anyone?');
    await expect.poll(() => app.bubbles(chatId)).toEqual(['anyone?']);
  });

  test('does not wait for a request that hangs on the old network', async () => {
    const { app, proxy, ben, chatId } = await newScene({ requestTimeoutMs: 600_000 });
    const asked = proxy.count('POST /conversations/sync');
    proxy.onRequest = forever;
    void app.account.chats.refresh();
    await until(() => proxy.count('POST /conversations/sync') > asked);
    proxy.stall();
    await ben.say('hi');
    proxy.heal();
    app.hardware.online.set(false);
    await until(() => app.account.socket.isOnline());
    proxy.cut();
    await expect.poll(() => app.bubbles(chatId)).toEqual(['hi']);
  });

  test('finds a lost last event by comparing checksums', async () => {
    const { app, proxy, ben, chatId } = await newScene({ compareMs: 200 });
    proxy.onFrame = ({ type }) => type === 'message.new' && 'drop';
    await ben.say('lost');
    await expect.poll(() => app.bubbles(chatId)).toEqual(['lost']);
  });

  test('starts over when the cache is ahead of a restored server', async () => {
    const { app, proxy, ben, chatId, stored } = await newScene();
    await ben.say('kept');
    const message = { ...(await stored())[0], id: chatId, seq: 2, stamp: 2, body: 'rolled back' };
    proxy.inject({ type: 'message.new', stamp: 2, message });
    await expect.poll(() => app.bubbles(chatId)).toEqual(['kept', 'rolled back']);
    await app.account.chats.refresh();
    await ben.say('new');
    await expect.poll(() => app.bubbles(chatId)).toEqual(['kept', 'new']);
  });

  test('goes on when the device wrongly says that it is offline', async () => {
    const { app, chatId, stored } = await newScene();
    app.hardware.online.set(false);
    await app.send(chatId, 'hi');
    await app.drained();
    expect(bodiesOf(await stored())).toEqual(['hi']);
    expect(app.account.socket.isOffline()).toBe(false);
  });
});

test.each([0, 650])(
  'a deletion behind %i missed messages leaves no text or file',
  async (missed) => {
    const { app, proxy, ben, chatId } = await newScene();
    const file = await ben.upload(makePdf(), 'a.pdf');
    const secret = await ben.say('the secret', { attachment_ids: [file.id] });
    await ben.say('a reply', { reply_to: secret.message_id });
    await expect.poll(() => app.messages(chatId)).toHaveLength(2);
    await app.account.fileCache.load({
      ...file,
      referrer: referrerOf.message(app.messages(chatId)[0]),
    });
    const reply = toQuote(app.messages(chatId)[0]);
    proxy.onFrame = ({ type }) => type === 'message.send' && 'drop';
    await app.account.drafts.update(chatId, { reply });
    await app.send(chatId, 'waiting');
    await app.account.drafts.update(chatId, { reply });

    if (missed) app.goOffline();
    await sayMany(ben, missed);
    await ben.erase(secret);
    app.goOnline();
    await expect.poll(app.storedText).not.toContain('the secret');
    await expect.poll(app.storedFiles).toEqual([]);
  },
);

describe('the unread count', () => {
  test('matches what can be seen after a deletion and a block', async () => {
    const { app, ann, ben, chatId } = await newScene();
    const unread = () => app.summary(chatId).unread_count;
    const [first] = await sayMany(ben, 3);
    await ann.say('my own');
    await expect.poll(unread).toBe(3);
    await ben.erase(first);
    await expect.poll(unread).toBe(2);
    await ann.call('block', { params: { id: ben.id } });
    await expect.poll(unread).toBe(0);
    await ben.say('unheard');
    await expect.poll(() => app.summary(chatId).last_message.body).toBe('unheard');
    expect(unread()).toBe(0);
  });

  test.each([
    ['was undone before the device heard of it', ({ ann, ben }) => ann.call('unblock', at(ben)), 3],
    ['the device heard of only after counting a message', ({ ben }) => ben.say('unheard'), 0],
  ])('is right after a block that %s', async (_when, meanwhile, expected) => {
    const { app, proxy, ann, ben, chatId } = await newScene();
    const hasCaughtUp = async () => app.summary(chatId).stamp === (await ann.summary()).stamp;
    app.goOffline();
    await sayMany(ben, 3);
    await ann.call('block', at(ben));
    proxy.onRequest = (line) => !line.includes('/conversations') && 503;
    app.goOnline();
    await expect.poll(hasCaughtUp).toBe(true);
    await meanwhile({ ann, ben });
    await expect.poll(hasCaughtUp).toBe(true);
    proxy.heal();
    await expect.poll(() => app.summary(chatId).unread_count).toBe(expected);
  });

  test('falls offline, stays down through a restart, and then falls on other devices', async () => {
    const { app, server, ann, ben, chatId } = await newScene();
    const tablet = await signedInApp(server.url, ann);
    const [, second] = await sayMany(ben, 3);
    await expect.poll(() => app.summary(chatId).unread_count).toBe(3);
    app.goOffline();
    app.account.chats.markRead(chatId, second.seq);
    expect(app.summary(chatId).unread_count).toBe(1);
    await until(() => app.storedText().includes('readSeq\\":2'));
    await app.restart();
    expect(app.summary(chatId).unread_count).toBe(1);

    app.goOnline();
    await expect.poll(() => tablet.summary(chatId)).toMatchObject({ read_seq: 2, unread_count: 1 });
  });
});

describe('a long history', () => {
  test('is cached only at its end, which opens offline with names', async () => {
    const { app, ben, chatId } = await newScene();
    await sayMany(ben, 650);
    await until(
      () => app.storedText().split('m650').length === 3 && app.storedText().includes('Ben'),
    );
    app.goOffline();
    await app.restart();
    expect(app.bubbles(chatId)).toEqual(countTo(100).map((n) => `m${n + 550}`));
    expect(app.account.people.state.getState().byId[ben.id].display_name).toBe('Ben');
  });

  test('can be entered anywhere, paged to its end in bounded memory, and left', async () => {
    const { app, ben, chatId, stored } = await newScene();
    const acks = await sayMany(ben, 800);
    await expect.poll(() => app.window(chatId).stamp).toBe(800);
    const chat = app.account.chats.chat(chatId);
    chat.open();
    await chat.jumpTo(70);
    expect(app.messages(chatId)).toEqual((await stored()).slice(20, 120));

    await ben.react(acks[69], '👍');
    await ben.say('meanwhile');
    await expect.poll(() => app.window(chatId).stamp).toBe(802);
    expect(app.messages(chatId)).toEqual((await stored()).slice(20, 120));

    while (app.window(chatId).hasNewer) await chat.load('newer');
    expect(app.messages(chatId)).toEqual((await stored()).slice(-600));
    await scrollToStart(app, chatId);
    expect(app.messages(chatId)).toEqual((await stored()).slice(0, 600));
    chat.jumpToLatest();
    expect(app.messages(chatId).at(-1).body).toBe('meanwhile');
  });

  test('ignores an older page that is answered after a jump', async () => {
    const { app, proxy, ben, chatId, stored } = await newScene();
    await sayMany(ben, 650);
    await expect.poll(() => app.window(chatId).stamp).toBe(650);
    const chat = app.account.chats.chat(chatId);
    chat.open();
    const gate = newGate();
    const { seq } = app.messages(chatId)[0];
    proxy.onRequest = (line) => line.endsWith(`before=${seq}`) && gate.passed;
    const older = chat.load('older');
    await chat.jumpTo(60);
    gate.open();
    await older;
    expect(app.messages(chatId)).toEqual((await stored()).slice(10, 110));
  });
});
