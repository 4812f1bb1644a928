import type { BookingImportResult } from '@dayline/core';
import type {
  ImportChoices,
  ImportReport,
} from '@/hooks/data/customers/imports';

export type AmbiguousDate = NonNullable<BookingImportResult['ambiguousDate']>;

interface StepData {
  report: ImportReport;
  choices: ImportChoices;
  /** Whether `choices` have changed since the dry run that gave `report`. */
  isEdited: boolean;
}

/** A step after the choice of a file. */
export type ImportStep = StepData &
  (
    | { name: 'columns' | 'preview' | 'result' }
    | { name: 'dateOrder'; ambiguousDate: AmbiguousDate }
  );

export function countChangedRows(report: ImportReport): number {
  return report.createdCount + report.updatedCount;
}

/** Tells whether `step` is the columns step, with a field or a header row that the user has set. */
export function hasChosenColumns(step: ImportStep | undefined): boolean {
  if (step?.name !== 'columns') return false;
  const { columns, headerRowNumber } = step.choices;
  return columns !== undefined || headerRowNumber !== undefined;
}

export function createColumnsStep(
  report: ImportReport,
  choices: ImportChoices,
): ImportStep {
  return { name: 'columns', report, choices, isEdited: false };
}

/** Returns the stack of `steps` after Continue, given the dry run of `choices`. */
export function advanceSteps(
  steps: ImportStep[],
  report: ImportReport,
  choices: ImportChoices,
): ImportStep[] {
  const step = createColumnsStep(report, choices);
  if (report.missingFields.length > 0) return [step];
  if ('ambiguousDate' in report && report.ambiguousDate) {
    const { ambiguousDate } = report;
    return [...steps, { ...step, name: 'dateOrder', ambiguousDate }];
  }
  const name = countChangedRows(report) > 0 ? 'preview' : 'result';
  return [...steps, { ...step, name }];
}
