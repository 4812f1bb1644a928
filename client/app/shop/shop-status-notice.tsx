import { hasMinimumRole } from '@dayline/core';
import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/notice';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

interface ShopStatusNoticeProps {
  /** Shows the title only. */
  isCompact?: boolean;
}

/** Renders nothing for a published shop, or for a draft that the user cannot set up. */
export function ShopStatusNotice({
  isCompact,
}: ShopStatusNoticeProps): ReactNode {
  const navigation = useStackNavigation();
  const { shop, membership } = useCurrentShop();
  switch (shop.status) {
    case 'draft':
      if (!hasMinimumRole(membership, 'manager')) return null;
      return (
        <Notice
          tone="warning"
          icon="flag"
          title="Finish setup"
          message={isCompact ? undefined : "Your shop isn't published yet."}
          onPress={() => navigation.navigate('SetupChecklist')}
        />
      );
    case 'suspended':
      return (
        <Notice
          tone="danger"
          icon="alert-triangle"
          title="This shop is suspended"
          message={
            isCompact
              ? undefined
              : "It can't take new bookings. You can still see and cancel the ones you have."
          }
        />
      );
    case 'published':
      return null;
  }
}
