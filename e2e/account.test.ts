import { DAY } from '@pgc/shared';
import { expect, test } from 'vitest';
import { newChat } from '../apps/api/test/chatting';
import { at } from '../apps/api/test/family';
import { makePhoto } from '../apps/api/test/fixtures';
import {
  appForTests,
  button,
  chatPath,
  choice,
  field,
  fillIn,
  message,
  pick,
  pictureSizes,
  press,
  pressInTurn,
  screenshot,
  see,
  sheet,
  shownNotifications,
  signIn,
  tab,
} from './support';

const app = appForTests();
const NEW_PASSWORD = 'Another-Long-Secret-7';

test('five wrong passwords lock the account, and a reset lifts the lock', async () => {
  const { email, password } = await app.server.newUser();
  for (let tries = 0; tries < 5; tries++)
    await app.server.attempt('signIn', { body: { email, password: 'wrong' } });
  const page = await app.openPhone({ path: '/app/sign-in' });
  await signIn(page, { email, password });
  expect(await page.getByRole('alert').innerText()).toContain('15 min');

  await press(page, 'Forgot password');
  await see(page, 'Enter the address');
  await field(page, 'Email').fill(email);
  await press(page, 'Send reset link');
  await see(page, 'Check your email');
  await expect.poll(async () => (await app.server.mails()).at(-1).text).toContain('/reset');
  await page.goto((await app.server.mails()).at(-1).text.match(/http\S+/)[0]);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await screenshot(page, 'reset');
  await press(page, 'Set new password');
  await signIn(page, { email, password: NEW_PASSWORD });
  await see(page, 'No groups yet');
});

test('a new name, picture and bio reach the others', async () => {
  const { annPhone, benPhone, ann } = await app.openChatOnTwoPhones();
  await ann.say('Hello');
  await annPhone.goto('/app/profile');
  await pressInTurn(annPhone, 'Edit profile', 'Add a photo');
  await pick(annPhone, 'Gallery', { 'me.jpg': await makePhoto() });
  await button(annPhone, 'Remove photo').waitFor();
  await fillIn(annPhone, { 'Display name': 'Annie', Bio: 'Up a hill' });
  await press(annPhone, 'Save');
  await see(message(benPhone, 'Hello'), 'Annie');
  await expect.poll(() => pictureSizes(message(benPhone, 'Hello'))).toHaveLength(1);
  await pressInTurn(benPhone, 'Message options', 'View profile');
  await see(benPhone, 'Up a hill');
});

test('a new password signs the other devices out, and "all devices" this one too', async () => {
  const ann = await app.server.newUser();
  const [page, other] = await Promise.all(
    [1, 2].map(() => app.openPhone({ user: ann, path: '/app/settings' })),
  );
  await press(page, 'Change password');
  await fillIn(page, { 'Current password': ann.password, 'New password': NEW_PASSWORD });
  await press(page, 'Change password');
  await see(other, 'You were signed out');
  await signIn(other, { ...ann, password: NEW_PASSWORD });
  await tab(other, 'Groups').waitFor();

  await press(page, 'Sign out of all devices');
  await press(sheet(page), 'Sign out');
  await see(other, 'You were signed out');
  await button(page, 'Sign in').waitFor();
  expect((await ann.attempt('getMe')).status).toBe(401);
});

test('thirty days after asking for deletion, messages show "Deleted user"', async () => {
  const { annPhone, benPhone, ben } = await app.openChatOnTwoPhones();
  await ben.say('Goodbye');
  await benPhone.goto('/app/settings/delete-account');
  await field(benPhone, 'Password').fill(ben.password);
  await press(benPhone, 'Delete my account');
  await button(benPhone, 'Sign in').waitFor();

  await app.advanceTime(30 * DAY);
  await app.server.runJob('erase-accounts');
  await see(message(annPhone, 'Goodbye'), 'Deleted user');
  expect(
    (await app.server.attempt('signIn', { body: { email: ben.email, password: ben.password } }))
      .status,
  ).toBe(401);
});

test('the open chat is silent, and a tap on a notification opens what it is about', async () => {
  const { ann, ben, group } = await newChat(app.server);
  const page = await app.openPhone({ user: ben, permissions: ['notifications'] });
  await Promise.all([page.waitForResponse('**/me/device'), page.goto(chatPath(group))]);
  await see(page, 'No messages yet');
  await ann.say('In plain sight');
  await message(page, 'In plain sight').waitFor();
  await ann.call('createPoll', at(group, { question: 'Where to?', options: ['Lake', 'Sea'] }));
  await expect.poll(() => shownNotifications(page)).toEqual([expect.stringContaining('Where to?')]);

  await page.context().serviceWorkers()[0]
    .evaluate(`registration.getNotifications().then(([notification]) =>
    openTarget(notification.data).catch(() => {}))`);
  await choice(page, 'Lake').waitFor();
});

test('Settings says when the system has notifications off', async () => {
  const page = await app.openPhone({
    user: await app.server.newUser(),
    path: '/app/settings',
    permissions: [],
  });
  await see(page, 'Notifications off in system settings');
  expect(await button(page, 'Send a test notification').count()).toBe(0);
});
