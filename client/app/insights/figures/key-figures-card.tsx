import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { FigureCard, type Figure } from '@/components/display/figure-card';
import { useFormatter } from '@/hooks/use-formatter';
import { useSheet } from '@/hooks/use-sheet';
import type { ComparedInsights } from '../period/use-period-insights';
import { DefinitionsSheet } from './definitions-sheet';
import { listKeyFigures, type KeyFigure } from './key-figures';
import { useStyles } from './key-figures-card-styles';

interface KeyFiguresCardProps {
  insights: ComparedInsights;
  /** The result of `describeComparisonRange`. */
  comparisonLabel: string;
}

export function KeyFiguresCard({
  insights,
  comparisonLabel,
}: KeyFiguresCardProps): ReactNode {
  const styles = useStyles();
  const { openSheet } = useSheet();
  const figures = listKeyFigures(insights, useFormatter());

  function toFigure({
    label,
    value,
    previousValue,
    change,
  }: KeyFigure): Figure {
    const summary = `${label}: ${value ?? 'no figure'}`;
    return {
      label,
      value: value ?? '–',
      change,
      accessibilityLabel: change
        ? `${summary}, ${change.accessibilityLabel} from ${previousValue} ${comparisonLabel}`
        : summary,
    };
  }

  return (
    <View>
      <FigureCard figures={figures.map(toFigure)} />
      <Button
        variant="text"
        size="small"
        icon="info"
        label="About these figures"
        onPress={() =>
          openSheet(
            <DefinitionsSheet
              figures={figures}
              comparisonLabel={comparisonLabel}
            />,
          )
        }
        style={styles.button}
      />
    </View>
  );
}
