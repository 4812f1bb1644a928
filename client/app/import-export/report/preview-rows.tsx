import {
  formatPhone,
  type BookingImportResult,
  type CustomerImportResult,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/display/avatar';
import { TimezoneNote } from '@/components/display/timezone-note';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';

type CustomerPreview = CustomerImportResult['previewRows'][number];
type BookingPreview = BookingImportResult['previewRows'][number];

export function PreviewRows({
  rows,
}: {
  rows: (CustomerPreview | BookingPreview)[];
}): ReactNode {
  return (
    <>
      <Section title="First rows">
        <RowGroup>
          {rows.map((row) =>
            'startAt' in row ? (
              <BookingRow key={row.rowNumber} row={row} />
            ) : (
              <CustomerRow key={row.rowNumber} row={row} />
            ),
          )}
        </RowGroup>
      </Section>
      {rows.some((row) => 'startAt' in row) && <TimezoneNote />}
    </>
  );
}

function CustomerRow({ row }: { row: CustomerPreview }): ReactNode {
  const { shop } = useCurrentShop();
  const phone = row.phone && formatPhone(row.phone, shop.countryCode);
  return (
    <Row
      title={row.name}
      subtitle={[phone, row.email, row.notes].filter(Boolean).join('\n')}
      leading={<Avatar name={row.name} />}
    />
  );
}

function BookingRow({ row }: { row: BookingPreview }): ReactNode {
  const formatter = useFormatter();
  const { today } = useNow();
  const start = formatter.formatDateTime(row.startAt, today);
  return (
    <Row
      title={row.customerName}
      subtitle={`${start}\n${row.serviceName} · ${row.staffName}`}
      leading={<Avatar name={row.customerName} />}
    />
  );
}
