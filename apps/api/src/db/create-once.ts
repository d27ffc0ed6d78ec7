import { randomUUID } from 'node:crypto';
import type { Db } from './database';
import { clientIds } from './schema';
import { single } from './single';

/**
 * Calls `create` with a new id, unless this person has used the form's `client_id` before. Resolves
 * to the item's id either way. A repeat that comes meanwhile waits for `tx` to end.
 */
export async function createOnce(
  tx: Db,
  kind: typeof clientIds.$inferSelect.kind,
  userId: string,
  { client_id: clientId }: { client_id?: string },
  create: (id: string) => Promise<unknown>,
): Promise<string> {
  const itemId = randomUUID();
  if (clientId) {
    const first = single(
      await tx
        .insert(clientIds)
        .values({ userId, kind, clientId, itemId })
        .onConflictDoUpdate({
          target: [clientIds.userId, clientIds.kind, clientIds.clientId],
          set: { kind },
        })
        .returning(),
    );
    if (first.itemId !== itemId) return first.itemId;
  }
  await create(itemId);
  return itemId;
}
