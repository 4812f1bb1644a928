import type { Formatter } from '@dayline/core';
import type { IconName } from '@/components/display/icon';
import type { ImportKind, ImportReport } from '@/hooks/data/imports';
import type { Tone } from '@/theme';
import { countChangedRows } from '../flow/import-steps';

const SINGULAR_BY_KIND: Record<ImportKind, string> = {
  customers: 'customer',
  bookings: 'booking',
};

interface Outcome {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** "1 booking" or "1,250 customers" */
export function formatChangedRows(
  report: ImportReport,
  kind: ImportKind,
  formatter: Formatter,
): string {
  const rowCount = countChangedRows(report);
  const noun = rowCount === 1 ? SINGULAR_BY_KIND[kind] : kind;
  return `${formatter.formatNumber(rowCount)} ${noun}`;
}

/** `attemptCount` is 0 where a dry run found nothing to import. */
export function describeOutcome(
  { report, attemptCount }: { report: ImportReport; attemptCount: number },
  kind: ImportKind,
  formatter: Formatter,
): Outcome {
  const hasSkippedRows = report.skippedRows.length > 0;
  if (countChangedRows(report) > 0) {
    return {
      icon: 'check',
      tone: 'primary',
      title: `${formatChangedRows(report, kind, formatter)} imported`,
      message: hasSkippedRows
        ? 'To add the skipped rows, fix them and import the file again. Nothing is added twice.'
        : 'No rows were skipped.',
    };
  }
  if (report.unchangedCount > 0) {
    return {
      icon: 'check',
      tone: 'primary',
      // An attempt whose response was lost has stored the rows.
      title:
        attemptCount > 1
          ? 'Your earlier try went through'
          : 'Nothing new in this file',
      message: hasSkippedRows
        ? `Apart from the skipped rows, these ${kind} are already in Dayline.`
        : `These ${kind} are all in Dayline already.`,
    };
  }
  return {
    icon: 'alert-triangle',
    tone: 'warning',
    title: 'Nothing to import',
    message: hasSkippedRows
      ? 'Every row was skipped, for the reasons below. Fix them and choose the file again.'
      : 'This file has no rows under its column names.',
  };
}
