import { expect, test } from 'vitest';
import { makePdf } from '../apps/api/test/fixtures';
import {
  attach,
  button,
  chatPath,
  choose,
  field,
  goOffline,
  messageList,
  press,
  reader,
  screenshot,
  see,
  settled,
} from './support';
import { drawLandscape } from './support/lived-in';
import { appForTour, TOUR, tourFaults, type Screen } from './support/tour';

const { app, world } = appForTour();

async function compose(page) {
  await attach(page, {
    'hill.jpg': await drawLandscape(90),
    'Ticket.pdf': makePdf(),
    'song.mp3': Buffer.from('ID3'),
  });
  await field(page, 'Message').fill(`${world.site.url}/walks`);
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
async function search(page) {
  await field(page, 'Search messages and files').fill('f');
  await see(page, 'Ferry tickets.pdf');
}

function screens(): Screen[] {
  const { group, quiet, thread } = world;
  const inGroup = (part) => chatPath(group, part);
  const shared = `/app/shared/${group.conversation_id}`;
  return [
    ['direct', `/app/direct/${thread.id}`, 'مرحبا'],
    [
      'chat-start',
      inGroup('chat'),
      'Good morning',
      (page) => messageList(page).evaluate((list) => list.scrollTo(0, 0)),
    ],
    ['chat', null, 'Good morning', (page) => press(page, /^Jump to latest/)],
    ['message-sheet', null, 'For Sunday', (page) => button(page, 'Message options').last().click()],
    ['forward', null, 'Copy text', (page) => press(page, 'Forward')],
    [
      'who-reacted',
      inGroup('chat'),
      'For Sunday',
      (page) => button(page, '❤️ 1').click({ button: 'right' }),
    ],
    [
      'reader',
      inGroup('chat'),
      'For Sunday',
      (page) => press(page, 'Ferry tickets.pdf').then(() => see(reader(page), 'Ferry')),
    ],
    ['viewer', inGroup('chat'), 'For Sunday', (page) => press(page, 'Photo lake-20.jpg')],
    ['shared-photos', shared, 'Photos'],
    ['shared-selecting', null, 'Photos', (page) => press(page, 'Select')],
    ['shared-files', null, 'Photos', (page) => choose(page, 'Files')],
    ['shared-links', null, 'Photos', (page) => choose(page, 'Links')],
    ['search', '/app/search', 'Find it again'],
    ['search-results', null, 'Find it again', search],
    ['empty-chat', chatPath(quiet), 'No messages yet'],
    ['composing', null, 'No messages yet', compose],
    ['review', null, '1 photo', (page) => press(page, 'Review hill.jpg')],
    ['offline-chat', null, '1 of 2', sendOffline],
    ['outbox', null, 'sending', openOutbox],
  ];
}

test('the screens of a chat are accessible and fit, in every look', TOUR, async () => {
  expect(await tourFaults(await app.openPhone({ user: world.ann }), screens())).toEqual([]);
});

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
