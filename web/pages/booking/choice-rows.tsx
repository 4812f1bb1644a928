import type { ReactNode } from 'react';
import { AppointmentRows } from '@/components/display/appointment-rows';
import { usePublicPage } from '@/hooks/data/shop-page';
import { getTotalPriceMinor, type Choice } from './choice';
import { useChoiceSlots } from './use-choice';

export function ChoiceRows({ choice }: { choice: Choice }): ReactNode {
  const { shop } = usePublicPage();
  const { service, staffMember, partySize, startAt } = choice;
  const { teacherName } = useChoiceSlots(choice);

  return (
    <AppointmentRows
      appointment={{
        startAt,
        durationMin: service.durationMin,
        shop,
        serviceName: service.name,
        staffName:
          staffMember?.displayName ?? teacherName ?? 'anyone available',
        priceMinor: getTotalPriceMinor(choice),
        currency: shop.currency,
        partySize,
      }}
    />
  );
}
