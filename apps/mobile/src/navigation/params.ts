import {
  NavigationRouteContext,
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useContext, useMemo } from 'react';
import type { OpenedDocument } from '../components/media/use-open-document';
import type { Forwardable } from '../outbox/jobs/forward';

export type HomeTabParams = Record<'Groups' | 'Threads' | 'Activity' | 'Profile', undefined>;

export type GroupTabParams = { Chat: { seq?: number } | undefined } & Record<
  'Moments' | 'Plans' | 'Polls' | 'Albums',
  undefined
>;

type InGroup = { groupId: string };

/** Every screen of the app. Params appear in the address of the browser build. */
export type StackParams = {
  Welcome: undefined;
  SignUp: { code?: string } | undefined;
  SignIn: undefined;
  Verify: undefined;
  Forgot: undefined;
  VerifyLink: { token?: string };
  ResetLink: { token?: string };
  JoinLink: { code?: string };

  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  CreateGroup: undefined;
  JoinGroup: { code?: string } | undefined;
  NewDirect: undefined;
  Direct: { conversationId: string; seq?: number };

  Group: InGroup & NavigatorScreenParams<GroupTabParams>;
  GroupSettings: InGroup;
  EditGroup: InGroup;
  GroupInvites: InGroup;
  Members: InGroup;
  JoinRequests: InGroup;
  TransferGroup: InGroup;
  DeleteGroup: InGroup;

  Person: { userId: string };
  EditProfile: undefined;
  Invitations: undefined;
  Settings: undefined;
  Notifications: undefined;
  ChangePassword: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;

  Shared: { conversationId: string };
  Search: { conversationId?: string } | undefined;
  Outbox: undefined;
  Viewer: undefined;
  Reader: OpenedDocument;
  /** It has no address, so it can take any number of files. */
  Forward: Forwardable;
  ShareIn: undefined;
  Review: { draftId: string; fileId: string };

  Moment: { postId: string };
  NewPost: InGroup & { kind: 'update' | 'story' };
  Stories: InGroup & { postId: string };
  Plan: { planId: string };
  EditPlan: { planId: string };
  NewPlan: InGroup;
  Poll: { pollId: string };
  NewPoll: InGroup;
  Album: { albumId: string };
  /** `photoIds`, joined by commas, are chat photos to start the album with. */
  NewAlbum: InGroup & { photoIds?: string };
};

export type ScreenName = keyof StackParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParams, Name>;

type AppNavigation = NativeStackNavigationProp<StackParams>;

const MOVES = [
  'navigate',
  'push',
  'replace',
  'reset',
  'goBack',
  'pop',
  'popTo',
  'popToTop',
] as const;

/**
 * Only the screen in front can move the person, so a late answer or a second tap goes nowhere.
 * `dispatch` is exempt. A screen's `navigation` prop is this too.
 */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<AppNavigation>();
  const key = useContext(NavigationRouteContext)?.key;
  return useMemo(() => {
    // The photo viewer shows the actions of the screen that opened it.
    function isUnderViewer() {
      const [below, top] = navigation.getState().routes.slice(-2);
      return top?.name === 'Viewer' && below?.key === key;
    }
    const guarded = { ...navigation };
    for (const move of MOVES) {
      guarded[move] = (...args: unknown[]) => {
        if (navigation.isFocused() || isUnderViewer())
          (navigation[move] as (...args: unknown[]) => void)(...args);
      };
    }
    return guarded;
  }, [navigation, key]);
}
