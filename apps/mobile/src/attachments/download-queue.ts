/** From the most urgent: tapped, in view, drawn but out of view, fetched ahead, and the rest. */
export const PRIORITIES = ['awaited', 'visible', 'offscreen', 'background', 'idle'] as const;
export type Priority = (typeof PRIORITIES)[number];

/** A browser has six connections to a server, and messages and uploads need some. */
const SLOTS = 4;
const SLOTS_FOR: Record<Priority, number> = {
  awaited: 2,
  visible: 4,
  offscreen: 2,
  background: 1,
  idle: 1,
};
/** Scrolling changes priorities without telling anyone. */
const REVIEW_MS = 200;

interface Ticket {
  priority: () => Priority;
  start: () => void;
  running?: AbortController;
}

/** Out-of-view and background work gets the link only while nothing more urgent wants it. */
function entitled(tickets: Ticket[]): Ticket[] {
  const ranked = tickets
    .map((ticket) => ({ ticket, priority: ticket.priority() }))
    .sort((a, b) => Number(!a.ticket.running) - Number(!b.ticket.running));
  const first = (priority: Priority) =>
    ranked
      .flatMap((one) => (one.priority === priority ? one.ticket : []))
      .slice(0, SLOTS_FOR[priority]);
  const urgent = [...first('awaited'), ...first('visible')].slice(0, SLOTS);
  return (
    [urgent, first('offscreen'), first('background'), first('idle')].find(
      ({ length }) => length > 0,
    ) ?? []
  );
}

export type DownloadQueue = ReturnType<typeof createDownloadQueue>;

/** Work that has to give way is aborted, and is run again when its turn comes back. */
export function createDownloadQueue() {
  const tickets = new Set<Ticket>();
  let nextReview: ReturnType<typeof setTimeout> | undefined;
  let reviewIsDue = false;

  function review() {
    reviewIsDue = false;
    clearTimeout(nextReview);
    const chosen = entitled([...tickets]);
    for (const ticket of tickets) {
      if (!chosen.includes(ticket)) ticket.running?.abort();
      else if (!ticket.running) ticket.start();
    }
    if (tickets.size > chosen.length) nextReview = setTimeout(review, REVIEW_MS);
  }

  /** One review serves all the tiles that a screen draws at once. */
  function requestReview() {
    if (!reviewIsDue) void Promise.resolve().then(review);
    reviewIsDue = true;
  }

  /** `work` must reject when its signal aborts. */
  return async function inTurn<Result>(
    { priority, signal }: { priority: () => Priority; signal: AbortSignal },
    work: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const ticket: Ticket = { priority, start() {} };
    const leave = () => (ticket.running ? ticket.running.abort() : ticket.start());
    signal.addEventListener('abort', leave);
    tickets.add(ticket);
    try {
      while (!signal.aborted) {
        const turn = new AbortController();
        await new Promise<void>((resolve) => {
          ticket.running = undefined;
          ticket.start = () => resolve(void (ticket.running = turn));
          requestReview();
        });
        try {
          if (!signal.aborted) return await work(turn.signal);
        } catch (error) {
          if (!turn.signal.aborted) throw error;
        }
      }
      throw new Error('Cancelled');
    } finally {
      signal.removeEventListener('abort', leave);
      tickets.delete(ticket);
      requestReview();
    }
  };
}
