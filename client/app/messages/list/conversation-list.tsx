import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/feedback/empty-state';
import { useRefreshControl } from '@/components/feedback/use-refresh-control';
import { useContentStyle } from '@/components/layout/scroll-content';
import { PagedList } from '@/components/lists/paged-list';
import type { ConversationPages } from '@/hooks/data/conversations';
import { useNow } from '@/hooks/use-now';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { ConversationCard } from './conversation-card';
import { useStyles } from './conversation-list-styles';

export function ConversationList({
  query,
}: {
  query: UseInfiniteQueryResult<ConversationPages>;
}): ReactNode {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(query.refetch);
  const { today } = useNow();

  return (
    <PagedList
      query={query}
      subject="conversations"
      testID="conversation-list"
      data={query.data?.pages.flatMap((page) => page.items)}
      renderItem={({ item: conversation }) => (
        <View style={styles.item}>
          <ConversationCard conversation={conversation} today={today} />
        </View>
      )}
      ListEmptyComponent={NoConversations}
      refreshControl={refreshControl}
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
}

function NoConversations(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="message-circle"
      title="No messages yet"
      message="Customers can write to you from their booking. To write first, open a booking that has an email address and tap Message."
      action={{
        label: 'Go to Bookings',
        icon: 'calendar',
        onPress: () => navigation.navigate('Tabs', { screen: 'Bookings' }),
      }}
    />
  );
}
