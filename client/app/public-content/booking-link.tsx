import type { PageAccess, ShopPreview, ShopStatus } from '@dayline/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { Notice } from '@/components/feedback/notice';
import { QueryView } from '@/components/feedback/query-view';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { combineQueries } from '@/hooks/data/loadable';
import { usePreview } from '@/hooks/data/preview';
import { useSelectedShop } from '@/hooks/data/shops';
import { useSharing } from '@/hooks/device/use-sharing';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { describeAccess } from './describe-access';
import { LinkCard, LinkSkeleton } from './link-card';
import { createShareMessage } from './share-message';

export function BookingLinkScreen(): ReactNode {
  const query = combineQueries({
    shop: useSelectedShop(),
    preview: usePreview(),
  });

  return (
    <Screen
      header={<StackHeader title="Booking link" />}
      footer={query.data && <ShareButton preview={query.data.preview} />}
      query={query}
    >
      <QueryView query={query} subject="your link" skeleton={<LinkSkeleton />}>
        {({ shop, preview: { access, bookingUrl } }) => (
          <ScrollContent onRefresh={query.refetch}>
            {access !== 'public' && (
              <AccessNotice access={access} shopStatus={shop.status} />
            )}
            <LinkCard shop={shop} bookingUrl={bookingUrl} />
            {access === 'public' && (
              <Text variant="detail" align="center">
                Customers book in their browser, get updates by email and can
                message you.
              </Text>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function ShareButton({ preview }: { preview: ShopPreview }): ReactNode {
  const { shareText } = useSharing();
  return (
    <Button
      icon="share"
      label="Share link"
      onPress={() => shareText(createShareMessage(preview))}
    />
  );
}

interface AccessNoticeProps {
  access: PageAccess;
  shopStatus: ShopStatus;
}

/** Says what restricts the link, and leads to the screen that changes it. */
function AccessNotice({ access, shopStatus }: AccessNoticeProps): ReactNode {
  const navigation = useStackNavigation();
  const onPressByStatus = {
    draft: () => navigation.navigate('SetupChecklist'),
    published: () =>
      navigation.navigate('PublicContent', undefined, { pop: true }),
    suspended: undefined,
  };
  return (
    <Notice
      {...describeAccess(access, shopStatus)}
      onPress={onPressByStatus[shopStatus]}
    />
  );
}
