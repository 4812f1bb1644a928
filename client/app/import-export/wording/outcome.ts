import type { Formatter } from '@dayline/core';
import type { IconName } from '@/components/display/icon';
import type { ImportKind, ImportReport } from '@/hooks/data/customers/imports';
import type { Tone } from '@/theme';
import { countChangedRows } from '../flow/import-steps';
import { needsFix } from './skipped-rows';

const SINGULAR_BY_KIND: Record<ImportKind, string> = {
  customers: 'customer',
  bookings: 'booking',
};

const NO_FAULT_SUMMARY_BY_KIND: Record<ImportKind, string> = {
  customers: 'We only skipped headings and totals.',
  bookings: "We only skipped rows that aren't upcoming bookings.",
};

interface Outcome {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** "1 booking" or "1,250 customers" */
function formatRowCount(
  rowCount: number,
  kind: ImportKind,
  formatter: Formatter,
): string {
  const noun = rowCount === 1 ? SINGULAR_BY_KIND[kind] : kind;
  return `${formatter.formatNumber(rowCount)} ${noun}`;
}

export function formatChangedRows(
  report: ImportReport,
  kind: ImportKind,
  formatter: Formatter,
): string {
  return formatRowCount(countChangedRows(report), kind, formatter);
}

export function describeOutcome(
  report: ImportReport,
  kind: ImportKind,
  formatter: Formatter,
): Outcome {
  const skipSummary = summarizeSkippedRows(report, kind, formatter);
  if (countChangedRows(report) > 0) {
    return {
      icon: 'check',
      tone: 'primary',
      title: `${formatChangedRows(report, kind, formatter)} imported`,
      message: skipSummary ?? 'No rows were skipped.',
    };
  }
  // Also the outcome of a retry after a lost response.
  if (report.unchangedCount > 0) {
    return {
      icon: 'check',
      tone: 'primary',
      title: 'Already in Dayline',
      message: skipSummary ?? "There's nothing more to add from this file.",
    };
  }
  return {
    icon: 'alert-triangle',
    tone: 'warning',
    title: 'Nothing to import',
    message: skipSummary ?? 'This file has no rows under its column names.',
  };
}

function summarizeSkippedRows(
  { skippedRows }: ImportReport,
  kind: ImportKind,
  formatter: Formatter,
): string | null {
  if (skippedRows.length === 0) return null;
  const faultyRowCount = skippedRows.filter(needsFix).length;
  return faultyRowCount > 0
    ? `Fix ${formatRowCount(faultyRowCount, kind, formatter)} from the list below and import the file again. Nothing is added twice.`
    : NO_FAULT_SUMMARY_BY_KIND[kind];
}
