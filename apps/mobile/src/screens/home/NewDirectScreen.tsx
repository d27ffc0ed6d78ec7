import { endpoints } from '@pgc/shared';
import {
  AppBar,
  EmptyState,
  PagedList,
  PersonRow,
  Screen,
  toastError,
  useSearch,
} from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { usePagedEndpoint } from '../../store';
import { useDirectThread } from './use-direct-thread';

export function NewDirectScreen({ navigation }: ScreenProps<'NewDirect'>) {
  const { field, q } = useSearch('Search by name');
  const contacts = usePagedEndpoint(endpoints.listContacts, { query: { q } });
  const { threadWith, pending } = useDirectThread();

  function open(userId: string) {
    threadWith(userId).then(
      ({ id }) => navigation.replace('Direct', { conversationId: id }),
      toastError,
    );
  }

  return (
    <Screen>
      <AppBar title="New message" />
      {field}
      <PagedList
        list={contacts}
        renderItem={(person) => (
          <PersonRow person={person} disabled={pending} onPress={() => open(person.id)} />
        )}
        empty={
          <EmptyState
            icon="person"
            title={q ? 'Nobody by that name' : 'Nobody to message yet'}
            message="You can message people who share a group with you. Join one, or invite them to yours."
          />
        }
      />
    </Screen>
  );
}
