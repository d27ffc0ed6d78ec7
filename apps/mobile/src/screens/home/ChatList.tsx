import { endpoints, type Conversation } from '@pgc/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FloatingButton, ListRow, PagedList } from '../../components';
import { useAppNavigation } from '../../navigation/params';
import { useConversations, useEndpoint, useOutbox } from '../../store';
import { makeStyles } from '../../theme';
import { countUnsent } from '../outbox/job-wording';
import { useNotificationPermission } from '../settings/use-notification-permission';
import { ChatRow } from './ChatRow';
import { HomeScreenHint } from './HomeScreenHint';

interface ChatListProps {
  kind: Conversation['kind'];
  empty: ReactElement;
  add: { label: string; onPress: () => void };
}

export function ChatList({ kind, empty, add }: ChatListProps) {
  const chats = useConversations(kind);
  const mutedIds = useEndpoint(endpoints.getNotificationPrefs).data?.muted_group_ids ?? [];
  const hasChats = chats.items.length > 0;
  return (
    <>
      <PagedList
        list={chats}
        header={<Reminders hasChats={hasChats} />}
        renderItem={(chat) => (
          <ChatRow chat={chat} muted={chat.group !== null && mutedIds.includes(chat.group.id)} />
        )}
        empty={empty}
        underFloatingButton
      />
      {hasChats && <FloatingButton {...add} />}
    </>
  );
}

function Reminders({ hasChats }: { hasChats: boolean }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const unsent = useOutbox();
  const { permission, ask } = useNotificationPermission();
  return (
    <View style={styles.reminders}>
      {unsent.length > 0 && (
        <ListRow
          icon="outbox"
          title={`Outbox · ${countUnsent(unsent)}`}
          chevron
          onPress={() => navigation.navigate('Outbox')}
        />
      )}
      <HomeScreenHint hasUnsent={unsent.length > 0} />
      {hasChats && permission === 'undecided' && (
        <ListRow icon="bell" title="Turn on notifications" chevron onPress={ask} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({ reminders: { backgroundColor: colors.raised } }));
