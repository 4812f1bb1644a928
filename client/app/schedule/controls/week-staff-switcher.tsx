import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StaffChips } from '@/app/booking-form/slot-picker/staff-chips';
import { useHardwareBack } from '@/hooks/device/use-hardware-back';
import type { CalendarPeriod } from '../use-calendar-period';
import { useWeekStaff } from './use-view-toggle';
import { useStyles } from './week-staff-switcher-styles';

interface WeekStaffSwitcherProps {
  period: CalendarPeriod;
  staffId: string;
}

/** While it is mounted, Android's back returns to the day view. */
export function WeekStaffSwitcher({
  period,
  staffId,
}: WeekStaffSwitcherProps): ReactNode {
  const styles = useStyles();
  const staff = useWeekStaff(period);
  useHardwareBack(() => period.showDay(period.date));
  if (staff.length < 2) return null;
  return (
    <View style={styles.switcher}>
      <StaffChips
        staff={staff}
        selectedId={staffId}
        offersAnyone={false}
        onSelect={(id) => id && period.showWeek(id)}
      />
    </View>
  );
}
