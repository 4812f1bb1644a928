import { findDayOff, listDates, MAX_DATE, type DayOff } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { useDaysOff, useSaveDayOff } from '@/hooks/data/schedule/hours';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useShowToast } from '@/hooks/use-show-toast';
import { preventLineBreaks } from '@/services/prevent-line-breaks';
import type { Absence } from './absence';
import { useStyles } from './cover-styles';

/** Without a day off, the time that cover frees would be booked again. */
export function DayOffOffer({ absence }: { absence: Absence }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const showToast = useShowToast();
  const { today } = useNow();
  const { data: daysOff } = useDaysOff();
  const { save, isSaving } = useSaveDayOff(undefined);
  const staffId = absence.member.id;
  const dates = daysOff ? listBookableDates(absence, daysOff, today) : [];
  const startDate = dates[0];
  const endDate = dates.at(-1);
  if (!startDate || !endDate) return null;

  const request = { staffId, startDate, endDate, label: '' };
  const noun = startDate === endDate ? 'day off' : 'days off';
  return (
    <Card style={styles.offer}>
      <View style={styles.offerTexts}>
        <Text variant="label">
          {absence.member.displayName} has no {noun} yet
        </Text>
        <Text variant="detail">
          Customers can still book{' '}
          {preventLineBreaks(
            formatter.formatDateRange(startDate, endDate, today),
          )}
        </Text>
      </View>
      <Button
        variant="tinted"
        size="small"
        label={`Add ${noun}`}
        isLoading={isSaving}
        requiresNetwork
        onPress={() =>
          save(request, {
            onSuccess: () =>
              showToast({ kind: 'success', message: `Added the ${noun}` }),
            failureMessage: `Couldn't add the ${noun}.`,
          })
        }
      />
    </Card>
  );
}

/** Lists none for an absence with no end, which a day off cannot express. */
function listBookableDates(
  { member, dates }: Absence,
  daysOff: DayOff[],
  today: string,
): string[] {
  if (!member.active || dates.to === MAX_DATE) return [];
  return listDates(dates.from, dates.to).filter(
    (date) =>
      date >= today &&
      !findDayOff(daysOff, member.id, date) &&
      !findDayOff(daysOff, null, date),
  );
}
