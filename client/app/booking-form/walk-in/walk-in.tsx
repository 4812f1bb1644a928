import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryView } from '@/components/feedback/query-view';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
} from '@/components/feedback/skeleton';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { combineQueries } from '@/hooks/data/loadable';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useNowMs } from '@/hooks/use-now';
import type { ScreenProps } from '@/navigation/types';
import { radius, TOUCH_TARGET } from '@/theme';
import { BookingBlocker, isTakingBookings } from '../booking-blocker';
import { usePlacementRules } from '../placement/use-placement-rules';
import { useCatalog } from '../use-catalog';
import { WalkInForm } from './walk-in-form';

const HEADER = <StackHeader title="Walk-in" leading="close" />;

export function WalkInScreen({ navigation }: ScreenProps<'WalkIn'>): ReactNode {
  const { shop } = useCurrentShop();
  const query = combineQueries({
    catalog: useCatalog(),
    rules: usePlacementRules(useNowMs()),
  });

  if (query.data && isTakingBookings(shop, query.data.catalog)) {
    // A class starts at the times of its timetable, and not when someone walks in.
    const services = query.data.catalog.services.filter(
      ({ startTimes }) => startTimes.length === 0,
    );
    if (services.length > 0) {
      return (
        <WalkInForm
          header={HEADER}
          services={services}
          rules={query.data.rules}
          query={query}
        />
      );
    }
  }
  return (
    <Screen header={HEADER} query={query}>
      <QueryView
        query={query}
        subject="today's schedule"
        skeleton={<WalkInSkeleton />}
      >
        {({ catalog }) =>
          catalog.services.length > 0 && isTakingBookings(shop, catalog) ? (
            <EmptyState
              icon="users"
              title="Your services are all classes"
              message="They start at fixed times. Add this person to a class instead."
              action={{
                label: 'Choose a class',
                onPress: () => navigation.replace('NewBooking'),
              }}
            />
          ) : (
            <BookingBlocker hasService={catalog.services.length > 0} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function WalkInSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width={120} height={14} />
      <SkeletonBlock height={TOUCH_TARGET} borderRadius={radius.control} />
      <SkeletonBlock width={56} height={14} />
      <SkeletonCard />
      <SkeletonCard />
      <SkeletonCard />
    </Skeleton>
  );
}
