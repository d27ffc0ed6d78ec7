import { DAY } from '@pgc/shared';
import { expect, test } from 'vitest';
import { countTo, newChat } from '../apps/api/test/chatting';
import { at } from '../apps/api/test/family';
import {
  appForTests,
  button,
  clipboardText,
  field,
  isInView,
  longPress,
  message,
  messageList,
  press,
  pressInTurn,
  say,
  see,
  seeNo,
  settled,
  storedText,
  tab,
  text,
} from './support';

const app = appForTests();

/** Ben has written "m1" to "m<count>", and Ann has read the first `read` of them. */
async function longChat(count, read = count) {
  const chat = await newChat(app.server);
  const acks = await Promise.all(countTo(count).map((n) => chat.ben.say(`m${n}`)));
  await chat.ann.call('markRead', at({ id: chat.chatId }, { seq: read }));
  const page = await app.openPhone({ user: chat.ann });
  return { ...chat, acks, page };
}

const inView = (page, words) =>
  expect.poll(() => isInView(message(page, words).first())).toBe(true);
const topOf = async (page, words) => (await message(page, words).boundingBox()).y;
const scrollBy = (page, pixels) =>
  messageList(page).evaluate((list, by) => {
    list.scrollBy(0, by);
    return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, pixels);
const numbersDrawn = async (page) =>
  (
    await messageList(page)
      .getByText(/^m\d+$/)
      .allInnerTexts()
  ).map((words) => Number(words.slice(1)));

test('reply, copy and delete work from the sheet, and a deletion reaches the quote', async () => {
  const { annPhone, benPhone } = await app.openChatOnTwoPhones({
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await say(annPhone, 'The gate code is 4711');
  await longPress(benPhone, 'The gate code is 4711');
  await button(benPhone, 'Reply').waitFor();
  expect(await button(benPhone, 'Delete').count()).toBe(0);
  await press(benPhone, 'Copy text');
  await expect.poll(() => clipboardText(benPhone)).toBe('The gate code is 4711');

  await pressInTurn(benPhone, 'Message options', 'Reply');
  await benPhone.locator('textarea:focus').waitFor();
  await benPhone.keyboard.type('Thanks');
  await benPhone.keyboard.press('Enter');
  await see(message(annPhone, 'Thanks'), '4711');

  await button(annPhone, 'Message options').first().click();
  await press(annPhone, 'Delete');
  await see(annPhone, 'Delete this message?');
  await press(annPhone, 'Delete');
  for (const page of [annPhone, benPhone]) {
    await see(message(page, 'Thanks'), 'Message deleted');
    await seeNo(page, '4711');
    await expect.poll(() => storedText(page)).not.toContain('gate code');
  }
});

test('a person has three reactions to a message', async () => {
  const { page } = await longChat(1);
  await press(page, 'Family');
  for (const emoji of ['👍', '🎉', '❤️']) {
    await pressInTurn(page, 'Message options', 'More emoji', `React with ${emoji}`);
    await button(page, `${emoji} 1, with yours`).waitFor();
  }
  await press(page, 'Message options');
  expect(await button(page, 'React with 😂').isDisabled()).toBe(true);
  await press(page, 'Remove 🎉');
  await seeNo(page, '🎉');
});

test('a chat opens at its first unread message, and what comes into view is read on every device', async () => {
  const { page, ann } = await longChat(45, 10);
  const otherDevice = await app.openPhone({ user: ann });
  await tab(otherDevice, 'Groups, 35 unread').waitFor();
  await press(page, 'Family');
  await inView(page, 'm11');
  expect(await isInView(text(page, 'New messages'))).toBe(true);
  await expect.poll(async () => (await ann.summary()).read_seq).toBeGreaterThan(15);
  expect((await ann.summary()).read_seq).toBeLessThan(35);

  await press(page, /^Jump to latest, \d+ unread/);
  await inView(page, 'm45');
  await tab(otherDevice, 'unread').waitFor({ state: 'hidden' });
});

test('the position holds when an older page loads, and when messages arrive below', async () => {
  const { page, ben } = await longChat(120);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(/messages\?before=/, (route) => held.then(() => route.continue()));
  await press(page, 'Family');
  await inView(page, 'm120');
  await expect
    .poll(() => scrollBy(page, -500).then(() => isInView(message(page, 'm72'))))
    .toBe(true);
  const before = await topOf(page, 'm74');

  release();
  await message(page, 'm70').waitFor();
  expect(await topOf(page, 'm74')).toBe(before);
  await ben.say('Meanwhile');
  await button(page, 'Jump to latest, 1 unread').waitFor();
  expect(await topOf(page, 'm74')).toBe(before);

  await say(page, 'Back to now');
  await inView(page, 'Back to now');
  await ben.say('Following');
  await inView(page, 'Following');
});

test('a quote jumps to an original far back, from where the chat pages on with no hole', async () => {
  const { page, ben, acks } = await longChat(260);
  await ben.say('About this', { reply_to: acks[19].message_id });
  await press(page, 'Family');
  await press(message(page, 'About this'), 'm20');
  await inView(page, 'm21');

  const seen = new Set();
  while (!(await isInView(message(page, 'About this')))) {
    const drawn = await numbersDrawn(page);
    expect(drawn.length).toBeLessThan(140);
    drawn.forEach((number) => seen.add(number));
    await scrollBy(page, 400);
  }
  expect(countTo(260).filter((number) => number >= 20 && !seen.has(number))).toEqual([]);
});

test('days are separated, and the place is kept on coming back from another tab', async () => {
  const { page, ben } = await longChat(40);
  await app.advanceTime(DAY);
  await ben.say('Next day');
  await press(page, 'Family');
  await inView(page, 'Next day');
  await see(messageList(page), 'Today');

  await settled(page);
  await scrollBy(page, -700);
  await settled(page);
  const before = await topOf(page, 'm25');
  await press(page, 'Shared');
  await see(page, 'No photos yet');
  await press(page, 'Back');
  await expect.poll(() => topOf(page, 'm25')).toBe(before);
  await expect
    .poll(() => scrollBy(page, -500).then(() => isInView(text(messageList(page), 'Yesterday'))))
    .toBe(true);
});

test('a mention is chosen from a list, and opens at its message from Activity', async () => {
  const { annPhone, benPhone, ann } = await app.openChatOnTwoPhones();
  await press(benPhone, 'Back');
  await field(annPhone, 'Message').pressSequentially('Ask @b');
  await press(annPhone, 'Mention Ben');
  await annPhone.keyboard.type('first');
  await press(annPhone, 'Send');
  await see(message(annPhone, 'Ask @Ben first'), /· sent$/);
  await Promise.all(countTo(150).map((n) => ann.say(`m${n}`)));

  await tab(benPhone, 'Activity').click();
  await press(benPhone, 'Ann mentioned you');
  await inView(benPhone, 'Ask @Ben first');
});

test('markup stays text, and too long a message is refused and kept', async () => {
  const { annPhone, benPhone } = await app.openChatOnTwoPhones();
  await say(annPhone, '<b>bold</b> &amp;');
  await message(benPhone, '<b>bold</b> &amp;').waitFor();
  await say(annPhone, 'a'.repeat(4001));
  await see(annPhone, 'at most 4,000 characters');
  expect(await field(annPhone, 'Message').inputValue()).toHaveLength(4001);
});
