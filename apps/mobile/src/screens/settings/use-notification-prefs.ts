import { endpoints, type NotificationPrefs } from '@pgc/shared';
import { startTransition, useOptimistic } from 'react';
import { toastError } from '../../components';
import { useEndpoint, useEndpointMutation } from '../../store';

type Change = Partial<NotificationPrefs>;

/** A switch moves at once, and moves back with the reason if it could not be saved. */
export function useNotificationPrefs() {
  const { data, error, retry } = useEndpoint(endpoints.getNotificationPrefs);
  const update = useEndpointMutation(endpoints.updateNotificationPrefs);
  const mute = useEndpointMutation(endpoints.muteGroup);
  const [prefs, assume] = useOptimistic(
    data,
    (saved, change: Change) => saved && { ...saved, ...change },
  );

  function apply(change: Change, saving: Promise<unknown>) {
    startTransition(async () => {
      assume(change);
      await saving.catch(toastError);
    });
  }

  const setSwitches = (body: Omit<Change, 'muted_group_ids' | 'unread_mail_offered'>) =>
    apply(body, update.run({ body }));
  const setMuted = (id: string, muted: boolean) => {
    const others = prefs?.muted_group_ids.filter((other) => other !== id) ?? [];
    apply(
      { muted_group_ids: muted ? [...others, id] : others },
      mute.run({ params: { id }, body: { muted } }),
    );
  };
  return { prefs, error, retry, setSwitches, setMuted };
}
