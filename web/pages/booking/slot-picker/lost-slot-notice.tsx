import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Notice } from '@/components/feedback/notice';
import { BOOKINGS_PATH } from '@/navigation/paths';
import {
  useBookedStartAt,
  useHasOpenAttempt,
} from '@/stores/booking-draft-store';
import styles from './lost-slot-notice.module.css';

export function SlotTakenNotice(): ReactNode {
  return (
    <Notice tone="danger">
      <strong>That time was just taken.</strong> Please choose another.
    </Notice>
  );
}

/** Says why `startAt` is no longer free. After Back, the customer's own booking may be what took it. */
export function LostSlotNotice({
  shopId,
  startAt,
}: {
  shopId: string;
  startAt: string;
}): ReactNode {
  const isBooked = useBookedStartAt(shopId) === startAt;
  const hasOpenAttempt = useHasOpenAttempt(shopId);
  if (!isBooked && !hasOpenAttempt) return <SlotTakenNotice />;
  return (
    <Notice>
      {isBooked
        ? 'You already took this time.'
        : 'That time is now taken, so your last try may have gone through.'}{' '}
      <Link to={BOOKINGS_PATH} className={styles.link}>
        See your bookings
      </Link>
    </Notice>
  );
}
