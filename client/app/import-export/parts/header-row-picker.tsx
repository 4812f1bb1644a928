import type { ReactNode } from 'react';
import { Row } from '@/components/layout/row';
import { OptionSheet, type Option } from '@/components/sheets/option-sheet';
import { useSheet } from '@/hooks/use-sheet';

/** How many rows past the current header are offered. */
const LATER_ROW_COUNT = 5;

interface HeaderRowPickerProps {
  /** 0 for a file with no header. */
  rowNumber: number;
  onSelect: (rowNumber: number) => void;
}

export function HeaderRowPicker({
  rowNumber,
  onSelect,
}: HeaderRowPickerProps): ReactNode {
  const { openSheet } = useSheet();

  function openRowSheet(): void {
    const optionCount = rowNumber + LATER_ROW_COUNT + 1;
    openSheet(
      <OptionSheet
        title="Which row has the column names?"
        options={Array.from({ length: optionCount }, (_, value) =>
          createOption(value),
        )}
        value={rowNumber}
        onSelect={(value) => value !== rowNumber && onSelect(value)}
      />,
    );
  }

  return (
    <Row
      title="Column names"
      value={createOption(rowNumber).label}
      requiresNetwork
      onPress={openRowSheet}
    />
  );
}

function createOption(rowNumber: number): Option<number> {
  return {
    value: rowNumber,
    label: rowNumber === 0 ? 'None' : `Row ${rowNumber}`,
    detail: `The import starts at row ${rowNumber + 1}`,
  };
}
