import type { ReactNode } from 'react';
import {
  NavigationType,
  useNavigationType,
  useSearchParams,
} from 'react-router';
import { Notice, NoticeLink } from '@/components/feedback/notice';
import { usePublicPage } from '@/hooks/data/shop-page';
import { BOOKINGS_PATH } from '@/navigation/paths';
import {
  useBookedStartAt,
  useHasOpenAttempt,
} from '@/stores/booking-draft-store';
import { describeReplacedValue, type Choice } from '../choice';
import { SlotTakenNotice } from '../slot-picker/slot-taken-notice';

interface ChoiceNoticeProps {
  choice: Choice;
  /** Whether the loaded slots lack `choice.startAt`. */
  isStartLost: boolean;
}

/** Warns of a booking that `choice` would duplicate, or says which part of it is no longer offered. */
export function ChoiceNotice({
  choice,
  isStartLost,
}: ChoiceNoticeProps): ReactNode {
  const { shop } = usePublicPage();
  const [query] = useSearchParams();
  const isBackNavigation = useNavigationType() === NavigationType.Pop;
  const isOwnStart = useBookedStartAt(shop.id) === choice.startAt;
  const hasOpenAttempt = useHasOpenAttempt(shop.id);
  const replacementReason = describeReplacedValue(query, choice);

  if (hasOpenAttempt)
    return <OwnBookingNotice text="Your last try may have gone through." />;
  // With Anyone or in a class, a booked start can still be free.
  if (isOwnStart && (isStartLost || isBackNavigation))
    return <OwnBookingNotice text="You already took this time." />;
  if (replacementReason)
    return <Notice tone="warning">{replacementReason}</Notice>;
  return isStartLost && <SlotTakenNotice />;
}

function OwnBookingNotice({ text }: { text: string }): ReactNode {
  return (
    <Notice>
      {text} <NoticeLink to={BOOKINGS_PATH}>See your bookings</NoticeLink>
    </Notice>
  );
}
