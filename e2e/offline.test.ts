import { expect, test } from 'vitest';
import { newChat } from '../apps/api/test/chatting';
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
  message,
  pictureSizes,
  press,
  pressInTurn,
  readAndSave,
  readerIsStored,
  say,
  screenshot,
  see,
  sheet,
  shellIsCached,
  signIn,
  storedText,
  tab,
  text,
} from './support';

const app = appForTests();
const bodies = async (user) => (await user.history()).map(({ body }) => body);

async function sendFiles(user, files) {
  const uploads = Object.entries(files).map(([name, bytes]) => user.upload(bytes, name));
  return user.say('For the trip', {
    attachment_ids: (await Promise.all(uploads)).map(({ id }) => id),
  });
}

test('the app starts cold with no connection, and shows what it has seen', async () => {
  const { ann, group, benPhone: page } = await app.openChatOnTwoPhones();
  const pdf = makePdf();
  await sendFiles(ann, {
    'lake.jpg': await makePhoto(),
    'seen.pdf': pdf,
    'unseen.pdf': makePdf({ size: 3_000_000 }),
  });
  await ann.call('createPoll', at(group, { question: 'Where to?', options: ['Lake', 'Sea'] }));
  await readerIsStored(page);
  await tab(page, 'Polls').click();
  await expect.poll(() => storedText(page)).toContain('Where to?');
  await shellIsCached(page);

  await app.server.restart(async () => {
    await page.goto('/');
    await see(page, 'No connection');
    await press(page, 'Family');
    await expect.poll(() => pictureSizes(button(page, 'Photo lake.jpg'))).toEqual([[640, 480]]);
    const { bytes } = await readAndSave(page, button(page, 'seen.pdf'), 'Boarding pass');
    expect(bytes).toEqual(pdf);
    await press(page, 'unseen.pdf');
    await see(page, 'Trying again');
    await tab(page, 'Polls').click();
    await see(page, 'Where to?');
    await tab(page, 'Albums').click();
    await button(page, 'Try again').waitFor();
  });
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await see(page, 'No albums yet');
});

test('a form refuses offline, and keeps what was typed', async () => {
  const page = await app.openPhone({ user: await app.server.newUser() });
  await press(page, 'Create a group');
  await field(page, 'Group name').fill('Choir');
  await goOffline(page);
  await press(page, 'Create group');
  await see(page, "You're offline");
  expect(await field(page, 'Group name').inputValue()).toBe('Choir');
});

test('the Outbox shows on Home, asks before its tab closes, and empties without the chat being opened', async () => {
  const { annPhone: page, ben } = await app.openChatOnTwoPhones();
  await goOffline(page);
  for (const words of ['one', 'two']) {
    await say(page, words);
    await expect.poll(() => field(page, 'Message').inputValue()).toBe('');
  }
  await press(page, 'Back');
  await see(button(page, 'Family'), 'Sending');
  await press(page, 'Outbox · 2 unsent messages');
  const questions = [];
  page.on('dialog', (dialog) => dialog.dismiss().then(() => questions.push(dialog.type())));
  await page.close({ runBeforeUnload: true });
  await expect.poll(() => questions).toEqual(['beforeunload']);

  await goOnline(page);
  await see(page, 'Everything is sent');
  expect(await bodies(ben)).toEqual(['one', 'two']);
  await Promise.all([page.waitForEvent('close'), page.close({ runBeforeUnload: true })]);
  expect(questions).toHaveLength(1);
});

test('a failed message gives its reason, and can be discarded or retried', async () => {
  const { annPhone: page, ben } = await app.openChatOnTwoPhones();
  await page.route('**/media', (route) =>
    route.fulfill({ status: 413, body: '<h1>Too large</h1>' }),
  );
  await goOffline(page);
  for (const words of ['one', 'two', 'three']) {
    await attach(page, { [`${words}.pdf`]: makePdf() });
    await say(page, words);
  }
  await goOnline(page);
  for (const words of ['one', 'two', 'three']) {
    await see(message(page, words), `${words}.pdf: This is larger than the server accepts`);
  }
  await screenshot(page, 'failed-sends');
  await page.unrouteAll();

  await press(message(page, 'one'), 'Discard');
  await press(sheet(page), 'Discard');
  await text(message(page, 'two'), 'failed').click();
  await see(message(page, 'two'), /· sent$/);
  await press(page, 'Back');
  await see(button(page, 'Family'), 'Not sent');
  await pressInTurn(page, /^Outbox/, 'Retry all');
  await expect.poll(() => bodies(ben)).toEqual(['two', 'three']);
});

test('two tabs share one Outbox and one sign-out', async () => {
  const { ann, ben, group } = await newChat(app.server);
  const first = await app.openPhone({ user: ann, path: chatPath(group) });
  const second = await first.context().newPage();
  await second.goto(chatPath(group));
  await see(second, 'No messages yet');
  await goOffline(second);
  for (const [page, other, words] of [
    [first, second, 'one'],
    [second, first, 'two'],
    [first, second, 'three'],
  ]) {
    await say(page, words);
    await message(other, words).waitFor();
  }
  await goOnline(first);
  await see(message(second, 'three'), /· sent$/);
  expect(await bodies(ben)).toEqual(['one', 'two', 'three']);

  await first.goto('/app/settings');
  await press(first, 'Sign out');
  await press(sheet(first), 'Sign out');
  await see(second, 'Just your people');
  await expect.poll(() => storedText(second)).not.toMatch(/Family|three/);
});

test('unsent work survives being signed out by the server, and signing out by hand warns of it', async () => {
  const { annPhone: page, ann, ben } = await app.openChatOnTwoPhones();
  await goOffline(page);
  await say(page, 'Still mine');
  await press(page, 'Back');
  await tab(page, 'Profile').click();
  await pressInTurn(page, 'Settings', 'Sign out');
  await see(sheet(page), '1 unsent message');
  await press(page, 'Cancel');

  await ann.call('signOutEverywhere');
  await goOnline(page);
  await see(page, 'You were signed out');
  await signIn(page, ann);
  await expect.poll(() => bodies(ben)).toEqual(['Still mine']);
});

test('a member removed while offline keeps nothing of the group', async () => {
  const { benPhone: page, ann, removeBen } = await app.openChatOnTwoPhones();
  await sendFiles(ann, { 'lake.jpg': await makePhoto() });
  await expect.poll(() => storedText(page)).toMatch(/(?=.*\[file\])(?=.*For the trip)/);
  await goOffline(page);
  await removeBen();
  await goOnline(page);
  await see(page, 'No groups yet');
  await expect.poll(() => storedText(page)).not.toMatch(/\[file\]|For the trip|Family/);
});
