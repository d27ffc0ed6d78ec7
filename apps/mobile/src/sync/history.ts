import { endpoints, type Message } from '@pgc/shared';
import { createStore } from 'zustand/vanilla';
import type { RequestError } from '../api/request-error';
import type { Change, ChangeLog } from './changes';
import type { SyncContext } from './context';
import { bounded, forStorage, windowOf, withChange, type MessageWindow } from './message-window';

interface HistoryState {
  /** The end of the conversation, which is what gets cached. */
  latest: MessageWindow | null;
  /** What the reader paged or jumped to. While there is one, it is shown instead of `latest`. */
  browsed: MessageWindow | null;
  loading: 'older' | 'newer' | null;
  error: RequestError | null;
}

export interface StoredHistory {
  latest: MessageWindow;
  /** Stamps that were leapt over after a long absence, and may hide deletions. */
  skipped: { after: number; until: number } | null;
}

/** Hears of each change at least once, with the cached copy that it is about to replace. */
export type ChangeListener = (change: Change, previous: Message | undefined) => void;

interface HistoryParts {
  id: string;
  log: ChangeLog;
  stored: StoredHistory | undefined;
  onChange: ChangeListener;
}

export type History = ReturnType<typeof createHistory>;

/** The messages held for one conversation, kept current by events and by catching up. */
export function createHistory({ api, cache }: SyncContext, parts: HistoryParts) {
  const { id, log, stored, onChange } = parts;
  const state = createStore<HistoryState>(() => ({
    latest: stored?.latest ?? null,
    browsed: null,
    loading: null,
    error: null,
  }));
  let skipped = stored?.skipped ?? null;
  let leftBehind: Message[] = [];
  let readers = 0;

  const fetchPage = (query: { before?: number; after?: number }) =>
    api.call(endpoints.listMessages, { params: { id }, query });
  const fetchChanges = (after: number) =>
    api.call(endpoints.listChanges, { params: { id }, query: { after } });

  function save() {
    cache.save('history', id, (): StoredHistory | undefined => {
      const { latest } = state.getState();
      return latest ? { latest: forStorage(latest), skipped } : undefined;
    });
  }

  /** Every update passes through the log, so no window stays behind an event that arrived. */
  function update(changes: Partial<HistoryState> = {}) {
    const before = state.getState();
    const next = { ...before, ...changes };
    const advance = (window: MessageWindow | null) =>
      window && bounded(log.replay(window, withChange), readers > 0);
    const latest = advance(next.latest);
    if (latest !== before.latest) save();
    state.setState({ ...next, latest, browsed: readers > 0 ? advance(next.browsed) : null });
  }

  function report(change: Change) {
    const { latest, browsed } = state.getState();
    const copyIn = (messages: Message[] = []) => messages.find((one) => one.id === change.id);
    onChange(change, copyIn(latest?.messages) ?? copyIn(browsed?.messages) ?? copyIn(leftBehind));
  }

  function cursor(): number | null {
    const { latest, browsed } = state.getState();
    return latest && Math.min(latest.stamp, browsed?.stamp ?? Infinity);
  }

  async function leapToNewest(after: number) {
    const latest = windowOf(await fetchPage({}));
    leftBehind = state.getState().latest?.messages ?? [];
    skipped = { after: Math.min(after, skipped?.after ?? after), until: latest.stamp };
    latest.messages.forEach(report);
    update({ latest, browsed: null, error: null });
  }

  async function catchUp() {
    const after = cursor();
    if (after === null) {
      const latest = windowOf(await fetchPage({}));
      latest.messages.forEach(report);
      return update({ latest, error: null });
    }
    if (after >= log.newestStamp()) return;

    const page = await fetchChanges(after);
    page.messages.forEach(report);
    // Changes come in stamp order, so showing only some of them could leave a hole between places.
    if (page.has_more) return leapToNewest(page.cursor);

    const caughtUp = (window: MessageWindow | null) =>
      // A window that was fetched meanwhile has a cursor of its own.
      window && window.stamp >= after && window.stamp < page.cursor
        ? page.messages.reduce(withChange, { ...window, stamp: page.cursor })
        : window;
    const { latest, browsed } = state.getState();
    update({ latest: caughtUp(latest), browsed: caughtUp(browsed) });
  }

  /** Reads one page of what was leapt over, so that deletions still reach files and drafts. */
  async function reviewSkipped() {
    if (!skipped) return;
    const { after, until } = skipped;
    const page = await fetchChanges(after);
    page.messages.forEach(report);
    skipped = page.has_more && page.cursor < until ? { after: page.cursor, until } : null;
    if (!skipped) leftBehind = [];
    save();
  }

  return {
    state,
    update,
    report,
    fetchPage,
    catchUp,
    reviewSkipped,
    isBehind: () => skipped !== null || (cursor() ?? -1) < log.newestStamp(),
    addReaders(count: 1 | -1) {
      readers += count;
      update({ error: null });
    },
    clear() {
      skipped = null;
      leftBehind = [];
      update({ latest: null, browsed: null });
    },
  };
}
