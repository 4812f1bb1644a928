import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/display/icon';
import { RowIcon } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { useFieldFocus } from '@/components/forms/use-field-focus';
import { WrappingRow } from '@/components/layout/wrapping-row';
import { OptionSheet, type Option } from '@/components/sheets/option-sheet';
import { useSheet } from '@/hooks/use-sheet';
import { useColors, type Tone } from '@/theme';
import type { SettingsControl, SettingsValues } from './settings-form-schema';

interface SettingRowProps<Name extends keyof SettingsValues> {
  control: SettingsControl;
  name: Name;
  label: string;
  /** The title of the sheet that lists `options`. */
  question: string;
  icon: IconName;
  tone: Tone;
  options: Option<SettingsValues[Name]>[];
}

/** A form field in the shape of a row, whose value is picked in a sheet. */
export function SettingRow<Name extends keyof SettingsValues>({
  control,
  name,
  label,
  question,
  icon,
  tone,
  options,
}: SettingRowProps<Name>): ReactNode {
  const colors = useColors();
  const { openSheet } = useSheet();
  const {
    field: { ref, value, onChange },
  } = useController({ control, name });
  const frameRef = useFieldFocus(ref);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <View ref={frameRef} collapsable={false}>
      <WrappingRow
        leading={<RowIcon icon={icon} tone={tone} />}
        accessory={
          <Text variant="label" color={colors.primary}>
            {selectedOption?.label}
          </Text>
        }
        trailing={<Icon name="chevron-down" />}
        accessibilityLabel={`${label}: ${selectedOption?.label}`}
        onPress={() =>
          openSheet(
            <OptionSheet
              title={question}
              options={options}
              value={selectedOption?.value}
              onSelect={onChange}
            />,
          )
        }
      >
        <Text weight="medium">{label}</Text>
      </WrappingRow>
    </View>
  );
}
