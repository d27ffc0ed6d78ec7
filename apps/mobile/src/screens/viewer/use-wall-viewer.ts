import { useState } from 'react';
import { useMe, type Paged } from '../../store';
import type { ListedFile } from '../selection/use-selection';
import { useViewer, type ViewerAction, type ViewerSource } from './use-viewer';

interface Wall<Item> extends Pick<ViewerSource, 'chatGroupId'> {
  actionsFor?: (item: Item) => ViewerAction[];
}

/** The viewer for a wall of photos. Of a blocked person's it holds only one that was tapped. */
export function useWallViewer<Item extends ListedFile>(list: Paged<Item>, wall: Wall<Item>) {
  const blockedIds = useMe().blocked_user_ids;
  const [tappedId, setTappedId] = useState<string>();
  const shownWith = (id: string | undefined) =>
    list.items.filter((item) => item.id === id || !blockedIds.includes(item.file.senderId));
  const shown = shownWith(tappedId);
  const open = useViewer({
    photos: shown.map(({ file }) => file),
    actionsFor: (index) => (shown[index] && wall.actionsFor?.(shown[index])) ?? [],
    chatGroupId: wall.chatGroupId,
    hasMore: list.hasMore,
    loadMore: list.loadMore,
  });
  return ({ id }: Item) => {
    setTappedId(id);
    open(shownWith(id).findIndex((item) => item.id === id));
  };
}
