import { once } from 'node:events';
import { SOCKET_PATH } from '@pgc/shared';
import WebSocket from 'ws';

const FRAME_TIMEOUT_MS = 30_000;

export type TestSocket = Awaited<ReturnType<typeof connectSocket>>;

export async function connectSocket(url: string, token: string, options = {}) {
  const ws = new WebSocket(url.replace(/^http/, 'ws') + SOCKET_PATH, {
    headers: { authorization: `Bearer ${token}` },
    ...options,
  });
  const frames = [];
  const unread = [];
  const waiting = new Set<{ matches: (frame) => boolean; settle: (frame?) => void }>();
  ws.on('message', (data) => {
    const frame = JSON.parse(String(data));
    frames.push(frame);
    for (const { matches, settle } of waiting) if (matches(frame)) return settle(frame);
    unread.push(frame);
  });
  const closed = new Promise<number>((resolve) => ws.on('close', resolve));
  ws.on('close', () => waiting.forEach(({ settle }) => settle())).on('error', () => {});
  await once(ws, 'open');

  return {
    ws,
    /** Everything received so far. */
    frames,
    /** Resolves with the close code. */
    closed,
    send: (frame) => ws.send(typeof frame === 'string' ? frame : JSON.stringify(frame)),
    /** The oldest matching frame that no earlier call returned. */
    next(wanted: string | ((frame) => boolean)): Promise<(typeof frames)[number]> {
      const matches = typeof wanted === 'string' ? (frame) => frame.type === wanted : wanted;
      const missing = new Error(`No frame matched ${wanted}`);
      return new Promise((resolve, reject) => {
        const index = unread.findIndex(matches);
        if (index >= 0) return resolve(unread.splice(index, 1)[0]);
        if (ws.readyState === ws.CLOSED) return reject(missing);
        const waiter = { matches, settle };
        const timer = setTimeout(settle, FRAME_TIMEOUT_MS);
        function settle(frame?) {
          clearTimeout(timer);
          waiting.delete(waiter);
          if (frame) resolve(frame);
          else reject(missing);
        }
        waiting.add(waiter);
      });
    },
    close() {
      ws.close();
      return closed;
    },
  };
}
