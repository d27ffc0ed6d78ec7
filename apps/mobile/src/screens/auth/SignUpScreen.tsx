import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, isAdult, passwordProblem, SignUpForm, UNDER_AGE_MESSAGE } from '@pgc/shared';
import { useEffect } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { ChoiceRow, DateTimeField, Field, FormScreen, Labelled } from '../../components';
import { findAppLink } from '../../navigation/app-links';
import type { ScreenProps } from '../../navigation/params';
import { waitingInvite } from '../../navigation/waiting-invite';
import { useClient, useSession } from '../../store';
import { PasswordChecklist } from './PasswordChecklist';
import { emailInput, newPasswordInput } from './inputs';
import { startResendCooldown, useUnverified } from './unverified';
import { usePublicCall } from './use-public-call';

const utcOffsetMinutes = () => -new Date().getTimezoneOffset();

const AdultSignUp = SignUpForm.refine(
  (form) => isAdult(form.birth_date, new Date(), utcOffsetMinutes()),
  {
    path: ['birth_date'],
    error: UNDER_AGE_MESSAGE,
  },
);

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>) {
  const client = useClient();
  const form = useForm({
    resolver: zodResolver(AdultSignUp),
    defaultValues: {
      display_name: '',
      email: '',
      password: '',
      birth_date: '',
      adult_confirmed: false,
      invite_code: '',
    },
  });
  const { control } = form;
  const [email, password] = useWatch({ control, name: ['email', 'password'] });
  const server = usePublicCall((api) => api.call(endpoints.getServerInfo));
  const mayNeedInvite = server.data?.sign_up === 'invite' || server.error !== undefined;

  const { serverUrl } = useSession();
  const linkedCode = route.params?.code;
  useEffect(() => {
    Promise.resolve(linkedCode ?? waitingInvite.read(serverUrl)).then(
      (code) => code && form.setValue('invite_code', code),
      console.warn,
    );
  }, [form, linkedCode, serverUrl]);

  return (
    <FormScreen
      title="Create an account"
      form={form}
      submitLabel="Sign up"
      submitDisabled={passwordProblem(password, email) !== null}
      onSubmit={async ({ invite_code: typed, ...values }) => {
        const body = {
          ...values,
          invite_code: findAppLink(typed ?? '')?.secret ?? typed,
          utc_offset_minutes: utcOffsetMinutes(),
        };
        await client.publicApi().call(endpoints.signUp, { body });
        useUnverified.setState({ credentials: { email: body.email, password: body.password } });
        startResendCooldown();
        navigation.navigate('Verify');
      }}
    >
      {mayNeedInvite && (
        <Field
          control={control}
          name="invite_code"
          label="Invite code"
          hint="The code or link that you were sent."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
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
