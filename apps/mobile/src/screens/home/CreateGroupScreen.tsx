import { endpoints } from '@pgc/shared';
import type { ScreenProps } from '../../navigation/params';
import { useEndpointMutation } from '../../store';
import { GroupForm } from '../group/GroupForm';

export function CreateGroupScreen({ navigation }: ScreenProps<'CreateGroup'>) {
  const create = useEndpointMutation(endpoints.createGroup);
  return (
    <GroupForm
      title="New group"
      submitLabel="Create group"
      onSubmit={async (body) => {
        const group = await create.run({ body });
        navigation.replace('Group', { groupId: group.id, screen: 'Chat' });
      }}
    />
  );
}
