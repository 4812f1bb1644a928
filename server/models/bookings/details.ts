/** A booking's events and customer summary are JSON columns, so that they cost no round trip of their own. */
import type { BookingDetail } from '@dayline/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { getOptionalRow, type Database } from '../database';
import { definePreparedQuery, hideFromPlanner } from '../prepared-query';
import { bookings } from '../tables/bookings';
import { staffMembers } from '../tables/catalog';
import { bookingColumns, isRequestedBooking } from './bookings';
import { actorName } from './events';

interface DetailScope {
  shopId: string;
  /** Whose bookings a summary counts. Undefined stands for everyone. */
  staffIds: string[] | undefined;
}

type DetailFields = Pick<BookingDetail, 'id' | 'events' | 'customerSummary'>;

function formatTimestamp(timestamp: SQL): SQL {
  return sql`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const detailColumns = {
  events: sql<BookingDetail['events']>`array_to_json(array(
    select json_build_object(
      'id', event.id, 'bookingId', booking_id,
      'fromStatus', from_status, 'toStatus', to_status,
      'fromStartAt', ${formatTimestamp(sql`from_start_at`)},
      'toStartAt', ${formatTimestamp(sql`to_start_at`)},
      'fromStaffName', (select display_name from staff_members where id = from_staff_id),
      'toStaffName', (select display_name from staff_members where id = to_staff_id),
      'actorId', actor_id, 'actorName', ${actorName},
      'at', ${formatTimestamp(sql`event.at`)}
    )
    from booking_events as event
    left join users on users.id = actor_id
    left join memberships
      on memberships.user_id = users.id and memberships.shop_id = bookings.shop_id
    left join staff_members on staff_members.id = memberships.staff_id
    where booking_id = bookings.id
    order by event.creation_order
  ))`,
  customerSummary: sql<BookingDetail['customerSummary']>`(
    select json_build_object(
      'notes', notes, 'blocked', blocked,
      'visitCount', visit_count, 'earlierNoShowCount', no_show_count
    )
    from customer_profiles as profile, (
      select
        count(*) filter (where other.status = 'completed') as visit_count,
        count(*) filter (
          where other.status = 'no_show' and other.start_at < bookings.start_at
        ) as no_show_count
      from bookings as other
      where other.customer_profile_id = bookings.customer_profile_id
        and (${hideFromPlanner('staffIds', 'uuid[]')} @> array[other.staff_id]) is not false
    ) as counts
    where profile.shop_id = bookings.shop_id and profile.id = bookings.customer_profile_id
  )`,
};

const getDetailQuery = definePreparedQuery((database) =>
  database
    .select({ ...bookingColumns, ...detailColumns })
    .from(bookings)
    .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
    .where(isRequestedBooking)
    .prepare('find_booking_detail'),
);

export function findBookingDetail(
  database: Database,
  scope: DetailScope,
  bookingId: string,
): Promise<BookingDetail | undefined> {
  return getDetailQuery(database)
    .execute({ ...scope, bookingId })
    .then(getOptionalRow);
}

const getDetailFieldsQuery = definePreparedQuery((database) =>
  database
    .select({ id: bookings.id, ...detailColumns })
    .from(bookings)
    .where(
      and(
        eq(bookings.shopId, sql.placeholder('shopId')),
        sql`${bookings.id} = any(${sql.placeholder('bookingIds')})`,
      ),
    )
    .prepare('select_booking_detail_fields'),
);

export function selectDetailFields(
  database: Database,
  scope: DetailScope,
  bookingIds: string[],
): Promise<DetailFields[]> {
  return getDetailFieldsQuery(database).execute({ ...scope, bookingIds });
}
