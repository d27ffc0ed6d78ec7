import { useCallback, useEffect, useId, useLayoutEffect, useState } from 'react';
import { create } from 'zustand';
import type { SentFile } from '../../attachments/sent-file';
import type { IconName } from '../../components';
import { useAppNavigation } from '../../navigation/params';

export interface ViewerAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export interface ViewerSource {
  photos: readonly SentFile[];
  /** The group whose chat these photos were sent to, and whose albums can take them. */
  chatGroupId?: string;
  actionsFor?: (index: number) => ViewerAction[];
  /** For a paged list: more photos follow these. */
  hasMore?: boolean;
  loadMore?: () => void;
}

interface Showing {
  opener: string;
  source: ViewerSource;
  firstIndex: number;
}

// Not route params: those end up in a browser's address, and cannot follow a changing list.
export const useShowing = create<{ showing: Showing | null }>(() => ({ showing: null }));

function withdraw(opener: string) {
  if (useShowing.getState().showing?.opener === opener) useShowing.setState({ showing: null });
}

/**
 * Returns a function that opens the viewer at an index. The viewer follows `source` as it
 * changes, and closes when no photo is left or the caller unmounts.
 */
export function useViewer(source: ViewerSource): (index: number) => void {
  const navigation = useAppNavigation();
  const opener = useId();
  const [opened, setOpened] = useState<{ firstIndex: number } | null>(null);

  useLayoutEffect(() => {
    if (opened) useShowing.setState({ showing: { opener, source, ...opened } });
  }, [opened, opener, source]);

  useEffect(() => {
    if (!opened) return;
    navigation.navigate('Viewer');
    return navigation.addListener('focus', () => setOpened(null));
  }, [opened, navigation]);

  useEffect(() => () => withdraw(opener), [opener]);

  return useCallback((firstIndex) => setOpened({ firstIndex }), []);
}
