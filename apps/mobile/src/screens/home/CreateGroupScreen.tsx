import { endpoints } from '@pgc/shared';
import type { ScreenProps } from '../../navigation/params';
import { useEndpointMutation } from '../../store';
import { GroupForm } from '../group/GroupForm';

export function CreateGroupScreen({ navigation }: ScreenProps<'CreateGroup'>) {
  const create = useEndpointMutation(endpoints.createGroup);
  const update = useEndpointMutation(endpoints.updateGroup);
  return (
    <GroupForm
      title="New group"
      submitLabel="Create group"
      onSubmit={async (values, { clientId, revised, changes }) => {
        const body = { ...values, client_id: clientId };
        const group = await create.run({ body });
        if (revised) await update.run({ params: { id: group.id }, body: changes });
        navigation.replace('Group', { groupId: group.id, screen: 'Chat' });
      }}
    />
  );
}
