import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { TimezoneNote } from '@/components/display/timezone-note';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ChoiceSummary } from './choice-summary';
import { CustomerFields } from './customer-fields';
import type { CustomerPickerState } from './customer-picker/use-customer-picker';
import type { SlotChoice } from './slot-picker/use-slot-picker';
import { useHardwareBack } from '@/hooks/use-hardware-back';

interface CustomerStepProps {
  choice: SlotChoice;
  customerPicker: CustomerPickerState;
  isSaving: boolean;
  onBack: () => void;
  onSubmit: () => void;
}

export function CustomerStep({
  choice,
  customerPicker,
  isSaving,
  onBack,
  onSubmit,
}: CustomerStepProps): ReactNode {
  const { form } = customerPicker;
  useHardwareBack(onBack);
  return (
    <Screen
      header={<StackHeader title="New booking" onLeadingPress={onBack} />}
      footer={
        <Button
          label="Save booking"
          isLoading={isSaving}
          requiresNetwork
          onPress={onSubmit}
        />
      }
    >
      <ScrollContent isForm>
        <ChoiceSummary choice={choice} onChange={onBack} />
        <TimezoneNote />
        <CustomerFields
          control={form.control}
          picker={customerPicker}
          autoFocus={form.getValues('customerName') === ''}
        />
      </ScrollContent>
    </Screen>
  );
}
