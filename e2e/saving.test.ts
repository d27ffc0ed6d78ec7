import { readFile } from 'node:fs/promises';
import { DAY } from '@pgc/shared';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { countTo, inChat, newChat } from '../apps/api/test/chatting';
import { listSamples, makePdf, makePhoto, readSample } from '../apps/api/test/fixtures';
import {
  accessibilityFaults,
  appForTests,
  button,
  choose,
  download,
  goOffline,
  goOnline,
  holdUntil,
  isInView,
  layoutFaults,
  message,
  pictureSizes,
  press,
  pressInTurn,
  reader,
  screenshot,
  see,
  seeNo,
  settled,
  sheet,
  shellIsCached,
  text,
} from './support';
import { holdRequest, withoutWorker } from './support/interfere';

const app = appForTests();

async function look(page, name) {
  await settled(page);
  expect.soft([...(await accessibilityFaults(page)), ...(await layoutFaults(page))]).toEqual([]);
  if (!process.env.SCREENSHOT_DIR) return;
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await settled(page);
    await screenshot(page, `saving-${name}-${colorScheme}`);
  }
}

async function send(user, caption, named) {
  const files = await Promise.all(
    named.map(async ([name, bytes]) => user.upload(await bytes, name)),
  );
  const sent = await user.say(caption, { attachment_ids: files.map(({ id }) => id) });
  return files.map((file) => ({ ...file, sent }));
}

const entriesOf = (zip) =>
  Object.entries(unzipSync(zip)).map(([name, bytes]) => [name, Buffer.from(bytes)]);
const idsOf = (files) => files.map(({ id }) => id);

test('all of a chat’s photos go into an album, to another chat and into one ZIP', async () => {
  const { ann, ben, chatId, group, admit } = await newChat(app.server);
  const photos = [];
  for (const batch of countTo(6)) {
    const named = countTo(batch < 6 ? 10 : 2).map((n) => [
      n % 2 ? 'IMG.jpg' : 'img.jpg',
      makePhoto({ width: 40 + n, height: 40 + batch }),
    ]);
    photos.push(...(await send(ann, '', named)));
  }
  await app.advanceTime(32 * DAY);
  const [doomed] = await send(ann, '', [['doomed.jpg', makePhoto()]]);
  const cat = await app.server.newUser('Cat');
  await admit(cat);
  await send(await inChat(cat, chatId), '', [['blocked.jpg', makePhoto()]]);
  await ben.call('block', { params: { id: cat.id } });
  const choir = await ben.call('createGroup', { body: { name: 'Choir', join_mode: 'invite' } });

  const page = await app.openPhone({ user: ben, path: `/app/shared/${chatId}` });
  await pressInTurn(page, 'Select', 'Select all');
  await see(page, '53 selected');
  await choose(page, 'doomed.jpg');
  await press(page, 'Forward');
  await choose(page, 'Choir');
  await press(page, 'Send');
  const inChoir = await inChat(ben, choir.conversation_id);
  await expect
    .poll(async () => (await inChoir.history()).flatMap((one) => idsOf(one.attachments)))
    .toEqual(idsOf(photos));

  await pressInTurn(page, 'Add to album', 'New album');
  await page.getByLabel('Title', { exact: true }).fill('Summer');
  await press(page, 'Create album');
  await see(page, /^52 photos$/);
  await seeNo(page, 'to go');
  await holdUntil(button(page, 'Photo img.jpg').first(), text(page, '1 selected'));
  expect((await download(page, button(page, 'Save'))).name).toBe('img.jpg');

  await shellIsCached(page);
  const stuck = await holdRequest(page, 'GET', new RegExp(`${photos[20].url}$`));
  await pressInTurn(page, 'Select', 'Select all');
  const [cancelled] = await Promise.all([page.waitForEvent('download'), press(page, 'Save')]);
  await Promise.all([stuck.arrived, see(page, 'Saving 21 of 52')]);
  await press(page, 'Back');
  await press(page, 'Cancel saving');
  expect(cancelled.suggestedFilename()).toBe('Summer.zip');
  expect(await cancelled.failure()).not.toBeNull();

  await press(page, 'Select all');
  await see(page, '53 selected');
  const cut = await holdRequest(page, 'GET', new RegExp(`${photos[30].url}$`));
  const [zip] = await Promise.all([page.waitForEvent('download'), press(page, 'Save')]);
  await cut.arrived;
  await goOffline(page);
  await cut.fail();
  await see(page, 'Saving 31 of 53 · waiting for a connection');
  await screenshot(page, 'saving-waiting');
  await ann.erase(doomed.sent);
  await goOnline(page);

  const expected = photos.map(async ({ name, url }, index) => [
    index === 0 ? name : name.replace('.', ` (${index + 1}).`),
    (await ann.request('GET', url)).body,
  ]);
  expect(entriesOf(await readFile(await zip.path()))).toEqual(await Promise.all(expected));
  expect(zip.suggestedFilename()).toBe(`${group.name}.zip`);
  await see(page, /52 of 53 saved\s+Not available any more: doomed.jpg/);
  await look(page, 'report');
});

