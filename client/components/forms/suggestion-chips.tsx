import type { ReactNode } from 'react';
import { Chip } from '../choices/chip';
import { ChipGroup } from '../choices/chip-group';

interface SuggestionChipsProps {
  suggestions: string[];
  /** The field's text. */
  value: string | undefined;
  onSelect: (suggestion: string) => void;
}

/** Texts that one tap puts into the field above. */
export function SuggestionChips({
  suggestions,
  value,
  onSelect,
}: SuggestionChipsProps): ReactNode {
  return (
    <ChipGroup label="Suggestions">
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          role="radio"
          label={suggestion}
          isSelected={suggestion === value}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipGroup>
  );
}
