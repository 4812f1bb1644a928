import { useSearchParams } from 'react-router';
import { usePublicPage } from '@/hooks/data/shop-page';
import { usePublicSlotSource } from '@/hooks/data/slots';
import { parseChoice, type Choice } from './choice';
import {
  useSlotPicker,
  type SlotPickerState,
} from './slot-picker/use-slot-picker';

export function useChoice(): Choice | null {
  const [query] = useSearchParams();
  return parseChoice(query, usePublicPage());
}

/** Loads the free times for `choice`. */
export function useChoiceSlots(choice: Choice): SlotPickerState {
  const source = usePublicSlotSource({
    serviceId: choice.service.id,
    staffId: choice.staffMember?.id,
    partySize: choice.partySize,
  });
  return useSlotPicker(source, usePublicPage(), choice);
}
