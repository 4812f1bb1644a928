import { addDays, DAYS_PER_WEEK, getWeek, listDates } from '@dayline/core';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSlots, type SlotCriteria } from '@/hooks/data/bookings/slots';
import { DayTile } from './day-tile';
import { useStyles } from './week-pager-styles';

interface WeekProps {
  criteria: SlotCriteria;
  selectedDate: string;
  today: string;
  onSelectDate: (date: string) => void;
}

/**
 * Shows the selected date's week between the previous and the next. A swipe
 * selects the same weekday of its page, which then becomes the middle one.
 */
export function WeekPager(props: WeekProps): ReactNode {
  const { selectedDate, today, onSelectDate } = props;
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  // On a tablet the modal screen is narrower than the window.
  const [pageWidth, setPageWidth] = useState(windowWidth);
  const scrollViewRef = useRef<ScrollView>(null);
  const middleOffset = { x: pageWidth, y: 0 };
  const pageDates = [
    addDays(selectedDate, -DAYS_PER_WEEK),
    selectedDate,
    addDays(selectedDate, DAYS_PER_WEEK),
  ];

  function selectPageAt(offsetX: number): void {
    const pageDate = pageDates[Math.round(offsetX / pageWidth)];
    if (pageDate && pageDate !== selectedDate) onSelectDate(pageDate);
  }

  return (
    <ScrollView
      key={getWeek(selectedDate, today).from}
      ref={scrollViewRef}
      testID="week-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      contentOffset={middleOffset}
      onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollTo({ ...middleOffset, animated: false })
      }
      onMomentumScrollEnd={({ nativeEvent }) =>
        selectPageAt(nativeEvent.contentOffset.x)
      }
      style={styles.pager}
    >
      {pageDates.map((pageDate, index) => (
        <View
          key={index}
          role="radiogroup"
          aria-hidden={pageDate !== selectedDate}
          style={[styles.page, { width: pageWidth }]}
        >
          <WeekTiles {...props} selectedDate={pageDate} />
        </View>
      ))}
    </ScrollView>
  );
}

function WeekTiles({
  criteria,
  selectedDate,
  today,
  onSelectDate,
}: WeekProps): ReactNode {
  const week = getWeek(selectedDate, today);
  const { data: days } = useSlots({ ...criteria, ...week });
  return listDates(week.from, week.to).map((date) => (
    <DayTile
      key={date}
      date={date}
      day={days?.find((day) => day.date === date)}
      isSelected={date === selectedDate}
      onPress={() => onSelectDate(date)}
    />
  ));
}
