import {
  getBookingPath,
  getCancelRefusal,
  getRescheduleRefusal,
  type CustomerBooking,
} from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { Button, ButtonLink } from '@/components/controls/button';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { getForeignTimezoneName } from '@/services/timezone-name';
import { CancelDialog, getCancelWording } from './cancel-dialog';
import { describeChangePolicy } from './describe-change-policy';
import styles from './change-actions.module.css';

/** Reschedule and Cancel, as far as they are allowed, for a pending or confirmed booking. */
export function ChangeActions({
  booking,
}: {
  booking: CustomerBooking;
}): ReactNode {
  const { timezone } = booking.shop;
  const { nowMs } = useNow(timezone);
  const formatter = useFormatter(timezone);
  const timezoneName = getForeignTimezoneName(timezone);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <div className={styles.buttons}>
        {!getRescheduleRefusal(booking, nowMs) && (
          <ButtonLink
            to={getBookingPath(booking.id, 'reschedule')}
            variant="outline"
            size="small"
          >
            Reschedule
          </ButtonLink>
        )}
        {!getCancelRefusal(booking, nowMs) && (
          <Button
            variant="dangerOutline"
            size="small"
            requiresNetwork
            onClick={() => setIsDialogOpen(true)}
          >
            {getCancelWording(booking).confirmLabel}
          </Button>
        )}
      </div>
      <p className={styles.policy}>
        {describeChangePolicy(booking, { nowMs, formatter, timezoneName })}
      </p>
      {isDialogOpen && (
        <CancelDialog
          booking={booking}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
