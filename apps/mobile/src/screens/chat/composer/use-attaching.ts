import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { toastError } from '../../../components';
import { useFilePicker } from '../../../components/media/use-file-picker';
import { onIncomingFiles } from '../../../native/incoming-files';
import type { PickedFile } from '../../../native/ports';
import { useAccount } from '../../../store';

/** Takes picked, pasted and dropped files into the draft. */
export function useAttaching(conversationId: string) {
  const { drafts } = useAccount();
  const focused = useIsFocused();
  const [dragging, setDragging] = useState(false);

  const attach = (picked: PickedFile[]) =>
    void drafts.addFiles(conversationId, picked).catch(toastError);

  const onIncoming = useEffectEvent(attach);
  useEffect(() => {
    if (focused)
      return onIncomingFiles({ onFiles: (files) => onIncoming(files), onDragging: setDragging });
  }, [focused]);

  const picker = useFilePicker({ title: 'Attach', withDocuments: true, onPicked: attach });
  return { ...picker, dragging };
}
