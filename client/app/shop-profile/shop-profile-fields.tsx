import {
  LABEL_BY_CATEGORY,
  SHOP_CATEGORIES,
  type ShopProfile,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Chip } from '@/components/choices/chip';
import { ChipGroup } from '@/components/choices/chip-group';
import { FormField } from '@/components/forms/form-field';
import { TextField } from '@/components/forms/text-field';
import { RegionFields, type RegionFieldsProps } from './region-fields';

interface ShopProfileFieldsProps extends RegionFieldsProps {
  focusesName?: boolean;
}

/** The fields of `shopProfileSchema`, for the form of the enclosing `FormProvider`. */
export function ShopProfileFields({
  focusesName,
  onSelectCountry,
}: ShopProfileFieldsProps): ReactNode {
  const { control } = useFormContext<ShopProfile>();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Shop name"
        autoFocus={focusesName}
        autoCapitalize="words"
        autoComplete="organization"
        autoCorrect={false}
        enterKeyHint="next"
      />
      <FormField control={control} name="category" label="Category">
        {({ value, onChange }) => (
          <ChipGroup label="Category">
            {SHOP_CATEGORIES.map((category) => (
              <Chip
                key={category}
                role="radio"
                label={LABEL_BY_CATEGORY[category]}
                isSelected={category === value}
                onPress={() => onChange(category)}
              />
            ))}
          </ChipGroup>
        )}
      </FormField>
      <TextField
        control={control}
        name="addressText"
        label="Address"
        isOptional
        autoCapitalize="words"
        autoComplete="street-address"
        enterKeyHint="done"
      />
      <RegionFields onSelectCountry={onSelectCountry} />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        isOptional
        inputMode="tel"
        autoComplete="tel"
      />
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="What makes your shop special"
        isOptional
        multiline
      />
    </>
  );
}
