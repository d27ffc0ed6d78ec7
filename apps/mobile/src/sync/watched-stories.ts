import type { Post } from '@pgc/shared';
import { createStore } from 'zustand/vanilla';
import type { Cache } from '../storage/cache';

/** Each story's id, with the time at which it ends. */
type Watched = Record<string, string>;

/** The stories that the account has opened on this device. */
export function createWatchedStories(cache: Cache) {
  const state = createStore<Watched>(() => cache.restore<Watched>('watched').get('stories') ?? {});
  return {
    state,
    add({ id, expires_at: expiresAt }: Pick<Post, 'id' | 'expires_at'>) {
      if (!expiresAt || id in state.getState()) return;
      const current = Object.entries(state.getState()).filter(
        ([, end]) => Date.parse(end) > Date.now(),
      );
      state.setState({ ...Object.fromEntries(current), [id]: expiresAt }, true);
      cache.save('watched', 'stories', () => state.getState());
    },
  };
}
