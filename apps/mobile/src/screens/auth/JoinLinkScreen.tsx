import { endpoints } from '@pgc/shared';
import { useEffect } from 'react';
import { serverAnswered } from '../../api/request-error';
import { Button, isolate, Notice, toastError } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { waitingInvite } from '../../navigation/waiting-invite';
import { useSession } from '../../store';
import { LandingPage } from './LandingPage';
import { OpenInApp } from './OpenInApp';
import { usePublicCall } from './use-public-call';

/** An invite link, opened before signing in. */
export function JoinLinkScreen({ navigation, route }: ScreenProps<'JoinLink'>) {
  const { serverUrl } = useSession();
  const code = route.params?.code ?? '';
  const { data, error } = usePublicCall((api) =>
    api.call(endpoints.inspectInvite, { body: { code } }),
  );
  const refusal = [400, 404, 410].some((status) => serverAnswered(error, status)) && error?.message;
  const goal = data ? `join ${isolate(data.group_name)}` : 'see the group';
  useEffect(() => {
    if (code) waitingInvite.keep(serverUrl, code).catch(toastError);
  }, [serverUrl, code]);

  return (
    <LandingPage
      title="You're invited"
      message={
        refusal
          ? 'Sign in if you have joined already.'
          : `Create an account or sign in to ${goal}. Your invite will be waiting.`
      }
      actions={
        <>
          <Button label="Create an account" onPress={() => navigation.navigate('SignUp')} />
          <Button label="Sign in" variant="outline" onPress={() => navigation.navigate('SignIn')} />
          <OpenInApp kind="join" secret={code} />
        </>
      }
    >
      {refusal ? <Notice tone="error">{refusal}</Notice> : null}
    </LandingPage>
  );
}
