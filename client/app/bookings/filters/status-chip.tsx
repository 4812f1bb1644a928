import { BOOKING_STATUSES, type BookingStatus } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Chip } from '@/components/choices/chip';
import { APPEARANCE_BY_STATUS } from '@/components/display/status-badge';
import { OptionRow } from '@/components/sheets/option-row';
import { Sheet } from '@/components/sheets/sheet';
import { useSheet } from '@/hooks/use-sheet';

interface StatusFilterProps {
  statuses: BookingStatus[];
  onChange: (statuses: BookingStatus[]) => void;
}

export function StatusChip({
  statuses,
  onChange,
}: StatusFilterProps): ReactNode {
  const { openSheet } = useSheet();
  return (
    <Chip
      role="button"
      label={getChipLabel(statuses)}
      isSelected={statuses.length > 0}
      onPress={() =>
        openSheet(<StatusSheet statuses={statuses} onChange={onChange} />)
      }
    />
  );
}

function StatusSheet({ statuses, onChange }: StatusFilterProps): ReactNode {
  const { closeSheet } = useSheet();
  const [selection, setSelection] = useState(statuses);

  function toggleStatus(status: BookingStatus): void {
    setSelection(
      selection.includes(status)
        ? selection.filter((selectedStatus) => selectedStatus !== status)
        : [...selection, status],
    );
  }

  function applySelection(): void {
    closeSheet();
    onChange(selection);
  }

  return (
    <Sheet
      title="Status"
      footer={<Button label="Show bookings" onPress={applySelection} />}
    >
      <View>
        <OptionRow
          role="checkbox"
          label="Any status"
          isSelected={selection.length === 0}
          onPress={() => setSelection([])}
        />
        {BOOKING_STATUSES.map((status) => (
          <OptionRow
            key={status}
            role="checkbox"
            label={getStatusLabel(status)}
            isSelected={selection.includes(status)}
            onPress={() => toggleStatus(status)}
          />
        ))}
      </View>
    </Sheet>
  );
}

function getChipLabel(statuses: BookingStatus[]): string {
  if (statuses.length > 1) return `${statuses.length} statuses`;
  return statuses[0] ? getStatusLabel(statuses[0]) : 'Status';
}

/** A badge reads Cancelled for both cancellations; the filter tells them apart. */
function getStatusLabel(status: BookingStatus): string {
  if (status === 'cancelled_by_shop') return 'Cancelled by shop';
  if (status === 'cancelled_by_customer') return 'Cancelled by customer';
  return APPEARANCE_BY_STATUS[status].label;
}
