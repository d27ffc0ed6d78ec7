import { afterAll, beforeAll, expect, test } from 'vitest';
import { countTo, inChat } from '../../../test/chatting';
import { allPages, at, isErased, newFamily, uploadPhoto } from '../../../test/family';
import { startServer, type TestServer } from '../../../test/harness';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

async function newAlbum() {
  const family = await newFamily(server);
  const album = await family.cat.call('createAlbum', at(family.group, { title: 'Trip' }));
  const add = (user, ...photos) =>
    user.attempt('addAlbumPhotos', at(album, { photo_ids: photos.map(({ id }) => id) }));
  return { ...family, album, add };
}

test('photos keep their order, are added once, and the newest is the cover', async () => {
  const { ann, cat, params, album, add } = await newAlbum();
  expect(album).toMatchObject({ cover: null, photo_count: 0 });
  const photos = await Promise.all(countTo(5).map(() => uploadPhoto(cat)));
  await add(cat, ...photos.slice(0, 4));
  await add(cat, photos[4], photos[0]);
  const entries = await allPages(ann, 'listAlbumPhotos', at(album));
  expect(entries.map(({ photo }) => photo)).toEqual(photos.toReversed());

  await cat.call('deleteAlbumPhoto', at(entries[0]));
  expect(await isErased(server, photos[4])).toBe(true);
  expect(await allPages(ann, 'listAlbums', { params })).toMatchObject([
    { cover: photos[3], photo_count: 4 },
  ]);
});

test("a photo from the group's chat outlives its message", async () => {
  const { ann, cat, dan, chatId, add } = await newAlbum();
  const [sender, photo] = [await inChat(dan, chatId), await uploadPhoto(dan)];
  const sent = await sender.say('', { attachment_ids: [photo.id] });
  expect((await add(cat, photo)).status).toBe(204);
  await sender.erase(sent);
  expect((await ann.request('GET', photo.url)).status).toBe(200);
});

test('a photo received in another chat cannot be added', async () => {
  const { cat, dan, add } = await newAlbum();
  const thread = await dan.call('openDirect', { body: { user_id: cat.id } });
  const photo = await uploadPhoto(dan);
  await (await inChat(dan, thread.id)).say('', { attachment_ids: [photo.id] });
  expect((await add(cat, photo)).status).toBe(404);
});

test("its author cannot delete an album that holds someone else's photo; an admin can", async () => {
  const { ben, cat, dan, params, album, add } = await newAlbum();
  const photo = await uploadPhoto(dan);
  await add(dan, photo);
  expect((await cat.attempt('deleteAlbum', at(album))).status).toBe(403);
  await ben.call('deleteAlbum', at(album));
  expect(await isErased(server, photo)).toBe(true);
  const own = await cat.call('createAlbum', { params, body: { title: 'Mine' } });
  expect((await cat.attempt('deleteAlbum', at(own))).status).toBe(204);
});

test("a chat photo stays its sender's: theirs to remove, and no cover for who blocked them", async () => {
  const { ann, cat, dan, chatId, album, add } = await newAlbum();
  const [own, sent] = [await uploadPhoto(cat), await uploadPhoto(dan)];
  await (await inChat(dan, chatId)).say('', { attachment_ids: [sent.id] });
  await add(cat, own, sent);
  await ann.call('block', at(dan));
  const coverFor = async (user) => (await user.call('getAlbum', at(album))).cover.id;
  expect([await coverFor(ann), await coverFor(cat)]).toEqual([own.id, sent.id]);

  const [his, hers] = (await dan.call('listAlbumPhotos', at(album))).items;
  expect(his).toMatchObject({ uploader_id: cat.id, sender_id: dan.id });
  expect((await dan.attempt('deleteAlbumPhoto', at(hers))).status).toBe(403);
  expect((await dan.attempt('deleteAlbumPhoto', at(his))).status).toBe(204);
});
