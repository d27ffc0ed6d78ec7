import { DAY } from '@pgc/shared';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createSignUpLink } from '../apps/api/src/features/accounts/sign-up-invites';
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
  shellIsCached,
  shownNotifications,
  signIn,
  tab,
} from './support';
import { holdRequest, withoutWorker } from './support/interfere';

const app = appForTests();
const NEW_PASSWORD = 'Another-Long-Secret-7';

const mailedLink = async () => (await app.server.mails()).at(-1).text.match(/http\S+/)[0];

test('the fifth wrong password locks the account, and a reset lifts that though its answer is lost', async () => {
  const { email } = await app.server.newUser();
  for (let tries = 0; tries < 4; tries++)
    await app.server.attempt('signIn', { body: { email, password: 'wrong' } });
  const page = await app.openPhone({ ...withoutWorker, path: '/app/sign-in' });
  await signIn(page, { email, password: 'wrong' });
  expect(await page.getByRole('alert').innerText()).toMatch(/locked.*15 min/);

  await pressInTurn(page, 'Forgot password', 'Send reset link');
  await see(page, 'Check your email');
  await page.goto(await mailedLink());
  await field(page, 'New password').fill(NEW_PASSWORD);
  await screenshot(page, 'reset');
  const request = await holdRequest(page, 'POST', /reset\/confirm/);
  await press(page, 'Set new password');
  await request.loseAnswer();
  await see(page, 'Password changed');
  await field(page, 'Password').fill(NEW_PASSWORD);
  await press(page, 'Sign in');
  await see(page, 'No groups yet');
});

/** The page learns that its session has ended once it shows `words`, or before any screen. */
async function openAfterSessionEnded(user, link, words?) {
  const page = await app.openPhone({ ...withoutWorker, user, path: '/health' });
  const screens = await holdRequest(page, 'GET', /assets\/registry-/);
  await page.goto(link, { waitUntil: 'commit' });
  if (words) await screens.release().then(() => see(page, words));
  await user.call('signOutEverywhere');
  await page.getByText('You were signed out').waitFor({ state: 'attached' });
  return page;
}

describe.each([
  ['before', false],
  ['after', true],
])('where the session turns out to have ended %s the screen has loaded', (_when, shown) => {
  test('a reset link opens', async () => {
    const ann = await app.server.newUser();
    await app.server.call('requestReset', { body: { email: ann.email } });
    const page = await openAfterSessionEnded(ann, await mailedLink(), shown && 'Set new password');
    await field(page, 'New password').fill(NEW_PASSWORD);
    await press(page, 'Set new password');
    await see(page, 'Password changed');
  });

  test('an invite opens', async () => {
    const { ann, group } = await newChat(app.server);
    const { code } = await ann.call('createInvite', at(group, {}));
    const link = `${app.server.url}/join?code=${code}`;
    const page = await openAfterSessionEnded(await app.server.newUser(), link, shown && group.name);
    await see(page, "You're invited");
  });
});

test('a reset on a signed-in device leads to Sign in, not back to its spent link', async () => {
  const ann = await app.server.newUser();
  await app.server.call('requestReset', { body: { email: ann.email } });
  const page = await app.openPhone({ ...withoutWorker, user: ann, path: await mailedLink() });
  await field(page, 'New password').fill(NEW_PASSWORD);
  const request = await holdRequest(page, 'POST', /reset\/confirm/);
  await press(page, 'Set new password');
  // The socket tells of the session's end before the answer comes.
  await (await request.arrived).fetch();
  await see(page, 'You were signed out');
  await signIn(page, { email: ann.email, password: NEW_PASSWORD });
  await see(page, 'No groups yet');
});

