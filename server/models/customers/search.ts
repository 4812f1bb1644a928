import { and, eq, or, sql, type Column, type SQL } from 'drizzle-orm';
import {
  customerAliases,
  customerProfiles,
  NAME_WORD_MARKER,
} from '../tables/customers';
import { containsPart, containsText } from '../text-search';

/** The last index of `listRankConditions`. */
export const MAX_RANK = 2;

/** A word or a phone number. A profile must match every term of a search. */
export interface SearchTerm {
  text: string;
  /** The forms that `text` can have in a stored phone number. A leading plus sign matches its start. */
  phoneParts: string[];
}

/** Also matches the phone numbers and email addresses of merged duplicates. */
export function matchesSearch(shopId: string, terms: SearchTerm[]): SQL {
  const matchesAlias = and(
    eq(customerAliases.shopId, shopId),
    containsTerms(customerAliases.searchText, terms),
  );
  // Unlike `in`, an array lets both sides of the `or` use an index.
  return sql`(
    ${containsTerms(customerProfiles.searchText, terms)}
    or ${customerProfiles.id} = any(array(
      select ${customerAliases.profileId} from ${customerAliases} where ${matchesAlias}
    ))
  )`;
}

/** Splits `matchesSearch` into disjoint conditions, best first: the start of the name, the starts of its words, and the rest. */
export function listRankConditions(shopId: string, terms: SearchTerm[]): SQL[] {
  const { nameFolded, searchText } = customerProfiles;
  const words = terms.map(({ text }) => text);
  const startsName = sql`starts_with(${nameFolded}, fold_text(${words.join(' ')}))`;
  const startsWords = and(
    ...words.map((word) =>
      containsText(searchText, sql`${NAME_WORD_MARKER} || fold_text(${word})`),
    ),
  );
  return [
    startsName,
    sql`${startsWords} and not ${startsName}`,
    sql`${matchesSearch(shopId, terms)} and not (${startsWords} or ${startsName})`,
  ];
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
          : containsPart({ folded: searchText, bigrams: searchText }, text),
        ...phoneParts.map((part) => containsText(searchText, sql`${part}`)),
      ),
    ),
  );
}
