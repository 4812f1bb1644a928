import { like, sql, type Column, type SQL } from 'drizzle-orm';

/** Escapes in SQL, since folding can produce a wildcard, as from a full-width percent sign. */
export function containsText(column: Column, text: SQL): SQL {
  const escapedText = sql`regexp_replace(${text}, '[\\\\%_]', '\\\\\\&', 'g')`;
  return like(column, sql`'%' || ${escapedText} || '%'`);
}
