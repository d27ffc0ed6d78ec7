import { endpoints, type Profile } from '@pgc/shared';
import { ScrollView } from 'react-native';
import {
  AppBar,
  Avatar,
  Button,
  confirmThen,
  GroupRow,
  isolate,
  ListRow,
  Loaded,
  Portrait,
  Screen,
  SectionLabel,
  toastError,
} from '../../components';
import { useAppNavigation, type ScreenProps } from '../../navigation/params';
import { useOpenChat } from '../../navigation/use-open-target';
import { useEndpoint, useEndpointMutation, useMe, usePerson } from '../../store';
import { useDirectThread } from '../home/use-direct-thread';

const TITLE = 'Profile';

export function PersonScreen({ route }: ScreenProps<'Person'>) {
  const { userId } = route.params;
  const query = useEndpoint(endpoints.getProfile, { params: { id: userId } });
  const known = usePerson(userId);

  // Someone who left is still named beside their old messages, but their profile is closed.
  if (query.error?.status === 404 && known) {
    return (
      <Screen>
        <AppBar title={TITLE} />
        <Portrait
          picture={<Avatar name={known.display_name} of={known} size="large" />}
          name={known.display_name}
          facts="No longer in any of your groups"
        />
      </Screen>
    );
  }
  return (
    <Loaded title={TITLE} query={query}>
      {(profile) => <PersonDetails profile={profile} />}
    </Loaded>
  );
}

function PersonDetails({ profile }: { profile: Profile }) {
  const navigation = useAppNavigation();
  const openChat = useOpenChat();
  const { threadWith, pending } = useDirectThread();
  const isMe = useMe().id === profile.id;
  const { display_name: name, shared_groups: groups, blocked } = profile;

  function message() {
    threadWith(profile.id).then(
      ({ id }) => openChat({ conversation_id: id, group_id: null }),
      toastError,
    );
  }

  return (
    <Screen>
      <AppBar title={TITLE} />
      <ScrollView>
        <Portrait
          picture={<Avatar name={name} of={profile} size="large" />}
          name={name}
          facts={blocked ? 'You blocked this person' : undefined}
          about={profile.bio}
        >
          {!isMe && !blocked && (
            <Button label="Message" icon="chat" busy={pending} onPress={message} />
          )}
        </Portrait>
        {groups.length > 0 && <SectionLabel>{isMe ? 'Your groups' : 'Shared groups'}</SectionLabel>}
        {groups.map((group) => (
          <GroupRow
            key={group.id}
            group={group}
            chevron
            onPress={() =>
              navigation.navigate('Group', { groupId: group.id, screen: 'Chat' }, { pop: true })
            }
          />
        ))}
        {!isMe && <Blocking profile={profile} />}
      </ScrollView>
    </Screen>
  );
}

function Blocking({ profile: { id, display_name: name, blocked } }: { profile: Profile }) {
  const block = useEndpointMutation(endpoints.block);
  const unblock = useEndpointMutation(endpoints.unblock);

  function toggle() {
    if (blocked) return void unblock.run({ params: { id } }).catch(toastError);
    confirmThen(
      {
        title: `Block ${isolate(name)}?`,
        message:
          "Neither of you can message the other directly. In groups, what they send is folded away and won't notify you.",
        action: 'Block',
      },
      () => block.run({ params: { id } }),
    );
  }

  return (
    <>
      <SectionLabel>Safety</SectionLabel>
      <ListRow
        icon="block"
        title={blocked ? 'Unblock' : 'Block'}
        destructive={!blocked}
        onPress={toggle}
      />
    </>
  );
}
