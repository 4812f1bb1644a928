import { like, sql, type Column, type SQL } from 'drizzle-orm';

export const TRIGRAM_LENGTH = 3;

/** The columns that hold a folded text and its `toBigrams`. One column can hold both. */
interface SearchColumns {
  folded: Column;
  bigrams: Column;
}

/**
 * "mia" becomes "m mi ia a". A trigram index needs 3 characters inside a word, but
 * only 1 at its start. Each character that matches `characterPattern` starts a word.
 */
export function toBigrams(text: SQL, characterPattern = '.'): SQL {
  return sql`regexp_replace(${text}, '(${sql.raw(characterPattern)})', '\\1 \\1', 'g')`;
}

export function toDigits(text: SQL): SQL {
  return sql`regexp_replace(${text}, '[^0-9]', '', 'g')`;
}

export function removeApostrophes(foldedText: SQL): SQL {
  return sql`replace(${foldedText}, '''', '')`;
}

/**
 * A `part` that is too short for a trigram must start a word of `bigrams`, which
 * the index can also answer. The planner picks the branch, as `part` is a constant.
 */
export function containsPart(
  { folded, bigrams }: SearchColumns,
  part: string | SQL,
): SQL {
  const foldedPart = sql`fold_text(${part})`;
  return sql`case when length(${foldedPart}) >= ${TRIGRAM_LENGTH}
    then ${containsText(folded, foldedPart)}
    else ${containsText(bigrams, sql`' ' || ${foldedPart}`)}
  end`;
}

/** Escapes in SQL, since folding can produce a wildcard, as from a full-width percent sign. */
export function containsText(column: Column, text: SQL): SQL {
  const escapedText = sql`regexp_replace(${text}, '[\\\\%_]', '\\\\\\&', 'g')`;
  return like(column, sql`'%' || ${escapedText} || '%'`);
}
