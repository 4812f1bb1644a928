import type { NewCalendarFeed } from '@dayline/core';
import type { ReactNode } from 'react';
import { RowIcon } from '@/components/display/icon-circle';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import {
  useCreateCalendarFeed,
  useDeleteCalendarFeed,
} from '@/hooks/data/schedule/calendar-feed';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';

interface NewLinkProps {
  onCreate: (newFeed: NewCalendarFeed) => void;
}

export function ManageRows({ onCreate }: NewLinkProps): ReactNode {
  const { openSheet } = useSheet();
  return (
    <Section title="Manage">
      <RowGroup>
        <Row
          title="Get a new link"
          leading={<RowIcon icon="refresh-cw" tone="indigo" />}
          requiresNetwork
          onPress={() => openSheet(<NewLinkSheet onCreate={onCreate} />)}
        />
        <Row
          title="Turn off"
          leading={<RowIcon icon="power" tone="danger" />}
          requiresNetwork
          onPress={() => openSheet(<TurnOffSheet />)}
        />
      </RowGroup>
    </Section>
  );
}

function NewLinkSheet({ onCreate }: NewLinkProps): ReactNode {
  const { closeSheet } = useSheet();
  const showToast = useShowToast();
  const { save, isSaving } = useCreateCalendarFeed(onCreate);

  function replaceLink(): void {
    save(undefined, {
      onSuccess() {
        closeSheet();
        showToast({
          kind: 'success',
          message: 'Your old link no longer works',
        });
      },
      failureMessage: "Couldn't get a new link.",
    });
  }

  return (
    <ConfirmSheet
      title="Get a new link?"
      message="Calendars that have your old link stop updating. Remove it from them and add the new one."
      action={{
        label: 'Replace link',
        isLoading: isSaving,
        requiresNetwork: true,
        onPress: replaceLink,
      }}
      cancelLabel="Keep my link"
    />
  );
}

function TurnOffSheet(): ReactNode {
  const { closeSheet } = useSheet();
  const showToast = useShowToast();
  const { save, isSaving } = useDeleteCalendarFeed();

  function turnOffFeed(): void {
    save(undefined, {
      onSuccess() {
        closeSheet();
        showToast({ kind: 'success', message: 'Your feed is off' });
      },
      failureMessage: "Couldn't turn off your feed.",
    });
  }

  return (
    <ConfirmSheet
      title="Turn off your feed?"
      message="Your link stops working for good. A calendar may keep showing the bookings it already has until you remove the link from it."
      action={{
        label: 'Turn off feed',
        isLoading: isSaving,
        requiresNetwork: true,
        onPress: turnOffFeed,
      }}
      cancelLabel="Keep it on"
    />
  );
}
