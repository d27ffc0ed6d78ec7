import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { at, newFamily, quickUser } from '../apps/api/test/family';
import {
  appForTests,
  button,
  chatPath,
  field,
  press,
  see,
  seeNo,
  settled,
  sheet,
  tab,
} from './support';

const app = appForTests();

async function groupWithApplicants(...names) {
  const family = await newFamily(app.server);
  await family.ann.call('updateGroup', at(family.group, { join_mode: 'request' }));
  const { code, link } = await family.invite();
  const applicants = [];
  for (const name of names) {
    applicants.push(await quickUser(app.server, name));
    await applicants.at(-1).call('joinGroup', { body: { code } });
  }
  return { ...family, link, applicants };
}

test('a second tap on Approve admits nobody else, and Activity marks what is new', async () => {
  const { ann, group, applicants } = await groupWithApplicants('Eve', 'Fay');
  await applicants[0].call('updateMe', { body: { bio: 'From the choir' } });
  const page = await app.openPhone({ user: ann });
  await tab(page, 'Activity, 2 unread').click();
  await tab(page, 'unread').waitFor({ state: 'hidden' });
  expect(await page.getByText('New', { exact: true }).count()).toBe(2);

  await press(page, 'Eve asked to join');
  await see(page, /Asked to join \W?Family\W? · Today/);
  await press(page, 'Eve');
  await see(sheet(page), 'From the choir');
  await press(page, 'Close');
  const { x, y } = await button(page, 'Approve Eve').boundingBox();
  const nextRow = await button(page, 'Approve Fay').boundingBox();
  await press(page, 'Approve Eve');
  await see(page, 'Approved');
  await settled(page);
  await page.mouse.click(x + 10, y + 10);
  expect(await button(page, 'Approve Fay').boundingBox()).toEqual(nextRow);
  await press(page, 'Back');
  await see(page, /Fay\W? asked to join/);
  await seeNo(page, /^New$/);
  expect((await ann.call('listJoinRequests', at(group))).items).toMatchObject([
    { display_name: 'Fay' },
  ]);
});

test("an applicant's open screen follows the answer, and Activity keeps it", async () => {
  const {
    ann,
    group,
    seat,
    link,
    applicants: [eve, fay],
  } = await groupWithApplicants('Eve', 'Fay');
  const answer = (approve) =>
    ann.call('answerJoinRequest', { params: seat(eve), body: { approve } });
  const page = await app.openPhone({ user: eve, path: link });
  await see(page, 'Request sent');
  await answer(false);
  await see(page, 'Your request to join was declined');
  await press(page, 'Ask again');
  await see(page, 'Request sent');
  await answer(true);
  await press(page, 'Open group');
  await field(page, 'Message').waitFor();
  await press(page, 'Back');
  await tab(page, 'Activity').click();
  await press(page, 'Your request to join was approved');
  await field(page, 'Message').waitFor();

  await ann.call('updateGroup', at(group, { join_mode: 'invite' }));
  const waiting = await app.openPhone({ user: fay, path: link });
  await press(waiting, 'Join group');
  await field(waiting, 'Message').waitFor();
});

test("an invite's QR code leads to a page that names the group; leaving warns of its end", async () => {
  const { ben, group } = await newFamily(app.server);
  const page = await app.openPhone({
    user: ben,
    path: chatPath(group, 'settings'),
    colorScheme: 'dark',
  });
  await press(page, 'Leave group');
  await see(sheet(page), 'The invite codes you made stop working');
  await press(page, 'Cancel');
  await press(page, 'Invite people');
  await press(page, 'Generate code');
  const picture = page.getByRole('img', { name: 'QR code' });
  await picture.waitFor();
  await settled(page);
  const { data, info } = await sharp(await picture.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const scanned = jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
  expect((await ben.call('listMyInvites')).items).toMatchObject([{ link: scanned }]);
  await see(await app.openPhone({ path: scanned }), /to join \W?Family/);
});
