import type { PageAccess, ShopPreview } from '@dayline/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { IconCircle } from '@/components/display/icon-circle';
import { Notice } from '@/components/feedback/notice';
import { QueryView } from '@/components/feedback/query-view';
import { RowGroup } from '@/components/layout/card';
import { StackHeader } from '@/components/layout/header';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { combineQueries } from '@/hooks/data/loadable';
import { usePreview } from '@/hooks/data/preview';
import { useSelectedShop } from '@/hooks/data/shops';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useSharing } from '@/hooks/use-sharing';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { renderCounterSign } from './counter-sign';
import { describeAccess } from './describe-access';
import { LinkCard, LinkSkeleton } from './link-card';
import { createShareMessage } from './share-message';

export function BookingLinkScreen(): ReactNode {
  const { printHtml } = useSharing();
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
            {access !== 'public' && <AccessNotice access={access} />}
            <LinkCard shopName={shop.name} bookingUrl={bookingUrl} />
            <RowGroup>
              <Row
                title="Print a counter sign"
                subtitle="One page with this QR code"
                leading={<IconCircle icon="printer" />}
                onPress={() => printHtml(renderCounterSign(shop, bookingUrl))}
              />
            </RowGroup>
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

/** Says why the link will not simply open, and leads to the screen that changes it. */
function AccessNotice({ access }: { access: PageAccess }): ReactNode {
  const navigation = useStackNavigation();
  const { status } = useCurrentShop().shop;
  const onPressByStatus = {
    draft: () => navigation.navigate('SetupChecklist'),
    published: () =>
      navigation.navigate('PublicContent', undefined, { pop: true }),
    suspended: undefined,
  };
  return (
    <Notice
      {...describeAccess(access, status)}
      onPress={onPressByStatus[status]}
    />
  );
}
