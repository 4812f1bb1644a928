import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { TextAreaField, TextField } from '@/components/controls/text-field';
import { QueryView } from '@/components/feedback/query-view';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { usePublicPage } from '@/hooks/data/shop-page';
import { useZodForm } from '@/hooks/use-zod-form';
import {
  getTypedDetails,
  storeTypedDetails,
  type TypedDetails,
} from '@/stores/booking-draft-store';
import { EmailField } from '../../sign-in/email-field';
import { AccountRow } from './account-row';
import { detailsSchema } from './booking-request';
import styles from './details-form.module.css';

interface FormProps {
  /** For the `form` attribute of the submit button, which is in the page's footer. */
  id: string;
  onSubmit: (details: TypedDetails) => void;
}

interface DetailsFormProps extends FormProps {
  /** Null while nobody is signed in. */
  accountQuery: UseQueryResult<TypedDetails> | null;
}

export function DetailsForm({
  accountQuery,
  ...props
}: DetailsFormProps): ReactNode {
  if (!accountQuery) return <Form {...props} />;
  return (
    <QueryView
      query={accountQuery}
      subject="your details"
      skeleton={
        <Skeleton className={styles.form}>
          <SkeletonBlock height={60} />
          <SkeletonBlock height={78} />
          <SkeletonBlock height={78} />
        </Skeleton>
      }
    >
      {(account) => <Form account={account} {...props} />}
    </QueryView>
  );
}

function Form({
  id,
  account,
  onSubmit,
}: FormProps & { account?: TypedDetails }): ReactNode {
  const { shop, bookingSettings } = usePublicPage();
  const typedDetails = getTypedDetails(shop.id);
  const {
    register,
    handleSubmit,
    getValues,
    formState: { errors },
  } = useZodForm(detailsSchema, {
    customerName: '',
    ...account,
    ...typedDetails,
    email: account?.email ?? typedDetails?.email ?? '',
  });

  return (
    <form
      id={id}
      noValidate
      onChange={() => storeTypedDetails(shop.id, getValues())}
      onSubmit={handleSubmit(onSubmit)}
      className={styles.form}
    >
      {account && <AccountRow email={account.email} />}
      <div className={styles.pair}>
        <TextField
          label="Name"
          autoComplete="name"
          autoCapitalize="words"
          error={errors.customerName?.message}
          {...register('customerName')}
        />
        <TextField
          label="Phone"
          type="tel"
          autoComplete="tel"
          isOptional
          error={errors.customerPhone?.message}
          {...register('customerPhone')}
        />
      </div>
      {!account && (
        <EmailField
          hint="We'll send a code here to finish your booking."
          error={errors.email?.message}
          {...register('email')}
        />
      )}
      {bookingSettings.notePrompt && (
        <TextAreaField
          label={bookingSettings.notePrompt}
          isOptional
          error={errors.note?.message}
          {...register('note')}
        />
      )}
    </form>
  );
}
