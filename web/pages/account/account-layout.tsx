import { hasErrorCode } from '@dayline/core';
import { Check } from 'lucide-react';
import { useEffect, type ReactNode } from 'react';
import { Outlet, useLocation, useParams } from 'react-router';
import { ButtonLink } from '@/components/controls/button';
import { MessagePage } from '@/components/layout/message-page';
import { useBookingQuery } from '@/hooks/data/bookings';
import { startLiveUpdates } from '@/services/live-updates';
import { useSessionStore } from '@/stores/session-store';
import { SignInPage } from '../sign-in/sign-in';
import { BookingNotFoundPage } from './booking-not-found';

/** Signing in happens at the requested address, so a link in an email still leads to its page. */
export default function AccountLayout(): ReactNode {
  const token = useSessionStore((session) => session.token);
  const { bookingId } = useParams();
  const { state } = useLocation();
  useEffect(() => startLiveUpdates(), []);

  if (token === null) {
    return state?.isAccountDeleted ? <AccountDeletedPage /> : <SignInPage />;
  }
  return bookingId ? <BookingOutlet key={token} /> : <Outlet key={token} />;
}

function BookingOutlet(): ReactNode {
  const { error } = useBookingQuery();
  return hasErrorCode(error, 'not_found') ? (
    <BookingNotFoundPage />
  ) : (
    <Outlet />
  );
}

function AccountDeletedPage(): ReactNode {
  return (
    <MessagePage
      icon={Check}
      tone="success"
      title="Your account was deleted"
      message="You can book again at any time, with any email address."
    >
      <ButtonLink to="/">Find a shop</ButtonLink>
    </MessagePage>
  );
}
