import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Touchable } from '@/components/controls/touchable';
import { Text } from '@/components/display/text';
import { playSelectionHaptic } from '@/services/haptics';
import { useColors } from '@/theme';
import { useDescribeRevenue } from '../use-describe-revenue';
import { BarTooltip } from './bar-tooltip';
import type { RevenueBar } from './revenue-bars';
import { MAX_BAR_HEIGHT, useStyles } from './revenue-chart-styles';

/** Less than the 10 pt after which iOS starts its swipe back. */
const PAN_THRESHOLD = 6;

interface RevenueChartProps {
  /** For screen readers. */
  label: string;
  /** At least one must have revenue. */
  bars: RevenueBar[];
}

/** Starts on the highest bar. A tap selects another, as does a pan, since a month's bars are narrower than a finger. */
export function RevenueChart({ label, bars }: RevenueChartProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const revenues = bars.map(({ revenueMinor }) => revenueMinor);
  const maxRevenueMinor = Math.max(...revenues);
  const selectedIndex = touchedIndex ?? revenues.indexOf(maxRevenueMinor);
  const selectedBar = bars[selectedIndex];

  function selectBar(index: number): void {
    const bar = bars[index];
    if (!bar || bar.isFuture || bar === selectedBar) return;
    playSelectionHaptic();
    setTouchedIndex(index);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onUpdate(({ x }) => selectBar(Math.floor((x / width) * bars.length)));

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {selectedBar && (
        <BarTooltip
          bar={selectedBar}
          position={(selectedIndex + 0.5) / bars.length}
        />
      )}
      <GestureDetector gesture={pan}>
        <View role="radiogroup" aria-label={label} style={styles.columns}>
          {bars.map((bar, index) => (
            <BarColumn
              key={bar.label}
              bar={bar}
              maxRevenueMinor={maxRevenueMinor}
              isSelected={bar === selectedBar}
              onPress={() => selectBar(index)}
            />
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

interface BarColumnProps {
  bar: RevenueBar;
  maxRevenueMinor: number;
  isSelected: boolean;
  onPress: () => void;
}

function BarColumn({
  bar,
  maxRevenueMinor,
  isSelected,
  onPress,
}: BarColumnProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const describeRevenue = useDescribeRevenue();
  return (
    <Touchable
      role="radio"
      aria-label={describeRevenue(bar.label, bar).accessibilityLabel}
      aria-checked={isSelected}
      aria-hidden={bar.isFuture}
      disabled={bar.isFuture}
      onPress={onPress}
      style={styles.column}
    >
      <View style={styles.plot}>
        {isSelected && <View style={styles.tooltipLine} />}
        <View
          style={[
            styles.bar,
            { height: (MAX_BAR_HEIGHT * bar.revenueMinor) / maxRevenueMinor },
            isSelected && styles.selectedBar,
            bar.revenueMinor === 0 && styles.emptyBar,
            bar.isFuture && styles.futureBar,
          ]}
        />
      </View>
      <View style={styles.axisLabel}>
        <Text
          variant="caption"
          weight={isSelected ? 'semibold' : 'regular'}
          color={isSelected ? colors.heading : colors.secondary}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          isDense
        >
          {bar.axisLabel}
        </Text>
      </View>
    </Touchable>
  );
}
