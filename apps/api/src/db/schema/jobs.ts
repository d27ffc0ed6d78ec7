import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** A server claims a job's turn by moving `dueAt` forward. */
export const jobTurns = pgTable('job_turns', {
  name: text().primaryKey(),
  dueAt: instant().notNull(),
});
