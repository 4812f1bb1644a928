import {
  describeDayHours,
  formatPhone,
  getWeekday,
  listHoursExceptions,
  listWeekdays,
  type HoursException,
  type PublicPage,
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
  const exceptions = listHoursExceptions(page, today, formatter);
  return (
    <View style={styles.section}>
      <FoldedText text={description} />
      <View style={styles.group}>
        <Text variant="row" role="heading">
          Opening hours
        </Text>
        <WeekHours page={page} />
        <TimezoneNote />
      </View>
      {exceptions.length > 0 && (
        <View style={styles.group}>
          <Text variant="row" role="heading">
            Special hours
          </Text>
          {exceptions.map((exception, index) => (
            <HoursLine key={index} {...exception} />
          ))}
        </View>
      )}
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

function WeekHours({ page }: { page: PublicPage }): ReactNode {
  const formatter = useFormatter();
  const { firstWeekday } = useRuntime().locale;
  const { today } = useNow();
  if (page.hours.length === 0)
    return <IconLine icon="clock">Not set yet</IconLine>;

  return listWeekdays(firstWeekday).map((weekday) => (
    <HoursLine
      key={weekday}
      dates={formatter.formatWeekday(weekday, 'weekday')}
      hours={describeDayHours(page, weekday, today, formatter)}
      isToday={weekday === getWeekday(today)}
    />
  ));
}

interface HoursLineProps extends HoursException {
  isToday?: boolean;
}

function HoursLine({ dates, hours, isToday }: HoursLineProps): ReactNode {
  const styles = useStyles();
  const variant = isToday ? 'label' : 'detail';
  return (
    <View accessible style={styles.day}>
      <Text variant={variant}>{dates}</Text>
      <Text variant={variant} align="right" isTabular style={styles.ranges}>
        {hours}
      </Text>
    </View>
  );
}
