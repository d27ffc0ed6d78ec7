import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { inChat, newChat } from '../apps/api/test/chatting';
import { makePdf, makePhoto } from '../apps/api/test/fixtures';
import {
  appForTests,
  button,
  chatPath,
  choice,
  choose,
  download,
  field,
  goOffline,
  goOnline,
  layoutFaults,
  longPress,
  message,
  messages,
  pictureSizes,
  press,
  pressInTurn,
  say,
  screenshot,
  see,
  seeNo,
  sheet,
  signIn,
  tab,
  type Files,
} from './support';
import { holdRequest, withoutWorker } from './support/interfere';

const app = appForTests();

async function inspect(page: Page, name: string) {
  expect(await layoutFaults(page), name).toEqual([]);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await screenshot(page, `${name}-${colorScheme}`);
  }
}

/** Opens the manifest's `share_target` with a form, as the system's share sheet does. */
async function shareInto(page: Page, words: Record<string, string>, files: Files = {}) {
  const { share_target: target } = await (
    await fetch(`${app.server.url}/manifest.webmanifest`)
  ).json();
  const parts = Object.entries(files).map(([name, bytes]) => ({ name, bytes: [...bytes] }));
  const loaded = page.waitForEvent('load');
  await page.evaluate(
    ({ target: { params, ...attributes }, words, parts }) => {
      const form = Object.assign(document.createElement('form'), attributes);
      const add = (input) => form.append(Object.assign(document.createElement('input'), input));
      for (const [name, value] of Object.entries(words)) add({ name: params[name], value });
      const chosen = new DataTransfer();
      for (const { name, bytes } of parts)
        chosen.items.add(new File([new Uint8Array(bytes)], name));
      add({ type: 'file', multiple: true, name: params.files[0].name, files: chosen.files });
      document.body.appendChild(form).submit();
    },
    { target, words, parts },
  );
  await loaded;
}

test('a message, or one file of it, is forwarded once, offline too, with no upload', async () => {
  const { ann, ben, group, admit } = await newChat(app.server);
  const cat = await app.server.newUser('Cat');
  await admit(cat);
  await ann.call('openDirect', { body: { user_id: cat.id } });
  await ann.call('block', { params: { id: cat.id } });
  const trip = await ann.call('createGroup', { body: { name: 'Łódź trip', join_mode: 'invite' } });
  const thread = await ann.call('openDirect', { body: { user_id: ben.id } });
  const [inTrip, inThread] = [
    await inChat(ann, trip.conversation_id),
    await inChat(ben, thread.id),
  ];
  const pdf = makePdf();
  const photo = await ben.upload(await makePhoto(), 'lake.jpg');
  const ticket = await ben.upload(pdf, 'ticket.pdf');
  await ben.say('For Friday', { attachment_ids: [photo.id, ticket.id] });

  const page = await app.openPhone({ user: ann, path: chatPath(group) });
  const uploads = [];
  page.on('request', (request) => request.url().endsWith('/media') && uploads.push(request));
  await longPress(page, 'For Friday');
  await see(sheet(page), /^Ben · Today/);
  await see(sheet(page), '2 files · For Friday');
  expect(await button(sheet(page), 'Edit').count()).toBe(0);
  await inspect(page, 'message-sheet');
  await press(page, 'Save');
  const saved = await download(page, button(sheet(page), 'ticket.pdf'));
  expect([saved.name, saved.bytes.equals(pdf)]).toEqual(['ticket.pdf', true]);

  await longPress(page, 'For Friday');
  await pressInTurn(page, 'Forward', 'The whole message');
  await choose(page, 'Ben');
  expect(await page.getByRole('checkbox').allTextContents()).toEqual(
    ['Family', 'Ben', 'Łódź trip'].map((name) => expect.stringContaining(name)),
  );
  await inspect(page, 'forward');
  await field(page, 'Search chats').fill('lodz');
  await choice(page, 'Family').waitFor({ state: 'hidden' });
  await choose(page, 'Łódź trip');
  await button(page, 'Send to 2 chats').evaluate((send: HTMLElement) => {
    send.click();
    send.click();
  });
  const whole = {
    body: 'For Friday',
    forwarded: true,
    attachments: [{ id: photo.id }, { id: ticket.id }],
  };
  for (const chat of [inTrip, inThread]) await expect.poll(chat.history).toMatchObject([whole]);

  await goOffline(page);
  await longPress(page, 'For Friday');
  await press(page, 'Forward');
  await see(page, 'Or only');
  await inspect(page, 'forward-parts');
  await press(sheet(page), 'Photo lake.jpg');
  await choose(page, 'Łódź trip');
  await press(page, 'Send');
  await see(page, 'This will send later');
  await message(page, 'For Friday').waitFor();
  await pressInTurn(page, 'Back', 'Łódź trip');
  const waiting = messages(page).filter({ hasText: 'sending' });
  await see(waiting, 'Forwarded');
  await expect.poll(() => pictureSizes(waiting)).toHaveLength(1);
  await inspect(page, 'forwarded');
  await goOnline(page);
  await expect
    .poll(inTrip.history)
    .toMatchObject([whole, { body: '', forwarded: true, attachments: [{ id: photo.id }] }]);
  expect(uploads).toEqual([]);
});

