import { CALENDAR_FEED_PAST_DAYS } from '@dayline/core';
import type { ReactNode } from 'react';
import { RowIcon } from '@/components/display/icon-circle';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';

export function SharedDataRows(): ReactNode {
  return (
    <Section title="What it shares">
      <RowGroup>
        <Row
          title="Your bookings and requests"
          subtitle={`Time, service and customer name. Past ones stay for ${CALENDAR_FEED_PAST_DAYS} days.`}
          leading={<RowIcon icon="check" />}
        />
        <Row
          title="Your blocked time"
          subtitle="With its label, such as Lunch"
          leading={<RowIcon icon="check" />}
        />
        <Row
          title="Nothing else"
          subtitle="No phone numbers, emails or notes, and no colleague's bookings"
          leading={<RowIcon icon="eye-off" tone="neutral" />}
        />
      </RowGroup>
    </Section>
  );
}
