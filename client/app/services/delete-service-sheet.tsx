import { formatCount, type Service } from '@dayline/core';
import type { ReactNode } from 'react';
import { UpcomingBookingsPreview } from '@/app/bookings/upcoming-bookings-preview';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { LoadingSheet } from '@/components/sheets/loading-sheet';
import { Sheet } from '@/components/sheets/sheet';
import { useHasUpcomingBookings } from '@/hooks/data/bookings/bookings';
import { usePhotos } from '@/hooks/data/photos';
import { useDeleteService, useSetServiceActive } from '@/hooks/data/services';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { useColors } from '@/theme';

const TITLE = 'Delete this service?';

interface DeleteServiceSheetProps {
  service: Service;
  onDeleted: () => void;
}

export function DeleteServiceSheet({
  service,
  onDeleted,
}: DeleteServiceSheetProps): ReactNode {
  const deleteService = useDeleteService();
  const { data: photos = [] } = usePhotos('service', service.id);
  const bookingsQuery = useHasUpcomingBookings({ serviceId: service.id });
  if (bookingsQuery.data === undefined)
    return (
      <LoadingSheet
        title={TITLE}
        query={bookingsQuery}
        subject="the bookings"
      />
    );
  if (bookingsQuery.data) return <FutureBookingsSheet service={service} />;

  const subject =
    photos.length === 0
      ? service.name
      : `${service.name} and its ${formatCount(photos.length, 'photo')}`;
  return (
    <ConfirmSheet
      title={TITLE}
      message={`${subject} will be deleted for good. Past bookings stay in your history.`}
      action={{
        label: 'Delete service',
        isLoading: deleteService.isSaving,
        requiresNetwork: true,
        onPress: () =>
          deleteService.save(service.id, {
            onSuccess: onDeleted,
            onRefusal: { not_found: onDeleted },
            failureMessage: "Couldn't delete the service.",
          }),
      }}
      cancelLabel="Keep service"
    />
  );
}

function FutureBookingsSheet({ service }: { service: Service }): ReactNode {
  const colors = useColors();
  const setServiceActive = useSetServiceActive(service.id);
  const { closeSheet } = useSheet();
  const showToast = useShowToast();

  function deactivateService(): void {
    setServiceActive.save(false, {
      onSuccess: () => {
        closeSheet();
        showToast({ kind: 'success', message: 'Service turned off' });
      },
      failureMessage: "Couldn't turn off the service.",
    });
  }

  return (
    <Sheet
      title="This service is still booked"
      footer={
        <>
          {service.active && (
            <Button
              label="Turn off service"
              isLoading={setServiceActive.isSaving}
              requiresNetwork
              onPress={deactivateService}
            />
          )}
          <Button variant="outline" label="Keep service" onPress={closeSheet} />
        </>
      }
    >
      <Text color={colors.body}>
        {service.name} has upcoming bookings. Move or cancel them before you
        delete it.
        {service.active &&
          ' Until then, you can turn it off to stop new bookings.'}
      </Text>
      <UpcomingBookingsPreview filter={{ serviceId: service.id }} />
    </Sheet>
  );
}
