import { DAY, HOUR } from '@pgc/shared';
import { expect, test } from 'vitest';
import { inChat, newChat } from '../apps/api/test/chatting';
import { at, newFamily } from '../apps/api/test/family';
import { makePdf, makePhoto } from '../apps/api/test/fixtures';
import { newGroup, signUpForm } from '../apps/api/test/harness';
import {
  appForTests,
  attach,
  button,
  chatPath,
  choice,
  choose,
  clipboardText,
  field,
  fillIn,
  goOffline,
  goOnline,
  longPress,
  message,
  messages,
  pick,
  pictureSizes,
  press,
  pressInTurn,
  readAndSave,
  say,
  see,
  sheet,
  shellIsCached,
  shownNotifications,
  signIn,
  storedText,
  tab,
  text,
} from './support';

const app = appForTests();

async function signUp(page, { email, password }, birthDate = '1990-01-01') {
  await press(page, 'Create an account');
  await fillIn(page, {
    'Display name': 'Ann',
    Email: email,
    Password: password,
    'Date of birth': birthDate,
  });
  await choose(page, 'I am 18 or older');
  await press(page, 'Sign up');
}

async function enterCode(page, code) {
  await press(page, 'Join with code');
  await field(page, 'Invite code').fill(code);
  await press(page, 'Find group');
}

test('1: "abc" leaves four rules unmet and Sign up disabled', async () => {
  const page = await app.openPhone();
  await press(page, 'Create an account');
  await field(page, 'Password').pressSequentially('abc');
  await expect.poll(() => page.getByRole('listitem', { name: 'not yet' }).count()).toBe(4);
  expect(await button(page, 'Sign up').isDisabled()).toBe(true);
});

test('2: someone of 17 is refused, and gets no account', async () => {
  const form = signUpForm();
  const page = await app.openPhone();
  await signUp(page, form, `${new Date().getFullYear() - 17}-06-15`);
  await see(page, 'You must be 18 or older');
  expect((await app.server.attempt('signIn', { body: form })).status).toBe(401);
  expect((await app.server.mails()).map(({ to }) => to)).not.toContain(form.email);
});

test('3: an unverified account is sent to Verify, and signs in after the link', async () => {
  const form = signUpForm();
  const first = await app.openPhone();
  await signUp(first, form);
  await see(first, 'The link is printed in the terminal');
  expect(await button(first, /^Resend in \d+ s$/).isDisabled()).toBe(true);

  const page = await app.openPhone({ path: '/app/sign-in' });
  await signIn(page, form);
  await see(page, 'Check your email');
  const mail = (await app.server.mails()).findLast(({ to }) => to === form.email);
  await page.goto(mail.text.match(/http\S+/)[0]);
  await press(page, 'Continue');
  await signIn(page, form);
  await see(page, 'No groups yet');
});

test('4: a new group lists with its creator as owner, and an empty chat', async () => {
  const ann = await app.server.newUser('Ann');
  const page = await app.openPhone({ user: ann });
  await press(page, 'Create a group');
  await field(page, 'Group name').fill('Family');
  await choose(page, 'Invite only');
  await press(page, 'Create group');
  await field(page, 'Message').waitFor();
  await see(page, 'No messages yet');
  await press(page, 'Back');
  await see(button(page, 'Family'), "You're the owner");
  expect((await ann.call('listGroups')).items).toMatchObject([
    { join_mode: 'invite', role: 'owner' },
  ]);
});

