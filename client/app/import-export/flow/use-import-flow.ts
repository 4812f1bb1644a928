import { IMPORT_LIMITS } from '@dayline/core';
import { useState } from 'react';
import {
  useImporter,
  type ImportChoices,
  type ImportKind,
  type ImportReport,
} from '@/hooks/data/customers/imports';
import { useCancellableTask } from '@/hooks/use-cancellable-task';
import { useFormatter } from '@/hooks/use-formatter';
import { useRuntime } from '@/hooks/use-runtime';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import type { PickedFile } from '@/services/dependencies';
import { describeOutcome } from '../wording/outcome';
import {
  describeImportError,
  PICKER_PROBLEM,
  TOO_LARGE_PROBLEM,
  type ImportProblem,
} from '../wording/problems';
import {
  advanceSteps,
  createColumnsStep,
  hasChosenColumns,
  type ImportStep,
} from './import-steps';
import { useLeaveGuards } from './use-leave-guards';

export interface ImportFlow {
  kind: ImportKind;
  file: PickedFile | null;
  /** Undefined until a file has been read. */
  step: ImportStep | undefined;
  problem: ImportProblem | null;
  isPicking: boolean;
  isChecking: boolean;
  isImporting: boolean;
  uploadProgress: number;
  pickFile: () => void;
  /** Detects the columns of `file` again; with no `headerRowNumber`, the header too. */
  detectColumns: (headerRowNumber?: number) => void;
  editChoices: (changes: ImportChoices) => void;
  openNextStep: () => void;
  startImport: () => void;
}

export interface StepProps {
  flow: ImportFlow;
  step: ImportStep;
}

export function useImportFlow(kind: ImportKind): ImportFlow {
  const { files, toastStore } = useRuntime();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [steps, setSteps] = useState<ImportStep[]>([]);
  const [problem, setProblem] = useState<ImportProblem | null>(null);
  const picker = useCancellableTask(() => files.pickSpreadsheet());
  const { dryRun, importAction, uploadProgress } = useImporter({
    kind,
    currentFile: file,
    onImported: useToastWhenUnfocused(kind),
  });
  const step = steps.at(-1);
  useLeaveGuards({
    isImporting: importAction.isSaving,
    canStepBack: dryRun.isPending || Boolean(file && step),
    discardsColumns: !dryRun.isPending && hasChosenColumns(step),
    onStepBack: stepBack,
  });

  /** Also drops the dry run and the problem of the previous `steps`. */
  function showSteps(newSteps: ImportStep[]): void {
    dryRun.cancel();
    setProblem(null);
    setSteps(newSteps);
  }

  function showError(error: unknown): void {
    setProblem(describeImportError(error));
  }

  function stepBack(): void {
    // Retry in a failed import's toast would send choices that no longer apply.
    const { toast, dismissToast } = toastStore.getState();
    dismissToast(toast);
    const remainingSteps = dryRun.isPending ? steps : steps.slice(0, -1);
    showSteps(remainingSteps);
    if (remainingSteps.length === 0) setFile(null);
  }

  function readColumns(pickedFile: PickedFile, choices: ImportChoices): void {
    dryRun.start(
      { file: pickedFile, choices },
      {
        onSuccess: (report) => setSteps([createColumnsStep(report, choices)]),
        onError: showError,
      },
    );
  }

  function pickFile(): void {
    picker.start(undefined, {
      onSuccess(pickedFile) {
        if (!pickedFile) return;
        setFile(pickedFile);
        showSteps([]);
        if (pickedFile.byteCount > IMPORT_LIMITS.maxBytes) {
          setProblem(TOO_LARGE_PROBLEM);
        } else {
          readColumns(pickedFile, {});
        }
      },
      onError() {
        setFile(null);
        showSteps([]);
        setProblem(PICKER_PROBLEM);
      },
    });
  }

  function detectColumns(headerRowNumber?: number): void {
    if (!file) return;
    showSteps(steps);
    readColumns(file, { headerRowNumber });
  }

  function editChoices(changes: ImportChoices): void {
    if (!step) return;
    const choices = { ...step.choices, ...changes };
    showSteps([...steps.slice(0, -1), { ...step, choices, isEdited: true }]);
  }

  function openNextStep(): void {
    if (!file || !step) return;
    const { choices } = step;
    const onSuccess = (report: ImportReport): void =>
      setSteps(advanceSteps(steps, report, choices));
    setProblem(null);
    if (step.isEdited) {
      dryRun.start({ file, choices }, { onSuccess, onError: showError });
    } else {
      onSuccess(step.report);
    }
  }

  function startImport(): void {
    if (!file || !step) return;
    setProblem(null);
    importAction.save(
      { file, choices: step.choices },
      {
        onSuccess(report) {
          setFile(null);
          setSteps([{ ...step, name: 'result', report }]);
        },
        onRefusal: { invalid_file: showError, payload_too_large: showError },
        failureMessage: "Couldn't finish the import. It's safe to try again.",
      },
    );
  }

  return {
    kind,
    file,
    step,
    problem,
    isPicking: picker.isPending,
    isChecking: dryRun.isPending,
    isImporting: importAction.isSaving,
    uploadProgress,
    pickFile,
    detectColumns,
    editChoices,
    openNextStep,
    startImport,
  };
}

/** Returns the function that reports a finished import to a user who has left its screen. */
function useToastWhenUnfocused(
  kind: ImportKind,
): (report: ImportReport) => void {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const showToast = useShowToast();
  return (report) => {
    if (navigation.isFocused()) return;
    const { title } = describeOutcome(report, kind, formatter);
    const skippedCount = report.skippedRows.length;
    showToast({
      kind: 'success',
      message:
        skippedCount > 0
          ? `${title}, ${formatter.formatNumber(skippedCount)} skipped`
          : title,
    });
  };
}
