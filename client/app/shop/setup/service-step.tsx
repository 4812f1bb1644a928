import { formatDuration, type Service, type ShopSetup } from '@dayline/core';
import type { ReactNode } from 'react';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { SetupStepRow } from './setup-step-row';

interface ServiceStepProps {
  setup: ShopSetup;
  services: Service[];
}

/** Names what the step lacks, and opens the screen that supplies it. */
export function ServiceStep({ setup, services }: ServiceStepProps): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const { currency } = useCurrentShop().shop;
  const service = services.find(({ active }) => active);

  function getAction(): { subtitle: string; onPress: () => void } {
    if (services.length === 0) {
      return {
        subtitle: 'What customers can book',
        onPress: () =>
          navigation.navigate('ServiceEditor', {
            continuesToHours: !setup.hours,
          }),
      };
    }
    if (!service) {
      return {
        subtitle: 'Turn on one of your services',
        onPress: () => navigation.navigate('Services'),
      };
    }
    if (!setup.service) {
      return {
        subtitle: `Choose who performs ${service.name}`,
        onPress: () =>
          navigation.navigate('ServiceEditor', { serviceId: service.id }),
      };
    }
    return {
      subtitle: [
        service.name,
        formatDuration(service.durationMin),
        formatter.formatPrice(service.priceMinor, currency),
      ].join(' · '),
      onPress: () => navigation.navigate('Services'),
    };
  }

  return (
    <SetupStepRow
      title="First service"
      icon="scissors"
      isDone={setup.service}
      {...getAction()}
    />
  );
}
