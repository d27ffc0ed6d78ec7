import type { GroupLabel, Role } from '@pgc/shared';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabScreenProps,
} from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { AppBar, Avatar, countOf, IconButton, Screen, TabBar } from '../../components';
import { useAppNavigation, type GroupTabParams, type ScreenProps } from '../../navigation/params';
import { useConversation, useGroupConversation } from '../../store';
import { useMarkRead } from '../activity/use-mark-read';
import { AlbumsTab } from '../albums/AlbumsTab';
import { ChatView } from '../chat/ChatView';
import { MissingChat } from '../chat/MissingChat';
import { MomentsTab } from '../moments/MomentsTab';
import { PlansTab } from '../plans/PlansTab';
import { PollsTab } from '../polls/PollsTab';
import { SearchButton } from '../search/SearchButton';
import { useCloseWhenLost } from './use-close-when-lost';
import { useGroup } from './use-group';

const Tabs = createBottomTabNavigator<GroupTabParams>();
const icons = {
  Chat: 'chat',
  Moments: 'moments',
  Plans: 'calendar',
  Polls: 'poll',
  Albums: 'album',
} as const;

export function GroupScreen({ route }: ScreenProps<'Group'>) {
  const { groupId } = route.params;
  const chat = useGroupConversation(groupId);
  useCloseWhenLost(groupId, chat?.group?.name);

  if (!chat?.group) {
    const message = 'Only members can open it. Ask one of its admins for an invite.';
    return <MissingChat title="You're not in this group" message={message} />;
  }
  return (
    <Screen>
      <GroupBar {...chat.group} conversationId={chat.id} />
      <GroupTabs groupId={groupId} conversationId={chat.id} />
    </Screen>
  );
}

function GroupBar({
  id: groupId,
  name,
  photo_url: photo,
  role,
  conversationId,
}: GroupLabel & { role: Role; conversationId: string }) {
  const navigation = useAppNavigation();
  const { data: group } = useGroup(groupId);
  useMarkRead('group', groupId);
  const waiting = group?.request_count ? ` · ${group.request_count} waiting` : '';
  return (
    <AppBar
      title={name}
      subtitle={group ? countOf(group.member_count, 'member') + waiting : 'Group'}
      avatar={<Avatar name={name} of={{ id: groupId, photo_url: photo }} />}
      titleAction={{
        label: 'Group settings',
        onPress: () => navigation.navigate('GroupSettings', { groupId }),
      }}
    >
      {role !== 'member' && group?.member_count === 1 && (
        <IconButton
          icon="invite"
          label="Invite people"
          color="accentText"
          onPress={() => navigation.navigate('GroupInvites', { groupId })}
        />
      )}
      <SearchButton conversationId={conversationId} />
      <IconButton
        icon="folder"
        label="Shared"
        onPress={() => navigation.navigate('Shared', { conversationId })}
      />
    </AppBar>
  );
}

const GroupTabs = memo(function GroupTabs({
  groupId,
  conversationId,
}: {
  groupId: string;
  conversationId: string;
}) {
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <GroupTabBar {...props} conversationId={conversationId} />}
    >
      <Tabs.Screen name="Chat">
        {({ route, navigation }: BottomTabScreenProps<GroupTabParams, 'Chat'>) => (
          <ChatView
            conversationId={conversationId}
            groupId={groupId}
            seq={route.params?.seq}
            onJumped={() => navigation.replaceParams({})}
          />
        )}
      </Tabs.Screen>
      <Tabs.Screen name="Moments">{() => <MomentsTab groupId={groupId} />}</Tabs.Screen>
      <Tabs.Screen name="Plans">{() => <PlansTab groupId={groupId} />}</Tabs.Screen>
      <Tabs.Screen name="Polls">{() => <PollsTab groupId={groupId} />}</Tabs.Screen>
      <Tabs.Screen name="Albums">{() => <AlbumsTab groupId={groupId} />}</Tabs.Screen>
    </Tabs.Navigator>
  );
});

function GroupTabBar({ conversationId, ...props }: BottomTabBarProps & { conversationId: string }) {
  const unread = useConversation(conversationId, (chat) => chat.unread_count) ?? 0;
  const inChat = props.state.index === 0;
  return <TabBar {...props} icons={icons} unread={{ Chat: inChat ? 0 : unread }} />;
}
