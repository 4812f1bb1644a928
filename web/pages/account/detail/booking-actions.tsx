import {
  getBookingPath,
  isUpcoming,
  type CustomerBooking,
} from '@dayline/core';
import { MessageCircle, RotateCw, Star } from 'lucide-react';
import type { ReactNode } from 'react';
import { ButtonLink } from '@/components/controls/button';
import { useNow } from '@/hooks/use-now';
import { getNewBookingPath } from '@/navigation/paths';
import { canReview } from '../booking-state';
import { CalendarButton } from './calendar-button';
import { ChangeActions } from './change-actions';
import styles from './booking-actions.module.css';

export function BookingActions({
  booking,
}: {
  booking: CustomerBooking;
}): ReactNode {
  const { id, shop, status, unreadCount } = booking;
  const isPast = !isUpcoming(booking, useNow(shop.timezone).nowMs);
  return (
    <>
      {status === 'confirmed' && !isPast && (
        <CalendarButton booking={booking} />
      )}
      {canReview(booking) && (
        <ButtonLink to={getBookingPath(id, 'review')} icon={Star}>
          Write a review
        </ButtonLink>
      )}
      {isPast && (
        <ButtonLink
          to={getNewBookingPath(shop.slug, booking)}
          variant={canReview(booking) ? 'tinted' : 'primary'}
          icon={RotateCw}
        >
          Book again
        </ButtonLink>
      )}
      <ButtonLink
        to={getBookingPath(id, 'messages')}
        variant="tinted"
        icon={MessageCircle}
      >
        Message the shop
        {unreadCount > 0 && (
          <span className={styles.unreadCount}>
            {unreadCount}
            <span className="visually-hidden"> unread</span>
          </span>
        )}
      </ButtonLink>
      {(status === 'pending' || !isPast) && <ChangeActions booking={booking} />}
    </>
  );
}
