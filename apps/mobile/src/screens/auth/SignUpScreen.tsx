import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, isAdult, passwordProblem, SignUpForm, UNDER_AGE_MESSAGE } from '@pgc/shared';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { ChoiceRow, DateTimeField, Field, FormScreen, Labelled } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useClient } from '../../store';
import { emailInput, newPasswordInput } from './inputs';
import { PasswordChecklist } from './PasswordChecklist';
import { startResendCooldown, useUnverified } from './unverified';

const AdultSignUp = SignUpForm.refine((form) => isAdult(form.birth_date, new Date()), {
  path: ['birth_date'],
  error: UNDER_AGE_MESSAGE,
});

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const client = useClient();
  const form = useForm({
    resolver: zodResolver(AdultSignUp),
    defaultValues: {
      display_name: '',
      email: '',
      password: '',
      birth_date: '',
      adult_confirmed: false,
    },
  });
  const { control } = form;
  const [email, password] = useWatch({ control, name: ['email', 'password'] });

  return (
    <FormScreen
      title="Create an account"
      form={form}
      submitLabel="Sign up"
      submitDisabled={passwordProblem(password, email) !== null}
      onSubmit={async (body) => {
        await client.publicApi().call(endpoints.signUp, { body });
        useUnverified.setState({ credentials: { email: body.email, password: body.password } });
        startResendCooldown();
        navigation.navigate('Verify');
      }}
    >
      <Field
        control={control}
        name="display_name"
        label="Display name"
        placeholder="what people call you"
        autoComplete="name"
        autoCapitalize="words"
      />
      <Field control={control} name="email" {...emailInput} />
      <Field control={control} name="password" label="Password" {...newPasswordInput} />
      <PasswordChecklist password={password} email={email} />
      <DateTimeField
        control={control}
        name="birth_date"
        mode="date"
        label="Date of birth"
        hint="Never shown to anyone else."
      />
      <Controller
        control={control}
        name="adult_confirmed"
        render={({ field, fieldState }) => (
          <Labelled error={fieldState.error?.message}>
            <ChoiceRow
              role="checkbox"
              title="I am 18 or older"
              selected={field.value}
              onPress={() => field.onChange(!field.value)}
            />
          </Labelled>
        )}
      />
    </FormScreen>
  );
}
