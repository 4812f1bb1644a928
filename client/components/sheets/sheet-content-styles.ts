import { createStyles, GUTTER, spacing } from '@/theme';

/** Under a focused input, so that its border stays clear of the footer. */
export const FOCUSED_INPUT_CLEARANCE = spacing.md;

export const useStyles = createStyles(() => ({
  content: {
    gap: spacing.lg,
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.md,
  },
}));
