import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { isErased } from '../../../test/family';
import { makePhoto } from '../../../test/fixtures/photos';
import { startServer } from '../../../test/harness';
import { releaseFiles } from './sweep';
import { makeTile } from './tiles';

let server, ann;
beforeAll(async () => {
  server = await startServer();
  ann = await server.newUser();
});
afterAll(() => server.stop());

const upload = async () => ann.upload(await makePhoto({ width: 1200, height: 900 }), 'a.jpg');

it("serves a 384 px WebP in a third of the thumbnail's bytes, and erases it with its file", async () => {
  const photo = await upload();
  const get = (url) => ann.request('GET', url);
  const [first, second] = await Promise.all([get(photo.tile_url), get(photo.tile_url)]);
  expect(first.headers.get('content-type')).toBe('image/webp');
  expect(await sharp(first.body).metadata()).toMatchObject({ width: 384, height: 288 });
  expect(3 * first.body.length).toBeLessThanOrEqual((await get(photo.thumbnail_url)).body.length);
  expect(second.body).toEqual(first.body);
  expect((await get(photo.tile_url)).body).toEqual(first.body);

  await releaseFiles(server.ctx, [photo.id]);
  expect(await isErased(server, photo)).toBe(true);
});

it('keeps no tile of a photo that was erased while the tile was made', async () => {
  const photo = await upload();
  const { body: thumbnail } = await ann.request('GET', photo.thumbnail_url);
  await releaseFiles(server.ctx, [photo.id]);
  await makeTile(server.ctx, photo.id, thumbnail);
  expect(await isErased(server, photo)).toBe(true);
});
