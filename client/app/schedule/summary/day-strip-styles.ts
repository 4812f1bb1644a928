import { DAY_TILE_GAP } from '@/app/booking-form/slot-picker/days/day-tile-styles';
import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  // The margins cancel the padding of the tiles.
  strip: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    marginHorizontal: -DAY_TILE_GAP / 2,
    marginBottom: -spacing.sm,
  },
}));
