import { Linking, Platform } from 'react-native';
import { Button, toastError } from '../../components';
import { phoneAppUrl, type AppLink } from '../../navigation/app-links';
import { useSession } from '../../store';

/** In a browser, hands the link that opened this page to the phone app. */
export function OpenInApp({ kind, secret }: Omit<AppLink, 'server'>) {
  const { serverUrl } = useSession();
  if (Platform.OS !== 'web' || !secret) return null;
  const url = phoneAppUrl({ kind, secret, server: serverUrl });
  return (
    <Button
      label="Open in app"
      variant="bare"
      onPress={() => void Linking.openURL(url).catch(toastError)}
    />
  );
}
