import { endpoints, type Person } from '@pgc/shared';
import {
  AppBar,
  Avatar,
  Button,
  IconButton,
  isolate,
  ListRow,
  Screen,
  toastError,
} from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useConversation, useEndpointMutation, useMe } from '../../store';
import { SearchButton } from '../search/SearchButton';
import { ChatView } from './ChatView';
import { MissingChat } from './MissingChat';

export function DirectScreen({ navigation, route }: ScreenProps<'Direct'>) {
  const { conversationId, seq } = route.params;
  const peer = useConversation(conversationId, (chat) => chat.peer);
  const erased = useConversation(conversationId, (chat) => chat.peer_erased);
  const blockedIds = useMe().blocked_user_ids;
  if (!peer) {
    return (
      <MissingChat title="This chat isn't available" message="Only its two people can open it." />
    );
  }

  const { display_name: name } = peer;
  return (
    <Screen>
      <AppBar
        title={name}
        subtitle="Direct"
        avatar={<Avatar name={name} of={peer} />}
        titleAction={{
          label: 'Profile',
          onPress: () => navigation.push('Person', { userId: peer.id }),
        }}
      >
        <SearchButton conversationId={conversationId} />
        <IconButton
          icon="folder"
          label="Shared"
          onPress={() => navigation.navigate('Shared', { conversationId })}
        />
      </AppBar>
      <ChatView
        conversationId={conversationId}
        seq={seq}
        onJumped={() => navigation.replaceParams({ conversationId })}
        closedNote={
          erased ? <ErasedNote /> : blockedIds.includes(peer.id) && <BlockedNote peer={peer} />
        }
      />
    </Screen>
  );
}

function ErasedNote() {
  return (
    <ListRow
      icon="lock"
      title="This account was deleted"
      subtitle="Nothing more can be sent here"
    />
  );
}

function BlockedNote({ peer }: { peer: Person }) {
  const { run, pending } = useEndpointMutation(endpoints.unblock);
  const unblock = () => void run({ params: { id: peer.id } }).catch(toastError);
  return (
    <ListRow
      icon="block"
      title={`You blocked ${isolate(peer.display_name)}`}
      subtitle="Neither of you can write here"
      actions={
        <Button label="Unblock" variant="outline" compact busy={pending} onPress={unblock} />
      }
    />
  );
}
