import { matchesName } from '@pgc/shared';
import { inArray, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { users } from '../../db/schema';

/** A condition on `users`: those `among` whose name matches. Folding is not the database's work. */
export async function namedLike(db: Db, among: SQL | undefined, typed: string): Promise<SQL> {
  const people = await db
    .select({ id: users.id, name: users.displayName })
    .from(users)
    .where(among);
  const ids = people.filter(({ name }) => matchesName(name, typed)).map(({ id }) => id);
  return inArray(users.id, ids);
}
