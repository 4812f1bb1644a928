import { useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  View,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { MAX_FONT_SCALE, useColors, type Colors } from '@/theme';
import { useStyles } from './text-input-styles';

export interface TextInputProps extends Omit<NativeTextInputProps, 'style'> {
  ref?: Ref<NativeTextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bare input box. A form uses `TextField`, which adds the label and the error. */
export function TextInput({
  isInvalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {leading}
      <NativeTextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE.default}
        placeholderTextColor={colors.secondary}
        {...getCaretColors(colors)}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

/** iOS has only `selectionColor`, which Android would draw opaque over the selected text. */
function getCaretColors({ primary }: Colors): NativeTextInputProps {
  return Platform.OS === 'ios'
    ? { selectionColor: primary }
    : { cursorColor: primary, selectionHandleColor: primary };
}
