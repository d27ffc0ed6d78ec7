import { useState } from 'react';
import { useMe, type Paged } from '../../store';
import { useViewer, type ViewedPhoto, type ViewerAction } from './use-viewer';

interface Wall<Item> {
  photoOf: (item: Item) => ViewedPhoto;
  authorOf: (item: Item) => string;
  actionsFor: (item: Item) => ViewerAction[];
  albumGroupId?: string;
}

/** The viewer for a wall of photos. Of a blocked person's it holds only one that was tapped. */
export function useWallViewer<Item extends { id: string }>(list: Paged<Item>, wall: Wall<Item>) {
  const blockedIds = useMe().blocked_user_ids;
  const [tappedId, setTappedId] = useState<string>();
  const shownWith = (id: string | undefined) =>
    list.items.filter((item) => item.id === id || !blockedIds.includes(wall.authorOf(item)));
  const shown = shownWith(tappedId);
  const open = useViewer({
    photos: shown.map(wall.photoOf),
    actionsFor: (index) => (shown[index] ? wall.actionsFor(shown[index]) : []),
    albumGroupId: wall.albumGroupId,
    hasMore: list.hasMore,
    loadMore: list.loadMore,
  });
  return ({ id }: Item) => {
    setTappedId(id);
    open(shownWith(id).findIndex((item) => item.id === id));
  };
}
