import { CalendarX, Hourglass, Wallet } from 'lucide-react';
import type { ReactNode } from 'react';
import { DetailList, DetailRow } from '@/components/display/detail-list';
import { usePublicPage } from '@/hooks/data/shop-page';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { getTotalPriceMinor, type CompleteChoice } from '../choice';
import { describeCancellation } from './cancellation-terms';

export function BookingTerms({
  choice,
}: {
  choice: CompleteChoice;
}): ReactNode {
  const { shop, bookingSettings } = usePublicPage();
  const formatter = useFormatter(shop.timezone);
  const { nowMs } = useNow(shop.timezone);
  const priceMinor = getTotalPriceMinor(choice);

  return (
    <DetailList isPlain>
      {bookingSettings.confirmMode === 'manual' && (
        <DetailRow icon={Hourglass} title="The shop confirms each request">
          Your time is held until they answer.
        </DetailRow>
      )}
      {priceMinor > 0 && (
        <DetailRow icon={Wallet} title="Pay at the shop">
          {formatter.formatPrice(priceMinor, shop.currency)} on the day. Nothing
          is charged now.
        </DetailRow>
      )}
      <DetailRow icon={CalendarX} title="If your plans change">
        {describeCancellation(
          { ...bookingSettings, startAt: choice.startAt, nowMs },
          formatter,
        )}
      </DetailRow>
    </DetailList>
  );
}
