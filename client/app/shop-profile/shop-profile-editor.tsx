import { shopProfileSchema, type ShopProfile } from '@dayline/core';
import { useMemo, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useUpdateShop } from '@/hooks/data/shops';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useShowToast } from '@/hooks/use-show-toast';
import { submitForm, useStoredValues, useZodForm } from '@/hooks/use-zod-form';
import type { ScreenProps } from '@/navigation/types';
import { ShopProfileFields } from './shop-profile-fields';

export function ShopProfileEditorScreen({
  navigation,
}: ScreenProps<'ShopProfileEditor'>): ReactNode {
  const { shop } = useCurrentShop();
  const showToast = useShowToast();
  const updateShop = useUpdateShop(shop);
  const storedValues = useMemo(
    () => ({ ...shop, phone: shop.phone ?? '' }),
    [shop],
  );
  const form = useZodForm(shopProfileSchema, storedValues);
  useStoredValues(form, storedValues);
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function showFieldError(name: keyof ShopProfile, message: string): void {
    form.setError(name, { message }, { shouldFocus: true });
  }

  function submitProfile(): void {
    submitForm(form, (profile) =>
      updateShop.save(profile, {
        onSuccess() {
          allowLeaving();
          navigation.goBack();
          showToast({ kind: 'success', message: 'Shop profile saved' });
        },
        onRefusal: {
          has_future_bookings: () =>
            showFieldError(
              'timezone',
              "The time zone can't change while you have upcoming bookings.",
            ),
          has_bookings: () =>
            showFieldError(
              'currency',
              `You already have bookings in ${shop.currency}, so the currency can't change.`,
            ),
        },
        onRetry: submitProfile,
      }),
    );
  }

  return (
    <Screen
      header={<StackHeader title="Shop profile" leading="close" />}
      footer={
        <Button
          label="Save"
          requiresNetwork
          isLoading={updateShop.isSaving}
          onPress={submitProfile}
        />
      }
    >
      <FormProvider {...form}>
        <ScrollContent isForm>
          <ShopProfileFields />
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}
