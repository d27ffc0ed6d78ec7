import { afterAll, beforeAll, expect, test } from 'vitest';
import { startSite } from '../apps/api/test/fixtures';
import {
  appForTests,
  button,
  chatPath,
  choose,
  clipboardText,
  field,
  goOffline,
  goOnline,
  isInView,
  message,
  pictureSizes,
  press,
  pressInTurn,
  say,
  see,
  screenshot,
} from './support';

const app = appForTests({ LINK_PREVIEW_ALLOW: '127.0.0.1' });
let site;
beforeAll(async () => void (site = await startSite()));
afterAll(() => site.stop());

test('a card shows while writing, reaches the reader, opens its link and is found again', async () => {
  const { annPhone, benPhone, ann } = await app.openChatOnTwoPhones();
  const url = site.page('/lake', { title: '<i>Lake</i> & shore' });
  const visits = [];
  benPhone
    .context()
    .on('request', (request) => request.url().startsWith(site.url) && visits.push(request));

  await field(annPhone, 'Message').fill(`Look (${url}).`);
  await expect.poll(() => pictureSizes(button(annPhone, '<i>Lake</i> & shore'))).toHaveLength(1);
  await press(annPhone, 'Send');
  const card = button(benPhone, '<i>Lake</i> & shore');
  await expect.poll(() => pictureSizes(card)).toEqual([[720, 378]]);
  expect(await card.innerText()).toMatch(/Bring a towel\s+127\.0\.0\.1$/);
  expect([site.hits('/lake'), visits]).toEqual([1, []]);

  const [opened] = await Promise.all([benPhone.context().waitForEvent('page'), card.click()]);
  await opened.waitForURL(url);
  expect(await visits[0].allHeaders()).not.toHaveProperty('referer');
  await opened.close();

  await ann.say(site.page('/soup', { title: 'Onion soup' }));
  await press(benPhone, 'Shared');
  await choose(benPhone, 'Links');
  await see(benPhone, 'Onion soup');
  await field(benPhone, 'Search by title or site').fill('SHORE');
  await expect
    .poll(() => benPhone.getByRole('article').allInnerTexts())
    .toEqual([expect.stringContaining('shore')]);
});

test('a link that is sent at once gets its card later, for both', async () => {
  const { annPhone, benPhone } = await app.openChatOnTwoPhones();
  let answer;
  const url = site.route('/slow', (_, response) => {
    answer = () =>
      response.writeHead(200, { 'content-type': 'text/html' }).end('<title>Worth the wait</title>');
  });
  await say(annPhone, url);
  await message(benPhone, url).waitFor();
  await expect.poll(() => answer).toBeDefined();
  answer();
  for (const page of [annPhone, benPhone]) {
    await expect.poll(() => isInView(message(page, 'Worth the wait'))).toBe(true);
  }
});

test('a dismissed card stays away through the Outbox, and with the setting off nothing is fetched', async () => {
  const { annPhone: page, ann, ben, group } = await app.openChatOnTwoPhones();
  await field(page, 'Message').fill(site.page('/dismissed'));
  await press(page, 'Remove preview');
  await goOffline(page);
  await press(page, 'Send');
  await goOnline(page);
  await see(page, /· sent$/);

  const switchPreviews = async () => {
    await page.goto('/app/settings');
    const setting = async () => (await ann.call('getMe')).link_previews;
    const before = await setting();
    await choose(page, 'Link previews');
    await expect.poll(setting).toBe(!before);
    await page.goto(chatPath(group));
  };
  await switchPreviews();
  await field(page, 'Message').fill(site.page('/private'));
  await page.waitForTimeout(1000);
  await press(page, 'Send');
  await expect.poll(ben.history).toHaveLength(2);
  await switchPreviews();
  await say(page, site.page('/wanted', { title: 'Wanted' }));

  const titles = async () => (await ben.history()).map(({ link_preview }) => link_preview?.title);
  await expect.poll(titles).toEqual([undefined, undefined, 'Wanted']);
  expect(site.hits('/private')).toBe(0);
});

test('every link of a message or a bio opens and copies whole, and nothing else is a link', async () => {
  const { benPhone: page, ann } = await app.openChatOnTwoPhones({
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const first = `${site.url}/wiki/Paris–Roubaix_(race)`;
  const second = `${site.url}/hotel/lakeside.html?${'guest=adult&'.repeat(25)}end`;
  const [email, phone] = ['ann@example.org', '+33 6 39 98 12 34'];
  const targets = () =>
    page.getByRole('link').evaluateAll((links) => links.map((link) => link.getAttribute('href')));
  await ann.say(`${email}, ${phone}, see ${first}, notes.md, javascript:x or 看${second}。好`);
  await expect.poll(targets).toEqual([`mailto:${email}`, 'tel:+33639981234', first, second]);
  const shortened = `${site.url}/hotel/lakeside.html?guest=a…`;
  expect(await page.getByRole('link').allInnerTexts()).toEqual([email, phone, first, shortened]);
  await screenshot(page, 'links');

  const [opened] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('link').last().click(),
  ]);
  await opened.waitForURL(second);
  expect(page.context().pages()).toHaveLength(2);
  await opened.close();
  await pressInTurn(page, 'Message options', second);
  await expect.poll(() => clipboardText(page)).toBe(second);

  await ann.call('updateMe', { body: { bio: `I ride ${first}.` } });
  await page.goto(`/app/people/${ann.id}`);
  await expect.poll(targets).toEqual([first]);
});

test('a look-alike domain is shown as what it is', async () => {
  const { benPhone: page, ann } = await app.openChatOnTwoPhones();
  await ann.say('https://ехample.org/login', { link_preview: false });
  await press(page, 'Shared');
  await choose(page, 'Links');
  expect(await page.getByRole('article').innerText()).toMatch(
    /xn--.*\.org\s+This address has letters/,
  );
});
