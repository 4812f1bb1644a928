import type { ReactNode } from 'react';
import { ButtonPair } from '@/components/controls/button-pair';
import { Avatar } from '@/components/display/avatar';
import { Row } from '@/components/layout/row';
import { Sheet } from '@/components/sheets/sheet';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import type { ColumnStaff } from '../../layout/columns';

interface FreeTimeSheetProps {
  member: ColumnStaff;
  startAt: string;
  onClose: () => void;
}

/** Offers to book or block the time that was tapped. */
export function FreeTimeSheet({
  member,
  startAt,
  onClose,
}: FreeTimeSheetProps): ReactNode {
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const { today } = useNow();
  const { closeSheet } = useSheet();

  function dismissSheet(): void {
    onClose();
    closeSheet();
  }

  function openEditor(screen: 'NewBooking' | 'TimeBlockEditor'): void {
    dismissSheet();
    navigation.navigate(screen, { staffId: member.id, startAt });
  }

  return (
    <Sheet
      title={formatter.formatDateTime(startAt, today)}
      onDismiss={dismissSheet}
      footer={
        <ButtonPair
          size="large"
          leading={{
            label: 'Block time',
            icon: 'slash',
            variant: 'outline',
            onPress: () => openEditor('TimeBlockEditor'),
          }}
          trailing={{
            label: 'New booking',
            icon: 'plus',
            onPress: () => openEditor('NewBooking'),
          }}
        />
      }
    >
      <Row
        title={member.displayName}
        subtitle={
          isOnline ? undefined : 'Reconnect to book or block this time.'
        }
        leading={
          <Avatar
            name={member.displayName}
            photoId={member.photoId}
            size={36}
          />
        }
      />
    </Sheet>
  );
}
