import { MB } from '@pgc/shared';
import { expect, test } from 'vitest';
import { countTo, newChat } from '../apps/api/test/chatting';
import { at } from '../apps/api/test/family';
import { makePdf, makePhoto } from '../apps/api/test/fixtures';
import {
  appForTests,
  attach,
  button,
  chatPath,
  field,
  goOffline,
  goOnline,
  isInView,
  message,
  pick,
  press,
  pressInTurn,
  say,
  screenshot,
  see,
  seeNo,
  sheet,
  storedText,
  tab,
  text,
} from './support';
import { holdRequest, withoutWorker } from './support/interfere';

const app = appForTests();

async function annAt(tabName: string, options = {}) {
  const chat = await newChat(app.server);
  return {
    ...chat,
    page: await app.openPhone({ ...options, user: chat.ann, path: chatPath(chat.group, tabName) }),
  };
}

async function photos(count: number) {
  const bytes = await makePhoto({ width: 400, height: 300 });
  return Object.fromEntries(countTo(count).map((n) => [`${n}.jpg`, bytes]));
}

const holdUploads = (page) => page.route('**/media', () => {});
const sent = async (user) =>
  (await user.history()).map(({ body, attachments }) => [
    body,
    ...attachments.map(({ name }) => name),
  ]);

test('a selection is reviewed, and a cancelled one is gone unless it is undone', async () => {
  const { page, ben } = await annAt('chat');
  await attach(page, { ...(await photos(3)), 'ticket.pdf': makePdf() });
  await see(page, '3 photos · 1 document');
  await seeNo(page, /Preparing/);
  await screenshot(page, 'tray');
  await press(page, 'Review 1.jpg');
  await see(page, '1 of 4');
  await page.mouse.move(330, 400);
  await page.mouse.down();
  await page.mouse.move(40, 400, { steps: 8 });
  await page.mouse.up();
  await see(page, '2 of 4');
  await press(page, 'Remove');
  await see(page, '2 of 3');
  await press(page, 'Move earlier');
  await field(page, 'Caption').fill('In order');
  await screenshot(page, 'review');
  await press(page, 'Send');
  await see(message(page, 'In order'), /· sent$/);

  await holdUploads(page);
  await attach(page, { ...(await photos(3)), 'wrong.pdf': makePdf({ size: MB }) });
  await say(page, 'Oops');
  await button(page, 'Cancel sending').waitFor();
  await seeNo(page, /Preparing/);
  expect(await page.getByRole('progressbar').count()).toBe(1);
  await screenshot(page, 'one-progress-mark');
  await press(page, 'Cancel sending');
  await screenshot(page, 'undo');
  await pressInTurn(page, 'Undo', 'Cancel sending');
  await say(page, 'sorry, wrong file');
  await expect
    .poll(() => sent(ben))
    .toEqual([['In order', '3.jpg', '1.jpg', 'ticket.pdf'], ['sorry, wrong file']]);
});

test("every kind of unsent work outlasts the page, in the browser's own storage", async () => {
  const { page, ann, ben, group } = await annAt('chat');
  const album = await ann.call('createAlbum', at(group, { title: 'Summer' }));
  await holdUploads(page);
  await attach(page, { 'ticket.pdf': makePdf() });
  await say(page, 'Message');
  await attach(page, { ...(await photos(1)), 'song.mp3': Buffer.from('ID3') });

  await tab(page, 'Moments').click();
  await pressInTurn(page, 'New post', 'Add photos');
  await pick(page, 'Gallery', await photos(2));
  await field(page, 'Text').fill('We made it');
  await screenshot(page, 'new-post-with-photos');
  await pressInTurn(page, 'Back', 'New post');
  await button(page, 'Post').evaluate((post: HTMLElement) => [post.click(), post.click()]);
  await see(page, 'Your post · not sent yet');
  await screenshot(page, 'pending-post');

  await tab(page, 'Albums').click();
  await pressInTurn(page, /^Summer/, 'Add photos');
  await pick(page, 'Gallery', { ...(await photos(4)), 'empty.jpg': Buffer.alloc(0) });
  await see(page, '1 photo not added');
  await screenshot(page, 'pending-album-photos');
  await expect.poll(() => storedText(page)).not.toContain('blob:');

  const next = await page.context().newPage();
  await page.close();
  await holdUploads(next);
  await next.goto('/app/outbox');
  for (const words of ['Message', 'We made it', '4 photos']) await see(next, words);
  await screenshot(next, 'outbox-of-every-kind');
  await next.unrouteAll({ behavior: 'ignoreErrors' });
  await next.goto(chatPath(group));
  await see(next, "song.mp3: This file type isn't supported");
  await press(next, 'Send');

  await expect
    .poll(() => sent(ben))
    .toEqual([
      ['Message', 'ticket.pdf'],
      ['', '1.jpg'],
    ]);
  await expect.poll(() => ben.call('getAlbum', at(album))).toMatchObject({ photo_count: 4 });
  await expect
    .poll(() => ben.call('listPosts', at(group)))
    .toMatchObject({ items: [{ text: 'We made it', photos: [{}, {}] }] });
});

test('a reply to a long post comes into sight, once, though its answer is lost', async () => {
  const { page, ben, group } = await annAt('moments', withoutWorker);
  const post = await ben.call(
    'createPost',
    at(group, { kind: 'update', text: 'Long\n'.repeat(90) }),
  );
  await page.goto(`/app/moments/${post.id}`);
  const request = await holdRequest(page, 'POST', /replies$/);
  await field(page, 'Reply').fill('Well said');
  await press(page, 'Send');
  const reply = page.getByRole('article').getByText('Well said');
  await see(page, 'not sent yet');
  await expect.poll(() => isInView(reply)).toBe(true);
  await screenshot(page, 'pending-reply');
  await request.loseAnswer();
  await seeNo(page, 'not sent yet');
  await expect.poll(() => reply.count()).toBe(1);
  await expect.poll(() => isInView(reply)).toBe(true);
});

test('refused files give all their reasons, Home names what was not sent, and the rest can go', async () => {
  const { page, ben } = await annAt('chat');
  const broken = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  await see(page, 'No messages yet');
  await goOffline(page);
  await attach(page, { 'a.heic': broken, 'b.heic': broken, ...(await photos(1)) });
  await say(page, 'From today');
  await see(page, 'Waiting · 0%');
  await screenshot(page, 'undecoded-photos');
  await say(page, 'Did they come?');
  await goOnline(page);
  await see(page, /a\.heic: This photo is damaged.*\sb\.heic: This photo is damaged/);
  await see(message(page, 'Did they come?'), /· sent$/);
  await screenshot(page, 'refused-files');
  await press(page, 'Discard');
  await see(sheet(page), "hasn't been sent");
  await press(sheet(page), 'Cancel');

  await press(page, 'Back');
  for (const words of ['Not sent', 'From today']) await see(button(page, 'Family'), words);
  await text(page, 'Family').click();
  await press(page, 'Send the rest');
  await expect.poll(() => sent(ben)).toEqual([['Did they come?'], ['From today', '1.jpg']]);
  expect(await button(page, /^Remove/).count()).toBe(0);
});
