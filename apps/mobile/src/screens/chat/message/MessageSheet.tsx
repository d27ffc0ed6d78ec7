import { findLinks, toQuote, type Message } from '@pgc/shared';
import { useState } from 'react';
import { confirmThen, OptionRow, Sheet, Text, toast, toastError } from '../../../components';
import { copyText } from '../../../native/clipboard';
import { useAppNavigation } from '../../../navigation/params';
import { useAccount, useCanModerate } from '../../../store';
import { AddToAlbumSheet } from '../../albums/AddToAlbumSheet';
import { jobChoices, type Choice } from '../../outbox/job-choices';
import { nounOf, type JobGroup } from '../../outbox/job-wording';
import { isStored, type ChatItem } from '../timeline/rows';
import { ReactionPicker } from './ReactionPicker';

const copier = (text: string) => () => void copyText(text).then(() => toast('Copied'), toastError);

function copyChoices(body: string): Choice[] {
  if (!body) return [];
  const urls = new Set(findLinks(body).map(({ url }) => url));
  return [
    { icon: 'copy', title: 'Copy text', run: copier(body) },
    ...[...urls].map((url): Choice => ({
      icon: 'link',
      title: 'Copy link',
      subtitle: url,
      run: copier(url),
    })),
  ];
}

interface MessageSheetProps {
  item: ChatItem;
  groupId?: string;
  onClose: () => void;
}

export function MessageSheet({ item, groupId, onClose }: MessageSheetProps) {
  if (isStored(item)) return <StoredSheet message={item} groupId={groupId} onClose={onClose} />;
  return <UnsentSheet jobs={[item]} onClose={onClose} />;
}

export function UnsentSheet({ jobs, onClose }: { jobs: JobGroup; onClose: () => void }) {
  const choices = [...copyChoices(jobs[0].body), ...jobChoices(useAccount(), jobs)];
  return (
    <Sheet title={`Unsent ${nounOf(jobs)}`} onClose={onClose}>
      <Choices choices={choices} onChosen={onClose} />
    </Sheet>
  );
}

function StoredSheet({
  message,
  groupId,
  onClose,
}: Omit<MessageSheetProps, 'item'> & { message: Message }) {
  const navigation = useAppNavigation();
  const { chats, drafts, userId } = useAccount();
  const canModerate = useCanModerate(groupId);
  const [choosingAlbum, setChoosingAlbum] = useState(false);
  const own = message.sender_id === userId;
  const photoIds = message.attachments.filter(({ kind }) => kind === 'photo').map(({ id }) => id);

  const reply = () => void drafts.update(message.conversation_id, { reply: toQuote(message) });
  const showSender = () => navigation.push('Person', { userId: message.sender_id });
  function askToDelete() {
    const warning = 'Its text and files are removed for everyone, for good.';
    confirmThen({ title: 'Delete this message?', message: warning, action: 'Delete' }, () =>
      chats.deleteMessage(message),
    );
  }

  if (choosingAlbum && groupId) {
    return <AddToAlbumSheet groupId={groupId} photoIds={photoIds} onClose={onClose} />;
  }
  if (message.deleted) {
    return (
      <Sheet title="Message" onClose={onClose}>
        <Text color="muted">This message was deleted.</Text>
      </Sheet>
    );
  }
  return (
    <Sheet title="Message" onClose={onClose}>
      <ReactionPicker message={message} onDone={onClose} />
      <Choices
        choices={[{ icon: 'reply', title: 'Reply', run: reply }, ...copyChoices(message.body)]}
        onChosen={onClose}
      />
      {groupId && photoIds.length > 0 && (
        <OptionRow icon="album" title="Add to album" onPress={() => setChoosingAlbum(true)} />
      )}
      <Choices
        choices={[
          !own && { icon: 'person', title: 'View profile', run: showSender },
          (own || canModerate) && {
            icon: 'trash',
            title: 'Delete',
            destructive: true,
            run: askToDelete,
          },
        ]}
        onChosen={onClose}
      />
    </Sheet>
  );
}

function Choices({ choices, onChosen }: { choices: (Choice | false)[]; onChosen: () => void }) {
  return choices.map(
    (choice, index) =>
      choice && (
        <OptionRow
          key={index}
          icon={choice.icon}
          title={choice.title}
          subtitle={choice.subtitle}
          destructive={choice.destructive}
          onPress={() => {
            onChosen();
            choice.run();
          }}
        />
      ),
  );
}
