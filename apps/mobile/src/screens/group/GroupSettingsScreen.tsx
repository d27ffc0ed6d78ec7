import { endpoints, type Group } from '@pgc/shared';
import { ScrollView } from 'react-native';
import {
  AppBar,
  Avatar,
  Badge,
  Button,
  confirmThen,
  countOf,
  isolate,
  ListRow,
  Loaded,
  Portrait,
  Screen,
  SectionLabel,
  SwitchRow,
} from '../../components';
import { useAppNavigation, type ScreenProps } from '../../navigation/params';
import { useEndpointMutation, useOutbox } from '../../store';
import { countUnsent } from '../outbox/job-wording';
import { useNotificationPrefs } from '../settings/use-notification-prefs';
import { joinModes } from './group-wording';
import { useGroup } from './use-group';

const TITLE = 'Group settings';
const standing = { owner: "You're the owner", admin: "You're an admin", member: "You're a member" };

export function GroupSettingsScreen({ route }: ScreenProps<'GroupSettings'>) {
  const query = useGroup(route.params.groupId);
  return (
    <Loaded title={TITLE} query={query}>
      {(group) => <GroupSettings group={group} />}
    </Loaded>
  );
}

function GroupSettings({ group }: { group: Group }) {
  const navigation = useAppNavigation();
  const { prefs, setMuted } = useNotificationPrefs();
  const { id: groupId, conversation_id: conversationId, name, role } = group;
  const isAdmin = role !== 'member';

  return (
    <Screen>
      <AppBar title={TITLE} />
      <ScrollView>
        <Portrait
          picture={<Avatar name={name} of={group} size="large" />}
          name={name}
          facts={`${joinModes[group.join_mode].title} · ${standing[role]}`}
          about={group.description}
        >
          {isAdmin && (
            <Button
              label="Invite people"
              icon="invite"
              onPress={() => navigation.navigate('GroupInvites', { groupId })}
            />
          )}
        </Portrait>

        <SectionLabel>People</SectionLabel>
        <ListRow
          icon="group"
          title="Members"
          subtitle={countOf(group.member_count, 'person', 'people')}
          chevron
          onPress={() => navigation.navigate('Members', { groupId })}
        />
        {isAdmin && (
          <ListRow
            icon="clock"
            title="Join requests"
            trailing={<Badge count={group.request_count} />}
            chevron
            onPress={() => navigation.navigate('JoinRequests', { groupId })}
          />
        )}

        <SectionLabel>Group</SectionLabel>
        {isAdmin && (
          <ListRow
            icon="edit"
            title="Edit group"
            chevron
            onPress={() => navigation.navigate('EditGroup', { groupId })}
          />
        )}
        <ListRow
          icon="folder"
          title="Shared photos, files and links"
          chevron
          onPress={() => navigation.navigate('Shared', { conversationId })}
        />
        <SwitchRow
          icon="bellOff"
          title="Mute"
          subtitle="No notifications, even for mentions"
          disabled={!prefs}
          value={prefs?.muted_group_ids.includes(groupId) ?? false}
          onChange={(muted) => setMuted(groupId, muted)}
        />

        <SectionLabel>Leaving</SectionLabel>
        {role === 'owner' ? (
          <>
            <ListRow
              icon="key"
              title="Transfer ownership"
              subtitle="An owner hands the group over before leaving"
              chevron
              onPress={() => navigation.navigate('TransferGroup', { groupId })}
            />
            <ListRow
              icon="trash"
              title="Delete group"
              destructive
              onPress={() => navigation.navigate('DeleteGroup', { groupId })}
            />
          </>
        ) : (
          <LeaveRow group={group} />
        )}
      </ScrollView>
    </Screen>
  );
}

function LeaveRow({ group }: { group: Group }) {
  const navigation = useAppNavigation();
  const leaveGroup = useEndpointMutation(endpoints.leaveGroup);
  const unsent = useOutbox(group.conversation_id, group.id);
  const warning = unsent.length > 0 ? ` ${countUnsent(unsent)} won't go out.` : '';
  const invites = group.role === 'admin' ? ' The invite codes you made stop working.' : '';
  const leave = () =>
    confirmThen(
      {
        title: `Leave ${isolate(group.name)}?`,
        message: `What you sent stays in the group. You'll need an invite to come back.${invites}${warning}`,
        action: 'Leave',
      },
      async () => {
        await leaveGroup.run({ params: { id: group.id } });
        navigation.popToTop();
      },
    );
  return <ListRow icon="leave" title="Leave group" destructive onPress={leave} />;
}
