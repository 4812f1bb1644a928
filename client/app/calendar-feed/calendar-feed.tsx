import type { NewCalendarFeed } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { QueryView } from '@/components/feedback/query-view';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
} from '@/components/feedback/skeleton';
import { UnavailableState } from '@/components/feedback/unavailable-state';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import {
  useCalendarFeed,
  useCreateCalendarFeed,
} from '@/hooks/data/schedule/calendar-feed';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { radius } from '@/theme';
import { CalendarAppRows } from './calendar-app-rows';
import { IntroCard } from './intro-card';
import { ManageRows } from './manage-rows';
import { SharedDataRows } from './shared-data-rows';
import { StatusCard } from './status-card';

export function CalendarFeedScreen(): ReactNode {
  const query = useCalendarFeed();
  const hasSchedule = useCurrentShop().membership.staffId !== null;
  const [newFeed, setNewFeed] = useState<NewCalendarFeed | null>(null);
  const canTurnOn = hasSchedule && query.data?.createdAt === null;

  function renderFeed(createdAt: string): ReactNode {
    // The link may since have been replaced on another phone.
    const url = newFeed?.createdAt === createdAt ? newFeed.url : null;
    return (
      <>
        <StatusCard createdAt={createdAt} url={url} />
        {url && <CalendarAppRows url={url} />}
        <ManageRows onCreate={setNewFeed} />
      </>
    );
  }

  return (
    <Screen
      header={<StackHeader title="Calendar feed" />}
      footer={canTurnOn && <TurnOnButton onCreate={setNewFeed} />}
      query={query}
    >
      <QueryView
        query={query}
        subject="your calendar feed"
        skeleton={<FeedSkeleton />}
      >
        {({ createdAt }) =>
          !hasSchedule && createdAt === null ? (
            <UnavailableState
              icon="calendar"
              title="No schedule of your own"
              message="A calendar feed holds your own bookings. You have no staff profile in this shop, so nobody can book you."
            />
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              {createdAt ? renderFeed(createdAt) : <IntroCard />}
              <SharedDataRows />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}

function TurnOnButton({
  onCreate,
}: {
  onCreate: (newFeed: NewCalendarFeed) => void;
}): ReactNode {
  const { save, isSaving } = useCreateCalendarFeed(onCreate);
  return (
    <Button
      label="Turn on calendar feed"
      isLoading={isSaving}
      requiresNetwork
      onPress={() =>
        save(undefined, { failureMessage: "Couldn't turn on your feed." })
      }
    />
  );
}

function FeedSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={200} borderRadius={radius.card} />
      <SkeletonCard />
      <SkeletonCard />
    </Skeleton>
  );
}
