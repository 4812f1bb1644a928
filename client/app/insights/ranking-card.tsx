import type { RankedRevenue } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { ProgressBar } from '@/components/feedback/progress-bar';
import { Card } from '@/components/layout/card';
import { useStyles } from './ranking-card-styles';
import { useDescribeRevenue } from './use-describe-revenue';

interface RankingCardProps {
  title: string;
  items: RankedRevenue[];
  /** The number of items shown until Show all is pressed. */
  collapsedCount?: number;
  renderLeading?: (item: RankedRevenue) => ReactNode;
}

/** Renders nothing without `items`. */
export function RankingCard({
  title,
  items,
  collapsedCount = items.length,
  renderLeading,
}: RankingCardProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;

  const shownItems = isExpanded ? items : items.slice(0, collapsedCount);
  // At least 1, since every service may be free.
  const maxRevenueMinor = Math.max(
    1,
    ...items.map((item) => item.revenueMinor),
  );
  return (
    <Card style={styles.card}>
      <Text variant="row" role="heading">
        {title}
      </Text>
      {shownItems.map((item) => (
        <RankingRow
          key={item.id}
          item={item}
          maxRevenueMinor={maxRevenueMinor}
          leading={renderLeading?.(item)}
        />
      ))}
      {items.length > collapsedCount && (
        <Button
          variant="text"
          size="small"
          label={isExpanded ? 'Show less' : `Show all ${items.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

interface RankingRowProps {
  item: RankedRevenue;
  maxRevenueMinor: number;
  leading: ReactNode;
}

function RankingRow({
  item,
  maxRevenueMinor,
  leading,
}: RankingRowProps): ReactNode {
  const styles = useStyles();
  const describeRevenue = useDescribeRevenue();
  const { amount, count, accessibilityLabel } = describeRevenue(
    item.name,
    item,
  );
  return (
    <View accessible aria-label={accessibilityLabel} style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text
            variant="label"
            weight="medium"
            numberOfLines={3}
            style={styles.name}
          >
            {item.name}
          </Text>
          <View style={styles.totals}>
            <Text variant="caption" isDense>
              {count}
            </Text>
            <Text variant="label" isTabular isDense>
              {amount}
            </Text>
          </View>
        </View>
        <ProgressBar fraction={item.revenueMinor / maxRevenueMinor} />
      </View>
    </View>
  );
}
