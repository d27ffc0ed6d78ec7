import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { OFFLINE_MESSAGE } from '../../api/request-error';
import {
  AppBar,
  Button,
  EmptyState,
  IconButton,
  ListRow,
  Screen,
  shortTime,
  Text,
  toast,
  toastError,
  useNow,
} from '../../components';
import { useAppNavigation } from '../../navigation/params';
import { useOpenChat } from '../../navigation/use-open-target';
import {
  useAccount,
  useConnection,
  useConversation,
  useOutbox,
  useUploadProgress,
} from '../../store';
import { makeStyles } from '../../theme';
import { UnsentSheet } from '../chat/message/MessageSheet';
import {
  destinationOf,
  groupJobs,
  keyOf,
  reasonsOf,
  summarise,
  type JobGroup,
} from './job-wording';

export function OutboxScreen() {
  const styles = useStyles();
  const { outbox } = useAccount();
  const { offline } = useConnection();
  const rows = groupJobs(useOutbox());
  const [menuId, setMenuId] = useState<string>();
  const menuRow = rows.find((jobs) => keyOf(jobs) === menuId);

  function retryAll() {
    if (offline) toast(`${OFFLINE_MESSAGE}. These will send later.`);
    outbox.retryAll().catch(toastError);
  }

  return (
    <Screen>
      <AppBar title="Outbox" />
      {rows.length === 0 ? (
        <EmptyState
          icon="check"
          title="Everything is sent"
          message="Anything that can't go out waits here until it can."
        />
      ) : (
        <>
          <FlatList
            data={rows}
            keyExtractor={keyOf}
            renderItem={({ item }) => (
              <UnsentRow jobs={item} onMenu={() => setMenuId(keyOf(item))} />
            )}
          />
          <View style={styles.foot}>
            <Button
              label="Retry all"
              icon="retry"
              disabled={!rows.some(([{ state }]) => state === 'failed')}
              onPress={retryAll}
            />
          </View>
        </>
      )}
      {menuRow && <UnsentSheet jobs={menuRow} onClose={() => setMenuId(undefined)} />}
    </Screen>
  );
}

function UnsentRow({ jobs, onMenu }: { jobs: JobGroup; onMenu: () => void }) {
  const navigation = useAppNavigation();
  const openChat = useOpenChat();
  const [job] = jobs;
  const chatId = 'conversation_id' in job ? job.conversation_id : '';
  const groupId = useConversation(chatId, ({ group }) => group?.id ?? null);
  const fraction = useUploadProgress(jobs);
  const where = `${destinationOf(jobs)} · ${shortTime(job.created_at, useNow())}`;
  const failed = job.state === 'failed';
  const sending = fraction ? `sending · ${Math.round(100 * fraction)}%` : 'sending';

  function open() {
    if (job.kind === 'post')
      navigation.navigate('Group', { groupId: job.group_id, screen: 'Moments' }, { pop: true });
    else if (job.kind === 'reply') navigation.navigate('Moment', { postId: job.post_id });
    else if (job.kind === 'album-photos') navigation.navigate('Album', { albumId: job.album_id });
    else if (groupId !== undefined) openChat({ conversation_id: chatId, group_id: groupId });
    else onMenu();
  }

  return (
    <ListRow
      title={summarise(jobs)}
      subtitle={failed ? `${where}\n${reasonsOf(jobs)}` : where}
      status={
        <Text variant="micro" color={failed ? 'danger' : 'muted'}>
          {failed ? 'failed' : sending}
        </Text>
      }
      // The place that a failed post, reply or photo was for may be gone.
      onPress={failed && job.kind !== 'message' ? onMenu : open}
      actions={<IconButton icon="more" label="Options" color="muted" onPress={onMenu} />}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  foot: { paddingHorizontal: space.xxl, paddingVertical: space.lg },
}));
