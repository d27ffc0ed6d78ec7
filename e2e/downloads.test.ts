import { MB } from '@pgc/shared';
import { expect, test } from 'vitest';
import { countTo, newChat } from '../apps/api/test/chatting';
import { listSamples, makePdf, makePhoto, readSample } from '../apps/api/test/fixtures';
import {
  appForTests,
  attach,
  button,
  chatPath,
  choose,
  download,
  isInView,
  pictureSizes,
  press,
  readAndSave,
  reader,
  readerIsStored,
  screenshot,
  see,
  shellIsCached,
} from './support';
import { withoutWorker } from './support/interfere';

const app = appForTests();

async function openChat(options = {}) {
  const chat = await newChat(app.server);
  const page = await app.openPhone({ user: chat.ben, path: chatPath(chat.group), ...options });
  await see(page, 'No messages yet');
  async function receive(name, bytes) {
    const file = await chat.ann.upload(bytes, name);
    return { ...file, sent: await chat.ann.say('', { attachment_ids: [file.id] }) };
  }
  return { ...chat, page, receive };
}

/** The share of the first page's pixels that are not white. */
const inkOf = (page) =>
  reader(page)
    .locator('canvas')
    .first()
    .evaluate((canvas: HTMLCanvasElement) => {
      const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
      return data.reduce((dark, value) => dark + Number(value < 200), 0) / data.length;
    });

test('a PDF that was never opened can be found, read, zoomed and saved with no connection', async () => {
  const { page, ann, receive } = await openChat();
  const script = '/Catalog /OpenAction << /S /JavaScript /JS (app.alert("ran")) >>';
  const pdf = Buffer.from(
    makePdf({ pages: 120 }).toString('latin1').replace('/Catalog', script),
    'latin1',
  );
  const alerts = [];
  page.on('dialog', (dialog) => alerts.push(dialog.dismiss()));
  const { sent } = await receive('Счёт №7.pdf', pdf);
  await receive('scan.pdf', makePdf({ size: 3 * MB }));
  await see(button(page, 'Счёт №7.pdf'), 'On this device');
  await see(button(page, 'scan.pdf'), 'Not downloaded');
  await Promise.all(countTo(170).map((n) => ann.say(`m${n}`)));
  await shellIsCached(page);
  await readerIsStored(page);
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');

  await app.server.restart(async () => {
    await page.reload();
    await press(page, 'Shared');
    await choose(page, 'Files');
    await expect.poll(() => page.getByRole('article').count()).toBe(1);
    await press(page, 'Счёт №7.pdf');
    await see(page, 'Page 1 of 120');
    await reader(page)
      .getByText('Boarding pass')
      .first()
      .dblclick({ position: { x: 5, y: 5 } });
    expect(await page.evaluate(() => String(getSelection()).trim())).toBe('Boarding');

    const width = async () => (await reader(page).locator('.page').first().boundingBox()).width;
    const fitted = await width();
    await press(page, 'Zoom in');
    await expect.poll(width).toBeGreaterThan(1.2 * fitted);
    for (const n of countTo(8)) {
      const shown = reader(page).locator(`.page[data-page-number="${15 * n}"]`);
      await shown.scrollIntoViewIfNeeded();
      await shown.getByText('Boarding pass').waitFor();
    }
    await see(page, 'Page 120 of 120');
    expect(await reader(page).locator('canvas').count()).toBeLessThanOrEqual(12);

    expect(await download(page, button(page, 'Save'))).toEqual({ name: 'Счёт №7.pdf', bytes: pdf });
    await press(page, 'Keep offline');
    await button(page, 'Kept offline').waitFor();
  });
  await ann.call('deleteMessage', { params: { id: sent.message_id } });
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await reader(page).waitFor({ state: 'hidden' });
  expect(page.context().pages()).toHaveLength(1);
  expect(alerts).toEqual([]);
});

test('a download can be cancelled, resumes after a reload, and opens only for someone who waits', async () => {
  const { page, receive } = await openChat(withoutWorker);
  const pdf = makePdf({ size: 4 * MB });
  await receive('scan.pdf', pdf);
  const ranges = [];
  let linkIsUp = false;
  await page.route(/\/media\/[^/]+$/, (route) => {
    const isFirst = ranges.push(route.request().headers().range) === 1;
    if (!isFirst) return linkIsUp ? route.continue() : route.abort();
    const headers = { 'content-range': `bytes 0-${pdf.length - 1}/${pdf.length}` };
    return route.fulfill({ status: 206, headers, body: pdf.subarray(0, 2 * MB) });
  });

  await press(page, 'scan.pdf');
  await see(page, 'Trying again');
  const progress = page.getByRole('progressbar', { name: 'Downloading scan.pdf' });
  expect(await progress.getAttribute('aria-valuenow')).toBe('50');
  await press(page, 'Cancel download of scan.pdf');
  await see(page, 'Not downloaded');
  await press(page, 'scan.pdf');
  await see(page, 'Trying again');
  await page.reload();
  linkIsUp = true;
  await see(page, 'On this device');
  expect(new Set(ranges)).toEqual(new Set(['bytes=0-', `bytes=${2 * MB}-`]));
  const saved = await readAndSave(page, button(page, 'scan.pdf'), 'Boarding pass');
  expect(saved.bytes.equals(pdf)).toBe(true);

  await receive('left.pdf', pdf);
  linkIsUp = false;
  await press(page, 'left.pdf');
  await press(page, 'Shared');
  await press(page, 'Back');
  linkIsUp = true;
  await see(button(page, 'left.pdf'), 'On this device');
  await receive('awaited.pdf', pdf);
  const opened = await readAndSave(page, button(page, 'awaited.pdf'), 'Boarding pass');
  expect(opened.name).toBe('awaited.pdf');
});

