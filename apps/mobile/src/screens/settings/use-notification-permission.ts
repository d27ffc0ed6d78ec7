import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { toastError } from '../../components';
import { device } from '../../native/device';
import { useAccount } from '../../store';
import { useStayConnected } from './use-stay-connected';

/** What the system allows. It is read again on returning, since it is changed outside the app. */
export function useNotificationPermission() {
  const { push } = useAccount();
  const { offerToStayConnected } = useStayConnected();
  const [permission, setPermission] = useState<Awaited<ReturnType<typeof push.permission>>>();

  useFocusEffect(
    useCallback(() => {
      const read = () => void push.permission().then(setPermission, toastError);
      read();
      return device.foreground.subscribe(read);
    }, [push]),
  );

  async function ask() {
    const answer = await push.requestPermission();
    setPermission(answer);
    if (answer === 'granted') await offerToStayConnected();
  }

  return { permission, ask: () => void ask().catch(toastError) };
}
