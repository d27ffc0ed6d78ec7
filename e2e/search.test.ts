import { expect, test } from 'vitest';
import { countTo, inChat, newChat } from '../apps/api/test/chatting';
import { makePdf } from '../apps/api/test/fixtures';
import { finishIndexing } from '../apps/api/test/searching';
import {
  appForTests,
  field,
  goOffline,
  goOnline,
  isInView,
  layoutFaults,
  message,
  press,
  pressInTurn,
  screenshot,
  see,
  seeNo,
} from './support';

const app = appForTests();
const GATE_CODE = 'The gate code in Łódź is 4471';

test('a search finds messages and files, opens at them, follows changes and works offline', async () => {
  const { ann, ben, admit } = await newChat(app.server);
  await admit(await app.server.newUser('Søren'));
  await ann.say(GATE_CODE);
  await Promise.all(countTo(120).map((n) => ben.say(`Chatter ${n}`)));
  const pdf = makePdf({ text: 'Warsaw to Lodz, coach 7, seat 42' });
  const { id } = await ann.upload(pdf, 'Réservation.pdf');
  await ann.say('Train tickets', { attachment_ids: [id] });
  const edited = await ann.say('The market in Lodz opens at nine');
  const thread = await ann.call('openDirect', { body: { user_id: ben.id } });
  const deleted = await (await inChat(ann, thread.id)).say('Is Łódź far from the airport?');
  await ben.say('What to see: https://lodz.example/walks', { link_preview: false });
  await finishIndexing(app.server);

  const page = await app.openPhone({ user: ben });
  const query = field(page, 'Search messages and files');
  await press(page, 'Search all chats');
  await see(page, 'Find it again');
  await page.keyboard.type('lodz');
  await see(page, 'Inside Réservation.pdf');
  await see(page, 'far from the airport');
  expect(await layoutFaults(page)).toEqual([]);
  await screenshot(page, 'search-hits');

  await ann.erase(deleted);
  await ann.call('editMessage', { params: { id: edited.message_id }, body: { body: 'Closed' } });
  await seeNo(page, 'far from the airport');
  await seeNo(page, 'opens at nine');

  await press(page, /^Family Ann .*4471$/);
  await expect.poll(() => isInView(message(page, GATE_CODE))).toBe(true);
  await field(page, 'Message').fill('@sore');
  await press(page, 'Mention Søren');
  await screenshot(page, 'search-opened');

  await press(page, 'Search this chat');
  await query.fill('seat reservation tick');
  await press(page, /^Ann .*Train tickets.*seat 42/);
  await expect.poll(() => isInView(message(page, 'Train tickets'))).toBe(true);
  await press(page, 'Search this chat');
  await see(page, 'Inside Réservation.pdf');
  await pressInTurn(page, 'Back', 'Back');
  expect(await query.inputValue()).toBe('lodz');

  await goOffline(page);
  await query.fill('tickets reserv');
  await see(page, 'on this device');
  await see(page, 'Train tickets');
  await page.emulateMedia({ colorScheme: 'dark' });
  await screenshot(page, 'search-offline');
  await query.fill('coach');
  await see(page, 'Nothing found');
  await goOnline(page);
  await see(page, 'Inside Réservation.pdf');
  await seeNo(page, 'on this device');
});
