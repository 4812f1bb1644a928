import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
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
          message="This is what your file will add to Dayline."
        />
        {problem && <ProblemNotice problem={problem} />}
        {!problem && step.attemptCount > 0 && (
          <Notice
            tone="warning"
            icon="alert-triangle"
            title="The import may not have finished"
            message="It's safe to try again. Nothing is added twice."
          />
        )}
        <RowCounts kind={kind} report={report} />
        <PreviewRows rows={report.previewRows} />
      </RowIssueList>
    </StepScreen>
  );
}
