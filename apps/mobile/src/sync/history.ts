import { endpoints, type Message } from '@pgc/shared';
import { createStore } from 'zustand/vanilla';
import { toRequestError, type RequestError } from '../api/request-error';
import type { Change, ChangeLog } from './changes';
import type { SyncContext } from './context';
import type { Changes } from './divergence';
import { createHistoryPages, type PageIndex } from './history-pages';
import {
  continuesFrom,
  detachedIfFull,
  trimForCache,
  trimWhileOpen,
  windowOf,
  withChange,
  withNewerPage,
  withOlderPage,
  type MessageWindow,
} from './message-window';
import { createSyncTask } from './sync-task';

/** Further behind than this, new messages are left to be paged in. Revisions never are. */
const LONGEST_CATCH_UP = 600;

type Direction = 'older' | 'newer';

interface HistoryState {
  /** The end of the conversation, which is what gets cached. */
  latest: MessageWindow | null;
  /** What the reader paged or jumped to. While there is one, it is shown instead of `latest`. */
  browsed: MessageWindow | null;
  loading: boolean;
  error: RequestError | null;
  /** Messages up to here came by catching up, so nobody watched them arrive. */
  missedSeq: number;
  /** Rises when everything held is dropped. An answer to an earlier generation is ignored. */
  generation: number;
}

export interface StoredHistory {
  pages: PageIndex | null;
  /** Every edit and deletion up to this stamp has been published, held here or not. */
  publishedStamp: number | null;
}

interface HistoryParts {
  id: string;
  log: ChangeLog;
  stored: StoredHistory | undefined;
  readSeq: () => number;
  publish: (change: Change) => void;
  onUpdate: () => void;
  /** A page that was slow to come may have some catching up to do. */
  onPageLoaded: () => void;
}

