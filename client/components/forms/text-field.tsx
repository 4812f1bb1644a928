import { useRef, type ReactNode } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { TextInput as NativeTextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { TextInput, type TextInputProps } from '../controls/text-input';
import { FieldFrame } from './field-frame';
import type { FieldProps } from './form-field';
import { useFieldFocus } from './use-field-focus';

const FOCUS_NEXT_PROPS: TextInputProps = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** A text input of a form. With `enterKeyHint="next"` the return key moves to the next input. */
export function TextField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  label,
  hint,
  isOptional,
  ...inputProps
}: FieldProps<Values, Name> & TextInputProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const inputRef = useRef<NativeTextInput>(null);
  const frameRef = useFieldFocus(ref, inputRef);

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      hint={hint}
      isOptional={isOptional}
      errorMessage={fieldState.error?.message}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...(inputProps.enterKeyHint === 'next' && FOCUS_NEXT_PROPS)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
