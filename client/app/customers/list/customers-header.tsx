import type { ReactNode } from 'react';
import { IconButton } from '@/components/controls/icon-button';
import { TabHeader } from '@/components/layout/header';
import {
  useActionMenu,
  type MenuAction,
} from '@/components/sheets/use-action-menu';
import { useScaledWindowSize } from '@/hooks/device/use-scaled-window-size';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

const MIN_WIDTH_FOR_THREE_BUTTONS = 340;

export function CustomersHeader(): ReactNode {
  const navigation = useStackNavigation();
  const showActionMenu = useActionMenu();
  const { width } = useScaledWindowSize();
  const links: MenuAction[] = [
    {
      label: 'Insights',
      icon: 'bar-chart-2',
      onPress: () => navigation.navigate('Insights'),
    },
    {
      label: 'Import and export',
      icon: 'download',
      onPress: () => navigation.navigate('ImportAndExport'),
    },
  ];

  return (
    <TabHeader
      title="Customers"
      trailing={
        <>
          {width >= MIN_WIDTH_FOR_THREE_BUTTONS ? (
            links.map((link) => (
              <IconButton key={link.label} variant="raised" {...link} />
            ))
          ) : (
            <IconButton
              variant="raised"
              icon="more-horizontal"
              label="More actions"
              onPress={() => showActionMenu(links)}
            />
          )}
          <IconButton
            variant="primary"
            icon="plus"
            label="New customer"
            requiresNetwork
            onPress={() => navigation.navigate('CustomerEditor', {})}
          />
        </>
      }
    />
  );
}
