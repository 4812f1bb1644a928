import type { MinuteRange } from '@dayline/core';
import type { ReactNode } from 'react';
import { Text } from '@/components/display/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useColors } from '@/theme';
import { formatRanges } from './week-labels';
import { isWithinRanges } from './week-ranges';

interface ShopHoursNoteProps {
  /** A person's hours on one weekday. */
  ranges: MinuteRange[];
  shopRanges: MinuteRange[];
}

/** Warns when part of `ranges` cannot be booked because the shop is closed. */
export function ShopHoursNote({
  ranges,
  shopRanges,
}: ShopHoursNoteProps): ReactNode {
  const colors = useColors();
  const formatter = useFormatter();
  if (isWithinRanges(ranges, shopRanges)) return null;
  return (
    <Text variant="caption" color={colors.tones.warning.foreground}>
      {shopRanges.length === 0
        ? "The shop is closed, so this day can't be booked."
        : `Bookable only in shop hours: ${formatRanges(formatter, shopRanges)}`}
    </Text>
  );
}
