import { getCustomerLabel, type Review } from '@dayline/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Avatar } from '@/components/display/avatar';
import { Badge } from '@/components/display/badge';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { ReviewActions } from '../moderation/review-actions';
import { ReviewBody } from './review-body';
import { useStyles } from './review-card-styles';

/** Memoized, because each refetch renders the list again. */
export const ReviewCard = memo(function ReviewCard({
  review,
}: {
  review: Review;
}): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { bookingId, customerName, serviceName, staffName, hidden } = review;
  const customerLabel = getCustomerLabel(review);
  const visit = `${serviceName} with ${staffName}`;
  return (
    <Card style={[styles.card, hidden && styles.hiddenCard]}>
      <Touchable
        aria-label={`${customerLabel}, ${visit}, open booking`}
        onPress={() => navigation.navigate('BookingDetail', { bookingId })}
        style={styles.booking}
      >
        <Avatar name={customerName} />
        <View style={styles.texts}>
          <Text variant="row" numberOfLines={2}>
            {customerLabel}
          </Text>
          <Text variant="detail" numberOfLines={3}>
            {visit}
          </Text>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      <ReviewBody
        review={review}
        replyTitle="Your reply"
        badge={
          hidden && <Badge tone="neutral" label="Hidden from page" hasDot />
        }
      />
      <ReviewActions review={review} />
    </Card>
  );
});
