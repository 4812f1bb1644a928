import { isValidTimezone } from '@dayline/core';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryView } from '@/components/feedback/query-view';
import { ListSkeleton } from '@/components/feedback/skeleton';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useMemberships } from '@/hooks/data/account';
import { combineQueries } from '@/hooks/data/loadable';
import { useSelectedShop } from '@/hooks/data/shops';
import { useSession } from '@/hooks/use-session';

/** Shown until the selected shop can open; the navigator then replaces it with the tabs. */
export function OpeningShopScreen(): ReactNode {
  const { shopId, selectShop } = useSession();
  const membershipsQuery = useMemberships();
  const query = combineQueries({
    shop: useSelectedShop(),
    memberships: membershipsQuery,
  });
  const membership = membershipsQuery.data?.find(
    (candidate) => candidate.shopId === shopId,
  );

  return (
    <Screen
      header={
        <StackHeader
          title={membership?.shopName ?? 'Your shop'}
          onLeadingPress={() => selectShop(null)}
        />
      }
    >
      <QueryView
        query={query}
        subject="your shop"
        skeleton={<ListSkeleton rowCount={6} />}
      >
        {({ shop }) =>
          !isValidTimezone(shop.timezone) && (
            <EmptyState
              icon="globe"
              tone="neutral"
              title="This phone needs an update"
              message={`It doesn't know this shop's time zone (${shop.timezone}). Install its system updates, or use a newer phone.`}
              action={{
                label: 'Go to your shops',
                variant: 'tinted',
                onPress: () => selectShop(null),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
