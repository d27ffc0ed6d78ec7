import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@pgc/shared';
import { useForm } from 'react-hook-form';
import { Button, Field, FormScreen, Heading, Notice } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useSession } from '../../store';
import { carryEmail, useCarriedEmail } from './carried-email';
import { currentPasswordInput, emailInput } from './inputs';
import { useSignIn } from './use-sign-in';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { expired } = useSession();
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(endpoints.signIn.body),
    defaultValues: { email: '', password: '' },
  });
  useCarriedEmail((email) => form.setValue('email', email));

  return (
    <FormScreen
      title="Sign in"
      form={form}
      disposable
      submitLabel="Sign in"
      onSubmit={async (credentials) => {
        if ((await signIn(credentials)) === 'unverified') navigation.navigate('Verify');
      }}
      footer={
        <Button
          label="Forgot password"
          variant="bare"
          onPress={() => {
            carryEmail(form.getValues('email'));
            navigation.navigate('Forgot');
          }}
        />
      }
    >
      <Heading variant="display">Good to see you</Heading>
      {expired && (
        <Notice>You were signed out. Anything unsent goes out once you sign in again.</Notice>
      )}
      <Field
        control={form.control}
        name="email"
        {...emailInput}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Field
        control={form.control}
        name="password"
        label="Password"
        {...currentPasswordInput}
        submits
      />
    </FormScreen>
  );
}
