import { endpoints } from '@pgc/shared';
import { Text } from '../../components';
import { device } from '../../native/device';
import { useEndpoint, usePreferences } from '../../store';
import { makeStyles } from '../../theme';
import { PermissionRow } from './PermissionRow';
import { StayConnectedRows } from './StayConnectedRows';
import { useNotificationPermission } from './use-notification-permission';
import { describeWhenClosed } from './when-closed';

/** What this device may show, and what it gets when the app is closed. */
export function DeviceNotifications() {
  const styles = useStyles();
  const { permission, ask } = useNotificationPermission();
  const { data: prefs } = useEndpoint(endpoints.getNotificationPrefs);
  const { stayConnected: staysConnected } = usePreferences();
  const { appKind } = device.notifier;
  if (!permission) return null;
  return (
    <>
      <PermissionRow appKind={appKind} permission={permission} ask={ask} />
      {device.background.canStayConnected && (permission === 'granted' || staysConnected) && (
        <StayConnectedRows />
      )}
      {prefs && (
        <Text color="muted" style={styles.sentence}>
          {describeWhenClosed({ appKind, permission, staysConnected, prefs })}
        </Text>
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  sentence: { paddingHorizontal: space.lg, paddingTop: space.md },
}));
