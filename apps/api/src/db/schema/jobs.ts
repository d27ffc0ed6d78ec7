import { index, integer, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';

export const jobs = pgTable(
  'jobs',
  {
    id: primaryId(),
    name: text().notNull(),
    key: text(),
    payload: jsonb(),
    runAt: instant().notNull(),
    /** Set while a server runs the job. Should that server die, another takes over afterwards. */
    lockedUntil: instant(),
    /** Runs begun since the job was last added. */
    attempts: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [unique('jobs_key').on(table.name, table.key), index().on(table.name, table.runAt)],
);
