import { expect, test } from 'vitest';
import { at } from '../../../api/test/family';
import { scenesOnOneServer, until } from '../../test/test-app';

const newScene = scenesOnOneServer();

const lines = (notices) => [...notices].map(({ title, body }) => `${title} / ${body}`);
const showing = (app) => lines(app.hardware.notifications.values());

test('what a drop missed is shown once, gathered by chat, across restarts and tabs', async () => {
  const { app, ben, group } = await newScene();
  const second = await app.newTab();
  app.goOffline();
  for (const text of ['One', 'Two', 'Three']) await ben.say(text);
  await ben.call('createPost', at(group, { kind: 'update', text: 'News' }));
  app.goOnline();
  const missed = ['Family (3 new) / Ben: Three', 'Family / Ben posted: News'];
  await expect.poll(() => showing(app).sort()).toEqual(missed);

  // A kill between showing and noting it repeats a notification, which is better than losing it.
  const catchUpBoth = () => Promise.all([app, second].map(({ account }) => account.push.catchUp()));
  await catchUpBoth();
  await app.restart();
  await until(() => app.account.socket.isOnline() && second.account.socket.isOnline());
  await Promise.all([app, second].map(({ account }) => account.refresh()));
  await ben.say('Four');
  const live = 'Family (4 new) / Ben: Four';
  await expect.poll(() => showing(app).sort()).toEqual([live, missed[1]]);
  await catchUpBoth();
  expect(lines(app.hardware.alerts).sort()).toEqual([...missed, live].sort());
});

test('a notification that overtakes the missed messages still counts them', async () => {
  const { app, ben, proxy } = await newScene();
  proxy.onFrame = ({ type, notification }) =>
    (type === 'message.new' || (notification && notification.body !== 'Ben: Three')) && 'drop';
  for (const text of ['One', 'Two', 'Three']) await ben.say(text);
  await until(() => app.hardware.alerts.length > 0);
  expect(lines(app.hardware.alerts)).toEqual(['Family (3 new) / Ben: Three']);
});

test.each(['online', 'away'])('reading elsewhere clears a device that is %s', async (state) => {
  const { app, ann, ben, group, chatId } = await newScene();
  const { seq } = await ben.say();
  await ben.call('createPost', at(group, { kind: 'update', text: 'News' }));
  await ben.call('createPoll', at(group, { question: 'Where?', options: ['Sea', 'Hills'] }));
  await expect.poll(() => showing(app)).toHaveLength(3);

  if (state === 'away') app.goOffline();
  await ann.call('markRead', at({ id: chatId }, { seq }));
  await ann.call('markNotificationsRead', { body: { kind: 'post', id: group.id } });
  app.goOnline();
  await expect.poll(() => showing(app)).toEqual(['Family / Ben added a poll: Where?']);
});

test('catching up needs no socket, prefers a mention, and counts on the icon', async () => {
  const { app, ann, ben } = await newScene();
  await app.account.push.catchUp();
  app.account.socket.stop();
  await app.account.push.catchUp();
  await ben.say('@Ann', { mention_ids: [ann.id] });
  await ben.say('Anyway');
  await app.account.push.catchUp();
  expect(showing(app)).toEqual(['Family (2 new) / Ben: @Ann']);
  expect(app.hardware.badge).toBe(2);
});
