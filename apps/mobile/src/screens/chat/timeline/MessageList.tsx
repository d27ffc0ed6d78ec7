import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { EmptyState, Pending } from '../../../components';
import { ChatScroller } from '../../../native/ChatScroller';
import { useAccount, useInForeground, useMe, useTimeline, type Timeline } from '../../../store';
import { isUnread } from '../../../sync/chat';
import { continuesFrom } from '../../../sync/message-window';
import { makeStyles } from '../../../theme';
import { ChatContext, type ChatActions, type SheetKind } from '../chat-context';
import { MessageRow } from '../message/MessageRow';
import { MessageSheet } from '../message/MessageSheet';
import { ReactionsSheet } from '../message/ReactionsSheet';
import { WholeMessageSheet } from '../message/WholeMessageSheet';
import { JumpToLatest } from './JumpToLatest';
import { PagingStatus } from './PagingStatus';
import { leastHeightOf } from './least-height';
import { isStored, toRows, type ChatRow } from './rows';
import { useChatViewer } from './use-chat-viewer';
import { usePosition, type JumpRequest } from './use-position';
import { useReading } from './use-reading';

const sheets = { menu: MessageSheet, reactions: ReactionsSheet, wholeMessage: WholeMessageSheet };

type MessageListProps = JumpRequest & Pick<ChatActions, 'conversationId' | 'groupId'>;

export function MessageList(props: MessageListProps) {
  const timeline = useTimeline(props.conversationId);
  // A position means nothing once the messages that it was among have been dropped.
  return <Messages key={timeline.generation} timeline={timeline} {...props} />;
}

function Messages({
  timeline,
  conversationId,
  groupId,
  ...request
}: MessageListProps & { timeline: Timeline }) {
  const styles = useStyles();
  const { drafts } = useAccount();
  const me = useMe();
  const focused = useIsFocused();
  const looking = useInForeground() && focused;
  const { messages, unsent, hasOlder, hasNewer, error } = timeline;
  const position = usePosition(timeline, looking, request);
  const { at, unreadAfter, lacksUnread, highlighted, jumpTo, jumpToLatest } = position;
  const listKey = `${position.turn} ${lacksUnread} ${timeline.status === 'ready'}`;
  const sawUpTo = useReading(conversationId, looking, listKey);
  const openPhoto = useChatViewer(messages, groupId);
  const [sheet, setSheet] = useState<{ kind: SheetKind; rowKey: string }>();
  const isAway = hasNewer || lacksUnread || position.isAway;
  const [failedKey, setFailedKey] = useState<string>();
  const hasFailed = failedKey === listKey;
  if (lacksUnread && error && !hasFailed) setFailedKey(listKey);

  const aboveMarker =
    unreadAfter !== null && continuesFrom(timeline, unreadAfter)
      ? messages.filter(({ seq }) => seq > unreadAfter)
      : [];
  const firstUnread = aboveMarker.find((message) => isUnread(message, 0, me));
  const unreadStart = lacksUnread && !hasNewer ? messages[0] : (firstUnread ?? aboveMarker[0]);
  const startSeq = at === 'unread' ? unreadStart?.seq : at;
  // The oldest row's heading depends on the page above it, whose arrival would move what is read.
  const holdsBackOldest = hasOlder && messages.length > 1 && messages[0]?.seq !== startSeq;
  const rows = useMemo(
    () => toRows([...messages, ...unsent], me.id, firstUnread).slice(holdsBackOldest ? 1 : 0),
    [messages, unsent, me.id, firstUnread, holdsBackOldest],
  );
  const sheetRow = sheet && rows.find(({ key }) => key === sheet.rowKey);
  const OpenSheet = sheet && sheets[sheet.kind];

  const actions = useMemo(() => {
    function openSheet(kind: SheetKind, rowKey: string) {
      Keyboard.dismiss();
      setSheet({ kind, rowKey });
    }
    return { conversationId, groupId, jumpTo, openPhoto, openSheet };
  }, [conversationId, groupId, jumpTo, openPhoto]);
  const renderRow = useCallback(
    (row: ChatRow) => <MessageRow row={row} highlighted={row.item.seq === highlighted} />,
    [highlighted],
  );

  const showWhatWasSent = useEffectEvent(() => isAway && jumpToLatest());
  useEffect(() => drafts.onSend(conversationId, () => showWhatWasSent()), [drafts, conversationId]);

  // Without a connection, what the device does hold is shown: some messages, or only unsent ones.
  const isWaiting = timeline.status === 'ready' ? lacksUnread && !hasFailed : unsent.length === 0;
  if (isWaiting || at === null) {
    return timeline.isRestoring ? null : <Pending error={error} onRetry={timeline.retry} />;
  }
  if (rows.length === 0) {
    const message = 'Say hello, or send a photo, a link or a document.';
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.empty}>
        <EmptyState icon="chat" title="No messages yet" message={message} />
      </ScrollView>
    );
  }

  const start = rows.findIndex(({ item }) => isStored(item) && item.seq === startSeq);
  return (
    <ChatContext value={actions}>
      <View style={styles.list}>
        <ChatScroller
          key={listKey}
          label="Messages"
          rows={rows}
          renderRow={renderRow}
          leastHeightOf={leastHeightOf}
          startIndex={start < 0 ? undefined : start}
          followsEnd={!hasNewer}
          onNearStart={() => error ?? timeline.loadOlder()}
          onNearEnd={() => error ?? timeline.loadNewer()}
          onLowestInView={({ item }) => {
            // The marker is one place, so moving it would also pass the messages that are lacking.
            if (!lacksUnread) sawUpTo((isStored(item) ? item : messages.at(-1))?.seq ?? 0);
          }}
          onAtEndChange={(atEnd) => position.setAway(!atEnd)}
        />
        <PagingStatus timeline={timeline} />
        {isAway && <JumpToLatest onPress={jumpToLatest} />}
      </View>
      {OpenSheet && sheetRow && (
        <OpenSheet item={sheetRow.item} groupId={groupId} onClose={() => setSheet(undefined)} />
      )}
    </ChatContext>
  );
}

const useStyles = makeStyles(() => ({ list: { flex: 1 }, empty: { flexGrow: 1 } }));
