import { boolean, date, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { cascade, instant, primaryId } from './columns';
import { fileReference } from './files';

/** What others may see of a person. Erasure blanks the row, so their messages keep a sender. */
export const users = pgTable(
  'users',
  {
    id: primaryId(),
    displayName: text().notNull(),
    bio: text().notNull().default(''),
    avatarId: fileReference(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.avatarId)],
);

export const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id);

/** What only its owner may see. Erasure deletes the row. */
export const accounts = pgTable('accounts', {
  userId: userReference().primaryKey(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  birthDate: date().notNull(),
  deletionRequestedAt: instant(),
  /** Set by the host's `disable` command. */
  disabledAt: instant(),
  /** When a session was last used, to within an hour. */
  lastActiveAt: instant(),
  linkPreviews: boolean().notNull().default(true),
});

export const accountReference = () =>
  uuid()
    .notNull()
    .references(() => accounts.userId, cascade);

/** No account exists until one of an address's links is used, and then with that link's details. */
export const pendingSignUps = pgTable(
  'pending_sign_ups',
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    passwordHash: text().notNull(),
    displayName: text().notNull(),
    birthDate: date().notNull(),
    /** Null when signing up was open to all. */
    inviteCode: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
);

/** From the host's `invite` command. Each admits one account, to no group. */
export const signUpInvites = pgTable('sign_up_invites', {
  code: text().primaryKey(),
  expiresAt: instant().notNull(),
});

export const passwordResets = pgTable('password_resets', {
  tokenHash: text().primaryKey(),
  userId: accountReference(),
  createdAt: instant().notNull(),
});

/** Kept for any address that is tried, so that the limits say nothing about who has an account. */
export const emailThrottles = pgTable('address_guards', {
  emailHash: text().primaryKey(),
  /** Recent failed sign-ins, in milliseconds since 1970. */
  failures: jsonb().$type<number[]>().notNull().default([]),
  lockedUntil: instant(),
  verificationSentAt: instant(),
  touchedAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: accountReference(),
    tokenHash: text().notNull().unique('sessions_token'),
    createdAt: instant().notNull(),
    /** To within an hour. The default dates the sessions that are older than this column. */
    lastUsedAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);

export const devices = pgTable(
  'devices',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, cascade),
    userId: accountReference(),
    pushToken: text().notNull(),
    platform: text().notNull(),
    sendsReceipts: boolean().notNull().default(false),
  },
  (table) => [index().on(table.userId)],
);

const onByDefault = () => boolean().notNull().default(true);

/** Created with the account. */
export const notificationPrefs = pgTable('notification_prefs', {
  userId: accountReference().primaryKey(),
  enabled: onByDefault(),
  messages: onByDefault(),
  mentions: onByDefault(),
  moments: onByDefault(),
  plans: onByDefault(),
  polls: onByDefault(),
  unreadMail: onByDefault(),
});

export const blocks = pgTable(
  'blocks',
  { blockerId: accountReference(), blockedId: accountReference(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);
