import type { CustomerProfile } from '@dayline/core';
import { memo, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Avatar } from '@/components/display/avatar';
import { Badge } from '@/components/display/badge';
import { Text } from '@/components/display/text';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { getContactLine } from '../contact-line';
import {
  countDaysSince,
  describeLastVisit,
  describeOverdue,
  formatDaySpan,
  type LabelStyle,
} from '../visit-labels';
import { useStyles } from './customer-row-styles';

interface CustomerRowProps {
  customer: CustomerProfile;
  today: string;
  /** Shows how overdue the customer is, in place of how to reach them. */
  isDue: boolean;
}

interface RowTexts {
  detail: string;
  lastVisit?: string;
  overdue?: string;
}

/** Memoized, because each keystroke of a search renders the list again. */
export const CustomerRow = memo(function CustomerRow({
  customer,
  today,
  isDue,
}: CustomerRowProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const { countryCode } = useCurrentShop().shop;
  const { id: profileId, name, blocked } = customer;

  function countDays(timestamp: string): number {
    return countDaysSince(formatter.getDate(timestamp), today);
  }

  function getTexts(style: LabelStyle): RowTexts {
    const { lastVisitAt, dueSince, usualIntervalDays } = customer;
    const detail = getContactLine(customer, countryCode);
    if (lastVisitAt === null) return { detail };

    const lastVisit = describeLastVisit(countDays(lastVisitAt), style);
    if (!isDue || dueSince === null || usualIntervalDays === null) {
      return { detail, lastVisit };
    }
    return {
      overdue: describeOverdue(countDays(dueSince), style),
      detail: `${lastVisit} · usually every ${formatDaySpan(usualIntervalDays, style)}`,
    };
  }

  function openProfile(): void {
    Keyboard.dismiss();
    navigation.navigate('CustomerProfile', { profileId });
  }

  const { detail, lastVisit, overdue } = getTexts('short');
  const labelParts = [
    name,
    blocked && 'Blocked',
    ...Object.values(getTexts('long')),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={openProfile}
      style={styles.row}
    >
      <Avatar name={name} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="row" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {blocked && <Badge label="Blocked" tone="danger" />}
          {overdue !== undefined && <Badge label={overdue} tone="warning" />}
        </View>
        <View style={styles.line}>
          <Text
            variant="detail"
            numberOfLines={isDue ? 3 : 1}
            isDense
            style={styles.detail}
          >
            {detail}
          </Text>
          {lastVisit !== undefined && (
            <Text variant="caption" isDense>
              {lastVisit}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
});
