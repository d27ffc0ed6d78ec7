import { endpoints, type Conversation } from '@pgc/shared';
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Screen, TabBar } from '../../components';
import type { HomeTabParams } from '../../navigation/params';
import { useConversations, useEndpoint } from '../../store';
import { ActivityTab } from '../activity/ActivityTab';
import { ProfileTab } from '../profile/ProfileTab';
import { DirectTab } from './DirectTab';
import { GroupsTab } from './GroupsTab';
import { useUnreadBadge } from './use-unread-badge';

const Tabs = createBottomTabNavigator<HomeTabParams>();
const icons = { Groups: 'group', Threads: 'chat', Activity: 'bell', Profile: 'person' } as const;

export function HomeScreen() {
  return (
    <Screen>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <HomeTabBar {...props} />}
      >
        <Tabs.Screen name="Groups" component={GroupsTab} />
        <Tabs.Screen name="Threads" component={DirectTab} options={{ title: 'Direct' }} />
        <Tabs.Screen name="Activity" component={ActivityTab} />
        <Tabs.Screen name="Profile" component={ProfileTab} />
      </Tabs.Navigator>
    </Screen>
  );
}

const useUnread = (kind: Conversation['kind']) =>
  useConversations(kind).items.reduce((sum, chat) => sum + chat.unread_count, 0);

function HomeTabBar(props: BottomTabBarProps) {
  useUnreadBadge();
  const unread = {
    Groups: useUnread('group'),
    Threads: useUnread('direct'),
    Activity: useEndpoint(endpoints.countUnseenActivity).data?.count ?? 0,
  };
  return <TabBar {...props} icons={icons} unread={unread} />;
}
