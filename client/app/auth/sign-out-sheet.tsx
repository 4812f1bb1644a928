import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useSignOut } from '@/hooks/data/account';

export function SignOutSheet(): ReactNode {
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      title="Sign out?"
      message="Your shops and bookings stay safe. To come back, you'll need a new code by email."
      action={{
        label: 'Sign out',
        isLoading: signOut.isSaving,
        onPress: () => signOut.save(),
      }}
      cancelLabel="Stay signed in"
    />
  );
}
