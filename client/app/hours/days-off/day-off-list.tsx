import { countDates, formatCount, type DayOff } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { IconCircle } from '@/components/display/icon-circle';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { SectionHeader } from '@/components/layout/section-header';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useStyles } from './day-off-list-styles';

/** Lists those of `daysOff` that close the whole shop and have not ended. */
export function DayOffList({ daysOff }: { daysOff: DayOff[] }): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { today } = useNow();
  const listedDaysOff = daysOff
    .filter(({ staffId, endDate }) => staffId === null && endDate >= today)
    .sort((first, second) => first.startDate.localeCompare(second.startDate));

  function openEditor(dayOffId?: string): void {
    navigation.navigate('DayOffEditor', { dayOffId });
  }

  return (
    <View>
      <SectionHeader
        title="Days off"
        trailing={
          <Button
            variant="text"
            size="small"
            label="Add"
            accessibilityLabel="Add day off"
            requiresNetwork
            onPress={() => openEditor()}
            style={styles.addButton}
          />
        }
      />
      <RowGroup>
        {listedDaysOff.map((dayOff) => (
          <DayOffRow
            key={dayOff.id}
            dayOff={dayOff}
            today={today}
            onPress={() => openEditor(dayOff.id)}
          />
        ))}
        {listedDaysOff.length === 0 && (
          <Row
            title="No days off planned"
            subtitle="Add a holiday or a vacation."
            leading={<IconCircle icon="sun" tone="neutral" />}
            requiresNetwork
            onPress={() => openEditor()}
          />
        )}
      </RowGroup>
    </View>
  );
}

interface DayOffRowProps {
  dayOff: DayOff;
  today: string;
  onPress: () => void;
}

function DayOffRow({ dayOff, today, onPress }: DayOffRowProps): ReactNode {
  const { label, startDate, endDate } = dayOff;
  const dates = useFormatter().formatDateRange(startDate, endDate, today);
  const note =
    startDate <= today
      ? 'Closed today'
      : formatCount(countDates(startDate, endDate), 'day');
  return (
    <Row
      title={label || 'Day off'}
      subtitle={`${dates} · ${note}`}
      leading={<IconCircle icon="sun" tone="warning" />}
      onPress={onPress}
    />
  );
}
