import { ApiError, hasErrorCode } from '@dayline/core';
import { Phone } from 'lucide-react';
import type { ReactNode } from 'react';
import { ErrorNotice, Notice, NoticeLink } from '@/components/feedback/notice';
import { usePublicPage } from '@/hooks/data/shop-page';
import { BOOKINGS_PATH } from '@/navigation/paths';
import { getPhoneUrl } from '@/services/phone-url';
import styles from './submission-error.module.css';

export function SubmissionError({ error }: { error: Error | null }): ReactNode {
  if (hasErrorCode(error, 'unavailable')) {
    return (
      <Notice tone="danger">
        We couldn't finish your booking. Try again in a few minutes. You won't
        be booked twice.
      </Notice>
    );
  }
  if (error instanceof ApiError && error.limit) {
    return (
      <Notice tone="danger">
        You already have {error.limit} upcoming bookings here, the most you can
        make online. Cancel one or contact the shop.{' '}
        <NoticeLink to={BOOKINGS_PATH}>See your bookings</NoticeLink>
      </Notice>
    );
  }
  if (hasErrorCode(error, 'booking_not_allowed')) return <ContactNotice />;
  return <ErrorNotice error={error} />;
}

/** Gives no reason, since the customer may be blocked. */
function ContactNotice(): ReactNode {
  const { shop } = usePublicPage();
  return (
    <Notice tone="warning">
      Sorry, we can't take this booking online. Please contact the shop.
      {shop.phone && (
        <a href={getPhoneUrl(shop.phone)} className={styles.callLink}>
          <Phone size={18} />
          Call {shop.phone}
        </a>
      )}
    </Notice>
  );
}