test('an invite link fills in its code, and signing up again leads to Sign in, not to a lockout', async () => {
  const ann = await app.server.newUser();
  app.server.ctx.settings.signUp = 'invite';
  onTestFinished(() => void (app.server.ctx.settings.signUp = 'open'));
  const link = await createSignUpLink(app.server.ctx);
  const page = await app.openPhone({ path: link, timezoneId: 'America/Los_Angeles' });
  await expect.poll(() => field(page, 'Invite code').inputValue()).toBe(link.slice(-8));
  await page.clock.setSystemTime('2026-06-15T05:00:00Z');
  await fillIn(page, {
    'Display name': 'Ann',
    Email: ann.email,
    Password: NEW_PASSWORD,
    'Date of birth': '2008-06-15',
  });
  await choice(page, 'I am 18 or older').click();
  await press(page, 'Sign up');
  await see(page, 'You must be 18 or older');
  await screenshot(page, 'sign-up-by-invite');

  await fillIn(page, { 'Date of birth': '1990-01-01' });
  await press(page, 'Sign up');
  await see(page, 'Check your email');
  await screenshot(page, 'check-email');
  await press(page, "I've opened the link");
  await see(page, 'You already have an account');
  await screenshot(page, 'has-account');
  await press(page, 'Sign in');
  await see(page, 'Good to see you');
  await field(page, 'Password').fill(ann.password);
  await press(page, 'Sign in');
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
    [1, 2].map(() => app.openPhone({ ...withoutWorker, user: ann, path: '/app/settings' })),
  );
  await press(page, 'Change password');
  await fillIn(page, { 'Current password': ann.password, 'New password': NEW_PASSWORD });
  const request = await holdRequest(page, 'POST', /me\/password/);
  await press(page, 'Change password');
  await request.loseAnswer();
  await see(page, 'Password changed');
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

/** Only a real tap may bring a window to the front, so that last step fails here. */
const tapNotification = (page) =>
  page.context().serviceWorkers()[0].evaluate(`navigator.locks
    .request('notifications', () => registration.getNotifications())
    .then(([notification]) => openTarget(notification.data).catch(() => {}))`);

test("a tap reaches a tab that loaded past the service worker, and not the server's own pages", async () => {
  const { ann, ben, group } = await newChat(app.server);
  const page = await app.openPhone({ user: ben, permissions: ['notifications'] });
  await shellIsCached(page);
  const session = await page.context().newCDPSession(page);
  await Promise.all([
    page.waitForEvent('load'),
    session.send('Page.reload', { ignoreCache: true }),
  ]);
  await (await page.context().newPage()).goto('/health');
  await ann.call('createPoll', at(group, { question: 'Where to?', options: ['Lake', 'Sea'] }));
  await expect.poll(() => shownNotifications(page)).toHaveLength(1);

  await tapNotification(page);
  await choice(page, 'Lake').waitFor();
  await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);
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

  await tapNotification(page);
  await choice(page, 'Lake').waitFor();

  for (const text of ['One', 'Two']) await ann.say(text);
  await expect.poll(() => shownNotifications(page)).toEqual(['Family (2 new) / Ann: Two']);
  await expect.poll(() => page.title()).toBe('(2) Private Group Chat');
  await page.goto('/app/settings');
  await see(page, /With this tab closed.*sends no email/);
  await press(page, 'Notification preferences');
  await see(page, 'Email me when I miss something');
});

test('no notification is forgotten because another tab lists them while it is shown', async () => {
  const page = await app.openPhone({
    user: await app.server.newUser(),
    path: '/app/settings',
    permissions: ['notifications'],
  });
  await page.evaluate(async () => {
    const worker = await navigator.serviceWorker.ready;
    const keepListing = () =>
      navigator.locks.request('notifications', () => worker.getNotifications()).then(keepListing);
    void keepListing();
  });
  await pressInTurn(page, ...Array(5).fill('Send a test notification'));
  await expect.poll(() => shownNotifications(page)).toHaveLength(5);
});

test('Settings says when the system has notifications off, or the browser has none', async () => {
  const page = await app.openPhone({
    user: await app.server.newUser(),
    path: '/app/settings',
    permissions: [],
  });
  await see(page, 'Notifications off in system settings');
  expect(await button(page, 'Send a test notification').count()).toBe(0);

  // As in a tab of Safari on an iPhone.
  await page.addInitScript('delete window.Notification; navigator.standalone = false');
  await page.reload();
  await see(page, "This browser can't show notifications");
  expect(await page.getByText(/system settings|site settings/).count()).toBe(0);
});
