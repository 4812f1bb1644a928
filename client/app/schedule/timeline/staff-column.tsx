import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { getStatusAppearance } from '@/components/display/status-badge';
import type { ColumnLayout } from '../layout/timeline-layout';
import { BufferBlock } from './buffer-block';
import { ClosedBlock } from './closed-block';
import { EntryBlock } from './entry-block';
import { useStyles } from './staff-column-styles';

interface StaffColumnProps {
  layout: ColumnLayout;
  nowMs: number;
  scrollY: SharedValue<number>;
}

export function StaffColumn({
  layout: { width, closedBlocks, entryBlocks },
  nowMs,
  scrollY,
}: StaffColumnProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={{ width }}>
      <View style={styles.divider} />
      {closedBlocks.map((block) => (
        <ClosedBlock
          key={block.top}
          layout={block}
          width={width}
          scrollY={scrollY}
        />
      ))}
      {entryBlocks.map((block) => {
        const { booking } = block.entry;
        const { label, tone } = getStatusAppearance(booking, nowMs);
        return (
          <Fragment key={booking.id}>
            {block.bufferHeight > 0 && (
              <BufferBlock layout={block} tone={tone} />
            )}
            <EntryBlock layout={block} statusLabel={label} tone={tone} />
          </Fragment>
        );
      })}
    </View>
  );
}
