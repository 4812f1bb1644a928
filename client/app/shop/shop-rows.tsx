import { describeOpenStatus, LABEL_BY_CATEGORY } from '@dayline/core';
import type { ReactNode } from 'react';
import { RowIcon } from '@/components/display/icon-circle';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import {
  useDateHours,
  useDaysOff,
  useHours,
} from '@/hooks/data/schedule/hours';
import { usePhotos } from '@/hooks/data/photos';
import { useReviewSummary } from '@/hooks/data/reviews';
import { useServices } from '@/hooks/data/services';
import { useStaff } from '@/hooks/data/staff';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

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
          leading={<RowIcon icon="scissors" />}
          onPress={() => navigation.navigate('Services')}
        />
        <Row
          title="Staff"
          value={staff?.length.toString()}
          leading={<RowIcon icon="users" tone="violet" />}
          onPress={() => navigation.navigate('Staff')}
        />
        <Row
          title="Hours"
          value={openStatus}
          leading={<RowIcon icon="clock" tone="warning" />}
          onPress={() => navigation.navigate('Hours')}
        />
        <Row
          title="Photos"
          value={photos?.length.toString()}
          leading={<RowIcon icon="image" tone="pink" />}
          onPress={() => navigation.navigate('Photos')}
        />
      </RowGroup>
      <RowGroup>
        <Row
          title="Insights"
          leading={<RowIcon icon="bar-chart-2" tone="blue" />}
          onPress={() => navigation.navigate('Insights')}
        />
        <Row
          title="Reviews"
          value={
            averageRating ? formatter.formatRating(averageRating) : undefined
          }
          leading={<RowIcon icon="star" tone="warning" />}
          onPress={() => navigation.navigate('Reviews')}
        />
        <Row
          title="Public content"
          leading={<RowIcon icon="globe" tone="indigo" />}
          onPress={() => navigation.navigate('PublicContent')}
        />
        <Row
          title="Booking settings"
          leading={<RowIcon icon="sliders" tone="neutral" />}
          onPress={() => navigation.navigate('BookingSettings')}
        />
      </RowGroup>
      <RowGroup>
        <Row
          title="Shop profile"
          value={LABEL_BY_CATEGORY[shop.category]}
          leading={<RowIcon icon="map-pin" tone="blue" />}
          onPress={() => navigation.navigate('ShopProfileEditor')}
        />
        <Row
          title="Import and export"
          leading={<RowIcon icon="download" />}
          onPress={() => navigation.navigate('ImportAndExport')}
        />
        <Row
          title="Manage shop"
          leading={<RowIcon icon="settings" tone="neutral" />}
          onPress={() => navigation.navigate('ManageShop')}
        />
        <Row
          title="My profile"
          leading={<RowIcon icon="user" tone="violet" />}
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
  const { data: dateHours } = useDateHours();
  if (!hours || !daysOff || !dateHours) return undefined;
  return describeOpenStatus(
    { timezone, hours, daysOff, dateHours },
    { date: today, minuteOfDay },
    formatter,
  );
}
