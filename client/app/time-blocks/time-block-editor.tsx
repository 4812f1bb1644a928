import { canActForStaff } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { QueryView } from '@/components/feedback/query-view';
import { UnavailableState } from '@/components/feedback/unavailable-state';
import { FormSkeleton } from '@/components/forms/form-skeleton';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useDayBookings } from '@/hooks/data/bookings/day-bookings';
import { useStaff } from '@/hooks/data/staff';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useNowMs } from '@/hooks/use-now';
import type { ScreenProps } from '@/navigation/types';
import { proposeBlock, proposeStartAt } from './new-block';
import { getEditorTitle, TimeBlockForm } from './time-block-form';

export function TimeBlockEditorScreen({
  route: { params },
}: ScreenProps<'TimeBlockEditor'>): ReactNode {
  const { timeBlock } = params;
  const { shop, membership } = useCurrentShop();
  const nowMs = useNowMs();
  const [startAt] = useState(
    () =>
      timeBlock?.startAt ??
      params.startAt ??
      proposeStartAt(params.date, nowMs, shop.timezone),
  );
  // The timeline has loaded them. They only shorten the proposal, so the form does not wait.
  const { data: bookings = [] } = useDayBookings(
    useFormatter().getDate(startAt),
  );
  const query = useStaff();

  const requestedId = timeBlock?.staffId ?? params.staffId;
  const staff = (query.data ?? []).filter(
    ({ id, active }) =>
      canActForStaff(membership, id) && (active || id === requestedId),
  );
  const staffMember =
    staff.find(({ id }) => id === (requestedId ?? membership.staffId)) ??
    staff[0];
  if (staffMember) {
    const placement = { staffId: staffMember.id, startAt };
    return (
      <TimeBlockForm
        timeBlock={timeBlock}
        initialValues={
          timeBlock ?? proposeBlock(placement, bookings, shop.timezone)
        }
        staff={staff}
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title={getEditorTitle(timeBlock)} leading="close" />}
    >
      <QueryView
        query={query}
        subject="your staff"
        skeleton={<FormSkeleton fieldCount={4} />}
      >
        {() => (
          <UnavailableState
            icon="users"
            title="No time to block"
            message="Time can be blocked only for someone who takes bookings."
          />
        )}
      </QueryView>
    </Screen>
  );
}
