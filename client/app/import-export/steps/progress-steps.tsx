import type { ReactNode } from 'react';
import { ScrollContent } from '@/components/layout/scroll-content';
import type { ImportReport } from '@/hooks/data/customers/imports';
import { useFormatter } from '@/hooks/use-formatter';
import type { PickedFile } from '@/services/dependencies';
import type { ImportFlow } from '../flow/use-import-flow';
import { ColumnsSkeleton } from '../parts/column-card';
import { FileCard } from '../parts/file-card';
import { StepHeading } from '../parts/step-heading';
import { StepScreen } from '../parts/step-screen';
import { UploadStatus } from '../parts/upload-status';
import { formatChangedRows } from '../wording/outcome';

interface ProgressStepProps {
  flow: ImportFlow;
  file: PickedFile;
}

export function ReadingStep({ flow, file }: ProgressStepProps): ReactNode {
  return (
    <StepScreen kind={flow.kind}>
      <ScrollContent>
        <StepHeading
          stage="Columns"
          title="Reading your file"
          message="Nothing is saved until you say so."
        />
        <FileCard file={file}>
          <UploadStatus
            progress={flow.uploadProgress}
            processingLabel="Finding the columns"
          />
        </FileCard>
        <ColumnsSkeleton />
      </ScrollContent>
    </StepScreen>
  );
}

export function ImportingStep({
  flow,
  file,
  report,
}: ProgressStepProps & { report: ImportReport }): ReactNode {
  const formatter = useFormatter();
  return (
    <StepScreen kind={flow.kind}>
      <ScrollContent>
        <StepHeading
          stage="Import"
          title={`Importing ${formatChangedRows(report, flow.kind, formatter)}`}
          message="Keep Dayline open until this is done."
        />
        <FileCard file={file}>
          <UploadStatus
            progress={flow.uploadProgress}
            processingLabel={`Saving your ${flow.kind}`}
          />
        </FileCard>
      </ScrollContent>
    </StepScreen>
  );
}
