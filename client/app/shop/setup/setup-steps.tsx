import {
  describeOpenWeekdays,
  formatCount,
  formatDuration,
  LABEL_BY_CATEGORY,
  type HoursRange,
  type Photo,
  type Service,
  type ShopSetup,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/layout/card';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useRuntime } from '@/hooks/use-runtime';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { SetupStepRow } from './setup-step-row';

interface SetupStepsProps {
  setup: ShopSetup;
  services: Service[];
  hours: HoursRange[];
  photos: Photo[];
}

export function SetupSteps({
  setup,
  services,
  hours,
  photos,
}: SetupStepsProps): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const { locale } = useRuntime();
  const { shop } = useCurrentShop();
  const profileDetails = [LABEL_BY_CATEGORY[shop.category], shop.addressText];

  function describeServiceStep(): string {
    if (services.length === 0) return 'What customers can book';
    const service = services.find(({ active }) => active);
    if (!service) return 'Turn on one of your services';
    if (!setup.service) return `Choose who performs ${service.name}`;
    return [
      service.name,
      formatDuration(service.durationMin),
      formatter.formatPrice(service.priceMinor, shop.currency),
    ].join(' · ');
  }

  function openServiceStep(): void {
    if (services.length === 0) {
      navigation.navigate('ServiceEditor', {});
    } else {
      navigation.navigate('Services');
    }
  }

  return (
    <RowGroup>
      <SetupStepRow
        title="Shop profile"
        subtitle={profileDetails.filter(Boolean).join(' · ')}
        icon="map-pin"
        isDone={setup.profile}
        onPress={() => navigation.navigate('ShopProfileEditor')}
      />
      <SetupStepRow
        title="First service"
        subtitle={describeServiceStep()}
        icon="scissors"
        isDone={setup.service}
        onPress={openServiceStep}
      />
      <SetupStepRow
        title="Opening hours"
        subtitle={
          setup.hours
            ? describeOpenWeekdays(hours, locale.firstWeekday, formatter)
            : 'When you take bookings'
        }
        icon="clock"
        isDone={setup.hours}
        onPress={() => navigation.navigate('Hours')}
      />
      <SetupStepRow
        title="Shop photo"
        subtitle={
          setup.photo
            ? formatCount(photos.length, 'photo')
            : 'The first thing customers see'
        }
        icon="camera"
        isDone={setup.photo}
        onPress={() => navigation.navigate('Photos')}
      />
    </RowGroup>
  );
}
