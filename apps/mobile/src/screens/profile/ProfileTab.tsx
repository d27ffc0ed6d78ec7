import { ScrollView } from 'react-native';
import { AppBar, Avatar, Badge, Button, ListRow, Portrait, SectionLabel } from '../../components';
import { useAppNavigation } from '../../navigation/params';
import { useMe, useOutbox } from '../../store';

export function ProfileTab() {
  const navigation = useAppNavigation();
  const me = useMe();
  const unsent = useOutbox();
  return (
    <>
      <AppBar home title="Profile" />
      <ScrollView>
        <Portrait
          picture={<Avatar name={me.display_name} of={me} size="large" />}
          name={me.display_name}
          facts={me.email}
          about={me.bio}
        >
          <Button
            label="Edit profile"
            icon="edit"
            variant="outline"
            onPress={() => navigation.navigate('EditProfile')}
          />
        </Portrait>
        <SectionLabel>Yours</SectionLabel>
        <ListRow
          icon="mail"
          title="Invitations"
          chevron
          onPress={() => navigation.navigate('Invitations')}
        />
        <ListRow
          icon="outbox"
          title="Outbox"
          trailing={<Badge count={unsent.length} />}
          chevron
          onPress={() => navigation.navigate('Outbox')}
        />
        <ListRow
          icon="settings"
          title="Settings"
          chevron
          onPress={() => navigation.navigate('Settings')}
        />
      </ScrollView>
    </>
  );
}
