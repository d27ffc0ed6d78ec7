import { endpoints } from '@pgc/shared';
import { Linking, Platform } from 'react-native';
import { Button, toastError } from '../../components';
import { phoneAppUrl, type AppLink } from '../../navigation/app-links';
import { useSession } from '../../store';
import { usePublicCall } from './use-public-call';

type LinkProps = Omit<AppLink, 'server'>;

/** In a browser, hands the link that opened this page to the phone app, if the host has one. */
export function OpenInApp(link: LinkProps) {
  return Platform.OS === 'web' && link.secret ? <PhoneAppButton {...link} /> : null;
}

function PhoneAppButton({ kind, secret }: LinkProps) {
  const { serverUrl } = useSession();
  const { data: server } = usePublicCall((api) => api.call(endpoints.getServerInfo));
  if (!server?.phone_app) return null;
  const url = phoneAppUrl({ kind, secret, server: serverUrl });
  return (
    <Button
      label="Open in app"
      variant="bare"
      onPress={() => void Linking.openURL(url).catch(toastError)}
    />
  );
}
