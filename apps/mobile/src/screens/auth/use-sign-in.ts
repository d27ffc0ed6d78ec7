import { RequestError } from '../../api/request-error';
import { toast } from '../../components';
import { useClient } from '../../store';
import { carryEmail } from './carried-email';
import { useUnverified, type Credentials } from './unverified';

export function useSignIn() {
  const client = useClient();
  return async (credentials: Credentials): Promise<'signed-in' | 'unverified'> => {
    try {
      const { deletionCancelled } = await client.signIn(credentials);
      useUnverified.setState({ credentials: null });
      carryEmail(undefined);
      if (deletionCancelled) toast("Welcome back. Your account won't be deleted.");
      return 'signed-in';
    } catch (error) {
      if (!(error instanceof RequestError && error.code === 'unverified')) throw error;
      useUnverified.setState({ credentials });
      return 'unverified';
    }
  };
}
