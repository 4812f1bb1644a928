import {
  describeTimetable,
  formatDuration,
  listBookableStaff,
  type Service,
  type StaffMember,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from '@/components/controls/switch';
import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { SkeletonBlock } from '@/components/feedback/skeleton';
import { WarningLine } from '@/components/feedback/warning-line';
import { Card } from '@/components/layout/card';
import { useSetServiceActive } from '@/hooks/data/services';
import { useSavedSwitch } from '@/hooks/saving/use-saved-switch';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useRuntime } from '@/hooks/use-runtime';
import { preventLineBreaks } from '@/services/prevent-line-breaks';
import { radius, useColors } from '@/theme';
import { useStyles } from './service-card-styles';

interface ServiceCardProps {
  service: Service;
  staff: StaffMember[];
  dragHandle: ReactNode;
  onPress: () => void;
}

export function ServiceCard({
  service,
  staff,
  dragHandle,
  onPress,
}: ServiceCardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const { shop } = useCurrentShop();
  const { save, isSaving } = useSetServiceActive(service.id);
  const { value: isActive, onChange: changeActive } = useSavedSwitch({
    savedValue: service.active,
    isSaving,
    saveValue: (isOn) =>
      save(isOn, {
        failureMessage: `Couldn't turn ${isOn ? 'on' : 'off'} ${service.name}.`,
      }),
  });
  const { firstWeekday } = useRuntime().locale;
  const offeredTimes = service.startTimes.filter(({ staffId }) =>
    service.staffIds.includes(staffId),
  );
  const warning = describeStaffWarning(service, staff);

  return (
    <Card style={styles.card}>
      {dragHandle}
      <Touchable onPress={onPress} style={styles.summary}>
        <Text
          variant="row"
          color={isActive ? colors.heading : colors.secondary}
          numberOfLines={4}
        >
          {service.name}
        </Text>
        <Text variant="detail">
          <Text
            variant="label"
            color={isActive ? colors.primary : colors.secondary}
            isTabular
          >
            {formatter.formatPrice(service.priceMinor, shop.currency)}
          </Text>
          {` · ${preventLineBreaks(formatDuration(service.durationMin))}`}
          {service.capacity > 1 && ` · up to ${service.capacity} people`}
        </Text>
        {offeredTimes.length > 0 && (
          <View style={styles.timetable}>
            <Icon name="calendar" size={14} />
            <Text variant="detail" style={styles.timetableText}>
              Classes:{' '}
              {describeTimetable(offeredTimes, firstWeekday, formatter)}
            </Text>
          </View>
        )}
        {warning && <WarningLine message={warning} />}
      </Touchable>
      <Switch
        label={`Offer ${service.name}`}
        value={isActive}
        onChange={changeActive}
      />
    </Card>
  );
}

function describeStaffWarning(
  service: Service,
  staff: StaffMember[],
): string | null {
  if (!service.active) return null;
  const bookableIds = listBookableStaff(service, staff).map(({ id }) => id);
  if (bookableIds.length === 0) return "Can't be booked: no staff";
  return service.startTimes.some(
    ({ staffId }) => !bookableIds.includes(staffId),
  )
    ? 'A class time needs a teacher'
    : null;
}

/** The shape of a `ServiceCard`, for a `Skeleton`. */
export function SkeletonServiceCard(): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={[styles.summary, styles.skeletonLines]}>
        <SkeletonBlock width="65%" height={16} />
        <SkeletonBlock width="40%" height={14} />
      </View>
      <SkeletonBlock width={48} height={28} borderRadius={radius.full} />
    </Card>
  );
}
