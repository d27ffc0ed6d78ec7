import { endpoints, formatSize } from '@pgc/shared';
import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import {
  AppBar,
  Button,
  confirmThen,
  ListRow,
  Screen,
  SectionLabel,
  Segments,
  toastError,
} from '../../components';
import { hostOf } from '../../navigation/app-links';
import type { ScreenProps } from '../../navigation/params';
import { useAccount, useClient, usePreferences } from '../../store';
import { makeStyles } from '../../theme';
import { DeviceNotifications } from './DeviceNotifications';
import { LinkPreviewsRow } from './LinkPreviewsRow';
import { useUnsentWarning } from './use-unsent-warning';

const themes = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const textScales = [
  { value: null, label: 'System' },
  ...[1, 1.25, 1.5, 2].map((value) => ({ value, label: `${value * 100}%` })),
];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const styles = useStyles();
  const preferences = usePreferences();
  const { serverUrl } = useAccount();
  return (
    <Screen>
      <AppBar title="Settings" />
      <ScrollView>
        <SectionLabel>Notifications</SectionLabel>
        <ListRow
          icon="bell"
          title="Notification preferences"
          chevron
          onPress={() => navigation.navigate('Notifications')}
        />
        <DeviceNotifications />

        <SectionLabel>Appearance</SectionLabel>
        <View style={styles.inset}>
          <Segments
            label="Appearance"
            options={themes}
            value={preferences.theme}
            onChange={(theme) => preferences.update({ theme })}
          />
        </View>

        <SectionLabel>Text size</SectionLabel>
        <View style={styles.inset}>
          <Segments
            label="Text size"
            options={textScales}
            value={preferences.textScale}
            onChange={(textScale) => preferences.update({ textScale })}
          />
        </View>

        <SectionLabel>On this device</SectionLabel>
        <FileCacheRow />
        <ListRow icon="server" title="Server" subtitle={hostOf(serverUrl)} />

        <SectionLabel>Account</SectionLabel>
        <LinkPreviewsRow />
        <ListRow
          icon="lock"
          title="Change password"
          chevron
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="block"
          title="Blocked users"
          chevron
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <SignOutRows />
        <ListRow
          icon="trash"
          title="Delete account"
          destructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ScrollView>
    </Screen>
  );
}

function FileCacheRow() {
  const { fileCache } = useAccount();
  const [bytes, setBytes] = useState(0);
  useEffect(() => void fileCache.size().then(setBytes, toastError), [fileCache]);

  const clear = () =>
    confirmThen(
      {
        title: 'Clear downloaded files?',
        message:
          'They stay on the server and download again when you open them. What you keep offline stays, and so does anything unsent.',
        action: 'Clear',
      },
      async () => {
        await fileCache.evictAll();
        setBytes(await fileCache.size());
      },
    );

  return (
    <ListRow
      icon="download"
      title="Downloaded files"
      subtitle={bytes > 0 ? `${formatSize(bytes)} kept for offline use` : 'None kept'}
      actions={
        bytes > 0 && (
          <Button
            label="Clear"
            spokenLabel="Clear downloaded files"
            variant="bare"
            compact
            onPress={clear}
          />
        )
      }
    />
  );
}

function SignOutRows() {
  const client = useClient();
  const { api } = useAccount();
  const warning = useUnsentWarning();
  const action = warning ? 'Discard and sign out' : 'Sign out';

  const signOut = () =>
    confirmThen(
      {
        title: 'Sign out?',
        message: `${warning}Drafts, and the chats and files saved on this device, are removed from it.`,
        action,
      },
      () => client.signOut(),
    );
  const signOutEverywhere = () =>
    confirmThen(
      {
        title: 'Sign out of all devices?',
        message: `${warning}Every phone and browser is signed out, this one too.`,
        action,
      },
      async () => {
        await api.call(endpoints.signOutEverywhere);
        await client.signOut();
      },
    );

  return (
    <>
      <ListRow icon="leave" title="Sign out" onPress={signOut} />
      <ListRow icon="shield" title="Sign out of all devices" onPress={signOutEverywhere} />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ inset: { paddingHorizontal: space.lg } }));
