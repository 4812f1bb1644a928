import { toTimestamp } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { useFormatter } from '@/hooks/use-formatter';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useColors } from '@/theme';
import { formatSeats } from '../../entries';
import type { EmptyClass } from '../../layout/empty-classes';
import { BlockLabel, type BlockSize } from './block-label';
import { useStyles } from './block-styles';
import { formatBlockTimes } from './block-text';
import { memoizeByValue } from './memoize-by-value';

interface EmptyClassBlockProps {
  emptyClass: EmptyClass;
  staffName: string;
  size: BlockSize;
}

export const EmptyClassBlock = memoizeByValue(function EmptyClassBlock({
  emptyClass: { service, staffId, startAt, endMs },
  staffName,
  size,
}: EmptyClassBlockProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const navigation = useStackNavigation();
  const endAt = toTimestamp(endMs);
  const times = formatBlockTimes({ startAt, endAt }, useFormatter());
  const seats = formatSeats({ bookedCount: 0, capacity: service.capacity });
  const text = {
    title: service.name,
    details: [seats, times.range],
    shortDetails: [times.start, `0/${service.capacity}`],
  };
  return (
    <Touchable
      aria-label={`${service.name}, ${seats} with ${staffName}, ${times.spokenRange}`}
      onPress={() =>
        navigation.navigate('ClassAttendees', {
          serviceId: service.id,
          staffId,
          startAt,
        })
      }
      style={styles.frame}
    >
      <View style={[styles.block, styles.emptyClass]}>
        <View style={[styles.outline, styles.emptyClassOutline]} />
        <BlockLabel
          text={text}
          size={size}
          color={colors.secondary}
          titleColor={colors.body}
        />
      </View>
    </Touchable>
  );
});
