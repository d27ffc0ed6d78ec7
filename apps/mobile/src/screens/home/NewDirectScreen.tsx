import { endpoints, limits } from '@pgc/shared';
import { useState } from 'react';
import {
  AppBar,
  EmptyState,
  PagedList,
  PersonRow,
  Screen,
  SearchField,
  toastError,
} from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { usePagedEndpoint } from '../../store';
import { useDirectThread } from './use-direct-thread';

export function NewDirectScreen({ navigation }: ScreenProps<'NewDirect'>) {
  const [search, setSearch] = useState('');
  const q = search.trim() || undefined;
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
      <SearchField
        label="Search by name"
        value={search}
        onChangeText={setSearch}
        maxLength={limits.displayName}
      />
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
