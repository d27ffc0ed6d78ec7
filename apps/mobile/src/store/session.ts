import type { Person } from '@pgc/shared';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { wantsLinkPreviews } from '../client/link-previews';
import { useAccount, useClient } from './providers';

export function useSession() {
  return useStore(useClient().session);
}

/** Signed in, the socket knows. Signed out, there is only the device's word. */
export function useConnection(): { offline: boolean; untrustedCertificate: boolean } {
  const { online } = useClient();
  const { socket, certificate } = useSession().account ?? {};
  const subscribe = useCallback(
    (notify: () => void) => (socket ? socket.state.subscribe(notify) : online.subscribe(notify)),
    [socket, online],
  );
  const watchCertificate = useCallback(
    (notify: () => void) => certificate?.subscribe(notify) ?? (() => {}),
    [certificate],
  );
  return {
    offline: useSyncExternalStore(subscribe, () => socket?.isOffline() ?? !online.current()),
    untrustedCertificate: useSyncExternalStore(
      watchCertificate,
      () => certificate?.getState().untrusted ?? false,
    ),
  };
}

export function useInForeground(): boolean {
  const { foreground } = useClient();
  const subscribe = useCallback((notify: () => void) => foreground.subscribe(notify), [foreground]);
  return useSyncExternalStore(subscribe, () => foreground.current());
}

export function usePreferences() {
  const { state, update } = useClient().preferences;
  const preferences = useStore(state);
  return useMemo(() => ({ ...preferences, update }), [preferences, update]);
}

export function useMe() {
  return useStore(useAccount().people.state, ({ me }) => me);
}

export const useWantsLinkPreviews = () => wantsLinkPreviews(useMe(), usePreferences());

/** Those of the people whose names have arrived. */
export function usePeople(ids: readonly string[]): Person[] {
  const { people } = useAccount();
  useEffect(() => ids.forEach((id) => people.need(id)), [people, ids]);
  return useStore(
    people.state,
    useShallow(({ me, byId }) => ids.flatMap((id) => (id === me.id ? me : (byId[id] ?? [])))),
  );
}

export const usePerson = (id: string): Person | undefined => usePeople([id])[0];
