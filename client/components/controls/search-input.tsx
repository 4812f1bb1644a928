import { LENGTH_BOUNDS } from '@dayline/core';
import type { ReactNode } from 'react';
import { useColors } from '@/theme';
import { Icon } from '../display/icon';
import { IconButton } from './icon-button';
import { TextInput } from './text-input';

interface SearchInputProps {
  /** Also the label for screen readers. */
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchInput({
  placeholder,
  value,
  onChange,
  autoFocus,
}: SearchInputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      maxLength={LENGTH_BOUNDS.line.max}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={18} />}
      trailing={
        value !== '' && (
          <IconButton
            icon="x-circle"
            label="Clear search"
            color={colors.secondary}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
