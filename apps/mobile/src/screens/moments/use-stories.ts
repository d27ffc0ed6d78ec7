import { endpoints } from '@pgc/shared';
import { useEffect, useEffectEvent } from 'react';
import { useNow } from '../../components';
import { usePagedEndpoint } from '../../store';

/** A group's current stories, oldest first. The server's last page holds those, so all are read. */
export function useStories(groupId: string) {
  const list = usePagedEndpoint(endpoints.listStories, { params: { id: groupId } });
  const now = useNow();
  const loadMore = useEffectEvent(list.loadMore);
  useEffect(() => loadMore(), [list.items.length]);
  const items = list.items.filter((story) => Date.parse(story.expires_at ?? '') > now).reverse();
  return { ...list, items };
}
