import { updatePhotoSchema, type PublicPhoto } from '@dayline/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { TextField } from '@/components/forms/text-field';
import { Sheet } from '@/components/sheets/sheet';
import { useSheetDiscardGuard } from '@/components/sheets/use-sheet-discard-guard';
import { useUpdatePhoto } from '@/hooks/data/photos';
import { useSheet } from '@/hooks/use-sheet';
import { submitForm, useZodForm } from '@/hooks/use-zod-form';

export function CaptionSheet({ photo }: { photo: PublicPhoto }): ReactNode {
  const { closeSheet } = useSheet();
  const updatePhoto = useUpdatePhoto(photo.id);
  const form = useZodForm(updatePhotoSchema, { caption: photo.caption });
  const dismissSheet = useSheetDiscardGuard(form.formState.isDirty);

  function saveCaption(): void {
    submitForm(form, (request) =>
      updatePhoto.save(request, {
        onSuccess: closeSheet,
        onRetry: saveCaption,
      }),
    );
  }

  return (
    <Sheet
      title={photo.caption ? 'Edit caption' : 'Add a caption'}
      onDismiss={dismissSheet}
      footer={
        <Button
          label="Save caption"
          isLoading={updatePhoto.isSaving}
          requiresNetwork
          onPress={saveCaption}
        />
      }
    >
      <TextField
        control={form.control}
        name="caption"
        label="Caption"
        hint="Customers see it under the photo."
        isOptional
        autoFocus
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={saveCaption}
      />
    </Sheet>
  );
}
