import { hasMinimumRole } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/display/icon';
import { IconCircle } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { Row } from '@/components/layout/row';
import { Sheet } from '@/components/sheets/sheet';
import { useStaff } from '@/hooks/data/staff';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import type { Tone } from '@/theme';
import type { CalendarPeriod } from '../use-calendar-period';
import { useViewToggle } from './use-view-toggle';

const ICON_SIZE = 36;

const WEEK_VIEW_ROW: ActionRowContent = {
  title: 'Week view',
  subtitle: 'One person, seven days',
  icon: 'columns',
  tone: 'blue',
};
const DAY_VIEW_ROW: ActionRowContent = {
  title: 'Day view',
  subtitle: 'One day at a time',
  icon: 'square',
  tone: 'blue',
};

interface PeriodProps {
  period: CalendarPeriod;
}

/** The actions for the shop's day or, in a week, for its staff member. */
export function CalendarActionSheet({ period }: PeriodProps): ReactNode {
  const { isWeek, toggleView } = useViewToggle(period);
  return (
    <Sheet title="Calendar">
      <View>
        {toggleView && (
          <ActionRow
            {...(isWeek ? DAY_VIEW_ROW : WEEK_VIEW_ROW)}
            onPress={toggleView}
          />
        )}
        <ScheduleRows date={period.date} staffId={period.range.staffId} />
      </View>
    </Sheet>
  );
}

/** The actions for one column of the day view. */
export function StaffDaySheet({
  period,
  staffId,
}: PeriodProps & { staffId: string }): ReactNode {
  const member = useStaff().data?.find(({ id }) => id === staffId);
  if (!member) {
    return (
      <Sheet title="Former staff member">
        <Text>Their past bookings stay on the calendar.</Text>
      </Sheet>
    );
  }
  return (
    <Sheet title={member.displayName}>
      <View>
        <ActionRow
          {...WEEK_VIEW_ROW}
          onPress={() => period.showWeek(staffId)}
        />
        <ScheduleRows date={period.date} staffId={staffId} />
      </View>
    </Sheet>
  );
}

interface ScheduleRowsProps {
  date: string;
  /** Undefined for the whole shop. */
  staffId: string | undefined;
}

function ScheduleRows({ date, staffId }: ScheduleRowsProps): ReactNode {
  const navigation = useStackNavigation();
  const { membership } = useCurrentShop();
  const { today } = useNow();
  const dateLabel = useFormatter().formatRelativeDate(date, today);
  const canChangeDate = hasMinimumRole(membership, 'manager') && date >= today;
  return (
    <>
      <ActionRow
        title="Block time"
        subtitle="A break, a meeting or an errand"
        icon="slash"
        tone="neutral"
        requiresNetwork
        onPress={() =>
          navigation.navigate('TimeBlockEditor', { staffId, date })
        }
      />
      {canChangeDate && (
        <>
          <ActionRow
            title={staffId ? 'Change working hours' : 'Change opening hours'}
            subtitle={`${dateLabel} only`}
            icon="clock"
            tone="warning"
            requiresNetwork
            onPress={() =>
              navigation.navigate('DateHoursEditor', {
                staffId: staffId ?? null,
                date,
              })
            }
          />
          {staffId && (
            <ActionRow
              title="Add a day off"
              subtitle="A holiday or a sick day"
              icon="sun"
              tone="pink"
              requiresNetwork
              onPress={() =>
                navigation.navigate('DayOffEditor', { staffId, date })
              }
            />
          )}
          <ActionRow
            title="Cover an absence"
            subtitle="Move bookings to colleagues"
            icon="users"
            tone="violet"
            requiresNetwork
            onPress={() =>
              navigation.navigate('Cover', { staffId, from: date, to: date })
            }
          />
        </>
      )}
    </>
  );
}

interface ActionRowContent {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
}

interface ActionRowProps extends ActionRowContent {
  requiresNetwork?: boolean;
  onPress: () => void;
}

function ActionRow({
  icon,
  tone,
  onPress,
  ...rowProps
}: ActionRowProps): ReactNode {
  const { closeSheet } = useSheet();
  return (
    <Row
      {...rowProps}
      leading={<IconCircle icon={icon} tone={tone} size={ICON_SIZE} />}
      onPress={() => {
        closeSheet();
        onPress();
      }}
    />
  );
}
