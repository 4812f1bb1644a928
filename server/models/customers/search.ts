import { and, eq, or, sql, type Column, type SQL } from 'drizzle-orm';
import {
  customerAliases,
  customerProfiles,
  NAME_WORD_MARKER,
} from '../tables/customers';
import { containsPart, containsText, removeApostrophes } from '../text-search';

/** The last index of `listRankConditions`. */
export const MAX_RANK = 3;

/** A word or a phone number. A profile must match every term of a search. */
export interface SearchTerm {
  text: string;
  /** The forms that `text` can have in a stored phone number. A leading plus sign matches its start. */
  phoneParts: string[];
}

export function matchesSearch(
  shopId: string,
  terms: SearchTerm[],
): SQL | undefined {
  return or(
    containsTerms(customerProfiles.searchText, terms),
    matchesAlias(shopId, terms),
  );
}

/** The ways to match, best first: the start of the name, the starts of its words, any part, and a merged duplicate. */
export function listRankConditions(shopId: string, terms: SearchTerm[]): SQL[] {
  const { nameFolded, searchText } = customerProfiles;
  const words = terms.map(({ text }) => text);
  const wordStarts = words.map((word) =>
    containsText(searchText, sql`${NAME_WORD_MARKER} || ${toSearchText(word)}`),
  );
  return [
    sql`starts_with(${nameFolded}, fold_text(${words.join(' ')}))`,
    sql`${and(...wordStarts)}`,
    sql`${containsTerms(searchText, terms)}`,
    matchesAlias(shopId, terms),
  ];
}

/** Unlike `in`, an array lets both sides of an `or` use an index. */
function matchesAlias(shopId: string, terms: SearchTerm[]): SQL {
  return sql`${customerProfiles.id} = any(array(
    select ${customerAliases.profileId}
    from ${customerAliases}
    where ${eq(customerAliases.shopId, shopId)}
      and ${containsTerms(customerAliases.searchText, terms)}
  ))`;
}

function toSearchText(word: string): SQL {
  return removeApostrophes(sql`fold_text(${word})`);
}

function containsTerms(
  searchText: Column,
  terms: SearchTerm[],
): SQL | undefined {
  return and(
    ...terms.map(({ text, phoneParts }) =>
      or(
        phoneParts.includes(text)
          ? undefined
          : containsPart(
              { folded: searchText, bigrams: searchText },
              toSearchText(text),
            ),
        ...phoneParts.map((part) => containsText(searchText, sql`${part}`)),
      ),
    ),
  );
}
