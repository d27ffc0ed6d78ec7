import type { Attachment, Message } from '@pgc/shared';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { filesOf } from '../../../attachments/sent-file';
import { useMe } from '../../../store';
import { useViewer } from '../../viewer/use-viewer';

/** Opens a photo in the viewer, which then swipes through those of the loaded messages. */
export function useChatViewer(messages: Message[], chatGroupId?: string) {
  const blockedIds = useMe().blocked_user_ids;
  const [tapped, setTapped] = useState<Pick<Attachment, 'id'>>();

  const source = useMemo(() => {
    const isShown = ({ sender_id, attachments }: Message) =>
      !blockedIds.includes(sender_id) || attachments.some(({ id }) => id === tapped?.id);
    const photos = messages
      .filter(isShown)
      .flatMap(filesOf)
      .filter(({ kind }) => kind === 'photo');
    return { photos, chatGroupId };
  }, [messages, blockedIds, tapped, chatGroupId]);

  const openViewer = useViewer(source);
  const open = useEffectEvent((id: string) =>
    openViewer(source.photos.findIndex((photo) => photo.id === id)),
  );
  useEffect(() => tapped && open(tapped.id), [tapped]);

  return useMemo(
    () =>
      ({ id }: Attachment) =>
        setTapped({ id }),
    [],
  );
}
