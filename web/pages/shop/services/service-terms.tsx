import { formatDuration, type PublicService } from '@dayline/core';
import type { ReactNode } from 'react';
import { usePublicPage } from '@/hooks/data/shop-page';
import { useFormatter } from '@/hooks/use-formatter';
import styles from './service-terms.module.css';

/** "45 min · $55" */
export function ServiceTerms({
  service,
}: {
  service: PublicService;
}): ReactNode {
  const { shop } = usePublicPage();
  const formatter = useFormatter(shop.timezone);
  return (
    <p className={styles.terms}>
      {formatDuration(service.durationMin)} ·{' '}
      <strong>
        {formatter.formatPrice(service.priceMinor, shop.currency)}
      </strong>
      {service.capacity > 1 && ' per person'}
    </p>
  );
}
