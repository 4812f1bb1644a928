import type { ReactNode } from 'react';
import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';
import { useSheet } from '@/hooks/use-sheet';
import { SelectButton } from '../controls/select-button';
import { OptionSheet, type Option } from '../sheets/option-sheet';
import { FormField, type FieldProps } from './form-field';

interface SelectFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends FieldProps<Values, Name> {
  options: Option<FieldPathValue<Values, Name>>[];
  isSearchable?: boolean;
  /** Called after the form has taken the value. */
  onSelect?: (value: FieldPathValue<Values, Name>) => void;
}

/** A form field whose value is picked in a sheet. */
export function SelectField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  options,
  isSearchable,
  onSelect,
  ...fieldProps
}: SelectFieldProps<Values, Name>): ReactNode {
  const { openSheet } = useSheet();

  return (
    <FormField {...fieldProps}>
      {({ value, onChange, isInvalid }) => (
        <SelectButton
          label={fieldProps.label}
          value={
            options.find((option) => option.value === value)?.label ?? 'Choose'
          }
          isInvalid={isInvalid}
          onPress={() =>
            openSheet(
              <OptionSheet
                title={fieldProps.label}
                options={options}
                value={value}
                isSearchable={isSearchable}
                onSelect={(selectedValue) => {
                  onChange(selectedValue);
                  onSelect?.(selectedValue);
                }}
              />,
            )
          }
        />
      )}
    </FormField>
  );
}
