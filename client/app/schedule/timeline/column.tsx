import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { getStatusAppearance } from '@/components/display/status-badge';
import type { BlockLayout, ColumnLayout } from '../layout/timeline-layout';
import { BlockedTime } from './blocks/blocked-time';
import { BufferBlock } from './blocks/buffer-block';
import { ClosedBlock } from './blocks/closed-block';
import { EmptyClassBlock } from './blocks/empty-class-block';
import { EntryBlock } from './blocks/entry-block';
import { useStyles } from './column-styles';

/** A longer move is a scroll or a swipe. */
const TAP_MAX_DISTANCE = 10;
/** Long enough that a long press on free time counts too. */
const TAP_MAX_DURATION_MS = 2000;

interface ColumnProps {
  layout: ColumnLayout;
  nowMs: number;
  /** Null unless the column is today's. */
  nowTop: number | null;
  scrollY: SharedValue<number>;
  onTapFreeTime: (column: ColumnLayout, y: number) => void;
}

/** Positions the blocks, which are given only their size, so that one that merely shifts does not render. */
export const Column = memo(function Column({
  layout,
  nowMs,
  nowTop,
  scrollY,
  onTapFreeTime,
}: ColumnProps): ReactNode {
  const styles = useStyles();
  const { date, member, width, closedBlocks, blocks } = layout;
  const tap = Gesture.Tap()
    .withTestId(`free-time-${member.id}-${date}`)
    .runOnJS(true)
    .enabled(member.active)
    .maxDistance(TAP_MAX_DISTANCE)
    .maxDuration(TAP_MAX_DURATION_MS)
    .onStart(({ y }) => onTapFreeTime(layout, y));

  return (
    <View style={{ width }}>
      {/* A sibling of the blocks, so that it gets none of their touches. */}
      <GestureDetector gesture={tap} touchAction="manipulation">
        <View style={styles.background}>
          <View style={styles.divider} />
        </View>
      </GestureDetector>
      {closedBlocks.map((block, index) => (
        <ClosedBlock
          key={index}
          layout={block}
          width={width}
          scrollY={scrollY}
        />
      ))}
      {blocks.map((block) => (
        <View key={block.item.key} style={[styles.frame, block.frame]}>
          {renderBlock(block, member.displayName, nowMs)}
        </View>
      ))}
      {nowTop !== null && <View style={[styles.nowLine, { top: nowTop }]} />}
    </View>
  );
});

function renderBlock(
  { item, frame: { width, height }, bufferHeight }: BlockLayout,
  staffName: string,
  nowMs: number,
): ReactNode {
  const size = { width, height };
  if (item.kind === 'timeBlock') {
    return (
      <BlockedTime
        timeBlock={item.timeBlock}
        staffName={staffName}
        size={size}
      />
    );
  }
  if (item.kind === 'emptyClass') {
    return (
      <EmptyClassBlock
        emptyClass={item.emptyClass}
        staffName={staffName}
        size={size}
      />
    );
  }
  const appearance = getStatusAppearance(item.entry.booking, nowMs);
  return (
    <>
      {bufferHeight > 0 && (
        <BufferBlock
          width={width}
          height={bufferHeight}
          tone={appearance.tone}
        />
      )}
      <EntryBlock entry={item.entry} size={size} appearance={appearance} />
    </>
  );
}
