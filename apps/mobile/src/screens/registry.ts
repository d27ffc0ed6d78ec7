import { AlbumScreen } from './albums/AlbumScreen';
import { NewAlbumScreen } from './albums/NewAlbumScreen';
import { mailLinkScreens, type Screens } from './auth/registry';
import { DirectScreen } from './chat/DirectScreen';
import { ForwardScreen } from './forward/ForwardScreen';
import { ShareInScreen } from './forward/ShareInScreen';
import { DeleteGroupScreen } from './group/DeleteGroupScreen';
import { EditGroupScreen } from './group/EditGroupScreen';
import { GroupInvitesScreen } from './group/GroupInvitesScreen';
import { GroupScreen } from './group/GroupScreen';
import { GroupSettingsScreen } from './group/GroupSettingsScreen';
import { JoinRequestsScreen } from './group/JoinRequestsScreen';
import { MembersScreen } from './group/MembersScreen';
import { TransferGroupScreen } from './group/TransferGroupScreen';
import { CreateGroupScreen } from './home/CreateGroupScreen';
import { HomeScreen } from './home/HomeScreen';
import { JoinGroupScreen } from './home/JoinGroupScreen';
import { NewDirectScreen } from './home/NewDirectScreen';
import { MomentScreen } from './moments/MomentScreen';
import { NewPostScreen } from './moments/NewPostScreen';
import { StoriesScreen } from './moments/StoriesScreen';
import { OutboxScreen } from './outbox/OutboxScreen';
import { EditPlanScreen } from './plans/EditPlanScreen';
import { NewPlanScreen } from './plans/NewPlanScreen';
import { PlanScreen } from './plans/PlanScreen';
import { NewPollScreen } from './polls/NewPollScreen';
import { PollScreen } from './polls/PollScreen';
import { EditProfileScreen } from './profile/EditProfileScreen';
import { InvitationsScreen } from './profile/InvitationsScreen';
import { PersonScreen } from './profile/PersonScreen';
import { ReaderScreen } from './reader/ReaderScreen';
import { ReviewScreen } from './review/ReviewScreen';
import { SearchScreen } from './search/SearchScreen';
import { BlockedUsersScreen } from './settings/BlockedUsersScreen';
import { ChangePasswordScreen } from './settings/ChangePasswordScreen';
import { DeleteAccountScreen } from './settings/DeleteAccountScreen';
import { NotificationsScreen } from './settings/NotificationsScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { SharedScreen } from './shared/SharedScreen';
import { ViewerScreen } from './viewer/ViewerScreen';

export const signedInScreens: Screens = {
  Home: HomeScreen,
  CreateGroup: CreateGroupScreen,
  JoinGroup: JoinGroupScreen,
  NewDirect: NewDirectScreen,
  Direct: DirectScreen,
  Shared: SharedScreen,
  Search: SearchScreen,
  Outbox: OutboxScreen,
  Viewer: ViewerScreen,
  Reader: ReaderScreen,
  Review: ReviewScreen,
  Forward: ForwardScreen,
  ShareIn: ShareInScreen,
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
  EditPlan: EditPlanScreen,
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
