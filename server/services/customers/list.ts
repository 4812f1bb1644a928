import {
  createQueryIntegerSchema,
  createTextSchema,
  getPhoneSearchDigits,
  getPhoneSearchPrefix,
  idSchema,
  isPhoneSearch,
  LENGTH_BOUNDS,
  toSinglePage,
  type CustomerProfile,
  type CustomerProfileQuery,
  type List,
  type PageQuery,
  type Shop,
} from '@dayline/core';
import { z } from 'zod';
import {
  selectDueProfiles,
  selectProfilesByName,
  type ProfileFilter,
} from '../../models/customers/list';
import { MAX_RANK, type SearchTerm } from '../../models/customers/search';
import type { ShopContext } from '../context';
import { loadPage, timeSortKeySchema } from '../paging';

/** Includes the period of an initial, as in "J. Smith". */
const WORD_SEPARATOR = /\.?[\s,]+|\.$/;
const ONLY_PUNCTUATION = /^[\p{P}\p{Sm}]*$/u;

/** The name comes last and word by word, since a part cannot contain a space. */
const nameSortKeySchema = z
  .array(z.string())
  .transform(([rank, id, ...words]): unknown => ({
    rank,
    id,
    name: words.join(' '),
  }))
  .pipe(
    z.object({
      rank: createQueryIntegerSchema({ min: 0, max: MAX_RANK }),
      id: idSchema,
      name: createTextSchema(LENGTH_BOUNDS.name),
    }),
  );

export async function listCustomerProfiles(
  context: ShopContext,
  query: CustomerProfileQuery,
): Promise<List<CustomerProfile>> {
  const { shop, clock } = context;
  const terms = query.q ? toSearchTerms(query.q, shop) : undefined;
  if (terms?.length === 0) return toSinglePage([]);

  const filter = { nowMs: clock.getNowMs(), terms };
  return query.due
    ? listDueProfiles(context, filter, query)
    : listProfilesByName(context, filter, query);
}

function listDueProfiles(
  { database, shop }: ShopContext,
  filter: ProfileFilter,
  query: PageQuery,
): Promise<List<CustomerProfile>> {
  return loadPage(query, {
    sortKeySchema: timeSortKeySchema,
    selectItems: (page) => selectDueProfiles(database, shop.id, filter, page),
    getSortKey: ({ dueSince, id }) => [dueSince, id],
  });
}

async function listProfilesByName(
  { database, shop }: ShopContext,
  filter: ProfileFilter,
  query: PageQuery,
): Promise<List<CustomerProfile>> {
  const { items, nextCursor } = await loadPage(query, {
    sortKeySchema: nameSortKeySchema,
    selectItems: (page) =>
      selectProfilesByName(database, shop.id, filter, page),
    getSortKey: ({ rank, profile }) => [
      String(rank),
      profile.id,
      ...profile.name.split(' '),
    ],
  });
  return { items: items.map(({ profile }) => profile), nextCursor };
}

/** Leaves out punctuation that stands alone, which a trigram index cannot look up. */
function toSearchTerms(
  searchText: string,
  { countryCode }: Shop,
): SearchTerm[] {
  const texts = isPhoneSearch(searchText)
    ? [searchText]
    : searchText.split(WORD_SEPARATOR);
  return texts
    .filter((text) => !ONLY_PUNCTUATION.test(text))
    .map((text) => ({
      text,
      phoneParts: isPhoneSearch(text) ? listPhoneParts(text, countryCode) : [],
    }));
}

/** The digits alone would miss a start such as "077", whose trunk prefix E.164 drops. */
function listPhoneParts(text: string, countryCode: string | null): string[] {
  const digits = getPhoneSearchDigits(text, countryCode);
  const prefix = getPhoneSearchPrefix(text, countryCode);
  return prefix && !prefix.includes(digits) ? [digits, prefix] : [digits];
}
