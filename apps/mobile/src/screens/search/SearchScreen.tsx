import { useEffect } from 'react';
import { View } from 'react-native';
import { AppBar, EmptyState, Notice, PagedList, Screen, useSearch } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useAccount, useConversation } from '../../store';
import { useMessageSearch } from '../../store/search';
import type { Chat } from '../../sync/chat';
import { makeStyles } from '../../theme';
import { HitRow } from './HitRow';

const notices = {
  offline: 'Offline, so only the messages and file names on this device are searched.',
  'no-answer': "The server hasn't answered yet, so only what is on this device is searched.",
  indexing: 'Some messages or files are still being read, so more may appear.',
};

/** Opening a hit goes back to its chat. Searching there again brings back the other hits. */
const lastSearchIn = new WeakMap<Chat, string | undefined>();

export function SearchScreen({ route }: ScreenProps<'Search'>) {
  const styles = useStyles();
  const conversationId = route.params?.conversationId;
  const { chats } = useAccount();
  const chat = conversationId ? chats.chat(conversationId) : undefined;
  const chatName = useConversation(
    conversationId ?? '',
    ({ group, peer }) => group?.name ?? peer?.display_name,
  );
  const { field, q } = useSearch('Search messages and files', {
    initial: chat && lastSearchIn.get(chat),
    autoFocus: true,
  });
  const hits = useMessageSearch(q, conversationId);
  useEffect(() => void (chat && lastSearchIn.set(chat, q)), [chat, q]);

  return (
    <Screen>
      <AppBar title="Search" subtitle={chat ? chatName : 'All chats'} />
      {field}
      <PagedList
        key={q}
        list={hits}
        header={
          hits.limitedBy && (
            <View style={styles.notice}>
              <Notice>{notices[hits.limitedBy]}</Notice>
            </View>
          )
        }
        renderItem={(hit) => <HitRow hit={hit} showsChat={!chat} />}
        empty={
          <EmptyState
            icon="search"
            title={q ? 'Nothing found' : 'Find it again'}
            message={
              q
                ? 'Try fewer words, or just the start of one.'
                : 'Type words from a message, a link, the name of a file or the text inside it.'
            }
          />
        }
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  notice: { paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
