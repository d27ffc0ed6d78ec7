import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Has no default: every time comes from the server's injected clock. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** A value of a conversation's counter. */
export const counter = () => bigint({ mode: 'number' });

export const cascade = { onDelete: 'cascade' } as const;
