import { createStyles, radius, spacing, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  // Just under a quarter, so that pixel rounding never wraps the fourth cell.
  cell: { width: '24.99%', padding: spacing.xs },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.small,
    backgroundColor: colors.card,
  },
  withSeats: { paddingVertical: 6 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  current: {
    borderStyle: 'dashed',
    borderColor: colors.secondary,
    backgroundColor: colors.background,
  },
  skeleton: { paddingHorizontal: 0, paddingVertical: spacing.xs },
}));
