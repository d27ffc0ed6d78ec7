import { SOCKET_PATH, type ClientFrame, type ServerFrame } from '@pgc/shared';
import { createStore } from 'zustand/vanilla';
import type { Device, Unsubscribe } from '../native/ports';
import { watchConnection, type Connection } from './connection';
import { reconnectDelay } from './reconnect-delay';
import type { Timings } from './timings';

/** `connecting` outlasts a brief drop, so that one shows no banner. */
type SocketStatus = 'connecting' | 'online' | 'offline';

interface SocketParts {
  device: Device;
  serverUrl: string;
  token: string;
  timings: Timings;
  /** Browsers hide why a handshake failed, so the owner has to ask over HTTP. */
  onHandshakeFailed: () => void;
}

export type Socket = ReturnType<typeof createSocket>;

/** Keeps one connection up from `start` to `stop`. */
export function createSocket({
  device,
  serverUrl,
  token,
  timings,
  onHandshakeFailed,
}: SocketParts) {
  const state = createStore<{ status: SocketStatus }>(() => ({ status: 'connecting' }));
  const frameListeners = new Set<(frame: ServerFrame) => void>();
  let subscriptions: Unsubscribe[] = [];
  let connection: Connection | undefined;
  let nextTry: ReturnType<typeof setTimeout> | undefined;
  /** Unset while the last connection is one that worked. */
  let failingSince: number | undefined;
  let droppedAt = -Infinity;

  const isOnline = () => state.getState().status === 'online';

  function setStatus(status: SocketStatus) {
    if (status !== state.getState().status) state.setState({ status });
  }

  function disconnect() {
    clearTimeout(nextTry);
    connection?.close();
  }

  function connect() {
    disconnect();
    const url = serverUrl.replace(/^http/, 'ws') + SOCKET_PATH;
    let openedAt = Infinity;
    connection = watchConnection(device.openSocket(url, token), timings, {
      onOpen() {
        openedAt = performance.now();
        setStatus('online');
      },
      onFrame(frame) {
        failingSince = undefined;
        for (const listener of frameListeners) listener(frame);
      },
      onLost(byServer) {
        const now = performance.now();
        // Opening proves little: a server in trouble accepts sockets and closes them again.
        if (now - openedAt > timings.firstRetryMs) failingSince = now;
        failingSince ??= now;
        nextTry = setTimeout(connect, reconnectDelay(now - failingSince, byServer, timings));
        if (isOnline()) {
          droppedAt = now;
          return setStatus('connecting');
        }
        if (now - droppedAt > 1.5 * timings.firstRetryMs) setStatus('offline');
        onHandshakeFailed();
      },
    });
  }

  function checkNow() {
    failingSince = undefined;
    if (isOnline()) void connection?.answers();
    else connect();
  }

  /** The device can be wrong about being offline, so the tries go on regardless. */
  function takeHint(online: boolean) {
    if (!online) setStatus('offline');
    checkNow();
  }

  return {
    state,
    isOnline,
    isOffline: () => state.getState().status === 'offline',
    send: (frame: ClientFrame) => connection?.send(frame),
    /** Whether the server can be reached right now, found out by asking it. */
    answers: async () => (await connection?.answers()) ?? false,
    onFrame(listener: (frame: ServerFrame) => void): Unsubscribe {
      frameListeners.add(listener);
      return () => frameListeners.delete(listener);
    },
    start() {
      subscriptions = [
        device.online.subscribe(takeHint),
        device.foreground.subscribe((visible) => visible && checkNow()),
      ];
      takeHint(device.online.current());
    },
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      disconnect();
      setStatus('offline');
    },
  };
}
