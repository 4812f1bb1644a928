import { isLastOwner } from '@dayline/core';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { LoadingSheet } from '@/components/sheets/loading-sheet';
import { useLeaveShop, useTeamMembers } from '@/hooks/data/team';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useSheet } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { UpcomingBookingsPreview } from '../bookings/upcoming-bookings-preview';

const TITLE = 'Leave this shop?';

export function LeaveShopSheet(): ReactNode {
  const { role } = useCurrentShop().membership;
  return role === 'owner' ? <OwnerLeaveSheet /> : <ConfirmLeaveSheet />;
}

/** Separate, because the staff role must not request the memberships. */
function OwnerLeaveSheet(): ReactNode {
  const navigation = useStackNavigation();
  const { membership } = useCurrentShop();
  const { closeSheet } = useSheet();
  const query = useTeamMembers();

  if (!query.data)
    return <LoadingSheet title={TITLE} query={query} subject="your team" />;
  if (!isLastOwner(query.data, membership.id)) return <ConfirmLeaveSheet />;
  return (
    <ConfirmSheet
      title="You're the only owner"
      message="A shop needs an owner. Before you leave, transfer it to a colleague or delete it."
      action={{
        variant: 'primary',
        label: 'Transfer or delete',
        onPress() {
          closeSheet();
          navigation.navigate('ManageShop');
        },
      }}
      cancelLabel="Stay"
    />
  );
}

function ConfirmLeaveSheet(): ReactNode {
  const { shop, membership } = useCurrentShop();
  const { staffId } = membership;
  const leaveShop = useLeaveShop();
  const sentences = [
    `You'll lose access to ${shop.name}, and need a new invite to come back.`,
    staffId && 'Any upcoming bookings of yours stay with the shop.',
  ];
  return (
    <ConfirmSheet
      title={TITLE}
      message={sentences.filter(Boolean).join(' ')}
      action={{
        label: 'Leave',
        isLoading: leaveShop.isSaving,
        requiresNetwork: true,
        onPress: () =>
          leaveShop.save(undefined, {
            failureMessage: "Couldn't leave the shop.",
          }),
      }}
      cancelLabel="Stay"
    >
      {staffId && <UpcomingBookingsPreview filter={{ staffId }} />}
    </ConfirmSheet>
  );
}
