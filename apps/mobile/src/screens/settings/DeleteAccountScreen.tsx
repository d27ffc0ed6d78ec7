import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, limits } from '@pgc/shared';
import { useForm } from 'react-hook-form';
import { Field, FormScreen, isolate, Labelled, Notice, OptionRow, toast } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useAccount, useClient, useConversations } from '../../store';
import { currentPasswordInput } from '../auth/inputs';
import { useUnsentWarning } from './use-unsent-warning';

const GRACE = `${limits.deletionGraceDays} days`;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const client = useClient();
  const { api } = useAccount();
  const warning = useUnsentWarning();
  const owned = useConversations('group').items.flatMap(({ group }) =>
    group?.role === 'owner' ? [group] : [],
  );
  const form = useForm({
    resolver: zodResolver(endpoints.requestDeletion.body),
    defaultValues: { password: '' },
  });

  return (
    <FormScreen
      title="Delete account"
      form={form}
      disposable
      submitLabel="Delete my account"
      onSubmit={async (body) => {
        await api.call(endpoints.requestDeletion, { body });
        await client.signOut();
        toast(`Your account will be erased in ${GRACE}`);
      }}
    >
      <Notice>
        {`${warning}You'll be signed out everywhere. After ${GRACE} your profile, photos, files and memberships are erased, and your messages show “Deleted user”. Signing in before then cancels this.`}
      </Notice>
      {owned.length > 0 && (
        <Labelled
          label="Groups you own"
          hint="Otherwise each goes to its longest-serving admin or member. One with nobody else in it is deleted."
        >
          {owned.map(({ id, name }) => (
            <OptionRow
              key={id}
              icon="key"
              title={`Transfer ${isolate(name)}`}
              onPress={() => navigation.navigate('TransferGroup', { groupId: id })}
            />
          ))}
        </Labelled>
      )}
      <Field
        control={form.control}
        name="password"
        label="Password"
        hint="Enter it to confirm that this is you."
        {...currentPasswordInput}
      />
    </FormScreen>
  );
}
