import { useEffect } from 'react';
import { Button, toastError } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { waitingInvite } from '../../navigation/waiting-invite';
import { useSession } from '../../store';
import { Doorway } from './Doorway';
import { OpenInApp } from './OpenInApp';

/** An invite link, opened before signing in. */
export function JoinLinkScreen({ navigation, route }: ScreenProps<'JoinLink'>) {
  const { serverUrl } = useSession();
  const code = route.params?.code ?? '';
  useEffect(() => {
    if (code) waitingInvite.keep(serverUrl, code).catch(toastError);
  }, [serverUrl, code]);

  return (
    <Doorway
      title="You're invited"
      message="Create an account or sign in to see the group. Your invite will be waiting."
      actions={
        <>
          <Button label="Create an account" onPress={() => navigation.navigate('SignUp')} />
          <Button label="Sign in" variant="outline" onPress={() => navigation.navigate('SignIn')} />
          <OpenInApp kind="join" secret={code} />
        </>
      }
    />
  );
}
