import { formatCount, messageClassSchema } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import { TextField } from '@/components/forms/text-field';
import { Sheet } from '@/components/sheets/sheet';
import { useSheetDiscardGuard } from '@/components/sheets/use-sheet-discard-guard';
import { useMessageClass } from '@/hooks/data/bookings/classes';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { submitForm, useZodForm } from '@/hooks/use-zod-form';
import { listUnreachable, type ClassProps } from '../scheduled-class';
import { UnreachableList, UnreachedSheet } from './unreachable-list';

const formSchema = messageClassSchema.pick({ text: true });

export function MessageClassSheet({
  scheduledClass: { key, attendees },
}: ClassProps): ReactNode {
  const { closeSheet } = useSheet();
  const showToast = useShowToast();
  const { save, isSaving } = useMessageClass(key);
  const form = useZodForm(formSchema, { text: '' });
  const draft = useWatch({ control: form.control, name: 'text' }).trim();
  const [isSent, setIsSent] = useState(false);
  const unreachable = listUnreachable(attendees);
  const reachableCount = attendees.length - unreachable.length;
  const dismissSheet = useSheetDiscardGuard(draft !== '' && !isSent);

  function submit(): void {
    submitForm(form, ({ text }) =>
      save(text, {
        failureMessage: "Couldn't send. Your message is still here.",
        onSuccess: reportSuccess,
        onRetry: submit,
      }),
    );
  }

  function reportSuccess(): void {
    if (unreachable.length > 0) {
      setIsSent(true);
    } else {
      closeSheet();
      showToast({ kind: 'success', message: 'Message sent' });
    }
  }

  if (isSent) {
    return (
      <UnreachedSheet
        title="Message sent"
        bookings={unreachable}
        draft={draft}
      />
    );
  }
  return (
    <Sheet
      title="Message everyone"
      onDismiss={dismissSheet}
      footer={
        reachableCount > 0 && (
          <Button
            label={`Send to ${formatCount(reachableCount, 'person', 'people')}`}
            isDisabled={draft === ''}
            isLoading={isSaving}
            requiresNetwork
            onPress={submit}
          />
        )
      }
    >
      <TextField
        control={form.control}
        name="text"
        label="Message"
        placeholder="What should the class know?"
        hint={
          reachableCount > 0
            ? "Each person gets it in their own conversation, and can't see the others."
            : 'Write it once, then text it to each person.'
        }
        autoCapitalize="sentences"
        multiline
      />
      {unreachable.length > 0 && (
        <UnreachableList bookings={unreachable} draft={draft} />
      )}
    </Sheet>
  );
}
