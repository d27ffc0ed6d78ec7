import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@pgc/shared';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ActionScreen, Button, Field, FormScreen, Text } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useClient } from '../../store';
import { CheckYourEmail } from './CheckYourEmail';
import { carryEmail, useCarriedEmail } from './carried-email';
import { emailInput } from './inputs';

const TITLE = 'Forgot password';

export function ForgotScreen({ navigation }: ScreenProps<'Forgot'>) {
  const client = useClient();
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm({
    resolver: zodResolver(endpoints.requestReset.body),
    defaultValues: { email: '' },
  });
  useCarriedEmail((email) => form.setValue('email', email));

  if (sentTo) {
    return (
      <ActionScreen
        title={TITLE}
        actions={<Button label="Back to sign in" onPress={() => navigation.popTo('SignIn')} />}
      >
        <CheckYourEmail
          message={`If ${sentTo} has an account, a reset link is on its way. It works once, within an hour.`}
        />
      </ActionScreen>
    );
  }
  return (
    <FormScreen
      title={TITLE}
      form={form}
      disposable
      submitLabel="Send reset link"
      onSubmit={async (body) => {
        await client.publicApi().call(endpoints.requestReset, { body });
        carryEmail(body.email);
        setSentTo(body.email);
      }}
    >
      <Text color="muted">
        Enter the address you signed up with to get a link for choosing a new password.
      </Text>
      <Field control={form.control} name="email" {...emailInput} submits />
    </FormScreen>
  );
}
