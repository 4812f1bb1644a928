import { formatCount } from '@dayline/core';
import type { ReactNode } from 'react';
import { ButtonLink } from '@/components/controls/button';
import { SkeletonBlock } from '@/components/feedback/skeleton';
import { usePublicPage } from '@/hooks/data/shop-page';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { getNewBookingPath } from '@/navigation/paths';
import { useBookingPrefetch } from './use-booking-prefetch';
import { useNextFreeTime } from './use-next-free-time';
import styles from './booking-bar.module.css';

export function BookingBar(): ReactNode {
  const { shop, services } = usePublicPage();
  const serviceId = services.length === 1 ? services[0]?.id : undefined;
  useBookingPrefetch();
  return (
    <div className={styles.bar}>
      <div className={styles.availability}>
        <Availability />
      </div>
      <ButtonLink to={getNewBookingPath(shop.slug, { serviceId })}>
        Book now
      </ButtonLink>
    </div>
  );
}

/** The next free time or, when none is known, the lowest price. */
function Availability(): ReactNode {
  const { shop, services } = usePublicPage();
  const formatter = useFormatter(shop.timezone);
  const { today } = useNow(shop.timezone);
  const { isPending, startAt } = useNextFreeTime();

  if (isPending || startAt) {
    return (
      <>
        Next free time
        {startAt ? (
          <strong>{formatter.formatDateTime(startAt, today)}</strong>
        ) : (
          <SkeletonBlock width={120} height="1.4rem" />
        )}
      </>
    );
  }
  const priceMinor = Math.min(...services.map((service) => service.priceMinor));
  return (
    <>
      {formatCount(services.length, 'service')}
      <strong>From {formatter.formatPrice(priceMinor, shop.currency)}</strong>
    </>
  );
}
