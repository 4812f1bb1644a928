import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryView } from '@/components/feedback/query-view';
import { ListSkeleton } from '@/components/feedback/skeleton';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { usePreview } from '@/hooks/data/preview';
import type { ScreenProps } from '@/navigation/types';
import { AudienceNotice } from './audience-notice';
import { ShopPage } from './shop-page';

export function PagePreviewScreen({
  navigation,
}: ScreenProps<'PagePreview'>): ReactNode {
  const query = usePreview();
  return (
    <Screen header={<StackHeader title="Page preview" />} query={query}>
      <QueryView
        query={query}
        subject="your page"
        skeleton={<ListSkeleton rowCount={4} />}
      >
        {({ access, page }) =>
          access === 'no_active_code' ? (
            <EmptyState
              icon="lock"
              tone="warning"
              title="Not accessible without code"
              message="Your shop is private and has no active access code, so nobody can open your page. Add a code, or make the shop public."
              action={{
                label: 'Manage access',
                onPress: () => navigation.popTo('PublicContent'),
              }}
            />
          ) : (
            <>
              <AudienceNotice access={access} />
              <ShopPage page={page} onRefresh={query.refetch} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
