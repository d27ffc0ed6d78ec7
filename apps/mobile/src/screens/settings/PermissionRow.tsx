import { ListRow, toastError } from '../../components';
import { openSystemSettings } from '../../native/system-settings';
import { useAccount } from '../../store';
import { useNotificationPermission } from './use-notification-permission';

/** The one thing worth doing about the system's permission: ask, repair or try it out. */
export function PermissionRow() {
  const { push } = useAccount();
  const { permission, ask } = useNotificationPermission();

  switch (permission) {
    case 'undecided':
      return (
        <ListRow
          icon="alert"
          title="Turn on notifications"
          subtitle="This device hasn't allowed them yet"
          onPress={ask}
        />
      );
    case 'denied':
      return (
        <ListRow
          icon="bellOff"
          title="Notifications off in system settings"
          subtitle={
            openSystemSettings ? 'Tap to allow them' : "Allow them in your browser's site settings"
          }
          onPress={
            openSystemSettings ? () => void openSystemSettings?.().catch(toastError) : undefined
          }
        />
      );
    case 'granted':
      return (
        <ListRow
          icon="send"
          title="Send a test notification"
          onPress={() => void push.sendTest().catch(toastError)}
        />
      );
    default:
      return null;
  }
}
