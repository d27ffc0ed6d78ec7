import { and, eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { accounts } from '../../db/schema';

export const allowsPreviews = async (db: Db, userId: string) =>
  (await db.$count(accounts, and(eq(accounts.userId, userId), accounts.linkPreviews))) > 0;
