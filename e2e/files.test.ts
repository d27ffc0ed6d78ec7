import { basename } from 'node:path';
import { limits, MB } from '@pgc/shared';
import { expect, test } from 'vitest';
import { countTo } from '../apps/api/test/chatting';
import {
  listSamples,
  makeDocx,
  makePdf,
  makePhoto,
  makeXlsx,
  readSample,
} from '../apps/api/test/fixtures';
import {
  appForTests,
  attach,
  button,
  choose,
  download,
  field,
  isInView,
  message,
  messages,
  pick,
  pictureSizes,
  press,
  pressInTurn,
  readAndSave,
  say,
  screenshot,
  see,
  settled,
  sheet,
  storedText,
} from './support';

const app = appForTests();

async function limitSpeed(page, bytesPerSecond) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  const set = (speed) =>
    session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      uploadThroughput: speed,
      downloadThroughput: speed,
    });
  await set(bytesPerSecond);
  return () => set(-1);
}

const percentOf = async (page, name) =>
  Number(await page.getByRole('progressbar', { name }).getAttribute('aria-valuenow'));
const namesSent = async (user) =>
  (await user.history()).map(({ attachments }) => attachments.map(({ name }) => name));

test('a refusal names the file and the cause, and the rest of the draft survives a restart', async () => {
  const { annPhone: page, ben } = await app.openChatOnTwoPhones();
  await field(page, 'Message').fill('Our tickets');
  await attach(page, {
    'song.mp3': Buffer.from('ID3'),
    'scan.pdf': makePdf({ size: 30 * MB }),
    'blank.txt': Buffer.alloc(0),
    'lake.jpg': await makePhoto(),
    'wrong.pdf': makePdf(),
    'ticket.pdf': makePdf(),
  });
  await see(page, "song.mp3: This file type isn't supported");
  await see(page, 'scan.pdf: This file is 30 MB; the limit is 25 MB');
  await see(page, 'blank.txt: This file is empty');
  await press(page, 'Remove wrong.pdf');
  await expect.poll(() => storedText(page)).not.toContain('wrong.pdf');

  await page.reload();
  await press(page, 'Send');
  await expect.poll(() => namesSent(ben)).toEqual([['lake.jpg', 'ticket.pdf']]);
  expect(await ben.history()).toMatchObject([{ body: 'Our tickets' }]);
});

