import { endpoints } from '@pgc/shared';
import { Loaded } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useEndpointMutation } from '../../store';
import { GroupForm } from './GroupForm';
import { useGroup } from './use-group';

const TITLE = 'Edit group';

export function EditGroupScreen({ navigation, route }: ScreenProps<'EditGroup'>) {
  const query = useGroup(route.params.groupId);
  const update = useEndpointMutation(endpoints.updateGroup);
  return (
    <Loaded title={TITLE} query={query}>
      {(group) => (
        <GroupForm
          title={TITLE}
          submitLabel="Save"
          group={group}
          onSubmit={async (_values, { changes }) => {
            await update.run({ params: { id: group.id }, body: changes });
            navigation.goBack();
          }}
        />
      )}
    </Loaded>
  );
}
