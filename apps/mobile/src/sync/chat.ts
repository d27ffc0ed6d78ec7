import { endpoints, type Conversation, type Me } from '@pgc/shared';
import { serverAnswered, toRequestError } from '../api/request-error';
import type { Unsubscribe } from '../native/ports';
import { createBrowsing } from './browsing';
import { createChangeLog, type Change } from './changes';
import type { SyncContext } from './context';
import { createHistory, type ChangeListener, type StoredHistory } from './history';
import { readsToEnd, summaryReadTo, summaryWithChange } from './summary';
import { createSyncTask } from './sync-task';

export interface StoredChat {
  summary: Conversation;
  /** Ahead of the summary's marker until the server has been told. */
  readSeq: number;
}

interface ChatParts {
  id: string;
  stored?: StoredChat;
  storedHistory?: StoredHistory;
  me: () => Me;
  onChange: ChangeListener;
  onSummary: (summary: Conversation) => void;
  onNotFound: () => void;
}

export type Chat = ReturnType<typeof createChat>;

/** One conversation: its row in the chat list, its read marker and its messages. */
export function createChat(context: SyncContext, parts: ChatParts) {
  const { api, cache } = context;
  const { id, stored, storedHistory, me, onChange } = parts;
  const params = { id };
  const log = createChangeLog();
  const history = createHistory(context, { id, log, stored: storedHistory, onChange });
  const repair = createSyncTask(context, bringUpToDate);
  let summary = stored?.summary ?? null;
  let readSeq = stored?.readSeq ?? 0;
  let recountsAsked = 0;
  let recountsDone = 0;
  let keepsHistory = storedHistory !== undefined;

  const latest = () => history.state.getState().latest;
  const shownSummary = () => summary && summaryReadTo(summary, readSeq, latest(), me());
  const hasUntoldRead = () => summary !== null && readSeq > summary.read_seq;
  const summaryIsBehind = () =>
    summary !== null && (recountsDone < recountsAsked || summary.stamp < log.newestStamp());
  const isBehind = () =>
    hasUntoldRead() || summaryIsBehind() || (keepsHistory && history.isBehind());

  function settle() {
    summary &&= log.replay(summary, (before, change) => {
      if (change.deleted) recountsAsked++;
      return summaryWithChange(before, change, me());
    });
    const shown = shownSummary();
    if (shown) parts.onSummary(shown);
    if (isBehind()) repair.runSoon();
  }

  function save() {
    cache.save('chat', id, (): StoredChat | undefined =>
      summary ? { summary, readSeq } : undefined,
    );
  }

  function serverReadTo(seq: number) {
    readSeq = Math.max(readSeq, seq);
    if (!summary || seq <= summary.read_seq) return;
    if (!readsToEnd(summary, seq)) recountsAsked++;
    summary = summaryReadTo(summary, seq, latest(), me());
    save();
    settle();
  }

  async function updateSummary() {
    if (hasUntoldRead()) {
      const seq = readSeq;
      await api.call(endpoints.markRead, { params, body: { seq } });
      serverReadTo(seq);
    }
    if (summaryIsBehind()) {
      const asked = recountsAsked;
      const fresh = await api.call(endpoints.getConversation, { params });
      summary &&= fresh;
      recountsDone = asked;
    }
  }

  async function updateHistory() {
    if (!keepsHistory) return;
    try {
      await history.catchUp();
      await history.reviewSkipped();
    } finally {
      // The membership can end while an answer is on its way.
      if (!keepsHistory) history.clear();
    }
  }

  async function bringUpToDate() {
    try {
      await updateHistory();
      await updateSummary();
      settle();
    } catch (error) {
      if (!latest()) history.update({ error: toRequestError(error) });
      if (!serverAnswered(error, 404)) throw error;
      if (summary) parts.onNotFound();
    }
  }

  function startOver() {
    readSeq = 0;
    log.clear();
    history.clear();
  }

  return {
    ...createBrowsing(history, settle),
    history: history.state,
    shownSummary,
    save,
    serverReadTo,
    startOver,
    newestStamp: () => Math.max(log.newestStamp(), summary?.stamp ?? 0, latest()?.stamp ?? 0),
    /** Takes an event or, without `change`, only the news that its stamp exists. */
    receive(stamp: number, change?: Change) {
      keepsHistory ||= summary !== null;
      if (change) history.report(change);
      log.note(stamp, change);
      history.update();
      settle();
    },
    receiveSummary(fresh: Conversation, prefetch: boolean) {
      keepsHistory ||= prefetch;
      summary = fresh;
      log.note(fresh.stamp);
      settle();
      if (isBehind()) void repair.run();
    },
    markRead(seq: number) {
      if (seq <= readSeq) return;
      readSeq = seq;
      settle();
    },
    open(): Unsubscribe {
      keepsHistory = true;
      history.addReaders(1);
      if (isBehind()) void repair.run();
      return () => history.addReaders(-1);
    },
    reload() {
      history.update({ error: null });
      return repair.run();
    },
    forget() {
      summary = null;
      keepsHistory = false;
      startOver();
      save();
    },
  };
}
