import {
  listCoverOptions,
  type Booking,
  type StaffMember,
} from '@dayline/core';
import { useMemo, useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryView } from '@/components/feedback/query-view';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { Screen } from '@/components/layout/screen';
import { useCoverProposal } from '@/hooks/data/bookings/reassignments';
import { useNowMs } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { BookingListSkeleton } from '../bookings/list/booking-list-skeleton';
import { DaySectionList } from '../bookings/list/day-section-list';
import type { Absence } from './absence';
import { ApplyFooter } from './apply-footer';
import {
  listChoices,
  listCoveredBookings,
  type ChoiceEdit,
  type CoverChoice,
} from './choices';
import { ColleagueSheet } from './colleague-sheet';
import { CoverCard } from './cover-card';
import { CoverSummary } from './cover-summary';
import { useApplyCover } from './use-apply-cover';
import { describeCoverage } from './wording';

interface CoverReviewProps {
  header: ReactNode;
  absenceBar: ReactNode;
  absence: Absence;
  staff: StaffMember[];
}

export function CoverReview({
  header,
  absenceBar,
  absence,
  staff,
}: CoverReviewProps): ReactNode {
  const navigation = useStackNavigation();
  const nowMs = useNowMs();
  const { openSheet } = useSheet();
  const { member, dates } = absence;
  const query = useCoverProposal({ staffId: member.id, ...dates });
  const [edits, setEdits] = useState<ChoiceEdit[]>([]);
  const choices = useMemo(
    () => (query.data ? listChoices(query.data, edits) : []),
    [query.data, edits],
  );
  const { applyCover, isSaving, hasApplied } = useApplyCover(choices);
  const coveredBookings = listCoveredBookings(choices);
  useDiscardGuard(
    coveredBookings.some(({ id }) =>
      edits.some(({ bookingId }) => bookingId === id),
    ),
  );

  function findChoices(bookings: Booking[]): CoverChoice[] {
    return choices.filter(({ booking }) => bookings.includes(booking));
  }

  function openColleagueSheet({ group, booking, staffId }: CoverChoice): void {
    const freeStaffIds = listCoverOptions(group, choices);
    openSheet(
      <ColleagueSheet
        absentMember={member}
        colleagues={staff.filter(({ id }) => freeStaffIds.includes(id))}
        value={staffId}
        onSelect={(staffId) =>
          setEdits([...edits, { bookingId: booking.id, staffId }])
        }
      />,
    );
  }

  const footer = coveredBookings.length > 0 && (
    <ApplyFooter
      bookings={coveredBookings}
      isSaving={isSaving}
      onPress={applyCover}
    />
  );
  return (
    <Screen header={header} footer={footer} query={query}>
      {absenceBar}
      <QueryView
        query={query}
        subject="their bookings"
        skeleton={<BookingListSkeleton rowCount={4} />}
      >
        {({ isTruncated }) => (
          <DaySectionList
            bookings={choices.map(({ booking }) => booking)}
            describeSection={({ data }) => describeCoverage(findChoices(data))}
            renderBooking={(booking) =>
              findChoices([booking]).map((choice) => (
                <CoverCard
                  key={booking.id}
                  choice={choice}
                  staff={staff}
                  nowMs={nowMs}
                  onChange={() => openColleagueSheet(choice)}
                />
              ))
            }
            header={
              <CoverSummary
                absence={absence}
                choices={choices}
                isTruncated={isTruncated}
              />
            }
            emptyState={
              <EmptyState
                icon="check"
                title={hasApplied ? 'All covered' : 'Nothing to cover'}
                message={`${member.displayName} has no upcoming bookings ${hasApplied ? 'left ' : ''}on these dates.`}
                action={{ label: 'Done', onPress: navigation.goBack }}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
