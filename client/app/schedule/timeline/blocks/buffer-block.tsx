import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/display/text';
import { useColors, type Tone } from '@/theme';
import { MIN_REGULAR_BLOCK_WIDTH } from '../metrics';
import type { BlockSize } from './block-label';
import { useStyles } from './buffer-block-styles';

const MIN_HEIGHT_FOR_LABEL = 20;

/** The clean-up time, which hangs under the frame of an entry's block. */
export const BufferBlock = memo(function BufferBlock({
  width,
  height,
  tone,
}: BlockSize & { tone: Tone }): ReactNode {
  const styles = useStyles();
  const { border } = useColors().tones[tone];
  const hasLabel =
    height >= MIN_HEIGHT_FOR_LABEL && width >= MIN_REGULAR_BLOCK_WIDTH;
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <View style={[styles.block, { borderColor: border }]}>
        {hasLabel && (
          <Text
            variant="caption"
            align="center"
            numberOfLines={1}
            isDense
            style={styles.label}
          >
            Clean-up
          </Text>
        )}
      </View>
    </View>
  );
});
