import { formatCount, type Rating } from '@dayline/core';
import type { ReactNode } from 'react';
import { IconCircle } from '@/components/display/icon-circle';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { useFormatter } from '@/hooks/use-formatter';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

const ICON_SIZE = 34;

export function ContentRows({ rating }: { rating: Rating }): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  return (
    <RowGroup>
      <Row
        title="Booking link and QR code"
        leading={<IconCircle icon="link" tone="blue" size={ICON_SIZE} />}
        onPress={() => navigation.navigate('BookingLink')}
      />
      <Row
        title="Reviews"
        value={
          rating.average === null
            ? undefined
            : `${formatter.formatRating(rating.average)} · ${formatCount(rating.count, 'review')}`
        }
        leading={<IconCircle icon="star" tone="warning" size={ICON_SIZE} />}
        onPress={() => navigation.navigate('Reviews')}
      />
    </RowGroup>
  );
}
