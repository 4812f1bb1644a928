import type { ButtonProps } from '@/components/controls/button';
import { useAddToSchedule } from '@/hooks/data/team';
import { useSheet } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

/** The button that gives a member a staff member, and opens its editor for the choice of services. */
export function useScheduleAction(membershipId: string): ButtonProps {
  const navigation = useStackNavigation();
  const { closeSheet } = useSheet();
  const { save, isSaving } = useAddToSchedule(membershipId);
  return {
    label: 'Add to the schedule',
    isLoading: isSaving,
    requiresNetwork: true,
    onPress: () =>
      save(undefined, {
        onSuccess({ id }) {
          closeSheet();
          navigation.navigate('StaffEditor', { staffId: id });
        },
        failureMessage: "Couldn't add to the schedule.",
      }),
  };
}
