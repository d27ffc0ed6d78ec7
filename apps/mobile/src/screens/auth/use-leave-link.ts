import { useAppNavigation } from '../../navigation/params';
import { useSession } from '../../store';

/** Leaves a mail link's page for good: to Home when signed in, else to the screen named. */
export function useLeaveLink() {
  const navigation = useAppNavigation();
  const { account } = useSession();
  return (name: 'SignIn' | 'Forgot') =>
    account
      ? navigation.popToTop()
      : navigation.reset({ index: 1, routes: [{ name: 'Welcome' }, { name }] });
}
