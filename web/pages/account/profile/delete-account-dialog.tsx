import { CalendarX, History, Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { DetailList, DetailRow } from '@/components/display/detail-list';
import { ConfirmDialog } from '@/components/layout/confirm-dialog';
import { useDeleteAccount } from '@/hooks/data/account';
import { SETTINGS_PATH } from '@/navigation/paths';

export function DeleteAccountDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const navigate = useNavigate();
  const deleteAccount = useDeleteAccount(() =>
    navigate(SETTINGS_PATH, {
      replace: true,
      // The state must render before the session ends, or Sign in would flash.
      flushSync: true,
      state: { isAccountDeleted: true },
    }),
  );
  return (
    <ConfirmDialog
      title="Delete your account?"
      confirmLabel="Delete account"
      cancelLabel="Keep account"
      mutation={deleteAccount}
      onClose={onClose}
    >
      <p>This can't be undone.</p>
      <DetailList>
        <DetailRow icon={CalendarX} title="Upcoming bookings are cancelled">
          Open requests are withdrawn too.
        </DetailRow>
        <DetailRow icon={History} title="You lose your history">
          Shops keep your past bookings, messages and reviews.
        </DetailRow>
        <DetailRow icon={Users} title="You leave any shop you work in">
          The Dayline app uses this account too.
        </DetailRow>
      </DetailList>
    </ConfirmDialog>
  );
}
