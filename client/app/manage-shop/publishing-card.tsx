import { isSetupComplete, type ShopVisibility } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { IconCircle } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { usePublishShop, useSetup } from '@/hooks/data/shops';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { ShopStatusNotice } from '../shop/shop-status-notice';
import { useStyles } from './publishing-card-styles';
import { UnpublishSheet } from './unpublish-sheet';

const AUDIENCE_BY_VISIBILITY: Record<ShopVisibility, string> = {
  public: 'anyone',
  private: 'anyone with an access code',
};

export function PublishingCard(): ReactNode {
  const styles = useStyles();
  const { status, visibility } = useCurrentShop().shop;
  if (status === 'suspended') return <ShopStatusNotice />;

  const isPublished = status === 'published';
  const effect = `${AUDIENCE_BY_VISIBILITY[visibility]} can see your page and book online`;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {isPublished ? (
          <IconCircle icon="globe" />
        ) : (
          <IconCircle icon="eye-off" tone="warning" />
        )}
        <Text variant="section" role="heading" style={styles.title}>
          {isPublished ? 'Published' : 'Not published'}
        </Text>
      </View>
      <Text variant="detail">
        {isPublished
          ? `Right now ${effect}. Unpublish to take a break.`
          : `Only your team can see this shop. Once you publish, ${effect}.`}
      </Text>
      <PublishingButton />
    </Card>
  );
}

function PublishingButton(): ReactNode {
  const navigation = useStackNavigation();
  const { status } = useCurrentShop().shop;
  const { openSheet } = useSheet();
  const showToast = useShowToast();
  const { data: setup } = useSetup();
  const publishShop = usePublishShop();

  if (status === 'published') {
    return (
      <Button
        variant="outline"
        size="small"
        label="Unpublish"
        requiresNetwork
        onPress={() => openSheet(<UnpublishSheet />)}
      />
    );
  }
  // Until `setup` has loaded, the server refuses an incomplete one.
  if (setup && !isSetupComplete(setup)) {
    return (
      <Button
        size="small"
        label="Finish setup to publish"
        onPress={() => navigation.navigate('SetupChecklist')}
      />
    );
  }
  return (
    <Button
      size="small"
      label="Publish"
      isLoading={publishShop.isSaving}
      requiresNetwork
      onPress={() =>
        publishShop.save(undefined, {
          onSuccess: () =>
            showToast({ kind: 'success', message: 'Your shop is published' }),
          failureMessage: "Couldn't publish your shop.",
        })
      }
    />
  );
}
