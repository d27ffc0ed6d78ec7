import { endpoints, limits, type Conversation, type Me, type Message } from '@pgc/shared';
import { serverAnswered, toRequestError } from '../api/request-error';
import type { Unsubscribe } from '../native/ports';
import { changed, createChangeLog, isWhole, type Change } from './changes';
import type { SyncContext } from './context';
import { differsFromServer } from './divergence';
import { createHistory, type StoredHistory } from './history';
import { continuesFrom } from './message-window';
import { createSyncTask } from './sync-task';

export interface StoredChat {
  summary: Conversation;
  /** Ahead of the summary's marker until the server has been told. */
  readSeq: number;
  needsRefetch: boolean;
  history: StoredHistory;
}

/** What a chat needs of the list that it is in. */
export interface ChatOwner {
  me: () => Me;
  epoch: () => string | null;
  publish: (change: Change) => void;
  show: (summary: Conversation) => void;
  /** The server has said something that only comparing the whole list can explain. */
  syncSoon: () => void;
}

export function isUnread(message: Message, readSeq: number, me: Me): boolean {
  const fromOther = message.sender_id !== me.id && !me.blocked_user_ids.includes(message.sender_id);
  return fromOther && !message.deleted && message.seq > readSeq;
}

function withChange(summary: Conversation, change: Change, me: Me): Conversation {
  if (isWhole(change) && change.seq === summary.stamp) {
    const unread = summary.unread_count + Number(isUnread(change, summary.read_seq, me));
    return { ...summary, last_message: change, unread_count: Math.min(unread, limits.unreadCount) };
  }
  const last = summary.last_message;
  return { ...summary, last_message: last && changed(last, change) };
}

export type Chat = ReturnType<typeof createChat>;

