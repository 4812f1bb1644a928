import type { ReactNode } from 'react';
import { IconCircle } from '@/components/display/icon-circle';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { useDaysOff, useHours } from '@/hooks/data/hours';
import { usePhotos } from '@/hooks/data/photos';
import { useReviewSummary } from '@/hooks/data/reviews';
import { useServices } from '@/hooks/data/services';
import { useStaff } from '@/hooks/data/staff';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { LABEL_BY_CATEGORY } from '../shop-profile/categories';
import { describeOpenStatus } from './hours-summary';

const ICON_SIZE = 34;

/** Each row works before its value has loaded, so one failed request hides no screen. */
export function ShopRows(): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const { shop } = useCurrentShop();
  const { data: services } = useServices();
  const { data: photos } = usePhotos();
  const { data: staff } = useStaff();
  const averageRating = useReviewSummary().data?.average;
  const openStatus = useOpenStatus();
  return (
    <>
      <RowGroup>
        <Row
          title="Services"
          value={services?.length.toString()}
          leading={<IconCircle icon="scissors" size={ICON_SIZE} />}
          onPress={() => navigation.navigate('Services')}
        />
        <Row
          title="Staff"
          value={staff?.length.toString()}
          leading={<IconCircle icon="users" tone="violet" size={ICON_SIZE} />}
          onPress={() => navigation.navigate('Staff')}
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
      </RowGroup>
      <RowGroup>
        <Row
          title="Reviews"
          value={
            averageRating ? formatter.formatRating(averageRating) : undefined
          }
          leading={<IconCircle icon="star" tone="warning" size={ICON_SIZE} />}
          onPress={() => navigation.navigate('Reviews')}
        />
        <Row
          title="Public content"
          leading={<IconCircle icon="globe" tone="indigo" size={ICON_SIZE} />}
          onPress={() => navigation.navigate('PublicContent')}
        />
        <Row
          title="Booking settings"
          leading={
            <IconCircle icon="sliders" tone="neutral" size={ICON_SIZE} />
          }
          onPress={() => navigation.navigate('BookingSettings')}
        />
      </RowGroup>
      <RowGroup>
        <Row
          title="Shop profile"
          value={LABEL_BY_CATEGORY[shop.category]}
          leading={<IconCircle icon="map-pin" tone="blue" size={ICON_SIZE} />}
          onPress={() => navigation.navigate('ShopProfileEditor')}
        />
        <Row
          title="Manage shop"
          leading={
            <IconCircle icon="settings" tone="neutral" size={ICON_SIZE} />
          }
          onPress={() => navigation.navigate('ManageShop')}
        />
        <Row
          title="My profile"
          leading={<IconCircle icon="user" tone="violet" size={ICON_SIZE} />}
          onPress={() => navigation.navigate('MyProfile')}
        />
      </RowGroup>
    </>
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
