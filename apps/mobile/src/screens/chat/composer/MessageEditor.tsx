import { toQuote } from '@pgc/shared';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { MessageBar, toastError } from '../../../components';
import { useSheetIsOpen } from '../../../components/Sheet';
import type { Editing } from '../../../outbox/draft';
import { useAccount, useJobs } from '../../../store';
import { MessageExcerpt } from '../MessageExcerpt';
import { Strip } from './Strip';
import { leaveEditing } from './editing';

/** Stands in for the composer while a sent message is edited. The draft waits beneath it. */
export function MessageEditor({ message, text }: Editing) {
  const { conversation_id: conversationId } = message;
  const { drafts, outbox } = useAccount();
  const unsentEdits = useJobs('edit', message.id);
  const field = useRef<TextInput>(null);
  const [wasFocused, setWasFocused] = useState(false);
  const hasFiles = message.attachments.length > 0;

  // The field can take the focus only once the sheet that offered Edit has gone.
  const covered = useSheetIsOpen();
  useEffect(() => {
    if (!covered && !wasFocused) field.current?.focus();
  }, [covered, wasFocused]);

  async function save() {
    const isChanged = text.trim() !== message.body || unsentEdits.length > 0;
    if (isChanged) await outbox.editMessage(message, text);
    await drafts.update(conversationId, { editing: null });
  }

  const cancel = () => leaveEditing(drafts, conversationId);
  return (
    <>
      <Strip dismiss={{ label: 'Cancel editing', onPress: cancel }}>
        <MessageExcerpt conversationId={conversationId} quote={toQuote(message)} detail="Editing" />
      </Strip>
      <MessageBar
        label="Edit message"
        placeholder={hasFiles ? 'add a caption' : 'message'}
        fieldRef={field}
        value={text}
        selection={wasFocused ? undefined : { start: text.length, end: text.length }}
        onFocus={() => setWasFocused(true)}
        onChangeText={(typed) =>
          void drafts.update(conversationId, { editing: { message, text: typed } })
        }
        sendButton={{ icon: 'check', label: 'Save changes' }}
        canSend={text.trim() !== '' || hasFiles}
        onSend={() => void save().catch(toastError)}
      />
    </>
  );
}
