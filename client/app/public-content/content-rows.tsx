import { formatCount, type Rating } from '@dayline/core';
import type { ReactNode } from 'react';
import { RowIcon } from '@/components/display/icon-circle';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { useFormatter } from '@/hooks/use-formatter';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

export function ContentRows({ rating }: { rating: Rating }): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  return (
    <RowGroup>
      <Row
        title="Booking link and QR code"
        leading={<RowIcon icon="link" tone="blue" />}
        onPress={() => navigation.navigate('BookingLink')}
      />
      <Row
        title="Reviews"
        value={
          rating.average === null
            ? undefined
            : `${formatter.formatRating(rating.average)} · ${formatCount(rating.count, 'review')}`
        }
        leading={<RowIcon icon="star" tone="warning" />}
        onPress={() => navigation.navigate('Reviews')}
      />
    </RowGroup>
  );
}
