import { use, useImperativeHandle, useRef, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import type { View } from 'react-native';
import { ScrollToViewContext } from '../layout/scroll-content';
import { FieldFrame, type FieldLabelProps } from './field-frame';

/** Connects a field to the value `name` of a form. */
export interface FieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends FieldLabelProps {
  control: Control<Values, unknown, unknown>;
  name: Name;
}

interface FieldState<Value> {
  value: Value;
  onChange: (value: Value) => void;
  isInvalid: boolean;
}

interface FormFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends FieldProps<Values, Name> {
  children: (state: FieldState<FieldPathValue<Values, Name>>) => ReactNode;
}

/** A form field around any control but a text input. It scrolls into view when it is invalid. */
export function FormField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  children,
  ...labelProps
}: FormFieldProps<Values, Name>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const scrollToView = use(ScrollToViewContext);
  const frameRef = useRef<View>(null);

  // react-hook-form calls `focus` on the first invalid field.
  useImperativeHandle(ref, () => ({
    focus(): void {
      if (frameRef.current) scrollToView?.(frameRef.current);
    },
  }));

  return (
    <FieldFrame
      ref={frameRef}
      errorMessage={fieldState.error?.message}
      {...labelProps}
    >
      {children({ value, onChange, isInvalid: fieldState.invalid })}
    </FieldFrame>
  );
}
