import { useState } from 'react';
import { describeError } from '../../api/request-error';
import { Button, TextField } from '../../components';
import { canChooseServer } from '../../native/server-address';
import { findAppLink, hostOf, serverOrigin } from '../../navigation/app-links';
import type { ScreenProps } from '../../navigation/params';
import { waitingInvite } from '../../navigation/waiting-invite';
import { useClient, useSession } from '../../store';
import { LandingPage } from './LandingPage';

type Entrance = 'SignUp' | 'SignIn';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const client = useClient();
  const { serverUrl } = useSession();
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const [opening, setOpening] = useState<Entrance>();
  const address = typed ?? hostOf(serverUrl);

  async function connect() {
    const link = findAppLink(address);
    const server = link?.server ?? serverOrigin(address);
    if (!server) throw new Error("Enter your server's address, or paste an invite link");
    if (server !== serverUrl) await client.chooseServer(server);
    if (link?.kind === 'join') await waitingInvite.keep(server, link.secret);
    setTyped(undefined);
    return link?.kind === 'invite' ? link.secret : undefined;
  }

  function enter(entrance: Entrance) {
    if (!canChooseServer) return navigation.navigate(entrance);
    setError(undefined);
    setOpening(entrance);
    connect()
      .finally(() => setOpening(undefined))
      .then(
        (code) => (code ? navigation.navigate('SignUp', { code }) : navigation.navigate(entrance)),
        (failure) => setError(describeError(failure)),
      );
  }

  return (
    <LandingPage
      title="Just your people"
      message="Chats, photos and plans for family and friends, on a server of your own."
      actions={
        <>
          <Button
            label="Create an account"
            busy={opening === 'SignUp'}
            onPress={() => enter('SignUp')}
          />
          <Button
            label="Sign in"
            variant="outline"
            busy={opening === 'SignIn'}
            onPress={() => enter('SignIn')}
          />
        </>
      }
    >
      {canChooseServer && (
        <TextField
          label="Server"
          placeholder="chat.example.org"
          hint="Its address, or an invite link that you were sent."
          error={error}
          value={address}
          onChangeText={setTyped}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </LandingPage>
  );
}
