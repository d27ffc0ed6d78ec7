import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@pgc/shared';
import { useForm } from 'react-hook-form';
import { Field, FormScreen, isolate, Loaded, Notice } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useEndpointMutation } from '../../store';
import { useGroup } from './use-group';

const TITLE = 'Delete group';

export function DeleteGroupScreen({ navigation, route }: ScreenProps<'DeleteGroup'>) {
  const query = useGroup(route.params.groupId);
  const deleteGroup = useEndpointMutation(endpoints.deleteGroup);
  const form = useForm({
    resolver: zodResolver(endpoints.deleteGroup.body),
    defaultValues: { name: '' },
  });
  return (
    <Loaded title={TITLE} query={query}>
      {({ id, name }) => (
        <FormScreen
          title={TITLE}
          form={form}
          disposable
          submitLabel="Delete for everyone"
          onSubmit={async (body) => {
            await deleteGroup.run({ params: { id }, body });
            navigation.popToTop();
          }}
        >
          <Notice>
            Every message, file, moment, plan, poll and album in this group is erased for all of its
            members. This can't be undone.
          </Notice>
          <Field
            control={form.control}
            name="name"
            label="Group name"
            hint={`Type “${isolate(name)}” to confirm.`}
            autoCorrect={false}
          />
        </FormScreen>
      )}
    </Loaded>
  );
}
