import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { FieldFrame, type FieldLabelProps } from './field-frame';
import { useFieldFocus } from './use-field-focus';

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
  const frameRef = useFieldFocus(ref);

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
