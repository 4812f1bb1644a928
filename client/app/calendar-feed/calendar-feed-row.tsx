import type { ReactNode } from 'react';
import { RowIcon } from '@/components/display/icon-circle';
import { Row } from '@/components/layout/row';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

export function CalendarFeedRow(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Row
      title="Calendar feed"
      subtitle="Your bookings in your own calendar"
      leading={<RowIcon icon="calendar" tone="indigo" />}
      onPress={() => navigation.navigate('CalendarFeed')}
    />
  );
}
