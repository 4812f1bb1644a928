import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { QueryView } from '@/components/feedback/query-view';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useBookingSettings } from '@/hooks/data/booking-settings';
import { SettingsSkeleton } from './setting-card';
import { SettingsFields } from './settings-fields';
import { useSettingsForm } from './use-settings-form';

export function BookingSettingsScreen(): ReactNode {
  const query = useBookingSettings();
  const { control, isDirty, isSaving, submit } = useSettingsForm(query.data);

  return (
    <Screen
      header={<StackHeader title="Booking settings" />}
      footer={
        query.data && (
          <Button
            label="Save"
            isDisabled={!isDirty}
            isLoading={isSaving}
            requiresNetwork
            onPress={submit}
          />
        )
      }
      query={query}
    >
      <QueryView
        query={query}
        subject="your settings"
        skeleton={<SettingsSkeleton />}
      >
        {(settings) => (
          <ScrollContent onRefresh={query.refetch}>
            <SettingsFields control={control} storedSettings={settings} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
