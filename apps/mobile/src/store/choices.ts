import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { withChoice, type Choosable } from '../sync/choice';
import { useAccount } from './providers';

/** A post, plan, poll or message, with the person's choices that are still on their way. */
export function useWithChoices<Item extends Choosable>(item: Item): Item {
  const { choices, userId } = useAccount();
  const pending = useStore(
    choices.state,
    useShallow((state) => state.pending.filter(({ id }) => id === item.id)),
  );
  return useMemo(
    () => pending.reduce((shown, choice) => withChoice(shown, choice, userId), item),
    [item, pending, userId],
  );
}
