import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Text } from '@/components/display/text';
import { useColors } from '@/theme';
import { useDescribeRevenue } from '../use-describe-revenue';
import { useStyles } from './bar-tooltip-styles';
import type { RevenueBar } from './revenue-bars';

interface BarTooltipProps {
  bar: RevenueBar;
  /** The bar's centre as a fraction of the chart's width. */
  position: number;
}

export function BarTooltip({ bar, position }: BarTooltipProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const describeRevenue = useDescribeRevenue();
  const { amount, count } = describeRevenue(bar.label, bar);
  // The frame starts at the nearer edge and is centred on the bar. A wider tooltip extends it inward.
  const frameStyle: ViewStyle = {
    alignSelf: position < 0.5 ? 'flex-start' : 'flex-end',
    minWidth: `${2 * Math.min(position, 1 - position) * 100}%`,
  };
  return (
    <View style={[styles.frame, frameStyle]}>
      <View accessible style={styles.tooltip}>
        <Text variant="caption" color={colors.body} align="center" isDense>
          {bar.label}
        </Text>
        <Text
          variant="caption"
          color={colors.body}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          isDense
        >
          <Text variant="caption" weight="bold" color={colors.heading} isDense>
            {amount}
          </Text>
          {` · ${count}`}
        </Text>
      </View>
    </View>
  );
}
