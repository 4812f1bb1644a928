import { isSetupComplete } from '@dayline/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { IconCircle } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { QueryView } from '@/components/feedback/query-view';
import { Skeleton } from '@/components/feedback/skeleton';
import { SkeletonRows } from '@/components/feedback/skeleton-rows';
import { RowGroup } from '@/components/layout/card';
import { StackHeader } from '@/components/layout/header';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { SectionHeader } from '@/components/layout/section-header';
import { useHours } from '@/hooks/data/schedule/hours';
import { combineQueries } from '@/hooks/data/loadable';
import { usePhotos } from '@/hooks/data/photos';
import { useServices } from '@/hooks/data/services';
import { usePublishShop, useSetup } from '@/hooks/data/shops';
import { useShowToast } from '@/hooks/use-show-toast';
import type { ScreenProps } from '@/navigation/types';
import { useAddPhoto } from '../photos/use-add-photo';
import { SetupProgress } from './setup/setup-progress';
import { SetupSteps } from './setup/setup-steps';

export function SetupChecklistScreen({
  navigation,
}: ScreenProps<'SetupChecklist'>): ReactNode {
  const showToast = useShowToast();
  const publishShop = usePublishShop();
  const query = combineQueries({
    setup: useSetup(),
    services: useServices(),
    hours: useHours(),
    photos: usePhotos('shop'),
  });
  const addPhotoFlow = useAddPhoto({ kind: 'shop' });
  // Publishing closes this screen, which would discard a pending upload.
  const canPublish =
    query.data !== undefined &&
    isSetupComplete(query.data.setup) &&
    addPhotoFlow.pendingUpload === null;

  function submitShop(): void {
    publishShop.save(undefined, {
      onSuccess() {
        navigation.popTo('Tabs', { screen: 'Today' });
        navigation.navigate('BookingLink');
        showToast({ kind: 'success', message: 'Your shop is published' });
      },
      failureMessage: "Couldn't publish your shop.",
    });
  }

  return (
    <Screen
      header={<StackHeader title="Set up your shop" />}
      footer={
        <Button
          label="Publish"
          requiresNetwork
          isDisabled={!canPublish}
          isLoading={publishShop.isSaving}
          onPress={submitShop}
        />
      }
      query={query}
    >
      <QueryView
        query={query}
        subject="your checklist"
        skeleton={
          <Skeleton>
            <SkeletonRows rowCount={1} circleSize={72} />
            <SkeletonRows rowCount={4} circleSize={40} />
          </Skeleton>
        }
      >
        {(data) => (
          <ScrollContent onRefresh={query.refetch}>
            <SetupProgress setup={data.setup} />
            <SetupSteps {...data} addPhotoFlow={addPhotoFlow} />
            <SectionHeader title="When you're ready" />
            <RowGroup>
              <Row
                title="Invite your team"
                leading={<IconCircle icon="user-plus" tone="violet" />}
                onPress={() => navigation.navigate('Staff')}
              />
              <Row
                title="Import your customers"
                leading={<IconCircle icon="upload" tone="blue" />}
                onPress={() =>
                  navigation.navigate('Import', { kind: 'customers' })
                }
              />
            </RowGroup>
            <Text variant="caption" align="center">
              You can change all of this later in the Shop tab.
            </Text>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
