import type { ShopProfile } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { SelectField } from '@/components/forms/select-field';
import {
  listCountryOptions,
  listCurrencyOptions,
  listTimezoneOptions,
} from './region-options';

export interface RegionFieldsProps {
  onSelectCountry?: (countryCode: string) => void;
}

export function RegionFields({
  onSelectCountry,
}: RegionFieldsProps): ReactNode {
  const { control, getValues } = useFormContext<ShopProfile>();
  // Built once, so that the initial timezone and currency can always be picked again.
  const [options] = useState(() => ({
    countries: listCountryOptions(),
    timezones: listTimezoneOptions(getValues('timezone')),
    currencies: listCurrencyOptions(getValues('currency')),
  }));

  return (
    <>
      <SelectField
        control={control}
        name="countryCode"
        label="Country"
        options={options.countries}
        isSearchable
        onSelect={(countryCode) => {
          if (countryCode) onSelectCountry?.(countryCode);
        }}
      />
      <SelectField
        control={control}
        name="timezone"
        label="Time zone"
        hint="Your hours and bookings follow this time zone."
        options={options.timezones}
        isSearchable
      />
      <SelectField
        control={control}
        name="currency"
        label="Currency"
        hint="This can't change after your first booking."
        options={options.currencies}
        isSearchable
      />
    </>
  );
}
