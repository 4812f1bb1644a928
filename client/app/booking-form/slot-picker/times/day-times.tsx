import {
  describeNoClass,
  describeTimetable,
  groupSlots,
  type SlotDay,
} from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/hooks/use-runtime';
import { PickerSection } from '../picker-section';
import type { SlotPickerState } from '../use-slot-picker';
import { describeClosure } from './closure';
import { useStyles } from './day-times-styles';
import { SlotGrid } from './slot-grid';
import { UnavailableDay } from './unavailable-day';

interface DayTimesProps {
  day: SlotDay;
  picker: SlotPickerState;
}

export function DayTimes({ day, picker }: DayTimesProps): ReactNode {
  const formatter = useFormatter();
  const { shop } = useCurrentShop();
  const { firstWeekday } = useRuntime().locale;
  const { catalog, date, service, staffMember, terms } = picker;

  if (day.closed) {
    const closure = { ...catalog, date, shop, staffMember };
    return (
      <UnavailableDay
        icon="moon"
        title="Closed"
        message={describeClosure(closure, formatter)}
        picker={picker}
      />
    );
  }
  if (day.hasClass === false) {
    const startTimes = service.startTimes.filter(
      ({ staffId }) => !staffMember || staffId === staffMember.id,
    );
    const teacherSuffix = staffMember ? ` with ${staffMember.displayName}` : '';
    return (
      <UnavailableDay
        icon="calendar"
        title={describeNoClass(date, formatter)}
        message={
          startTimes.length > 0
            ? `Usually ${describeTimetable(startTimes, firstWeekday, formatter)}${teacherSuffix}.`
            : 'Someone else teaches this class.'
        }
        picker={picker}
      />
    );
  }
  if (day.slots.length === 0) {
    const subject = staffMember ? `${staffMember.displayName} has` : "There's";
    const purpose =
      terms.partySize > 1 ? `${terms.partySize} people` : 'this service';
    return (
      <UnavailableDay
        icon="calendar"
        title="No free times"
        message={`${subject} no room for ${purpose}.`}
        picker={picker}
      />
    );
  }
  return <FreeTimes key={date} day={day} picker={picker} />;
}

function FreeTimes({ day, picker }: DayTimesProps): ReactNode {
  const styles = useStyles();
  const { shop } = useCurrentShop();
  const { nowMs, today } = useNow();
  const [showsEarlierTimes, setShowsEarlierTimes] = useState(false);

  // A selected time stays in view after it has passed.
  const defaultSlots = day.slots.filter(
    ({ startAt }) =>
      day.date !== today ||
      Date.parse(startAt) >= nowMs ||
      startAt === picker.choice?.startAt,
  );
  const visibleSlots = showsEarlierTimes ? day.slots : defaultSlots;
  const hasOnlyCurrentTime =
    visibleSlots.length === 1 &&
    visibleSlots[0]?.startAt === picker.currentStartAt;

  return (
    <>
      {defaultSlots.length < day.slots.length && (
        <Button
          variant="text"
          size="small"
          icon={showsEarlierTimes ? 'chevron-up' : 'chevron-down'}
          label={
            showsEarlierTimes ? 'Hide earlier times' : 'Show earlier times'
          }
          onPress={() => setShowsEarlierTimes(!showsEarlierTimes)}
          style={styles.earlierTimesButton}
        />
      )}
      {groupSlots(visibleSlots, day.date, shop.timezone).map(
        ({ title, slots }) => (
          <PickerSection key={title} title={title}>
            <SlotGrid slots={slots} picker={picker} />
          </PickerSection>
        ),
      )}
      {hasOnlyCurrentTime && (
        <UnavailableDay
          icon="calendar"
          title="No other times"
          message="The rest of this day has no room."
          picker={picker}
        />
      )}
      {visibleSlots.length === 0 && (
        <UnavailableDay
          icon="sunset"
          title="No more times today"
          message="Today's free times have already passed."
          picker={picker}
        />
      )}
    </>
  );
}
