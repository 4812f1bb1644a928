import { isSameYear, type Formatter } from '@dayline/core';
import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { DateSheet } from '@/components/calendar/date-sheet';
import { IconButton } from '@/components/controls/icon-button';
import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { TabHeader } from '@/components/layout/header';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useSheet } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useColors } from '@/theme';
import type { CalendarPeriod } from '../use-calendar-period';
import { useIsCompact } from '../use-breakpoints';
import { useStyles } from './today-header-styles';

interface TodayHeaderProps {
  period: CalendarPeriod;
  today: string;
}

export function TodayHeader({ period, today }: TodayHeaderProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const isCompact = useIsCompact();
  const { shop } = useCurrentShop();
  const { openSheet } = useSheet();
  const { date, range } = period;
  const title = range.staffId
    ? formatWeekTitle(period, today, isCompact, formatter)
    : formatDayTitle(date, today, isCompact, formatter);
  useChangeAnnouncement(title);

  function openCalendar(): void {
    openSheet(
      <DateSheet
        title="Go to date"
        selection={range}
        onSelectDate={period.selectDate}
      />,
    );
  }

  return (
    <TabHeader
      title={title}
      subtitle={
        <Touchable
          aria-label={`${shop.name}, switch shop`}
          onPress={() => navigation.navigate('ShopPicker')}
          style={styles.shopButton}
        >
          <Text
            weight="medium"
            color={colors.primary}
            numberOfLines={1}
            isDense
            style={styles.shopName}
          >
            {shop.name}
          </Text>
          <Icon name="chevron-down" size={18} color={colors.primary} />
        </Touchable>
      }
      trailing={
        <>
          <IconButton
            icon="calendar"
            label="Go to date"
            variant="raised"
            onPress={openCalendar}
          />
          <IconButton
            icon="plus"
            label="New booking"
            variant="primary"
            requiresNetwork
            onPress={() =>
              navigation.navigate('NewBooking', {
                date,
                staffId: range.staffId,
              })
            }
          />
        </>
      }
    />
  );
}

function formatDayTitle(
  date: string,
  today: string,
  isCompact: boolean,
  formatter: Formatter,
): string {
  if (!isSameYear(date, today))
    return formatter.formatDate(date, 'shortWithYear');
  return formatter.formatDate(date, isCompact ? 'medium' : 'heading');
}

/** Names only the month where both dates would not fit, since the columns number the days. */
function formatWeekTitle(
  { date, range: { from, to } }: CalendarPeriod,
  today: string,
  isCompact: boolean,
  formatter: Formatter,
): string {
  const needsYear = !isSameYear(from, today) || !isSameYear(to, today);
  return isCompact || needsYear
    ? formatter.formatDate(date, 'shortMonth')
    : formatter.formatDateRange(from, to, today);
}

/** Has a screen reader speak `text` when it changes, while its focus stays on the control that changed it. */
function useChangeAnnouncement(text: string): void {
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (text === previousTextRef.current) return;
    previousTextRef.current = text;
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
