import { INTEGER_BOUNDS } from '@dayline/core';
import type { ReactNode } from 'react';
import { Stepper } from '@/components/controls/stepper';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { OptionSheet } from '@/components/sheets/option-sheet';
import { useSheet } from '@/hooks/use-sheet';
import { ChangeRow } from './change-row';
import { useSlotLabels } from './use-slot-labels';
import type { SlotPickerState } from './use-slot-picker';

export const MAX_SERVICE_COUNT_WITHOUT_SEARCH = 10;

export function ServiceCard({
  picker,
}: {
  picker: SlotPickerState;
}): ReactNode {
  const { openSheet } = useSheet();
  const { formatTerms } = useSlotLabels();
  const { catalog, service, terms, getTerms, changeSelection } = picker;

  function openServiceSheet(): void {
    openSheet(
      <OptionSheet
        title="Choose a service"
        options={catalog.services.map((option) => ({
          value: option.id,
          label: option.name,
          detail: formatTerms(getTerms(option)),
        }))}
        value={service.id}
        isSearchable={
          catalog.services.length > MAX_SERVICE_COUNT_WITHOUT_SEARCH
        }
        onSelect={(serviceId) => changeSelection({ serviceId })}
      />,
    );
  }

  return (
    <RowGroup>
      <ChangeRow
        icon="scissors"
        subject="service"
        title={terms.serviceName}
        subtitle={formatTerms(terms)}
        onPress={openServiceSheet}
      />
      {picker.canChangePartySize && (
        <Row
          title="Party size"
          subtitle={`Up to ${service.capacity} people`}
          trailing={
            <Stepper
              label="party size"
              value={terms.partySize}
              bounds={{ ...INTEGER_BOUNDS.partySize, max: service.capacity }}
              onChange={(partySize) => changeSelection({ partySize })}
            />
          }
        />
      )}
    </RowGroup>
  );
}
