import type { ReactNode } from 'react';
import { TimezoneNote } from '@/components/display/timezone-note';
import { Notice } from '@/components/feedback/notice';
import { useHoursSchedule } from '@/hooks/data/schedule/hours';
import { combineQueries } from '@/hooks/data/loadable';
import { HoursFrame } from './hours-frame';
import { useHoursForm } from './use-hours-form';
import { WeekField } from './week/week-field';
import { SHOP_WEEK_LABELS } from './week/week-labels';

export function HoursScreen(): ReactNode {
  const query = combineQueries({ schedule: useHoursSchedule() });
  const form = useHoursForm(query.data?.schedule.hours, null);

  return (
    <HoursFrame staffId={null} query={query} form={form}>
      {() => (
        <>
          {form.isSuggested && (
            <Notice
              tone="blue"
              icon="info"
              title="Suggested hours, not saved yet"
              message="Adjust them if you like, then tap Save."
            />
          )}
          <TimezoneNote />
          <WeekField
            control={form.control}
            name="ranges"
            labels={SHOP_WEEK_LABELS}
          />
        </>
      )}
    </HoursFrame>
  );
}
