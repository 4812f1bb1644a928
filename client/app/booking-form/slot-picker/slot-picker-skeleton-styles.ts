import { createStyles, spacing } from '@/theme';
import { DAY_TILE_GAP } from './days/day-tile-styles';

export const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', gap: DAY_TILE_GAP, paddingBottom: spacing.sm },
  cell: { flex: 1 },
}));
