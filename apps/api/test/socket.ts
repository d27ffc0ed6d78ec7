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
  const waiting = new Set<() => void>();
  const wake = () => waiting.forEach((look) => look());
  ws.on('message', (data) => {
    const frame = JSON.parse(String(data));
    frames.push(frame);
    unread.push(frame);
    wake();
  });
  const closed = new Promise<number>((resolve) => ws.on('close', resolve));
  ws.on('close', wake).on('error', wake);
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
        const timer = setTimeout(() => look(true), FRAME_TIMEOUT_MS);
        function look(isLate = false) {
          const index = unread.findIndex(matches);
          if (index < 0 && !isLate && ws.readyState !== ws.CLOSED) return;
          clearTimeout(timer);
          waiting.delete(look);
          if (index < 0) reject(missing);
          else resolve(unread.splice(index, 1)[0]);
        }
        waiting.add(look);
        look();
      });
    },
    close() {
      ws.close();
      return closed;
    },
  };
}
