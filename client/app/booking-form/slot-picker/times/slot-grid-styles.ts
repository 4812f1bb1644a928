import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  // Just under a quarter, so that pixel rounding never wraps the fourth cell.
  cell: { width: '24.99%', padding: spacing.xs },
  tile: { flexGrow: 1, paddingVertical: 2 },
  withSeats: { paddingVertical: 6 },
  current: {
    borderStyle: 'dashed',
    borderColor: colors.secondary,
    backgroundColor: colors.background,
  },
  skeleton: { paddingHorizontal: 0, paddingVertical: spacing.xs },
}));
