import type { Person } from '@pgc/shared';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, type TextInput } from 'react-native';
import { IconButton, MessageBar, Notice } from '../../../components';
import { useSheetIsOpen } from '../../../components/Sheet';
import { useAccount, useDraft, useOverallProgress } from '../../../store';
import { makeStyles, useTheme } from '../../../theme';
import { MessageExcerpt } from '../MessageExcerpt';
import { DraftFiles } from './DraftFiles';
import { DraftPreview } from './DraftPreview';
import { MentionList } from './MentionList';
import { ProgressStrip, Strip } from './Strip';
import { completeMention, mentionQueryAt } from './mention-query';
import { useAttaching } from './use-attaching';
import { useSend } from './use-send';

export function Composer({
  conversationId,
  groupId,
}: {
  conversationId: string;
  groupId?: string;
}) {
  const styles = useStyles();
  const { largeText } = useTheme();
  const { drafts } = useAccount();
  const draft = useDraft(conversationId);
  const { text, files, reply, update } = draft;
  const attaching = useAttaching(conversationId);
  const send = useSend(conversationId);
  const uploading = useOverallProgress(conversationId);
  const field = useRef<TextInput>(null);
  // Counted from the end, where it stays right while typing even before the field reports it.
  const [afterCaret, setAfterCaret] = useState(0);
  const mention = groupId ? mentionQueryAt(text, text.length - afterCaret) : null;
  useFocusToReply(field, reply?.id);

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
        {reply && (
          <Strip dismiss={{ label: 'Cancel reply', onPress: () => update({ reply: null }) }}>
            <MessageExcerpt conversationId={conversationId} quote={reply} />
          </Strip>
        )}
        <DraftPreview conversationId={conversationId} />
        <DraftFiles draftId={conversationId} />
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
        canSend={text.trim() !== '' || files.length > 0}
        onSend={send}
      >
        <IconButton icon="paperclip" label="Attach" color="muted" onPress={attaching.choose} />
        {!largeText && (
          <IconButton
            icon="camera"
            label="Take a photo"
            color="muted"
            onPress={attaching.openCamera}
          />
        )}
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
