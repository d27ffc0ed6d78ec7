import type { SentFile } from '../../attachments/sent-file';
import { Action, ActionBar } from '../../components/ActionBar';
import { useSaveFiles } from '../../components/media/use-save-files';
import { useOpenChat } from '../../navigation/use-open-target';
import { PassOnActions } from '../selection/PassOnActions';
import type { ViewerSource } from './use-viewer';

interface PhotoActionsProps {
  source: ViewerSource;
  photo: SentFile;
  index: number;
}

export function PhotoActions({ source, photo, index }: PhotoActionsProps) {
  const { save, share } = useSaveFiles();
  const openChat = useOpenChat();
  const {
    origin,
    holders: [chatId],
  } = photo.referrer;
  const { chatGroupId = null } = source;
  return (
    <ActionBar>
      <Action icon="download" label="Save" onPress={() => save([photo])} />
      <Action icon="share" label="Share" onPress={() => share([photo])} />
      <PassOnActions files={[photo]} albumGroupId={source.chatGroupId} />
      {origin && chatId && (
        <Action
          icon="chat"
          label="Show in chat"
          onPress={() =>
            openChat({ conversation_id: chatId, group_id: chatGroupId, seq: origin.seq })
          }
        />
      )}
      {source.actionsFor?.(index).map((action) => (
        <Action key={action.label} {...action} />
      ))}
    </ActionBar>
  );
}
