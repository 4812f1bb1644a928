/**
 * The bookings that have a customer name and no profile. Their tables have no
 * statistics yet, so a query or an update for each batch would read all of a
 * shop's rows every time. A cursor and a staging table need one of each.
 */
import type { Booking, Shop } from '@dayline/core';
import { inArray, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { shops } from '../tables/shops';
import type { ProfileLink } from './links';

export type UnlinkedShop = Pick<Shop, 'id' | 'countryCode'>;

export type UnlinkedBooking = Pick<
  Booking,
  'id' | 'source' | 'customerName' | 'customerPhone' | 'customerEmail'
> & {
  /** When it was made, or its start if it was entered afterwards. */
  createdAt: string;
};

export interface StagedLink extends ProfileLink {
  bookingId: string;
}

/** Matching this many takes a small part of a transaction's idle timeout. */
export const LINK_BATCH_SIZE = 1000;

const isUnlinked = sql`customer_profile_id is null and customer_name <> ''`;

export function selectUnlinkedShops(
  database: Database,
): Promise<UnlinkedShop[]> {
  return database
    .select({ id: shops.id, countryCode: shops.countryCode })
    .from(shops)
    .where(
      inArray(
        shops.id,
        sql`(select distinct shop_id from bookings where ${isUnlinked})`,
      ),
    );
}

/** Yields batches, earliest start first. Call it once in a transaction. */
export async function* selectUnlinkedBookings(
  transaction: Database,
  shopId: string,
): AsyncIterable<UnlinkedBooking[]> {
  await transaction.execute(sql`
    declare unlinked_bookings no scroll cursor for
    select id, source, customer_name as "customerName",
      customer_phone as "customerPhone", customer_email as "customerEmail",
      to_json(least(
        start_at, updated_at,
        (select min(at) from booking_events where booking_id = bookings.id)
      )) as "createdAt"
    from bookings
    where shop_id = ${shopId} and ${isUnlinked}
    order by start_at, id
  `);
  while (true) {
    const { rows } = await transaction.execute<UnlinkedBooking>(
      `fetch ${LINK_BATCH_SIZE} from unlinked_bookings`,
    );
    if (rows.length === 0) return;
    yield rows;
  }
}

export async function createStagingTable(transaction: Database): Promise<void> {
  await transaction.execute(sql`
    create temporary table staged_links (
      "bookingId" uuid, "customerProfileId" uuid, "suppliedProfileFields" text[]
    ) on commit drop
  `);
}

export async function insertStagedLinks(
  transaction: Database,
  links: StagedLink[],
): Promise<void> {
  await transaction.execute(sql`
    insert into staged_links
    select * from json_populate_recordset(null::staged_links, ${JSON.stringify(links)})
  `);
}

export async function applyStagedLinks(transaction: Database): Promise<void> {
  await transaction.execute(sql`
    update bookings
    set customer_profile_id = "customerProfileId",
      supplied_profile_fields = "suppliedProfileFields"
    from staged_links
    where id = "bookingId"
  `);
}

/** Until autovacuum does this, the planner assumes that no booking has a profile. */
export async function updateLinkStatistics(database: Database): Promise<void> {
  await database.execute(
    sql`analyze bookings, customer_profiles, customer_stats`,
  );
}