test('an album loads tiles, and after a long scroll only those on screen come first', async () => {
  const { page, ann, group } = await openChat(withoutWorker);
  const album = await ann.call('createAlbum', {
    params: { id: group.id },
    body: { title: 'Lake' },
  });
  const photo = await makePhoto({ width: 64, height: 48 });
  const uploads = [];
  for (const n of countTo(48)) uploads.push(await ann.upload(photo, `${n}.jpg`));
  await ann.call('addAlbumPhotos', {
    params: { id: album.id },
    body: { photo_ids: uploads.map(({ id }) => id) },
  });

  const asked = [];
  const waiting = new Map();
  page.on('requestfailed', (request) => waiting.delete(request));
  await page.route('**/media/**', (route) => {
    const upload = uploads.find(({ tile_url: tile }) => route.request().url().endsWith(tile));
    asked.push(upload?.name);
    waiting.set(route.request(), { route, tile: button(page, `Photo ${upload?.name}`) });
  });
  const height = 320;
  await page.setViewportSize({ width: 390, height });
  await page.goto(`/app/albums/${album.id}`);
  await expect.poll(() => waiting.size).toBe(4);

  const tiles = button(page, /^Photo /);
  await expect
    .poll(async () => {
      await tiles.last().scrollIntoViewIfNeeded();
      return isInView(button(page, /^Photo (1|48)\.jpg/).and(tiles.last()));
    })
    .toBe(true);
  async function onlyVisibleOnesWait() {
    const waits = [...waiting.values()];
    const tops = await Promise.all(
      waits.map(({ tile }) => tile.evaluateAll(([one]) => one?.getBoundingClientRect().top)),
    );
    return waits.length === 4 && tops.every((top) => top > -130 && top < height);
  }
  await expect.poll(onlyVisibleOnesWait).toBe(true);
  const [{ route, tile }] = waiting.values();
  await route.continue();
  await expect.poll(() => pictureSizes(tile)).toHaveLength(1);
  expect(asked).not.toContain(undefined);
});

test('files are stored without Blobs, and the Blobs of 0.1.0 are still sent', async () => {
  const { page, ann } = await openChat();
  const pdf = makePdf({ size: 2.5 * MB });
  await page.route('**/media', (route) => route.abort());
  await Promise.all([page.waitForRequest('**/media'), attach(page, { 'ticket.pdf': pdf })]);
  await page.goto('/health');

  const kindsFound = await page.evaluate(async () => {
    const result = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const database = await result(indexedDB.open('private-group-chat-files', 1));
    const store = database.transaction('files', 'readwrite').objectStore('files');
    const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(result));
    store.clear();
    for (const [at, key] of keys.entries()) {
      const chunks = values.filter((_, other) => keys[other][0] === values[at].id);
      if (typeof key === 'string') store.put(new Blob(chunks), key);
    }
    await new Promise((done) => (store.transaction.oncomplete = done));
    return [...new Set(values.map((value) => value.constructor.name))];
  });
  expect(kindsFound).toEqual(['Object', 'ArrayBuffer']);

  await page.unroute('**/media');
  await page.goBack();
  await button(page, 'Remove ticket.pdf').waitFor();
  await press(page, 'Send');
  await expect
    .poll(ann.history)
    .toMatchObject([{ attachments: [{ size: pdf.length, page_count: 1 }] }]);
  await see(page, 'On this device');
  const saved = await readAndSave(page, button(page, 'ticket.pdf'), 'Boarding pass');
  expect(saved.bytes.equals(pdf)).toBe(true);
});

test.skipIf(listSamples('documents/').length === 0)('every sample PDF and TXT shows', async () => {
  const { page, receive } = await openChat();
  const words = {
    'arabic-rotated.pdf': 'habibi',
    'booking-standard-fonts.pdf': /booking/i,
    'google-docs.pdf': 'Beautiful is better than ugly',
    'jpeg2000.pdf': null,
    'latex.pdf': 'Hello, here is some text',
    'password.pdf': 'Lorem ipsum',
    'scan-jbig2.pdf': null,
    'shift-jis.txt': /[ぁ-ん]{3}/,
    'utf-16le-bom.txt': /00:00:\d\d,\d+ --> /,
    'utf-8.txt': /[α-ω]{4}/,
    'windows-1252.txt': /Schülerinnen[^]*10€/,
  };
  for (const [name, expected] of Object.entries(words)) {
    await receive(name, readSample(`documents/${name}`));
    await press(page, name);
    if (name === 'password.pdf') {
      const password = page.getByLabel("The file's password", { exact: true });
      await password.fill('wrong');
      await press(page, 'Open');
      await see(page, "That password isn't right");
      await screenshot(page, 'reader-locked');
      await password.fill('openpassword');
      await press(page, 'Open');
    }
    if (expected) await reader(page).getByText(expected).first().waitFor();
    if (name.endsWith('.pdf'))
      await expect.poll(() => inkOf(page)).toBeGreaterThan(expected ? 0 : 0.02);
    await screenshot(page, `reader-${name}`);
    await press(page, 'Back');
  }
});
