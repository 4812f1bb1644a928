import { isActiveStatus } from '@dayline/core';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/controls/icon-button';
import { useActionMenu } from '@/components/sheets/use-action-menu';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import type { ClassProps } from '../scheduled-class';
import { CancelClassSheet, CancelEmptyClassSheet } from './cancel-class-sheet';

/** Renders nothing when cancelling would change nothing. */
export function ClassMenuButton({ scheduledClass }: ClassProps): ReactNode {
  const showActionMenu = useActionMenu();
  const { openSheet } = useSheet();
  const { nowMs } = useNow();
  const { key, attendees, isBookable, conflictCauses } = scheduledClass;
  const hasActiveBookings = attendees.some(({ status }) =>
    isActiveStatus(status),
  );
  const takesBookings =
    isBookable &&
    conflictCauses.length === 0 &&
    nowMs < Date.parse(key.startAt);
  if (!hasActiveBookings && !takesBookings) return null;

  const CancelSheet = hasActiveBookings
    ? CancelClassSheet
    : CancelEmptyClassSheet;
  return (
    <IconButton
      icon="more-horizontal"
      label="More actions"
      requiresNetwork
      onPress={() =>
        showActionMenu([
          {
            label: 'Cancel class',
            icon: 'slash',
            isDestructive: true,
            onPress: () =>
              openSheet(<CancelSheet scheduledClass={scheduledClass} />),
          },
        ])
      }
    />
  );
}
