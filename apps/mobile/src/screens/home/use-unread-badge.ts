import { endpoints } from '@pgc/shared';
import { useEffect } from 'react';
import { useAccount, useConversations, useEndpoint, useInForeground } from '../../store';

/** Puts the number of unread messages outside muted groups on the app's icon and the tab's title. */
export function useUnreadBadge(): void {
  const { push } = useAccount();
  const mutedIds = useEndpoint(endpoints.getNotificationPrefs).data?.muted_group_ids ?? [];
  const groups = useConversations('group').items;
  const threads = useConversations('direct').items;
  const count = [...groups, ...threads]
    .filter(({ group }) => !group || !mutedIds.includes(group.id))
    .reduce((sum, chat) => sum + chat.unread_count, 0);
  // A background refresh sets the count too, so it is set again on returning.
  const inForeground = useInForeground();
  useEffect(() => push.showUnreadCount(count), [push, count, inForeground]);
}
