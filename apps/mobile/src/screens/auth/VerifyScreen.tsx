import { useState } from 'react';
import { View } from 'react-native';
import { describeError, serverAnswered } from '../../api/request-error';
import { ActionScreen, Button, EmptyState, Notice } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { makeStyles } from '../../theme';
import { CheckYourEmail } from './CheckYourEmail';
import { ResendButton } from './ResendButton';
import { carryEmail } from './carried-email';
import { useUnverified } from './unverified';
import { useSignIn } from './use-sign-in';

const TITLE = 'Verify your email';

export function VerifyScreen({ navigation }: ScreenProps<'Verify'>) {
  const styles = useStyles();
  const { credentials, resendAt } = useUnverified();
  const signIn = useSignIn();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const [hasAccount, setHasAccount] = useState(false);

  function toSignIn() {
    carryEmail(credentials?.email);
    navigation.popTo('SignIn');
  }

  function toForgot() {
    carryEmail(credentials?.email);
    navigation.replace('Forgot');
  }

  function proceed() {
    if (!credentials) return toSignIn();
    setBusy(true);
    setProblem(undefined);
    signIn(credentials)
      .finally(() => setBusy(false))
      .then(
        (outcome) =>
          outcome === 'unverified' && setProblem('Not verified yet. Open the link first.'),
        (error) => {
          // The password was right when it was chosen, and trying it again would lock the account.
          if (serverAnswered(error, 401) || serverAnswered(error, 423)) setHasAccount(true);
          else setProblem(describeError(error));
        },
      );
  }

  if (hasAccount) {
    return (
      <ActionScreen
        title={TITLE}
        actions={
          <>
            <Button label="Sign in" onPress={toSignIn} />
            <Button label="Forgot password" variant="outline" onPress={toForgot} />
          </>
        }
      >
        <EmptyState
          icon="lock"
          title="You already have an account"
          message="Nothing about it was changed. Sign in with the password you chose before, or reset it."
        />
      </ActionScreen>
    );
  }
  return (
    <ActionScreen
      title={TITLE}
      actions={
        <>
          {problem && <Notice tone="error">{problem}</Notice>}
          <Button label="I've opened the link" busy={busy} onPress={proceed} />
          {credentials && (
            <ResendButton key={resendAt} credentials={credentials} resendAt={resendAt} />
          )}
          <View style={styles.otherWays}>
            <Button label="Sign in" variant="bare" compact onPress={toSignIn} />
            <Button label="Forgot password" variant="bare" compact onPress={toForgot} />
          </View>
        </>
      }
    >
      <CheckYourEmail
        message={`Open the link sent to ${credentials?.email ?? 'your address'}. It works for 24 hours.`}
      />
    </ActionScreen>
  );
}

const useStyles = makeStyles(() => ({
  otherWays: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
}));
