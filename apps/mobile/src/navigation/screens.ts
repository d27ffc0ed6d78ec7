import type { ComponentType } from 'react';
import { AlbumScreen } from '../screens/albums/AlbumScreen';
import { NewAlbumScreen } from '../screens/albums/NewAlbumScreen';
import { ForgotScreen } from '../screens/auth/ForgotScreen';
import { JoinLinkScreen } from '../screens/auth/JoinLinkScreen';
import { ResetLinkScreen } from '../screens/auth/ResetLinkScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { VerifyLinkScreen } from '../screens/auth/VerifyLinkScreen';
import { VerifyScreen } from '../screens/auth/VerifyScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { DirectScreen } from '../screens/chat/DirectScreen';
import { DeleteGroupScreen } from '../screens/group/DeleteGroupScreen';
import { EditGroupScreen } from '../screens/group/EditGroupScreen';
import { GroupInvitesScreen } from '../screens/group/GroupInvitesScreen';
import { GroupScreen } from '../screens/group/GroupScreen';
import { GroupSettingsScreen } from '../screens/group/GroupSettingsScreen';
import { JoinRequestsScreen } from '../screens/group/JoinRequestsScreen';
import { MembersScreen } from '../screens/group/MembersScreen';
import { TransferGroupScreen } from '../screens/group/TransferGroupScreen';
import { CreateGroupScreen } from '../screens/home/CreateGroupScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { JoinGroupScreen } from '../screens/home/JoinGroupScreen';
import { NewDirectScreen } from '../screens/home/NewDirectScreen';
import { MomentScreen } from '../screens/moments/MomentScreen';
import { NewPostScreen } from '../screens/moments/NewPostScreen';
import { StoriesScreen } from '../screens/moments/StoriesScreen';
import { OutboxScreen } from '../screens/outbox/OutboxScreen';
import { NewPlanScreen } from '../screens/plans/NewPlanScreen';
import { PlanScreen } from '../screens/plans/PlanScreen';
import { NewPollScreen } from '../screens/polls/NewPollScreen';
import { PollScreen } from '../screens/polls/PollScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { InvitationsScreen } from '../screens/profile/InvitationsScreen';
import { PersonScreen } from '../screens/profile/PersonScreen';
import { BlockedUsersScreen } from '../screens/settings/BlockedUsersScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { NotificationsScreen } from '../screens/settings/NotificationsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SharedScreen } from '../screens/shared/SharedScreen';
import { ViewerScreen } from '../screens/viewer/ViewerScreen';
import type { ScreenName, ScreenProps } from './params';

type Screens = { [Name in ScreenName]?: ComponentType<ScreenProps<Name>> };

const mailLinkScreens: Screens = {
  VerifyLink: VerifyLinkScreen,
  ResetLink: ResetLinkScreen,
};

// Each stack opens on its first screen.
export const signedOutScreens: Screens = {
  Welcome: WelcomeScreen,
  SignUp: SignUpScreen,
  SignIn: SignInScreen,
  Verify: VerifyScreen,
  Forgot: ForgotScreen,
  JoinLink: JoinLinkScreen,
  ...mailLinkScreens,
};

export const signedInScreens: Screens = {
  Home: HomeScreen,
  CreateGroup: CreateGroupScreen,
  JoinGroup: JoinGroupScreen,
  NewDirect: NewDirectScreen,
  Direct: DirectScreen,
  Shared: SharedScreen,
  Outbox: OutboxScreen,
  Viewer: ViewerScreen,
  Group: GroupScreen,
  GroupSettings: GroupSettingsScreen,
  EditGroup: EditGroupScreen,
  GroupInvites: GroupInvitesScreen,
  Members: MembersScreen,
  JoinRequests: JoinRequestsScreen,
  TransferGroup: TransferGroupScreen,
  DeleteGroup: DeleteGroupScreen,
  Moment: MomentScreen,
  NewPost: NewPostScreen,
  Stories: StoriesScreen,
  Plan: PlanScreen,
  NewPlan: NewPlanScreen,
  Poll: PollScreen,
  NewPoll: NewPollScreen,
  Album: AlbumScreen,
  NewAlbum: NewAlbumScreen,
  Person: PersonScreen,
  EditProfile: EditProfileScreen,
  Invitations: InvitationsScreen,
  Settings: SettingsScreen,
  Notifications: NotificationsScreen,
  ChangePassword: ChangePasswordScreen,
  BlockedUsers: BlockedUsersScreen,
  DeleteAccount: DeleteAccountScreen,
  ...mailLinkScreens,
};
