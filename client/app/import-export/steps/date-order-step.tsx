import type { DateOrder } from '@dayline/core';
import type { ReactNode } from 'react';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { ScrollContent } from '@/components/layout/scroll-content';
import { OptionRow } from '@/components/sheets/option-row';
import { useFormatter } from '@/hooks/use-formatter';
import type { AmbiguousDate } from '../flow/import-steps';
import type { StepProps } from '../flow/use-import-flow';
import { ContinueFooter } from '../parts/continue-footer';
import { StepHeading } from '../parts/step-heading';
import { StepScreen } from '../parts/step-screen';
import { useStyles } from './date-order-step-styles';

export function DateOrderStep({
  flow,
  step,
  example,
}: StepProps & { example: AmbiguousDate }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const readings: { dateOrder: DateOrder; date: string; detail: string }[] = [
    {
      dateOrder: 'day_first',
      date: example.dayFirst,
      detail: 'The day comes first',
    },
    {
      dateOrder: 'month_first',
      date: example.monthFirst,
      detail: 'The month comes first',
    },
  ];

  return (
    <StepScreen
      kind={flow.kind}
      footer={
        <ContinueFooter flow={flow} isDisabled={!step.choices.dateOrder} />
      }
    >
      <ScrollContent>
        <StepHeading
          stage="Columns"
          title="Which date is this?"
          message="Your dates can be read in two ways. Your answer applies to the whole file."
        />
        <Card style={styles.example}>
          <Text variant="caption" align="center">
            Row {example.rowNumber} of your file
          </Text>
          <Text variant="title" align="center" isDense>
            {example.text}
          </Text>
        </Card>
        <Card role="radiogroup" style={styles.readings}>
          {readings.map(({ dateOrder, date, detail }) => (
            <OptionRow
              key={dateOrder}
              role="radio"
              label={formatter.formatDate(date, 'mediumWithYear')}
              detail={detail}
              isSelected={dateOrder === step.choices.dateOrder}
              onPress={() => flow.editChoices({ dateOrder })}
            />
          ))}
        </Card>
      </ScrollContent>
    </StepScreen>
  );
}
