import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/display/badge';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { compareTotals } from '../figures/changes';
import type { Period } from '../period/periods';
import type { ComparedInsights } from '../period/use-period-insights';
import { listRevenueBars } from './revenue-bars';
import { useStyles } from './revenue-card-styles';
import { RevenueChart } from './revenue-chart';

const TITLE = 'Revenue from completed bookings';
const MAX_DISPLAY_AMOUNT_LENGTH = 10;

interface RevenueCardProps {
  period: Period;
  insights: ComparedInsights;
  /** The result of `describeComparisonRange`. */
  comparisonLabel: string;
}

export function RevenueCard({
  period,
  insights: { current, previous },
  comparisonLabel,
}: RevenueCardProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { currency } = useCurrentShop().shop;
  const amount = formatter.formatPrice(current.revenueMinor, currency);
  const previousAmount = formatter.formatPrice(previous.revenueMinor, currency);
  const change = compareTotals(
    current.revenueMinor,
    previous.revenueMinor,
    formatter,
  );
  const comparison = change
    ? `Compared with ${previousAmount} ${comparisonLabel}`
    : `No revenue ${comparisonLabel}`;
  const summary = change ? `${amount}, ${change.accessibilityLabel}` : amount;

  return (
    <Card style={styles.card}>
      <View
        accessible
        aria-label={`${TITLE}: ${summary}. ${comparison}`}
        style={styles.summary}
      >
        <Text variant="detail">{TITLE}</Text>
        <View style={styles.total}>
          <Text
            variant={
              amount.length > MAX_DISPLAY_AMOUNT_LENGTH ? 'title' : 'display'
            }
            numberOfLines={1}
            adjustsFontSizeToFit
            isDense
          >
            {amount}
          </Text>
          {change && <Badge label={change.text} tone={change.tone} />}
        </View>
        <Text variant="caption">{comparison}</Text>
      </View>
      {current.revenueMinor > 0 && (
        <RevenueChart
          label={period.unit === 'year' ? 'Revenue by month' : 'Revenue by day'}
          bars={listRevenueBars(period, current.days, formatter)}
        />
      )}
    </Card>
  );
}
