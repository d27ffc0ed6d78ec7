import { MB } from '@pgc/shared';
import { fileURLToPath } from 'node:url';
import { willPickPhoto } from '../../test/phone/person';
import { createLocalFiles } from '../attachments/local-files';
import { device } from './device';
import { pickPhotos } from './pickers';

const { readFixture, sharp } = globalThis.outside;
const localFiles = createLocalFiles({ device, serverUrl: 'server', userId: 'ann' });
const prepare = (picked) => localFiles.prepare({ ...localFiles.describe(picked), id: 'first' });

test('a scrolling screenshot becomes consecutive photos, pixel for pixel', async () => {
  const screenshot = await readFixture('scrolling-screenshot.png');
  willPickPhoto(screenshot, 'recipe.png');
  const parts = await prepare((await pickPhotos()).files[0]);

  expect(parts[0]).toMatchObject({ id: 'first', name: 'recipe (1 of 10).png' });
  expect(parts.map(({ width }) => width)).toEqual(Array(10).fill(1080));
  expect(new Set(parts.flatMap(({ id, key }) => [id, key])).size).toBe(20);
  const { key, height } = parts[9];
  const last = sharp(fileURLToPath(await device.files.uriOf(key)));
  const bottom = sharp(screenshot).extract({ left: 0, top: 18_000 - height, width: 1080, height });
  expect((await last.raw().toBuffer()).equals(await bottom.raw().toBuffer())).toBe(true);
});

test.each([
  ['holiday.mp4', "This file type isn't supported"],
  ['scan.pdf', 'This file is 120 MB; the limit is 25 MB'],
  ['scan.png', 'This file is 120 MB; the limit is 100 MB'],
])('%s of 120 MB is refused without being read', async (name, message) => {
  expect(await prepare({ uri: 'file:///unread', name, size: 120 * MB })).toEqual({ name, message });
});
