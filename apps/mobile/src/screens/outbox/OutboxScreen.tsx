import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { OFFLINE_MESSAGE } from '../../api/request-error';
import {
  AppBar,
  Button,
  EmptyState,
  IconButton,
  isolate,
  ListRow,
  Screen,
  shortTime,
  Text,
  toast,
  toastError,
  useNow,
} from '../../components';
import { useOpenChat } from '../../navigation/use-open-target';
import { localFilesOf } from '../../outbox/entry';
import {
  useAccount,
  useConnection,
  useConversation,
  useOutbox,
  type OutboxEntry,
} from '../../store';
import { makeStyles } from '../../theme';
import { MessageSheet } from '../chat/message/MessageSheet';
import { summariseMessage } from '../home/summarise-message';

export function OutboxScreen() {
  const styles = useStyles();
  const { outbox } = useAccount();
  const { offline } = useConnection();
  const entries = useOutbox();
  const [menuId, setMenuId] = useState<string>();
  const menuEntry = entries.find(({ client_id }) => client_id === menuId);

  function retryAll() {
    if (offline) toast(`${OFFLINE_MESSAGE}. These will send later.`);
    outbox.retryAll().catch(toastError);
  }

  return (
    <Screen>
      <AppBar title="Outbox" />
      {entries.length === 0 ? (
        <EmptyState
          icon="check"
          title="Everything is sent"
          message="A message that can't go out waits here until it can."
        />
      ) : (
        <>
          <FlatList
            data={entries}
            keyExtractor={(entry) => entry.client_id}
            renderItem={({ item }) => (
              <UnsentRow entry={item} onMenu={() => setMenuId(item.client_id)} />
            )}
          />
          <View style={styles.foot}>
            <Button
              label="Retry all"
              icon="retry"
              disabled={!entries.some(({ state }) => state === 'failed')}
              onPress={retryAll}
            />
          </View>
        </>
      )}
      {menuEntry && <MessageSheet item={menuEntry} onClose={() => setMenuId(undefined)} />}
    </Screen>
  );
}

function UnsentRow({ entry, onMenu }: { entry: OutboxEntry; onMenu: () => void }) {
  const openChat = useOpenChat();
  const { conversation_id, body, error } = entry;
  const groupId = useConversation(conversation_id, ({ group }) => group?.id ?? null);
  const failed = entry.state === 'failed';
  const now = useNow();
  const where = `To ${isolate(entry.chat_name)} · ${shortTime(entry.created_at, now)}`;
  return (
    <ListRow
      title={summariseMessage({ deleted: false, body, attachments: localFilesOf(entry) })}
      subtitle={error ? `${where}\n${error}` : where}
      trailing={
        <Text variant="micro" color={failed ? 'danger' : 'muted'}>
          {failed ? 'failed' : 'sending'}
        </Text>
      }
      onPress={
        groupId === undefined ? onMenu : () => openChat({ conversation_id, group_id: groupId })
      }
      actions={<IconButton icon="more" label="Message options" color="muted" onPress={onMenu} />}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  foot: { paddingHorizontal: space.xxl, paddingVertical: space.lg },
}));
