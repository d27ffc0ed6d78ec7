import { expect, test } from 'vitest';
import { countTo, newChat } from '../apps/api/test/chatting';
import { palettes, personColor } from '../apps/mobile/src/theme/colors';
import {
  appForTests,
  button,
  chatPath,
  choose,
  field,
  holdUntil,
  isInView,
  message,
  messages,
  press,
  screenshot,
  see,
  settled,
  sheet,
  storedText,
  text,
} from './support';
import { drawLandscape } from './support/lived-in';
import { browserFont, textFaults } from './support/text';

const app = appForTests();

async function openChat(options = {}) {
  const chat = await newChat(app.server);
  const page = await app.openPhone({ user: chat.ann, path: chatPath(chat.group), ...options });
  await see(page, 'No messages yet');
  return { ...chat, page };
}

const styleOf = (target, name) => target.evaluate((one, key) => getComputedStyle(one)[key], name);
const sizeOf = async (target) => parseFloat(await styleOf(target, 'fontSize'));
const timeIn = (row) => row.getByText(/^\d+:\d\d/).boundingBox();
const bottomOf = ({ y, height }) => y + height;

test('a bubble takes no more room than it needs', async () => {
  const { page, ann, ben } = await openChat();
  for (const number of countTo(16)) await (number % 2 ? ben : ann).say(`m${number}`);
  await expect.poll(() => isInView(message(page, 'm16'))).toBe(true);
  expect.soft(await isInView(message(page, 'm4'))).toBe(true);

  for (const [body, side] of [
    ['We leave on Friday morning\nat nine', 'right'],
    ['سأحضر الكعكة يوم السبت\nمع Ben', 'left'],
  ]) {
    await ben.say(body);
    const row = message(page, body);
    await row.waitFor();
    await settled(page);
    const words = await row.getByText(body, { exact: true }).boundingBox();
    const time = await timeIn(row);
    expect.soft(Math.abs(bottomOf(time) - bottomOf(words))).toBeLessThan(5);
    expect.soft(time.x > words.x + words.width / 2 ? 'right' : 'left').toBe(side);
  }

  await ben.say('🎉');
  expect.soft(await sizeOf(text(page, '🎉'))).toBeGreaterThan(40);

  const photo = await ann.upload(await drawLandscape(200), 'lake.jpg');
  await ann.say('', { attachment_ids: [photo.id] });
  await button(page, 'Photo lake.jpg').waitFor();
  await settled(page);
  const picture = await button(page, 'Photo lake.jpg').boundingBox();
  expect.soft(bottomOf(await timeIn(messages(page).last()))).toBeLessThan(bottomOf(picture));

  await ben.say(`Wait for it${'\n'.repeat(3980)}Surprise`);
  expect((await message(page, 'Wait for it').boundingBox()).height).toBeLessThan(150);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await settled(page);
    await screenshot(page, `bubbles-${colorScheme}`);
  }
  await press(page, 'Read more');
  await expect.poll(() => isInView(text(sheet(page), 'Surprise'))).toBe(true);
  await press(page, 'Close');

  for (const word of ['no ', 'نعم '])
    for (const count of countTo(12)) await ann.say(word.repeat(10 + count).trim());
  await ben.say('Enough');
  await see(page, 'Enough');
  expect(await textFaults(page)).toEqual([]);
});

test('a finger finds who reacted and who wrote, and nothing beside a bubble', async () => {
  const { page, ann, ben } = await openChat({ hasTouch: true });
  const sent = await ben.say('Hello');
  await Promise.all([ann.react(sent, '👍'), ben.react(sent, '❤️')]);
  const row = message(page, 'Hello');
  await button(page, '👍 1, with yours').waitFor();
  await holdUntil(button(page, '❤️ 1'), sheet(page));
  await see(sheet(page).getByRole('group', { name: '❤️' }), 'Ben');
  await see(sheet(page).getByRole('group', { name: '👍' }), 'Ann');
  await press(page, 'Close');
  await page.getByRole('button', { name: '❤️ 1', exact: true }).waitFor();

  const blank = await button(row, 'Message options').boundingBox();
  await page.touchscreen.tap(blank.x + blank.width / 2, blank.y + blank.height / 2);
  await settled(page);
  expect(await sheet(page).count()).toBe(0);
  await button(row, 'Message options').press('Enter');
  await press(sheet(page), 'Close');

  const channels = palettes.light[personColor(ben.id)].match(/\w\w/g);
  const color = `rgb(${channels.map((hex) => parseInt(hex, 16)).join(', ')})`;
  for (const sender of [text(row, /^Ben$/), text(row, /^B$/)]) {
    expect(await styleOf(sender, 'color')).toBe(color);
    await sender.tap();
    await see(page, 'Shared groups');
    await press(page, 'Back');
  }
});

test("text follows the browser's size, until Settings gives it one", async () => {
  const { page, ben, group } = await openChat();
  await ben.say('Morning');
  const words = text(message(page, 'Morning'), 'Morning');
  const setFont = await browserFont(page);
  expect(await sizeOf(words)).toBe(15);
  expect(await sizeOf(field(page, 'Message'))).toBe(16);
  await setFont(24);
  await expect.poll(() => sizeOf(words)).toBe(22.5);

  await page.goto('/app/settings');
  await choose(page, '200%');
  await expect.poll(() => sizeOf(text(page, 'Link previews'))).toBe(30);
  await expect.poll(() => storedText(page)).toMatch(/textScale\W+2/);
  await page.goto(chatPath(group));
  expect(await sizeOf(words)).toBe(30);
  expect(await sizeOf(field(page, 'Message'))).toBe(32);
});
