import type { CustomerProfile } from '@dayline/core';
import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/notice';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useSetCustomerBlocked } from '@/hooks/data/customers/customers';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';

/** Blocks `customer`, or unblocks one who is blocked. */
export function BlockSheet({
  customer,
}: {
  customer: CustomerProfile;
}): ReactNode {
  const { id, name, blocked } = customer;
  const { closeSheet } = useSheet();
  const showToast = useShowToast();
  const { save, isSaving } = useSetCustomerBlocked(id);
  const verb = blocked ? 'Unblock' : 'Block';

  function toggleBlock(): void {
    save(!blocked, {
      onSuccess() {
        closeSheet();
        showToast({
          kind: 'success',
          message: blocked ? 'Customer unblocked' : 'Customer blocked',
        });
      },
      // The profile underneath explains it.
      onRefusal: { not_found: closeSheet },
      failureMessage: `Couldn't ${verb.toLowerCase()} this customer.`,
    });
  }

  return (
    <ConfirmSheet
      title={`${verb} this customer?`}
      message={
        blocked
          ? `${name} will be able to book online again.`
          : `${name}, and anyone using their phone number or email, will be asked to contact you instead of booking online. Their bookings stay, and your team can still book them.`
      }
      action={{
        variant: blocked ? 'primary' : 'danger',
        label: `${verb} customer`,
        isLoading: isSaving,
        requiresNetwork: true,
        onPress: toggleBlock,
      }}
      cancelLabel={blocked ? 'Keep blocked' : "Don't block"}
    />
  );
}

export function BlockedNotice({
  customer,
}: {
  customer: CustomerProfile;
}): ReactNode {
  const { openSheet } = useSheet();
  return (
    <Notice
      tone="danger"
      icon="slash"
      title="Blocked from booking online"
      message="Your team can still book them."
      onPress={() => openSheet(<BlockSheet customer={customer} />)}
    />
  );
}
