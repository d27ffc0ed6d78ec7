import { sql, type Placeholder } from 'drizzle-orm';

/** Objects, or a placeholder for their JSON, as a table. Follow it with a name and column types. */
export const records = (rows: object[] | Placeholder) =>
  sql`json_to_recordset(${Array.isArray(rows) ? JSON.stringify(rows) : rows}::text::json)`;
