import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { useFormatter } from '@/hooks/use-formatter';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { countChangedRows } from '../flow/import-steps';
import type { StepProps } from '../flow/use-import-flow';
import { NextImports } from '../parts/next-imports';
import { StepScreen } from '../parts/step-screen';
import { useAnnouncement } from '../parts/use-announcement';
import { RowCounts } from '../report/row-counts';
import { RowIssueList } from '../report/row-issue-list';
import { describeOutcome } from '../wording/outcome';

const TAB_BY_KIND = { customers: 'Customers', bookings: 'Bookings' } as const;

export function ResultStep({ flow, step }: StepProps): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const { kind } = flow;
  const { report } = step;
  const outcome = describeOutcome(report, kind, formatter);
  const hasStoredRows = countChangedRows(report) + report.unchangedCount > 0;
  useAnnouncement(outcome.title);

  return (
    <StepScreen
      kind={kind}
      footer={
        hasStoredRows ? (
          <Button
            label={`View ${kind}`}
            onPress={() =>
              navigation.popTo('Tabs', { screen: TAB_BY_KIND[kind] })
            }
          />
        ) : (
          <Button
            label="Choose another file"
            isLoading={flow.isPicking}
            requiresNetwork
            onPress={flow.pickFile}
          />
        )
      }
    >
      <RowIssueList
        report={report}
        skippedTitle="Skipped rows"
        footer={hasStoredRows ? <NextImports flow={flow} /> : null}
      >
        <EmptyState {...outcome} />
        <RowCounts kind={kind} report={report} />
      </RowIssueList>
    </StepScreen>
  );
}
