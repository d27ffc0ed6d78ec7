import type { Api } from '../api/create-api';
import type { Cache } from '../storage/cache';
import type { Socket } from '../ws/socket';
import type { Timings } from '../ws/timings';

/** What every part of a signed-in account works with. */
export interface SyncContext {
  api: Api;
  socket: Socket;
  cache: Cache;
  timings: Timings;
}
