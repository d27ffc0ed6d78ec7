import { sql, type Column, type SQL } from 'drizzle-orm';

const ACCENTS = '[\u0300-\u036f]';

/** Phones type curly apostrophes, some keyboards type an accent apart, and people leave them out. */
const plainly = (text: Column | string) => sql`
  translate(regexp_replace(normalize(${text}::text, nfkd), ${ACCENTS}, '', 'g'), '‘’', ${"''"})`;

/** Matches `text` anywhere in the column, whatever its letter case and accents. */
export function containsText(column: Column, text: string): SQL {
  const isAscii = sql`octet_length(${column}) = length(${column})`;
  const searched = sql`case when ${isAscii} then ${column} else ${plainly(column)} end`;
  return sql`strpos(lower(${searched}), (select lower(${plainly(text)}))) > 0`;
}
