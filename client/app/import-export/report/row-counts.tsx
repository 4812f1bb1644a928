import type { ReactNode } from 'react';
import { FigureCard, type Figure } from '@/components/display/figure-card';
import { Notice } from '@/components/feedback/notice';
import type { ImportKind, ImportReport } from '@/hooks/data/customers/imports';
import { useFormatter } from '@/hooks/use-formatter';
import { joinWithAnd } from '@/services/join-with-and';

interface RowCountsProps {
  kind: ImportKind;
  report: ImportReport;
}

/** Accounts for every row of the file, those of other sheets included. */
export function RowCounts({ kind, report }: RowCountsProps): ReactNode {
  const formatter = useFormatter();
  const sheetNames = (report.ignoredSheetNames ?? []).map(
    (name) => `“${name}”`,
  );

  function createFigure(label: string, rowCount: number): Figure {
    return { label, value: formatter.formatNumber(rowCount) };
  }

  return (
    <>
      <FigureCard
        figures={[
          createFigure('New', report.createdCount),
          // An import never changes a booking.
          ...(kind === 'customers'
            ? [createFigure('Updated', report.updatedCount)]
            : []),
          createFigure('Already here', report.unchangedCount),
          createFigure('Skipped', report.skippedRows.length),
        ]}
      />
      {sheetNames.length > 0 && (
        <Notice
          tone="warning"
          icon="layers"
          title="Only one sheet is imported"
          message={`We left out ${joinWithAnd(sheetNames)}. To import another sheet, save it as a file of its own.`}
        />
      )}
    </>
  );
}
