import type { ReactNode } from 'react';
import { QueryView } from '@/components/feedback/query-view';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useAccessCodes } from '@/hooks/data/access-codes';
import { combineQueries } from '@/hooks/data/loadable';
import { usePreview } from '@/hooks/data/preview';
import { useSelectedShop } from '@/hooks/data/shops';
import { AccessCard } from './access-card';
import { AccessCodeList } from './access-codes/access-code-list';
import { ContentRows } from './content-rows';
import { PublicContentSkeleton } from './public-content-skeleton';
import { VisibilityOptions } from './visibility-options';

export function PublicContentScreen(): ReactNode {
  const query = combineQueries({
    shop: useSelectedShop(),
    preview: usePreview(),
    accessCodes: useAccessCodes(),
  });

  return (
    <Screen header={<StackHeader title="Public content" />} query={query}>
      <QueryView
        query={query}
        subject="your page"
        skeleton={<PublicContentSkeleton />}
      >
        {({ shop, preview, accessCodes }) => (
          <ScrollContent onRefresh={query.refetch}>
            <AccessCard access={preview.access} shopStatus={shop.status} />
            <ContentRows rating={preview.page.rating} />
            <VisibilityOptions visibility={shop.visibility} />
            <AccessCodeList
              accessCodes={accessCodes}
              visibility={shop.visibility}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
