import { expect, test } from 'vitest';
import { field, press } from './support';
import { ARABIC_NAME } from './support/lived-in';
import { appForTour, TOUR, tourFaults, type Screen } from './support/tour';

const { app, world } = appForTour();

const signedOutScreens = (): Screen[] => [
  ['welcome', '/', 'Just your people'],
  ['sign-up', '/app/sign-up', 'Display name', (page) => field(page, 'Password').fill('abc')],
  ['sign-in', '/app/sign-in', 'Good to see you', (page) => press(page, 'Sign in')],
  ['verify', '/app/check-email', 'printed in the terminal'],
  ['forgot', '/app/forgot-password', 'Enter the address'],
  ['spent-verify-link', '/verify?token=spent', 'This link was used'],
  ['spent-reset-link', '/reset?token=spent', 'This link was used'],
  ['invited', `/join?code=${world.code}`, "You're invited"],
];

function screens(): Screen[] {
  const { code, layla } = world;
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
    ['person', `/app/people/${layla.id}`, 'Shared groups'],
    ['block-question', null, 'Shared groups', (page) => press(page, 'Block')],
    ['edit-profile', '/app/profile/edit', 'Bio'],
    ['invitations', '/app/invitations', 'No waiting requests'],
    ['settings', '/app/settings', 'Link previews'],
    ['notifications', '/app/settings/notifications', 'Mute a group'],
    ['password', '/app/settings/password', 'Current password'],
    ['blocked', '/app/settings/blocked', 'Blocked neighbour'],
    ['delete-account', '/app/settings/delete-account', 'Groups you own'],
  ];
}

test('the signed-out screens are accessible and fit, in every look', TOUR, async () => {
  expect(await tourFaults(await app.openPhone(), signedOutScreens())).toEqual([]);
});

test('Home, profiles and settings are accessible and fit, in every look', TOUR, async () => {
  expect(await tourFaults(await app.openPhone({ user: world.ann }), screens())).toEqual([]);
});
