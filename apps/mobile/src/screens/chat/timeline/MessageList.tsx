import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { EmptyState, Pending } from '../../../components';
import { ChatScroller } from '../../../native/ChatScroller';
import { useAccount, useMe, useTimeline } from '../../../store';
import { firstUnreadOf } from '../../../sync/summary';
import { makeStyles } from '../../../theme';
import { ChatContext, type ChatActions } from '../chat-context';
import { MessageRow } from '../message/MessageRow';
import { MessageSheet } from '../message/MessageSheet';
import { JumpToLatest } from './JumpToLatest';
import { PagingStatus } from './PagingStatus';
import { leastHeightOf } from './least-height';
import { isStored, toRows, type ChatRow } from './rows';
import { useChatViewer } from './use-chat-viewer';
import { usePlace, type JumpRequest } from './use-place';
import { useReading } from './use-reading';

type MessageListProps = JumpRequest & Pick<ChatActions, 'conversationId' | 'groupId'>;

export function MessageList({ conversationId, groupId, ...request }: MessageListProps) {
  const styles = useStyles();
  const { drafts } = useAccount();
  const me = useMe();
  const timeline = useTimeline(conversationId);
  const { messages, unsent, hasOlder, hasNewer, error } = timeline;
  const { place, highlighted, jumpTo, jumpToLatest } = usePlace(timeline, request);
  const { unreadAfter, sawUpTo } = useReading(conversationId);
  const openPhoto = useChatViewer(messages, groupId);
  const [menuKey, setMenuKey] = useState<string>();
  const [scrolledInTurn, setScrolledInTurn] = useState<number | null>(null);
  const isAway = hasNewer || scrolledInTurn === place?.turn;

  const firstUnread = unreadAfter === null ? undefined : firstUnreadOf(timeline, unreadAfter, me);
  const startSeq = place?.at === 'unread' ? firstUnread?.seq : place?.at;
  // The oldest row's heading depends on the page above it, whose arrival would move what is read.
  const holdsBackOldest = hasOlder && messages.length > 1 && messages[0]?.seq !== startSeq;
  const rows = useMemo(
    () => toRows([...messages, ...unsent], me.id, firstUnread).slice(holdsBackOldest ? 1 : 0),
    [messages, unsent, me.id, firstUnread, holdsBackOldest],
  );
  const menuRow = menuKey && rows.find(({ key }) => key === menuKey);

  const actions = useMemo(() => {
    function openMenu(key: string) {
      Keyboard.dismiss();
      setMenuKey(key);
    }
    return { conversationId, groupId, jumpTo, openPhoto, openMenu };
  }, [conversationId, groupId, jumpTo, openPhoto]);
  const renderRow = useCallback(
    (row: ChatRow) => <MessageRow row={row} highlighted={row.item.seq === highlighted} />,
    [highlighted],
  );

  const showWhatWasSent = useEffectEvent(() => isAway && jumpToLatest());
  useEffect(() => drafts.onSend(conversationId, () => showWhatWasSent()), [drafts, conversationId]);

  if (timeline.status !== 'ready' || !place) {
    return <Pending error={error} onRetry={timeline.retry} />;
  }
  if (rows.length === 0) {
    const message = 'Say hello, or send a photo, a link or a document.';
    return <EmptyState icon="chat" title="No messages yet" message={message} />;
  }

  const start = rows.findIndex(({ item }) => item.seq === startSeq);
  return (
    <ChatContext value={actions}>
      <View style={styles.list}>
        <ChatScroller
          key={place.turn}
          label="Messages"
          rows={rows}
          renderRow={renderRow}
          leastHeightOf={leastHeightOf}
          startIndex={start < 0 ? undefined : start}
          followsEnd={!hasNewer}
          onNearStart={() => error ?? timeline.loadOlder()}
          onNearEnd={() => error ?? timeline.loadNewer()}
          onLowestInView={({ item }) =>
            sawUpTo((isStored(item) ? item : messages.at(-1))?.seq ?? 0)
          }
          onAtEndChange={(atEnd) => setScrolledInTurn(atEnd ? null : place.turn)}
        />
        <PagingStatus timeline={timeline} />
        {isAway && <JumpToLatest onPress={jumpToLatest} />}
      </View>
      {menuRow && (
        <MessageSheet item={menuRow.item} groupId={groupId} onClose={() => setMenuKey(undefined)} />
      )}
    </ChatContext>
  );
}

const useStyles = makeStyles(() => ({ list: { flex: 1 } }));
