import type { MembershipSummary, StaffMember, User } from '@dayline/core';
import { useRoute } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { QueryView } from '@/components/feedback/query-view';
import { StackHeader, TabHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useUser } from '@/hooks/data/account';
import { combineQueries, type Loadable } from '@/hooks/data/loadable';
import { useStaffMember } from '@/hooks/data/staff';
import { CurrentShopContext } from '@/hooks/use-current-shop';
import { NotificationsSection } from '../notifications/notifications-section';
import { AccountSection } from './account-section';
import { MyProfileSkeleton } from './my-profile-skeleton';
import { ProfileCard } from './profile-card';
import { ShopSection } from './shop-section';

/** The staff role's Profile tab, and a pushed screen otherwise. With no shop open, it shows only the account. */
export function MyProfileScreen(): ReactNode {
  const currentShop = use(CurrentShopContext);
  return currentShop ? (
    <MemberProfile membership={currentShop.membership} />
  ) : (
    <AccountProfile />
  );
}

function AccountProfile(): ReactNode {
  return <Profile query={combineQueries({ user: useUser() })} />;
}

function MemberProfile({
  membership,
}: {
  membership: MembershipSummary;
}): ReactNode {
  const query = combineQueries({
    user: useUser(),
    staffMember: useStaffMember(membership.staffId),
  });
  return <Profile query={query} membership={membership} />;
}

interface ProfileProps {
  query: Loadable<{ user: User; staffMember?: StaffMember | null }>;
  membership?: MembershipSummary;
}

function Profile({ query, membership }: ProfileProps): ReactNode {
  const Header = useRoute().name === 'Profile' ? TabHeader : StackHeader;
  const staffMember = query.data?.staffMember ?? null;
  return (
    <Screen header={<Header title="My profile" />} query={query}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryView
          query={query}
          subject="your profile"
          skeleton={<MyProfileSkeleton />}
        >
          {({ user }) => (
            <ProfileCard
              user={user}
              staffMember={staffMember}
              membership={membership}
            />
          )}
        </QueryView>
        {/* The rows do not wait for the query, so that Sign out works when it fails. */}
        {membership && <ShopSection membership={membership} />}
        <NotificationsSection user={query.data?.user} />
        <AccountSection
          user={query.data?.user}
          staffMember={staffMember}
          hasOpenShop={membership !== undefined}
        />
      </ScrollContent>
    </Screen>
  );
}
