import type { BookingStatus } from '@dayline/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Icon, type IconName } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { useFormatter } from '@/hooks/use-formatter';
import { MAX_FONT_SCALE, spacing, useColors, type Tone } from '@/theme';
import type { EntryLayout } from '../layout/timeline-layout';
import { useOpenEntry } from '../use-open-entry';
import { useStyles } from './entry-block-styles';
import { getEntryText } from './entry-text';
import { BLOCK_LINE_HEIGHT } from './metrics';

/** Confirmed is the one status without an icon, so that the exceptions stand out. */
const ICON_BY_STATUS: Partial<Record<BookingStatus, IconName>> = {
  pending: 'clock',
  completed: 'check',
  no_show: 'user-x',
};
const MAX_LINE_HEIGHT = BLOCK_LINE_HEIGHT * MAX_FONT_SCALE.dense;

interface EntryBlockProps {
  layout: EntryLayout;
  statusLabel: string;
  tone: Tone;
}

/** Memoized, because the timeline renders every minute and can hold hundreds of blocks. */
export const EntryBlock = memo(function EntryBlock({
  layout: { entry, frame },
  statusLabel,
  tone,
}: EntryBlockProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background } = colors.tones[tone];
  const openEntry = useOpenEntry(entry);
  const text = getEntryText(entry, statusLabel, useFormatter());
  const icon = ICON_BY_STATUS[entry.booking.status];
  const isPending = entry.booking.status === 'pending';
  const lineCount = Math.floor((frame.height - spacing.sm) / MAX_LINE_HEIGHT);
  const details =
    lineCount > 2 ? [text.subtitle, text.timeRange] : [text.subtitle];

  return (
    <Touchable
      aria-label={text.accessibilityLabel}
      onPress={openEntry}
      style={[styles.frame, frame]}
    >
      <View
        style={[
          styles.block,
          isPending && styles.pending,
          { backgroundColor: background, borderColor: foreground },
        ]}
      >
        {!isPending && (
          <View style={[styles.accent, { backgroundColor: foreground }]} />
        )}
        <View style={styles.titleRow}>
          <Text
            variant="caption"
            weight="semibold"
            color={colors.heading}
            numberOfLines={lineCount > 3 ? 2 : 1}
            isDense
            style={styles.title}
          >
            {text.title}
          </Text>
          {icon && (
            <View style={styles.icon}>
              <Icon name={icon} size={12} color={foreground} />
            </View>
          )}
        </View>
        {details.map((detail, index) => (
          <Text
            key={index}
            variant="caption"
            color={foreground}
            numberOfLines={1}
            isDense
            style={styles.line}
          >
            {detail}
          </Text>
        ))}
      </View>
    </Touchable>
  );
});
