import { matchesName, type Conversation } from '@pgc/shared';
import { Avatar, EmptyState, ListRow, OptionRow, PagedList, useSearch } from '../../components';
import { ChoiceMark } from '../../components/ChoiceRow';
import { useAppNavigation } from '../../navigation/params';
import { useWritableChats } from '../../store';

export const nameOfChat = ({ group, peer }: Conversation) =>
  group?.name ?? peer?.display_name ?? '';

interface ChatPickerProps {
  /** Makes each row a checkbox. */
  selectedIds?: string[];
  onPress: (chat: Conversation) => void;
}

export function ChatPicker({ selectedIds, onPress }: ChatPickerProps) {
  const chats = useWritableChats();
  const { field, q } = useSearch('Search chats');
  const items = chats.items.filter((chat) => !q || matchesName(nameOfChat(chat), q));

  function renderChat(chat: Conversation) {
    const name = nameOfChat(chat);
    const selected = selectedIds?.includes(chat.id);
    return (
      <ListRow
        title={name}
        subtitle={chat.group ? 'Group' : 'Direct'}
        leading={<Avatar name={name} of={chat.group ?? chat.peer} size="row" />}
        role={selectedIds ? 'checkbox' : 'button'}
        aria-checked={selected}
        trailing={selected !== undefined && <ChoiceMark selected={selected} />}
        chevron={!selectedIds}
        onPress={() => onPress(chat)}
      />
    );
  }

  return (
    <>
      {field}
      <PagedList
        list={{ ...chats, items }}
        renderItem={renderChat}
        empty={
          q ? (
            <EmptyState icon="search" title="No chat by that name" message="Try fewer letters." />
          ) : (
            <NoChats />
          )
        }
      />
    </>
  );
}

function NoChats() {
  const navigation = useAppNavigation();
  return (
    <EmptyState icon="chat" title="No chats yet" message="Start or join a group, then come back.">
      <OptionRow
        icon="plus"
        title="Create a group"
        onPress={() => navigation.push('CreateGroup')}
      />
      <OptionRow icon="key" title="Join with code" onPress={() => navigation.push('JoinGroup')} />
    </EmptyState>
  );
}
