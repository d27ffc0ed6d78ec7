import { toRequestError } from '../api/request-error';
import type { History } from './history';
import { windowOf, withNewerPage, withOlderPage, type MessageWindow } from './message-window';

type Direction = 'older' | 'newer';

/** Moving through a conversation by pages and jumps. `afterMove` lets a late page catch up. */
export function createBrowsing({ state, update, fetchPage }: History, afterMove: () => void) {
  let lastDirection: Direction = 'older';
  let jumps = 0;

  const shown = () => state.getState().browsed ?? state.getState().latest;

  function edge(direction: Direction): number | undefined {
    const window = shown();
    if (direction === 'older') return window?.hasOlder ? window.messages[0]?.seq : undefined;
    return window?.hasNewer ? (window.messages.at(-1)?.seq ?? 0) : undefined;
  }

  function show(browsed: MessageWindow) {
    update({ browsed, error: null });
    afterMove();
  }

  async function load(direction: Direction) {
    const seq = edge(direction);
    if (seq === undefined || state.getState().loading) return;
    lastDirection = direction;
    update({ loading: direction, error: null });
    try {
      const page = await fetchPage(direction === 'older' ? { before: seq } : { after: seq });
      const window = shown();
      // After a jump or a leap the page no longer touches what is shown.
      if (window && edge(direction) === seq) {
        show((direction === 'older' ? withOlderPage : withNewerPage)(window, page));
      }
      update({ loading: null });
    } catch (error) {
      update({ loading: null, error: toRequestError(error) });
    }
  }

  async function jumpTo(seq: number) {
    const jump = ++jumps;
    if (shown()?.messages.some((message) => message.seq === seq)) return;
    const [upTo, after] = await Promise.all([
      fetchPage({ before: seq + 1 }),
      fetchPage({ after: seq }),
    ]);
    if (jump === jumps) show(withNewerPage(windowOf(upTo), after));
  }

  function jumpToLatest() {
    jumps++;
    if (shown()?.hasNewer) update({ browsed: null, error: null });
  }

  return { load, loadAgain: () => load(lastDirection), jumpTo, jumpToLatest };
}
