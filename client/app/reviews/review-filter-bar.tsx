import { formatCount } from '@dayline/core';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/choices/chip';
import { ChipGroup } from '@/components/choices/chip-group';
import { OptionSheet, type Option } from '@/components/sheets/option-sheet';
import type { ReviewFilters } from '@/hooks/data/reviews';
import { useSheet } from '@/hooks/use-sheet';
import { useStyles } from './review-filter-bar-styles';

const STATE_OPTIONS: Option<ReviewFilters['state']>[] = [
  { value: undefined, label: 'All' },
  { value: 'unanswered', label: 'Needs reply' },
  { value: 'hidden', label: 'Hidden' },
];

const RATING_OPTIONS: Option<number | null>[] = [
  { value: null, label: 'Any rating' },
  ...[5, 4, 3, 2, 1].map((rating) => ({
    value: rating,
    label: formatCount(rating, 'star'),
  })),
];

interface ReviewFilterBarProps {
  filters: ReviewFilters;
  onChange: (filters: ReviewFilters) => void;
}

export function ReviewFilterBar({
  filters: { state, rating },
  onChange,
}: ReviewFilterBarProps): ReactNode {
  const styles = useStyles();
  const { openSheet } = useSheet();

  function openRatingSheet(): void {
    openSheet(
      <OptionSheet
        title="Stars"
        options={RATING_OPTIONS}
        value={rating ?? null}
        onSelect={(value) => onChange({ state, rating: value ?? undefined })}
      />,
    );
  }

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <ChipGroup label="Show">
        {STATE_OPTIONS.map(({ value, label }) => (
          <Chip
            key={String(value)}
            role="radio"
            label={label}
            isSelected={value === state}
            onPress={() => onChange({ state: value, rating })}
          />
        ))}
      </ChipGroup>
      <Chip
        role="button"
        label={rating === undefined ? 'Stars' : formatCount(rating, 'star')}
        isSelected={rating !== undefined}
        onPress={openRatingSheet}
      />
    </ScrollView>
  );
}
