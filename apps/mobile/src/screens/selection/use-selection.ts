import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { SentFile } from '../../attachments/sent-file';
import type { Checkbox } from '../../components/Selectable';
import { onDismissKey } from '../../native/overlay';
import { useMe } from '../../store';

export interface ListedFile {
  id: string;
  file: SentFile;
}

interface Picks {
  scope: string;
  ids: ReadonlySet<string>;
  /** "Select all" is waiting for pages. Until they are here, `ids` are the exceptions. */
  wantsAll: boolean;
}

export type Selection = ReturnType<typeof useSelection>;

/** Which files of a list are selected. Back ends it, and so does a change of `scope`. */
export function useSelection(scope = '') {
  const blockedIds = useMe().blocked_user_ids;
  const focused = useIsFocused();
  const [picks, setPicks] = useState<Picks | null>(null);
  if (picks && picks.scope !== scope) setPicks(null);
  const active = picks !== null;

  useEffect(() => {
    if (active && focused) return onDismissKey(() => setPicks(null));
  }, [active, focused]);

  const canSelect = ({ file }: ListedFile) => !blockedIds.includes(file.senderId);
  const has = (item: ListedFile) =>
    picks !== null && canSelect(item) && picks.wantsAll !== picks.ids.has(item.id);
  const toggle = ({ id }: ListedFile) =>
    setPicks((before) => {
      const ids = new Set(before?.ids);
      if (!ids.delete(id)) ids.add(id);
      return { scope, ids, wantsAll: before?.wantsAll ?? false };
    });

  return {
    active,
    wantsAll: picks?.wantsAll ?? false,
    has,
    canSelect,
    select: (items: ListedFile[]) =>
      setPicks({ scope, ids: new Set(items.map(({ id }) => id)), wantsAll: false }),
    selectAll: () => setPicks({ scope, ids: new Set(), wantsAll: true }),
    end: () => setPicks(null),
    /** For the item's tile or row. */
    propsFor(item: ListedFile): { checkbox?: Checkbox; onLongPress?: () => void } {
      const onToggle = () => toggle(item);
      if (!canSelect(item)) return {};
      const checkbox = { label: item.file.name, checked: has(item), onToggle };
      // A long press whose handler is gone by its release ends as a tap.
      return { checkbox: active ? checkbox : undefined, onLongPress: onToggle };
    },
  };
}
