import { limits, SECOND } from '@pgc/shared';

const KB = 1024;
/** 100 kbit/s, in bytes a millisecond. A faster link shows itself with the first answer. */
const FIRST_GUESS = 13;
const SMALLEST_PIECE = 12 * KB;
/** Long enough that headers cost little, short enough that little is lost with it. */
const LONGEST_PIECE_MS = 2 * SECOND;
const SHORTEST_PIECE_MS = 0.6 * SECOND;
const GROWTH_PER_PIECE = 1.03;
const SHRINK_PER_LOSS = 0.7;
/** An allowance, which includes the server's own time. */
export const ROUND_TRIP_MS = 0.6 * SECOND;
/** Pieces are offered faster than the link seems to be, or a low guess would never rise. */
const PACE = 0.55;
const MEMORY_MS = 9 * SECOND;

export type LinkSpeed = ReturnType<typeof createLinkSpeed>;

/**
 * Goes by the server's answers alone. Progress events count what the system has buffered, which on
 * a slow link is far more than it has sent.
 */
export function createLinkSpeed() {
  let recent = { bytes: FIRST_GUESS, ms: 1 };
  let pieceMs = LONGEST_PIECE_MS;
  /** A cut piece was lost whole, so it pays to have little in flight. */
  let cutsAreCostly = false;
  const bytesPerMs = () => recent.bytes / recent.ms;

  function sample(bytes: number, ms: number) {
    const weight = Math.exp(-ms / MEMORY_MS);
    recent = { bytes: recent.bytes * weight + bytes, ms: recent.ms * weight + ms };
  }

  return {
    msFor: (bytes: number) => bytes / bytesPerMs(),
    /** How soon another may follow a piece of that size, answered or not. */
    paceMs: (bytes: number) => (cutsAreCostly ? Infinity : (PACE * bytes) / bytesPerMs()),
    pieceBytes() {
      const bytes = Math.round(bytesPerMs() * pieceMs);
      return Math.min(Math.max(bytes, SMALLEST_PIECE), limits.uploadPieceBytes);
    },
    delivered(bytes: number, sinceLastAnswerMs: number, sinceStartMs: number) {
      // Counting the round trip would make the link look slower than it is.
      const sendingMs = Math.max(sinceStartMs - ROUND_TRIP_MS, sinceStartMs / 1.5);
      sample(bytes, Math.min(sinceLastAnswerMs, sendingMs));
      pieceMs = Math.min(pieceMs * GROWTH_PER_PIECE, LONGEST_PIECE_MS);
    },
    /** That many bytes went unanswered for that long, so the link is no faster than that. */
    lost(bytes: number, ms: number) {
      if (bytes < bytesPerMs() * ms) recent = { bytes: bytes / ms, ms: 1 };
      pieceMs = Math.max(pieceMs * SHRINK_PER_LOSS, SHORTEST_PIECE_MS);
      cutsAreCostly = true;
    },
    /** The server kept that much of what seemed lost. */
    recovered(bytes: number, ms: number) {
      sample(bytes, ms);
      pieceMs = Math.min(pieceMs / SHRINK_PER_LOSS, LONGEST_PIECE_MS);
      cutsAreCostly = false;
    },
  };
}
