import { setImmediate } from 'node:timers/promises';
import { SECOND } from '@pgc/shared';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { sessions } from '../db/schema';
import type { Hub } from './hub';

export const HEARTBEAT_MS = 30 * SECOND;
const PINGS_PER_TURN = 100;

async function endedAmong(db: Db, sessionIds: string[]): Promise<string[]> {
  if (sessionIds.length === 0) return [];
  const { rows } = await db.execute<{ held: string }>(sql`
    select held from unnest(${sql.param(sessionIds)}::uuid[]) as held
    where not exists (select from ${sessions} where ${sessions.id} = held)`);
  return rows.map(({ held }) => held);
}

async function beat(db: Db, hub: Hub): Promise<void> {
  for (const [index, connection] of hub.connections().entries()) {
    connection.heartbeat();
    if ((index + 1) % PINGS_PER_TURN === 0) await setImmediate();
  }
  hub.endSessions(await endedAmong(db, hub.sessionIds()));
}

/** Drops dead sockets, and those whose sign-out never came over the bus. Returns how to stop. */
export function startHeartbeat(ctx: Context, hub: Hub): () => void {
  const timer = setInterval(() => ctx.inBackground(beat(ctx.db, hub)), HEARTBEAT_MS).unref();
  return () => clearInterval(timer);
}
