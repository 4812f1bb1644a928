import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { Touchable } from '@/components/controls/touchable';
import { Text } from '@/components/display/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSheet } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useColors } from '@/theme';
import { useIsNarrow } from '../use-breakpoints';
import type { CalendarPeriod } from '../use-calendar-period';
import { CalendarActionSheet } from './action-sheets';
import { useStyles } from './calendar-toolbar-styles';
import { useViewToggle } from './use-view-toggle';

interface CalendarToolbarProps {
  period: CalendarPeriod;
  today: string;
}

export function CalendarToolbar({
  period,
  today,
}: CalendarToolbarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const navigation = useStackNavigation();
  const { openSheet } = useSheet();
  const isOnline = useIsOnline();
  // A narrow window has the view toggle in Calendar actions only.
  const isNarrow = useIsNarrow();
  const { isWeek, toggleView } = useViewToggle(period);

  return (
    <View style={styles.toolbar}>
      <PeriodStepper period={period} today={today} />
      {toggleView && !isNarrow && (
        <PillButton
          label={isWeek ? 'Day' : 'Week'}
          accessibilityLabel={isWeek ? 'Day view' : 'Week view'}
          color={colors.body}
          onPress={toggleView}
        />
      )}
      <PillButton
        label="Walk-in"
        color={colors.primary}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('WalkIn')}
      />
      <View>
        <View style={styles.pill} />
        <IconButton
          icon="more-horizontal"
          label="Calendar actions"
          color={colors.body}
          onPress={() => openSheet(<CalendarActionSheet period={period} />)}
        />
      </View>
    </View>
  );
}

/** Today keeps its position while it is disabled, so that Next does not move under the finger. */
function PeriodStepper({ period, today }: CalendarToolbarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { from, to, staffId } = period.range;
  const unit = staffId ? 'week' : 'day';
  const showsToday = from <= today && today <= to;
  return (
    <View style={styles.stepper}>
      <View style={styles.pill} />
      <IconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        color={colors.body}
        onPress={() => period.shiftPeriod(-1)}
      />
      <Touchable
        aria-label="Go to today"
        disabled={showsToday}
        onPress={() => period.selectDate(today)}
        style={styles.button}
      >
        <Text
          variant="label"
          weight={showsToday ? 'medium' : 'semibold'}
          color={showsToday ? colors.secondary : colors.primary}
          isDense
        >
          Today
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        color={colors.body}
        onPress={() => period.shiftPeriod(1)}
      />
    </View>
  );
}

interface PillButtonProps {
  label: string;
  accessibilityLabel?: string;
  color: string;
  isDisabled?: boolean;
  onPress: () => void;
}

function PillButton({
  label,
  accessibilityLabel = label,
  color,
  isDisabled = false,
  onPress,
}: PillButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles.pillButton, isDisabled && styles.disabled]}
    >
      <View style={styles.pill} />
      <Text variant="label" color={color} isDense>
        {label}
      </Text>
    </Touchable>
  );
}
