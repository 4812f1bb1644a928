import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { ScrollContent } from '@/components/layout/scroll-content';
import type { ImportFlow } from '../flow/use-import-flow';
import { FileCard } from '../parts/file-card';
import { FileGuide } from '../parts/file-guide';
import { ProblemNotice } from '../parts/problem-notice';
import { StepHeading } from '../parts/step-heading';
import { StepScreen } from '../parts/step-screen';
import { MAX_ROW_COUNT_TEXT, MAX_SIZE_TEXT } from '../wording/problems';

export function FileStep({ flow }: { flow: ImportFlow }): ReactNode {
  const { kind, file, problem } = flow;
  return (
    <StepScreen
      kind={kind}
      footer={
        <>
          {problem?.canRetry && (
            <Button
              label="Try again"
              isDisabled={flow.isPicking}
              requiresNetwork
              onPress={flow.detectColumns}
            />
          )}
          <Button
            label={file ? 'Choose another file' : 'Choose file'}
            variant={problem?.canRetry ? 'outline' : 'primary'}
            isLoading={flow.isPicking}
            requiresNetwork
            onPress={flow.pickFile}
          />
        </>
      }
    >
      {/* A new problem starts at the top, where its notice is. */}
      <ScrollContent key={problem?.title}>
        <StepHeading
          stage="File"
          title={`Bring your ${kind}`}
          message="Export them from your old booking app or a spreadsheet, then choose that file."
        />
        {problem && <ProblemNotice problem={problem} />}
        {file ? <FileCard file={file} /> : <FileGuide kind={kind} />}
        <Text variant="caption" align="center">
          CSV or Excel (.xlsx), up to {MAX_SIZE_TEXT} and {MAX_ROW_COUNT_TEXT}
        </Text>
      </ScrollContent>
    </StepScreen>
  );
}
