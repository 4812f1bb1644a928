import type { User } from '@dayline/core';
import { type ReactNode } from 'react';
import { Switch } from '@/components/controls/switch';
import { RowIcon } from '@/components/display/icon-circle';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { useSaveEmailNotifications } from '@/hooks/data/account';
import { usePushStatus } from '@/hooks/data/push';
import { useScaledWindowSize } from '@/hooks/device/use-scaled-window-size';
import { useSavedSwitch } from '@/hooks/saving/use-saved-switch';
import { usePushSwitch } from './use-push-switch';

/** In a narrower window, the text needs the icon's space. */
const MIN_WIDTH_WITH_ICON = 340;

/** `user` is undefined until it has loaded. */
export function NotificationsSection({
  user,
}: {
  user: User | undefined;
}): ReactNode {
  return (
    <Section title="Notifications">
      <RowGroup>
        <PushRow />
        {user && <EmailRow user={user} />}
      </RowGroup>
    </Section>
  );
}

function PushRow(): ReactNode {
  const status = usePushStatus();
  const { changePush, isSaving } = usePushSwitch();
  return (
    <SwitchRow
      title="Push notifications"
      subtitle={
        status === 'blocked'
          ? "Not allowed in this phone's Settings"
          : 'Bookings, messages and reviews, on this phone'
      }
      leading={
        status === 'blocked' ? (
          <RowIcon icon="bell-off" tone="warning" />
        ) : (
          <RowIcon icon="bell" />
        )
      }
      savedValue={status === 'on'}
      isSaving={isSaving}
      onChange={changePush}
    />
  );
}

function EmailRow({ user }: { user: User }): ReactNode {
  const { save, isSaving } = useSaveEmailNotifications();
  return (
    <SwitchRow
      title="Email"
      subtitle="Bookings, unread messages and reviews"
      leading={<RowIcon icon="mail" tone="blue" />}
      savedValue={user.emailNotifications}
      isSaving={isSaving}
      onChange={(isOn) =>
        save(isOn, {
          failureMessage: `Couldn't turn ${isOn ? 'on' : 'off'} emails.`,
        })
      }
    />
  );
}

interface SwitchRowProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  savedValue: boolean;
  isSaving: boolean;
  onChange: (value: boolean) => void;
}

function SwitchRow({
  leading,
  savedValue,
  isSaving,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const { width } = useScaledWindowSize();
  const savedSwitch = useSavedSwitch({
    savedValue,
    isSaving,
    saveValue: onChange,
  });
  return (
    <Row
      {...rowProps}
      leading={width >= MIN_WIDTH_WITH_ICON && leading}
      trailing={<Switch label={rowProps.title} {...savedSwitch} />}
    />
  );
}
