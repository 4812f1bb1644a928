import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useScaledWindowSize } from '@/hooks/device/use-scaled-window-size';
import { useColors, type Tone } from '@/theme';
import { Card } from '../layout/card';
import { useStyles } from './figure-card-styles';
import { Text } from './text';

const MIN_SINGLE_ROW_WIDTH = 350;
const MAX_SINGLE_ROW_VALUE_LENGTH = 9;

export interface Figure {
  value: string;
  label: string;
  /** A line under the label, such as "↑ 12%". */
  change?: { text: string; tone: Tone } | null;
  /** What a screen reader says in place of the texts. */
  accessibilityLabel?: string;
}

/** Four figures in one row, or in two where one is too narrow. */
export function FigureCard({ figures }: { figures: Figure[] }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { width } = useScaledWindowSize();
  const isSingleRow =
    width >= MIN_SINGLE_ROW_WIDTH &&
    figures.every(({ value }) => value.length <= MAX_SINGLE_ROW_VALUE_LENGTH);

  return (
    <Card style={styles.card}>
      {figures.map(({ value, label, change, accessibilityLabel }) => (
        <View
          key={label}
          accessible
          aria-label={accessibilityLabel ?? `${label}: ${value}`}
          style={isSingleRow ? styles.rowFigure : styles.gridFigure}
        >
          <Text variant="section" align="center" isDense>
            {value}
          </Text>
          <Text variant="caption" align="center">
            {label}
          </Text>
          {change && (
            <Text
              variant="caption"
              weight="medium"
              align="center"
              color={colors.tones[change.tone].foreground}
              style={styles.change}
            >
              {change.text}
            </Text>
          )}
        </View>
      ))}
    </Card>
  );
}
