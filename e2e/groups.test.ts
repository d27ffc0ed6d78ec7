import { DAY } from '@pgc/shared';
import { expect, test } from 'vitest';
import { inChat, newChat } from '../apps/api/test/chatting';
import { at, newFamily } from '../apps/api/test/family';
import { makePhoto } from '../apps/api/test/fixtures';
import {
  appForTests,
  button,
  chatPath,
  choose,
  field,
  message,
  messages,
  pick,
  pictureSizes,
  press,
  pressInTurn,
  say,
  see,
  sheet,
  signIn,
} from './support';

const app = appForTests();
const agree = (page, action) => press(sheet(page).filter({ hasText: '?' }), action);

test('an edit of name, photo and join mode reaches the other members', async () => {
  const { annPhone, benPhone, ben, group } = await app.openChatOnTwoPhones();
  await pressInTurn(annPhone, /Group settings$/, 'Edit group', 'Add a photo');
  await pick(annPhone, 'Gallery', { 'us.jpg': await makePhoto() });
  await button(annPhone, 'Remove photo').waitFor();
  await field(annPhone, 'Group name').fill('Cousins');
  await choose(annPhone, 'Request to join');
  await pressInTurn(annPhone, 'Back', 'Keep editing', 'Save');
  await expect.poll(() => pictureSizes(button(benPhone, 'Cousins'))).toHaveLength(1);
  expect(await ben.call('getGroup', at(group))).toMatchObject({ join_mode: 'request' });
});

test('an invite link waits through signing in, and stops working once revoked', async () => {
  const { ann, group } = await newChat(app.server);
  const { link } = await ann.call('createInvite', at(group, {}));
  const guest = await app.openPhone({ path: link });
  await see(guest, "You're invited");
  await press(guest, 'Sign in');
  await signIn(guest, await app.server.newUser());
  await press(guest, 'Join group');
  await field(guest, 'Message').waitFor();

  const owner = await app.openPhone({ user: ann, path: '/app/invitations' });
  await choose(owner, 'Your codes');
  await pressInTurn(owner, /49 uses left/, 'Revoke code');
  await agree(owner, 'Revoke');
  await see(owner, 'No codes in use');
  const late = await app.openPhone({ user: await app.server.newUser(), path: link });
  expect(await late.getByRole('alert').innerText()).toMatch(/code/);
});

test('a request can be withdrawn, or denied', async () => {
  const { ann, group } = await newChat(app.server);
  await ann.call('updateGroup', at(group, { join_mode: 'request' }));
  const { code } = await ann.call('createInvite', at(group, {}));
  const [cat, dan] = await Promise.all(['Cat', 'Dan'].map(app.server.newUser));
  for (const user of [cat, dan]) await user.call('joinGroup', { body: { code } });

  const guest = await app.openPhone({ user: cat, path: '/app/invitations' });
  await press(guest, 'Withdraw from Family');
  await agree(guest, 'Withdraw');
  await see(guest, 'No waiting requests');
  const owner = await app.openPhone({ user: ann, path: '/app/activity' });
  await pressInTurn(owner, 'Dan asked to join', 'Deny Dan');
  await see(owner, 'Denied');
  expect((await dan.attempt('getGroup', at(group))).status).toBe(404);
});

test('an owner appoints, removes, hands over and leaves; the heir deletes by typing the name', async () => {
  const { ann, cat, dan, group } = await newFamily(app.server);
  const [owner, heir, removed] = await Promise.all(
    [ann, cat, dan].map((user) => app.openPhone({ user, path: chatPath(group) })),
  );
  await press(heir, /Group settings$/);
  await see(heir, "You're a member");
  await see(removed, 'No messages yet');
  await pressInTurn(owner, /Group settings$/, 'Members', 'Manage Cat', 'Make admin');
  await see(heir, "You're an admin");
  await pressInTurn(owner, 'Manage Dan', 'Remove from group');
  await agree(owner, 'Remove');
  await see(removed, 'No groups yet');

  await pressInTurn(owner, 'Back', 'Transfer ownership', 'Cat');
  await agree(owner, 'Transfer ownership');
  await press(owner, 'Leave group');
  await agree(owner, 'Leave');
  await see(owner, 'No groups yet');

  await press(heir, 'Delete group');
  await field(heir, 'Group name').fill('Wrong');
  await press(heir, 'Delete for everyone');
  await see(heir, "That isn't the group's name");
  await see(heir, /Type “\W?Family/);
  await field(heir, 'Group name').fill('Family');
  await press(heir, 'Delete for everyone');
  await see(heir, /Family\W? was deleted/);
  await see(heir, 'No groups yet');
  expect((await cat.attempt('getGroup', at(group))).status).toBe(404);
});

