import type { PublicReview } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FoldedText } from '@/components/display/folded-text';
import { RatingStars } from '@/components/display/rating-stars';
import { Text } from '@/components/display/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useColors } from '@/theme';
import { useStyles } from './review-body-styles';

interface ReviewBodyProps {
  review: Omit<PublicReview, 'reviewerName'>;
  /** Says whose the reply is, as in "Your reply". */
  replyTitle: string;
  badge?: ReactNode;
}

/** The part of a review that the team and customers both see: rating, date, text and reply. */
export function ReviewBody({
  review,
  replyTitle,
  badge,
}: ReviewBodyProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();

  function formatDay(timestamp: string): string {
    return formatter.formatDate(formatter.getDate(timestamp), 'shortWithYear');
  }

  return (
    <View style={styles.body}>
      <View style={styles.ratingLine}>
        <RatingStars rating={review.rating} />
        <Text variant="caption" style={styles.date}>
          {formatDay(review.createdAt)}
        </Text>
        {badge}
      </View>
      <FoldedText text={review.text} />
      {review.reply !== null && (
        <View style={styles.reply}>
          <View style={styles.replyTitle}>
            <Text variant="label">{replyTitle}</Text>
            {review.repliedAt !== null && (
              <Text variant="caption" color={colors.body}>
                {formatDay(review.repliedAt)}
              </Text>
            )}
          </View>
          <FoldedText text={review.reply} />
        </View>
      )}
    </View>
  );
}
