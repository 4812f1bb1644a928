import {
  describeDayHours,
  formatPhone,
  getWeekday,
  listWeekdays,
  type PublicPage,
  type WeeklyRange,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FoldedText } from '@/components/display/folded-text';
import { Text } from '@/components/display/text';
import { TimezoneNote } from '@/components/display/timezone-note';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/hooks/use-runtime';
import { IconLine } from '../icon-line';
import { useStyles } from './about-section-styles';

export function AboutSection({ page }: { page: PublicPage }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { today } = useNow();
  const { description, addressText, phone, countryCode } = page.shop;
  return (
    <View style={styles.section}>
      <FoldedText text={description} />
      <View style={styles.group}>
        <Text variant="row" role="heading">
          Opening hours
        </Text>
        <WeekHours hours={page.hours} />
        {page.daysOff.map(({ startDate, endDate }, index) => (
          <IconLine key={index} icon="calendar">
            Closed {formatter.formatDateRange(startDate, endDate, today)}
          </IconLine>
        ))}
        <TimezoneNote />
      </View>
      {(addressText !== '' || phone !== null) && (
        <View style={styles.group}>
          <Text variant="row" role="heading">
            Contact
          </Text>
          {addressText !== '' && (
            <IconLine icon="map-pin">{addressText}</IconLine>
          )}
          {phone !== null && (
            <IconLine icon="phone">{formatPhone(phone, countryCode)}</IconLine>
          )}
        </View>
      )}
    </View>
  );
}

function WeekHours({ hours }: { hours: WeeklyRange[] }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { firstWeekday } = useRuntime().locale;
  const { today } = useNow();
  if (hours.length === 0) return <IconLine icon="clock">Not set yet</IconLine>;

  return listWeekdays(firstWeekday).map((weekday) => {
    const variant = weekday === getWeekday(today) ? 'label' : 'detail';
    return (
      <View key={weekday} accessible style={styles.day}>
        <Text variant={variant}>
          {formatter.formatWeekday(weekday, 'weekday')}
        </Text>
        <Text variant={variant} align="right" isTabular style={styles.ranges}>
          {describeDayHours(hours, weekday, formatter)}
        </Text>
      </View>
    );
  });
}