test('5: a generated code makes a second account a member, who sees the chat', async () => {
  const [ann, ben] = await Promise.all(['Ann', 'Ben'].map(app.server.newUser));
  const group = await newGroup(ann);
  const owner = await app.openPhone({
    user: ann,
    path: chatPath(group),
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await say(owner, 'Welcome');
  await pressInTurn(owner, 'Invite people', 'Generate code', 'Share invite');
  const code = await text(sheet(owner), /^\w{4}-\w{4}$/).innerText();
  await expect.poll(() => clipboardText(owner)).toContain(`/join?code=${code.replace('-', '')}`);

  const guest = await app.openPhone({ user: ben });
  await enterCode(guest, code.toLowerCase());
  await see(guest, '1 member');
  await press(guest, 'Join group');
  await message(guest, 'Welcome').waitFor();
  await see(owner, '49 uses left');
});

test('6: in request mode nothing can be read until an admin approves', async () => {
  const { ann, group, chatId } = await newChat(app.server);
  await ann.say('Members only');
  await ann.call('updateGroup', at(group, { join_mode: 'request' }));
  const cat = await app.server.newUser('Cat');
  const guest = await app.openPhone({ user: cat });
  await enterCode(guest, (await ann.call('createInvite', at(group, {}))).code);
  await press(guest, 'Ask to join');
  await see(guest, 'Request sent');
  await guest.goto(chatPath(group));
  await see(guest, "You're not in this group");
  expect((await cat.attempt('listMessages', at({ id: chatId }))).status).toBe(404);

  const owner = await app.openPhone({ user: ann, path: chatPath(group) });
  await pressInTurn(owner, /Group settings$/, 'Join requests', 'Approve Cat');
  await message(guest, 'Members only').waitFor();
});

// The benchmark measures how soon they arrive.
test('7: a photo and a PDF reach the other member, who opens the PDF', async () => {
  const { annPhone, benPhone } = await app.openChatOnTwoPhones();
  const pdf = makePdf({ pages: 3 });
  await attach(annPhone, { 'lake.jpg': await makePhoto({ width: 4000, height: 3000 }) }, 'Gallery');
  await attach(annPhone, { 'ticket.pdf': pdf });
  await button(annPhone, 'Remove ticket.pdf').waitFor();
  await press(annPhone, 'Send');

  await expect.poll(() => pictureSizes(button(benPhone, 'Photo lake.jpg'))).toEqual([[720, 540]]);
  await see(button(benPhone, 'ticket.pdf'), '3 pages');
  expect(
    await readAndSave(benPhone, button(benPhone, 'ticket.pdf'), 'Boarding pass'),
  ).toMatchObject({
    name: 'ticket.pdf',
    bytes: pdf,
  });
});

test('8: a reaction appears, and a second tap removes it, for both', async () => {
  const { annPhone, benPhone } = await app.openChatOnTwoPhones();
  const chips = () => Promise.all([annPhone, benPhone].map((page) => button(page, '👍 1').count()));
  await say(annPhone, 'Dinner at 7');
  await longPress(benPhone, 'Dinner at 7');
  await press(benPhone, 'React with 👍');
  await expect.poll(chips).toEqual([1, 1]);
  await press(benPhone, '👍 1');
  await expect.poll(chips).toEqual([0, 0]);
});

test('9: a message sent offline is "sending", then "sent" once', async () => {
  const { annPhone, benPhone, ben } = await app.openChatOnTwoPhones();
  await goOffline(annPhone);
  await say(annPhone, 'hi');
  await see(message(annPhone, 'hi'), 'sending');
  expect(await ben.history()).toEqual([]);

  await goOnline(annPhone);
  await see(message(annPhone, 'hi'), /· sent$/);
  await message(benPhone, 'hi').waitFor();
  expect(await messages(annPhone).count()).toBe(1);
  expect(await ben.history()).toMatchObject([{ body: 'hi' }]);
});

test('9: so is one with a photo and a PDF, across a reload', async () => {
  const { annPhone, benPhone, ben } = await app.openChatOnTwoPhones();
  const pdf = makePdf({ size: 3_000_000 });
  await shellIsCached(annPhone);
  await goOffline(annPhone);
  await attach(annPhone, { 'lake.jpg': await makePhoto(), 'ticket.pdf': pdf });
  await button(annPhone, 'Remove ticket.pdf').waitFor();
  await say(annPhone, 'hi');
  await see(annPhone, "You're offline");
  await expect.poll(() => field(annPhone, 'Message').inputValue()).toBe('');

  await annPhone.reload();
  await see(message(annPhone, 'hi'), 'sending');
  await expect.poll(() => pictureSizes(message(annPhone, 'hi'))).toEqual([[640, 480]]);
  await goOnline(annPhone);
  await see(message(annPhone, 'hi'), /· sent$/);
  expect(
    (await readAndSave(benPhone, button(benPhone, 'ticket.pdf'), 'Boarding pass')).bytes.equals(
      pdf,
    ),
  ).toBe(true);
  expect(await ben.history()).toMatchObject([
    { attachments: [{ name: 'lake.jpg' }, { name: 'ticket.pdf' }] },
  ]);
});

test('10: two of four votes for one option show 100%, and closing ends the voting', async () => {
  const { ann, ben, cat, group } = await newFamily(app.server);
  const [annPhone, benPhone, catPhone] = await Promise.all(
    [ann, ben, cat].map((user) =>
      app.openPhone({ user, path: chatPath(group, 'polls'), timezoneId: 'UTC' }),
    ),
  );
  await pressInTurn(annPhone, 'New poll', 'Add an option');
  await fillIn(annPhone, {
    Question: 'Where to?',
    'Option 1': 'Lake',
    'Option 2': 'Hills',
    'Option 3': 'Sea',
    Closes: new Date(+app.server.clock.now() + HOUR).toISOString().slice(0, 16),
  });
  await press(annPhone, 'Create poll');
  for (const page of [annPhone, benPhone]) await choose(page, 'Lake');
  await see(choice(annPhone, 'Lake'), '100% · 2 votes');
  await see(catPhone, 'Vote to see the results');

  await app.advanceTime(HOUR);
  for (const page of [annPhone, catPhone]) {
    await see(page, 'Closed');
    await see(choice(page, 'Lake'), '100%');
    expect(await choice(page, 'Hills').isDisabled()).toBe(true);
  }
});

test('11: a story leaves the feed after 24 hours', async () => {
  const { annPhone, benPhone } = await app.openChatOnTwoPhones();
  for (const page of [annPhone, benPhone]) await tab(page, 'Moments').click();
  await pressInTurn(annPhone, 'New story', 'Add a photo');
  await pick(annPhone, 'Gallery', { 'dawn.jpg': await makePhoto() });
  await button(annPhone, 'Remove dawn.jpg').waitFor();
  await press(annPhone, 'Post');
  await press(benPhone, 'Story by Ann');
  await benPhone.getByRole('img', { name: 'dawn.jpg' }).first().waitFor();
  await press(benPhone, 'Back');
  await expect.poll(() => storedText(benPhone)).toContain('[file]');

  await app.advanceTime(DAY);
  await button(benPhone, 'Story by Ann').waitFor({ state: 'hidden' });
  await benPhone.reload();
  await see(benPhone, 'No moments yet');
  expect(await button(benPhone, 'Story by Ann').count()).toBe(0);
  await expect.poll(() => storedText(benPhone)).not.toMatch(/\[file\]|dawn/);
});

test('12: a muted group is silent while another notifies', async () => {
  const { ann, ben } = await newChat(app.server);
  const other = await newGroup(ann, ben);
  await ann.call('updateGroup', at(other, { name: 'Choir' }));
  const page = await app.openPhone({ user: ben, permissions: ['notifications'] });
  await tab(page, 'Profile').click();
  await pressInTurn(page, 'Settings', 'Notification preferences');
  await choose(page, 'Mute Family');
  await expect
    .poll(async () => (await ben.call('getNotificationPrefs')).muted_group_ids)
    .toHaveLength(1);

  await ann.say('Quiet');
  await (await inChat(ann, other.conversation_id)).say('Loud');
  await expect.poll(() => shownNotifications(page)).toEqual(['Choir / Ann: Loud']);
});
