import {
  getBookingPath,
  hasErrorCode,
  type CustomerBooking,
} from '@dayline/core';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { useIsSignedIn } from '@/hooks/data/account';
import { isSlotRefusal, useCreateBooking } from '@/hooks/data/booking-flow';
import { usePublicPage } from '@/hooks/data/shop-page';
import { useSendCode } from '@/hooks/data/sign-in';
import {
  closeAttempt,
  completeDraft,
  getTypedDetails,
  storeTypedDetails,
  type TypedDetails,
} from '@/stores/booking-draft-store';
import { useCodeEmail } from '../../sign-in/use-code-email';
import { getStepPath, type CompleteChoice } from '../choice';
import { detailsSchema, matchesRequest } from './booking-request';

export interface Submission {
  /** Set while the code step is open. */
  codeEmail: string | null;
  isBusy: boolean;
  bookingError: Error | null;
  sendCodeError: Error | null;
  /** What a request with a lost response booked, if the latest request differs from it. */
  earlierBooking: CustomerBooking | null;
  /** Books, or first sends a code if nobody is signed in. */
  submitDetails: (details: TypedDetails) => void;
  /** Books with the submitted details, once the code has started a session. */
  finishCodeStep: () => void;
  sendSecondBooking: () => void;
  openBooking: (booking: CustomerBooking) => Promise<void>;
  dismissEarlierBooking: () => void;
  closeCodeStep: () => void;
}

/** Leads from the submitted details, through the code where one is needed, to the booking's page. */
export function useSubmission(choice: CompleteChoice): Submission {
  const { shop } = usePublicPage();
  const navigate = useNavigate();
  const isSignedIn = useIsSignedIn();
  const { codeEmail, setCodeEmail } = useCodeEmail();
  // Keeps the code step on screen while its booking is being sent.
  const [verifiedEmail, setVerifiedEmail] = useState<string | null>(null);
  const sendCode = useSendCode();
  const createBooking = useCreateBooking(shop.id);

  function requestCode(email: string): void {
    createBooking.reset();
    sendCode.mutate(email, { onSuccess: () => setCodeEmail(email) });
  }

  function submitDetails(details: TypedDetails): void {
    storeTypedDetails(shop.id, details);
    if (isSignedIn) sendBooking();
    else requestCode(details.email);
  }

  function sendBooking(): void {
    const { data: details } = detailsSchema.safeParse(getTypedDetails(shop.id));
    // A restored tab can have its history but not its storage.
    if (!details) return setVerifiedEmail(null);

    const { email, ...customer } = details;
    const request = {
      ...customer,
      serviceId: choice.service.id,
      staffId: choice.staffMember?.id,
      partySize: choice.partySize,
      startAt: choice.startAt,
    };
    createBooking.mutate(request, {
      onSuccess(booking) {
        if (matchesRequest(booking, request)) void openBooking(booking);
        else setVerifiedEmail(null);
      },
      onError(error) {
        if (isSlotRefusal(error)) {
          void navigate(getStepPath(shop.slug, 'time', choice), {
            replace: true,
          });
          return;
        }
        setVerifiedEmail(null);
        if (hasErrorCode(error, 'unauthenticated')) requestCode(email);
      },
    });
  }

  function finishCodeStep(): void {
    setVerifiedEmail(codeEmail);
    setCodeEmail(null);
    sendBooking();
  }

  function sendSecondBooking(): void {
    closeAttempt(shop.id);
    sendBooking();
  }

  // The draft goes last, so that a reload during the navigation still has the `clientId`.
  async function openBooking({ id, startAt }: CustomerBooking): Promise<void> {
    await navigate(getBookingPath(id), {
      replace: true,
      state: { isNew: true },
      flushSync: true,
    });
    completeDraft(shop.id, startAt);
  }

  const { data: booking, variables: request } = createBooking;
  const isBooked = booking !== undefined && matchesRequest(booking, request);
  const isBusy = sendCode.isPending || createBooking.isPending || isBooked;

  return {
    codeEmail: isSignedIn ? verifiedEmail : codeEmail,
    isBusy,
    bookingError: createBooking.error,
    sendCodeError: isSignedIn ? null : sendCode.error,
    earlierBooking: booking && !isBooked ? booking : null,
    submitDetails,
    finishCodeStep,
    sendSecondBooking,
    openBooking,
    dismissEarlierBooking: createBooking.reset,
    closeCodeStep: () => setCodeEmail(null),
  };
}
