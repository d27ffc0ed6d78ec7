import { expect, test } from 'vitest';
import { countTo, newChat } from '../apps/api/test/chatting';
import { at } from '../apps/api/test/family';
import {
  appForTests,
  button,
  chatPath,
  isInView,
  message,
  messageList,
  press,
  say,
  see,
  settled,
  storedText,
  tab,
  text,
} from './support';

const app = appForTests();

/** Ben's messages are "m1", "m2" and so on, each at the place of that number. */
async function numberedChat(count, read) {
  const chat = await newChat(app.server);
  let written = 0;
  const write = (more) => Promise.all(countTo(more).map(() => chat.ben.say(`m${++written}`)));
  await write(count);
  await chat.ann.call('markRead', at({ id: chat.chatId }, { seq: read }));
  return { ...chat, write, readSeq: async () => (await chat.ann.summary()).read_seq };
}

/** Gives control of the page's link to the server, from its next load on. */
async function controlLink(page) {
  let isUp = true;
  const sockets = [];
  await page.routeWebSocket(/\/ws$/, (socket) =>
    isUp ? sockets.push(socket, socket.connectToServer()) : socket.close(),
  );
  return async function setLink(up) {
    isUp = up;
    if (!up) await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    await page.context().setOffline(!up);
  };
}

const setHidden = (page, value) =>
  page.evaluate((hidden) => {
    Object.defineProperty(document, 'hidden', { value: hidden, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

const inView = (target) => expect.poll(() => isInView(target)).toBe(true);
const topOf = async (page, words) => (await message(page, words).boundingBox()).y;
const scrollBy = (page, pixels) =>
  messageList(page).evaluate((list, by) => list.scrollBy(0, by), pixels);

test('the reader lands on the first unread message, however the messages were missed', async () => {
  const { ann, group, write, readSeq } = await numberedChat(320, 20);
  const page = await app.openPhone({ user: ann });
  const setLink = await controlLink(page);

  async function landsAfter(seq) {
    await inView(message(page, `m${seq + 1}`));
    await inView(text(page, 'New messages'));
    await expect.poll(readSeq).toBeGreaterThan(seq + 1);
    expect(await readSeq()).toBeLessThan(seq + 25);
  }
  async function jumpToEnd(seq) {
    await press(page, /^Jump to latest/);
    await inView(message(page, `m${seq}`));
    await expect.poll(readSeq).toBe(seq);
  }

  await page.goto(chatPath(group));
  await landsAfter(20);
  await jumpToEnd(320);

  await tab(page, 'Plans').click();
  await write(60);
  await expect.poll(() => storedText(page)).toContain('m380');
  await tab(page, 'Chat').click();
  await landsAfter(320);
  const seen = await readSeq();
  await scrollBy(page, 400);
  await expect.poll(readSeq).toBeGreaterThan(seen);
  await expect
    .poll(async () => button(page, `Jump to latest, ${380 - (await readSeq())} unread`).isVisible())
    .toBe(true);
  await jumpToEnd(380);

  await setHidden(page, true);
  await write(60);
  await expect.poll(() => storedText(page)).toContain('m440');
  await setHidden(page, false);
  await landsAfter(380);
  await jumpToEnd(440);

  await setLink(false);
  await write(700);
  await setLink(true);
  await landsAfter(440);
  await jumpToEnd(1140);

  await press(page, 'Back');
  await setLink(false);
  await write(300);
  await press(page, 'Family');
  await inView(message(page, 'm1140'));
  await setLink(true);
  await landsAfter(1140);
});

test('a reader who has scrolled back stays while hundreds arrive, live or after a drop', async () => {
  const { ann, group, write, readSeq } = await numberedChat(45, 45);
  const page = await app.openPhone({ user: ann });
  const setLink = await controlLink(page);
  await page.goto(chatPath(group));
  await inView(message(page, 'm45'));
  await settled(page);
  await scrollBy(page, -500);
  await button(page, 'Jump to latest').waitFor();
  const before = await topOf(page, 'm30');

  await write(250);
  await expect.poll(() => storedText(page)).toContain('m295');
  await setLink(false);
  await write(700);
  await setLink(true);
  await expect.poll(() => storedText(page)).toContain('m994');
  expect(await topOf(page, 'm30')).toBe(before);
  expect(await readSeq()).toBe(45);

  const divider = text(page, 'New messages');
  await expect.poll(() => scrollBy(page, 200).then(() => isInView(divider))).toBe(true);
  const { y } = await divider.boundingBox();
  expect([y > (await topOf(page, 'm45')), y < (await topOf(page, 'm46'))]).toEqual([true, true]);
});

test('a chat that never loaded shows what is sent offline, and fills in by itself', async () => {
  const { admit } = await numberedChat(3, 0);
  const cat = await app.server.newUser('Cat');
  const page = await app.openPhone({ user: cat });
  await page.route(/\/messages(\?|$)/, (route) => route.fulfill({ status: 502 }));
  const setLink = await controlLink(page);
  await admit(cat);
  await page.goto('/');
  await press(page, 'Family');
  await see(page, "Couldn't load this");

  await setLink(false);
  await say(page, 'On the train');
  await see(message(page, 'On the train'), /sending/);
  await page.unrouteAll();
  await setLink(true);
  await inView(message(page, 'm3'));
  await see(message(page, 'On the train'), /sent$/);
});

test('scrollTop is left alone while a touch is scrolling, and the rows hold still', async () => {
  const { ann, group } = await numberedChat(200, 200);
  const page = await app.openPhone({ user: ann, path: chatPath(group), hasTouch: true });
  await inView(message(page, 'm200'));
  await settled(page);

  const fling = await messageList(page).evaluate(async (list) => {
    const own = Object.getOwnPropertyDescriptor(Element.prototype, 'scrollTop');
    const nextFrame = () => new Promise(requestAnimationFrame);
    const top = (row) => row.getBoundingClientRect().top;
    const rowInView = () => [...list.firstChild.children].find((row) => top(row) > top(list));
    const result = { sets: 0, jolt: 0, travelled: 0 };
    let sets = 0;
    Object.defineProperty(list, 'scrollTop', {
      get: () => own.get.call(list),
      set: (value) => (sets++, own.set.call(list, value)),
    });

    list.dispatchEvent(new Event('touchstart'));
    for (let step = 0; step < 30; step++) {
      const [row, by] = [rowInView(), Math.min(100, list.scrollTop)];
      const expected = top(row) + by;
      list.scrollBy(0, -by);
      await nextFrame().then(nextFrame);
      result.travelled += by;
      result.jolt = Math.max(result.jolt, Math.abs(top(row) - expected));
    }
    result.sets = sets;
    list.dispatchEvent(new Event('touchend'));
    return { ...result, key: rowInView().dataset.key, top: top(rowInView()) };
  });
  expect(fling.sets).toBe(0);
  expect(fling.jolt).toBeLessThan(2);
  expect(fling.travelled).toBeGreaterThan(1000);

  const margin = () => messageList(page).evaluate((list) => list.firstChild.offsetTop);
  await expect.poll(margin).toBeGreaterThanOrEqual(0);
  const { y } = await page.locator(`[data-key="${fling.key}"]`).boundingBox();
  expect(Math.abs(y - fling.top)).toBeLessThan(2);
});
