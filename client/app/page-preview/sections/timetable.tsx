import {
  describeTimetable,
  listTimetableDays,
  type PublicService,
  type PublicStaffMember,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/display/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useRuntime } from '@/hooks/use-runtime';
import { IconLine } from '../icon-line';
import { useStyles } from './timetable-styles';

export function TimetableSummary({
  service,
}: {
  service: PublicService;
}): ReactNode {
  const formatter = useFormatter();
  const { firstWeekday } = useRuntime().locale;
  return (
    <IconLine icon="calendar">
      {describeTimetable(service.startTimes, firstWeekday, formatter)}
    </IconLine>
  );
}

interface TimetableProps {
  service: PublicService;
  staff: PublicStaffMember[];
}

export function Timetable({ service, staff }: TimetableProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { firstWeekday } = useRuntime().locale;
  const days = listTimetableDays(
    service.startTimes,
    staff,
    firstWeekday,
    formatter,
  );
  return (
    <View style={styles.timetable}>
      <Text variant="label" role="heading">
        Every week
      </Text>
      <View style={styles.days}>
        {days.map(({ weekdayName, classes }, dayIndex) => (
          <View
            key={weekdayName}
            accessible
            style={[styles.day, dayIndex > 0 && styles.divided]}
          >
            <Text variant="label" weight="medium" style={styles.weekday}>
              {weekdayName}
            </Text>
            <View style={styles.classes}>
              {classes.map(({ time, teacherName }, index) => (
                <Text key={index} variant="detail" isTabular>
                  <Text variant="label">{time}</Text> with {teacherName}
                </Text>
              ))}
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
