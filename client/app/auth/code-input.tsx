import { getNextCode, SIGN_IN_CODE } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from '@/components/display/text';
import { useStyles } from './code-input-styles';

const { digitCount } = SIGN_IN_CODE;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** A box per digit, under one invisible input that takes typing, paste and autofill. */
export function CodeInput({
  code,
  isInvalid,
  onChange,
}: CodeInputProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text: string): void {
    const nextCode = getNextCode(code, text);
    if (nextCode !== code) onChange(nextCode);
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: digitCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <Text variant="title" weight="semibold" isDense>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Sign-in code"
        value={code}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={styles.input}
      />
    </View>
  );
}
