import { endpoints, type Member } from '@pgc/shared';
import {
  AppBar,
  confirmThen,
  EmptyState,
  isolate,
  PagedList,
  PersonRow,
  Screen,
  toast,
} from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useEndpointMutation, usePagedEndpoint } from '../../store';
import { roleNames } from './group-wording';

export function TransferGroupScreen({ navigation, route }: ScreenProps<'TransferGroup'>) {
  const params = { id: route.params.groupId };
  const members = usePagedEndpoint(endpoints.listMembers, { params });
  const transfer = useEndpointMutation(endpoints.transferGroup);

  const handTo = ({ id, display_name: name }: Member) =>
    confirmThen(
      {
        title: `Make ${isolate(name)} the owner?`,
        message: "You'll stay on as an admin. Only the new owner can hand the group back.",
        action: 'Transfer ownership',
      },
      async () => {
        await transfer.run({ params, body: { user_id: id } });
        toast('Ownership transferred');
        navigation.goBack();
      },
    );

  return (
    <Screen>
      <AppBar title="Choose the new owner" />
      <PagedList
        list={{ ...members, items: members.items.filter(({ role }) => role !== 'owner') }}
        renderItem={(member) => (
          <PersonRow
            person={member}
            subtitle={roleNames[member.role]}
            onPress={() => handTo(member)}
          />
        )}
        empty={
          <EmptyState
            icon="person"
            title="You're the only member"
            message="Invite someone first, or delete the group."
          />
        }
      />
    </Screen>
  );
}
