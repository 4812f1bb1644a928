import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { useFormatter } from '@/hooks/use-formatter';
import type { StepProps } from '../flow/use-import-flow';
import { ProblemNotice } from '../parts/problem-notice';
import { StepHeading } from '../parts/step-heading';
import { StepScreen } from '../parts/step-screen';
import { PreviewRows } from '../report/preview-rows';
import { RowCounts } from '../report/row-counts';
import { RowIssueList } from '../report/row-issue-list';
import { formatChangedRows } from '../wording/outcome';

export function PreviewStep({ flow, step }: StepProps): ReactNode {
  const formatter = useFormatter();
  const { kind, problem } = flow;
  const { report } = step;
  return (
    <StepScreen
      kind={kind}
      footer={
        <Button
          label={`Import ${formatChangedRows(report, kind, formatter)}`}
          requiresNetwork
          onPress={flow.startImport}
        />
      }
    >
      <RowIssueList report={report} skippedTitle="Rows to skip">
        <StepHeading
          stage="Preview"
          title="Ready to import"
          message="Check that we've read your file correctly."
        />
        {problem && <ProblemNotice problem={problem} />}
        <RowCounts kind={kind} report={report} />
        <PreviewRows rows={report.previewRows} />
      </RowIssueList>
    </StepScreen>
  );
}
