import { LRUCache } from 'lru-cache';
import { loadRosters, type Roster } from '../../../access/conversations';
import type { Context } from '../../../context';
import { lockForSending } from '../../../db/conversation-locks';
import type { Db } from '../../../db/database';
import { ApiError } from '../../../platform/errors';
import { insertMessages } from './insert';
import { loadEarlierResults, sendKey } from './repeats';
import type { Accepted, Send, SendResult } from './send';
import { validate, loadReferences } from './validate';

const REMEMBERED_PARTICIPANTS = 200_000;
/** Long enough for a reaction or another server's batch, and too short to be felt in other chats. */
const LOCK_TIMEOUT_MS = 25;

export interface StoredBatch {
  /** One for each send, in their order. `busy`: its chat is locked, and nothing was decided. */
  results: (SendResult | 'busy')[];
  stored: Accepted[];
}

/** Validates and commits sends, a batch at a time. */
export class BatchStore {
  private readonly rosters = new LRUCache<string, Roster>({
    maxSize: REMEMBERED_PARTICIPANTS,
    sizeCalculation: ({ userIds }) => userIds.length + 1,
  });

  constructor(private readonly ctx: Context) {}

  async store(sends: Send[]): Promise<StoredBatch> {
    // Whatever stopped the short way, a repeat most often, is found or met again the long way.
    const batch = await this.storeByRememberedRosters(sends).catch(() => null);
    return (
      batch ?? this.ctx.db.transaction((tx) => this.storeUnderLock(tx, sends, { wait: false }))
    );
  }

  /** Stores the sends of one conversation, however long it stays locked. */
  storeWhenUnlocked(sends: Send[]): Promise<StoredBatch> {
    return this.ctx.db.transaction((tx) => this.storeUnderLock(tx, sends, { wait: true }));
  }

  /** The usual case, where every send is new and allowed. Otherwise it stores nothing. */
  private async storeByRememberedRosters(sends: Send[]): Promise<StoredBatch | null> {
    const rosters = sends.map(({ frame }) => this.rosters.get(frame.conversation_id));
    if (rosters.includes(undefined)) return null;
    const references = await loadReferences(this.ctx.db, sends, this.ctx.clock.now());
    const now = this.ctx.clock.now().toISOString();
    const stored: Accepted[] = [];
    for (const [index, send] of sends.entries()) {
      const validated = validate(send, rosters[index], references, now);
      if (validated instanceof ApiError) return null;
      stored.push(validated);
    }
    if (!(await insertMessages(this.ctx.db, stored, LOCK_TIMEOUT_MS))) return null;
    return { stored, results: stored.map(({ message }) => message) };
  }

  private async storeUnderLock(
    tx: Db,
    sends: Send[],
    locking: { wait: boolean },
  ): Promise<StoredBatch> {
    const chatIds = [...new Set(sends.map(({ frame }) => frame.conversation_id))];
    const { lockedIds, busyIds } = await lockForSending(tx, chatIds, locking);
    const rosters = new Map<string, Roster>();
    for (const roster of await loadRosters(tx, lockedIds)) {
      rosters.set(roster.conversationId, roster);
      this.rosters.set(roster.conversationId, roster);
    }
    const earlier = await loadEarlierResults(tx, sends);
    const references = await loadReferences(tx, sends, this.ctx.clock.now(), { holdsFiles: true });
    const now = this.ctx.clock.now().toISOString();

    const stored: Accepted[] = [];
    const results = sends.map((send) => {
      if (busyIds.includes(send.frame.conversation_id)) return 'busy';
      const key = sendKey(send.senderId, send.frame.client_id);
      const repeated = earlier.get(key);
      if (repeated) return repeated;
      const validated = validate(send, rosters.get(send.frame.conversation_id), references, now);
      if (validated instanceof ApiError) return validated;
      stored.push(validated);
      earlier.set(key, validated.message);
      return validated.message;
    });
    if (!(await insertMessages(tx, stored, 0)))
      throw new Error('A send changed while it was locked');
    return { results, stored };
  }
}
