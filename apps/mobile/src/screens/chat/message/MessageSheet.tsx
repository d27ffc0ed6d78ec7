import { describeFiles, findLinks, toQuote, type Message } from '@pgc/shared';
import { useState } from 'react';
import { filesOf } from '../../../attachments/sent-file';
import {
  confirmThen,
  dayAndTime,
  OptionRow,
  Sheet,
  Text,
  toast,
  toastError,
  useNow,
} from '../../../components';
import { useSaveFiles } from '../../../components/media/use-save-files';
import { copyText } from '../../../native/clipboard';
import { shareText } from '../../../native/share';
import { useAppNavigation } from '../../../navigation/params';
import type { Forwardable } from '../../../outbox/jobs/forward';
import { useAccount, useCanModerate, useCanWriteIn } from '../../../store';
import { AddToAlbumSheet } from '../../albums/AddToAlbumSheet';
import { jobChoices, type Choice } from '../../outbox/job-choices';
import { nounOf, summarise, type JobGroup } from '../../outbox/job-wording';
import { MessageExcerpt } from '../MessageExcerpt';
import { startEditing, startReply } from '../composer/editing';
import { isStored, type ChatItem } from '../timeline/rows';
import { hasSeveralParts, PartsSheet, type PartsAction } from './PartsSheet';
import { ReactionPicker } from './ReactionPicker';
import { useUnsentEdit } from './use-unsent-edit';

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

async function shareWords(text: string) {
  const outcome = await shareText(text);
  if (outcome.status === 'copied') toast('Copied. Paste it into the other app.');
  if (outcome.status === 'failed') toastError(outcome.message);
}

/** Unlike a reply's quote, it names the files too. */
function Subject({ message }: { message: Message }) {
  const quote = toQuote(message);
  const excerpt = [describeFiles(message.attachments), quote.excerpt].filter(Boolean).join(' · ');
  return (
    <MessageExcerpt
      conversationId={message.conversation_id}
      quote={{ ...quote, excerpt }}
      detail={dayAndTime(message.created_at, useNow())}
    />
  );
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
      <Text color="muted" align="left" numberOfLines={2}>
        {summarise(jobs)}
      </Text>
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
  const [choosingPart, setChoosingPart] = useState<PartsAction>();
  const { save, share } = useSaveFiles();
  const { body } = useUnsentEdit(message) ?? message;
  const { attachments } = message;
  const canWrite = useCanWriteIn(message.conversation_id);
  const own = message.sender_id === userId;
  const photoIds = attachments.filter(({ kind }) => kind === 'photo').map(({ id }) => id);

  const filesIn = (part: Forwardable) => filesOf({ ...message, ...part });
  const onlyFiles = { body: '', attachments };
  const actions: (PartsAction | false)[] = [
    {
      icon: 'forwardMessage',
      title: 'Forward',
      whole: { body, attachments },
      run: (part) => navigation.navigate('Forward', part),
    },
    attachments.length > 0 && {
      icon: 'download',
      title: 'Save',
      whole: onlyFiles,
      run: (part) => save(filesIn(part)),
    },
    {
      icon: 'share',
      title: 'Share',
      whole: onlyFiles,
      run: (part) => (attachments.length > 0 ? share(filesIn(part)) : void shareWords(body)),
    },
  ];
  function begin(action: PartsAction) {
    if (hasSeveralParts(action.whole)) return setChoosingPart(action);
    onClose();
    action.run(action.whole);
  }

  const reply = () => startReply(drafts, message);
  const edit = () => startEditing(drafts, { ...message, body });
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
  if (choosingPart) return <PartsSheet message={message} action={choosingPart} onClose={onClose} />;
  return (
    <Sheet title="Message" onClose={onClose}>
      <Subject message={{ ...message, body }} />
      <ReactionPicker message={message} onDone={onClose} />
      <Choices
        choices={[
          canWrite && { icon: 'reply', title: 'Reply', run: reply },
          canWrite && own && { icon: 'edit', title: 'Edit', run: edit },
        ]}
        onChosen={onClose}
      />
      {actions.map(
        (action) =>
          action && (
            <OptionRow
              key={action.title}
              icon={action.icon}
              title={action.title}
              onPress={() => begin(action)}
            />
          ),
      )}
      <Choices choices={copyChoices(body)} onChosen={onClose} />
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
