import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type Tone } from '@/theme';
import { useStyles } from './code-box-styles';
import { Text } from './text';

/** A longer code is set smaller, to stay on one line. */
const MAX_DISPLAY_LENGTH = 9;

interface CodeBoxProps {
  tone: Tone;
  title: string;
  code: string;
  detail: string;
}

/** A code to read out or copy, between a line above it and one under it. */
export function CodeBox({
  tone,
  title,
  code,
  detail,
}: CodeBoxProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background, border } = colors.tones[tone];
  return (
    <View
      style={[styles.box, { backgroundColor: background, borderColor: border }]}
    >
      <Text variant="label" align="center" color={foreground}>
        {title}
      </Text>
      <Text
        variant={code.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
        align="center"
        isDense
        // A screen reader spells out separated characters.
        aria-label={[...code].join(' ')}
        style={styles.code}
      >
        {code}
      </Text>
      <Text variant="detail" align="center" color={colors.body}>
        {detail}
      </Text>
    </View>
  );
}
