import type { PublicPage } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ReviewBody } from '@/app/reviews/card/review-body';
import { Avatar } from '@/components/display/avatar';
import { Text } from '@/components/display/text';
import { EmptyState } from '@/components/feedback/empty-state';
import { useStyles } from './section-styles';

export function ReviewsSection({ page }: { page: PublicPage }): ReactNode {
  const styles = useStyles();
  const { reviews, rating } = page;

  if (reviews.length === 0) {
    return (
      <EmptyState
        icon="star"
        tone="blue"
        title="No reviews yet"
        message="What customers say after a visit shows here, with your replies."
      />
    );
  }
  return (
    <>
      {reviews.map((review, index) => (
        <View
          key={review.id}
          style={[styles.item, index > 0 && styles.divided]}
        >
          <View style={styles.person}>
            <Avatar name={review.reviewerName} size={32} />
            <Text variant="row" numberOfLines={2} style={styles.texts}>
              {review.reviewerName}
            </Text>
          </View>
          <ReviewBody review={review} replyTitle="Reply from the shop" />
        </View>
      ))}
      {rating.count > reviews.length && (
        <View style={[styles.item, styles.divided]}>
          <Text variant="detail" align="center">
            The {reviews.length} newest of {rating.count} reviews
          </Text>
        </View>
      )}
    </>
  );
}
