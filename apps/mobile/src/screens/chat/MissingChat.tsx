import { AppBar, EmptyState, Pending, Screen } from '../../components';
import { useConversations } from '../../store';

/** For a chat that is not in the account's list, which may only be yet to arrive. */
export function MissingChat(words: { title: string; message: string }) {
  const chats = useConversations('group');
  return (
    <Screen>
      <AppBar title="Chat" />
      {chats.status === 'ready' ? (
        <EmptyState icon="lock" {...words} />
      ) : (
        <Pending error={chats.error} onRetry={chats.retry} />
      )}
    </Screen>
  );
}
