import type { CustomerProfile } from '@dayline/core';
import { and, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database';
import { customerProfiles, customerStats } from '../tables/customers';
import { getDueSince, isDue, isStatsOfProfile, listColumns } from './figures';
import { listRankConditions, matchesSearch, type SearchTerm } from './search';

export interface ProfileFilter {
  nowMs: number;
  /** Not empty. */
  terms?: SearchTerm[];
}

interface ProfilePage<SortKey> {
  limit: number;
  /** The last profile of the previous page. */
  after?: SortKey;
}

interface NameSortKey {
  rank: number;
  name: string;
  id: string;
}

interface RankedProfile {
  /** The index of its first true condition in `listRankConditions`; 0 without a search. */
  rank: number;
  profile: CustomerProfile;
}

/** Sorts by rank, and then by name. */
export function selectProfilesByName(
  database: Database,
  shopId: string,
  { nowMs, terms }: ProfileFilter,
  page: ProfilePage<NameSortKey>,
): Promise<RankedProfile[]> {
  const conditions = terms ? listRankConditions(shopId, terms) : [sql`true`];
  const rank = getRank(conditions).as('rank');
  return database
    .select({ rank, profile: { ...listColumns, dueSince: getDueSince(nowMs) } })
    .from(customerProfiles)
    .leftJoin(customerStats, isStatsOfProfile)
    .where(
      and(
        eq(customerProfiles.shopId, shopId),
        matchesPage(shopId, conditions, page),
      ),
    )
    .orderBy(rank, customerProfiles.nameFolded, customerProfiles.id);
}

/** Sorts by `dueSince`, the latest first. */
export function selectDueProfiles(
  database: Database,
  shopId: string,
  { nowMs, terms }: ProfileFilter,
  { limit, after }: ProfilePage<[dueSince: string, id: string]>,
): Promise<(CustomerProfile & { dueSince: string })[]> {
  const { dueAt, profileId } = customerStats;
  return database
    .select({ ...listColumns, dueSince: sql`${dueAt}`.mapWith(dueAt) })
    .from(customerProfiles)
    .innerJoin(customerStats, isStatsOfProfile)
    .where(
      and(
        eq(customerProfiles.shopId, shopId),
        isDue(nowMs),
        terms && matchesSearch(shopId, terms),
        after && sql`(${dueAt}, ${profileId}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(dueAt), desc(profileId))
    .limit(limit);
}

function getRank(rankConditions: SQL[]): SQL<number> {
  const branches = rankConditions.map(
    (condition, rank) => sql`when ${condition} then ${rank}::integer`,
  );
  return sql`case ${sql.join(branches, sql` `)} end`;
}

/**
 * Sorting by `getRank` alone would read every match. Here each rank has a query
 * of its own, and PostgreSQL runs them in turn only until the page is full.
 */
function matchesPage(
  shopId: string,
  rankConditions: SQL[],
  { limit, after }: ProfilePage<NameSortKey>,
): SQL {
  const { id, nameFolded } = customerProfiles;
  const rankQueries = rankConditions.map(
    (condition, rank) => sql`(
      select ${id}
      from ${customerProfiles}
      where ${and(
        eq(customerProfiles.shopId, shopId),
        condition,
        matchesNone(rankConditions.slice(0, rank)),
        after && isAfter(after, rank),
      )}
      order by ${nameFolded}, ${id}
      limit ${limit}
    )`,
  );
  const matches = sql.join(rankQueries, sql` union all `);
  return sql`${id} = any(array(select id from (${matches}) as matches limit ${limit}))`;
}

/** PostgreSQL would split a `not` into cheap parts, and test those first on every row. */
function matchesNone(conditions: SQL[]): SQL {
  return sql`(${or(...conditions) ?? sql`false`}) is not true`;
}

function isAfter(sortKey: NameSortKey, rank: number): SQL {
  const { id, nameFolded } = customerProfiles;
  return rank === sortKey.rank
    ? sql`(${nameFolded}, ${id}) > (fold_text(${sortKey.name}), ${sortKey.id})`
    : sql`${rank > sortKey.rank}`;
}
