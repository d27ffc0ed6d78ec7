import { MINUTE } from '@pgc/shared';
import { LRUCache } from 'lru-cache';
import type { BusEvent } from '../platform/bus/bus';
import { closings, type Closing, type Connection } from './connection';
import { encodeFrames } from './encode-frames';

type Index = Map<string, Connection[]>;

function enter(index: Index, key: string, connection: Connection): void {
  index.set(key, [...(index.get(key) ?? []), connection]);
}

function leave(index: Index, key: string, connection: Connection): void {
  const others = index.get(key)?.filter((other) => other !== connection) ?? [];
  if (others.length > 0) index.set(key, others);
  else index.delete(key);
}

function deliver(index: Index, keys: readonly string[], frames: readonly string[]): void {
  let encoded: Buffer | undefined;
  for (const key of keys)
    for (const connection of index.get(key) ?? [])
      connection.write((encoded ??= encodeFrames(frames)));
}

/** This server's open sockets, and which of them each bus event reaches. */
export class Hub {
  private readonly byUser: Index = new Map();
  private readonly bySession: Index = new Map();
  /** A session can end after its token was checked and before its socket is added. */
  private readonly justEnded = new LRUCache<string, true>({ max: 10_000, ttl: MINUTE });

  add(connection: Connection): void {
    const { userId, sessionId } = connection.caller;
    if (this.justEnded.has(sessionId)) return connection.close(closings.signedOut);
    enter(this.byUser, userId, connection);
    enter(this.bySession, sessionId, connection);
    connection.socket.on('close', () => {
      leave(this.byUser, userId, connection);
      leave(this.bySession, sessionId, connection);
    });
  }

  handle(event: BusEvent): void {
    switch (event.kind) {
      case 'to-users':
        return deliver(this.byUser, event.userIds, event.frames);
      case 'to-sessions':
        return deliver(this.bySession, event.sessionIds, event.frames);
      case 'receipts-wanted':
        return event.sessionIds
          .flatMap((sessionId) => this.bySession.get(sessionId) ?? [])
          .forEach(({ receipts }) => receipts.request(event.through));
      case 'sessions-ended':
        return this.endSessions(event.sessionIds);
      case 'interrupted':
        return void this.closeAll(closings.interrupted);
    }
  }

  socketCount(userId: string): number {
    return this.byUser.get(userId)?.length ?? 0;
  }

  sessionIds(): string[] {
    return [...this.bySession.keys()];
  }

  connections(): Connection[] {
    return [...this.bySession.values()].flat();
  }

  endSessions(sessionIds: readonly string[]): void {
    for (const sessionId of sessionIds) {
      this.justEnded.set(sessionId, true);
      for (const connection of this.bySession.get(sessionId) ?? [])
        connection.close(closings.signedOut);
    }
  }

  async closeAll(closing: Closing): Promise<void> {
    const closed = this.connections().map((connection) => {
      connection.close(closing);
      return new Promise((resolve) => connection.socket.once('close', resolve));
    });
    await Promise.all(closed);
  }
}
