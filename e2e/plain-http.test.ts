import { expect, test } from 'vitest';
import { newChat } from '../apps/api/test/chatting';
import { makePhoto } from '../apps/api/test/fixtures';
import {
  appForTests,
  attach,
  chatPath,
  field,
  longPress,
  messageList,
  pictureSizes,
  press,
  say,
  sheet,
} from './support';

const app = appForTests();

test('the app works on plain HTTP at an address that is not loopback', async () => {
  const { ann, ben, group } = await newChat(app.server);
  const baseURL = app.server.url.replace('127.0.0.1', 'home-network.test');
  const phone = await app.openPhone({ user: ann, path: chatPath(group), baseURL });
  expect(await phone.evaluate('isSecureContext')).toBe(false);

  await attach(phone, { 'gate.jpg': await makePhoto() });
  await say(phone, 'The gate code is 4711');
  await expect.poll(ben.history).toMatchObject([{ attachments: [{ kind: 'photo' }] }]);
  await expect.poll(() => pictureSizes(messageList(phone))).not.toEqual([]);

  await longPress(phone, 'The gate code is 4711');
  await press(phone, 'Copy text');
  await sheet(phone).waitFor({ state: 'hidden' });
  await field(phone, 'Message').press('ControlOrMeta+V');
  expect(await field(phone, 'Message').inputValue()).toBe('The gate code is 4711');
});