/** The messages held for one conversation: restoring, catching up and paging. */
export function createHistory(context: SyncContext, parts: HistoryParts) {
  const { api, cache } = context;
  const { id, log, stored, readSeq, publish } = parts;
  const params = { id };
  const pages = createHistoryPages(cache, id, stored?.pages ?? null);
  const state = createStore<HistoryState>(() => ({
    latest: null,
    browsed: null,
    loading: false,
    error: null,
    missedSeq: 0,
    generation: 0,
  }));
  const paging = createSyncTask(context, loadWantedPage);
  let publishedStamp = stored?.publishedStamp ?? null;
  let isKept = pages.index() !== null;
  let restored: Promise<void> | undefined;
  /** A page at one edge, or the messages that follow a place. It stays wanted until it has come. */
  let wantedPage: Direction | number | null = null;
  let jumps = 0;
  let readers = 0;

  const shown = () => state.getState().browsed ?? state.getState().latest;
  const windows = () => [state.getState().latest ?? [], state.getState().browsed ?? []].flat();
  const lowestStamp = (among: MessageWindow[]) => Math.min(...among.map(({ stamp }) => stamp));
  const fetchPage = (query: { before?: number; after?: number }) =>
    api.call(endpoints.listMessages, { params, query });

  async function unlessCleared<Answer>(request: Promise<Answer>, apply: (answer: Answer) => void) {
    const { generation } = state.getState();
    const answer = await request;
    if (generation === state.getState().generation) apply(answer);
  }

  /** Every update passes through the log, so no window stays behind an event that arrived. */
  function update(changes: Partial<HistoryState> = {}) {
    const before = state.getState();
    const next = { ...before, ...changes };
    let latest = next.latest && log.replay(next.latest, withChange);
    let browsed: MessageWindow | null = null;
    if (readers > 0) {
      const onScreen = next.browsed ? log.replay(next.browsed, withChange) : latest;
      browsed =
        onScreen &&
        (detachedIfFull(onScreen, readSeq()) ?? (next.browsed && trimWhileOpen(onScreen)));
    }
    latest &&= readers > 0 ? trimWhileOpen(latest) : trimForCache(latest, readSeq());
    if (latest && latest !== before.latest) pages.save(trimForCache(latest, readSeq()));
    if (publishedStamp !== null) {
      publishedStamp = log.replay({ stamp: publishedStamp }, (cursor) => cursor).stamp;
    }
    state.setState({ ...next, latest, browsed });
    parts.onUpdate();
  }

  function restore(): Promise<void> {
    restored ??= unlessCleared(pages.restore(), (latest) => {
      if (latest) update({ latest });
      else if (pages.index()) pages.clear();
    });
    return restored;
  }

  function loadNewest() {
    return unlessCleared(fetchPage({}), (page) => {
      page.messages.forEach(publish);
      // Whoever is reading keeps their place, and pages on from it.
      const reading = shown()?.messages.length ? shown() : null;
      const isLeftBehind = reading && page.stamp - reading.stamp > LONGEST_CATCH_UP;
      const browsed = isLeftBehind ? { ...reading, hasNewer: true } : state.getState().browsed;
      update({ latest: windowOf(page), browsed, missedSeq: page.stamp, error: null });
    });
  }

  /** A window that was fetched meanwhile has a cursor of its own, and is left alone. */
  function applyChanges(after: number, cursor: number, changes: Message[], hasNew: boolean) {
    changes.forEach(publish);
    if (publishedStamp !== null && publishedStamp >= after) {
      publishedStamp = Math.max(publishedStamp, cursor);
    }
    const caughtUp = (window: MessageWindow | null) =>
      window && (hasNew || window.hasNewer) && window.stamp >= after && window.stamp < cursor
        ? changes.reduce(withChange, { ...window, stamp: cursor })
        : window;
    const { latest, browsed, missedSeq } = state.getState();
    update({
      latest: caughtUp(latest),
      browsed: caughtUp(browsed),
      missedSeq: hasNew ? cursor : missedSeq,
    });
  }

  /** Changes come in stamp order, so showing only some of them could leave a hole between places. */
  async function fetchAllChanges(after: number): Promise<Changes> {
    const page = await api.call(endpoints.listChanges, { params, query: { after } });
    if (!page.has_more) return page;
    const rest = await fetchAllChanges(page.cursor);
    return { ...rest, messages: [...page.messages, ...rest.messages] };
  }

  /** The cursor of the windows that take new messages, and that of all that takes only revisions. */
  const changeCursor = () => lowestStamp(windows().filter(({ hasNewer }) => !hasNewer));
  const revisionCursor = () =>
    Math.min(publishedStamp ?? Infinity, lowestStamp(windows().filter(({ hasNewer }) => hasNewer)));

  function isBehind(): boolean {
    const cachedStamp = isKept ? (pages.index()?.stamp ?? -1) : Infinity;
    return Math.min(cachedStamp, changeCursor(), revisionCursor()) < log.newestStamp();
  }

  async function catchUp() {
    if (!isBehind()) return;
    await restore();
    const distance = log.newestStamp() - (state.getState().latest?.stamp ?? -Infinity);
    if (isKept && distance > LONGEST_CATCH_UP) await loadNewest();

    const from = changeCursor();
    if (from < log.newestStamp()) {
      await unlessCleared(fetchAllChanges(from), ({ messages, cursor }) =>
        applyChanges(from, cursor, messages, true),
      );
    }
    const after = revisionCursor();
    if (after < log.newestStamp()) {
      const request = api.call(endpoints.listRevisions, { params, query: { after } });
      await unlessCleared(request, (page) =>
        applyChanges(after, page.cursor, page.messages, false),
      );
    }
  }

  function browse(browsed: MessageWindow) {
    update({ browsed, error: null });
    parts.onPageLoaded();
  }

  function edge(direction: Direction): number | undefined {
    const window = shown();
    if (direction === 'older') return window?.hasOlder ? window.messages[0]?.seq : undefined;
    return window?.hasNewer ? (window.messages.at(-1)?.seq ?? 0) : undefined;
  }

  async function loadBeyondEdge(direction: Direction) {
    const seq = edge(direction);
    if (seq === undefined) return;
    const [query, join] =
      direction === 'older' ? [{ before: seq }, withOlderPage] : [{ after: seq }, withNewerPage];
    await unlessCleared(fetchPage(query), (page) => {
      const window = shown();
      // After a jump the page no longer touches what is shown.
      if (window && edge(direction) === seq) browse(join(window, page));
    });
  }

  async function loadAround(seq: number, isHeld: (window: MessageWindow) => boolean) {
    const jump = ++jumps;
    await restore();
    const held = [shown(), state.getState().latest].find((window) => window && isHeld(window));
    if (held) return held === shown() ? undefined : update({ browsed: null });
    const both = Promise.all([fetchPage({ before: seq + 1 }), fetchPage({ after: seq })]);
    await unlessCleared(both, ([upTo, after]) => {
      if (jump === jumps) browse(withNewerPage(windowOf(upTo), after));
    });
  }

  async function loadWantedPage() {
    const page = wantedPage;
    if (page === null) return;
    try {
      await (typeof page === 'number'
        ? loadAround(page, (window) => continuesFrom(window, page))
        : loadBeyondEdge(page));
    } catch (error) {
      if (page === wantedPage) update({ loading: false, error: toRequestError(error) });
      throw error;
    }
    if (page === wantedPage) void want(null);
  }

  function want(page: typeof wantedPage): Promise<void> {
    wantedPage = page;
    update({ loading: page !== null, error: null });
    return paging.run();
  }

  return {
    state,
    update,
    restore,
    catchUp,
    isBehind,
    windows,
    fetchAllChanges,
    toStored: (): StoredHistory => ({ pages: pages.index(), publishedStamp }),
    cachedStamp: () => pages.index()?.stamp ?? 0,
    heldMessages: async () => (state.getState().latest ?? (await pages.read()))?.messages ?? [],
    isOpen: () => readers > 0,
    /** From now on the end of the conversation is fetched and cached. */
    keep: () => void (isKept = true),
    /** The device holds nothing from before it learnt of the conversation. */
    startAt: (stamp: number) => void (publishedStamp ??= stamp),
    addReaders(count: 1 | -1) {
      readers += count;
      if (readers === 0) void want(null);
    },
    load: async (direction: Direction) => {
      if (edge(direction) !== undefined && !state.getState().loading) await want(direction);
    },
    loadAfter: (seq: number) => want(seq),
    loadAgain: () => want(wantedPage),
    jumpTo: async (seq: number) => {
      await loadAround(seq, ({ messages }) => messages.some((message) => message.seq === seq));
      void want(null);
    },
    jumpToLatest: () => {
      jumps++;
      void want(null);
      if (shown()?.hasNewer) update({ browsed: null });
    },
    clear(keepsAgain: boolean) {
      isKept &&= keepsAgain;
      publishedStamp = wantedPage = null;
      pages.clear();
      state.setState({ ...state.getInitialState(), generation: state.getState().generation + 1 });
    },
  };
}
