import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { accounts } from '../../db/schema';
import { ApiError } from '../../platform/errors';
import { passwordMatches } from './secrets';

export type Account = typeof accounts.$inferSelect;

export async function findAccount(db: Db, email: string): Promise<Account | undefined> {
  const [account] = await db.select().from(accounts).where(eq(accounts.email, email));
  return account;
}

/** Not a 401, which would make the app sign the person out. */
export const wrongPassword = (field: string) =>
  new ApiError(400, 'wrong_password', "That isn't your password", { field });

export async function confirmPassword(db: Db, userId: string, password: string, field: string) {
  const [account] = await db.select().from(accounts).where(eq(accounts.userId, userId));
  if (account && (await passwordMatches(account.passwordHash, password))) return account;
  throw wrongPassword(field);
}
