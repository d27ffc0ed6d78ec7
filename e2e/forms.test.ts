import { expect, test } from 'vitest';
import { signUpForm } from '../apps/api/test/client';
import { at, newFamily } from '../apps/api/test/family';
import {
  appForTests,
  button,
  chatPath,
  choose,
  field,
  fillIn,
  goOffline,
  goOnline,
  press,
  pressInTurn,
  see,
  seeNo,
  tab,
  text,
} from './support';
import { holdRequest, withoutWorker } from './support/interfere';

const app = appForTests();
const viewport = { width: 375, height: 667 };

const isUncovered = (locator) =>
  locator.evaluate((element) => {
    const { left, top, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(left + 1, top + height / 2));
  });

test('a form scrolls to its first error, and an error goes when its cause does', async () => {
  const { ann, group } = await newFamily(app.server);
  const page = await app.openPhone({ user: ann, path: chatPath(group, 'polls'), viewport });
  await pressInTurn(page, 'New poll', 'Add an option', 'Add an option');
  await field(page, 'Closes').pressSequentially('01012090');
  await press(page, 'Create poll');
  await expect.poll(() => isUncovered(text(page, 'The question is required'))).toBe(true);

  for (const n of [4, 3, 2, 1]) await field(page, `Option ${n}`).fill(`Day ${n}`);
  await field(page, 'Question').fill('When?');
  await press(page, 'Create poll');
  await expect.poll(() => isUncovered(text(page, 'Give both a date and a time'))).toBe(true);
  await press(page, 'Clear Closes');
  await seeNo(page, 'Give both a date and a time');

  await field(page, 'Option 2').fill('Day 1');
  await see(page, 'Two options are the same');
  await field(page, 'Option 1').fill('Day 0');
  await seeNo(page, 'Two options are the same');

  await goOffline(page);
  await press(page, 'Create poll');
  await see(page, "You're offline");
  await goOnline(page);
  await seeNo(page, "You're offline");
  await button(page, 'Create poll').dblclick();
  await see(page, 'Vote to see the results');
  expect((await ann.call('listPolls', at(group))).items).toMatchObject([{ closes_at: null }]);
});

test('on a small phone, Sign up shows the 18+ box that it is waiting for', async () => {
  const page = await app.openPhone({ path: '/app/sign-up', viewport });
  const { email, password } = signUpForm();
  await field(page, 'Date of birth').fill('1990-01-01');
  await fillIn(page, { Password: password, Email: email, 'Display name': 'Eve' });
  await press(page, 'Sign up');
  await expect
    .poll(() => isUncovered(page.getByRole('alert').filter({ hasText: '18' })))
    .toBe(true);
  await choose(page, 'I am 18 or older');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
});

test('a create whose answer was lost makes one thing, changed meanwhile or not', async () => {
  const { cat } = await newFamily(app.server);
  const page = await app.openPhone({ ...withoutWorker, user: cat, path: '/app/new-group' });
  async function loseAnswerTo(label, path) {
    const request = await holdRequest(page, 'POST', path);
    await press(page, label);
    await request.loseAnswer();
    await see(page, "You're offline");
  }

  await field(page, 'Group name').fill('Cusins');
  await loseAnswerTo('Create group', /\/groups$/);
  await field(page, 'Group name').fill('Cousins');
  await press(page, 'Create group');
  await see(page, 'No messages yet');
  const made = (await cat.call('listGroups')).items.filter(({ role }) => role === 'owner');
  expect(made).toMatchObject([{ name: 'Cousins' }]);

  await page.goto(chatPath(made[0], 'invites'));
  await loseAnswerTo('Generate code', /\/invites$/);
  await button(page, 'Generate code').dblclick();
  await see(page, 'uses left');
  expect((await cat.call('listGroupInvites', at(made[0]))).items).toHaveLength(1);

  await page.goto(chatPath(made[0], 'albums/new'));
  await field(page, 'Title').fill('Sumer');
  await loseAnswerTo('Create album', /\/albums$/);
  await field(page, 'Title').fill('Winter');
  await press(page, 'Create album');
  await see(page, 'The album was created before your changes');
  expect((await cat.call('listAlbums', at(made[0]))).items).toMatchObject([{ title: 'Sumer' }]);
  await press(page, 'Create album');
  await see(page, 'No photos yet');
  expect((await cat.call('listAlbums', at(made[0]))).items).toHaveLength(2);
});

test('after Back on a slow link a failure keeps the work, and a success moves nobody', async () => {
  const { cat } = await newFamily(app.server);
  const page = await app.openPhone({ ...withoutWorker, user: cat });
  const failing = await holdRequest(page, 'POST', /\/groups$/);
  await pressInTurn(page, 'Add a group', 'Create a group');
  await fillIn(page, { 'Group name': 'Choir', Description: 'Thursdays' });
  await pressInTurn(page, 'Create group', 'Back');
  await failing.fail();
  await see(page, 'New group failed');

  const slow = await holdRequest(page, 'POST', /\/groups$/);
  await pressInTurn(page, 'Add a group', 'Create a group');
  await expect.poll(() => field(page, 'Description').inputValue()).toBe('Thursdays');
  await pressInTurn(page, 'Create group', 'Back');
  await tab(page, 'Profile').click();
  await press(page, 'Settings');
  await slow.release();
  await see(page, 'New group: saved');
  expect(new URL(page.url()).pathname).toBe('/app/settings');
  await press(page, 'Back');
  await tab(page, 'Groups').click();
  await see(page, 'Choir');
  await pressInTurn(page, 'Add a group', 'Create a group');
  expect(await field(page, 'Group name').inputValue()).toBe('');
});

test('an edit sends only the fields that were changed', async () => {
  const { ann, ben, group } = await newFamily(app.server);
  const page = await app.openPhone({ user: ann, path: chatPath(group, 'edit') });
  await field(page, 'Description').fill('All of us');
  await ben.call('updateGroup', at(group, { join_mode: 'request' }));
  await press(page, 'Save');
  await seeNo(page, 'Who can join');
  expect(await ben.call('getGroup', at(group))).toMatchObject({
    description: 'All of us',
    join_mode: 'request',
  });

  await page.goto('/app/profile/edit');
  await field(page, 'Display name').fill('Annie');
  await ann.call('updateMe', { body: { bio: 'Written elsewhere' } });
  await press(page, 'Save');
  await expect
    .poll(() => ben.request('GET', `/users/${ann.id}`).then(({ body }) => body))
    .toMatchObject({ display_name: 'Annie', bio: 'Written elsewhere' });
});
