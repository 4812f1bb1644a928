import { listWeekdays } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { useFormatter } from '@/hooks/use-formatter';
import { useRuntime } from '@/hooks/use-runtime';
import { useColors } from '@/theme';
import { useStyles } from './busy-times-card-styles';
import {
  describeBusiestHour,
  describeRow,
  getMaxBookingCount,
  listColumnHours,
  type BusyHour,
} from './heat-map';

const MAX_HOUR_LABEL_COUNT = 4;

export function BusyTimesCard({
  busyHours,
}: {
  busyHours: BusyHour[];
}): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const weekdays = listWeekdays(useRuntime().locale.firstWeekday);
  const columnHours = listColumnHours(busyHours);
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text variant="row" role="heading">
          Busy times
        </Text>
        <Text variant="detail">
          {describeBusiestHour(busyHours, formatter)}
        </Text>
      </View>
      <View style={styles.map}>
        <View aria-hidden style={styles.rows}>
          {weekdays.map((weekday) => (
            <View key={weekday} style={styles.row}>
              <Text variant="caption" isDense>
                {formatter.formatWeekday(weekday, 'shortWeekday')}
              </Text>
            </View>
          ))}
        </View>
        <View style={[styles.rows, styles.grid]}>
          {weekdays.map((weekday) => (
            <CellRow
              key={weekday}
              weekday={weekday}
              columnHours={columnHours}
              busyHours={busyHours}
            />
          ))}
          <HourAxis columnHours={columnHours} />
        </View>
      </View>
      <Legend />
    </Card>
  );
}

interface CellRowProps {
  weekday: number;
  columnHours: number[];
  busyHours: BusyHour[];
}

function CellRow({ weekday, columnHours, busyHours }: CellRowProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { fill, heatScale } = useColors();
  const rowHours = busyHours.filter((busyHour) => busyHour.weekday === weekday);
  const maxCount = getMaxBookingCount(busyHours);

  function getCellColor(columnHour: number): string | undefined {
    const busyHour = rowHours.find(({ hour }) => hour === columnHour);
    if (!busyHour) return fill;
    const ratio = busyHour.bookingCount / maxCount;
    return heatScale[Math.ceil(ratio * heatScale.length) - 1];
  }

  return (
    <View
      accessible
      role="img"
      aria-label={describeRow(weekday, rowHours, formatter)}
      style={styles.row}
    >
      {columnHours.map((hour) => (
        <View
          key={hour}
          style={[styles.cell, { backgroundColor: getCellColor(hour) }]}
        />
      ))}
    </View>
  );
}

function HourAxis({ columnHours }: { columnHours: number[] }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const columnCount = columnHours.length;
  const columnSpan = Math.ceil(columnCount / MAX_HOUR_LABEL_COUNT);
  // Rounding drops a last label that has less than half of its span.
  const labeledHours = columnHours
    .filter((_, index) => index % columnSpan === 0)
    .slice(0, Math.round(columnCount / columnSpan));
  return (
    <View aria-hidden style={styles.hourAxis}>
      {labeledHours.map((hour) => (
        <Text
          key={hour}
          variant="caption"
          numberOfLines={1}
          adjustsFontSizeToFit
          isDense
          style={{
            width: `${(100 * columnSpan) / columnCount}%`,
            flexShrink: 0,
          }}
        >
          {formatter.formatHour(hour)}
        </Text>
      ))}
    </View>
  );
}

function Legend(): ReactNode {
  const styles = useStyles();
  const { fill, heatScale } = useColors();
  return (
    <View aria-hidden style={styles.legend}>
      <Text variant="caption" isDense>
        No bookings
      </Text>
      <View style={styles.row}>
        {[fill, ...heatScale].map((backgroundColor) => (
          <View
            key={backgroundColor}
            style={[styles.swatch, { backgroundColor }]}
          />
        ))}
      </View>
      <Text variant="caption" isDense>
        Busiest
      </Text>
    </View>
  );
}
