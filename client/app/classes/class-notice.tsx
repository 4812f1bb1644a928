import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/notice';
import { useNow } from '@/hooks/use-now';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import type { ClassProps, ScheduledClass } from './scheduled-class';

const CONSEQUENCE = "Customers can't book this class.";

/** Says why a class that has not ended takes no bookings from customers. */
export function ClassNotice({ scheduledClass }: ClassProps): ReactNode {
  const navigation = useStackNavigation();
  const { nowMs } = useNow();
  const { staffName, endAt, timeBlock } = scheduledClass;
  if (Date.parse(endAt) <= nowMs) return null;

  if (timeBlock) {
    return (
      <Notice
        tone="warning"
        icon="slash"
        title={timeBlock.label || 'Blocked time'}
        message={`${staffName}'s time is blocked. ${CONSEQUENCE}`}
        onPress={() => navigation.navigate('TimeBlockEditor', { timeBlock })}
      />
    );
  }
  const cause = describeCause(scheduledClass);
  return (
    cause && (
      <Notice
        tone="warning"
        icon="alert-triangle"
        title={cause}
        message={CONSEQUENCE}
      />
    )
  );
}

function describeCause({
  staffName,
  isBookable,
  conflictCauses,
}: ScheduledClass): string | null {
  if (!isBookable) return `This service is no longer offered with ${staffName}`;
  if (conflictCauses.includes('day_off')) return `${staffName} is off that day`;
  return conflictCauses.includes('outside_hours')
    ? `This is outside ${staffName}'s hours`
    : null;
}
