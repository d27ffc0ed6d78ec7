import type { Context } from '../context';

/** Recurring work that one server at a time runs, however many share the database. */
export interface Job {
  name: string;
  everyMs: number;
  run(ctx: Context): Promise<void>;
}
