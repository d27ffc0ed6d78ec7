import { sql } from 'drizzle-orm';
import type { Caller, Context } from '../../context';
import { devices, unreadMailStates } from '../../db/schema';
import { batched } from '../batched';
import { findUnread } from './unread';

const PAUSE_MS = 100;

interface Receipt {
  sessionId: string;
  /** When the newest notification that it has had was made, in milliseconds since 1970. */
  through: number;
}

/** Notes that notifications have reached a device. A session that has registered none is no device. */
export const recordReceipt = batched<Receipt>(PAUSE_MS, ({ db, clock }, receipts) =>
  db.execute(sql`
    insert into ${unreadMailStates} as state (user_id, reached_through)
    select user_id, least(to_timestamp(max(through) / 1000.0), ${clock.now().toISOString()})
    from jsonb_to_recordset(${JSON.stringify(receipts)}::text::jsonb)
      as receipt("sessionId" uuid, through bigint)
    join ${devices} on session_id = "sessionId"
    group by user_id order by user_id
    on conflict (user_id) do update set reached_through = excluded.reached_through
    where (state.reached_through >= excluded.reached_through) is not true`),
);

export async function listNotifications(ctx: Context, { userId, sessionId }: Caller) {
  const unread = await findUnread(ctx, userId);
  const [newest] = unread.items;
  if (newest) recordReceipt(ctx, { sessionId, through: Date.parse(newest.created_at) });
  return unread;
}
