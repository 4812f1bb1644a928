import type { ReactNode } from 'react';
import { Touchable } from '@/components/controls/touchable';
import { Avatar } from '@/components/display/avatar';
import { TimezoneNote } from '@/components/display/timezone-note';
import { Notice } from '@/components/feedback/notice';
import { TabHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useUser } from '@/hooks/data/account';
import { useDaysOff, useHours } from '@/hooks/data/schedule/hours';
import { combineQueries } from '@/hooks/data/loadable';
import { usePhotos } from '@/hooks/data/photos';
import { useReviewSummary } from '@/hooks/data/reviews';
import { useServices } from '@/hooks/data/services';
import { useSelectedShop } from '@/hooks/data/shops';
import { useStaff } from '@/hooks/data/staff';
import { useCurrentShop } from '@/hooks/use-current-shop';
import type { TabScreenProps } from '@/navigation/types';
import { describeError } from '@/services/error-messages';
import { TOUCH_TARGET } from '@/theme';
import { PushOffer } from '../notifications/push-offer';
import { ShopCard } from './shop-card';
import { ShopRows } from './shop-rows';
import { ShopStatusNotice } from './shop-status-notice';

export function ShopScreen({ navigation }: TabScreenProps<'Shop'>): ReactNode {
  const { shop, membership } = useCurrentShop();
  const { data: user } = useUser();
  const staffQuery = useStaff();
  const ownProfile = staffQuery.data?.find(
    ({ id }) => id === membership.staffId,
  );
  const query = combineQueries({
    shop: useSelectedShop(),
    services: useServices(),
    hours: useHours(),
    daysOff: useDaysOff(),
    staff: staffQuery,
    photos: usePhotos(),
    reviewSummary: useReviewSummary(),
  });

  const firstLoadError = query.data ? null : query.error;

  return (
    <Screen
      header={
        <TabHeader
          title="Shop"
          trailing={
            <Touchable
              aria-label="Your account"
              onPress={() => navigation.navigate('MyProfile')}
            >
              <Avatar
                name={user?.displayName || shop.name}
                photoId={ownProfile?.photoId}
                size={TOUCH_TARGET}
              />
            </Touchable>
          }
        />
      }
      query={{
        ...query,
        // The notice below reports a failed first load, so the banner does not.
        error: firstLoadError ? null : query.error,
        // Photos and reviews are not stored offline, so they have no age to show.
        dataUpdatedAt: staffQuery.dataUpdatedAt,
      }}
    >
      <ScrollContent onRefresh={query.refetch}>
        {firstLoadError && (
          <Notice
            tone="neutral"
            icon="cloud-off"
            title="Couldn't load some details"
            message={`${describeError(firstLoadError)} Tap to try again.`}
            onPress={() => void query.refetch()}
          />
        )}
        <ShopCard />
        <ShopStatusNotice />
        <PushOffer />
        <ShopRows />
        <TimezoneNote />
      </ScrollContent>
    </Screen>
  );
}
