import { SOCKET_PATH, type ClientFrame, type ServerFrame } from '@pgc/shared';
import { createStore } from 'zustand/vanilla';
import type { Device, Unsubscribe } from '../native/ports';
import { watchConnection, type Connection } from './connection';
import { retryDelay, type Timings } from './timings';

/** `connecting` lasts until one try has failed, so that a brief drop shows no banner. */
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
  let failures = 0;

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
    connection = watchConnection(device.openSocket(url, token), timings, {
      onOpen: () => setStatus('online'),
      onFrame(frame) {
        // Opening proves little: a server in trouble accepts sockets and closes them again.
        failures = 0;
        for (const listener of frameListeners) listener(frame);
      },
      onLost() {
        const wasOnline = isOnline();
        nextTry = setTimeout(connect, retryDelay(failures++, timings));
        setStatus(wasOnline ? 'connecting' : 'offline');
        if (!wasOnline) onHandshakeFailed();
      },
    });
  }

  function checkNow() {
    failures = 0;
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
