import { expect, test } from 'vitest';
import { chatPath, press } from './support';
import { ARABIC_NAME } from './support/lived-in';
import { appForTour, TOUR, tourFaults, type Screen } from './support/tour';

const { app, world } = appForTour();

function screens(): Screen[] {
  const { group, post, story, plan, poll, album } = world;
  const inGroup = (part) => chatPath(group, part);
  return [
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
  ];
}

test('the screens of a group are accessible and fit, in every look', TOUR, async () => {
  expect(await tourFaults(await app.openPhone({ user: world.ann }), screens())).toEqual([]);
});
