import { limits, MB } from '@pgc/shared';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { expect } from 'vitest';
import { makePdf, makePhoto, startSite } from '../../apps/api/test/fixtures';
import { temporary } from '../../apps/api/test/temporary';
import type { Scene } from './scenes';

/** Lines one pixel wide. Shrunk well they are an even grey, and shrunk badly they make bands. */
function finelyStriped(width = 3 * limits.photoEdge - 100, height = 2400) {
  const pixels = Buffer.alloc(width * height, Buffer.from([0, 255]));
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .jpeg({ quality: 90 })
    .toBuffer();
}

/** How much of a canvas one word covers in each of the four faces, lightest first. */
async function inkOfFaces() {
  const inks = [];
  for (const face of ['Regular', 'Medium', 'SemiBold', 'Bold']) {
    const font = `60px BricolageGrotesque-${face}`;
    await document.fonts.load(font);
    const canvas = Object.assign(document.createElement('canvas').getContext('2d'), { font });
    canvas.fillText('Family', 0, 80);
    inks.push(canvas.getImageData(0, 0, 300, 150).data.reduce((sum, value) => sum + value));
  }
  return inks;
}

const bytesOf = async (user, { url }) => (await user.request('GET', url)).body;

async function sendLink({ page }: Scene) {
  const site = await temporary(startSite());
  await page.write('Message', site.page('/lake', { title: 'A day at the lake' }));
  await page.see('A day at the lake');
  await page.press('Send');
  await expect.poll(() => page.pictureWidth('[role=log]')).toBeGreaterThan(300);
  return site;
}

async function sendAndOpenPhoto({ page, ben, received }: Scene) {
  await page.attach('Gallery', { 'fence.jpg': await finelyStriped() });
  await page.press('Send');
  await expect.poll(received).toContain('fence.jpg');
  const [photo] = (await ben.history()).at(-1).attachments;
  const [grey] = (await sharp(await bytesOf(ben, photo)).stats()).channels;
  expect.soft(grey.stdev, 'aliasing').toBeLessThan(20);
  expect.soft(Math.abs(grey.mean - 128)).toBeLessThan(20);

  await page.seeAllSent();
  await page.press('Photo fence.jpg');
  await expect.poll(() => page.pictureWidth('[aria-label="Photo viewer"]')).toBe(limits.photoEdge);
  await page.press('Close');
}

async function sendAndReadPdf({ page, ben, link, received }: Scene) {
  const pdf = makePdf({ text: 'Ferry at nine', size: MB });
  link.reshape({ cutEveryBytesUp: link.bytes.up + 0.8 * MB });
  await page.attach('Document', { 'ticket.pdf': pdf });
  await expect.poll(() => link.cuts).toBeGreaterThan(0);
  link.reshape({});
  await page.press('Send');
  await expect.poll(received).toContain('ticket.pdf');
  const [sent] = (await ben.history()).at(-1).attachments;
  expect((await bytesOf(ben, sent)).equals(pdf)).toBe(true);

  await page.seeAllSent();
  await page.look('chat');
  await page.press('ticket.pdf');
  await page.seeInReader('Ferry at nine');
  await page.look('reader');
  await page.press('Back');
}

async function readThroughACut({ page, ben, link, server }: Scene) {
  const size = 4 * MB;
  const ranges = [];
  server.app.server.on('request', ({ headers }) => ranges.push(headers.range));
  const { id } = await ben.upload(makePdf({ text: 'Turn left', size }), 'map.pdf');
  await ben.say('', { attachment_ids: [id] });
  await page.see('map.pdf');
  const before = link.bytes.down;
  link.reshape({ downKbit: 8000 });
  const cutHalfWay = async () => {
    await expect.poll(() => link.bytes.down - before, { interval: 10 }).toBeGreaterThan(size / 2);
    link.reshape({ downKbit: 0 });
    await expect.poll(page.progress).toBeGreaterThan(25);
    link.cut(0);
    link.reshape({});
  };
  await Promise.all([page.press('map.pdf'), cutHalfWay()]);
  await page.seeInReader('Turn left');
  expect(ranges).toContainEqual(expect.stringMatching(/^bytes=[1-9]/));
  await page.press('Back');
}

async function sendOfflineAndRestart({ page, link, group }: Scene) {
  link.cut(Infinity);
  await page.see('No connection');
  await page.attach('Document', { 'later.pdf': makePdf() });
  await page.write('Message', 'tunnel');
  await page.press('Send');
  await expect.poll(page.draft).toBe('');
  await page.goto('about:blank');
  if (!page.keepsCaches) link.cut(0);
  await page.open(`/app/groups/${group.id}/chat`);
  await page.see('tunnel');
  await expect.poll(() => page.pictureWidth('[aria-label="Photo fence.jpg"]')).toBeGreaterThan(99);
  await page.look('restarted');
  link.cut(0);
  await page.seeAllSent();
}

/** Sends a link, a photo and a PDF, opens them, and sends more across a restart with no connection. */
export async function mainFlow(scene: Scene) {
  const { page, ann, received } = scene;
  await page.signIn(ann);
  const inks = await page.run(inkOfFaces);
  expect.soft(inks, 'font weights').toEqual([...new Set(inks)].sort((a, b) => a - b));
  await page.waitForServiceWorker();
  await page.press('Family');

  const site = await sendLink(scene);
  await sendAndOpenPhoto(scene);
  await sendAndReadPdf(scene);
  await readThroughACut(scene);
  await sendOfflineAndRestart(scene);
  await expect
    .poll(received)
    .toEqual([`${site.url}/lake`, 'fence.jpg', 'ticket.pdf', 'map.pdf', 'tunnel later.pdf']);

  const fetchedForCard = site.hits('/lake');
  await page.press('A day at the lake');
  await expect.poll(() => site.hits('/lake')).toBe(fetchedForCard + 1);
}

export async function zipFlow({ page, ann, ben, chatId }: Scene) {
  const photos = [];
  for (const name of ['a.jpg', 'b.jpg']) photos.push(await ben.upload(await makePhoto(), name));
  await ben.say('', { attachment_ids: photos.map(({ id }) => id) });
  await page.signIn(ann);
  await page.open(`/app/shared/${chatId}`);
  await page.waitForServiceWorker();
  await page.press('Select');
  await page.press('Select all');
  await page.see('2 selected');
  const saved = unzipSync(await page.download(() => page.press('Save')));
  expect(Object.keys(saved)).toEqual(['a.jpg', 'b.jpg']);
  expect((await bytesOf(ben, photos[1])).equals(saved['b.jpg'])).toBe(true);
}
