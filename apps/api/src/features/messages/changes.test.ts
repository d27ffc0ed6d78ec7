import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { countTo, inChat, newChat, received } from '../../../test/chatting';
import { startServer, type TestServer } from '../../../test/harness';
import { files, messageLinks } from '../../db/schema';
import { changeMessage } from './restamp';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

describe('deleting', () => {
  test('takes the text, files, links, reactions, quotes and Activity with it', async () => {
    const { ann, ben, chatId } = await newChat(server);
    const file = await ann.upload(Buffer.from('secret'), 'secret.txt');
    const ack = await ann.say('secret https://example.org/secret', {
      attachment_ids: [file.id],
      mention_ids: [ben.id],
      link_preview: false,
    });
    const aboutActivity = ({ topics }) => topics?.includes('activity');
    await expect.poll(async () => (await ben.call('listActivity')).items).toHaveLength(1);
    await ben.say('Oh', { reply_to: ack.message_id });
    await ben.react(ack, '👍');
    const watcher = await ben.connect();

    expect((await ann.erase(ack)).status).toBe(204);
    expect(await watcher.next('message.deleted')).toMatchObject({
      stamp: 4,
      conversation_id: chatId,
      message_id: ack.message_id,
    });
    await watcher.next(aboutActivity);
    const history = await ben.history();
    expect(history).toMatchObject([
      { deleted: true, stamp: 4, attachments: [], reactions: [], mention_ids: [] },
      { quote: { deleted: true, attachment_kind: null } },
    ]);
    expect(JSON.stringify(history)).not.toContain('secret');
    expect((await ben.call('listActivity')).items).toEqual([]);
    const { db } = server.ctx;
    expect(await db.$count(files, eq(files.id, file.id))).toBe(0);
    expect(await db.$count(messageLinks, eq(messageLinks.messageId, ack.message_id))).toBe(0);
  });

  test('is for the sender and admins, and happens once', async () => {
    const { ann, ben, chatId } = await newChat(server);
    const stranger = await inChat(await server.newUser(), chatId);
    const [anns, bens] = [await ann.say(), await ben.say()];
    expect((await ben.erase(anns)).status).toBe(403);
    const [hidden, missing] = [
      await stranger.erase(anns),
      await ann.erase({ message_id: randomUUID() }),
    ];
    expect([hidden.status, hidden.body]).toEqual([404, missing.body]);
    const answers = await Promise.all([ann.erase(bens), ann.erase(bens), ben.erase(bens)]);
    expect(answers.map(({ status }) => status)).toEqual([204, 204, 204]);
    expect((await ann.summary()).stamp).toBe(3);
  });

  test('leaves a file that another message also carries', async () => {
    const { ann, ben } = await newChat(server);
    const file = await ann.upload(Buffer.from('shared'), 'a.txt');
    const first = await ann.say('', { attachment_ids: [file.id] });
    await ann.say('', { attachment_ids: [file.id] });
    await ann.erase(first);
    expect((await ben.request('GET', file.url)).status).toBe(200);
  });

  test('is final: a late reaction or preview changes nothing', async () => {
    const { ann, ben } = await newChat(server);
    const ack = await ann.say();
    await ann.erase(ack);
    expect((await ben.react(ack, '👍')).status).toBe(404);
    await changeMessage(server.ctx, ack.message_id, async () => true);
    expect((await ann.summary()).stamp).toBe(2);
  });
});

describe('reactions', () => {
  test('come and go for everyone, and a repeat takes no stamp', async () => {
    const { ann, ben } = await newChat(server);
    const ack = await ann.say();
    for (const step of [ben.react, ben.react, ann.react, ben.unreact, ben.unreact, ann.unreact])
      expect((await step(ack, '👍')).status).toBe(200);
    const events = await received(ann.socket, 'reaction.changed');
    expect(events.map(({ stamp, reactions }) => [stamp, reactions[0]?.user_ids])).toEqual([
      [2, [ben.id]],
      [3, [ben.id, ann.id]],
      [4, [ann.id]],
      [5, undefined],
    ]);
  });

  test('stop at three each, even when made at once', async () => {
    const { ann, ben } = await newChat(server);
    const ack = await ann.say();
    const answers = await Promise.all(
      ['👍', '🎉', '😂', '😮', '🙏', '🔥'].flatMap((emoji) => [
        ann.react(ack, emoji),
        ben.react(ack, emoji),
      ]),
    );
    expect(answers.filter(({ body }) => body.error?.code === 'too_many_reactions')).toHaveLength(6);
    const [{ reactions }] = await ann.history();
    const reactors = reactions.flatMap(({ user_ids }) => user_ids);
    expect(reactors.sort()).toEqual(
      countTo(3)
        .flatMap(() => [ann.id, ben.id])
        .sort(),
    );
    const stamps = answers.flatMap(({ body }) => body.stamp ?? []);
    expect(stamps.sort()).toEqual([2, 3, 4, 5, 6, 7]);
  });

  test('are single emoji, in one spelling', async () => {
    const { ann } = await newChat(server);
    const ack = await ann.say();
    for (const text of ['a', '1', '👍👍', '👍a', '🇫', '\uFE0F', '<b>'])
      expect([text, (await ann.react(ack, text)).status]).toEqual([text, 400]);
    for (const emoji of ['❤️', '☝🏽', '👨‍👩‍👧‍👦', '🇫🇷', '#️⃣', '🏳️‍🌈', '🤷🏿‍♀️', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '👩🏻‍❤️‍💋‍👨🏼']) {
      const added = await ann.react(ack, emoji.replaceAll('\uFE0F', ''));
      expect(added.body.reactions).toEqual([{ emoji, user_ids: [ann.id] }]);
      await ann.unreact(ack, emoji);
    }
  });
});