/** One conversation: its row in the chat list, its read marker and its messages. */
export function createChat(
  context: SyncContext,
  owner: ChatOwner,
  id: string,
  stored?: StoredChat,
) {
  const { api, cache } = context;
  const { me, publish } = owner;
  const params = { id };
  const log = createChangeLog();
  const history = createHistory(context, {
    id,
    log,
    stored: stored?.history,
    readSeq: () => readSeq,
    publish,
    onUpdate: settle,
    onPageLoaded: catchUpIfBehind,
  });
  const catchUp = createSyncTask(context, bringUpToDate);
  let summary = stored?.summary ?? null;
  let readSeq = stored?.readSeq ?? 0;
  let refetchesAsked = Number(stored?.needsRefetch ?? false);
  let refetchesDone = 0;
  log.note(summary?.stamp ?? 0);

  const latest = () => history.state.getState().latest;
  const needsRefetch = () => refetchesDone < refetchesAsked;
  const hasUnsentMarker = () => summary !== null && readSeq > summary.read_seq;
  const summaryIsBehind = () =>
    summary !== null && (needsRefetch() || summary.stamp < log.newestStamp());
  const isBehind = () => hasUnsentMarker() || summaryIsBehind() || history.isBehind();

  /** Undefined when it depends on messages that are not held. */
  function countUnread({ last_message, stamp }: Conversation, seq: number): number | undefined {
    if (seq >= (last_message?.seq ?? 0)) return 0;
    const held = latest();
    if (held?.stamp !== stamp || !continuesFrom(held, seq)) return undefined;
    const unread = held.messages.filter((message) => isUnread(message, seq, me()));
    return Math.min(unread.length, limits.unreadCount);
  }

  /** The summary as it will be once the server knows how far this device has read. */
  function shownSummary(): Conversation | null {
    return summary && hasUnsentMarker() ? { ...summary, read_seq: readSeq } : summary;
  }

  function toStored(): StoredChat | undefined {
    if (!summary) return undefined;
    return { summary, readSeq, needsRefetch: needsRefetch(), history: history.toStored() };
  }

  function settle() {
    summary &&= log.replay(summary, (before, change) => {
      // Only the server knows whether a deleted message was among those counted.
      if (change.deleted && before.unread_count > 0) refetchesAsked++;
      return withChange(before, change, me());
    });
    if (summary && hasUnsentMarker()) {
      summary = { ...summary, unread_count: countUnread(summary, readSeq) ?? summary.unread_count };
    }
    const shown = shownSummary();
    if (shown) owner.show(shown);
    cache.save('chat', id, toStored);
  }

  function catchUpIfBehind() {
    if (isBehind()) catchUp.runSoon();
  }

  function serverReadTo(seq: number) {
    readSeq = Math.max(readSeq, seq);
    if (!summary || seq <= summary.read_seq) return;
    const unread = countUnread(summary, seq);
    if (unread === undefined) refetchesAsked++;
    summary = { ...summary, read_seq: seq, unread_count: unread ?? summary.unread_count };
    settle();
    catchUpIfBehind();
  }

  function takeSummary(fresh: Conversation, refetchesAnswered: number) {
    const last = fresh.last_message;
    const isAhead = fresh.stamp > log.newestStamp();
    // When one message is all that was missed, this spares the request for it.
    if (summary && last && last.stamp > log.newestStamp()) {
      publish(last);
      log.note(last.stamp, last);
    }
    summary = fresh;
    readSeq = Math.max(readSeq, fresh.read_seq);
    refetchesDone = refetchesAnswered;
    log.note(fresh.stamp);
    history.startAt(fresh.stamp);
    history.update(isAhead ? { missedSeq: fresh.stamp } : {});
  }

  async function sendMarker() {
    const { generation } = history.state.getState();
    const seq = readSeq;
    await api.call(endpoints.markRead, { params, body: { seq, epoch: owner.epoch() } });
    if (generation === history.state.getState().generation) serverReadTo(seq);
  }

  async function refetchSummary() {
    const [asked, expectedStamp] = [refetchesAsked, log.newestStamp()];
    const fresh = await api.call(endpoints.getConversation, { params });
    if (fresh.stamp < expectedStamp) {
      owner.syncSoon();
      throw new Error('The server has lost part of this chat');
    }
    if (summary) takeSummary(fresh, asked);
  }

  async function bringUpToDate() {
    try {
      await history.catchUp();
      if (hasUnsentMarker()) await sendMarker();
      if (summaryIsBehind()) await refetchSummary();
      catchUpIfBehind();
    } catch (error) {
      if (!latest() && history.isOpen()) history.state.setState({ error: toRequestError(error) });
      if (!serverAnswered(error, 404) && !serverAnswered(error, 409)) throw error;
      if (summary) owner.syncSoon();
    }
  }

  async function hasDiverged(fresh: Conversation, intactStamp: number): Promise<boolean> {
    await history.restore();
    const held = history.windows();
    if (summary?.last_message) {
      const { last_message, stamp } = summary;
      held.push({ messages: [last_message], stamp, hasOlder: true, hasNewer: false });
    }
    return differsFromServer(held, fresh, intactStamp, history.fetchAllChanges);
  }

  function clear(keepsHistory: boolean) {
    summary = null;
    readSeq = 0;
    log.clear();
    history.clear(keepsHistory);
    cache.save('chat', id, toStored);
  }

  return {
    id,
    history: history.state,
    restore: history.restore,
    load: history.load,
    loadAfter: history.loadAfter,
    jumpTo: history.jumpTo,
    jumpToLatest: history.jumpToLatest,
    heldMessages: history.heldMessages,
    cachedStamp: history.cachedStamp,
    keepHistory: history.keep,
    isOpen: history.isOpen,
    catchUp: catchUp.run,
    isBehind,
    shownSummary,
    serverReadTo,
    /** The summary as the server should have it now. Null when the device cannot tell. */
    expectedSummary: () => (summaryIsBehind() ? null : summary),
    /** How far the device has followed the conversation. */
    progress: () => Math.max(log.newestStamp(), history.cachedStamp(), readSeq),
    hasDiverged,
    /** The read marker, or null when nothing above it is unread. */
    unreadAfter: (): number | null => {
      const hasUnread =
        Boolean(summary?.unread_count) ||
        latest()?.messages.some((message) => isUnread(message, readSeq, me()));
      return hasUnread ? readSeq : null;
    },
    /** Takes an event or, without `change`, only the news that its stamp exists. */
    receive(stamp: number, change?: Change, wasMissed = false) {
      if (summary) history.keep();
      if (change) publish(change);
      log.note(stamp, change);
      history.update(wasMissed ? { missedSeq: stamp } : {});
      void history.restore().then(catchUpIfBehind);
    },
    /** Call it before asking for a summary, and give the answer to the function that it returns. */
    expectSummary() {
      const asked = refetchesAsked;
      return (fresh: Conversation) => takeSummary(fresh, asked);
    },
    /** Has the next comparison bring the summary. */
    invalidate() {
      refetchesAsked++;
      cache.save('chat', id, toStored);
    },
    refetch() {
      refetchesAsked++;
      return catchUp.run();
    },
    markRead(seq: number) {
      if (seq <= readSeq) return;
      readSeq = seq;
      settle();
      catchUpIfBehind();
    },
    open(): Unsubscribe {
      history.keep();
      history.addReaders(1);
      void history.restore().then(catchUp.run);
      return () => history.addReaders(-1);
    },
    retry: () => Promise.all([history.loadAgain(), catchUp.run()]),
    /** Drops everything, to be fetched again once a summary has come. */
    reset: () => clear(true),
    forget: () => clear(false),
  };
}
