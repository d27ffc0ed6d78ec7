import { IconButton } from '../../components';
import { useAppNavigation } from '../../navigation/params';

export function SearchButton({ conversationId }: { conversationId?: string }) {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="search"
      label={conversationId ? 'Search this chat' : 'Search all chats'}
      onPress={() => navigation.navigate('Search', conversationId ? { conversationId } : undefined)}
    />
  );
}
