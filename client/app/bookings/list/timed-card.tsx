import { splitDayPeriod } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { useFormatter } from '@/hooks/use-formatter';
import { useColors, type Tone } from '@/theme';
import { useStyles } from './timed-card-styles';

interface TimedCardProps {
  startAt: string;
  title: string;
  tone: Tone;
  badge: ReactNode;
  /** What `badge` says, for screen readers. */
  statusLabel: string;
  details: string[];
  /** Controls under the summary. */
  footer?: ReactNode;
  onPress: () => void;
}

/** A booking or a class in a list. */
export function TimedCard({
  startAt,
  title,
  tone,
  badge,
  statusLabel,
  details,
  footer,
  onPress,
}: TimedCardProps): ReactNode {
  const styles = useStyles();
  const statusColor = useColors().tones[tone].foreground;
  const time = useFormatter().formatTime(startAt);
  const { digits, dayPeriod } = splitDayPeriod(time);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[title, time, statusLabel, ...details].join(', ')}
        onPress={() => onPress()}
        style={styles.summary}
      >
        <View style={styles.time}>
          <Text variant="row" isTabular isDense>
            {digits}
          </Text>
          <Text variant="caption" isDense>
            {dayPeriod}
          </Text>
        </View>
        <View style={[styles.statusBar, { backgroundColor: statusColor }]} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="row" numberOfLines={2} style={styles.name}>
              {title}
            </Text>
            {badge}
          </View>
          <Text variant="detail" numberOfLines={3}>
            {details.join(' · ')}
          </Text>
        </View>
      </Touchable>
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}
