import { formatCount, type ReviewSummary } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/display/icon';
import { RatingStars } from '@/components/display/rating-stars';
import { Text } from '@/components/display/text';
import { ProgressBar } from '@/components/feedback/progress-bar';
import { Card } from '@/components/layout/card';
import { useFormatter } from '@/hooks/use-formatter';
import { useColors } from '@/theme';
import { useStyles } from './rating-card-styles';

/** As wide as a tabular digit. Counts padded with it leave every bar the same room. */
const FIGURE_SPACE = '\u2007';

export function RatingCard({ summary }: { summary: ReviewSummary }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { average, count, unansweredCount, hiddenCount } = summary;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.average}>
          {average === null ? (
            <Text variant="section">No rating</Text>
          ) : (
            <>
              <Text variant="display">{formatter.formatRating(average)}</Text>
              <RatingStars rating={average} size={16} />
            </>
          )}
          <Text variant="detail">{formatCount(count, 'review')}</Text>
        </View>
        <Distribution summary={summary} />
      </View>
      {unansweredCount + hiddenCount > 0 && (
        <View style={styles.notes}>
          {unansweredCount > 0 && (
            <Note icon="corner-up-left">
              {formatCount(unansweredCount, 'review needs', 'reviews need')} a
              reply.
            </Note>
          )}
          {hiddenCount > 0 && (
            <Note icon="eye-off">
              Your rating leaves out {formatCount(hiddenCount, 'hidden review')}
              .
            </Note>
          )}
        </View>
      )}
    </Card>
  );
}

interface NoteProps {
  icon: IconName;
  children: ReactNode;
}

function Note({ icon, children }: NoteProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon name={icon} size={14} />
      <Text variant="caption" style={styles.noteText}>
        {children}
      </Text>
    </View>
  );
}

function Distribution({ summary }: { summary: ReviewSummary }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const digitCount = Math.max(
    ...summary.distribution.map(({ count }) => String(count).length),
  );
  return (
    <View style={styles.distribution}>
      {summary.distribution.map(({ rating, count }) => (
        <View
          key={rating}
          accessible
          role="img"
          aria-label={`${formatCount(rating, 'star')}: ${formatCount(count, 'review')}`}
          style={styles.barRow}
        >
          <Text variant="caption" weight="semibold" isTabular isDense>
            {rating}
          </Text>
          <ProgressBar
            fraction={count === 0 ? 0 : count / summary.count}
            color={colors.star}
            style={styles.bar}
          />
          <Text variant="caption" isTabular isDense>
            {String(count).padStart(digitCount, FIGURE_SPACE)}
          </Text>
        </View>
      ))}
    </View>
  );
}
