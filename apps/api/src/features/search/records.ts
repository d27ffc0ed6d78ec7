import { sql } from 'drizzle-orm';

/** Objects as a table, in one parameter. Follow it with a name and the columns' types. */
export const records = (rows: object[]) =>
  sql`json_to_recordset(${JSON.stringify(rows)}::text::json)`;
