import { endpoints, type Person } from '@pgc/shared';
import {
  AppBar,
  Button,
  EmptyState,
  PagedList,
  PersonRow,
  Screen,
  toast,
  toastError,
} from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useEndpointMutation, usePagedEndpoint } from '../../store';

export function JoinRequestsScreen({ route }: ScreenProps<'JoinRequests'>) {
  const { groupId } = route.params;
  const requests = usePagedEndpoint(endpoints.listJoinRequests, { params: { id: groupId } });
  return (
    <Screen>
      <AppBar title="Join requests" />
      <PagedList
        list={requests}
        renderItem={(person) => <RequestRow groupId={groupId} person={person} />}
        empty={
          <EmptyState
            icon="check"
            title="Nobody is waiting"
            message="People who ask to join appear here for you to approve or deny."
          />
        }
      />
    </Screen>
  );
}

function RequestRow({ groupId, person }: { groupId: string; person: Person }) {
  const { run, pending } = useEndpointMutation(endpoints.answerJoinRequest);
  function answer(approve: boolean) {
    run({ params: { id: groupId, user_id: person.id }, body: { approve } }).then(
      () => toast(approve ? 'Approved' : 'Denied'),
      toastError,
    );
  }
  return (
    <PersonRow
      person={person}
      actions={
        <>
          <Button
            label="Approve"
            spokenLabel={`Approve ${person.display_name}`}
            variant="outline"
            compact
            disabled={pending}
            onPress={() => answer(true)}
          />
          <Button
            label="Deny"
            spokenLabel={`Deny ${person.display_name}`}
            variant="bare"
            compact
            disabled={pending}
            onPress={() => answer(false)}
          />
        </>
      }
    />
  );
}
