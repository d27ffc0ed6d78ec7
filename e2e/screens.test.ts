import { afterAll, beforeAll, expect, test } from 'vitest';
import { makePdf, startSite } from '../apps/api/test/fixtures';
import {
  accessibilityFaults,
  appForTests,
  attach,
  button,
  chatPath,
  field,
  goOffline,
  layoutFaults,
  messageList,
  press,
  screenshot,
  see,
  settled,
} from './support';
import { ARABIC_NAME, drawLandscape, livedInGroup } from './support/lived-in';

const app = appForTests({ LINK_PREVIEW_ALLOW: '127.0.0.1' });
let site, world;
beforeAll(async () => {
  site = await startSite();
  world = await livedInGroup(app.server, site);
});
afterAll(() => site.stop());

/** Each is a name, an address, words that show it has loaded, and what to do before looking. */
const signedOutScreens = () => [
  ['welcome', '/', 'Just your people'],
  ['sign-up', '/app/sign-up', 'Display name', (page) => field(page, 'Password').fill('abc')],
  ['sign-in', '/app/sign-in', 'Good to see you', (page) => press(page, 'Sign in')],
  ['verify', '/app/check-email', 'printed in the terminal'],
  ['forgot', '/app/forgot-password', 'Enter the address'],
  ['spent-verify-link', '/verify?token=spent', 'This link was used'],
  ['spent-reset-link', '/reset?token=spent', 'This link was used'],
  ['invited', `/join?code=${world.code}`, "You're invited"],
];

function signedInScreens() {
  const { group, quiet, code, thread, layla, post, story, plan, poll, album } = world;
  const inGroup = (part) => chatPath(group, part);
  const shared = `/app/shared/${group.conversation_id}`;
  const choose = (name) => (page) => page.getByRole('radio', { name }).click();

  async function compose(page) {
    await attach(page, {
      'hill.jpg': await drawLandscape(90),
      'Ticket.pdf': makePdf(),
      'song.mp3': Buffer.from('ID3'),
    });
    await field(page, 'Message').fill(`${site.url}/walks`);
    await button(page, 'Remove preview').waitFor();
  }
  async function sendOffline(page) {
    await goOffline(page);
    await press(page, 'Send');
    await see(page, 'sending');
  }
  async function openOutbox(page) {
    await press(page, 'Back');
    await press(page, /^Outbox/);
  }

  return [
    ['groups', '/', 'family reunion'],
    ['add-group', null, 'family reunion', (page) => press(page, 'Add a group')],
    ['threads', '/app/direct', ARABIC_NAME],
    ['activity', '/app/activity', 'mentioned you'],
    ['profile', '/app/profile', 'Edit profile'],
    ['new-group', '/app/new-group', 'Who can join'],
    ['join', '/join', 'Invite code'],
    ['invite-preview', `/join?code=${code}`, '5 members'],
    ['new-message', '/app/new-message', 'Ben'],
    ['direct', `/app/direct/${thread.id}`, 'مرحبا'],
    [
      'chat-start',
      inGroup('chat'),
      'Good morning',
      (page) => messageList(page).evaluate((list) => list.scrollTo(0, 0)),
    ],
    ['chat', null, 'Good morning', (page) => press(page, /^Jump to latest/)],
    ['message-sheet', null, 'For Sunday', (page) => button(page, 'Message options').last().click()],
    ['viewer', inGroup('chat'), 'For Sunday', (page) => press(page, 'Photo lake-20.jpg')],
    ['shared-photos', shared, 'Photos'],
    ['shared-files', null, 'Photos', choose('Files')],
    ['shared-links', null, 'Photos', choose('Links')],
    ['moments', inGroup('moments'), 'First evening'],
    ['moment', `/app/moments/${post.id}`, 'Wish we were there'],
    ['story', inGroup(`stories/${story.id}`), 'صباح الخير'],
    ['new-post', inGroup('moments/new/update'), 'Add photos'],
    ['plans', inGroup('plans'), 'Picnic'],
    ['plan', `/app/plans/${plan.id}`, 'Picnic'],
    ['plan-answers', null, 'Picnic', (page) => press(page, 'Who answered')],
    ['new-plan', inGroup('plans/new'), 'Starts', (page) => press(page, 'Create plan')],
    ['polls', inGroup('polls'), 'What shall we cook'],
    ['poll', `/app/polls/${poll.id}`, 'What shall we cook'],
    ['new-poll', inGroup('polls/new'), 'Question', (page) => press(page, 'Add an option')],
    ['albums', inGroup('albums'), 'Summer at the lake'],
    ['album', `/app/albums/${album.id}`, '5 photos'],
    ['new-album', inGroup('albums/new'), 'Title'],
    ['group-settings', inGroup('settings'), 'Members'],
    ['edit-group', inGroup('edit'), 'Who can join'],
    ['invites', inGroup('invites'), 'uses left'],
    ['invite-sheet', null, 'uses left', (page) => press(page, /uses left/)],
    ['members', inGroup('members'), ARABIC_NAME],
    ['requests', inGroup('requests'), 'Someone waiting'],
    ['transfer', inGroup('transfer'), ARABIC_NAME],
    ['delete-group', inGroup('delete'), 'to confirm'],
    ['person', `/app/people/${layla.id}`, 'Shared groups'],
    ['block-question', null, 'Shared groups', (page) => press(page, 'Block')],
    ['edit-profile', '/app/profile/edit', 'Bio'],
    ['invitations', '/app/invitations', 'No waiting requests'],
    ['settings', '/app/settings', 'Link previews'],
    ['notifications', '/app/settings/notifications', 'Mute a group'],
    ['password', '/app/settings/password', 'Current password'],
    ['blocked', '/app/settings/blocked', 'Blocked neighbour'],
    ['delete-account', '/app/settings/delete-account', 'Groups you own'],
    ['empty-chat', chatPath(quiet), 'No messages yet'],
    ['composing', null, 'No messages yet', compose],
    ['review', null, '1 of 2', (page) => press(page, 'Review hill.jpg')],
    ['offline-chat', null, '1 of 2', sendOffline],
    ['outbox', null, 'sending', openOutbox],
  ];
}

test.each([
  [360, 640, 'light'],
  [360, 640, 'dark'],
  [390, 844, 'light'],
  [390, 844, 'dark'],
] as const)(
  'every screen is accessible and fits at %i×%i in %s',
  { timeout: 600_000 },
  async (width, height, colorScheme) => {
    const look = { viewport: { width, height }, colorScheme };
    const tours = [
      [await app.openPhone(look), signedOutScreens()],
      [await app.openPhone({ ...look, user: world.ann }), signedInScreens()],
    ];
    const faults = [];
    for (const [page, screens] of tours) {
      for (const [name, path, words, prepare] of screens) {
        if (path) await page.goto(path);
        await see(page, words);
        await prepare?.(page);
        await settled(page);
        await screenshot(page, `${width}-${colorScheme}-${name}`);
        const found = [...(await accessibilityFaults(page)), ...(await layoutFaults(page))];
        faults.push(...found.map((fault) => `${name}: ${fault}`));
      }
    }
    expect(faults).toEqual([]);
  },
);

test('in a wide window the app is a centred column', async () => {
  const page = await app.openPhone({
    user: world.ann,
    path: chatPath(world.group),
    viewport: { width: 1400, height: 900 },
  });
  await see(page, 'For Sunday');
  await settled(page);
  await screenshot(page, 'wide');
  expect(await messageList(page).boundingBox()).toMatchObject({ x: 420, width: 560 });
});
