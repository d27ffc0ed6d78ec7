import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { userReference } from './accounts';
import { cascade, instant, primaryId } from './columns';
import { fileReference } from './files';

export const groups = pgTable(
  'groups',
  {
    id: primaryId(),
    name: text().notNull(),
    description: text().notNull().default(''),
    photoId: fileReference(),
    joinMode: text({ enum: ['invite', 'request'] }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.photoId)],
);

export const groupReference = () => uuid().references(() => groups.id, cascade);

export const memberships = pgTable(
  'memberships',
  {
    groupId: groupReference().notNull(),
    userId: userReference(),
    role: text({ enum: ['owner', 'admin', 'member'] }).notNull(),
    state: text({ enum: ['requested', 'active', 'removed', 'left', 'denied'] }).notNull(),
    /** What a request falls back to, so that withdrawing one cannot wipe out a removal. */
    formerState: text({ enum: ['removed', 'left'] }),
    /** Set from a denial until an approval, whatever the state meanwhile. */
    wasDenied: boolean().notNull().default(false),
    /** The code of which a waiting request holds one use. */
    inviteId: uuid().references(() => invites.id, { onDelete: 'set null' }),
    muted: boolean().notNull().default(false),
    joinedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index().on(table.userId),
    index().on(table.inviteId),
    uniqueIndex('memberships_one_owner')
      .on(table.groupId)
      .where(sql`role = 'owner'`),
  ],
);

export const invites = pgTable(
  'invites',
  {
    id: primaryId(),
    groupId: groupReference().notNull(),
    code: text().notNull().unique(),
    createdBy: userReference(),
    expiresAt: instant().notNull(),
    maxUses: integer().notNull(),
    uses: integer().notNull().default(0),
    /** Accounts made with the code, or `uses` at the last of them if that is more. */
    signUps: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.groupId), index().on(table.createdBy)],
);
