import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryView } from '@/components/feedback/query-view';
import { Skeleton } from '@/components/feedback/skeleton';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ReorderableList } from '@/components/lists/reorderable-list';
import { combineQueries } from '@/hooks/data/loadable';
import { useServiceOrder, useServices } from '@/hooks/data/services';
import { useStaff } from '@/hooks/data/staff';
import type { ScreenProps } from '@/navigation/types';
import { ServiceCard, SkeletonServiceCard } from './service-card';
import { useStyles } from './services-styles';

const SKELETON_CARD_COUNT = 6;

export function ServicesScreen({
  navigation,
}: ScreenProps<'Services'>): ReactNode {
  const styles = useStyles();
  const query = combineQueries({ services: useServices(), staff: useStaff() });
  const { items: services, reorderItems } = useServiceOrder();

  function openEditor(serviceId?: string): void {
    navigation.navigate('ServiceEditor', { serviceId });
  }

  return (
    <Screen
      header={
        <StackHeader
          title="Services"
          trailing={
            <View style={styles.addButton}>
              <IconButton
                icon="plus"
                variant="primary"
                label="New service"
                requiresNetwork
                onPress={openEditor}
              />
            </View>
          }
        />
      }
      query={query}
    >
      <QueryView
        query={query}
        subject="your services"
        skeleton={
          <Skeleton>
            {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
              <SkeletonServiceCard key={index} />
            ))}
          </Skeleton>
        }
      >
        {({ staff }) =>
          services.length === 0 ? (
            <ScrollContent onRefresh={query.refetch}>
              <EmptyState
                icon="scissors"
                title={'No services yet —\nadd your first service'}
                message="All it needs is a name, a price and a duration."
                action={{
                  label: 'Add service',
                  icon: 'plus',
                  requiresNetwork: true,
                  onPress: openEditor,
                }}
              />
            </ScrollContent>
          ) : (
            <ReorderableList
              items={services}
              getLabel={({ name }) => name}
              renderItem={(service, dragHandle) => (
                <ServiceCard
                  service={service}
                  staff={staff}
                  dragHandle={dragHandle}
                  onPress={() => openEditor(service.id)}
                />
              )}
              onReorder={reorderItems}
              onRefresh={query.refetch}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
