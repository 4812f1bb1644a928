import { LENGTH_BOUNDS } from '@dayline/core';
import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { checkLength, referenceWithinShop } from '../constraints';
import { removeApostrophes, toBigrams, toDigits } from '../text-search';
import { shops } from './shops';

/** Sorts by code point in any database locale, so one index serves both the order and a prefix search. */
const codePointText = customType<{ data: string }>({
  dataType: () => 'text collate "C"',
});

/** Folded text has no accents, and a trigram index would skip a marker that is not made of letters. */
export const NAME_WORD_MARKER = sql`'éé'`;

const PHONE_DIGITS = toDigits(sql`phone`);

/** One column, since an import fills its index faster than one over several. */
const SEARCH_TEXT = removeApostrophes(
  sql.join(
    [
      sql`replace(' ' || fold_text(name), ' ', ${NAME_WORD_MARKER})`,
      // Bigrams serve scripts without spaces; those of ASCII letters would double the index's work.
      toBigrams(sql`' ' || replace(fold_text(name), '-', ' ')`, '[^[:ascii:]]'),
      sql`coalesce(' ' || email, '')`,
      sql`coalesce(' +' || ${PHONE_DIGITS}, '')`,
    ],
    sql` || `,
  ),
);

export const customerProfiles = pgTable(
  'customer_profiles',
  {
    id: uuid().notNull().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    clientId: text(),
    /** Where several profiles match, the earliest wins. Those of one import share `createdAt`. */
    creationOrder: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    name: text().notNull(),
    nameFolded: codePointText().generatedAlwaysAs(sql`fold_text(name)`),
    phone: text(),
    phoneDigits: text().generatedAlwaysAs(PHONE_DIGITS),
    email: text(),
    searchText: text().generatedAlwaysAs(SEARCH_TEXT),
    /** Has no length check, since a merge joins two notes in full. */
    notes: text().notNull().default(''),
    blocked: boolean().notNull().default(false),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.shopId, table.id] }),
    uniqueIndex('customer_profiles_client_id_unique')
      .on(table.shopId, table.clientId)
      .where(isNotNull(table.clientId)),
    uniqueIndex('customer_profiles_email_unique')
      .on(table.shopId, table.email)
      .where(isNotNull(table.email)),
    index('customer_profiles_phone_index')
      .on(table.shopId, table.phoneDigits)
      .where(isNotNull(table.phoneDigits)),
    // With `searchText`, a search that reads in name order needs no row of the table.
    index('customer_profiles_name_index').on(
      table.shopId,
      table.nameFolded,
      table.id,
      table.searchText,
    ),
    // The triggers of the migration `maintain_customer_list` keep its pending list short.
    index('customer_profiles_search_index').using(
      'gin',
      table.searchText.op('gin_trgm_ops'),
    ),
    checkLength(table.name, LENGTH_BOUNDS.name),
    checkLength(table.phone, LENGTH_BOUNDS.phone),
  ],
);

/** The contact details of a merged duplicate. They go on matching, and blocking, as those of its profile. */
export const customerAliases = pgTable(
  'customer_aliases',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid().notNull(),
    profileId: uuid().notNull(),
    name: text().notNull(),
    phone: text(),
    phoneDigits: text().generatedAlwaysAs(PHONE_DIGITS),
    email: text(),
    searchText: text().generatedAlwaysAs(SEARCH_TEXT),
  },
  (table) => [
    index('customer_aliases_profile_index').on(table.shopId, table.profileId),
    uniqueIndex('customer_aliases_email_unique').on(table.shopId, table.email),
    index('customer_aliases_phone_index').on(table.shopId, table.phoneDigits),
    referenceWithinShop(
      table.shopId,
      table.profileId,
      customerProfiles,
    ).onDelete('cascade'),
  ],
);

/**
 * The figures of each profile that has a completed or no-show booking. Only the
 * triggers of the migration `maintain_customer_list` write it, and define them.
 */
export const customerStats = pgTable(
  'customer_stats',
  {
    shopId: uuid().notNull(),
    profileId: uuid().notNull(),
    visitCount: integer().notNull(),
    noShowCount: integer().notNull(),
    spentMinor: bigint({ mode: 'number' }).notNull(),
    firstVisitAt: isoTimestamp(),
    lastVisitAt: isoTimestamp(),
    usualIntervalDays: integer(),
    /** `usualIntervalDays` after `lastVisitAt`. */
    dueAt: isoTimestamp(),
  },
  (table) => [
    primaryKey({ columns: [table.shopId, table.profileId] }),
    index('customer_stats_due_index')
      .on(table.shopId, table.dueAt, table.profileId)
      .where(isNotNull(table.dueAt)),
  ],
);
