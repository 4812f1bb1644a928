import { createStyles, GUTTER, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  // Clips the shadow where it would fall on the neighbouring rows.
  frame: { paddingHorizontal: GUTTER, overflow: 'hidden' },
  segment: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    boxShadow: colors.cardShadow,
  },
  first: {
    marginTop: spacing.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    marginBottom: spacing.xs,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, backgroundColor: colors.fill },
}));
