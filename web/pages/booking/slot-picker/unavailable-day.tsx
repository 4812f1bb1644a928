import { addDays, describeNoClass } from '@dayline/core';
import {
  CalendarClock,
  CalendarOff,
  CalendarX,
  Clock,
  Moon,
  type LucideIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { Notice } from '@/components/feedback/notice';
import { useFirstFreeDate } from '@/hooks/data/slots';
import { useFormatter } from '@/hooks/use-formatter';
import type { DayStatus } from './bookable-dates';
import type { SlotPickerState } from './use-slot-picker';

interface Explanation {
  icon: LucideIcon;
  title: string;
  message: string;
}

const EXPLANATION_BY_STATUS = {
  closed: {
    icon: Moon,
    title: 'Closed',
    message: "This service isn't offered on this day.",
  },
  full: {
    icon: CalendarX,
    title: 'Fully booked',
    message: "There's no room left on this day.",
  },
  too_soon: {
    icon: Clock,
    title: 'No times left',
    message: 'Nothing more can be booked online for this day.',
  },
  too_far: {
    icon: CalendarClock,
    title: 'No times yet',
    message: 'This is as far ahead as the shop takes bookings.',
  },
};

interface NextFreeDayProps {
  picker: SlotPickerState;
  date: string;
  onSelectDate: (date: string) => void;
}

interface UnavailableDayProps extends NextFreeDayProps {
  status: Exclude<DayStatus, 'free'>;
  staffName?: string;
  partySize: number;
}

/** Says why `date` has no time to pick, and offers the next day that has one. */
export function UnavailableDay({
  status,
  staffName,
  partySize,
  ...props
}: UnavailableDayProps): ReactNode {
  const formatter = useFormatter(props.picker.timezone);

  function getExplanation(): Explanation {
    if (status === 'no_class') {
      return {
        icon: CalendarOff,
        title: describeNoClass(props.date, formatter),
        message: 'This class runs at set times each week.',
      };
    }
    // The shop itself may be open.
    if (status === 'closed' && staffName) {
      return {
        icon: Moon,
        title: 'Day off',
        message: `${staffName} isn't working on this day.`,
      };
    }
    if (status === 'full' && partySize > 1) {
      return {
        icon: CalendarX,
        title: `No room for ${partySize} people`,
        message: 'No time on this day has that many seats left.',
      };
    }
    return EXPLANATION_BY_STATUS[status];
  }

  return (
    <EmptyState tone="neutral" {...getExplanation()}>
      {status !== 'too_far' && <NextFreeDay {...props} />}
    </EmptyState>
  );
}

function NextFreeDay({
  picker: { source, timezone, today, lastDate, isTimetabled },
  date,
  onSelectDate,
}: NextFreeDayProps): ReactNode {
  const formatter = useFormatter(timezone);
  const {
    data: freeDate,
    isFetching,
    refetch,
  } = useFirstFreeDate(source, { from: addDays(date, 1), to: lastDate });

  if (freeDate === undefined) {
    return (
      <Button
        variant="tinted"
        isBusy={isFetching}
        requiresNetwork
        onClick={() => void refetch()}
      >
        Find the next free day
      </Button>
    );
  }
  if (freeDate === null) {
    return (
      <Notice tone="neutral">
        No later day is free through{' '}
        {formatter.formatDate(lastDate, 'shortWithYear')}, the last that can be
        booked for now.
      </Notice>
    );
  }
  return (
    <Button variant="tinted" onClick={() => onSelectDate(freeDate)}>
      {isTimetabled ? 'Next class' : 'Next free day'}:{' '}
      {formatter.formatRelativeDate(freeDate, today)}
    </Button>
  );
}
