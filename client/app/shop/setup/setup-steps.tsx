import {
  describeOpenWeekdays,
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
import type { AddPhotoFlow } from '../../photos/use-add-photo';
import { PhotoStep } from './photo-step';
import { ServiceStep } from './service-step';
import { SetupStepRow } from './setup-step-row';

interface SetupStepsProps {
  setup: ShopSetup;
  services: Service[];
  hours: HoursRange[];
  photos: Photo[];
  addPhotoFlow: AddPhotoFlow;
}

export function SetupSteps({
  setup,
  services,
  hours,
  photos,
  addPhotoFlow,
}: SetupStepsProps): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const { locale } = useRuntime();
  const { shop } = useCurrentShop();
  const profileDetails = [LABEL_BY_CATEGORY[shop.category], shop.addressText];

  return (
    <RowGroup>
      <SetupStepRow
        title="Shop profile"
        subtitle={profileDetails.filter(Boolean).join(' · ')}
        icon="map-pin"
        isDone={setup.profile}
        onPress={() => navigation.navigate('ShopProfileEditor')}
      />
      <ServiceStep setup={setup} services={services} />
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
      <PhotoStep photos={photos} addPhotoFlow={addPhotoFlow} />
    </RowGroup>
  );
}
