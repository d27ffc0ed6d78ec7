import { DAY, HOUR } from '@pgc/shared';
import { and, eq, lte, ne, sql } from 'drizzle-orm';
import type { Caller, Context } from '../../context';
import { batchedLookup } from '../../db/batched-lookup';
import type { Db } from '../../db/database';
import { isAmong, preparedOnce } from '../../db/prepared';
import { accounts, sessions } from '../../db/schema';
import { digest, newToken } from './secrets';

const UNUSED_LIFETIME_MS = 180 * DAY;
/** Use is noted no more often than this, so that reading does not mean writing. */
const USE_PRECISION_MS = HOUR;

const sessionsOfTokens = preparedOnce((db) =>
  db
    .select()
    .from(sessions)
    .where(isAmong(sessions.tokenHash, 'tokenHashes'))
    .prepare('sessions_of_tokens'),
);

const findSession = batchedLookup(async (db, tokenHashes) => {
  const found = await sessionsOfTokens(db).execute({ tokenHashes });
  return new Map(found.map((session) => [session.tokenHash, session]));
});

const noteUse = preparedOnce((db) => {
  const now = sql`${sql.placeholder('now')}`;
  const used = db.$with('used').as(
    db
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.id, sql.placeholder('sessionId')))
      .returning({ id: sessions.id }),
  );
  return db
    .with(used)
    .update(accounts)
    .set({ lastActiveAt: now })
    .where(eq(accounts.userId, sql.placeholder('userId')))
    .prepare('note_session_use');
});

export async function authenticate(ctx: Context, token: string): Promise<Caller | null> {
  const session = await findSession(ctx.db, digest(token));
  if (!session) return null;
  const caller = { userId: session.userId, sessionId: session.id };
  const now = ctx.clock.now();
  const unusedMs = now.getTime() - session.lastUsedAt.getTime();
  if (unusedMs >= UNUSED_LIFETIME_MS) return null;
  if (unusedMs >= USE_PRECISION_MS)
    await noteUse(ctx.db).execute({ ...caller, now: now.toISOString() });
  return caller;
}

export async function deleteUnusedSessions(db: Db, now: Date): Promise<void> {
  await db
    .delete(sessions)
    .where(lte(sessions.lastUsedAt, new Date(now.getTime() - UNUSED_LIFETIME_MS)));
}

export async function startSession(db: Db, userId: string, now: Date): Promise<string> {
  const { token, tokenHash } = newToken();
  await db.insert(sessions).values({ userId, tokenHash, createdAt: now, lastUsedAt: now });
  await db.update(accounts).set({ lastActiveAt: now }).where(eq(accounts.userId, userId));
  return token;
}

export async function signOut(ctx: Context, { sessionId }: Caller): Promise<void> {
  await ctx.db.delete(sessions).where(eq(sessions.id, sessionId));
  ctx.bus.publish({ kind: 'sessions-ended', sessionIds: [sessionId] });
}

interface Ending {
  exceptSessionId?: string;
  /** The change to the account that calls for this; both happen or neither does. */
  cause?: (tx: Db) => Promise<unknown>;
}

export async function endSessions(ctx: Context, userId: string, ending: Ending = {}) {
  const spared = ending.exceptSessionId ? ne(sessions.id, ending.exceptSessionId) : undefined;
  const ended = await ctx.db.transaction(async (tx) => {
    await ending.cause?.(tx);
    return tx
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), spared))
      .returning({ id: sessions.id });
  });
  ctx.bus.publish({ kind: 'sessions-ended', sessionIds: ended.map((session) => session.id) });
}
