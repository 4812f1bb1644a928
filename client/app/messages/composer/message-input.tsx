import type { ReactNode } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';
import { useIsOnline } from '@/hooks/use-is-online';
import { MAX_FONT_SCALE, useColors } from '@/theme';
import { getSingleLineHeight, useStyles } from './message-input-styles';

interface MessageInputProps {
  value: string;
  onChangeText: (text: string) => void;
  isInvalid: boolean;
}

/** Grows with its text. It has no `maxLength`, which would silently cut pasted text. */
export function MessageInput({
  value,
  onChangeText,
  isInvalid,
}: MessageInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { fontScale } = useWindowDimensions();
  return (
    <TextInput
      aria-label="Message"
      multiline
      value={value}
      onChangeText={onChangeText}
      placeholder={isOnline ? 'Message' : 'Offline'}
      placeholderTextColor={colors.secondaryOnFill}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE.default}
      style={[
        styles.input,
        isInvalid && styles.invalid,
        // iOS does not shrink an input whose text is cleared by code.
        value === '' && { height: getSingleLineHeight(fontScale) },
      ]}
    />
  );
}
