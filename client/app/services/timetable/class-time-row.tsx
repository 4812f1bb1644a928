import { describeWeekdays } from '@dayline/core';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/display/avatar';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { WrappingRow } from '@/components/layout/wrapping-row';
import { WarningLine } from '../../../components/feedback/warning-line';
import { describeWarning, type TimetableRules } from './class-time-warning';
import type { ClassTime } from './class-times';

interface ClassTimeRowProps {
  classTime: ClassTime;
  rules: TimetableRules;
  onPress: () => void;
}

export function ClassTimeRow({
  classTime,
  rules,
  onPress,
}: ClassTimeRowProps): ReactNode {
  const { staff, firstWeekday, formatter } = rules;
  const teacher = staff.find(({ id }) => id === classTime.staffId);
  const warning = describeWarning(classTime, rules);
  return (
    <WrappingRow
      leading={
        <Avatar name={teacher?.displayName ?? ''} photoId={teacher?.photoId} />
      }
      accessory={null}
      trailing={<Icon name="chevron-right" />}
      onPress={onPress}
    >
      <Text weight="medium">
        {describeWeekdays(classTime.weekdays, firstWeekday, formatter)} at{' '}
        {formatter.formatMinuteOfDay(classTime.startMin)}
      </Text>
      {teacher && (
        <Text variant="detail" numberOfLines={2}>
          with {teacher.displayName}
        </Text>
      )}
      {warning && <WarningLine message={warning} />}
    </WrappingRow>
  );
}
