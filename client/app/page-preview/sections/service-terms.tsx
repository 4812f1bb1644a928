import { formatDuration, type PublicService } from '@dayline/core';
import type { ReactNode } from 'react';
import { Text } from '@/components/display/text';
import { useFormatter } from '@/hooks/use-formatter';

interface ServiceTermsProps {
  service: PublicService;
  currency: string;
}

/** "45 min · $55" */
export function ServiceTerms({
  service,
  currency,
}: ServiceTermsProps): ReactNode {
  const formatter = useFormatter();
  return (
    <Text variant="detail">
      {formatDuration(service.durationMin)} ·{' '}
      <Text variant="label">
        {formatter.formatPrice(service.priceMinor, currency)}
      </Text>
      {service.capacity > 1 && ' per person'}
    </Text>
  );
}
