import type { ReactNode } from 'react';
import { IconCircle } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { RowGroup } from '@/components/layout/card';
import { StackHeader } from '@/components/layout/header';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';
import { useSelectedShop } from '@/hooks/data/shops';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useSheet } from '@/hooks/use-sheet';
import { DeleteShopSheet } from './delete-shop-sheet';
import { PublishingCard } from './publishing-card';
import { TransferSheet } from './transfer-sheet';

export function ManageShopScreen(): ReactNode {
  const { role } = useCurrentShop().membership;
  const query = useSelectedShop();
  return (
    <Screen header={<StackHeader title="Manage shop" />} query={query}>
      <ScrollContent onRefresh={query.refetch}>
        <PublishingCard />
        {role === 'owner' ? (
          <OwnerRows />
        ) : (
          <Text variant="caption" align="center">
            Only an owner can transfer or delete this shop.
          </Text>
        )}
      </ScrollContent>
    </Screen>
  );
}

function OwnerRows(): ReactNode {
  const { openSheet } = useSheet();
  return (
    <Section title="Owners only">
      <RowGroup>
        <Row
          title="Transfer ownership"
          subtitle="Hand the shop to a colleague."
          leading={<IconCircle icon="repeat" tone="violet" />}
          requiresNetwork
          onPress={() => openSheet(<TransferSheet />)}
        />
        <Row
          title="Delete shop"
          subtitle="Erase it and its history for good."
          leading={<IconCircle icon="trash-2" tone="danger" />}
          requiresNetwork
          onPress={() => openSheet(<DeleteShopSheet />)}
        />
      </RowGroup>
    </Section>
  );
}
