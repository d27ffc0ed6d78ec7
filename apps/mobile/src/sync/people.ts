import { endpoints, limits, type Me, type Person } from '@pgc/shared';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { SyncContext } from './context';
import { createSyncTask } from './sync-task';

const CACHED_PEOPLE = 2000;

export type People = ReturnType<typeof createPeople>;

/** The account's own profile, and the names and avatars behind the ids in messages. */
export function createPeople(context: SyncContext, meAtSignIn: Me) {
  const { api, cache } = context;
  const indexed = (people: Person[]) => Object.fromEntries(people.map((one) => [one.id, one]));
  const state = createStore(() => ({
    me: cache.restore<Me>('me').get('profile') ?? meAtSignIn,
    byId: indexed(cache.restore<Person[]>('people').get('all') ?? []),
  }));
  const known = new Set(Object.keys(state.getState().byId));
  const outdated = new Set<string>();

  const ownProfile = createSyncTask(context, async () => {
    const me = await api.call(endpoints.getMe);
    state.setState((before) => ({ me: replaceEqualDeep(before.me, me) }));
    cache.save('me', 'profile', () => me);
  });

  const lookup = createSyncTask(context, async () => {
    while (outdated.size > 0) {
      const ids = [...outdated].slice(0, limits.peopleLookup);
      // Taken out first, so that a change announced during the request is looked up again.
      for (const id of ids) outdated.delete(id);
      const { people } = await api
        .call(endpoints.lookUpPeople, { body: { ids } })
        .catch((error: unknown) => {
          for (const id of ids) outdated.add(id);
          throw error;
        });
      state.setState(({ byId }) => ({
        byId: replaceEqualDeep(byId, { ...byId, ...indexed(people) }),
      }));
      cache.save('people', 'all', () => Object.values(state.getState().byId).slice(-CACHED_PEOPLE));
    }
  });

  /** Looks one person up again, or everyone. */
  function refresh(id?: string) {
    for (const one of id ? [id] : known) if (known.has(one)) outdated.add(one);
    void lookup.run();
  }

  return {
    state,
    refresh,
    refreshMe: ownProfile.run,
    me: () => state.getState().me,
    need(id: string) {
      if (known.has(id)) return;
      known.add(id);
      refresh(id);
    },
  };
}
