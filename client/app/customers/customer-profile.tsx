import { hasErrorCode } from '@dayline/core';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/feedback/query-view';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useBookingPages } from '@/hooks/data/bookings/bookings';
import { useCustomerProfile } from '@/hooks/data/customers/customers';
import { combineQueries, ignoreNextPage } from '@/hooks/data/loadable';
import type { ScreenProps } from '@/navigation/types';
import { CustomerNotFound } from './customer-not-found';
import { BlockedNotice } from './manage/block-sheet';
import { CustomerBookings } from './profile/customer-bookings';
import { HeaderActions } from './profile/header-actions';
import { IdentityCard } from './profile/identity-card';
import { NotesCard } from './profile/notes-card';
import { ProfileFigures } from './profile/profile-figures';
import { ProfileSkeleton } from './profile/profile-skeleton';

const TITLE = 'Customer';

export function CustomerProfileScreen({
  route,
}: ScreenProps<'CustomerProfile'>): ReactNode {
  const { profileId } = route.params;
  const profileQuery = useCustomerProfile(profileId);
  const bookingsQuery = useBookingPages({
    customerProfileId: profileId,
    order: 'desc',
  });
  const query = combineQueries({
    profile: profileQuery,
    bookings: ignoreNextPage(bookingsQuery),
  });

  // Takes precedence over cached data.
  if (hasErrorCode(profileQuery.error, 'not_found')) {
    return (
      <Screen header={<StackHeader title={TITLE} />}>
        <CustomerNotFound />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={TITLE}
          trailing={
            profileQuery.data && <HeaderActions profile={profileQuery.data} />
          }
        />
      }
      query={query}
    >
      <QueryView
        query={profileQuery}
        subject="this customer"
        skeleton={<ProfileSkeleton />}
      >
        {(profile) => (
          <CustomerBookings
            query={bookingsQuery}
            onRefresh={query.refetch}
            header={
              <>
                {profile.blocked && <BlockedNotice customer={profile} />}
                <IdentityCard profile={profile} />
                <ProfileFigures profile={profile} />
                <NotesCard customer={profile} />
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
