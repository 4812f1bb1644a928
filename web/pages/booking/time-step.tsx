import { formatDuration, formatSeatsLeft } from '@dayline/core';
import type { ReactNode } from 'react';
import { Navigate, useLocation, useNavigate } from 'react-router';
import { Button } from '@/components/controls/button';
import { Stepper } from '@/components/controls/stepper';
import { usePublicPage } from '@/hooks/data/shop-page';
import { useFormatter } from '@/hooks/use-formatter';
import { getNewBookingPath } from '@/navigation/paths';
import {
  getStepPath,
  getTotalPriceMinor,
  offersAnyone,
  type Choice,
} from './choice';
import { SlotPicker } from './slot-picker/slot-picker';
import { StepPage } from './step-page';
import { SummaryFooter } from './summary-footer';
import { ChoiceNotice } from './time/choice-notice';
import { StaffChips } from './time/staff-chips';
import { useChoice, useChoiceSlots } from './use-choice';

export default function TimeStep(): ReactNode {
  const { search } = useLocation();
  const choice = useChoice();
  if (!choice)
    return <Navigate to={{ pathname: '../services', search }} replace />;
  return <TimePage choice={choice} />;
}

function TimePage({ choice }: { choice: Choice }): ReactNode {
  const { shop } = usePublicPage();
  const formatter = useFormatter(shop.timezone);
  const navigate = useNavigate();
  const picker = useChoiceSlots(choice);
  const { service, staffMember } = choice;
  const unitPrice = formatter.formatPrice(service.priceMinor, shop.currency);
  const totalPrice = formatter.formatPrice(
    getTotalPriceMinor(choice),
    shop.currency,
  );
  const { seatCount } = picker;
  const partyLimit =
    seatCount === null
      ? `up to ${service.capacity}`
      : formatSeatsLeft(seatCount);
  // A service's only staff member is no preference that should narrow the list of services.
  const preferredStaffId = offersAnyone(service) ? staffMember?.id : undefined;

  function changeChoice(changes: Partial<Choice>): void {
    const path = getStepPath(shop.slug, 'time', { ...choice, ...changes });
    void navigate(path, {
      replace: true,
      preventScrollReset: true,
      flushSync: true,
    });
  }

  return (
    <StepPage
      step="time"
      title="Choose a time"
      backPath={getNewBookingPath(shop.slug, { staffId: preferredStaffId })}
      choice={{ ...choice, startAt: picker.startAt }}
      footer={
        <>
          <ChoiceNotice choice={choice} isStartLost={picker.isStartLost} />
          <SummaryFooter
            serviceName={service.name}
            price={totalPrice}
            detail={
              picker.startAt
                ? formatter.formatDateTime(picker.startAt, picker.today)
                : formatDuration(service.durationMin)
            }
          >
            <Button
              disabled={!picker.startAt}
              onClick={() =>
                void navigate(getStepPath(shop.slug, 'details', choice))
              }
            >
              Continue
            </Button>
          </SummaryFooter>
        </>
      }
    >
      <StaffChips
        choice={choice}
        onChange={(staffMember) => changeChoice({ staffMember, startAt: null })}
      />
      {service.capacity > 1 && (
        <Stepper
          label="How many people"
          hint={`${unitPrice} each, ${partyLimit}`}
          value={choice.partySize}
          min={1}
          max={seatCount ?? service.capacity}
          onChange={(partySize) =>
            changeChoice({ partySize, startAt: picker.startAt })
          }
        />
      )}
      <SlotPicker
        picker={picker}
        staffName={staffMember?.displayName}
        partySize={choice.partySize}
        showsSeats={service.capacity > 1}
        onChange={changeChoice}
      />
    </StepPage>
  );
}
