import type { ReactNode } from 'react';
import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';
import { useSheet } from '@/hooks/use-sheet';
import { useStyles as useInputStyles } from '../controls/text-input-styles';
import { Touchable } from '../controls/touchable';
import { Icon } from '../display/icon';
import { Text } from '../display/text';
import { OptionSheet, type Option } from '../sheets/option-sheet';
import { FormField, type FieldProps } from './form-field';
import { useStyles } from './select-field-styles';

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
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { openSheet } = useSheet();

  return (
    <FormField {...fieldProps}>
      {({ value, onChange, isInvalid }) => {
        const valueLabel =
          options.find((option) => option.value === value)?.label ?? 'Choose';
        return (
          <Touchable
            aria-label={`${fieldProps.label}: ${valueLabel}`}
            style={[
              inputStyles.box,
              styles.select,
              isInvalid && inputStyles.invalid,
            ]}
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
          >
            <Text style={styles.value}>{valueLabel}</Text>
            <Icon name="chevron-down" />
          </Touchable>
        );
      }}
    </FormField>
  );
}
