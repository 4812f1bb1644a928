import type { ReactNode } from 'react';
import { QueryView } from '@/components/feedback/query-view';
import { TabHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useConversationPages } from '@/hooks/data/conversations';
import { ignoreNextPage } from '@/hooks/data/loadable';
import { ConversationList } from './list/conversation-list';
import { ConversationListSkeleton } from './list/conversation-list-skeleton';

export function MessagesScreen(): ReactNode {
  const query = useConversationPages();
  return (
    <Screen
      header={<TabHeader title="Messages" />}
      query={ignoreNextPage(query)}
    >
      <QueryView
        query={query}
        subject="your messages"
        skeleton={<ConversationListSkeleton />}
      >
        {() => <ConversationList query={query} />}
      </QueryView>
    </Screen>
  );
}
