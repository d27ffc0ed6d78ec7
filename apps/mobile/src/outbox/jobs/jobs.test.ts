import { DAY } from '@pgc/shared';
import { describe, expect, test } from 'vitest';
import { at } from '../../../../api/test/family';
import { newGroup } from '../../../../api/test/harness';
import { onUpload, photos, ticket, UPLOAD } from '../../../test/files-to-send';
import { forever } from '../../../test/node-device';
import { scenesOnOneServer, until } from '../../../test/test-app';
import { draftIds } from '../draft';

const newScene = scenesOnOneServer();

describe.each([
  ['update', 'listPosts', 2],
  ['story', 'listStories', 1],
  ['reply', 'listReplies', 0],
])('a moment of the kind %s', (kind, list, photoCount) => {
  const isCreate = (line) => /^POST .*\/(posts|replies)$/.test(line);

  async function written(timings?) {
    const scene = await newScene(timings);
    const { app, ben, group } = scene;
    const post =
      kind === 'reply' && (await ben.call('createPost', at(group, { kind: 'update', text: '?' })));
    const id = post ? draftIds.reply(group.id, post.id) : draftIds.post(group.id, kind);
    await app.compose(id, 'News', await photos(photoCount));
    const items = async () => (await ben.call(list, at(post || group))).items;
    return { ...scene, id, items, send: () => app.account.drafts.send(id) };
  }

  test('is refused offline, and then made once through a double tap, a lost answer and a restart', async () => {
    const { app, proxy, id, items, send } = await written({ attemptsSpanMs: 20_000 });
    app.goOffline();
    await expect(send()).rejects.toThrow("You're offline");
    expect(app.account.drafts.get(id).text).toBe('News');

    app.goOnline();
    await until(app.account.socket.isOnline);
    proxy.onRequest = (line) => isCreate(line) && 'lose the answer';
    await Promise.all([send(), send()]);
    await until(() => app.entries()[0].attempts);
    app.kill();
    proxy.heal();
    await app.launch();
    await app.drained();
    expect(await items()).toMatchObject([{ text: 'News' }]);
    expect((await items())[0].photos ?? []).toHaveLength(photoCount);
    await expect.poll(() => app.storedFiles('outgoing')).toEqual([]);
  });

  test('is deleted if it is cancelled with only its answer missing', async () => {
    const { app, proxy, items, send } = await written({ attemptsSpanMs: DAY });
    proxy.onRequest = (line) => isCreate(line) && 'lose the answer';
    await send();
    await expect.poll(items).toHaveLength(1);
    await app.account.outbox.cancel(app.entries()[0]);
    await app.drained();
    expect(await items()).toEqual([]);
  });
});

describe('album photos', () => {
  async function withAlbum() {
    const scene = await newScene();
    const album = await scene.ann.call('createAlbum', at(scene.group, { title: 'Summer' }));
    async function names() {
      const { items } = await scene.ben.call('listAlbumPhotos', at(album));
      return items.map(({ photo }) => photo.name).reverse();
    }
    return { ...scene, album, names };
  }

  test('join one by one in the order picked, past a refused one and through a restart', async () => {
    const { app, proxy, album, names } = await withAlbum();
    const selection = await photos(10);
    proxy.onRequest = onUpload((body) => body.includes('photo-9.jpg') && forever());
    await app.account.outbox.uploadToAlbum(album, await app.pick({ ...ticket, ...selection }));
    await expect.poll(names).toEqual(Object.keys(selection).slice(0, 8));

    proxy.heal();
    await app.restart();
    await expect.poll(names).toEqual(Object.keys(selection));
    await expect
      .poll(app.entries)
      .toMatchObject([{ state: 'failed', error: "ticket.pdf: This file isn't a photo" }]);
  });

  test('come from the chat with no upload, and go up again if they were swept', async () => {
    const { app, proxy, server, ben, album, names } = await withAlbum();
    const selection = await photos(1);
    const { id } = await ben.upload(selection['photo-1.jpg'], 'chat.jpg');
    await ben.say('', { attachment_ids: [id] });
    await app.account.outbox.addToAlbum(album, [id]);
    await app.drained();
    expect(proxy.count(UPLOAD)).toBe(0);

    proxy.onRequest = (line) => line.startsWith('POST /albums') && forever();
    await app.account.outbox.uploadToAlbum(album, await app.pick(selection));
    await until(() => proxy.count('POST /albums') === 2);
    app.kill();
    server.clock.advance(2 * DAY);
    await server.runJob('sweep-files');
    proxy.heal();
    await app.launch();
    await app.drained();
    expect(await names()).toEqual(['chat.jpg', 'photo-1.jpg']);
  });

  test('fail with the reason when the album is gone', async () => {
    const { app, ann, album } = await withAlbum();
    await ann.call('deleteAlbum', at(album));
    await app.account.outbox.uploadToAlbum(album, await app.pick(await photos(1)));
    await expect
      .poll(app.entries)
      .toMatchObject([{ state: 'failed', error: expect.stringContaining('album') }]);
  });
});

test('a forward of more than ten files becomes several messages, in order', async () => {
  const { app, ann, chatId, stored } = await newScene();
  const other = (await newGroup(ann)).conversation_id;
  const files = [];
  for (let n = 0; n < 21; n++) files.push(await ann.upload(Buffer.from(`Note ${n}`), `${n}.txt`));
  const attachments = [...files, files[0]];
  await app.account.outbox.forward({ body: 'Notes', attachments }, [chatId, other]);
  await app.drained();

  for (const id of [chatId, other]) {
    const sent = await stored(id);
    expect(sent.map(({ body }) => body)).toEqual(['Notes', '', '']);
    const names = sent.flatMap((message) => message.attachments).map(({ name }) => name);
    expect(names).toEqual(files.map(({ name }) => name));
  }
});

test('edits and forwards wait offline, through a restart, and upload nothing', async () => {
  const { app, proxy, ann, ben, chatId, stored } = await newScene();
  const other = (await newGroup(ann)).conversation_id;
  await ann.say('Tusday');
  for (const text of ['Kept', 'Deleted']) {
    const { id } = await ben.upload(ticket['ticket.pdf'], `${text}.pdf`);
    await ben.say(text, { attachment_ids: [id] });
  }
  const [own, kept, deleted] = await stored();
  app.goOffline();
  const { outbox } = app.account;
  await expect(outbox.editMessage(own, ' ')).rejects.toThrow('needs text');
  for (const text of ['Tuesday', 'Wednesday']) await outbox.editMessage(own, text);
  for (const message of [deleted, kept, kept]) await outbox.forward(message, [other]);
  await ben.erase({ message_id: deleted.id });
  await app.restart();
  app.goOnline();

  await expect
    .poll(app.entries)
    .toMatchObject([
      { state: 'failed', attempts: 0, error: "Its files aren't available any more" },
    ]);
  await expect.poll(() => app.messages(chatId)[0].body).toBe('Wednesday');
  expect(await stored(other)).toMatchObject([
    { body: 'Kept', forwarded: true, attachments: [{ id: kept.attachments[0].id }] },
  ]);
  expect(proxy.count(UPLOAD)).toBe(0);
});
