import { endpoints } from '@pgc/shared';
import { ActionScreen, Button, EmptyState, Pending, toastError } from '../../components';
import { finishLink } from '../../navigation/incoming-links';
import type { ScreenProps } from '../../navigation/params';
import { useSession } from '../../store';
import { OpenInApp } from './OpenInApp';
import { useUnverified } from './unverified';
import { useLeaveLink } from './use-leave-link';
import { usePublicCall } from './use-public-call';
import { useSignIn } from './use-sign-in';

export function VerifyLinkScreen({ route }: ScreenProps<'VerifyLink'>) {
  const token = route.params?.token ?? '';
  const { account } = useSession();
  const { credentials } = useUnverified();
  const signIn = useSignIn();
  const leave = useLeaveLink();
  const {
    data: verified,
    error,
    retry,
  } = usePublicCall((api) => {
    finishLink();
    return api.call(endpoints.verifyEmail, { body: { token } }).then(() => true);
  });
  const spent = error?.status === 400;

  async function proceed() {
    const outcome = credentials && !account && (await signIn(credentials).catch(toastError));
    if (outcome !== 'signed-in') leave('SignIn');
  }

  return (
    <ActionScreen
      title="Verify your email"
      actions={
        <>
          {(verified || spent) && <Button label="Continue" onPress={() => void proceed()} />}
          <OpenInApp kind="verify" secret={token} />
        </>
      }
    >
      {verified ? (
        <EmptyState
          icon="check"
          title="Email verified"
          message="The account is ready to sign in to."
        />
      ) : spent ? (
        <EmptyState
          icon="mail"
          title="This link was used, or has expired"
          message="If you opened it before, you're already verified. If not, signing in offers a new link."
        />
      ) : (
        <Pending error={error} onRetry={retry} />
      )}
    </ActionScreen>
  );
}
