import type { Service, StaffMember } from '@dayline/core';
import { useMemo, type ReactNode } from 'react';
import { UNSENT_PHOTO_WORDING, useAddPhoto } from '@/app/photos/use-add-photo';
import { Button } from '@/components/controls/button';
import type { QueryFreshness } from '@/components/feedback/stale-data-banner';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useSaveService } from '@/hooks/data/services';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { submitForm, useStoredValues, useZodForm } from '@/hooks/use-zod-form';
import { DeleteServiceSheet } from './delete-service-sheet';
import { ServiceFields } from './service-fields';
import {
  createServiceFormSchema,
  getNewServiceValues,
  getServiceValues,
} from './service-form-schema';
import { NewServicePhotos, ServicePhotos } from './service-photos';

interface ServiceFormProps {
  header: ReactNode;
  /** Undefined until a new service is saved. */
  service: Service | undefined;
  staff: StaffMember[];
  query: QueryFreshness;
  continuesToHours: boolean;
}

export function ServiceForm({
  header,
  service,
  staff,
  query,
  continuesToHours,
}: ServiceFormProps): ReactNode {
  const { currency } = useCurrentShop().shop;
  const navigation = useStackNavigation();
  const { openSheet } = useSheet();
  const showToast = useShowToast();
  const saveService = useSaveService(service);
  const storedValues = useMemo(
    () => service && getServiceValues(service, currency),
    [service, currency],
  );
  const form = useZodForm(
    createServiceFormSchema(currency, service?.startTimes),
    storedValues ?? getNewServiceValues(staff),
  );
  useStoredValues(form, storedValues);
  const addPhotoFlow = useAddPhoto({ kind: 'service', targetId: service?.id });
  const hasUnsentPhoto = addPhotoFlow.pendingUpload !== null;
  const { isDirty } = form.formState;
  const { allowLeaving } = useDiscardGuard(
    isDirty || hasUnsentPhoto,
    isDirty ? undefined : UNSENT_PHOTO_WORDING,
  );

  function submit({ closesEditor }: { closesEditor: boolean }): void {
    submitForm(form, (request) =>
      saveService.save(request, {
        onSuccess: (savedService) => {
          showToast({ kind: 'success', message: 'Service saved' });
          if (!closesEditor) {
            continueEditing(savedService);
          } else if (continuesToHours) {
            openHours();
          } else {
            closeEditor();
          }
        },
        onRetry: () => submit({ closesEditor }),
      }),
    );
  }

  function continueEditing(savedService: Service): void {
    form.reset(getServiceValues(savedService, currency));
    navigation.setParams({ serviceId: savedService.id });
  }

  function closeEditor(): void {
    allowLeaving();
    navigation.goBack();
  }

  function openHours(): void {
    allowLeaving();
    navigation.replace('Hours');
  }

  function finishDeletion(): void {
    showToast({ kind: 'success', message: 'Service deleted' });
    closeEditor();
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={continuesToHours ? 'Save and continue' : 'Save'}
          isLoading={saveService.isSaving}
          requiresNetwork
          onPress={() => submit({ closesEditor: !hasUnsentPhoto })}
        />
      }
      query={query}
    >
      <ScrollContent isForm>
        <ServiceFields control={form.control} service={service} staff={staff} />
        {service ? (
          <>
            <ServicePhotos serviceId={service.id} addPhotoFlow={addPhotoFlow} />
            <Button
              variant="dangerTinted"
              size="small"
              icon="trash-2"
              label="Delete service"
              requiresNetwork
              onPress={() =>
                openSheet(
                  <DeleteServiceSheet
                    service={service}
                    onDeleted={finishDeletion}
                  />,
                )
              }
            />
          </>
        ) : (
          <NewServicePhotos
            isSaving={saveService.isSaving}
            onSave={() => submit({ closesEditor: false })}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
