import type { Person } from '@pgc/shared';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useAccount, useClient } from './providers';

export function useSession() {
  return useStore(useClient().session);
}

/** Signed in, the socket knows. Signed out, there is only the device's word. */
export function useConnection(): { offline: boolean } {
  const { online } = useClient();
  const socket = useSession().account?.socket;
  const subscribe = useCallback(
    (notify: () => void) => (socket ? socket.state.subscribe(notify) : online.subscribe(notify)),
    [socket, online],
  );
  return {
    offline: useSyncExternalStore(subscribe, () => socket?.isOffline() ?? !online.current()),
  };
}

export function usePreferences() {
  const { state, update } = useClient().preferences;
  const preferences = useStore(state);
  return useMemo(() => ({ ...preferences, update }), [preferences, update]);
}

export function useMe() {
  return useStore(useAccount().people.state, ({ me }) => me);
}

export function usePerson(id: string | null | undefined): Person | undefined {
  const { people } = useAccount();
  useEffect(() => {
    if (id) people.need(id);
  }, [people, id]);
  return useStore(people.state, ({ me, byId }) => (id === me.id ? me : byId[id ?? '']));
}
