import { expect, test } from 'vitest';
import { newChat } from '../apps/api/test/chatting';
import { at } from '../apps/api/test/family';
import { makePhoto } from '../apps/api/test/fixtures';
import { appForTests, button, chatPath, choose, press, see, tab, text } from './support';
import { holdRequest, withoutWorker } from './support/interfere';

const app = appForTests();

test('choices show before the server answers, and a deleted thing says so', async () => {
  const { ann, ben, group } = await newChat(app.server);
  const post = await ben.call('createPost', at(group, { kind: 'update', text: 'We made it' }));
  const days = ['Monday', 'Tuesday', 'Wednesday'];
  const poll = await ben.call(
    'createPoll',
    at(group, { question: 'When?', options: days, multiple: true }),
  );
  const album = await ben.call('createAlbum', at(group, { title: 'Summer' }));
  const picture = await makePhoto({ width: 160, height: 120 });
  const photos = await Promise.all(
    ['first.jpg', 'second.jpg'].map((name) => ben.upload(picture, name)),
  );
  await ben.call('addAlbumPhotos', at(album, { photo_ids: photos.map(({ id }) => id) }));
  await ben.react(await ben.say('Hello'), '👍');

  const page = await app.openPhone({ ...withoutWorker, user: ann, path: chatPath(group) });
  const reaction = await holdRequest(page, 'PUT', /\/reactions\//);
  await press(page, '👍 1');
  await button(page, '👍 2, with yours').waitFor();
  await reaction.release();

  await tab(page, 'Polls').click();
  const firstTick = await holdRequest(page, 'PUT', /\/vote$/);
  for (const day of days) await choose(page, day);
  await see(page, '1 person voted');
  await firstTick.release();

  await tab(page, 'Moments').click();
  const like = await holdRequest(page, 'PUT', /\/like$/);
  await press(page, 'Like, 0 likes');
  await button(page, 'Unlike, 1 like').waitFor();
  await (await like.arrived).fulfill({ status: 502, body: 'Bad gateway' });
  await see(page, "The server isn't available right now");
  await button(page, 'Like, 0 likes').waitFor();

  await text(page, 'We made it').click();
  await see(page, 'No replies yet');
  await ben.call('deletePost', at(post));
  await see(page, 'This post was deleted');
  expect(await button(page, 'Try again').count()).toBe(0);
  await press(page, 'Back');

  await tab(page, 'Albums').click();
  await text(page, 'Summer').click();
  const tiles = button(page, /^Photo /);
  await expect
    .poll(() => tiles.evaluateAll((all) => all.map((tile) => tile.ariaLabel).join()))
    .toMatch(/first.*second/);
  await ben.call('deleteAlbum', at(album));
  await see(page, 'This album was deleted');
  await page.reload();
  await see(page, /This album (was deleted|is gone)/);

  const { options } = await ann.call('getPoll', at(poll));
  expect(options.map(({ chosen }) => chosen)).toEqual([true, true, true]);
});
