import { typeOfName, type Conversation } from '@pgc/shared';
import { useEffect } from 'react';
import { AppBar, Screen, toast, toastError } from '../../components';
import type { PickedFile } from '../../native/ports';
import type { ScreenProps } from '../../navigation/params';
import { contentOf, takeShares, useWaitingShares } from '../../navigation/waiting-shares';
import { useAccount } from '../../store';
import { ChatPicker } from './ChatPicker';
import { ContentSummary } from './ContentSummary';

const guessAt = ({ name }: PickedFile) => ({
  name: name ?? 'File',
  kind: typeOfName(name ?? '')?.kind ?? 'document',
});

/** Puts what another app shared in the draft of a chat. Leaving without a choice dismisses it. */
export function ShareInScreen({ navigation }: ScreenProps<'ShareIn'>) {
  const { drafts } = useAccount();
  const { shares } = useWaitingShares();
  const { text, files } = contentOf(shares);
  const isWaiting = shares.length > 0;

  useEffect(
    () => navigation.addListener('beforeRemove', () => void takeShares().catch(toastError)),
    [navigation],
  );
  // A browser's Forward button can lead back here.
  useEffect(() => {
    if (!isWaiting) navigation.goBack();
  }, [isWaiting, navigation]);

  function choose({ id, group }: Conversation) {
    takeShares((content) => drafts.add(id, content)).catch(toastError);
    if (drafts.get(id).editing) toast('Finish your edit to see what you shared');
    if (group) navigation.popTo('Group', { groupId: group.id, screen: 'Chat' });
    else navigation.popTo('Direct', { conversationId: id });
  }

  return (
    <Screen>
      <AppBar title="Share to" subtitle="You send it from the chat" />
      <ContentSummary text={text} files={files.map(guessAt)} />
      <ChatPicker onPress={choose} />
    </Screen>
  );
}
