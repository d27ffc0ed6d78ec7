import { findVisibleItems } from '../../access/changes';
import type { Context } from '../../context';

/** What was deleted and what the caller may not see get the same answer. */
export async function findGoneItems({ db, clock }: Context, callerId: string, ids: string[]) {
  const visible = await findVisibleItems(db, callerId, ids, clock.now());
  return { ids: ids.filter((id) => !visible.has(id)) };
}
