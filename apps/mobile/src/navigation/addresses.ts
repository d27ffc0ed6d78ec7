import { limits, linkPaths } from '@pgc/shared';
import {
  getPathFromState,
  type LinkingOptions,
  type PathConfigMap,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import type { ScreenName, StackParams } from './params';

type Paths = PathConfigMap<StackParams>;

const mailLinks: Paths = { VerifyLink: linkPaths.verify, ResetLink: linkPaths.reset };

// Everything else lives under /app, where it cannot collide with a route of the API.
const signedOut: Paths = {
  ...mailLinks,
  Welcome: '',
  JoinLink: linkPaths.join,
  SignUp: { path: 'app/sign-up', alias: [linkPaths.invite] },
  SignIn: 'app/sign-in',
  Verify: 'app/check-email',
  Forgot: 'app/forgot-password',
};

const group = 'app/groups/:groupId';
const atMessage = {
  parse: { seq: (text: string) => (/^\d{1,9}$/.test(text) ? Number(text) : undefined) },
};

const signedIn: Paths = {
  ...mailLinks,
  Home: {
    screens: {
      Groups: '',
      Threads: 'app/direct',
      Activity: 'app/activity',
      Profile: 'app/profile',
    },
  },
  JoinGroup: linkPaths.join,
  CreateGroup: 'app/new-group',
  NewDirect: 'app/new-message',
  Direct: { path: 'app/direct/:conversationId', ...atMessage },
  Group: {
    path: group,
    screens: {
      Chat: { path: 'chat', ...atMessage },
      Moments: 'moments',
      Plans: 'plans',
      Polls: 'polls',
      Albums: 'albums',
    },
  },
  GroupSettings: `${group}/settings`,
  EditGroup: `${group}/edit`,
  GroupInvites: `${group}/invites`,
  Members: `${group}/members`,
  JoinRequests: `${group}/requests`,
  TransferGroup: `${group}/transfer`,
  DeleteGroup: `${group}/delete`,
  NewPost: `${group}/moments/new/:kind`,
  Stories: `${group}/stories/:postId`,
  NewPlan: `${group}/plans/new`,
  NewPoll: `${group}/polls/new`,
  NewAlbum: {
    path: `${group}/albums/new`,
    // On a reload, the server would refuse an address that lists hundreds of photos.
    stringify: { photoIds: (ids: string = '') => (ids.length > limits.url ? '' : ids) },
  },
  Moment: 'app/moments/:postId',
  Plan: 'app/plans/:planId',
  EditPlan: 'app/plans/:planId/edit',
  Poll: 'app/polls/:pollId',
  Album: 'app/albums/:albumId',
  Shared: 'app/shared/:conversationId',
  Search: 'app/search/:conversationId?',
  Outbox: 'app/outbox',
  Person: 'app/people/:userId',
  EditProfile: 'app/profile/edit',
  Invitations: 'app/invitations',
  Settings: 'app/settings',
  Notifications: 'app/settings/notifications',
  ChangePassword: 'app/settings/password',
  BlockedUsers: 'app/settings/blocked',
  DeleteAccount: 'app/settings/delete-account',
};

function addressesOf(screens: Paths, initialRouteName: ScreenName): LinkingOptions<StackParams> {
  return {
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: { screens, initialRouteName },
    // A screen with no address, such as the photo viewer, keeps that of the screen beneath it.
    getPathFromState(state, config) {
      const routes = state.routes.filter((route) => route.name in screens);
      if (routes.length === 0) return '/';
      return getPathFromState(
        { ...state, routes, index: routes.length - 1 } as typeof state,
        config,
      );
    },
  };
}

/** The browser's address for each screen, so that Back, Forward and reload work. */
export const addresses = {
  signedOut: addressesOf(signedOut, 'Welcome'),
  signedIn: addressesOf(signedIn, 'Home'),
};
