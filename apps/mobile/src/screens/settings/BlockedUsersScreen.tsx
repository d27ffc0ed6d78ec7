import { endpoints } from '@pgc/shared';
import {
  AppBar,
  Button,
  EmptyState,
  PagedList,
  PersonRow,
  Screen,
  toastError,
} from '../../components';
import { useEndpointMutation, usePagedEndpoint } from '../../store';

export function BlockedUsersScreen() {
  const blocked = usePagedEndpoint(endpoints.listBlocks);
  const unblock = useEndpointMutation(endpoints.unblock);
  return (
    <Screen>
      <AppBar title="Blocked users" />
      <PagedList
        list={blocked}
        renderItem={(person) => (
          <PersonRow
            person={person}
            actions={
              <Button
                label="Unblock"
                spokenLabel={`Unblock ${person.display_name}`}
                variant="bare"
                compact
                disabled={unblock.pending}
                onPress={() => void unblock.run({ params: { id: person.id } }).catch(toastError)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon="block"
            title="Nobody is blocked"
            message="To block someone, open their profile."
          />
        }
      />
    </Screen>
  );
}
