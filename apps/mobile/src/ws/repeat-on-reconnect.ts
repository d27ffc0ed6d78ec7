import type { Api } from '../api/create-api';
import type { Socket } from './socket';

/**
 * For requests that are safe to repeat. One that hangs on a network that has gone is made again as
 * soon as the socket finds a new one, so catching up does not wait for its timeout.
 */
export function repeatOnReconnect(api: Api, socket: Socket): Api {
  return {
    async call(endpoint, input) {
      for (;;) {
        const controller = new AbortController();
        const unsubscribe = socket.state.subscribe(() => socket.isOnline() && controller.abort());
        try {
          return await api.call(endpoint, input, controller.signal);
        } catch (error) {
          if (!controller.signal.aborted) throw error;
        } finally {
          unsubscribe();
        }
      }
    },
  };
}
