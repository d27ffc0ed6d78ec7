import { endpoints } from '@pgc/shared';
import { retryDelay } from '../ws/timings';
import type { OutboxContext } from './context';

/**
 * Whether the server can be reached. An open socket says so. Without one, as behind a proxy that
 * refuses sockets, a small request finds out, so that no job spends an attempt on asking.
 */
export function createReachability(context: OutboxContext, onProbed: () => void) {
  const { api, device, socket, timings } = context;
  let answersHttp = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function probe() {
    answersHttp = await api.call(endpoints.getServerInfo).then(
      () => true,
      () => false,
    );
    failures = answersHttp ? 0 : failures + 1;
  }

  function reset() {
    clearTimeout(timer);
    timer = undefined;
    answersHttp = false;
    failures = 0;
  }

  return {
    probe,
    reset,
    isReachable: () => socket.isOnline() || answersHttp,
    probeSoon() {
      if (!socket.isOffline() || !device.online.current()) return;
      const again = () => {
        timer = undefined;
        onProbed();
      };
      timer ??= setTimeout(() => void probe().then(again), retryDelay(failures, timings));
    },
  };
}
