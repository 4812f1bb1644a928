import {
  formatCount,
  getBookingPath,
  isUpcoming,
  type CustomerBooking,
} from '@dayline/core';
import { Calendar, ChevronRight, MessageCircle } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { ButtonLink } from '@/components/controls/button';
import { Avatar } from '@/components/display/avatar';
import { StatusBadge } from '@/components/display/status-badge';
import { SkeletonBlock } from '@/components/feedback/skeleton';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { getNewBookingPath } from '@/navigation/paths';
import { getForeignTimezoneName } from '@/services/timezone-name';
import { canReview } from './booking-state';
import styles from './booking-card.module.css';

export function BookingCard({
  booking,
}: {
  booking: CustomerBooking;
}): ReactNode {
  const { id, shop, unreadCount } = booking;
  const formatter = useFormatter(shop.timezone);
  const { nowMs, today } = useNow(shop.timezone);

  return (
    <li className={styles.card}>
      <Link to={getBookingPath(id)} className={styles.link}>
        <div className={styles.titleBar}>
          <Avatar name={shop.name} size={44} />
          <div className={styles.names}>
            <h3>{booking.serviceName}</h3>
            <p>
              {shop.name} · with {booking.staffName}
            </p>
          </div>
          <ChevronRight size={20} />
        </div>
        <div className={styles.statusBar}>
          <time dateTime={booking.startAt} className={styles.time}>
            <Calendar size={16} />
            <span>
              {formatter.formatDateTime(booking.startAt, today)}{' '}
              <span className={styles.timezone}>
                {getForeignTimezoneName(shop.timezone)}
              </span>
            </span>
          </time>
          <StatusBadge booking={booking} />
        </div>
      </Link>
      <div className={styles.actions}>
        {unreadCount > 0 && (
          <ButtonLink
            to={getBookingPath(id, 'messages')}
            variant="tinted"
            size="small"
            icon={MessageCircle}
            className={styles.messages}
          >
            {formatCount(unreadCount, 'new message')}
          </ButtonLink>
        )}
        {canReview(booking) && (
          <ButtonLink
            to={getBookingPath(id, 'review')}
            variant="tinted"
            size="small"
          >
            Review
          </ButtonLink>
        )}
        {!isUpcoming(booking, nowMs) && (
          <ButtonLink
            to={getNewBookingPath(shop.slug, booking)}
            variant="outline"
            size="small"
          >
            Book again
          </ButtonLink>
        )}
      </div>
    </li>
  );
}

export function BookingCardSkeleton(): ReactNode {
  return (
    <div className={styles.skeleton}>
      <div className={styles.titleBar}>
        <SkeletonBlock width={44} height={44} borderRadius="50%" />
        <div className={styles.skeletonNames}>
          <SkeletonBlock width={120} height={16} />
          <SkeletonBlock width={170} height={14} />
        </div>
      </div>
      <div className={styles.statusBar}>
        <SkeletonBlock width={140} height={16} />
        <SkeletonBlock width={88} height={22} />
      </div>
    </div>
  );
}
