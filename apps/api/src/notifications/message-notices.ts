import { setTimeout as delay } from 'node:timers/promises';
import type { ActivityKind } from '@pgc/shared';
import { announceActivity, insertActivity, type ActivityEntry } from '../activity/record';
import type { Context } from '../context';
import { alertDevices } from './message-alerts';
import type { StoredMessage } from './stored-message';

/** Bounds the queries to a few a second, at any rate of messages. */
const PAUSE_BETWEEN_ROUNDS_MS = 250;

/** Has an entry for a server only while its rounds are running. */
const backlogs = new WeakMap<Context, StoredMessage[]>();

function activityEntries({ message, groupId, recipientIds }: StoredMessage): ActivityEntry[] {
  if (!message.quote && message.mention_ids.length === 0) return [];
  const kinds = new Map<string, ActivityKind>();
  if (message.quote) kinds.set(message.quote.sender_id, 'message_reply');
  for (const userId of message.mention_ids) kinds.set(userId, 'mention');
  kinds.delete(message.sender_id);

  const about = { actorId: message.sender_id, messageId: message.id, groupId };
  return [...kinds]
    .filter(([userId]) => recipientIds.includes(userId))
    .map(([userId, kind]) => ({ ...about, userId, kind, createdAt: new Date(message.created_at) }));
}

async function runRounds(ctx: Context, backlog: StoredMessage[]) {
  backlogs.set(ctx, backlog);
  while (backlog.length > 0) {
    const round = backlog.splice(0);
    try {
      announceActivity(ctx, await insertActivity(ctx.db, round.flatMap(activityEntries)));
      await alertDevices(ctx, round);
    } catch (err) {
      ctx.log.error({ err }, 'could not notify of new messages');
    }
    await delay(PAUSE_BETWEEN_ROUNDS_MS);
  }
  backlogs.delete(ctx);
}

/** Returns at once. Activity and notifications follow in the background. */
export function notifyOfMessages(ctx: Context, stored: readonly StoredMessage[]): void {
  const backlog = backlogs.get(ctx);
  if (backlog) backlog.push(...stored);
  else ctx.inBackground(runRounds(ctx, [...stored]));
}
