import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { useFormatter } from '@/hooks/use-formatter';
import type { ImportFlow } from '../flow/use-import-flow';
import { ProblemNotice } from './problem-notice';

interface ContinueFooterProps {
  flow: ImportFlow;
  isDisabled: boolean;
}

/** Continue, with the progress or the failure of a dry run. */
export function ContinueFooter({
  flow,
  isDisabled,
}: ContinueFooterProps): ReactNode {
  const formatter = useFormatter();
  const progressLabel =
    flow.uploadProgress < 1
      ? `Uploading ${formatter.formatPercent(flow.uploadProgress)}`
      : 'Checking your file';
  return (
    <>
      {flow.problem && <ProblemNotice problem={flow.problem} />}
      <Button
        label={flow.isChecking ? progressLabel : 'Continue'}
        isDisabled={isDisabled && !flow.isChecking}
        isLoading={flow.isChecking}
        requiresNetwork
        onPress={flow.openNextStep}
      />
    </>
  );
}
