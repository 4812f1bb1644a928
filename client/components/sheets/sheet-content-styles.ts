import { createStyles, GUTTER, spacing } from '@/theme';

/** Under a focused input, so that its border stays clear of the footer. */
export const FOCUSED_INPUT_CLEARANCE = spacing.md;

export const useStyles = createStyles((colors) => ({
  // The border is always there, so that showing it does not change the layout.
  viewport: { borderBottomWidth: 1, borderBottomColor: colors.card },
  overflowing: { borderBottomColor: colors.border },
  content: {
    gap: spacing.lg,
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.md,
  },
}));
