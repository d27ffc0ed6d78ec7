import { and, eq, ne, sql } from 'drizzle-orm';
import type { Caller, Context } from '../../context';
import type { Db } from '../../db/database';
import { preparedOnce } from '../../db/prepared';
import { sessions } from '../../db/schema';
import { digest, newToken } from './secrets';

const callerOfToken = preparedOnce((db) =>
  db
    .select({ userId: sessions.userId, sessionId: sessions.id })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('caller_of_token'),
);

export async function authenticate(ctx: Context, token: string): Promise<Caller | null> {
  const [caller] = await callerOfToken(ctx.db).execute({ tokenHash: digest(token) });
  return caller ?? null;
}

export async function startSession(db: Db, userId: string, now: Date): Promise<string> {
  const { token, tokenHash } = newToken();
  await db.insert(sessions).values({ userId, tokenHash, createdAt: now });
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
