import { firstGap, mergeRanges } from '@pgc/shared';

const TICK_MS = 20;
const HEADER_BYTES = 1400;
const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/**
 * An upload's requests over a link that they share evenly, for use with fake timers. A drop lasts
 * a second. `buffered` loses the whole of a piece that is cut.
 */
export function simulatedLink({
  kbit,
  roundTripMs = 300,
  dropEveryMs = Infinity,
  buffered = false,
}) {
  const link = { kbit, sentBytes: 0, pieces: [], mostQueuedMs: 0 };
  const stored = new Map();
  const open = new Set();
  let [idleConnections, downUntil, dropAt] = [0, 0, performance.now() + dropEveryMs / 2];

  function statusOf({ id, size }) {
    const ahead = mergeRanges(stored.get(id) ?? []);
    return { received: 0, ahead, attachment: firstGap(ahead, [0, size]) ? null : { id } };
  }
  const keep = ({ id }, range) => stored.set(id, [...(stored.get(id) ?? []), range]);

  const timer = setInterval(() => {
    if (performance.now() >= dropAt) {
      [idleConnections, downUntil, dropAt] = [0, dropAt + 1000, dropAt + dropEveryMs];
      for (const request of open) request.cut();
    }
    const sending = [...open].filter(({ left, from }) => left > 0 && from <= performance.now());
    const queuedMs = (8 * sending.reduce((sum, { left }) => sum + left, 0)) / link.kbit;
    link.mostQueuedMs = Math.max(link.mostQueuedMs, queuedMs);
    for (const request of sending) {
      const bytes = Math.min(request.left, Math.ceil((link.kbit * TICK_MS) / 8 / sending.length));
      link.sentBytes += bytes;
      if ((request.left -= bytes) === 0) request.arrive();
    }
  }, TICK_MS);

  const files = new Map();
  const requests = {
    async askStatus(id) {
      while (performance.now() < downUntil) await pause(250);
      await pause(2 * roundTripMs);
      idleConnections = 1;
      return statusOf(files.get(id));
    },
    sendPiece: (file, [start, end]) =>
      new Promise((resolve, reject) => {
        files.set(file.id, file);
        if (performance.now() < downUntil) return reject(new Error('No connection'));
        link.pieces.push(file.id);
        const request = {
          left: end - start + HEADER_BYTES,
          from: performance.now() + (idleConnections > 0 ? 0 : roundTripMs),
          async arrive() {
            keep(file, [start, end]);
            await pause(roundTripMs);
            if (open.delete(request)) idleConnections++;
            resolve(statusOf(file));
          },
          cut() {
            if (!buffered && end - request.left > start) keep(file, [start, end - request.left]);
            open.delete(request);
            reject(new Error('Cut'));
          },
        };
        idleConnections = Math.max(0, idleConnections - 1);
        open.add(request);
      }),
  };
  return Object.assign(link, { requests, stop: () => clearInterval(timer) });
}