test('a pair has one direct thread, which a block closes while folding the group chat', async () => {
  const { annPhone, benPhone, ben, group } = await app.openChatOnTwoPhones();
  await ben.say('In the group');
  for (const page of [annPhone, benPhone]) await page.goto('/app/direct');
  await pressInTurn(annPhone, 'New message', 'Ben');
  await say(annPhone, 'Just us');
  await press(benPhone, 'Ann');
  await message(benPhone, 'Just us').waitFor();

  await annPhone.goto(chatPath(group));
  await pressInTurn(annPhone, 'Message options', 'View profile');
  await button(annPhone, 'Family').waitFor();
  await press(annPhone, 'Message');
  await message(annPhone, 'Just us').waitFor();
  await pressInTurn(annPhone, /Profile$/, 'Block');
  await agree(annPhone, 'Block');
  await see(annPhone, 'You blocked this person');
  await press(annPhone, 'Back');
  await see(annPhone, 'Neither of you can write here');
  await say(benPhone, 'Hello?');
  await see(benPhone, "You can't message this person");

  await annPhone.goto(chatPath(group));
  await button(annPhone, 'Show').waitFor();
  expect(await messages(annPhone).count()).toBe(0);
  await press(annPhone, 'Show');
  await message(annPhone, 'In the group').waitFor();
  await annPhone.goto('/app/settings/blocked');
  await press(annPhone, 'Unblock Ben');
  await see(annPhone, 'Unblocked');
  await press(benPhone, 'Retry');
  await see(message(benPhone, 'Hello?'), /· sent$/);
});

test("viewers skip a blocked person's photo, and its sender takes it out of an album", async () => {
  const { ann, cat, dan, group, chatId } = await newFamily(app.server);
  const album = await ann.call('createAlbum', at(group, { title: 'Trip' }));
  for (const user of [dan, ann]) {
    const { id } = await user.upload(await makePhoto(), `${user.name}.jpg`);
    await (await inChat(user, chatId)).say('', { attachment_ids: [id] });
    await ann.call('addAlbumPhotos', at(album, { photo_ids: [id] }));
  }
  await cat.call('block', at(dan));
  const page = await app.openPhone({ user: cat, path: `/app/shared/${chatId}` });
  await press(page, 'Photo Ann.jpg');
  await see(page, '1 of 1');
  await page.goto(`/app/albums/${album.id}`);
  await press(page, 'Photo Ann.jpg');
  await see(page, '1 of 1');

  const sender = await app.openPhone({ user: dan, path: `/app/albums/${album.id}` });
  await pressInTurn(sender, 'Photo Dan.jpg', 'Delete');
  await agree(sender, 'Delete');
  await see(sender, '1 of 1');
});

test("an erased account's thread has no composer", async () => {
  const { cat, dan } = await newFamily(app.server);
  const thread = await dan.call('openDirect', { body: { user_id: cat.id } });
  await (await inChat(dan, thread.id)).say('Goodbye');
  await dan.call('requestDeletion', { body: { password: dan.password } });
  await app.advanceTime(30 * DAY);
  const page = await app.openPhone({ user: cat, path: `/app/direct/${thread.id}` });
  await field(page, 'Message').waitFor();
  await app.server.runJob('erase-accounts');
  await see(page, 'This account was deleted');
  expect(await field(page, 'Message').count()).toBe(0);
});
