import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { toastError } from '../../../components';
import { describeRefusal } from '../../../components/media/describe-refusal';
import { useFilePicker } from '../../../components/media/use-file-picker';
import { onIncomingFiles } from '../../../native/incoming-files';
import type { PickedFile } from '../../../native/ports';
import { useAccount } from '../../../store';

/** Takes picked, pasted and dropped files into the draft, and keeps the reasons for refusing any. */
export function useAttaching(conversationId: string) {
  const { drafts } = useAccount();
  const focused = useIsFocused();
  const [refusals, setRefusals] = useState<string[]>([]);
  const [dragging, setDragging] = useState(false);

  function attach(picked: PickedFile[]) {
    drafts
      .addFiles(conversationId, picked)
      .then((refused) => setRefusals((earlier) => [...earlier, ...refused.map(describeRefusal)]))
      .catch(toastError);
  }

  const onIncoming = useEffectEvent(attach);
  useEffect(() => {
    if (focused)
      return onIncomingFiles({ onFiles: (files) => onIncoming(files), onDragging: setDragging });
  }, [focused]);

  const picker = useFilePicker({ title: 'Attach', withDocuments: true, onPicked: attach });
  const clearRefusals = () => setRefusals((earlier) => (earlier.length > 0 ? [] : earlier));
  return { ...picker, dragging, refusals, clearRefusals };
}
