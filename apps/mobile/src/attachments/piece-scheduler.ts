import { SECOND } from '@pgc/shared';
import { createLinkSpeed, ROUND_TRIP_MS } from './link-speed';

const MOST_AT_ONCE = 3;
const REQUEST_OVERHEAD_BYTES = 1300;
/** After a pause the device may be on another network. */
const FORGET_AFTER_MS = 30 * SECOND;

export interface StartedPiece {
  bytes: number;
  /** Never rejects. Only `stored` and `lost` say anything about the link. */
  fate: Promise<'stored' | 'lost' | 'other'>;
}

/** Starts a piece of about that size, has none to start, or makes the rest of its lane wait. */
export type PieceSource = (bytes: number) => StartedPiece | 'none' | 'wait';

/**
 * Shares one link between uploads. A slow link has at most two pieces in flight, and a fast one three.
 * Lanes take turns piece by piece, and within a lane the earliest upload goes first.
 */
export function createPieceScheduler() {
  const lanes = new Map<string, Set<PieceSource>>();
  const inFlight = new Set<StartedPiece>();
  let speed = createLinkSpeed();
  /** When the link began on what is in flight: at the last answer, or after being idle. */
  let since = performance.now();
  let lastFate: Awaited<StartedPiece['fate']> | undefined;
  let pacedUntil = 0;
  let lostAfterMs: number | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const bytesOf = (pieces: StartedPiece[]) =>
    pieces.reduce((sum, { bytes }) => sum + bytes + REQUEST_OVERHEAD_BYTES, 0);

  function takeFrom(sources: Set<PieceSource>) {
    for (const source of sources) {
      const piece = source(speed.pieceBytes());
      if (piece !== 'none') return piece === 'wait' ? undefined : piece;
    }
  }

  function takeNext() {
    for (const [lane, sources] of lanes) {
      const piece = takeFrom(sources);
      if (!piece) continue;
      lanes.delete(lane);
      lanes.set(lane, sources);
      return piece;
    }
  }

  async function follow(piece: StartedPiece) {
    const startedAt = performance.now();
    if (inFlight.size === 0) [since, lastFate] = [startedAt, undefined];
    inFlight.add(piece);
    pacedUntil = startedAt + speed.paceMs(bytesOf([piece]));
    const fate = await piece.fate;
    const ms = performance.now() - since;
    if (fate === 'stored') speed.delivered(bytesOf([piece]), ms, performance.now() - startedAt);
    // Pieces that are cut together count as one loss.
    if (fate === 'lost' && lastFate !== 'lost') {
      speed.lost(bytesOf([...inFlight]), ms);
      lostAfterMs = ms;
    }
    [since, lastFate] = [performance.now(), fate];
    inFlight.delete(piece);
    startDue();
  }

  /** On a slow link, one piece at most waits behind the oldest. */
  const hasRoom = () =>
    inFlight.size < MOST_AT_ONCE && speed.msFor(bytesOf([...inFlight].slice(1))) < ROUND_TRIP_MS;

  /** Before the last piece's answer is due, so that the link is not idle for a round trip. */
  const nextStart = () =>
    Math.min(pacedUntil, since + speed.msFor(bytesOf([...inFlight])) - ROUND_TRIP_MS);

  function startDue() {
    clearTimeout(timer);
    if (inFlight.size === 0 && performance.now() - since > FORGET_AFTER_MS)
      speed = createLinkSpeed();
    while (hasRoom()) {
      const dueInMs = nextStart() - performance.now();
      if (dueInMs > 0) {
        timer = setTimeout(startDue, Math.ceil(dueInMs));
        return;
      }
      const piece = takeNext();
      if (!piece) return;
      void follow(piece);
    }
  }

  return {
    /** To be called when a source that had nothing to start may have something. */
    startDue,
    /** The server turned out to hold this much of the pieces that were last lost. */
    recovered(bytes: number) {
      if (bytes > 0 && lostAfterMs !== undefined) speed.recovered(bytes, lostAfterMs);
      lostAfterMs = undefined;
    },
    /** Returns the way to remove the source again. */
    add(lane: string, source: PieceSource) {
      const sources = lanes.get(lane) ?? new Set();
      lanes.set(lane, sources.add(source));
      return () => {
        sources.delete(source);
        if (sources.size === 0) lanes.delete(lane);
        startDue();
      };
    },
  };
}

export type PieceScheduler = ReturnType<typeof createPieceScheduler>;
