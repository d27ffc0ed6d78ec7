import { ListRow, toastError } from '../../components';
import type { AppKind, NotificationPermission } from '../../native/ports';
import { openSystemSettings } from '../../native/system-settings';
import { useAccount } from '../../store';

interface PermissionRowProps {
  appKind: AppKind;
  permission: NotificationPermission;
  ask: () => void;
}

/** The one thing worth doing about the system's permission: ask, repair or try it out. */
export function PermissionRow({ appKind, permission, ask }: PermissionRowProps) {
  const { push } = useAccount();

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
    case 'unsupported':
      return (
        <ListRow
          icon="bellOff"
          title="This browser can't show notifications"
          subtitle={
            appKind === 'iphone-tab'
              ? 'Tap Share, then Add to Home Screen, and open the app from there'
              : undefined
          }
        />
      );
  }
}
