import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, passwordProblem } from '@pgc/shared';
import { useForm, useWatch } from 'react-hook-form';
import { Field, FormScreen, Text, toast } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useEndpointMutation, useMe } from '../../store';
import { PasswordChecklist } from '../auth/PasswordChecklist';
import { currentPasswordInput, newPasswordInput } from '../auth/inputs';
import { usePasswordChange } from '../auth/use-password-change';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { email } = useMe();
  const change = useEndpointMutation(endpoints.changePassword);
  const changePassword = usePasswordChange();
  const form = useForm({
    resolver: zodResolver(endpoints.changePassword.body),
    defaultValues: { current_password: '', password: '' },
  });
  const password = useWatch({ control: form.control, name: 'password' });
  return (
    <FormScreen
      title="Change password"
      form={form}
      submitLabel="Change password"
      submitDisabled={passwordProblem(password, email) !== null}
      onSubmit={async (body) => {
        await changePassword({ email, password: body.password }, () => change.run({ body }));
        toast('Password changed');
        navigation.goBack();
      }}
    >
      <Text color="muted">Your other devices will be signed out.</Text>
      <Field
        control={form.control}
        name="current_password"
        label="Current password"
        {...currentPasswordInput}
      />
      <Field
        control={form.control}
        name="password"
        label="New password"
        {...newPasswordInput}
        submits
      />
      <PasswordChecklist password={password} email={email} />
    </FormScreen>
  );
}
