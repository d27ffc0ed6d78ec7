import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, passwordProblem } from '@pgc/shared';
import { useForm, useWatch } from 'react-hook-form';
import {
  ActionScreen,
  Button,
  EmptyState,
  Field,
  FormScreen,
  Pending,
  Text,
  toast,
} from '../../components';
import { finishLink } from '../../navigation/incoming-links';
import type { ScreenProps } from '../../navigation/params';
import { useClient, useSession } from '../../store';
import { OpenInApp } from './OpenInApp';
import { PasswordChecklist } from './PasswordChecklist';
import { carryEmail } from './carried-email';
import { newPasswordInput } from './inputs';
import { useLeaveLink } from './use-leave-link';
import { usePasswordChange } from './use-password-change';
import { usePublicCall } from './use-public-call';

const TITLE = 'Reset password';
const NewPassword = endpoints.confirmReset.body.pick({ password: true });

export function ResetLinkScreen({ route }: ScreenProps<'ResetLink'>) {
  const token = route.params?.token ?? '';
  const client = useClient();
  const { account } = useSession();
  const leave = useLeaveLink();
  const { data, error, retry } = usePublicCall((api) =>
    api.call(endpoints.inspectReset, { body: { token } }),
  );
  const form = useForm({ resolver: zodResolver(NewPassword), defaultValues: { password: '' } });
  const password = useWatch({ control: form.control, name: 'password' });
  const changePassword = usePasswordChange();

  if (error?.status === 400) {
    return (
      <ActionScreen
        title={TITLE}
        actions={
          <Button label={account ? 'Continue' : 'Get a new link'} onPress={() => leave('Forgot')} />
        }
      >
        <EmptyState
          icon="lock"
          title="This link was used, or has expired"
          message="A reset link works once, within an hour."
        />
      </ActionScreen>
    );
  }
  if (!data) {
    return (
      <ActionScreen title={TITLE} actions={null}>
        <Pending error={error} onRetry={retry} />
      </ActionScreen>
    );
  }
  return (
    <FormScreen
      title={TITLE}
      form={form}
      disposable
      submitLabel="Set new password"
      submitDisabled={passwordProblem(password, data.email) !== null}
      onSubmit={async (values) => {
        // The reset itself ends this device's session too.
        finishLink();
        await changePassword({ ...values, email: data.email }, () =>
          client.publicApi().call(endpoints.confirmReset, { body: { ...values, token } }),
        );
        carryEmail(data.email);
        toast('Password changed. Sign in with the new one.');
        leave('SignIn');
      }}
      footer={<OpenInApp kind="reset" secret={token} />}
    >
      <Text color="muted">
        Choose a new password for {data.email}. Every device will be signed out.
      </Text>
      <Field
        control={form.control}
        name="password"
        label="New password"
        {...newPasswordInput}
        submits
      />
      <PasswordChecklist password={password} email={data.email} />
    </FormScreen>
  );
}