test('an edit spares the draft, outlasts a reload and a refusal, and reaches the quote', async () => {
  const { ann, annPhone, benPhone } = await app.openChatOnTwoPhones(withoutWorker);
  const { id } = await ann.upload(await makePhoto(), 'lake.jpg');
  const original = await ann.say('The lak', { attachment_ids: [id] });

  await longPress(benPhone, 'The lak');
  await press(benPhone, 'Reply');
  const strip = button(benPhone, 'Cancel reply').locator('..');
  await expect.poll(() => pictureSizes(strip)).toHaveLength(1);
  await say(benPhone, 'Lovely');
  const reply = message(annPhone, 'Lovely');
  const quotedPictures = () => pictureSizes(reply);
  await expect.poll(quotedPictures).toHaveLength(1);

  await field(annPhone, 'Message').fill('Half a thought');
  const own = messages(annPhone).first();
  await longPress(annPhone, 'The lak');
  await press(annPhone, 'Edit');
  const editor = field(annPhone, 'Edit message');
  await editor.and(annPhone.locator(':focus')).waitFor();
  await annPhone.keyboard.type('e at dawn');
  await inspect(annPhone, 'editing');
  const locksHeld = () =>
    annPhone.evaluate(async () => JSON.stringify(await navigator.locks.query()));
  await expect.poll(locksHeld).not.toContain('unsent/');
  await annPhone.reload();
  expect(await editor.inputValue()).toBe('The lake at dawn');

  const edit = await holdRequest(annPhone, 'PATCH', /\/messages\//);
  await press(annPhone, 'Save changes');
  await see(own, 'The lake at dawn');
  await see(own, 'edited · sending');
  const json = { error: { code: 'invalid', message: 'That was refused' } };
  await (await edit.arrived).fulfill({ status: 400, json });
  await see(own, 'That was refused');
  await see(own, 'The lake at dawn');
  expect(await field(annPhone, 'Message').inputValue()).toBe('Half a thought');
  await inspect(annPhone, 'edit-failed');
  await press(own, 'Retry');
  await see(own, 'edited · sent');
  await see(messages(benPhone).first(), 'edited');
  await see(message(benPhone, 'Lovely'), 'The lake at dawn');

  await longPress(annPhone, 'The lake at dawn');
  await press(annPhone, 'Edit');
  await editor.fill('Second thoughts');
  await pressInTurn(annPhone, 'Cancel editing', 'Keep editing');
  expect(await editor.inputValue()).toBe('Second thoughts');
  await ann.erase(original);
  await see(reply, 'Message deleted');
  await seeNo(annPhone, 'The lake at dawn');
  expect(await field(annPhone, 'Message').inputValue()).toBe('Half a thought');
  expect(await quotedPictures()).toEqual([]);
  expect(JSON.stringify(await ann.history())).not.toContain(id);
});

test('what another app shares waits through sign-in, and lands unsent in a draft', async () => {
  const { ann } = await newChat(app.server);
  const link = { title: 'Walks', text: 'Walks https://lodz.example/walks' };

  const unreached = await app.openPhone(withoutWorker);
  await shareInto(unreached, link, { 'ticket.pdf': makePdf() });
  await see(unreached, "didn't reach the app");

  const page = await app.openPhone();
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
  await shareInto(
    page,
    { title: 'lake.jpg', text: 'For Friday' },
    {
      'lake.jpg': await makePhoto({ width: 320, height: 240 }),
      'Réservation.pdf': makePdf(),
      'empty.txt': Buffer.alloc(0),
    },
  );
  await see(page, 'Sign in to send what you shared');
  await page.reload();
  await press(page, 'Sign in');
  await signIn(page, ann);
  await see(page, '3 files');
  await button(page, 'Family').waitFor();
  await inspect(page, 'share-in');
  await press(page, 'Family');
  await see(page.getByRole('alert'), /empty\.txt/);
  await button(page, 'Remove Réservation.pdf').waitFor();
  expect(await field(page, 'Message').inputValue()).toBe('For Friday');
  expect(await ann.history()).toEqual([]);
  await press(page, 'Send');
  const sent = [
    { body: 'For Friday', attachments: [{ name: 'lake.jpg' }, { name: 'Réservation.pdf' }] },
  ];
  await expect.poll(ann.history).toMatchObject(sent);

  await field(page, 'Message').fill('Look:');
  await goOffline(page);
  await shareInto(page, { text: 'Shared by mistake' });
  await see(page, 'Shared by mistake');
  await press(page, 'Back');
  await tab(page, 'Groups').waitFor();
  const countWaiting = () =>
    page.evaluate(async () => (await (await caches.open('shares')).keys()).length);
  await expect.poll(countWaiting).toBe(0);
  await shareInto(page, link);
  await see(page, 'Share to');
  await press(page, 'Family');
  await expect.poll(() => field(page, 'Message').inputValue()).toBe(`Look:\n${link.text}`);
  await expect.poll(countWaiting).toBe(0);
});
