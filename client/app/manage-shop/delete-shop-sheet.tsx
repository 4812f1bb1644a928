import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { TextInput } from '@/components/controls/text-input';
import { Text } from '@/components/display/text';
import { FieldFrame } from '@/components/forms/field-frame';
import { LoadingSheet } from '@/components/sheets/loading-sheet';
import { Sheet } from '@/components/sheets/sheet';
import { useHasUpcomingBookings } from '@/hooks/data/bookings/bookings';
import { useDeleteShop } from '@/hooks/data/team';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useColors } from '@/theme';
import { StillBookedSheet } from '../shop/still-booked-sheet';
import { matchesShopName } from './name-confirmation';
import { useUnpublishAction } from './use-unpublish-action';

const TITLE = 'Delete this shop?';
const NAME_LABEL = "Type the shop's name to confirm";

export function DeleteShopSheet(): ReactNode {
  const query = useHasUpcomingBookings({});
  if (query.data === undefined)
    return <LoadingSheet title={TITLE} query={query} subject="your bookings" />;
  return query.data ? <BlockedDeleteSheet /> : <ConfirmDeleteSheet />;
}

function ConfirmDeleteSheet(): ReactNode {
  const colors = useColors();
  const { name } = useCurrentShop().shop;
  const deleteShop = useDeleteShop();
  const [typedName, setTypedName] = useState('');

  function submitDeletion(): void {
    deleteShop.save(undefined, { failureMessage: "Couldn't delete the shop." });
  }

  return (
    <Sheet
      title={TITLE}
      footer={
        <Button
          variant="danger"
          label="Delete for good"
          isDisabled={!matchesShopName(typedName, name)}
          isLoading={deleteShop.isSaving}
          requiresNetwork
          onPress={submitDeletion}
        />
      }
    >
      <Text color={colors.body}>
        <Text weight="semibold">{name}</Text> will be deleted with its booking
        history, services, photos and reviews. Your whole team will lose access.
      </Text>
      <FieldFrame label={NAME_LABEL}>
        <TextInput
          aria-label={NAME_LABEL}
          value={typedName}
          onChangeText={setTypedName}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </FieldFrame>
    </Sheet>
  );
}

function BlockedDeleteSheet(): ReactNode {
  const { status } = useCurrentShop().shop;
  const unpublishAction = useUnpublishAction();
  return (
    <StillBookedSheet
      title="This shop is still booked"
      message="Cancel or finish these bookings before you delete it."
      filter={{}}
      stopAction={status === 'published' ? unpublishAction : null}
      cancelLabel="Keep shop"
    />
  );
}
