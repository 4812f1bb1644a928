import type { ImportColumn, ImportField } from '@dayline/core';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Notice } from '@/components/feedback/notice';
import { useContentStyle } from '@/components/layout/scroll-content';
import type { ImportReport } from '@/hooks/data/customers/imports';
import { joinWithAnd } from '@/services/join-with-and';
import { assignField, canSupplyField } from '../flow/column-mapping';
import type { StepProps } from '../flow/use-import-flow';
import { ColumnCard } from '../parts/column-card';
import { ContinueFooter } from '../parts/continue-footer';
import { FileCard } from '../parts/file-card';
import { HeaderRowPicker } from '../parts/header-row-picker';
import { StepHeading } from '../parts/step-heading';
import { StepScreen } from '../parts/step-screen';
import { getFieldNoun } from '../wording/fields';
import { useStyles } from './columns-step-styles';

export function ColumnsStep({ flow, step }: StepProps): ReactNode {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const { report } = step;
  const mapping = step.choices.columns ?? report.columns;
  const missingFields = report.missingFields.filter(
    (field) => !(step.isEdited && canSupplyField(mapping, field)),
  );

  function selectField(index: number, field: ImportField | null): void {
    flow.editChoices({ columns: assignField(mapping, index, field) });
  }

  return (
    <StepScreen
      kind={flow.kind}
      footer={
        <>
          {missingFields.length > 0 && !flow.problem && (
            <Notice
              tone="warning"
              icon="alert-triangle"
              title={`Choose a column for the ${joinWithAnd(missingFields.map(getFieldNoun))}`}
            />
          )}
          {/* After an edit, only a dry run can tell what is still missing. */}
          <ContinueFooter
            flow={flow}
            isDisabled={missingFields.length > 0 && !step.isEdited}
          />
        </>
      }
    >
      <FlatList
        data={sortColumns(report)}
        extraData={mapping}
        keyExtractor={({ index }) => String(index)}
        contentContainerStyle={[contentStyle, styles.list]}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <StepHeading
              stage="Columns"
              title="Check the columns"
              message="Tap a column to change what it's imported as."
            />
            {flow.file && (
              <FileCard file={flow.file} onChange={flow.pickFile}>
                <HeaderRowPicker
                  rowNumber={report.headerRowNumber}
                  onSelect={flow.detectColumns}
                />
              </FileCard>
            )}
          </>
        }
        renderItem={({ item: column }) => (
          <ColumnCard
            kind={flow.kind}
            column={{ ...column, field: mapping[column.index]?.field ?? null }}
            onSelectField={(field) => selectField(column.index, field)}
          />
        )}
      />
    </StepScreen>
  );
}

/** Puts first the columns that need the user's attention. It reads `report`, so no card moves during edits. */
function sortColumns({ columns, missingFields }: ImportReport): ImportColumn[] {
  const mappedColumns = columns.filter(({ field }) => field !== null);
  const unmappedColumns = columns.filter(({ field }) => field === null);
  return missingFields.length > 0
    ? [...unmappedColumns, ...mappedColumns]
    : [...mappedColumns, ...unmappedColumns];
}
