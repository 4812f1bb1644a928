import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { MAX_FONT_SCALE, useColors } from '@/theme';
import {
  BLOCK_INSET,
  BLOCK_LINE_HEIGHT,
  MIN_REGULAR_BLOCK_WIDTH,
} from '../metrics';
import { LABEL_PADDING_TOP, useStyles } from './block-label-styles';
import { getFirstWord, type BlockText } from './block-text';

const MAX_LINE_HEIGHT = BLOCK_LINE_HEIGHT * MAX_FONT_SCALE.dense;
const VERTICAL_INSET = 2 * BLOCK_INSET.vertical + LABEL_PADDING_TOP;

export interface BlockSize {
  width: number;
  height: number;
}

interface BlockLabelProps {
  text: BlockText;
  size: BlockSize;
  /** Of the details and the icon. */
  color: string;
  titleColor?: string;
  icon?: IconName;
}

/** As much of a block's text as fits `size`. */
export function BlockLabel({
  text,
  size,
  color,
  titleColor,
  icon,
}: BlockLabelProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isNarrow = size.width < MIN_REGULAR_BLOCK_WIDTH;
  const lineCount = Math.floor(
    (size.height - VERTICAL_INSET) / MAX_LINE_HEIGHT,
  );
  const lineStyle = isNarrow ? styles.narrowLine : styles.line;
  const details = isNarrow ? text.shortDetails : text.details;
  // A narrow block's icon takes a line.
  const textLineCount = isNarrow && icon ? lineCount - 1 : lineCount;
  const iconView = icon && (
    <View style={styles.icon}>
      <Icon name={icon} size={isNarrow ? 10 : 12} color={color} />
    </View>
  );

  return (
    <View style={isNarrow ? styles.narrowLabel : styles.label}>
      <View style={styles.titleRow}>
        <Text
          variant="caption"
          weight="semibold"
          color={titleColor ?? colors.heading}
          numberOfLines={lineCount > 3 && !isNarrow ? 2 : 1}
          isDense
          style={[styles.title, lineStyle]}
        >
          {isNarrow ? getFirstWord(text.title) : text.title}
        </Text>
        {!isNarrow && iconView}
      </View>
      {details.slice(0, textLineCount > 2 ? 2 : 1).map((detail, index) => (
        <Text
          key={index}
          variant="caption"
          color={color}
          numberOfLines={1}
          isDense
          style={lineStyle}
        >
          {detail}
        </Text>
      ))}
      {isNarrow && iconView}
    </View>
  );
}
