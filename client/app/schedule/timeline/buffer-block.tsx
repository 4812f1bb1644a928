import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/display/text';
import { useColors, type Tone } from '@/theme';
import type { EntryLayout } from '../layout/timeline-layout';
import { useStyles } from './buffer-block-styles';

const MIN_HEIGHT_FOR_LABEL = 20;

interface BufferBlockProps {
  layout: EntryLayout;
  tone: Tone;
}

/** The clean-up time under an entry's block. */
export function BufferBlock({
  layout: { frame, bufferHeight },
  tone,
}: BufferBlockProps): ReactNode {
  const styles = useStyles();
  const { border } = useColors().tones[tone];
  const top = frame.top + frame.height;
  return (
    <View
      aria-hidden
      style={[styles.frame, { ...frame, top, height: bufferHeight }]}
    >
      <View style={[styles.block, { borderColor: border }]}>
        {bufferHeight >= MIN_HEIGHT_FOR_LABEL && (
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
}
