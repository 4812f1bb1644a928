import {
  describePageOpenStatus,
  formatCount,
  type PublicPage,
  type Rating,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RatingStars } from '@/components/display/rating-stars';
import { Text } from '@/components/display/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useColors } from '@/theme';
import { IconLine } from '../icon-line';
import { CoverGallery } from './cover-gallery';
import { useStyles } from './page-header-styles';

export function PageHeader({ page }: { page: PublicPage }): ReactNode {
  const styles = useStyles();
  const { name, addressText } = page.shop;
  const photos = page.photos.filter(({ kind }) => kind === 'shop');
  return (
    <>
      {photos.length > 0 ? (
        // Another number of photos starts again at the cover.
        <CoverGallery key={photos.length} photos={photos} />
      ) : (
        <PlainCover shopName={name} />
      )}
      <View style={styles.summary}>
        <Text variant="title" role="heading" isDense>
          {name}
        </Text>
        <RatingLine rating={page.rating} />
        {addressText !== '' && (
          <IconLine icon="map-pin">{addressText}</IconLine>
        )}
        {page.hours.length > 0 && <OpenStatus page={page} />}
      </View>
    </>
  );
}

function PlainCover({ shopName }: { shopName: string }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [initial] = shopName.toUpperCase();
  return (
    <View aria-hidden style={styles.plainCover}>
      <View style={styles.monogram}>
        <Text variant="display" color={colors.onSite} allowFontScaling={false}>
          {initial}
        </Text>
      </View>
    </View>
  );
}

function RatingLine({ rating }: { rating: Rating }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  if (rating.average === null)
    return <IconLine icon="star">Not rated yet</IconLine>;
  return (
    <View style={styles.rating}>
      <RatingStars rating={rating.average} />
      <Text variant="label">{formatter.formatRating(rating.average)}</Text>
      <Text variant="detail">({formatCount(rating.count, 'review')})</Text>
    </View>
  );
}

function OpenStatus({ page }: { page: PublicPage }): ReactNode {
  const colors = useColors();
  const formatter = useFormatter();
  const { today, minuteOfDay } = useNow();
  const now = { date: today, minuteOfDay };
  const { isOpen, firstWord, remainder } = describePageOpenStatus(
    page,
    now,
    formatter,
  );
  const tone = isOpen ? 'primary' : 'warning';
  return (
    <IconLine icon="clock">
      <Text variant="label" color={colors.tones[tone].foreground}>
        {firstWord}
      </Text>{' '}
      {remainder}
    </IconLine>
  );
}
