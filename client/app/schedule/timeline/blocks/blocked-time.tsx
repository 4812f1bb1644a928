import type { TimeBlock } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { useFormatter } from '@/hooks/use-formatter';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useColors } from '@/theme';
import { BlockLabel, type BlockSize } from './block-label';
import { useStyles } from './block-styles';
import { formatBlockTimes } from './block-text';
import { Hatching } from './hatching';
import { memoizeByValue } from './memoize-by-value';

interface BlockedTimeProps {
  timeBlock: TimeBlock;
  staffName: string;
  size: BlockSize;
}

/** A time block. Its outline and title tell it from closed time, which cannot be edited here. */
export const BlockedTime = memoizeByValue(function BlockedTime({
  timeBlock,
  staffName,
  size,
}: BlockedTimeProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const navigation = useStackNavigation();
  const times = formatBlockTimes(timeBlock, useFormatter());
  const title = timeBlock.label || 'Blocked';
  const text = {
    title,
    details: [times.range],
    shortDetails: [times.start],
  };
  return (
    <Touchable
      aria-label={`${title}, blocked time for ${staffName}, ${times.spokenRange}`}
      onPress={() => navigation.navigate('TimeBlockEditor', { timeBlock })}
      style={styles.frame}
    >
      <View style={[styles.block, styles.timeBlock]}>
        <Hatching {...size} />
        <View style={[styles.outline, styles.timeBlockOutline]} />
        <BlockLabel text={text} size={size} color={colors.body} />
      </View>
    </Touchable>
  );
});
