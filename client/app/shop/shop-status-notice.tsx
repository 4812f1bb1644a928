import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/notice';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

/** Renders nothing for a published shop. */
export function ShopStatusNotice(): ReactNode {
  const navigation = useStackNavigation();
  const { shop } = useCurrentShop();
  switch (shop.status) {
    case 'draft':
      return (
        <Notice
          tone="warning"
          icon="flag"
          title="Finish setting up"
          message="Your shop isn't published yet."
          onPress={() => navigation.navigate('SetupChecklist')}
        />
      );
    case 'suspended':
      return (
        <Notice
          tone="danger"
          icon="alert-triangle"
          title="This shop is suspended"
          message="It can't take new bookings. You can still see and cancel the ones you have."
        />
      );
    case 'published':
      return null;
  }
}