test('photos fall under months, and the viewer says whose they are and fills a desktop', async () => {
  const { ann, ben, chatId } = await newChat(app.server);
  const samples = listSamples('photos/').filter(({ file }) => file.endsWith('.jpg'));
  const photo = (n) => [`${n}.jpg`, samples[n] ? readSample(samples[n].file) : makePhoto()];
  const month = () =>
    new Date(app.server.clock.now()).toLocaleDateString('en-GB', {
      month: 'long',
      year: 'numeric',
    });
  const earlier = month();
  const [first] = await send(ann, 'The first morning', [0, 1, 2, 3].map(photo));
  await app.advanceTime(32 * DAY);
  await send(ann, '', [4, 5].map(photo));
  await send(ben, '', [6].map(photo));
  const tickets = [1, 2].map((pages) => ['Счёт.pdf', makePdf({ pages })]);
  await send(ann, '', tickets);

  const path = `/app/shared/${chatId}`;
  const page = await app.openPhone({ user: ben, path, ...withoutWorker });
  const wall = page.getByRole('heading', { level: 2 }).or(button(page, /^Photo /));
  await expect
    .poll(() => wall.evaluateAll((all) => all.map((one) => one.ariaLabel ?? one.textContent)))
    .toEqual(
      [month(), 4, 5, 6, earlier, 0, 1, 2, 3].map((n) =>
        typeof n === 'number' ? `Photo ${n}.jpg` : n,
      ),
    );
  await press(page, 'Select');
  for (const name of ['4.jpg', '1.jpg', '2.jpg']) await choose(page, name);
  await look(page, 'photos');

  await choose(page, 'Files');
  await pressInTurn(page, 'Select', 'Select all');
  await see(page, '2 selected');
  await look(page, 'files');
  expect(entriesOf((await download(page, button(page, 'Save'))).bytes)).toEqual([
    tickets[0],
    ['Счёт (2).pdf', tickets[1][1]],
  ]);

  await choose(page, 'Photos');
  const saved = [];
  page.on('download', (one) => saved.push(one.suggestedFilename()));
  const slow = await holdRequest(page, 'GET', new RegExp(`${first.url}$`));
  await pressInTurn(page, 'Photo 0.jpg', 'Save', 'Save', 'Save');
  await slow.release();
  await see(page, 'Photo saved');
  for (const words of [/^Ann$/, /\d:\d\d$/, 'The first morning']) await see(sheet(page), words);
  await ann.call('editMessage', {
    params: { id: first.sent.message_id },
    body: { body: 'Dawn at the lake' },
  });
  await see(sheet(page), 'Dawn at the lake');
  await expect.poll(() => pictureSizes(sheet(page))).toContainEqual([first.width, first.height]);
  await seeNo(page, 'Photo saved');
  await screenshot(page, 'saving-viewer');
  expect(saved).toEqual(['0.jpg']);

  await page.setViewportSize({ width: 1280, height: 800 });
  await expect.poll(async () => (await sheet(page).boundingBox()).width).toBe(1280);
  await settled(page);
  await screenshot(page, 'saving-desktop-viewer');
  await press(page, 'Add to album');
  await settled(page);
  await screenshot(page, 'saving-desktop-sheet');
  await page.mouse.click(640, 100);
  await press(page, 'Show in chat');
  await expect.poll(() => isInView(message(page, 'Dawn at the lake'))).toBe(true);
  await screenshot(page, 'saving-desktop-chat');
  await button(page, 'Счёт.pdf').first().click();
  await see(reader(page), 'Boarding pass');
  expect((await reader(page).boundingBox()).width).toBe(1280);
  await screenshot(page, 'saving-desktop-reader');
});
