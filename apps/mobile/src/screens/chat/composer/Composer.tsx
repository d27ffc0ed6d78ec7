import type { Person } from '@pgc/shared';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, type TextInput } from 'react-native';
import { OFFLINE_MESSAGE } from '../../../api/request-error';
import { IconButton, MessageBar, Notice, toast, toastError } from '../../../components';
import { Tray } from '../../../components/media/Tray';
import { useSheetIsOpen } from '../../../components/Sheet';
import { useAccount, useDraft, useOverallProgress } from '../../../store';
import { makeStyles } from '../../../theme';
import { QuoteText } from '../QuoteText';
import { DraftPreview } from './DraftPreview';
import { completeMention, mentionQueryAt } from './mention-query';
import { MentionList } from './MentionList';
import { ProgressStrip, Strip } from './Strip';
import { useAttaching } from './use-attaching';

export function Composer({
  conversationId,
  groupId,
}: {
  conversationId: string;
  groupId?: string;
}) {
  const styles = useStyles();
  const { socket, drafts } = useAccount();
  const draft = useDraft(conversationId);
  const { text, files, reply, preparing, update } = draft;
  const attaching = useAttaching(conversationId);
  const uploading = useOverallProgress(conversationId);
  const field = useRef<TextInput>(null);
  // Counted from the end, where it stays right while typing even before the field reports it.
  const [afterCaret, setAfterCaret] = useState(0);
  const mention = groupId ? mentionQueryAt(text, text.length - afterCaret) : null;
  useFocusToReply(field, reply?.id);

  function send() {
    if (files.length > 0 && socket.isOffline()) toast(`${OFFLINE_MESSAGE}. This will send later.`);
    attaching.clearRefusals();
    draft.send().catch(toastError);
  }

  function mentionPerson({ id, display_name: name }: Person) {
    if (!mention) return;
    const completed = completeMention(text, mention, name);
    update({ text: completed.text, mentions: [...draft.mentions, { id, name }] });
    setAfterCaret(completed.text.length - completed.caret);
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.strips}>
        {uploading && <ProgressStrip verb="Uploading" {...uploading} />}
        {attaching.dragging && (
          <Strip>
            <Notice>Drop photos or documents to attach them</Notice>
          </Strip>
        )}
        {attaching.refusals.length > 0 && (
          <Strip dismiss={{ label: 'Dismiss', onPress: attaching.clearRefusals }}>
            <Notice tone="error">{attaching.refusals.join('\n')}</Notice>
          </Strip>
        )}
        {reply && (
          <Strip dismiss={{ label: 'Cancel reply', onPress: () => update({ reply: null }) }}>
            <QuoteText quote={reply} />
          </Strip>
        )}
        <DraftPreview conversationId={conversationId} />
        {preparing && (
          <ProgressStrip
            verb="Preparing"
            done={preparing.done}
            total={preparing.total}
            dismiss={{ label: 'Stop preparing', onPress: draft.cancelPreparing }}
          />
        )}
        {files.length > 0 && (
          <Strip>
            <Tray files={files} onRemove={draft.removeFile} />
          </Strip>
        )}
      </ScrollView>
      {groupId && mention && (
        <MentionList groupId={groupId} typed={mention.typed} onChoose={mentionPerson} />
      )}
      <MessageBar
        label="Message"
        placeholder={files.length > 0 ? 'add a caption' : 'message'}
        fieldRef={field}
        value={text}
        onChangeText={(typed) => update({ text: typed })}
        onSelectionChange={({ nativeEvent }) =>
          setAfterCaret(
            Math.max(0, drafts.get(conversationId).text.length - nativeEvent.selection.end),
          )
        }
        canSend={!preparing && (text.trim() !== '' || files.length > 0)}
        onSend={send}
      >
        <IconButton icon="paperclip" label="Attach" color="muted" onPress={attaching.choose} />
        <IconButton
          icon="camera"
          label="Take a photo"
          color="muted"
          onPress={attaching.openCamera}
        />
      </MessageBar>
      {attaching.sheet}
    </>
  );
}

/** The field can take the focus only once the sheet that offered Reply has gone. */
function useFocusToReply(field: { current: TextInput | null }, replyId: string | undefined) {
  const covered = useSheetIsOpen();
  const focusedFor = useRef(replyId);
  useEffect(() => {
    if (covered || focusedFor.current === replyId) return;
    focusedFor.current = replyId;
    if (replyId) field.current?.focus();
  }, [field, covered, replyId]);
}

const useStyles = makeStyles(() => ({ strips: { flexGrow: 0 } }));
