import { ServerFrame, type ClientFrame } from '@pgc/shared';
import { parseJson } from '../storage/json';
import type { Timings } from './timings';

const SERVER_GOODBYES = [1001, 1012];

interface ConnectionEvents {
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
  /** `byServer`: the server said goodbye, which it does to all of its sockets at once. */
  onLost(byServer: boolean): void;
}

export type Connection = ReturnType<typeof watchConnection>;

/** One socket's life. It counts as lost when it closes or leaves a ping unanswered. */
export function watchConnection(socket: WebSocket, timings: Timings, events: ConnectionEvents) {
  let open = false;
  let deadline = setTimeout(lose, timings.answerDeadlineMs);
  const heartbeat = setInterval(() => void answers(), timings.heartbeatMs);
  const awaitingAnswer: ((answered: boolean) => void)[] = [];

  function settle(answered: boolean) {
    clearTimeout(deadline);
    for (const resolve of awaitingAnswer.splice(0)) resolve(answered);
  }

  function send(frame: ClientFrame) {
    if (open) socket.send(JSON.stringify(frame));
  }

  function answers(): Promise<boolean> {
    if (!open) return Promise.resolve(false);
    if (awaitingAnswer.length === 0) {
      deadline = setTimeout(lose, timings.answerDeadlineMs);
      send({ type: 'ping' });
    }
    return new Promise((resolve) => awaitingAnswer.push(resolve));
  }

  function close() {
    open = false;
    // A dead socket can take minutes to report its end, long after its successor opened.
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    clearInterval(heartbeat);
    settle(false);
  }

  function lose(byServer = false) {
    close();
    events.onLost(byServer);
  }

  socket.onopen = () => {
    open = true;
    settle(true);
    events.onOpen();
  };
  socket.onmessage = ({ data }) => {
    settle(true);
    // A newer server may send frames that this release does not know.
    const frame = ServerFrame.safeParse(parseJson(String(data))).data;
    if (frame) events.onFrame(frame);
  };
  socket.onclose = ({ code }) => lose(SERVER_GOODBYES.includes(code ?? 0));
  // A close follows every error.
  socket.onerror = () => undefined;

  return { send, answers, close };
}
