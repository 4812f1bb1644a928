import { formatCount, type Service } from '@dayline/core';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { LoadingSheet } from '@/components/sheets/loading-sheet';
import { useHasUpcomingBookings } from '@/hooks/data/bookings/bookings';
import { usePhotos } from '@/hooks/data/photos';
import { useDeleteService, useSetServiceActive } from '@/hooks/data/services';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { StillBookedSheet } from '../shop/still-booked-sheet';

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
  if (bookingsQuery.data) return <BlockedDeleteSheet service={service} />;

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

function BlockedDeleteSheet({ service }: { service: Service }): ReactNode {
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

  const stopAction = {
    label: 'Turn off service',
    isLoading: setServiceActive.isSaving,
    onPress: deactivateService,
  };
  return (
    <StillBookedSheet
      title="This service is still booked"
      message={`Move or cancel these bookings before you delete ${service.name}.`}
      filter={{ serviceId: service.id }}
      stopAction={service.active ? stopAction : null}
      cancelLabel="Keep service"
    />
  );
}