test('files can be pasted, dropped and taken with the camera', async () => {
  const { annPhone: page, ben } = await app.openChatOnTwoPhones();
  const photo = await makePhoto({ format: 'png' });
  await page.evaluate((bytes) => {
    const [clipboardData, dataTransfer] = ['pasted.png', 'dropped.png'].map((name) => {
      const data = new DataTransfer();
      data.items.add(new File([bytes], name));
      return data;
    });
    document.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
    document.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, new Uint8Array(photo));
  await pick(page, 'Take a photo', { 'taken.png': photo });
  await press(page, 'Send');
  await expect.poll(() => namesSent(ben)).toEqual([['pasted.png', 'dropped.png', 'taken.png']]);
});

test(
  '200 photos go out in order, with overall progress, after the chat is left',
  { timeout: 400_000 },
  async () => {
    const { annPhone: page, benPhone, ben } = await app.openChatOnTwoPhones();
    await benPhone.close();
    const photo = await makePhoto({ width: 160, height: 120 });
    const names = countTo(200).map((n) => `${n}.jpg`);
    await attach(page, Object.fromEntries(names.map((name) => [name, photo])), 'Gallery');
    await see(page, /Preparing \d+ of 200/);
    await press(page, 'Send');
    await see(page, /Uploading \d+ of 200/);
    await press(page, 'Back');
    await expect
      .poll(() => ben.history(), { timeout: 180_000, interval: 500 })
      .toHaveLength(200 / limits.attachmentsPerMessage);
    expect((await namesSent(ben)).flat()).toEqual(names);
  },
);

test('a slow upload shows progress, lets text pass, and can be edited and sent again', async () => {
  const { annPhone: page, ben } = await app.openChatOnTwoPhones();
  const unlimit = await limitSpeed(page, 200_000);
  await attach(page, { 'scan.pdf': makePdf({ size: 10 * MB }) });
  await say(page, 'The scan');
  await expect.poll(() => percentOf(page, 'Uploading')).toBeGreaterThan(1);
  await say(page, 'Urgent');
  await screenshot(page, 'uploading');
  await press(page, 'Send now');
  await see(message(page, 'Urgent'), /· sent$/);

  await press(message(page, 'The scan'), 'Message options');
  await press(page, 'Edit');
  await expect.poll(() => field(page, 'Message').inputValue()).toBe('The scan');
  await unlimit();
  await press(page, 'Send');
  await expect.poll(() => namesSent(ben)).toEqual([[], ['scan.pdf']]);
});

test('documents keep their names, each opens as itself, and text never runs', async () => {
  const { annPhone, benPhone: page } = await app.openChatOnTwoPhones();
  const office = { '100% final.xlsx': makeXlsx(), '旅程.docx': makeDocx() };
  const markup = '<script>document.title = "ran"</script><b>Счёт</b>';
  const pdfs = ['Счёт №7.pdf', 'plan #2 (v1).PDF', 'ticket.pdf', 'ticket.pdf'].map((name, n) => [
    name,
    makePdf({ text: `Number ${n}` }),
  ]);
  await attach(annPhone, { ...office, 'a%20b.txt': Buffer.from(markup) });
  for (const [name, bytes] of pdfs) await attach(annPhone, { [name]: bytes });
  await press(annPhone, 'Send');

  for (const [name, bytes] of Object.entries(office))
    expect(await download(page, button(page, name))).toEqual({ name, bytes });
  for (const [n, [name, bytes]] of pdfs.entries()) {
    const card = button(page, name).nth(n === 3 ? 1 : 0);
    expect(await readAndSave(page, card, `Number ${n}`)).toEqual({ name, bytes });
  }
  expect((await readAndSave(page, button(page, 'a%20b.txt'), markup)).name).toBe('a%20b.txt');
  expect(await page.title()).not.toBe('ran');
});

test('a photo holds its place before it loads, and only the viewer fetches it in full', async () => {
  const { benPhone: page, ann } = await app.openChatOnTwoPhones();
  const photo = await ann.upload(await makePhoto({ width: 1500, height: 2000 }), 'tall.jpg');
  const fetched = [];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/media/**', async (route) => {
    fetched.push(new URL(route.request().url()).pathname);
    await held.then(() => route.continue());
  });
  await ann.say('', { attachment_ids: [photo.id] });

  const tile = button(page, 'Photo tall.jpg');
  await tile.locator('img').waitFor();
  const place = await tile.boundingBox();
  expect(place.width / place.height).toBeCloseTo(3 / 4);
  release();
  await expect.poll(() => pictureSizes(tile)).toEqual([[540, 720]]);
  expect(await tile.boundingBox()).toEqual(place);
  expect(fetched).toEqual([photo.thumbnail_url]);

  await tile.click();
  await expect.poll(() => pictureSizes(sheet(page))).toContainEqual([1500, 2000]);
  for (const action of ['Save', 'Share'])
    expect((await download(page, button(page, action))).name).toBe('tall.jpg');
});

test('the viewer swipes, pinches and zooms on a double tap', async () => {
  const { benPhone: page, ann } = await app.openChatOnTwoPhones({ hasTouch: true, isMobile: true });
  for (const name of ['first.jpg', 'second.jpg'])
    await ann.say('', { attachment_ids: [(await ann.upload(await makePhoto(), name)).id] });
  await button(page, 'Photo first.jpg').tap();
  await see(page, '1 of 2');
  await settled(page);

  const session = await page.context().newCDPSession(page);
  /** Each finger goes sideways, from its first place to its second. */
  async function touch(...fingers) {
    for (let step = 0; step <= 10; step++) {
      const touchPoints = fingers.map(([from, to], id) => ({
        id,
        x: from + ((to - from) * step) / 10,
        y: 420,
      }));
      await session.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints,
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  const width = async () =>
    (await sheet(page).getByRole('img', { name: 'second.jpg' }).boundingBox()).width;

  await touch([340, 40]);
  await see(page, '2 of 2');
  await touch([170, 60], [220, 330]);
  await expect.poll(width).toBeGreaterThan(600);
  await page.mouse.dblclick(195, 420);
  await expect.poll(width).toBe(390);
  await page.mouse.dblclick(195, 420);
  await expect.poll(width).toBeGreaterThan(600);
});

test('Shared finds a file by name, and jumps to its message', async () => {
  const { benPhone: page, ann } = await app.openChatOnTwoPhones();
  const files = { 'lake.jpg': await makePhoto(), 'Lease.pdf': makePdf(), 'menu.pdf': makePdf() };
  for (const [name, bytes] of Object.entries(files))
    await ann.say(`Here is ${name}`, { attachment_ids: [(await ann.upload(bytes, name)).id] });
  await Promise.all(countTo(150).map((n) => ann.say(`m${n}`)));
  await page.reload();

  await pressInTurn(page, 'Shared', 'Photo lake.jpg', 'Show in chat');
  await expect.poll(() => isInView(message(page, 'Here is lake.jpg'))).toBe(true);
  await pressInTurn(page, /^Jump to latest/, 'Shared');
  await choose(page, 'Files');
  await see(page, 'menu.pdf');
  await field(page, 'Search names and contents').fill('leas');
  await expect.poll(() => page.getByRole('article').count()).toBe(1);
  await press(page, 'Show in chat');
  await expect.poll(() => isInView(message(page, 'Here is Lease.pdf'))).toBe(true);
});

test("a sent document stays on its sender's device, once, until it is deleted", async () => {
  const { annPhone: page, ann } = await app.openChatOnTwoPhones();
  const storedPieces = async () => (await storedText(page)).split('[file]').length - 1;
  await attach(page, { 'notes.txt': Buffer.from(`${'Packing list\n'.repeat(40)}Gate code`) });
  await press(page, 'Send');
  await expect.poll(ann.history).toHaveLength(1);
  await expect.poll(() => storedText(page)).not.toContain('/outgoing/');
  expect(await storedPieces()).toBe(1);

  await page.route('**/media/*', (route) => route.abort());
  await page.reload();
  await press(page, /notes\.txt/);
  await see(page, 'Gate code');
  await ann.erase({ message_id: (await ann.history())[0].id });
  await expect.poll(storedPieces).toBe(0);
});

test('Settings clears the downloaded files', async () => {
  const { benPhone: page, ann } = await app.openChatOnTwoPhones();
  await ann.say('', { attachment_ids: [(await ann.upload(await makePhoto(), 'lake.jpg')).id] });
  await expect.poll(() => pictureSizes(messages(page))).toHaveLength(1);
  await page.goto('/app/settings');
  await press(page, 'Clear downloaded files');
  await press(sheet(page), 'Clear');
  await see(page, 'None kept');
  expect(await storedText(page)).not.toContain('[file]');
});

test.skipIf(listSamples('photos/').length === 0)(
  'one real file of each kind goes through the screens',
  async () => {
    const { annPhone, benPhone: page } = await app.openChatOnTwoPhones();
    const read = (folder, ...names) =>
      Object.fromEntries(names.map((name) => [basename(name), readSample(`${folder}/${name}`)]));
    await attach(annPhone, {
      ...read(
        'photos',
        'iphone6-gps.jpg',
        'alpha-dark-ink.png',
        'alpha.webp',
        'iphone8-rotated.heic',
      ),
      ...read(
        'documents',
        'latex.pdf',
        'office365.docx',
        'office365.xlsx',
        'office365.pptx',
        'shift-jis.txt',
      ),
      ...read('unsupported', 'macro.docm'),
    });
    await see(annPhone, "macro.docm: This file type isn't supported");
    await press(annPhone, 'Send');

    await expect
      .poll(() => pictureSizes(button(page, /^Photo /)))
      .toEqual([
        [384, 288],
        [384, 288],
        [300, 300],
        [288, 384],
      ]);
    await button(page, /^Photo /)
      .first()
      .scrollIntoViewIfNeeded();
    await screenshot(page, 'real-files');
    for (const name of ['office365.docx', 'office365.xlsx', 'office365.pptx'])
      expect(
        (await download(page, button(page, name))).bytes.equals(readSample(`documents/${name}`)),
      ).toBe(true);
    await see(button(page, 'latex.pdf'), '4 pages');
  },
);
