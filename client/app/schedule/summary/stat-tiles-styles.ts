import { createStyles, radius, spacing, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles((colors) => ({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  // Sized from its content, so that a long amount takes the width the counts leave.
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    boxShadow: colors.cardShadow,
  },
  compactTile: { paddingVertical: spacing.xs, paddingLeft: 10 },
  texts: { flexShrink: 1 },
}));
