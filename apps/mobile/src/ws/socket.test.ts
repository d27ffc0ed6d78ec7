import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createSocket } from './socket';
import { defaultTimings } from './timings';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pass = (ms) => vi.advanceTimersByTime(ms);

/** A socket in a quiet chat, whose handshakes end as `link.handshake` says. */
function quietSocket() {
  const link = { handshake: 'open', tries: 0, current: null };
  const signal = { current: () => true, subscribe: () => () => undefined };
  function openSocket() {
    link.tries++;
    const made = (link.current = { send() {}, close() {} });
    setTimeout(() => {
      if (link.handshake !== 'fail') made.onopen?.();
      if (link.handshake !== 'open') made.onclose?.({ code: 1006 });
    });
    return made;
  }
  const socket = createSocket({
    device: { openSocket, online: signal, foreground: signal },
    serverUrl: 'http://127.0.0.1',
    token: 'token',
    timings: defaultTimings,
    onHandshakeFailed() {},
  });
  socket.start();
  pass(1);
  return { socket, link };
}

test('each brief drop is over as quickly as the first, and shows no banner', () => {
  const { socket, link } = quietSocket();
  const statuses = new Set();
  socket.state.subscribe(({ status }) => statuses.add(status));
  for (let drop = 0; drop < 20; drop++) {
    pass(15_000);
    link.handshake = 'fail';
    link.current.onclose({ code: 1006 });
    pass(1000);
    link.handshake = 'open';
    pass(750);
    expect(socket.isOnline()).toBe(true);
  }
  expect([...statuses]).toEqual(['connecting', 'online']);
});

test.each(['fail', 'open and close'])('tries grow rare while handshakes %s', (handshake) => {
  const { link } = quietSocket();
  link.handshake = handshake;
  link.current.onclose({ code: 1006 });
  pass(100_000);
  link.tries = 0;
  pass(60_000);
  expect(link.tries).toBeGreaterThan(1);
  expect(link.tries).toBeLessThan(14);
});

test("a stopping server's clients come back spread over seconds", () => {
  const apps = Array.from({ length: 200 }, quietSocket);
  for (const { link } of apps) link.current.onclose({ code: 1001 });
  const back = () => apps.filter(({ socket }) => socket.isOnline()).length;
  pass(2500);
  expect(back()).toBeGreaterThan(10);
  expect(back()).toBeLessThan(150);
  pass(2600);
  expect(back()).toBe(200);
});
