import type { ReactNode } from 'react';
import { IconCircle } from '@/components/display/icon-circle';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { useUser } from '@/hooks/data/account';
import { useDaysOff, useHours } from '@/hooks/data/hours';
import { usePhotos } from '@/hooks/data/photos';
import { useServices } from '@/hooks/data/services';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { SignOutSheet } from '../auth/sign-out-sheet';
import { LABEL_BY_CATEGORY } from '../shop-profile/categories';
import { describeOpenStatus } from './hours-summary';

const ICON_SIZE = 34;

/** Each row works before its value has loaded, so one failed request hides no screen. */
export function ShopRows(): ReactNode {
  const navigation = useStackNavigation();
  const { shop } = useCurrentShop();
  const { data: services } = useServices();
  const { data: photos } = usePhotos('shop');
  const openStatus = useOpenStatus();
  return (
    <RowGroup>
      <Row
        title="Services"
        value={services?.length.toString()}
        leading={<IconCircle icon="scissors" size={ICON_SIZE} />}
        onPress={() => navigation.navigate('Services')}
      />
      <Row
        title="Hours"
        value={openStatus}
        leading={<IconCircle icon="clock" tone="warning" size={ICON_SIZE} />}
        onPress={() => navigation.navigate('Hours')}
      />
      <Row
        title="Photos"
        value={photos?.length.toString()}
        leading={<IconCircle icon="image" tone="pink" size={ICON_SIZE} />}
        onPress={() => navigation.navigate('Photos')}
      />
      <Row
        title="Shop profile"
        value={LABEL_BY_CATEGORY[shop.category]}
        leading={<IconCircle icon="map-pin" tone="blue" size={ICON_SIZE} />}
        onPress={() => navigation.navigate('ShopProfileEditor')}
      />
    </RowGroup>
  );
}

export function AccountRows(): ReactNode {
  const navigation = useStackNavigation();
  const { openSheet } = useSheet();
  const { data: user } = useUser();
  return (
    <RowGroup>
      <Row
        title="Switch shop"
        leading={<IconCircle icon="repeat" tone="indigo" size={ICON_SIZE} />}
        onPress={() => navigation.navigate('ShopPicker')}
      />
      <Row
        title="Sign out"
        subtitle={user?.email}
        leading={<IconCircle icon="log-out" tone="neutral" size={ICON_SIZE} />}
        onPress={() => openSheet(<SignOutSheet />)}
      />
    </RowGroup>
  );
}

function useOpenStatus(): string | undefined {
  const formatter = useFormatter();
  const { timezone } = useCurrentShop().shop;
  const { today, minuteOfDay } = useNow();
  const { data: hours } = useHours();
  const { data: daysOff } = useDaysOff();
  if (!hours || !daysOff) return undefined;
  return describeOpenStatus(
    { timezone, hours, daysOff },
    { date: today, minuteOfDay },
    formatter,
  );
}
