import { useState } from 'react';
import { describeError } from '../../api/request-error';
import { ActionScreen, Button, Notice } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { CheckYourEmail } from './CheckYourEmail';
import { ResendButton } from './ResendButton';
import { useUnverified } from './unverified';
import { useSignIn } from './use-sign-in';

export function VerifyScreen({ navigation }: ScreenProps<'Verify'>) {
  const { credentials, resendAt } = useUnverified();
  const signIn = useSignIn();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  function proceed() {
    if (!credentials) return navigation.popTo('SignIn');
    setBusy(true);
    setProblem(undefined);
    signIn(credentials)
      .finally(() => setBusy(false))
      .then(
        (outcome) =>
          outcome === 'unverified' && setProblem('Not verified yet. Open the link first.'),
        (error) => setProblem(describeError(error)),
      );
  }

  return (
    <ActionScreen
      title="Verify your email"
      actions={
        <>
          {problem && <Notice tone="error">{problem}</Notice>}
          <Button label="I've opened the link" busy={busy} onPress={proceed} />
          {credentials && (
            <ResendButton key={resendAt} credentials={credentials} resendAt={resendAt} />
          )}
        </>
      }
    >
      <CheckYourEmail
        message={`Open the link sent to ${credentials?.email ?? 'your address'}. It works for 24 hours.`}
      />
    </ActionScreen>
  );
}
