import sharp from 'sharp';
import { expect, test } from 'vitest';
import { makePhoto, readFixture } from '../apps/api/test/fixtures';
import { download } from '../apps/api/test/stored';
import { appForTests, attach, press, see } from './support';

const app = appForTests();

test('a scrolling screenshot arrives readable, and only a JPEG that lacks picture is refused', async () => {
  const { annPhone: page, benPhone, ben } = await app.openChatOnTwoPhones();
  await benPhone.close();
  const screenshot = await readFixture('scrolling-screenshot.png');
  const photo = await makePhoto({ grain: 30 });
  const files = {
    'recipe.png': screenshot,
    'unended.jpg': await readFixture('no-end-marker.jpg'),
    'half.jpg': photo.subarray(0, photo.length / 2),
  };
  await attach(page, files, 'Gallery');
  await see(page, 'half.jpg: This photo is damaged or incomplete');
  await press(page, 'Send');

  const received = async () => (await ben.history()).flatMap(({ attachments }) => attachments);
  await expect.poll(received, { timeout: 60_000 }).toHaveLength(11);
  const photos = await received();
  expect(photos.pop()).toMatchObject({ name: 'unended.jpg', width: 320, height: 240 });
  photos.forEach((part, at) =>
    expect(part).toMatchObject({ name: `recipe (${at + 1} of 10).png`, width: 1080 }),
  );
  const { url, height } = photos[9];
  const last = sharp(await download(ben, url)).removeAlpha();
  const bottom = sharp(screenshot).extract({ left: 0, top: 18_000 - height, width: 1080, height });
  expect((await last.raw().toBuffer()).equals(await bottom.raw().toBuffer())).toBe(true);
});
