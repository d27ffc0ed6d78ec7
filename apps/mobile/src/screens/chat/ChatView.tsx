import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useEditing } from '../../store';
import { makeStyles } from '../../theme';
import { Composer } from './composer/Composer';
import { MessageEditor } from './composer/MessageEditor';
import { MessageList } from './timeline/MessageList';
import type { JumpRequest } from './timeline/use-position';

interface ChatViewProps extends JumpRequest {
  conversationId: string;
  groupId?: string;
  /** Stands in for the composer where nothing can be sent. */
  closedNote?: ReactNode;
}

/** The one chat, for groups and direct threads alike. */
export function ChatView({ conversationId, groupId, closedNote, ...request }: ChatViewProps) {
  const styles = useStyles();
  const editing = useEditing(conversationId);
  const composer = editing ? (
    <MessageEditor key={editing.message.id} {...editing} />
  ) : (
    <Composer conversationId={conversationId} groupId={groupId} />
  );
  return (
    <>
      <View style={styles.messages}>
        <MessageList conversationId={conversationId} groupId={groupId} {...request} />
      </View>
      {closedNote || composer}
    </>
  );
}

const useStyles = makeStyles(() => ({ messages: { flex: 1, overflow: 'hidden' } }));
