import { hasErrorCode } from '@dayline/core';
import { BellOff, Check, Unlink } from 'lucide-react';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { Button, ButtonLink } from '@/components/controls/button';
import { ErrorNotice } from '@/components/feedback/notice';
import { MessagePage } from '@/components/layout/message-page';
import { useUnsubscribe } from '@/hooks/data/account';
import { SETTINGS_PATH } from '@/navigation/paths';
import styles from './unsubscribe.module.css';

/** Mail scanners open links, so only the button unsubscribes. */
export default function UnsubscribePage(): ReactNode {
  return (
    <div aria-live="polite">
      <UnsubscribeStep />
    </div>
  );
}

function UnsubscribeStep(): ReactNode {
  const { token = '' } = useParams();
  const { mutate, isPending, isSuccess, error } = useUnsubscribe();
  const settingsLink = (
    <ButtonLink to={SETTINGS_PATH} variant="tinted">
      Open settings
    </ButtonLink>
  );

  if (isSuccess) {
    return (
      <MessagePage
        icon={Check}
        tone="success"
        title="You're unsubscribed"
        message="We won't send you reminders or review invitations. You can turn them back on in your settings."
      >
        {settingsLink}
      </MessagePage>
    );
  }
  if (hasErrorCode(error, 'not_found')) {
    return (
      <MessagePage
        icon={Unlink}
        tone="neutral"
        title="This link doesn't work"
        message="It may be incomplete or out of date. You can turn these emails off in your settings."
      >
        {settingsLink}
      </MessagePage>
    );
  }
  return (
    <MessagePage
      icon={BellOff}
      title="Stop reminder and review emails?"
      message="You'll still get emails about changes to your bookings and messages from a shop."
    >
      <div className={styles.actions}>
        <ErrorNotice error={error} />
        <Button
          requiresNetwork
          isBusy={isPending}
          onClick={() => mutate(token)}
        >
          Unsubscribe
        </Button>
      </div>
    </MessagePage>
  );
}
