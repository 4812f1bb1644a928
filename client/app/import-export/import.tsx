import type { ReactNode } from 'react';
import type { ScreenProps } from '@/navigation/types';
import { useImportFlow } from './flow/use-import-flow';
import { ColumnsStep } from './steps/columns-step';
import { DateOrderStep } from './steps/date-order-step';
import { FileStep } from './steps/file-step';
import { PreviewStep } from './steps/preview-step';
import { ImportingStep, ReadingStep } from './steps/progress-steps';
import { ResultStep } from './steps/result-step';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  const flow = useImportFlow(route.params.kind);
  const { file, step } = flow;

  if (!step) {
    return file && flow.isChecking ? (
      <ReadingStep flow={flow} file={file} />
    ) : (
      <FileStep flow={flow} />
    );
  }
  if (file && flow.isImporting) {
    return <ImportingStep flow={flow} file={file} report={step.report} />;
  }
  switch (step.name) {
    case 'columns':
      return <ColumnsStep flow={flow} step={step} />;
    case 'dateOrder':
      return (
        <DateOrderStep flow={flow} step={step} example={step.ambiguousDate} />
      );
    case 'preview':
      return <PreviewStep flow={flow} step={step} />;
    case 'result':
      return <ResultStep flow={flow} step={step} />;
  }
}
