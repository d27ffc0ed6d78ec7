import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { at, newFamily } from '../apps/api/test/family';
import {
  appForTests,
  button,
  chatPath,
  field,
  fillIn,
  press,
  pressInTurn,
  see,
  seeNo,
  storedText,
} from './support';

const app = appForTests();

test('a plan names its zone and who answered, is edited, and goes into a calendar', async () => {
  const { cat, dan, group } = await newFamily(app.server);
  const path = chatPath(group, 'plans');
  const maker = await app.openPhone({ user: cat, path, timezoneId: 'Europe/London' });
  await press(maker, 'New plan');
  await fillIn(maker, { Title: 'Call', Starts: '2009-01-10T10:00' });
  await pressInTurn(maker, 'Create plan', 'Change the time');
  await field(maker, 'Starts').fill('2090-01-10T10:00');
  await press(maker, 'Create plan');
  await see(maker, 'Going · 0');
  await seeNo(maker, 'For you');

  const [plan] = (await dan.call('listPlans', at(group))).items;
  await dan.call('answerPlan', at(plan, { answer: 'maybe' }));
  const reader = await app.openPhone({ user: dan, path, timezoneId: 'Asia/Tokyo' });
  await see(reader, /19:00 Japan Standard Time\s.*10:00 Greenwich Mean Time/);
  expect(await button(reader, 'Edit plan').count()).toBe(0);
  await press(maker, 'Edit plan');
  await field(maker, 'Starts').fill('2090-01-10T09:00');
  await pressInTurn(maker, 'Save and tell the group', 'Who answered');
  await see(maker.getByRole('group', { name: 'Maybe · 1' }), 'Dan');
  await see(reader, '18:00');

  const [download] = await Promise.all([
    reader.waitForEvent('download'),
    press(reader, 'Add to calendar'),
  ]);
  expect(download.suggestedFilename()).toBe('Call.ics');
  expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART:20900110T090000Z');

  // The clock jumps and no timer falls due, as when a device wakes.
  await reader.clock.setSystemTime('2090-01-09T22:00:00+09:00');
  await see(reader, 'Tomorrow, 18:00');
  await reader.clock.setSystemTime('2090-01-10T07:30:00+09:00');
  await see(reader, 'Today, 18:00');
});

test('stories move by tap and swipe, oldest first, past the blocked, and stay watched', async () => {
  const { ann, ben, cat, dan, group } = await newFamily(app.server);
  for (const [user, text] of [
    [ann, 'First'],
    [ben, 'Hidden'],
    [cat, 'Second'],
    [ann, 'Third'],
  ])
    await user.call('createPost', at(group, { kind: 'story', text }));
  await dan.call('block', at(ben));
  const page = await app.openPhone({ user: dan, path: chatPath(group, 'moments'), hasTouch: true });
  const touch = await page.context().newCDPSession(page);
  async function swipe(from, step) {
    const send = (type, touchPoints) =>
      touch.send('Input.dispatchTouchEvent', { type, touchPoints });
    for (let n = 0; n < 10; n++)
      await send(n ? 'touchMove' : 'touchStart', [{ x: from + n * step, y: 300 }]);
    await send('touchEnd', []);
  }

  await button(page, 'Story by Ann').first().click();
  await see(page, 'First');
  await page.touchscreen.tap(300, 300);
  await see(page, 'Second');
  await page.touchscreen.tap(40, 300);
  await see(page, 'First');
  await swipe(330, -25);
  await see(page, 'Second');
  await swipe(60, 25);
  await see(page, 'First');

  await press(page, 'Back');
  const [third, second] = (await dan.call('listStories', at(group))).items;
  await expect.poll(() => storedText(page)).toContain(`${second.id}\\":\\"${second.expires_at}`);
  await page.reload();
  await button(page, 'Watched story by Cat').waitFor();
  await press(page, 'Story by Ann');
  await see(page, third.text);
  await page.touchscreen.tap(300, 300);
  await expect.poll(() => button(page, /^Watched story/).count()).toBe(3);
});
