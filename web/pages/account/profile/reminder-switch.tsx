import { useId, type ReactNode } from 'react';
import { ErrorNotice } from '@/components/feedback/notice';
import { useUpdateUser } from '@/hooks/data/account';
import { useIsOnline } from '@/hooks/use-is-online';
import styles from './reminder-switch.module.css';

export function ReminderSwitch({ isOn }: { isOn: boolean }): ReactNode {
  const { mutate, isPending, variables, error } = useUpdateUser();
  const isOnline = useIsOnline();
  const hintId = useId();
  return (
    <>
      <div>
        <label className={styles.label}>
          Reminder and review emails
          <input
            type="checkbox"
            role="switch"
            aria-describedby={hintId}
            checked={isPending ? variables.reminderEmails : isOn}
            disabled={!isOnline}
            onChange={({ target }) =>
              mutate({ reminderEmails: target.checked })
            }
            className={styles.switch}
          />
        </label>
        <p id={hintId} className={styles.hint}>
          A reminder the day before a visit, and an invitation to review it. You
          always get emails about changes to your bookings.
        </p>
      </div>
      <ErrorNotice error={error} />
    </>
  );
}
