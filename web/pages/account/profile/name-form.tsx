import { updateUserSchema } from '@dayline/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { TextField } from '@/components/controls/text-field';
import { ErrorNotice } from '@/components/feedback/notice';
import { DiscardGuard } from '@/components/layout/discard-guard';
import { useUpdateUser } from '@/hooks/data/account';
import { useZodForm } from '@/hooks/use-zod-form';
import styles from './name-form.module.css';

export function NameForm({ displayName }: { displayName: string }): ReactNode {
  const updateUser = useUpdateUser();
  const { register, handleSubmit, reset, formState } = useZodForm(
    updateUserSchema,
    { displayName },
  );
  const { isDirty, errors } = formState;
  const saveName = handleSubmit((request) =>
    updateUser.mutate(request, {
      onSuccess: (user) => reset({ displayName: user.displayName }),
    }),
  );

  return (
    <form noValidate onSubmit={saveName} className={styles.form}>
      <TextField
        label="Name"
        autoComplete="name"
        enterKeyHint="done"
        hint={
          updateUser.isSuccess && !isDirty
            ? 'Your name was saved.'
            : 'We fill this in when you book.'
        }
        error={errors.displayName?.message}
        {...register('displayName')}
      />
      <ErrorNotice error={updateUser.error} />
      <Button
        type="submit"
        variant={isDirty ? 'primary' : 'tinted'}
        size="small"
        requiresNetwork
        isBusy={updateUser.isPending}
        className={styles.submit}
      >
        Save name
      </Button>
      {isDirty && <DiscardGuard subject="your new name" />}
    </form>
  );
}
