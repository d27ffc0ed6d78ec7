import { endpoints } from '@pgc/shared';
import {
  AppBar,
  Button,
  EmptyState,
  PagedList,
  PersonRow,
  Screen,
  toastError,
  useSteadyRows,
} from '../../components';
import { useEndpointMutation, usePagedEndpoint } from '../../store';

export function BlockedUsersScreen() {
  const blocked = usePagedEndpoint(endpoints.listBlocks);
  const items = useSteadyRows(blocked.items);
  const unblock = useEndpointMutation(endpoints.unblock);
  return (
    <Screen>
      <AppBar title="Blocked users" />
      <PagedList
        list={{ ...blocked, items }}
        renderItem={(person) => (
          <PersonRow
            person={person}
            actions={
              <Button
                label={person.gone ? 'Unblocked' : 'Unblock'}
                spokenLabel={person.gone ? undefined : `Unblock ${person.display_name}`}
                variant="bare"
                compact
                disabled={person.gone || unblock.pending}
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
