import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { TimezoneNote } from '@/components/display/timezone-note';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useHardwareBack } from '@/hooks/device/use-hardware-back';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { ChoiceSummary } from './choice-summary';
import { CustomerFields } from './customer-fields';
import type { CustomerPickerState } from './customer-picker/use-customer-picker';
import type { SlotChoice } from './slot-picker/custom-time';

interface CustomerStepProps {
  choice: SlotChoice;
  customerPicker: CustomerPickerState;
  isSaving: boolean;
  /** Whether the form opened at this step, which then has no earlier one. */
  isFirstStep: boolean;
  onChangeTime: () => void;
  onSubmit: () => void;
}

export function CustomerStep({
  choice,
  customerPicker,
  isSaving,
  isFirstStep,
  onChangeTime,
  onSubmit,
}: CustomerStepProps): ReactNode {
  const { form } = customerPicker;
  const navigation = useStackNavigation();
  const goBack = isFirstStep ? navigation.goBack : onChangeTime;
  useHardwareBack(goBack);
  return (
    <Screen
      header={
        <StackHeader
          title="New booking"
          leading={isFirstStep ? 'close' : 'back'}
          onLeadingPress={goBack}
        />
      }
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
        <ChoiceSummary choice={choice} onChange={onChangeTime} />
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
