import { expect, test } from 'vitest';
import { countTo, newChat } from '../apps/api/test/chatting';
import { at } from '../apps/api/test/family';
import { makePhoto } from '../apps/api/test/fixtures';
import {
  appForTests,
  button,
  chatPath,
  choose,
  field,
  fillIn,
  pick,
  press,
  pressInTurn,
  see,
  settled,
  sheet,
  tab,
  text,
} from './support';

const app = appForTests();

async function bothAt(tabName) {
  const scene = await app.openChatOnTwoPhones();
  for (const page of [scene.annPhone, scene.benPhone]) await tab(page, tabName).click();
  return scene;
}

test('a post takes ten photos, likes and replies, and goes when its author deletes it', async () => {
  const { annPhone, benPhone } = await bothAt('Moments');
  const photo = await makePhoto({ width: 160, height: 120 });
  await pressInTurn(annPhone, 'New post', 'Post');
  await see(annPhone, 'Write something or add a photo');
  await field(annPhone, 'Text').fill('We made it');
  await press(annPhone, 'Add photos');
  await pick(annPhone, 'Gallery', Object.fromEntries(countTo(11).map((n) => [`${n}.jpg`, photo])));
  await button(annPhone, 'Remove 1.jpg').waitFor();
  await press(annPhone, 'Post');

  await press(benPhone, 'Like, 0 likes');
  expect(await button(benPhone, /^Photo /).count()).toBe(10);
  expect(await button(benPhone, 'Delete post').count()).toBe(0);
  await text(benPhone, 'We made it').click();
  await field(benPhone, 'Reply').fill('Well done');
  await press(benPhone, 'Send');
  await see(annPhone, '1 like');
  await press(annPhone, '1 reply');
  await see(annPhone, 'Well done');
  await press(benPhone, 'Unlike, 1 like');
  await see(annPhone, '0 likes');

  await press(benPhone, 'Back');
  await press(annPhone, 'Delete post');
  await press(sheet(annPhone), 'Delete');
  for (const page of [annPhone, benPhone]) await see(page, 'No moments yet');
});

test('a tall story photo and its words both fit a small phone', async () => {
  const { annPhone, benPhone } = await bothAt('Moments');
  await benPhone.setViewportSize({ width: 360, height: 640 });
  await pressInTurn(annPhone, 'New story', 'Add a photo');
  await pick(annPhone, 'Gallery', { 'tower.jpg': await makePhoto({ width: 450, height: 800 }) });
  await button(annPhone, 'Remove tower.jpg').waitFor();
  await field(annPhone, 'Text').fill('From the top');
  await press(annPhone, 'Post');

  await press(benPhone, 'Story by Ann');
  await see(benPhone, 'From the top');
  await settled(benPhone);
  const photo = await benPhone.getByRole('img', { name: 'tower.jpg' }).first().boundingBox();
  const words = await text(benPhone, 'From the top').boundingBox();
  const like = await button(benPhone, 'Like, 0 likes').boundingBox();
  expect(photo.width / photo.height).toBeCloseTo(450 / 800, 1);
  expect(words.y + words.height).toBeLessThanOrEqual(like.y);
});

test("a plan shows in each reader's time zone, and counts the answers", async () => {
  const { ann, ben, group } = await newChat(app.server);
  const path = chatPath(group, 'plans');
  const annPhone = await app.openPhone({ user: ann, path, timezoneId: 'Europe/London' });
  const benPhone = await app.openPhone({
    user: ben,
    path: '/app/activity',
    timezoneId: 'Asia/Tokyo',
  });
  await press(annPhone, 'New plan');
  await fillIn(annPhone, { Title: 'Call', Starts: '2090-01-10T10:00', Ends: '2090-01-10T09:00' });
  await press(annPhone, 'Create plan');
  await see(annPhone, 'The end must come after the start');
  await field(annPhone, 'Ends').fill('2090-01-10T11:30');
  await press(annPhone, 'Create plan');
  await see(annPhone, '10:00 – 11:30');

  await press(benPhone, 'Ann made a plan');
  await see(benPhone, '19:00 – 20:30');
  await choose(annPhone, 'Going');
  await choose(benPhone, 'Going');
  await see(annPhone, 'Going · 2');
  await choose(benPhone, 'Maybe');
  await expect
    .poll(() => annPhone.getByRole('article').getByRole('radio').allInnerTexts())
    .toEqual(['Going · 1', 'Maybe · 1', 'No · 0']);
});

test('a poll with several choices divides by its voters', async () => {
  const { annPhone, benPhone } = await bothAt('Polls');
  await pressInTurn(annPhone, 'New poll', 'Add an option');
  await fillIn(annPhone, {
    Question: 'Which days?',
    'Option 1': 'Friday',
    'Option 2': 'Friday',
    'Option 3': 'Sunday',
  });
  await choose(annPhone, 'Several choices');
  await press(annPhone, 'Create poll');
  await see(annPhone, 'Two options are the same');
  await pressInTurn(annPhone, 'Remove option 2', 'Create poll');

  for (const [page, day] of [
    [annPhone, 'Friday'],
    [annPhone, 'Sunday'],
    [benPhone, 'Sunday'],
  ])
    await choose(page, day);
  await expect
    .poll(() => benPhone.getByRole('checkbox').allInnerTexts())
    .toEqual(['Friday\n50% · 1 vote', 'Sunday\n100% · 2 votes']);
});

test('an album takes photos from the chat and the gallery, which their adder or an admin deletes', async () => {
  const { annPhone, benPhone, ann } = await app.openChatOnTwoPhones();
  const photo = await makePhoto();
  const sent = await ann.say('', { attachment_ids: [(await ann.upload(photo, 'chat.jpg')).id] });
  await pressInTurn(annPhone, 'Message options', 'Add to album', 'New album');
  await field(annPhone, 'Title').fill('Summer');
  await press(annPhone, 'Create album');
  await see(annPhone, '1 photo');
  // Ann's screen says that of a photo that is still in her Outbox too.
  await tab(benPhone, 'Albums').click();
  await button(benPhone, 'Summer, 1 photo').waitFor();
  await ann.erase(sent);

  await pressInTurn(benPhone, 'Summer, 1 photo', 'Add photos');
  await pick(benPhone, 'Gallery', { 'mine.jpg': photo });
  await press(benPhone, 'Photo mine.jpg');
  await button(benPhone, 'Delete').waitFor();
  await press(benPhone, 'Previous photo');
  await sheet(benPhone).getByRole('img', { name: 'chat.jpg' }).waitFor();
  expect(await button(benPhone, 'Delete').count()).toBe(0);

  await pressInTurn(annPhone, 'Photo mine.jpg', 'Delete');
  await press(annPhone.getByRole('dialog', { name: 'Delete this photo?' }), 'Delete');
  await see(benPhone, '1 of 1');
});

test('a long list loads its next page as it is scrolled', async () => {
  const { ann, group } = await newChat(app.server);
  for (const n of countTo(55)) await ann.call('createAlbum', at(group, { title: `Album ${n}` }));
  const page = await app.openPhone({ user: ann, path: chatPath(group, 'albums') });
  await button(page, 'Album 55').hover();
  await expect
    .poll(() => page.mouse.wheel(0, 800).then(() => button(page, 'Album 1').count()))
    .toBe(1);
});
