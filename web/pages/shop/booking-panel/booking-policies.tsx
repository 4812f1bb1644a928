import { formatCount } from '@dayline/core';
import { CalendarX, CircleCheck, Hourglass, Wallet } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePublicPage } from '@/hooks/data/shop-page';
import { IconLine } from '../icon-line';
import styles from './booking-policies.module.css';

export function BookingPolicies(): ReactNode {
  const { confirmMode, cancelCutoffHours } = usePublicPage().bookingSettings;
  return (
    <div className={styles.policies}>
      {confirmMode === 'auto' ? (
        <IconLine icon={CircleCheck}>Confirmed instantly</IconLine>
      ) : (
        <IconLine icon={Hourglass}>The shop confirms each request</IconLine>
      )}
      <IconLine icon={Wallet}>Pay at the shop</IconLine>
      <IconLine icon={CalendarX}>
        {cancelCutoffHours === 0
          ? 'Cancel online until it starts'
          : `Cancel online up to ${formatCount(cancelCutoffHours, 'hour')} before`}
      </IconLine>
    </div>
  );
}
