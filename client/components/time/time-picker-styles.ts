import { createStyles, spacing } from '@/theme';

const COLUMN_COUNT = 6;

/** The gap is inside each cell, so that six touch targets fit a 320 pt screen. */
const CELL_PADDING = 3;

export const useStyles = createStyles(() => ({
  picker: { gap: spacing.md },
  group: { gap: spacing.xs },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -CELL_PADDING,
  },
  cell: {
    flexGrow: 1,
    width: `${Math.floor(100 / COLUMN_COUNT)}%`,
    padding: CELL_PADDING,
  },
}));
