import { useId, type ReactNode } from 'react';
import { Navigate, useLocation } from 'react-router';
import { Button } from '@/components/controls/button';
import { DetailList } from '@/components/display/detail-list';
import { useIsSignedIn } from '@/hooks/data/account';
import { useAccountDetails } from '@/hooks/data/booking-flow';
import { usePublicPage } from '@/hooks/data/shop-page';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasOpenAttempt } from '@/stores/booking-draft-store';
import { CodeForm } from '../../sign-in/code-form';
import { SendCodeError } from '../../sign-in/send-code-error';
import {
  getStepPath,
  getTotalPriceMinor,
  type CompleteChoice,
} from '../choice';
import { ChoiceRows } from '../choice-rows';
import { StepPage } from '../step-page';
import { SummaryFooter } from '../summary-footer';
import { useChoiceSlots } from '../use-choice';
import { BookingTerms } from './booking-terms';
import { DetailsForm } from './details-form';
import { EarlierBookingDialog } from './earlier-booking-dialog';
import { SubmissionError } from './submission-error';
import { useSubmission } from './use-submission';
import styles from './details-page.module.css';

export function DetailsPage({ choice }: { choice: CompleteChoice }): ReactNode {
  const { shop, bookingSettings } = usePublicPage();
  const { pathname, search } = useLocation();
  const formatter = useFormatter(shop.timezone);
  const formId = useId();
  const submission = useSubmission(choice);
  const { isStartLost } = useChoiceSlots(choice);
  const hasOpenAttempt = useHasOpenAttempt(shop.id);
  const isSignedIn = useIsSignedIn();
  const accountQuery = useAccountDetails({
    enabled: isSignedIn && !submission.codeEmail,
  });
  const submitLabel =
    bookingSettings.confirmMode === 'auto' ? 'Confirm booking' : 'Send request';

  if (submission.codeEmail) {
    // A link to the current address replaces its history entry, which drops `codeEmail`.
    return (
      <StepPage
        step="details"
        title="Enter your code"
        backPath={pathname + search}
        choice={choice}
      >
        <CodeForm
          email={submission.codeEmail}
          submitLabel={submitLabel}
          isFinishing={submission.isBusy}
          onSignedIn={submission.finishCodeStep}
          onChangeEmail={submission.closeCodeStep}
        />
      </StepPage>
    );
  }
  // During an attempt, the customer's own booking may be what took the time.
  if (isStartLost && !hasOpenAttempt && !submission.isBusy) {
    return <Navigate to={getStepPath(shop.slug, 'time', choice)} replace />;
  }

  return (
    <StepPage
      step="details"
      title="Your details"
      backPath={getStepPath(shop.slug, 'time', choice)}
      choice={choice}
      footer={
        <>
          <SubmissionError error={submission.bookingError} />
          <SendCodeError error={submission.sendCodeError} />
          <SummaryFooter
            serviceName={choice.service.name}
            price={formatter.formatPrice(
              getTotalPriceMinor(choice),
              shop.currency,
            )}
            detail="Nothing to pay now"
          >
            <Button
              type="submit"
              form={formId}
              disabled={isSignedIn && !accountQuery.data}
              isBusy={submission.isBusy}
              requiresNetwork
            >
              {submitLabel}
            </Button>
          </SummaryFooter>
        </>
      }
    >
      <div className={styles.phoneOnly}>
        <DetailList>
          <ChoiceRows choice={choice} />
        </DetailList>
      </div>
      <DetailsForm
        id={formId}
        accountQuery={isSignedIn ? accountQuery : null}
        onSubmit={submission.submitDetails}
      />
      <BookingTerms choice={choice} />
      {submission.earlierBooking && (
        <EarlierBookingDialog
          booking={submission.earlierBooking}
          submission={submission}
        />
      )}
    </StepPage>
  );
}
