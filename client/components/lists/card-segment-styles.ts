import { createStyles, GUTTER, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  // The segment overflows the frame, so that the shadows of two rows join without a gap.
  frame: { paddingHorizontal: GUTTER, overflow: 'hidden' },
  segment: {
    marginTop: -spacing.sm,
    marginBottom: -spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    boxShadow: colors.cardShadow,
  },
  first: {
    marginTop: spacing.xs,
    paddingTop: 0,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    marginBottom: spacing.xs,
    paddingBottom: 0,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, backgroundColor: colors.fill },
}));
